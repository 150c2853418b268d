import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const DAY_MS = 86_400_000;

const clocks = new Map<string, Intl.DateTimeFormat>();

const clockOf = (timeZone: string): Intl.DateTimeFormat => {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);
  return clock;
};

/**
 * What a zone's clocks show at an instant, counted as if it were UTC. Time zone libraries need
 * `formatToParts` or a lenient `Date` parser for this, and Hermes has neither in a sound state.
 */
const shownAt = (instant: number, timeZone: string): number => {
  const [month = NaN, day, year = NaN, hour, minute] = clockOf(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
};

/** An instant as the company's clocks show it: `YYYY-MM-DDTHH:mm`. */
export const toWallTime = (instant: string | number, timeZone: string): string =>
  dayjs.utc(shownAt(dayjs(instant).valueOf(), timeZone)).format('YYYY-MM-DDTHH:mm');

/** A time that the clocks show twice is the first. One that they skip is read as if they had not. */
export const fromWallTime = (wallTime: string, timeZone: string): string => {
  const wall = dayjs.utc(wallTime);
  const minute = wall.startOf('minute').valueOf();
  const offsetAt = (instant: number): number => shownAt(instant, timeZone) - instant;
  const [before, after] = [offsetAt(minute - DAY_MS), offsetAt(minute + DAY_MS)];
  const offset = [before, after].find(each => offsetAt(minute - each) === each) ?? before;
  return wall.subtract(offset, 'ms').toISOString();
};

/** Reads a date and time field. One that is half typed is left as it is, for a schema to refuse. */
export const readWallTime = (typed: string, timeZone: string): string =>
  /^[12]\d{3}-/.test(typed) ? fromWallTime(typed, timeZone) : typed;
