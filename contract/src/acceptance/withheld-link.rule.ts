import type { Note } from '../deliveries/note.schema';

/** Its link was held back while the note was late, and can go out since the note was made to stand. */
export const hasWithheldLink = (
  note: Pick<Note, 'acceptanceMessage' | 'flag' | 'madeToStand'>,
): boolean => note.acceptanceMessage === 'withheld' && !note.flag && Boolean(note.madeToStand);
