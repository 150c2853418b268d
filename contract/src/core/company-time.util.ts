import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An instant as the company's clocks show it: `YYYY-MM-DDTHH:mm`. */
export const toWallTime = (instant: string | number, timeZone: string): string =>
  dayjs(instant).tz(timeZone).format('YYYY-MM-DDTHH:mm');

export const fromWallTime = (wallTime: string, timeZone: string): string =>
  dayjs.tz(wallTime, timeZone).toISOString();

/** Reads a date and time field. One that is half typed is left as it is, for a schema to refuse. */
export const readWallTime = (typed: string, timeZone: string): string =>
  /^[12]\d{3}-/.test(typed) ? fromWallTime(typed, timeZone) : typed;
