import { resolvingNoteOf } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import { acceptanceStageOf } from '../deliveries/note.rule';

export type AcceptanceTrouble = 'failed' | 'expired' | 'declined';

/** Why the acceptance that a stop's note asked for will not come, if it will not. */
export const acceptanceTroubleOf = (
  stop: Pick<Delivery, 'notes'>,
  now: number,
): AcceptanceTrouble | null => {
  const note = resolvingNoteOf(stop);
  const stage = note && acceptanceStageOf(note, now);
  if (stage === 'unavailable') return 'failed';
  return stage === 'failed' || stage === 'expired' || stage === 'declined' ? stage : null;
};
