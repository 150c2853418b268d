import { metresBetween } from '@haulnote/contract/core/place.util';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import { useRef, useState } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useStamp, type Stamp } from '../../../shared/forms/stamp.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { selectTrip } from '../../catalog';
import type { SaveQuestion } from '../components/save-question-sheet.component';
import { deliveriesText } from '../deliveries.locales';
import { arrivalOnSaving } from '../draft/draft-arrival.rule';
import { doubtsAbout } from '../draft/draft-check.rule';
import { toOutboxItems } from '../draft/draft-items.rule';
import type { NoteDraft, NoteSetting } from '../draft/note-draft.interface';

export type Answer = 'save' | 'saveAsRefused';

export interface NoteSaving {
  /** Gives false while a question is open. */
  save(draft: NoteDraft): Promise<false | void>;
  question: SaveQuestion | null;
  answer(given: Answer): void;
  /** Goes back to the form. The next save asks everything again. */
  cancel(): void;
}

export const useNoteSaving = (
  setting: NoteSetting,
  { corrected, isStranded }: { corrected: OutboxItem<'note'> | undefined; isStranded: boolean },
): NoteSaving => {
  const t = useText(deliveriesText);
  const { outbox, store } = useWorkspace();
  const stampNow = useStamp();
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  const answers = useRef(new Map<SaveQuestion['about'], Answer>());

  // A correction, or a draft that outlived its stop, is saved long after the visit and far from the door.
  const stampOf = async ({ signingStamp }: NoteDraft): Promise<Stamp> => {
    if (corrected) return { ...corrected.payload, at: corrected.payload.createdAt };
    return isStranded && signingStamp ? signingStamp : stampNow();
  };

  const arrivalOf = (draft: NoteDraft, stamp: Stamp): NoteDraft['arrival'] => {
    // Without the time at which the visit ended, its start would make a wait of all the time since.
    if (isStranded && !draft.signingStamp) return null;
    if (isStranded || corrected) return draft.arrival;
    const state = store.getState();
    return arrivalOnSaving(draft, stamp, selectTrip(state, draft.trip.id), state.points.queue);
  };

  const ask = (asked: SaveQuestion): false => {
    setQuestion(asked);
    return false;
  };

  const save = async (draft: NoteDraft): Promise<false | void> => {
    const doubt = doubtsAbout(draft, setting).find(about => !answers.current.has(about));
    if (doubt) return ask({ about: doubt });
    const stamp = await stampOf(draft);
    const metres = metresBetween(stamp, draft.revision);
    if (metres !== null && isFarFromPin(metres) && !corrected && !answers.current.has('distance'))
      return ask({ about: 'distance', metres });

    const isRefusal = answers.current.get('nothingDelivered') === 'saveAsRefused';
    answers.current.clear();
    const items = toOutboxItems(
      { ...draft, arrival: arrivalOf(draft, stamp) },
      setting,
      stamp,
      isRefusal ? 'refused' : draft.outcome,
    );
    await (corrected ? outbox.replace(corrected.id, items) : outbox.save(items));
    showToast(t(draft.outcome === 'attempted' ? 'attemptSaved' : 'saved'));
  };

  return {
    save,
    question,
    answer: given => {
      if (question) answers.current.set(question.about, given);
      setQuestion(null);
    },
    cancel: () => {
      answers.current.clear();
      setQuestion(null);
    },
  };
};
