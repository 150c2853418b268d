import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { withReason } from '../corrections/correction-wording.util';
import type { ProofWords } from './file-labels.util';

/** Says that a note is not about its stop's newest revision. */
export const revisionRemarkOf = (
  note: Pick<Note, 'isRevisionLost' | 'missedEdit'>,
  { t }: ProofWords,
): string | null => {
  if (note.isRevisionLost) return t('revisionLost');
  return note.missedEdit ? t('missedEdit') : null;
};

/** Says who made a late note stand, when and why. */
export const standingRemarkOf = (
  { madeToStand }: Pick<Note, 'madeToStand'>,
  { t, format }: ProofWords,
): string | null => {
  if (!madeToStand) return null;
  const { authorName: author, at, reason } = madeToStand;
  return withReason(t('madeToStand', { author, at: format.timestamp(at) }), reason);
};

/** Says who in the office entered a note, when and why. */
export const officeRemarkOf = (
  { enteredByOffice, receivedAt }: Pick<Note, 'enteredByOffice' | 'receivedAt'>,
  { t, format }: ProofWords,
): string | null => {
  if (!enteredByOffice || !receivedAt) return null;
  const { authorName: author, reason } = enteredByOffice;
  return withReason(t('officeEntry', { author, at: format.timestamp(receivedAt) }), reason);
};

/** Says that a note has lost its receiver and its pictures, and when. */
export const erasureRemarkOf = (
  { erasedAt }: Pick<Note, 'erasedAt'>,
  { t, format }: ProofWords,
): string | null => (erasedAt ? t('erased', { at: format.timestamp(erasedAt) }) : null);
