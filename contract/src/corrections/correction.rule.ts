import { isLateNote, resolvingNoteOf } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { Note } from '../deliveries/note.schema';
import { LONG_TRIP_KM } from '../trips/trip.rule';
import type { Trip, TripSummary } from '../trips/trip.schema';
import type { TripCorrection, TripStep } from './correction.schema';

/** An odometer does not run backwards, and seldom runs far between two trips. */
export const isUnlikelyStart = (lastReading: number | null, reading: number): boolean =>
  lastReading !== null && (reading < lastReading || reading - lastReading > LONG_TRIP_KM);

/** The vehicle's last reading. A phone's copy of a trip may be older than the driver's latest trip. */
export const lastReadingOf = (
  { id, vehicle }: Pick<Trip, 'id' | 'vehicle'>,
  trips: readonly TripSummary[],
): number | null => {
  const [latest] = trips
    .filter(trip => trip.id !== id && trip.vehicleId === vehicle.id && trip.startedAt)
    .sort((a, b) => Date.parse(b.startedAt ?? '') - Date.parse(a.startedAt ?? ''));
  const ownReading = latest?.endOdometer ?? latest?.startOdometer ?? null;
  return ownReading === null
    ? vehicle.lastOdometer
    : Math.max(ownReading, vehicle.lastOdometer ?? 0);
};

/** Whether the office entered a trip's start or end, or corrected its reading. */
export const isSetByOffice = (corrections: readonly TripCorrection[], wanted: TripStep): boolean =>
  corrections.some(({ step, reason }) => step === wanted && reason);

/** A driver corrects the start of a running trip, unless the office has set that reading. */
export const mayDriverCorrectStart = ({
  status,
  corrections = [],
}: Pick<Trip, 'status' | 'corrections'>): boolean =>
  status === 'in_progress' && !isSetByOffice(corrections, 'start');

/** A phone without signal ends its trip by the start that it knows, which the office may have replaced. */
export const fitsReplacedStart = (corrections: readonly TripCorrection[], end: number): boolean =>
  corrections.some(({ step, kind, reason, odometer, formerOdometer }) => {
    const replaced = reason ? formerOdometer : null;
    return step === 'start' && (kind === 'kept' ? odometer : (replaced ?? Infinity)) <= end;
  });

/** A driver's note that arrived after the office's, and can be made to stand in its place. */
export const displacedNoteOf = (stop: Pick<Delivery, 'notes'>): Note | undefined =>
  resolvingNoteOf(stop)?.enteredByOffice
    ? stop.notes.filter(note => note.flag === 'duplicate_note' || isLateNote(note)).pop()
    : undefined;
