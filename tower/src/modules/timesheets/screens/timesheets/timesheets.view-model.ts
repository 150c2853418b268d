import {
  TimesheetFilter,
  type TimesheetTotals,
} from '@haulnote/contract/timesheets/timesheet.route';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters } from '../../../../shared/hooks/url-filters.hook';
import type { FilteredList } from '../../../../shared/lists/list.hook';
import { usePresentMonth } from '../../hooks/present-month.hook';
import { timesheetsRepository } from '../../timesheets.repository';

interface TimesheetsViewModel extends FilteredList<TimesheetFilter, TimesheetTotals> {
  month: string;
}

// Each reload adds up a month of every driver's records.
const REST_MS = 30_000;

export const useTimesheetsViewModel = (): TimesheetsViewModel => {
  const [filters, setFilters] = useUrlFilters(TimesheetFilter);
  const presentMonth = usePresentMonth();
  const month = filters.month ?? presentMonth;
  const query = { ...filters, month };
  const page = useLiveQuery(timesheetsRepository.list, { query }, { restMs: REST_MS });
  return { filters, setFilters, month, page };
};
