import { arrivalOfNote, type TimedPoint } from '@haulnote/contract/arrivals/arrival.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { Stamp } from '../../../shared/forms/stamp.hook';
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

/** With no signal only the phone has the positions, and without them the stay would count as driving. */
export const arrivalOnSaving = (
  { arrival, revision }: Pick<NoteDraft, 'arrival' | 'revision'>,
  stamp: Stamp,
  trip: Pick<Trip, 'id' | 'startedAt' | 'deliveries'> | null | undefined,
  unsentPoints: readonly TimedPoint[],
): DraftArrival | null => {
  if (!trip?.startedAt) return arrival;
  const setOutAt = trip.deliveries
    .flatMap(({ notes }) => notes)
    .reduce((latest, { createdAt }) => (createdAt > latest ? createdAt : latest), trip.startedAt);
  const points = unsentPoints.filter(({ at }) => setOutAt < at && at <= stamp.at);
  const note = { ...stamp, ...arrival, createdAt: stamp.at };
  return arrivalOfNote(note, { pin: revision, setOutAt, points });
};
