import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { Origin } from '../intake.interface';
import type { Decision, Propose, Proposal } from './change-log';
import { canSay, kindOf, type SourceKind } from './said';
import type { Value, Values } from './values';

export interface Versions<Content> {
  /** What the source said last time. */
  said: Content;
  /** What the Control Tower has. */
  stored: Content;
  /** What the source says now. */
  given: Content;
}

export interface Merged<Content> {
  result: Content;
  /** What to remember as said. An open question leaves it as it was, and so comes back. */
  said: Content;
}

type Ask = (change: Pick<Proposal, 'from' | 'to' | 'question'>) => Decision;

/**
 * The rule for every field: only what the source changed is changed, and if a person changed it too,
 * that is a conflict. `isDefault` says that the server filled in the stored value, not a person.
 */
export const mergeValue = (
  { said, stored, given }: Versions<Value>,
  ask: Ask,
  isDefault = false,
): Merged<Value> => {
  if (given === stored) return { result: given, said: given };
  if (given === said) return { result: stored, said: given };
  const isConflict = stored !== said && !(said === undefined && isDefault);
  const { isTaken, isSettled } = ask({
    from: stored,
    to: given,
    question: isConflict ? 'conflict' : undefined,
  });
  return { result: isTaken ? given : stored, said: isSettled ? given : said };
};

export interface FieldRules<Field> {
  propose: Propose;
  origin: Origin;
  /** The kind of source that spoke last. */
  saidBy: SourceKind | undefined;
  isDefault(field: Field): boolean;
}

/**
 * Merges these fields and gives only them. A blank empties a field only if the same kind of source
 * filled it and still has a place for it: an XML invoice says nothing of a sheet's phone.
 */
export const mergeFields = <Field extends ImportField>(
  fields: readonly Field[],
  { said, stored, given }: Versions<Values<Field>>,
  { propose, origin, saidBy, isDefault }: FieldRules<Field>,
): Merged<Values<Field>> => {
  const isSameKind = saidBy === kindOf(origin);
  const mergeField = (field: Field): Merged<Value> => {
    const isBlank = given[field] === undefined;
    if (isBlank && (!isSameKind || !said[field])) return { result: stored[field], said: undefined };
    if (isBlank && !canSay(origin, field)) return { result: stored[field], said: said[field] };
    return mergeValue(
      { said: said[field], stored: stored[field], given: given[field] },
      change => propose({ field, ...change }),
      isDefault(field),
    );
  };

  const merged: Merged<Values<Field>> = { result: {}, said: {} };
  for (const field of fields) {
    const value = mergeField(field);
    if (value.result !== undefined) merged.result[field] = value.result;
    if (value.said !== undefined) merged.said[field] = value.said;
  }
  return merged;
};
