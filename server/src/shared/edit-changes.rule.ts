import { editBetween, fieldsOf, findConflicts, type Edit } from '@haulnote/contract/core/edit.rule';
import { hasProblems } from '@haulnote/contract/core/problem';
import { ApiError } from '../core/http/api-error';

/** What an edit changes in a locked row, or null for nothing. Refuses it if a guarded field changed unseen. */
export const changesOf = <Fields extends object>(
  stored: NoInfer<Fields>,
  edit: Edit<Fields>,
  guarded = fieldsOf(edit.to),
): Partial<Fields> | null => {
  const conflicts = findConflicts(stored, edit, guarded);
  if (hasProblems(conflicts)) {
    const theirs = Object.entries(stored).filter(([field]) => field in conflicts);
    throw new ApiError('edit_conflict', { fields: conflicts, stored: Object.fromEntries(theirs) });
  }
  const { to } = editBetween(stored, { ...stored, ...edit.to });
  return fieldsOf(to).length > 0 ? to : null;
};
