import { setImmediate as nextTurn } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

const ROWS_PER_STATEMENT = 1000;

const ROWS_PER_SLICE = 25;
const MOST_ROWS_UNSLICED = 100;

// One connection runs statements in turn, but the next ones can be built meanwhile.
const BATCHES_AHEAD = 2;

const AFTER_ANOTHER_FAILED = '25P02';

/** Once one statement has failed, those beside it fail too, and their errors may arrive first. */
const causeAmong = (errors: readonly { code?: string }[]): unknown =>
  errors.find(error => error?.code !== AFTER_ANOTHER_FAILED) ?? errors[0];

/** Splits a long insert in a transaction, so that no statement's copy of its rows is large. */
export const inBatches = async <Row>(
  rows: readonly Row[],
  write: (batch: Row[]) => Promise<unknown>,
  size = ROWS_PER_STATEMENT,
): Promise<void> => {
  const errors: { code?: string }[] = [];
  let taken = 0;
  const keepWriting = async (): Promise<void> => {
    while (taken < rows.length && errors.length === 0) {
      await write(rows.slice(taken, (taken += size))).catch(error => errors.push(error));
    }
  };
  // Every writer must have stopped before the rollback, or one could write after it.
  await Promise.all(Array.from({ length: BATCHES_AHEAD }, keepWriting));
  if (errors.length > 0) throw causeAmong(errors);
};

/**
 * Waits for several strands of one transaction, so that none idles while another's statement runs.
 * PostgreSQL runs their statements in the order in which they were begun.
 */
export const sideBySide = <Strands extends unknown[]>(
  ...strands: Strands
): Promise<{ [Place in keyof Strands]: Awaited<Strands[Place]> }> => {
  // As above, none may still be writing when another's failure rolls back.
  return Promise.all(strands).catch(async error => {
    const outcomes = await Promise.allSettled(strands);
    throw causeAmong([error, ...outcomes.flatMap(each => ('reason' in each ? each.reason : []))]);
  });
};

// One list after another, so that the first statement is ready as soon as it can be.
const slicing = new Mutex();

/** Converts rows a slice at a time. It pauses between them, so that a writer beside it can hand PostgreSQL its next statement. */
export const eachSlice = async <Row, Result>(
  rows: readonly Row[],
  convert: (slice: readonly Row[], start: number) => Result,
): Promise<Result[]> => {
  if (rows.length <= MOST_ROWS_UNSLICED) return [convert(rows, 0)];
  return slicing.runExclusive(async () => {
    const results: Result[] = [];
    for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
      await nextTurn();
      results.push(convert(rows.slice(start, start + ROWS_PER_SLICE), start));
    }
    return results;
  });
};

/** As `map`, with the pauses of `eachSlice`. */
export const mapInSlices = async <Row, Result>(
  rows: readonly Row[],
  convert: (row: Row, index: number) => Result,
): Promise<Result[]> => {
  const slices = await eachSlice(rows, (slice, start) =>
    slice.map((row, index) => convert(row, start + index)),
  );
  return ([] as Result[]).concat(...slices);
};
