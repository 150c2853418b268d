import type { Problems } from '../core/problem';
import type { JourneyType } from './journey.schema';

export const MINUTE_MS = 60_000;

export const wholeMinutes = (ms: number): number => Math.floor(ms / MINUTE_MS);

/** By the minutes that a clock shows, so that lengths add up and agree with the times beside them. */
export const minutesBetween = (from: number, to: number): number =>
  wholeMinutes(to) - wholeMinutes(from);

/** Compares whole minutes, since that is all that a time picker shows. */
export const checkJourneyTime = (at: number, tripStart: number, now: number): Problems => {
  if (wholeMinutes(at) > wholeMinutes(now)) return { at: 'in_future' };
  return wholeMinutes(at) < wholeMinutes(tripStart) ? { at: 'before_trip_start' } : {};
};

/** Chooses a picked minute's unseen seconds: after every entry of that minute, and inside the limits. */
export const fitJourneyTime = (
  at: number,
  tripStart: number,
  now: number,
  entries: readonly { from: number }[] = [],
): string => {
  const afterEntries = entries
    .filter(({ from }) => wholeMinutes(from) === wholeMinutes(at))
    .map(({ from }) => from + 1);
  return new Date(Math.min(Math.max(at, tripStart, ...afterEntries), now)).toISOString();
};

export const isPause = (type: JourneyType): boolean => type === 'meal_break' || type === 'rest';
