import { LIMITS } from '@haulnote/contract/core/limits';

/** A zip often holds a PDF and an event beside each invoice. */
export const MOST_FILES = 3 * LIMITS.importInvoices;

const ALLOWED = {
  bytes: LIMITS.importBytes,
  // A sheet counts as `bytes` without its empty formatted cells. This bounds it with them.
  sheetBytes: 16 * LIMITS.importBytes,
  rows: LIMITS.importRows,
  invoices: LIMITS.importInvoices,
  files: MOST_FILES,
};

type Measure = keyof typeof ALLOWED;

/** Ends the reading at once. */
export class LimitPassed extends Error {
  constructor(
    measure: Measure,
    readonly file: string,
  ) {
    super(`too_many_${measure === 'sheetBytes' ? 'bytes' : measure}`);
  }
}

export type Spend = (measure: Measure, amount: number, file: string) => void;

/** Counts one import's files against its limits. */
export const createAllowance = (rows: number = ALLOWED.rows): Spend => {
  const left: Record<Measure, number> = { ...ALLOWED, rows };
  return (measure, amount, file) => {
    left[measure] -= amount;
    if (left[measure] < 0) throw new LimitPassed(measure, file);
  };
};
