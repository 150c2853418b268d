import { dequal } from 'dequal/lite';
import type { Problems } from '../core/problem';

/** The fields that an operator changed: what they saw in each, and what they want there. */
export interface Edit<Plan> {
  from: Partial<Plan>;
  to: Partial<Plan>;
}

const fieldsOf = <Plan extends object>(plan: Partial<Plan>): (keyof Plan & string)[] =>
  Object.keys(plan) as (keyof Plan & string)[];

/** `seen` differs from `opened` once the operator has chosen to replace someone else's change. */
export const editBetween = <Plan extends object>(
  opened: Plan,
  typed: Plan,
  seen: Plan = opened,
): Edit<Plan> => {
  const edit: Edit<Plan> = { from: {}, to: {} };
  for (const field of fieldsOf<Plan>(typed)) {
    if (dequal(opened[field], typed[field])) continue;
    edit.from[field] = seen[field];
    edit.to[field] = typed[field];
  }
  return edit;
};

/** The fields in which the edit would overwrite a value that its author never saw. */
export const findClashes = <Plan extends object>(
  stored: Plan,
  { from, to }: Edit<Plan>,
): Problems =>
  Object.fromEntries(
    fieldsOf(to)
      .filter(field => !dequal(stored[field], from[field]) && !dequal(stored[field], to[field]))
      .map(field => [field, 'changed_meanwhile']),
  );
