import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Days on the company's calendar, both included. */
export interface Period {
  from: string;
  to: string;
}

export const LONGEST_PERIOD_YEARS = 10;
const MOST_DAILY_BARS = 92;

const dayOf = (date: dayjs.Dayjs): string => date.format('YYYY-MM-DD');

const lengthOf = ({ from, to }: Period): number => dayjs.utc(to).diff(dayjs.utc(from), 'day') + 1;

const daysUpTo = (to: string, length: number): Period => ({
  from: dayOf(dayjs.utc(to).subtract(length - 1, 'day')),
  to,
});

const sinceStartOf = (unit: 'month' | 'year', to: string): Period => ({
  from: dayOf(dayjs.utc(to).startOf(unit)),
  to,
});

export const PERIOD_PRESETS = {
  last7Days: (today: string): Period => daysUpTo(today, 7),
  last30Days: (today: string): Period => daysUpTo(today, 30),
  thisMonth: (today: string): Period => sinceStartOf('month', today),
  lastMonth: (today: string): Period => sinceStartOf('month', dayOf(dayjs.utc(today).date(0))),
  thisYear: (today: string): Period => sinceStartOf('year', today),
};
export type PeriodPreset = keyof typeof PERIOD_PRESETS;

/** The days between two dates, in either order. It ends today and lasts 30 days, unless told otherwise. */
export const periodOf = ({ from, to }: Partial<Period>, today: string): Period => {
  const end = to ?? today;
  if (!from) return PERIOD_PRESETS.last30Days(end);
  return from <= end ? { from, to: end } : { from: end, to: from };
};

export const isTooLong = ({ from, to }: Period): boolean =>
  dayjs.utc(to).diff(dayjs.utc(from), 'year') >= LONGEST_PERIOD_YEARS;

/** As many whole months as this period has, or else as many days, just before it. */
export const periodBefore = (period: Period): Period => {
  const start = dayjs.utc(period.from);
  const afterEnd = dayjs.utc(period.to).add(1, 'day');
  const to = dayOf(start.subtract(1, 'day'));
  return start.date() === 1 && afterEnd.date() === 1
    ? { from: dayOf(start.subtract(afterEnd.diff(start, 'month'), 'month')), to }
    : daysUpTo(to, lengthOf(period));
};

/** What one bar of a chart stands for. */
export const stepOf = (period: Period): 'day' | 'month' =>
  lengthOf(period) > MOST_DAILY_BARS ? 'month' : 'day';

/** The first day of each bar. */
export const stepsOf = (period: Period): string[] => {
  const step = stepOf(period);
  const first = dayjs.utc(period.from).startOf(step);
  const length = dayjs.utc(period.to).diff(first, step) + 1;
  return Array.from({ length }, (_, index) => dayOf(first.add(index, step)));
};
