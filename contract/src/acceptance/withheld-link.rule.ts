import type { AcceptanceStage } from '../deliveries/note.rule';
import type { Note } from '../deliveries/note.schema';

/** A late note's driver may not have its trip any more, so once it stands the office sends its link. */
export const standsByOffice = ({
  flag,
  madeToStand,
}: Pick<Note, 'flag' | 'madeToStand'>): boolean => !flag && Boolean(madeToStand);

/** The receiver was to be asked, and has no link that works or is on its way. */
export const lacksLink = (stage: AcceptanceStage | null): boolean =>
  stage === 'withheld' || stage === 'failed' || stage === 'unavailable' || stage === 'expired';
