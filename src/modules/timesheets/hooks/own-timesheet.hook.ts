import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { calendarOf } from '@haulnote/contract/timesheets/month.rule';
import { timesheetOf, type Timesheet } from '@haulnote/contract/timesheets/timesheet.rule';
import {
  createTimesheetFormat,
  type TimesheetFormat,
} from '@haulnote/presentation/timesheets/timesheet-wording.util';
import { useMemo } from 'react';
import { useNow } from '../../../shared/hooks/now.hook';
import { useLanguage } from '../../../shared/i18n/text.hook';
import { useAppSelector } from '../../../store/store.hook';
import { selectLastSyncAt, selectLogbook, selectProfile } from '../../catalog';
import { isDayKnown, withRecentDays } from '../known-month.rule';

export interface OwnTimesheet {
  logbook: Logbook;
  /** Of the days that the phone holds. */
  timesheet: Timesheet;
  isWhole: boolean;
  format: TimesheetFormat;
}

/** Days are the company's, wherever the phone is, so that they match the sheet that the driver signs. */
export const useCompanyTimeZone = (): string =>
  useAppSelector(state => selectProfile(state)?.company.timeZone ?? 'UTC');

export const useOwnTimesheet = (month: string): OwnTimesheet => {
  const now = useNow();
  const language = useLanguage();
  const timeZone = useCompanyTimeZone();
  const recent = useAppSelector(selectLogbook);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const copy = useAppSelector(state => state.months.copies.find(each => each.month === month));
  const logbook = useMemo(() => withRecentDays(copy, recent), [copy, recent]);
  const calendar = useMemo(() => calendarOf(month, timeZone), [month, timeZone]);
  const known = calendar.filter(day => isDayKnown(day, copy, lastSyncAt));
  return {
    logbook,
    timesheet: timesheetOf(logbook, known, now),
    isWhole: known.length === calendar.length,
    format: useMemo(() => createTimesheetFormat(language, timeZone), [language, timeZone]),
  };
};
