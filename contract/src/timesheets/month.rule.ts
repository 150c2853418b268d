import * as v from 'valibot';
import { fromWallTime } from '../core/company-time.util';

export const Month = v.pipe(v.string(), v.regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'not_a_date'));

/** From an instant up to another, in milliseconds since the epoch. */
export interface Span {
  from: number;
  to: number;
}

/** A day on the company's clocks. It has 23 or 25 hours when they change. */
export interface CalendarDay extends Span {
  day: string;
  daytime: Span;
  /** When the day before began. */
  eveFrom: number;
}

const NIGHT = { from: '22:00', to: '05:00' };

const instantOf = (day: string, time: string, timeZone: string): number =>
  Date.parse(fromWallTime(`${day}T${time}`, timeZone));

/** Months and days past the end roll over. */
const dayOf = (month: string, monthsLater: number, dayOfMonth: number): string =>
  new Date(
    Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + monthsLater, dayOfMonth),
  )
    .toISOString()
    .slice(0, 10);

export const addMonths = (month: string, count: number): string =>
  dayOf(month, count, 1).slice(0, 7);

export const spanOfMonth = (month: string, timeZone: string): Span => ({
  from: instantOf(dayOf(month, 0, 1), '00:00', timeZone),
  to: instantOf(dayOf(month, 1, 1), '00:00', timeZone),
});

export const monthAt = (instant: number, timeZone: string): string => {
  const utcMonth = new Date(instant).toISOString().slice(0, 7);
  const { from, to } = spanOfMonth(utcMonth, timeZone);
  return addMonths(utcMonth, Number(instant >= to) - Number(instant < from));
};

export const calendarOf = (month: string, timeZone: string): CalendarDay[] =>
  Array.from({ length: Number(dayOf(month, 1, 0).slice(8)) }, (_, index) => {
    const day = dayOf(month, 0, index + 1);
    return {
      day,
      from: instantOf(day, '00:00', timeZone),
      to: instantOf(dayOf(month, 0, index + 2), '00:00', timeZone),
      eveFrom: instantOf(dayOf(month, 0, index), '00:00', timeZone),
      daytime: {
        from: instantOf(day, NIGHT.to, timeZone),
        to: instantOf(day, NIGHT.from, timeZone),
      },
    };
  });

export const isWithin = (instant: number, { from, to }: Span): boolean =>
  from <= instant && instant < to;
