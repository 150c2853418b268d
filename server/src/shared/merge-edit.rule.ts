import type { Edit } from '@haulnote/contract/company/edit.schema';
import { hasProblems } from '@haulnote/contract/core/problem';
import { editBetween, findClashes } from '@haulnote/contract/planning/edit.rule';
import { ApiError } from '../core/http/api-error';

/** What an edit changes in a locked row, or null for nothing. Refuses to replace an unseen change. */
export const changesOf = <Fields extends object>(
  stored: NoInfer<Fields>,
  { seen, ...typed }: Edit<Fields>,
): Partial<Fields> | null => {
  const edit = editBetween<Fields>({ ...stored, ...seen }, typed as Fields);
  const clashes = findClashes(stored, edit);
  if (hasProblems(clashes)) throw new ApiError('changed_meanwhile', { fields: clashes });
  const { to } = editBetween(stored, { ...stored, ...edit.to });
  return Object.keys(to).length > 0 ? to : null;
};
