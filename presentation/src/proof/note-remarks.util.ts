import type { Note } from '@haulnote/contract/deliveries/note.schema';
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
  const decision = t('madeToStand', { author, at: format.timestamp(at) });
  return reason ? `${decision} “${reason}”` : decision;
};
