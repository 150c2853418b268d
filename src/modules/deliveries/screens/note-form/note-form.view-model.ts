import { metresBetween } from '@haulnote/contract/core/place.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Routes, StackNavigation } from '../../../../navigation/routes';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useSavedItem } from '../../../../shared/forms/saved-item.hook';
import { useStamp } from '../../../../shared/forms/stamp.hook';
import { useLanguage, useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import { itemsOf } from '../../../../store/outbox/item.rule';
import { partsOf } from '../../../../store/outbox/outbox.rule';
import { useAppSelector } from '../../../../store/store.hook';
import { selectOccurrenceTypes, selectProfile } from '../../../catalog';
import { deliveriesText } from '../../deliveries.locales';
import { useSigning, type Signing } from '../../hooks/signing.hook';
import {
  blankDraft,
  checkDraft,
  draftOfSaved,
  toOutboxItems,
  type NoteDraft,
  type NoteSetting,
} from '../../note-draft.rule';

interface NoteFormViewModel extends RecordForm<NoteDraft> {
  setting: NoteSetting;
  signing: Signing;
  change(changes: Partial<NoteDraft>): void;
  /** The distance from the pin, while the driver is being asked about it. */
  farMetres: number | null;
  saveAnyway(): void;
  dismissDistance(): void;
}

export const useNoteFormViewModel = (
  trip: Trip,
  delivery: Delivery,
  { recordId, isAttempt }: Routes['NoteForm'],
): NoteFormViewModel => {
  const t = useText(deliveriesText);
  const navigation = useNavigation<StackNavigation>();
  const { outbox, store } = useWorkspace();
  const corrected = useSavedItem('note', recordId);
  const stampNow = useStamp();
  const [farMetres, setFarMetres] = useState<number | null>(null);
  const isDistanceAccepted = useRef(corrected !== undefined);
  const setting: NoteSetting = {
    trip,
    delivery,
    occurrenceTypes: useAppSelector(selectOccurrenceTypes),
    country: useAppSelector(state => selectProfile(state)?.company.country ?? ''),
    language: useLanguage(),
  };

  const save = async (draft: NoteDraft): Promise<false | void> => {
    const stamp = corrected
      ? { ...corrected.payload, at: corrected.payload.createdAt }
      : await stampNow();
    const metres = metresBetween(stamp, delivery);
    const mustAsk = isFarFromPin(metres) && !isDistanceAccepted.current;
    setFarMetres(mustAsk ? metres : null);
    if (mustAsk) return false;
    const items = toOutboxItems(draft, setting, stamp);
    await (recordId ? outbox.replace(recordId, items) : outbox.save(items));
    showToast(t(draft.outcome === 'attempted' ? 'attemptSaved' : 'saved'));
  };

  const recordForm = useRecordForm<NoteDraft>({
    draftKey: `${isAttempt ? 'attempt' : 'note'}/${trip.id}/${recordId ?? delivery.id}`,
    blank: () =>
      corrected
        ? draftOfSaved(
            corrected,
            itemsOf(partsOf(store.getState().outbox.items, corrected.id), 'attachment'),
            setting,
          )
        : blankDraft(setting, isAttempt ? 'attempted' : 'delivered'),
    check: draft => checkDraft(draft, setting),
    save,
    onSaved: () =>
      corrected
        ? navigation.goBack()
        : navigation.popTo('TripDetail', { tripId: trip.id, justRecorded: form.getValues('id') }),
  });
  const { form, keepDraft } = recordForm;

  const change = (changes: Partial<NoteDraft>): void => {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof NoteDraft, value);
  };
  const signing = useSigning(signature => {
    change({ signature });
    return keepDraft();
  });
  const submit = (): Promise<void> => signing.settled().then(recordForm.submit);

  return {
    ...recordForm,
    submit,
    setting,
    signing,
    change,
    farMetres,
    saveAnyway: () => {
      isDistanceAccepted.current = true;
      setFarMetres(null);
      submit();
    },
    dismissDistance: () => setFarMetres(null),
  };
};
