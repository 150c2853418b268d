import type { Language } from '@haulnote/contract/core/language';
import type { Figure, TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import type { Tone } from '../look/palette';
import { localeOf } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { timesheetText } from './timesheet.locales';

type Words = TranslateOf<typeof timesheetText>;

export interface TimesheetFormat {
  month(month: string): string;
  /** The weekday and the day of the month. */
  day(day: string): string;
  /** On the company's clocks, in 24 hours. */
  time(at: number): string;
  /** When the day's work began and ended, or two empty strings. */
  workTimes(day: TimesheetDay): [start: string, end: string];
}

export const hoursOf = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const createTimesheetFormat = (language: Language, timeZone: string): TimesheetFormat => {
  const style = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(localeOf(language), { timeZone: 'UTC', ...options });
  const months = style({ month: 'long', year: 'numeric' });
  const weekdays = style({ weekday: 'short' });
  const clock = style({ timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const time = (at: number): string => clock.format(new Date(at));
  return {
    time,
    month: month => capitalised(months.format(new Date(`${month}-01`))),
    day: day => `${capitalised(weekdays.format(new Date(day)))} ${Number(day.slice(8))}`,
    workTimes: ({ work, to }) =>
      work ? [time(work.from), work.to === to ? '24:00' : time(work.to)] : ['', ''],
  };
};

export const remarksOn = (day: TimesheetDay, t: Words): { label: string; tone: Tone }[] =>
  (
    [
      [day.gaps.length > 0, 'incomplete', 'unsent'],
      [day.isOngoing, 'ongoing', 'action'],
      [day.isCorrected, 'corrected', 'neutral'],
    ] as const
  ).flatMap(([applies, key, tone]) => (applies ? { label: t(key), tone } : []));

export const describeGaps = ({ gaps }: TimesheetDay, t: Words): string =>
  gaps.map(reason => t(`gap.${reason}`)).join(' ');

export const describeMethod = (figures: readonly Figure[], t: Words): string =>
  figures.includes('overtime') ? `${t('method')} ${t('overtimeMethod')}` : t('method');
