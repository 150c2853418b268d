import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { useState } from 'react';
import { useNumberStyle } from '../../../shared/i18n/text.hook';
import type { StopChange } from '../../trips';
import { changeSinceDraft, moveToRevision } from '../draft/draft-revision.rule';
import type { NoteDraft } from '../draft/note-draft.interface';

export interface StopChangeChoice {
  /** Null while the stop is the one that the draft is about. */
  change: StopChange | null;
  isUndecided: boolean;
  isShown: boolean;
  show(): void;
  /** Closes the question unanswered. Saving asks it again. */
  putOff(): void;
  keep(): void;
  take(): void;
}

/** Puts an edit of the stop before the driver, who keeps the draft's revision or takes the new one. */
export const useStopChange = (
  draft: NoteDraft,
  stop: Delivery | undefined,
  {
    mayInterrupt,
    onChange,
  }: { mayInterrupt: boolean; onChange(changes: Partial<NoteDraft>): void },
): StopChangeChoice => {
  const numberStyle = useNumberStyle();
  const [isAskedFor, setIsAskedFor] = useState(false);
  const [putOffEditedAt, setPutOffEditedAt] = useState<string | null>();
  const editedAt = stop?.editedAt ?? null;
  const difference = stop && changeSinceDraft(draft, stop, numberStyle);
  const change = difference ? { before: draft.revision, after: stop, difference } : null;
  const isUndecided = change !== null && draft.declinedEditedAt !== editedAt;

  const decide = (changes: Partial<NoteDraft>): void => {
    setIsAskedFor(false);
    onChange(changes);
  };

  return {
    change,
    isUndecided,
    isShown: isAskedFor || (isUndecided && mayInterrupt && putOffEditedAt !== editedAt),
    show: () => setIsAskedFor(true),
    putOff: () => {
      setIsAskedFor(false);
      setPutOffEditedAt(editedAt);
    },
    keep: () => decide({ declinedEditedAt: editedAt }),
    take: () => decide(stop ? moveToRevision(draft, stop, numberStyle) : {}),
  };
};
