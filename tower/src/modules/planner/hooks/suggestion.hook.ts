import type { LeftOutReason, Suggestion } from '@haulnote/contract/planner/planner.schema';
import { useMemo } from 'react';
import { useKeptState } from '../../../shared/hooks/kept-state.hook';
import { useUnsavedWork } from '../../../shared/leaving/unsaved-work.hook';
import { useTask } from '../../tasks';

export interface SuggestionState {
  /** The search, until its result is accepted or discarded. */
  taskId: string | null;
  follow(taskId: string): void;
  /** The result, while it waits for an answer. */
  offer: Suggestion | null;
  /** Why the last suggestion left each stop out. It outlasts the offer, for the operator to work through. */
  reasons: ReadonlyMap<string, LeftOutReason>;
  close(outcome: 'accepted' | 'discarded'): void;
}

export const useSuggestion = (day: string): SuggestionState => {
  const [taskId, setTaskId] = useKeptState<string | null>(`plan search ${day}`, null);
  const [accepted, setAccepted] = useKeptState<Suggestion | null>(`plan accepted ${day}`, null);
  const { status } = useTask<Suggestion>(taskId);
  const offer = (taskId && status?.result) || null;
  useUnsavedWork(() => offer !== null, { outlivesPage: true });
  const leftOut = (offer ?? accepted)?.leftOut;
  return {
    taskId: status?.state === 'cancelled' ? null : taskId,
    follow: setTaskId,
    offer,
    reasons: useMemo(
      () => new Map(leftOut?.map(({ stopId, reason }) => [stopId, reason])),
      [leftOut],
    ),
    close: outcome => {
      if (outcome === 'accepted') setAccepted(offer);
      setTaskId(null);
    },
  };
};
