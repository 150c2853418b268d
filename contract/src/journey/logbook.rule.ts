import type { OrUnknown } from '../core/unknown-value';
import type { JourneyType } from './journey.schema';
import { marksOf, type InferredSource, type Mark } from './logbook-marks.rule';
import type { Logbook } from './logbook.schema';

export type Activity = 'driving' | 'working' | 'resting';

export const ACTIVITIES: Record<OrUnknown<JourneyType>, Activity> = {
  driving_start: 'driving',
  meal_break: 'resting',
  rest: 'resting',
  waiting: 'working',
  loading: 'working',
  unloading: 'working',
  fuel_stop: 'working',
  driving_end: 'resting',
  // It must earn the driver no rest.
  unknown: 'working',
};

/** From one entry to the next. */
export interface Period extends Mark {
  activity: Activity;
  to: number;
}

/** What each inferred entry may bring to an end. A visit never ends a rest. */
const ENDS: Record<InferredSource, (current: Mark | undefined) => boolean> = {
  arrival: current => !current || current.type === 'driving_start',
  note: current => !current || ACTIVITIES[current.type] === 'working',
  trip_end: current => current !== undefined && current.type !== 'driving_end',
  trip_lost: current => current !== undefined && current.type !== 'driving_end',
};

const isEntry = (mark: Mark, previous: Mark | undefined, next: Mark | undefined): boolean => {
  if (mark.source === 'logged') return true;
  // Whoever logged the same thing next has said when it began.
  if (next?.source === 'logged' && next.type === mark.type && next.tripId === mark.tripId)
    return false;
  const isOnTrip = previous?.tripId === mark.tripId && previous.source !== 'trip_lost';
  return ENDS[mark.source](isOnTrip ? previous : undefined);
};

/** A driver's time up to now, in order, across their trips. Phone, server and Tower all read it here. */
export const periodsOf = (logbook: Logbook, now: number): Period[] => {
  const entries: Mark[] = [];
  marksOf(logbook).forEach((mark, index, marks) => {
    if (isEntry(mark, entries.at(-1), marks[index + 1])) entries.push(mark);
  });
  return entries.map(({ id, tripId, type, source, from }, index) => ({
    id,
    tripId,
    type,
    source,
    activity: ACTIVITIES[type],
    from: Math.min(from, now),
    to: Math.min(entries[index + 1]?.from ?? now, now),
  }));
};
