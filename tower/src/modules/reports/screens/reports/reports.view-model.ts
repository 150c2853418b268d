import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { isTooLong, periodOf, type Period } from '@haulnote/contract/reports/period.rule';
import { ReportFilter, type Report } from '@haulnote/contract/reports/report.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import type { Download } from '../../../../core/repository';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useNow } from '../../../../shared/hooks/now.hook';
import { useUrlFilters, type SetFilters } from '../../../../shared/hooks/url-filters.hook';
import { useSession } from '../../../../shared/session.context';
import type { Sorting } from '../../../../shared/ui/paged-table.component';
import { OpenFigure } from '../../reports.interface';
import { reportsRepository, REST_MS } from '../../reports.repository';

interface ReportsViewModel {
  today: string;
  /** The dates as they were typed, in either order. */
  days: Period;
  filter: ReportFilter & Period;
  setFilters: SetFilters<ReportFilter>;
  reply: UseQueryResult<{ report: Report | null }>;
  sortingOf(column: ReportFilter['sort']): Sorting;
  download: Download;
  opened: OpenFigure;
  open(figure: OpenFigure): void;
}

const DIRECTIONS = { asc: 'ascending', desc: 'descending' } as const;

export const useReportsViewModel = (): ReportsViewModel => {
  const [asked, setFilters] = useUrlFilters(ReportFilter);
  const [opened, setOpened] = useUrlFilters(OpenFigure);
  const today = toWallTime(useNow(), useSession().company.timeZone).slice(0, 10);
  const period = periodOf(asked, today);
  const filter = { ...v.parse(ReportFilter, asked), ...period };
  const reply = useLiveQuery(
    reportsRepository.report,
    { query: filter },
    { restMs: REST_MS, enabled: !isTooLong(period) },
  );

  // Each such answer comes after seconds of adding up, and the next request carries that on.
  const { refetch, dataUpdatedAt } = reply;
  const isAddingUp = reply.data?.report === null;
  useEffect(() => {
    if (isAddingUp) refetch();
  }, [isAddingUp, dataUpdatedAt, refetch]);

  const sortingOf = (sort: ReportFilter['sort']): Sorting => {
    const isChosen = sort === filter.sort;
    const ascends = isChosen ? filter.order === 'desc' : sort === 'name';
    return {
      direction: isChosen ? DIRECTIONS[filter.order] : undefined,
      toggle: () => setFilters({ sort, order: ascends ? 'asc' : 'desc' }),
    };
  };

  const closed = { figure: null, row: null, reason: null, set: null, after: asked.after };
  return {
    today,
    days: asked.from && asked.to ? { from: asked.from, to: asked.to } : period,
    filter,
    setFilters,
    reply,
    sortingOf,
    download: reportsRepository.export,
    opened,
    open: figure => setOpened({ ...closed, ...figure }),
  };
};
