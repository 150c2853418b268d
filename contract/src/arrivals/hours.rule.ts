import type { ReceivingPeriod } from '../customers/site.schema';

interface PeriodOfDay extends Pick<ReceivingPeriod, 'from' | 'to'> {
  /** Counted from that day, so that -1 is the day before. */
  fromDay: number;
  toDay: number;
}

/** The periods of a site's hours that touch a weekday, in order, with one that runs on from the night before. */
export const periodsOnWeekday = (
  hours: readonly ReceivingPeriod[],
  weekday: number,
): PeriodOfDay[] =>
  hours
    .flatMap(({ days, from, to }) => {
      const nights = to <= from ? 1 : 0;
      return (nights && to !== '00:00' ? [-1, 0] : [0])
        .filter(fromDay => days.includes((weekday + fromDay + 7) % 7))
        .map(fromDay => ({ from, to, fromDay, toDay: fromDay + nights }));
    })
    .sort((a, b) => a.toDay - b.toDay || (a.to < b.to ? -1 : 1));
