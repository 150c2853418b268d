import { findProblems } from '@haulnote/contract/core/problem';
import { cleanText } from '@haulnote/contract/core/value.schema';
import { checkJourneyTime, fitJourneyTime } from '@haulnote/contract/journey/journey.rule';
import { NewJourneyEvent, type JourneyType } from '@haulnote/contract/journey/journey.schema';
import { periodsOf } from '@haulnote/contract/journey/logbook.rule';
import { useNavigation } from '@react-navigation/native';
import * as v from 'valibot';
import { useWorkspace } from '../../../../shared/app.context';
import { useRecordForm, type RecordForm } from '../../../../shared/forms/record-form.hook';
import { useSavedItem } from '../../../../shared/forms/saved-item.hook';
import { useStamp } from '../../../../shared/forms/stamp.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import type { TripDraft } from '../../../../store/drafts/drafts.slice';
import type { NewItem } from '../../../../store/outbox/outbox.interface';
import { selectLogbook } from '../../../catalog';
import type { OptionalTrip } from '../../../trips';
import { journeyText } from '../../journey.locales';

interface EventDraft extends TripDraft {
  type: JourneyType | '';
  /** Empty for the moment of saving, so that a draft left open does not keep an old time. */
  at: string;
  note: string;
}

const Entered = v.pick(NewJourneyEvent, ['type', 'note']);

export const useJourneyEventFormViewModel = (
  { trip, tripLabel }: OptionalTrip,
  recordId?: string,
): RecordForm<EventDraft> & { tripStart: number } => {
  const t = useText(journeyText);
  const navigation = useNavigation();
  const { outbox, clock, store } = useWorkspace();
  const corrected = useSavedItem('journey_event', recordId)?.payload;
  const stampNow = useStamp();
  const tripStart = trip ? Date.parse(trip.startedAt ?? trip.plannedStart) : 0;

  const save = async ({ id, type, at, note }: EventDraft): Promise<void> => {
    const stamp = corrected ?? (await stampNow());
    const now = clock.now();
    const others = periodsOf(selectLogbook(store.getState()), now).filter(entry => entry.id !== id);
    const item: NewItem = {
      id,
      kind: 'journey_event',
      trip: tripLabel,
      payload: {
        ...stamp,
        type: type as JourneyType,
        at: at ? fitJourneyTime(Date.parse(at), tripStart, now, others) : stamp.at,
        note: cleanText(note) || null,
      },
    };
    return recordId ? outbox.replace(recordId, [item]) : outbox.save([item]);
  };

  const recordForm = useRecordForm<EventDraft>({
    draftKey: `journey/${recordId ?? tripLabel.id}`,
    blank: () => ({
      trip: tripLabel,
      ...(corrected
        ? { id: recordId, type: corrected.type, at: corrected.at, note: corrected.note ?? '' }
        : { type: '', at: '', note: '' }),
    }),
    check: draft => ({
      ...findProblems(Entered, draft),
      ...(draft.at && checkJourneyTime(Date.parse(draft.at), tripStart, clock.now())),
    }),
    save,
    onSaved: () => {
      showToast(t('saved'));
      navigation.goBack();
    },
  });
  return { ...recordForm, tripStart };
};
