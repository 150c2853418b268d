import type { OrUnknown } from '../core/unknown-value';
import type { JourneyEvent, JourneyType } from './journey.schema';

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

/** One driver's part in a trip. */
export interface LoggedTrip {
  id: string;
  isRunning: boolean;
  /** Null too when the trip was cancelled or passed to someone else. */
  endedAt: string | null;
  journeyEvents: readonly Pick<JourneyEvent, 'type' | 'at'>[];
}

/** From one event to the next. Times are milliseconds since the epoch. */
export interface Period {
  tripId: string;
  type: JourneyType;
  activity: Activity;
  from: number;
  to: number;
}

type Mark = Pick<Period, 'tripId' | 'type' | 'from'>;

// Nothing runs on past a trip that is over, even if the driver never logged the end of driving.
const marksOf = ({ id: tripId, isRunning, endedAt, journeyEvents }: LoggedTrip): Mark[] => {
  const marks = journeyEvents.map(({ type, at }) => ({ tripId, type, from: Date.parse(at) }));
  if (isRunning || marks.length === 0) return marks;
  const last = marks.reduce((latest, { from }) => Math.max(latest, from), -Infinity);
  const end = endedAt ? Date.parse(endedAt) : last;
  const ends = last > end ? [end, last] : [end];
  return [...marks, ...ends.map((from): Mark => ({ tripId, type: 'driving_end', from }))];
};

/** A driver's time up to now, in order, across their trips. */
export const periodsOf = (trips: readonly LoggedTrip[], now: number): Period[] =>
  // At the same instant, the running trip has the last word.
  [...trips]
    .sort((a, b) => Number(a.isRunning) - Number(b.isRunning))
    .flatMap(marksOf)
    .sort((a, b) => a.from - b.from)
    .map((mark, index, marks) => ({
      ...mark,
      activity: ACTIVITIES[mark.type],
      from: Math.min(mark.from, now),
      to: Math.min(marks[index + 1]?.from ?? now, now),
    }))
    .filter(({ from, to }, index, periods) => to > from || index === periods.length - 1);
