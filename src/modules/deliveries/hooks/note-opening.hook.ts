import { tappedArrivalAt } from '@haulnote/contract/arrivals/tap.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { useState } from 'react';
import { isoNow } from '../../../core/clock';
import type { Routes } from '../../../navigation/routes';
import { useWorkspace } from '../../../shared/app.context';
import type { RecordFormOptions } from '../../../shared/forms/record-form.hook';
import { useSavedItem } from '../../../shared/forms/saved-item.hook';
import { useLanguage, useNumberStyle } from '../../../shared/i18n/text.hook';
import { selectTripDrafts, type KeptDraft } from '../../../store/drafts/drafts.selector';
import type { OutboxItem, TripLabel } from '../../../store/outbox/outbox.interface';
import { partsOf } from '../../../store/outbox/outbox.rule';
import type { RootState } from '../../../store/root.reducer';
import { selectOccurrenceTypes, selectTrip } from '../../catalog';
import { arrivalOnOpening } from '../draft/draft-arrival.rule';
import { draftOfSaved } from '../draft/draft-items.rule';
import { withRevisionFound } from '../draft/draft-revision.rule';
import type { NoteDraft } from '../draft/note-draft.interface';
import { blankDraft, changeOutcome, retypeCounts, LOST_REVISION } from '../draft/note-draft.rule';

export interface NoteOpening extends Pick<
  RecordFormOptions<NoteDraft>,
  'draftKey' | 'blank' | 'resume'
> {
  corrected: OutboxItem<'note'> | undefined;
}

// Phone format 1 could keep several drafts for one stop. The others wait their turn, and Sync status lists them.
const draftToContinue = (
  state: RootState,
  { deliveryId, draftId }: Routes['NoteForm'],
): KeptDraft | undefined => {
  const drafts = selectTripDrafts(state).filter(({ draft }) => draft.deliveryId === deliveryId);
  return (
    drafts.find(({ draft }) => draft.id === draftId) ??
    drafts.find(({ draft }) => (draft as NoteDraft).signature) ??
    drafts[0]
  );
};

/** What the note form starts from: a refused note, the stop's draft or the stop. Null when there is none of them. */
export const useNoteOpening = (
  trip: TripLabel,
  stop: Delivery | undefined,
  params: Routes['NoteForm'],
): NoteOpening | null => {
  const { deliveryId, recordId, isAttempt } = params;
  const { store, clock } = useWorkspace();
  const language = useLanguage();
  const numberStyle = useNumberStyle();
  const corrected = useSavedItem('note', recordId);

  const [opening] = useState((): NoteOpening | null => {
    const state = store.getState();
    const placed = (stored: NoteDraft): NoteDraft => {
      const draft = retypeCounts(stored, stored.numberStyle ?? language, numberStyle);
      return { ...(stop ? withRevisionFound(draft, stop, numberStyle) : draft), trip, deliveryId };
    };
    if (corrected) {
      const saved = draftOfSaved(corrected, partsOf(state.outbox.items, corrected.id), numberStyle);
      return {
        corrected,
        draftKey: `note/${trip.id}/${corrected.id}`,
        blank: () => placed(saved),
        resume: placed,
      };
    }

    const kept = draftToContinue(state, params);
    if (recordId || (!kept && !stop)) return null;
    const delivery = stop ?? { ...LOST_REVISION, id: deliveryId };
    const occurrenceTypes = selectOccurrenceTypes(state);
    const keptDraft = kept?.draft as NoteDraft | undefined;
    const wholeTrip = stop && selectTrip(state, trip.id);
    const arrival = wholeTrip
      ? arrivalOnOpening(tappedArrivalAt(wholeTrip, deliveryId), keptDraft, isoNow(clock))
      : (keptDraft?.arrival ?? null);
    return {
      corrected,
      draftKey: kept?.key ?? `note/${trip.id}/${deliveryId}`,
      blank: () => ({
        ...blankDraft({ trip, delivery, numberStyle }, isAttempt ? 'attempted' : 'delivered'),
        arrival,
      }),
      resume: draft => ({
        ...placed(draft),
        arrival,
        ...(isAttempt &&
          !draft.signature &&
          changeOutcome(draft, 'attempted', { occurrenceTypes })),
      }),
    };
  });
  return opening;
};
