import { isLocated, metresBetween, type Place, type Point } from '../core/place.util';
import { isFarFromPin } from '../deliveries/note.rule';
import type { ArrivalSource } from './arrival.schema';

const AT_STOP_METRES = 200;

/** No queue or yard is longer than this. */
const DRIVEN_ON_METRES = 2000;

/** Covering that distance any faster is a faulty fix. */
const SHORTEST_DRIVE_MS = 90_000;

export interface TimedPoint extends Point {
  at: string;
}

export interface Arrival {
  arrivedAt: string;
  arrivalSource: ArrivalSource;
}

interface TimedNote {
  createdAt: string;
  arrivedAt?: string | null;
  arrivalSource?: ArrivalSource | null;
}

export const isAt = (point: Place, place: Place): boolean =>
  (metresBetween(point, place) ?? Infinity) <= AT_STOP_METRES;

const isAwayFrom = (point: Place, place: Place): boolean =>
  isFarFromPin(metresBetween(point, place));

/** When the vehicle came to the place for the last time, if it has not left. Points are in time order. */
export const stayStartOf = (points: readonly TimedPoint[], place: Place): string | null =>
  points.reduce<string | null>(
    (start, point) =>
      isAwayFrom(point, place) ? null : (start ?? (isAt(point, place) ? point.at : null)),
    null,
  );

/** Whether the vehicle has left the place of an "Arrived" tap. It asks nothing of the pin, which may be wrong. */
export const hasDrivenOn = (tappedAt: string, points: readonly TimedPoint[]): boolean => {
  const first = points.find(({ at }) => Date.parse(at) >= Date.parse(tappedAt));
  const last = points.at(-1);
  if (!first || !last || Date.parse(last.at) - Date.parse(first.at) < SHORTEST_DRIVE_MS)
    return false;
  return (metresBetween(first, last) ?? 0) > DRIVEN_ON_METRES;
};

export interface VisitEvidence {
  pin: Place;
  /** The driver's previous note on the trip, or else its start. */
  setOutAt: string | null;
  /** From then until the note, in time order. */
  points: readonly TimedPoint[];
}

/** A form that was opened before the previous stop, or somewhere else, tells nothing of the arrival. */
const isOpenedThere = (openedAt: string, place: Place, evidence: VisitEvidence): boolean => {
  const isAfterOpening = (at: string | null): boolean =>
    at !== null && Date.parse(at) > Date.parse(openedAt);
  return (
    !isAfterOpening(evidence.setOutAt) &&
    !evidence.points.some(point => isAfterOpening(point.at) && isAwayFrom(point, place))
  );
};

/** A drive between the tap and a note at the stop would be printed on the proof as a wait. */
const isTappedOnTheWay = (
  tappedAt: string,
  note: TimedNote & Place,
  { pin, points }: VisitEvidence,
): boolean => {
  const notePoints = isLocated(note) ? [{ lat: note.lat, lng: note.lng, at: note.createdAt }] : [];
  return !isAwayFrom(note, pin) && hasDrivenOn(tappedAt, [...points, ...notePoints]);
};

/** The driver's word, or else the earlier of what the positions and the note's opening show. */
export const arrivalOfNote = (note: TimedNote & Place, evidence: VisitEvidence): Arrival | null => {
  const { arrivedAt, createdAt } = note;
  const arrivalSource = note.arrivalSource ?? 'tap';
  const sentAt = arrivedAt && Date.parse(arrivedAt) <= Date.parse(createdAt) ? arrivedAt : null;
  const isTap = arrivalSource === 'tap';
  if (sentAt && isTap && !isTappedOnTheWay(sentAt, note, evidence))
    return { arrivedAt: sentAt, arrivalSource: 'tap' };

  // A pin may lie on the far side of a large site, so the place of the note is the better one.
  const place = isLocated(note) && !isAwayFrom(note, evidence.pin) ? note : evidence.pin;
  const seenAt = stayStartOf(evidence.points, place);
  const isOpeningFirst =
    sentAt &&
    !isTap &&
    isOpenedThere(sentAt, isLocated(note) ? note : place, evidence) &&
    (!seenAt || Date.parse(sentAt) < Date.parse(seenAt));
  if (isOpeningFirst) return { arrivedAt: sentAt, arrivalSource };
  return seenAt ? { arrivedAt: seenAt, arrivalSource: 'positions' } : null;
};

/** From the arrival to the saving of the note, which counts as the departure. */
export const minutesAtStop = ({ arrivedAt, createdAt }: TimedNote): number | null =>
  arrivedAt ? Math.max(0, Date.parse(createdAt) - Date.parse(arrivedAt)) / 60_000 : null;
