const ROWS_PER_STATEMENT = 1000;

/** Splits a long insert, so that no statement's copy of its rows is large. */
export function* batchesOf<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
}
