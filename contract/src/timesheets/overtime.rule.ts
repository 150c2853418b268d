import { MINUTE_MS, minutesBetween } from '../journey/journey.rule';
import type { CalendarDay, Span } from './month.rule';

const ORDINARY_DAY_MINUTES = 480;
// Longer than any meal, and shorter than a night's sleep.
const SHIFT_ENDING_PAUSE_MINUTES = 240;

/**
 * The stretches worked past an ordinary day. A shift counts towards the day on which it began,
 * so midnight neither wipes out a night's overtime nor adds its small hours to the next shift.
 */
export const overtimeIn = (work: readonly Span[], calendar: readonly CalendarDay[]): Span[] => {
  const midnights = calendar.flatMap(({ eveFrom, from, to }) => [eveFrom, from, to]);
  const overtime: Span[] = [];
  let day = { from: -Infinity, to: -Infinity, minutes: 0 };
  for (const { from, to } of work) {
    const isNewDay =
      minutesBetween(day.to, from) >= SHIFT_ENDING_PAUSE_MINUTES &&
      midnights.some(midnight => day.from < midnight && midnight <= from);
    if (isNewDay) day = { from, to, minutes: 0 };
    day.to = to;
    day.minutes += minutesBetween(from, to);
    const overMs = (day.minutes - ORDINARY_DAY_MINUTES) * MINUTE_MS;
    if (overMs > 0) overtime.push({ from: Math.max(from, to - overMs), to });
  }
  return overtime;
};
