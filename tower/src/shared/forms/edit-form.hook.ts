import { editBetween, fieldsOf, type Edit } from '@haulnote/contract/core/edit.rule';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { queryClient } from '../../core/query.client';
import type { RequestError } from '../../core/request-error';
import { useApiForm, type ApiForm, type ApiFormOptions } from './api-form.hook';

interface EditFormOptions<Values, Fields> extends Omit<ApiFormOptions<Values, unknown>, 'send'> {
  /** As the server told them when the form opened. */
  stored: Fields;
  read(values: NoInfer<Values>): NoInfer<Fields>;
  save(edit: Edit<Fields>, typed: Fields): Promise<unknown>;
}

export interface EditForm<Values extends FieldValues, Fields> extends ApiForm<Values> {
  /** The fields that someone else changed too. Nothing was saved. */
  conflicts: (keyof Fields & string)[];
  /** With the other person's values in those fields. */
  stored: Fields;
  /** Saves again, replacing the other person's values or leaving them be. */
  resolveConflicts(winner: 'mine' | 'theirs'): void;
}

/** A form that sends only what was changed in it, and never replaces a value unseen. */
export const useEditForm = <Values extends FieldValues, Fields extends object>({
  stored,
  read,
  save,
  ...options
}: EditFormOptions<Values, Fields>): EditForm<Values, Fields> => {
  const [seen] = useState(() => ({ ...stored }));
  const [untouched] = useState(() => ({ ...read(options.initial) }));
  const [conflict, setConflict] = useState<{ theirs: Fields; mine: Fields } | null>(null);
  const conflicts = fieldsOf<Fields>(conflict?.theirs ?? {});

  const send = async (values: Values): Promise<void> => {
    setConflict(null);
    const mine = read(values);
    await save(editBetween(untouched, mine, seen), mine).catch(async (error: RequestError) => {
      if (error.code === 'edit_conflict') {
        // The notice takes names, such as a driver's, from the page.
        await queryClient.invalidateQueries();
        setConflict({ theirs: error.stored as Fields, mine });
      }
      throw error;
    });
  };
  const form = useApiForm({ ...options, send });

  const resolveConflicts = (winner: 'mine' | 'theirs'): void => {
    if (!conflict) return;
    for (const field of conflicts) {
      if (winner === 'mine') seen[field] = conflict.theirs[field];
      else untouched[field] = conflict.mine[field];
    }
    form.submit();
  };

  return { ...form, conflicts, stored: { ...stored, ...conflict?.theirs }, resolveConflicts };
};
