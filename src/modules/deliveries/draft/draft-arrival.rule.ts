import type { DraftArrival, NoteDraft } from './note-draft.interface';

const SAME_VISIT_MS = 3_600_000;

/** What a form knows of the arrival as it opens. An old unsigned draft may have been begun anywhere. */
export const arrivalOnOpening = (
  tappedAt: string | null,
  draft: Pick<NoteDraft, 'arrival' | 'signature'> | undefined,
  now: string,
): DraftArrival => {
  if (tappedAt) return { arrivedAt: tappedAt, arrivalSource: 'tap' };
  const openedAt = draft?.arrival?.arrivalSource === 'note' ? draft.arrival.arrivedAt : now;
  const isSameVisit = draft?.signature || Date.parse(now) - Date.parse(openedAt) < SAME_VISIT_MS;
  return { arrivedAt: isSameVisit ? openedAt : now, arrivalSource: 'note' };
};
