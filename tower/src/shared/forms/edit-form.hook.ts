import {
  editBetween,
  fieldsOf,
  mergeValue,
  type Edit,
  type Versions,
  type Winner,
} from '@haulnote/contract/core/edit.rule';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { queryClient } from '../../core/query.client';
import type { RequestError } from '../../core/request-error';
import { useApiForm, type ApiForm, type ApiFormOptions } from './api-form.hook';

type Merge<Value> = (versions: Versions<Value>, winner: Winner) => Value;

interface EditFormOptions<Values, Fields> extends Omit<ApiFormOptions<Values, unknown>, 'send'> {
  /** As the server told them when the form opened. */
  stored: Fields;
  read(values: NoInfer<Values>): NoInfer<Fields>;
  save(edit: Edit<Fields>, typed: Fields, values: NoInfer<Values>): Promise<unknown>;
  /** For the fields that have parts, which two people can change side by side. */
  merges?: { [Field in keyof Fields]?: Merge<Fields[Field]> };
}

export interface EditForm<Values extends FieldValues, Fields> extends ApiForm<Values> {
  /** The fields that someone else changed too. Nothing was saved. */
  conflicts: (keyof Fields & string)[];
  /** With the other person's values in those fields. */
  stored: Fields;
  /** Saves again, replacing the other person's values or leaving them be. */
  resolveConflicts(winner: Winner): void;
}

/** A form that sends only what was changed in it, and never replaces a value unseen. */
export const useEditForm = <Values extends FieldValues, Fields extends object>({
  stored,
  read,
  save,
  merges = {},
  ...options
}: EditFormOptions<Values, Fields>): EditForm<Values, Fields> => {
  const [seen] = useState(() => ({ ...stored }));
  const [untouched] = useState(() => ({ ...read(options.initial) }));
  // What an untouched form stands for: the stored values, with the choices made in conflicts.
  const [settled] = useState(() => ({ ...stored }));
  const [conflict, setConflict] = useState<{ theirs: Fields; mine: Fields } | null>(null);
  const conflicts = fieldsOf<Fields>(conflict?.theirs ?? {});

  const merge = <Field extends keyof Fields>(
    field: Field,
    versions: Versions<Fields[Field]>,
    winner: Winner,
  ): Fields[Field] => (merges[field] ?? mergeValue)(versions, winner);

  const wantedBy = (typed: Fields): Fields => {
    const wanted = { ...settled };
    for (const field of fieldsOf<Fields>(typed))
      wanted[field] = merge(
        field,
        { seen: untouched[field], mine: typed[field], theirs: settled[field] },
        'mine',
      );
    return wanted;
  };

  const send = async (values: Values): Promise<void> => {
    setConflict(null);
    const mine = read(values);
    await save(editBetween(seen, wantedBy(mine)), mine, values).catch(
      async (error: RequestError) => {
        if (error.code === 'edit_conflict') {
          // The notice takes names, such as a driver's, from the page.
          await queryClient.invalidateQueries();
          setConflict({ theirs: error.stored as Fields, mine });
        }
        throw error;
      },
    );
  };
  const form = useApiForm({ ...options, send });

  const resolveConflicts = (winner: Winner): void => {
    if (!conflict) return;
    const wanted = wantedBy(conflict.mine);
    for (const field of conflicts) {
      const theirs = conflict.theirs[field];
      settled[field] = merge(field, { seen: seen[field], mine: wanted[field], theirs }, winner);
      seen[field] = theirs;
      untouched[field] = conflict.mine[field];
    }
    form.submit();
  };

  return { ...form, conflicts, stored: { ...stored, ...conflict?.theirs }, resolveConflicts };
};
