import { editsOf, editsToMove } from '@haulnote/contract/planner/draft.rule';
import type { DayPlan, Draft, StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { LIMITS } from '@haulnote/contract/core/limits';
import { useMemo, useState } from 'react';
import { useKeptState } from '../../../shared/hooks/kept-state.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { useStopSelection, type StopSelection } from '../../stops';
import { planViewOf, type PlanView, type VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import { useDraftEditor, type DraftEditor } from './draft-edits.hook';
import { useSuggestion, type SuggestionState } from './suggestion.hook';

/** One day's plan and all that an operator does to it. The list, the map and the vehicles share it. */
export interface Desk {
  /** The drafts as they stand. */
  current: PlanView;
  /** What is on show: the suggestion while it waits for an answer, or else the drafts. */
  view: PlanView;
  /** Nothing is edited while a suggestion is being made or looked at, as it would no longer apply. */
  isEditable: boolean;
  /** The vehicle whose stops are listed. With none, the waiting stops are. */
  opened: VehicleView | undefined;
  open(vehicleId: string | null): void;
  selection: StopSelection;
  isMovable(stop: StopToPlan): boolean;
  editor: DraftEditor;
  suggestion: SuggestionState;
  /** What the last move did, for a screen reader. */
  announcement: string;
  move(stopIds: string[], vehicleId: string | null, index?: number): void;
  changeDraft(vehicleId: string, change: Partial<Draft>): void;
  lockStops(stopIds: string[], isLocked: boolean): void;
  acceptSuggestion(): void;
}

export const useDesk = (plan: DayPlan, stops: StopToPlan[]): Desk => {
  const t = useText(planText);
  const common = useText(commonText);
  const editor = useDraftEditor(plan, stops);
  const suggestion = useSuggestion(plan.day);
  const [openedId, open] = useKeptState<string | null>(`plan vehicle ${plan.day}`, null);
  const [announcement, announce] = useState('');
  const { offer } = suggestion;
  const isEditable = !suggestion.taskId;

  const current = useMemo(
    () => planViewOf(plan, stops, editor.unsaved),
    [plan, stops, editor.unsaved],
  );
  const view = useMemo(
    () => (offer ? planViewOf(plan, stops, offer.edits) : current),
    [plan, stops, offer, current],
  );
  // A stop with a signed note may leave a draft, but joins none.
  const movable = useMemo(() => {
    const waiting = new Set(view.waiting);
    return view.stops.filter(stop => isEditable && !(stop.hasLateNote && waiting.has(stop)));
  }, [view, isEditable]);
  const movableSet = useMemo(() => new Set(movable), [movable]);
  const selection = useStopSelection(movable);

  const move: Desk['move'] = (stopIds, vehicleId, index) => {
    const edits = editsToMove(current.vehicles, stopIds, { vehicleId, index });
    if (edits.some(({ to }) => to.stops.length > LIMITS.deliveriesPerTrip)) {
      showToast(common('error.trip_full'), 'failed');
      return;
    }
    editor.edit(edits);
    if (index === undefined) selection.set(stopIds, false);
    const name = current.vehicles.find(({ id }) => id === vehicleId)?.plate ?? t('waiting');
    announce(t('moved', { count: stopIds.length, name }));
  };

  return {
    current,
    view,
    isEditable,
    opened: view.vehicles.find(({ id }) => id === openedId),
    open,
    selection,
    isMovable: stop => movableSet.has(stop),
    editor,
    suggestion,
    announcement,
    move,
    changeDraft: (vehicleId, change) =>
      editor.edit(editsOf(current.vehicles, ({ id }) => (id === vehicleId ? change : {}))),
    lockStops: (stopIds, isLocked) =>
      editor.edit(
        editsOf(current.vehicles, ({ draft }) => ({
          stops: draft.stops.map(stop =>
            stopIds.includes(stop.id) ? { ...stop, isLocked } : stop,
          ),
        })),
      ),
    acceptSuggestion: () => {
      editor.edit(offer?.edits ?? []);
      selection.clear();
      suggestion.close('accepted');
    },
  };
};
