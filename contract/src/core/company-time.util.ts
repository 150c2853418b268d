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
