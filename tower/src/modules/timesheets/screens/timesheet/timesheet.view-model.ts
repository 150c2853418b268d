import { Day } from '@haulnote/contract/core/value.schema';
import { MonthFilter } from '@haulnote/contract/journey/own-logbook.route';
import type { DriverLogbook } from '@haulnote/contract/journey/logbook.route';
import { calendarOf } from '@haulnote/contract/timesheets/month.rule';
import {
  timesheetOf,
  type Timesheet,
  type TimesheetDay,
} from '@haulnote/contract/timesheets/timesheet.rule';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useParams } from 'react-router';
import * as v from 'valibot';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../../shared/hooks/url-filters.hook';
import { useSession } from '../../../../shared/session.context';
import { usePresentMonth } from '../../hooks/present-month.hook';
import { timesheetsRepository } from '../../timesheets.repository';

interface TimesheetViewModel {
  driverId: string;
  month: string;
  query: UseQueryResult<DriverLogbook>;
  /** Null until this month's logbook has come. */
  timesheet: Timesheet | null;
  openDay: TimesheetDay | undefined;
  showMonth(month: string): void;
  showDay(day: string | null): void;
}

const Shown = v.object({ ...MonthFilter.entries, day: v.optional(Day) });

const REST_MS = 5000;

export const useTimesheetViewModel = (): TimesheetViewModel => {
  const { id = '' } = useParams();
  const { timeZone } = useSession().company;
  const presentMonth = usePresentMonth();
  const [{ month = presentMonth, day }, show] = useUrlFilters(Shown);
  const query = useLiveQuery(
    timesheetsRepository.logbook,
    { params: { id }, query: { month } },
    { restMs: REST_MS },
  );
  const logbook = query.isPlaceholderData ? undefined : query.data?.logbook;
  const timesheet = useMemo(
    () => (logbook ? timesheetOf(logbook, calendarOf(month, timeZone), query.dataUpdatedAt) : null),
    [logbook, month, timeZone, query.dataUpdatedAt],
  );
  return {
    driverId: id,
    month,
    query,
    timesheet,
    openDay: timesheet?.days.find(each => each.day === day),
    showMonth: chosen => show({ month: chosen, day: null }),
    showDay: chosen => show({ day: chosen }),
  };
};
