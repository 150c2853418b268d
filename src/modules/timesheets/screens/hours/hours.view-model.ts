import { addMonths, monthAt } from '@haulnote/contract/timesheets/month.rule';
import type { TimesheetDay } from '@haulnote/contract/timesheets/timesheet.rule';
import { useCallback, useEffect, useState } from 'react';
import { ignore } from '../../../../core/async.util';
import { useWorkspace } from '../../../../shared/app.context';
import { useAppSelector } from '../../../../store/store.hook';
import { selectLogbookCopy } from '../../../catalog';
import {
  useCompanyTimeZone,
  useOwnTimesheet,
  type OwnTimesheet,
} from '../../hooks/own-timesheet.hook';
import { pullMonth } from '../../repositories/months.repository';

interface HoursViewModel extends OwnTimesheet {
  month: string;
  isPresentMonth: boolean;
  /** The days with anything on them, the latest first. */
  days: TimesheetDay[];
  /** The phone lacks some days, and has not yet heard whether the server will give them. */
  isLoading: boolean;
  step(months: number): void;
  refresh(): Promise<void>;
}

export const useHoursViewModel = (): HoursViewModel => {
  const workspace = useWorkspace();
  const presentMonth = monthAt(workspace.clock.now(), useCompanyTimeZone());
  const [month, setMonth] = useState(presentMonth);
  const [triedMonths, setTriedMonths] = useState<Record<string, boolean>>({});
  const own = useOwnTimesheet(month);

  const refresh = useCallback(async () => {
    setTriedMonths(tried => ({ ...tried, [month]: false }));
    await pullMonth(workspace, month).catch(ignore);
    setTriedMonths(tried => ({ ...tried, [month]: true }));
  }, [workspace, month]);
  // The sync fetches the last days after a correction or a return of the signal, and the month follows.
  const recentCopy = useAppSelector(selectLogbookCopy);
  useEffect(() => {
    refresh();
  }, [refresh, recentCopy]);

  return {
    ...own,
    month,
    isPresentMonth: month >= presentMonth,
    days: own.timesheet.days.filter(({ isEmpty }) => !isEmpty).reverse(),
    isLoading: !own.isWhole && !triedMonths[month],
    step: months => setMonth(addMonths(month, months)),
    refresh,
  };
};
