import { hasProblems } from '@haulnote/contract/core/problem';
import type { Customer, Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Outcome } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice, StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { isoNow } from '../../../../core/clock';
import type { StackNavigation } from '../../../../navigation/routes';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useNumberStyle } from '../../../../shared/i18n/text.hook';
import type { LocalFile } from '../../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../../store/store.hook';
import { selectOccurrenceTypes, selectProfile } from '../../../catalog';
import type { ShownResult } from '../../components/invoice-results-field.component';
import { checkDraft } from '../../draft/draft-check.rule';
import { receivedIdsOf, resultsOfDraft } from '../../draft/draft-results.rule';
import type { NoteDraft, NoteSetting } from '../../draft/note-draft.interface';
import { changeOutcome } from '../../draft/note-draft.rule';
import type { NoteOpening } from '../../hooks/note-opening.hook';
import { useNoteSaving, type Answer, type NoteSaving } from '../../hooks/note-saving.hook';
import { useSigning, type Signing } from '../../hooks/signing.hook';
import { useStopChange, type StopChangeChoice } from '../../hooks/stop-change.hook';

export interface NoteFormViewModel extends RecordForm<NoteDraft> {
  setting: NoteSetting;
  revision: StopRevision;
  results: ShownResult[];
  /** The invoices that can have a signed stub. */
  received: RevisionInvoice[];
  /** The stop is no longer this driver's to record, but the draft can still be saved. */
  isStranded: boolean;
  lastReceiver: Customer | undefined;
  signing: Signing;
  stopChange: StopChangeChoice;
  question: NoteSaving['question'];
  answer(given: Answer): void;
  cancelSave(): void;
  chooseOutcome(outcome: Outcome): void;
}

const useNoteSetting = (openStop: Delivery | undefined): NoteSetting => {
  const company = useAppSelector(state => selectProfile(state)?.company);
  return {
    occurrenceTypes: useAppSelector(selectOccurrenceTypes),
    country: company?.country ?? '',
    numberStyle: useNumberStyle(),
    // Away from the door no stub can be had, and signed work must still be saved.
    stubRequiredIds: openStop?.invoices
      .filter(({ stubRequired }) => stubRequired || company?.requiresStubs)
      .map(({ id }) => id),
    stubIsSignature: company?.stubIsSignature,
  };
};

/** `openStop` is the stop as it now stands, for as long as it is pending on the driver's running trip. */
export const useNoteFormViewModel = (
  { corrected, ...opening }: NoteOpening,
  openStop: Delivery | undefined,
): NoteFormViewModel => {
  const navigation = useNavigation<StackNavigation>();
  const { clock, position } = useWorkspace();
  const setting = useNoteSetting(openStop);
  const isStranded = !openStop && !corrected;
  const saving = useNoteSaving(setting, { corrected, isStranded });
  const isSaveWaiting = useRef(false);

  const leave = (): void => {
    const { id, trip } = form.getValues();
    const isTripBeneath = navigation.getState().routes.some(({ name }) => name === 'TripDetail');
    if (openStop && isTripBeneath)
      navigation.popTo('TripDetail', { tripId: trip.id, justRecorded: id });
    else navigation.goBack();
  };

  const recordForm = useRecordForm<NoteDraft>({
    ...opening,
    check: draft => checkDraft(draft, setting),
    save: saving.save,
    onSaved: leave,
  });
  const { form, keepDraft, change } = recordForm;
  const { control } = form;

  const keepSignature = (signature: LocalFile | null): Promise<void> => {
    change({
      signature,
      signingStamp: signature && { at: isoNow(clock), ...position.lastKnown() },
    });
    return keepDraft();
  };
  const signing = useSigning(keepSignature);
  const save = (): Promise<void> => signing.settled().then(recordForm.submit);

  // Computed values keep their identity, so typing in one field redraws no list.
  const revision = useWatch({ control, compute: draft => draft.revision });
  const declinedEditedAt = useWatch({ control, name: 'declinedEditedAt' });
  const results = useWatch({
    control,
    compute: draft =>
      resultsOfDraft(draft, setting.numberStyle).map(
        ({ id, outcome, occurrenceCode, problems }) => ({
          id,
          outcome,
          occurrenceCode,
          hasWrongCount: hasProblems(problems),
        }),
      ),
  });
  const receivedIds = receivedIdsOf(results);

  const stopChange = useStopChange({ ...form.getValues(), declinedEditedAt }, openStop, {
    // A receiver who is signing must not be the one to answer.
    mayInterrupt: !signing.hasBegun,
    onChange: change,
  });
  const closingQuestion =
    (decide: () => void, { goesOnSaving = false } = {}) =>
    (): void => {
      decide();
      if (goesOnSaving && isSaveWaiting.current) save();
      isSaveWaiting.current = false;
    };

  return {
    ...recordForm,
    submit: async () => {
      isSaveWaiting.current = stopChange.isUndecided;
      await (stopChange.isUndecided ? signing.settled().then(stopChange.show) : save());
    },
    setting,
    revision,
    results,
    received: revision.invoices.filter(({ id }) => receivedIds.includes(id)),
    isStranded: isStranded && !recordForm.isSaving && !recordForm.isSaved,
    // After an edit the stop's last receiver may be another customer's.
    lastReceiver: stopChange.change ? undefined : openStop?.customer,
    signing,
    stopChange: {
      ...stopChange,
      keep: closingQuestion(stopChange.keep, { goesOnSaving: true }),
      take: closingQuestion(stopChange.take),
      putOff: closingQuestion(stopChange.putOff),
    },
    question: saving.question,
    answer: given => {
      saving.answer(given);
      save();
    },
    cancelSave: saving.cancel,
    chooseOutcome: outcome => change(changeOutcome(form.getValues(), outcome, setting)),
  };
};
