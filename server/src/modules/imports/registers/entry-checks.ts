import { fieldsOf } from '@haulnote/contract/core/edit.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { fromHoursValue, toHoursValue } from './reader/hours.rule';
import type { Entry, Plan, Values } from './register.interface';
import type { Review } from './review';

/** The other columns that can give a field. */
const STAND_INS: Partial<Record<ImportField, ImportField[]>> = {
  capacityKg: ['capacityTonnes'],
  model: ['make'],
  siteName: ['customerName'],
};

/**
 * Makes one entry of the rows that share a key, as those of a truck with two drivers do. The first row is
 * followed where they disagree, unless it is in an `ownField`, which shows that they are two with one key.
 */
export const joinRepeats = <Given extends Entry>(
  { findings, differIn }: Review,
  entries: readonly Given[],
  keyOf: (values: Values) => string,
  ownFields: readonly ImportField[] = [],
): Given[] => {
  const firsts = new Map<string, Given>();
  return entries.filter(entry => {
    const { origin, values } = entry;
    const key = keyOf(values);
    const first = key && firsts.get(key);
    if (!first) return firsts.set(key, entry);
    for (const field of fieldsOf(values)) {
      if (field === 'receivingHours')
        first.values[field] = toHoursValue(
          [first.values[field], values[field]].flatMap(hours => fromHoursValue(hours)),
        );
      else if (!differIn(field, first.values, values)) first.values[field] ??= values[field];
      else if (ownFields.includes(field))
        findings.error(`two_drivers:${first.origin.row}`, origin, field, values[field]);
      else findings.warn(`row_conflict:${first.origin.row}`, origin, field, values[field]);
    }
    return false;
  });
};

/** A new entry needs what its form requires. Each field comes with the error for a sheet that has no such column. */
export const requireOfNew = (
  { findings }: Review,
  plans: readonly Plan[],
  noColumnProblems: Values,
): void => {
  for (const { entry } of plans.filter(({ known }) => !known)) {
    const { source } = entry.origin;
    for (const field of fieldsOf(noColumnProblems).filter(each => !entry.values[each])) {
      const column = [field, ...(STAND_INS[field] ?? [])].find(each => source.columns[each]);
      if (column) findings.error('required', entry.origin, column);
      else findings.error(noColumnProblems[field] ?? '', { source, row: null });
    }
  }
};

/** Refuses a value that only one may have, such as a tracker, when it is in use or an earlier row takes it. */
export const refuseTaken = (
  { findings }: Review,
  plans: readonly Plan[],
  field: ImportField,
  inUse: readonly (string | undefined)[],
): void => {
  const taken = new Set(inUse);
  for (const { entry, changes } of plans) {
    const value = changes[field];
    if (value && taken.has(value)) findings.error('taken', entry.origin, field, value);
    taken.add(value);
  }
};
