import { setImmediate as nextTurn } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

const ROWS_PER_STATEMENT = 1000;

const ROWS_PER_SLICE = 25;
const MOST_ROWS_UNSLICED = 100;

// One connection runs statements in turn, but the next ones can be built meanwhile.
const BATCHES_AHEAD = 2;

/** Splits a long insert in a transaction, so that no statement's copy of its rows is large. */
export const inBatches = async <Row>(
  rows: readonly Row[],
  write: (batch: Row[]) => Promise<unknown>,
  size = ROWS_PER_STATEMENT,
): Promise<void> => {
  const errors: unknown[] = [];
  let taken = 0;
  const keepWriting = async (): Promise<void> => {
    while (taken < rows.length && errors.length === 0) {
      await write(rows.slice(taken, (taken += size))).catch(error => errors.push(error));
    }
  };
  // Every writer must have stopped before the rollback, or one could write after it.
  await Promise.all(Array.from({ length: BATCHES_AHEAD }, keepWriting));
  if (errors.length > 0) throw errors[0];
};

/** Runs two writers of one transaction, so that each builds a statement while the other's runs. */
export const sideBySide = <A, B>(first: Promise<A>, second: Promise<B>): Promise<[A, B]> => {
  // As above, neither may still be writing when the other's failure rolls back.
  return Promise.all([first, second]).finally(() => Promise.allSettled([first, second]));
};

// One list after another, so that the first statement is ready as soon as it can be.
const slicing = new Mutex();

/** As `map`, but it pauses often, so that a writer beside it can hand PostgreSQL its next statement. */
export const mapInSlices = async <Row, Result>(
  rows: readonly Row[],
  convert: (row: Row, index: number) => Result,
): Promise<Result[]> => {
  if (rows.length <= MOST_ROWS_UNSLICED) return rows.map(convert);
  return slicing.runExclusive(async () => {
    const results: Result[] = [];
    for (const row of rows) {
      if (results.length % ROWS_PER_SLICE === 0) await nextTurn();
      results.push(convert(row, results.length));
    }
    return results;
  });
};
