import type { ImportReport } from '@haulnote/contract/imports/import.schema';

/** The things in the files that the Control Tower does not take. Only with none is an import shown in green. */
export const notTakenIn = ({ declinedCount, unchangeableCount }: ImportReport): number =>
  declinedCount + unchangeableCount;

export const takenIn = ({ changeCount, declinedCount }: ImportReport): number =>
  changeCount - declinedCount;
