import type { Problems } from '../core/problem';
import type { JourneyEvent, JourneyType } from './journey.schema';

export const MINUTE_MS = 60_000;

export const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE_MS);

/** Compares whole minutes, since that is all that a time picker shows. */
export const checkJourneyTime = (at: number, tripStart: number, now: number): Problems => {
  if (wholeMinutes(at) > wholeMinutes(now)) return { at: 'in_future' };
  return wholeMinutes(at) < wholeMinutes(tripStart) ? { at: 'before_trip_start' } : {};
};

/** Moves a picked minute's unseen seconds inside the limits. */
export const fitJourneyTime = (at: number, tripStart: number, now: number): string =>
  new Date(Math.min(Math.max(at, tripStart), now)).toISOString();

export const isPause = (type: JourneyType): boolean => type === 'meal_break' || type === 'rest';

/**
 * The minutes from each rest or meal break to the same driver's next driving start on that trip,
 * by the event's id. One with no driving start after it is left out. Takes events in time order.
 */
export const pauseMinutes = (
  events: readonly Pick<JourneyEvent, 'id' | 'tripId' | 'driverId' | 'type' | 'at'>[],
): Map<string, number> => {
  const minutes = new Map<string, number>();
  const nextStarts = new Map<string, number>();
  for (const { id, tripId, driverId, type, at } of [...events].reverse()) {
    const nextStart = nextStarts.get(tripId + driverId);
    if (type === 'driving_start') nextStarts.set(tripId + driverId, Date.parse(at));
    else if (isPause(type) && nextStart !== undefined)
      minutes.set(id, wholeMinutes(nextStart - Date.parse(at)));
  }
  return minutes;
};
