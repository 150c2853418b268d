import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import type { Problems } from './problem';

/** A change by the office: what its author saw in each field, and what they want there. */
export interface Edit<Fields> {
  from: { [Field in keyof Fields]?: unknown };
  to: Partial<Fields>;
}

/** A value as an edit's author saw it, as they want it, and as someone else has left it meanwhile. */
export type Versions<Value> = Record<'seen' | Winner, Value>;

export type Winner = 'mine' | 'theirs';

/**
 * An edit's `from`. An object sheds the keys that its field does not have. Nothing is refused and
 * text is not tidied, so a stored value that breaks the field's rules can still be replaced.
 */
export const seenValuesOf = (entries: v.ObjectEntries): v.GenericSchema<Record<string, unknown>> =>
  v.object(
    Object.fromEntries(
      Object.entries(entries).map(([field, schema]) => [
        field,
        v.optional(v.union([v.string(), schema, v.unknown()])),
      ]),
    ),
  );

/** The body of a route that edits any of these fields. */
export const editSchemaOf = <Entries extends v.ObjectEntries>(
  fields: v.ObjectSchema<Entries, undefined>,
) => v.object({ from: seenValuesOf(fields.entries), to: v.partial(fields) });

export const fieldsOf = <Fields extends object>(
  values: Partial<Fields>,
): (keyof Fields & string)[] => Object.keys(values) as (keyof Fields & string)[];

/** Keeps the change of whichever side made one. `winner` decides if both did. */
export const mergeValue = <Value>(
  { seen, mine, theirs }: Versions<Value>,
  winner: Winner,
): Value => {
  if (dequal(mine, seen)) return theirs;
  return dequal(theirs, seen) || winner === 'mine' ? mine : theirs;
};

export const editBetween = <Fields extends object>(seen: Fields, typed: Fields): Edit<Fields> => {
  const edit: Edit<Fields> = { from: {}, to: {} };
  for (const field of fieldsOf<Fields>(typed)) {
    if (dequal(seen[field], typed[field])) continue;
    edit.from[field] = seen[field];
    edit.to[field] = typed[field];
  }
  return edit;
};

/**
 * The guarded fields that hold neither what the edit's author saw nor what they want. An edit
 * guards the fields that it sets; a verdict on the whole, such as an approval, guards them all.
 */
export const findConflicts = <Fields extends object>(
  stored: Fields,
  { from, to }: Edit<Fields>,
  guarded = fieldsOf(to),
): Problems =>
  Object.fromEntries(
    guarded
      .filter(field => !dequal(stored[field], from[field]) && !dequal(stored[field], to[field]))
      .map(field => [field, 'changed_meanwhile']),
  );
