import { reversed, stillApplicable, withEdits } from '@haulnote/contract/planner/draft.rule';
import type { DayPlan, DraftEdit, StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { queryClient } from '../../../core/query.client';
import { RequestError } from '../../../core/request-error';
import { useKeptState } from '../../../shared/hooks/kept-state.hook';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { showToast } from '../../../shared/ui/toast.util';
import { estimateText } from '../estimate.locales';
import { plannerRepository } from '../planner.repository';

/** What one action changed. It is saved, and undone, whole. */
type Step = DraftEdit[];

interface History {
  done: Step[];
  undone: Step[];
}

export interface DraftEditor {
  /** Shown at once, while the server takes them in order. */
  unsaved: DraftEdit[];
  edit(step: Step): void;
  /** Missing when there is nothing to undo, or to redo. */
  undo?(): void;
  redo?(): void;
  forgetHistory(): void;
}

const NO_HISTORY: History = { done: [], undone: [] };

export const useDraftEditor = ({ day, vehicles }: DayPlan, stops: StopToPlan[]): DraftEditor => {
  const [sending, setSending] = useState<Step[]>([]);
  const [history, setHistory] = useKeptState(`plan history ${day}`, NO_HISTORY);
  const queryKey = plannerRepository.day.keyOf({ query: { day } });

  const { mutate } = useMutation({
    scope: { id: 'drafts' },
    mutationFn: ({ edits }: { edits: Step; before: History; without: History }) =>
      plannerRepository.editDrafts.send({ body: { day, edits } }),
    onSuccess: async (_reply, { edits }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<DayPlan>(
        queryKey,
        plan => plan && { ...plan, vehicles: withEdits(plan.vehicles, edits) },
      );
    },
    onError: (error, { before, without }) => {
      showToast(describeError(error, estimateText), 'failed');
      // A step that a colleague has overtaken would be refused for ever, and bar the way to earlier ones.
      const isOvertaken = error instanceof RequestError && error.code === 'plan_changed';
      setHistory(isOvertaken ? without : before);
    },
    onSettled: (_reply, _error, { edits }) => {
      setSending(steps => steps.filter(step => step !== edits));
      queryClient.invalidateQueries({ queryKey });
    },
  });

  const take = (step: Step, after: History, without = history): void => {
    if (step.length === 0) return;
    setHistory(after);
    const edits = stillApplicable(step, { vehicles, stops });
    if (edits.length === 0) return;
    setSending(steps => [...steps, edits]);
    mutate({ edits, before: history, without });
  };

  const [last, ...earlier] = history.done;
  const [next, ...later] = history.undone;
  const undo = (step: Step): void =>
    take(
      reversed(step),
      { done: earlier, undone: [step, ...history.undone] },
      { ...history, done: earlier },
    );
  const redo = (step: Step): void =>
    take(step, { done: [step, ...history.done], undone: later }, { ...history, undone: later });
  return {
    unsaved: useMemo(() => sending.flat(), [sending]),
    edit: step => take(step, { done: [step, ...history.done], undone: [] }),
    undo: last && (() => undo(last)),
    redo: next && (() => redo(next)),
    forgetHistory: () => setHistory(NO_HISTORY),
  };
};
