import { editBetween, type Edit } from '@haulnote/contract/planning/edit.rule';
import { useRef, useState } from 'react';
import { queryClient } from '../../core/query.client';
import { RequestError } from '../../core/request-error';

export interface GuardedEdit<Plan> {
  /** The fields that someone else changed too. Nothing was saved. */
  clashes: (keyof Plan)[];
  /** Sends what differs between the form as it opened and as it is now. */
  send(opened: Plan, typed: Plan): Promise<void>;
  /** Lets the next `send` replace the clashing values that are now on screen, or leave them be. */
  settle(winner: 'mine' | 'theirs'): void;
}

/** An edit that never replaces a value unseen. `stored` is the record as the server last told it. */
export const useGuardedEdit = <Plan extends object>(
  stored: Plan,
  save: (edit: Edit<Plan>) => Promise<unknown>,
): GuardedEdit<Plan> => {
  const seen = useRef({ ...stored });
  const lastTyped = useRef(stored);
  const conceded = useRef<Partial<Plan>>({});
  const [clashes, setClashes] = useState<(keyof Plan)[]>([]);

  const send = async (opened: Plan, typed: Plan): Promise<void> => {
    setClashes([]);
    lastTyped.current = typed;
    await save(editBetween({ ...opened, ...conceded.current }, typed, seen.current)).catch(
      async ({ status, code, fields }: RequestError) => {
        if (code === 'edit_conflict') {
          await queryClient.invalidateQueries();
          setClashes(Object.keys(fields) as (keyof Plan)[]);
        }
        const ofForm = Object.entries(fields).map(([path, problem]) => [
          path.replace(/^to\./, ''),
          problem,
        ]);
        throw new RequestError(status, code, Object.fromEntries(ofForm));
      },
    );
  };
  const settle: GuardedEdit<Plan>['settle'] = winner => {
    for (const field of clashes) {
      if (winner === 'mine') seen.current[field] = stored[field];
      else conceded.current[field] = lastTyped.current[field];
    }
  };
  return { clashes, send, settle };
};
