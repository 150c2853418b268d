import type { Format } from '../text/format';

/** As in "10:40 – 11:20", with the date unless that is today's. */
export const describeRange = (
  { from, to }: { from: string; to: string },
  { date, dateTime, time }: Format,
  now: number,
): string => {
  const start = date(from) === date(now) ? time(from) : dateTime(from);
  return `${start} – ${date(to) === date(from) ? time(to) : dateTime(to)}`;
};
