import type { Language } from '@haulnote/contract/core/language';
import type { ReceivingPeriod } from '@haulnote/contract/customers/site.schema';
import { localeOf } from '../text/format';

/** From Monday to Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

// 1 January 2023 was a Sunday.
export const weekdayName = (day: number, language: Language): string =>
  new Date(2023, 0, 1 + day).toLocaleDateString(localeOf(language), { weekday: 'short' });

const describeDays = (days: readonly number[], language: Language): string => {
  const inOrder = WEEK.filter(day => days.includes(day));
  const names = inOrder.map(day => weekdayName(day, language));
  const isRun = inOrder.length > 2 && WEEK.join().includes(inOrder.join());
  return isRun ? `${names[0]}–${names[names.length - 1]}` : names.join(', ');
};

/** As in "Mon–Fri 08:00–17:00; Sat 08:00–12:00". */
export const describeReceivingHours = (
  periods: readonly ReceivingPeriod[],
  language: Language,
): string =>
  periods.map(({ days, from, to }) => `${describeDays(days, language)} ${from}–${to}`).join('; ');
