import { reversed, withEdits } from '@haulnote/contract/planner/draft.rule';
import type { DayPlan, DraftEdit } from '@haulnote/contract/planner/planner.schema';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { queryClient } from '../../../core/query.client';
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

export const useDraftEditor = (day: string): DraftEditor => {
  const [sending, setSending] = useState<Step[]>([]);
  const [history, setHistory] = useState(NO_HISTORY);
  const queryKey = plannerRepository.day.keyOf({ query: { day } });

  const { mutate } = useMutation({
    scope: { id: 'drafts' },
    mutationFn: ({ edits }: { edits: Step; before: History }) =>
      plannerRepository.editDrafts.send({ body: { day, edits } }),
    onSuccess: async (_reply, { edits }) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<DayPlan>(
        queryKey,
        plan => plan && { ...plan, vehicles: withEdits(plan.vehicles, edits) },
      );
    },
    onError: (error, { before }) => {
      showToast(describeError(error, estimateText), 'failed');
      setHistory(before);
    },
    onSettled: (_reply, _error, { edits }) => {
      setSending(steps => steps.filter(step => step !== edits));
      queryClient.invalidateQueries({ queryKey });
    },
  });

  const take = (step: Step, after: History): void => {
    if (step.length === 0) return;
    const edits = [...step];
    setSending(steps => [...steps, edits]);
    setHistory(after);
    mutate({ edits, before: history });
  };

  const [last, ...earlier] = history.done;
  const [next, ...later] = history.undone;
  return {
    unsaved: useMemo(() => sending.flat(), [sending]),
    edit: step => take(step, { done: [step, ...history.done], undone: [] }),
    undo:
      last && (() => take(reversed(last), { done: earlier, undone: [last, ...history.undone] })),
    redo: next && (() => take(next, { done: [next, ...history.done], undone: later })),
    forgetHistory: () => setHistory(NO_HISTORY),
  };
};
