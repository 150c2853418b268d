import type { Page } from '@haulnote/contract/core/page.schema';
import { listStops, StopFilter } from '@haulnote/contract/planning/stop.route';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocation } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../../../../shared/hooks/url-filters.hook';
import type { MoveKind } from '../../../../shared/stops/move-dialog.component';

const MOVES: Partial<Record<NonNullable<StopFilter['status']>, readonly MoveKind[]>> = {
  returned: ['move', 'drop'],
  dropped: ['restore'],
};

export interface Selection {
  rows: StopSummary[];
  /** The ticked rows, oldest first, which is the order in which they were planned. */
  chosen: StopSummary[];
  choose(stops: StopSummary[]): void;
  moves: readonly MoveKind[];
}

interface DeliveriesViewModel {
  filters: StopFilter;
  setFilters: SetFilters<StopFilter>;
  stops: UseQueryResult<Page<StopSummary>>;
  /** Only where the rows can be acted on together. */
  selection: Selection | undefined;
}

export const useDeliveriesViewModel = (): DeliveriesViewModel => {
  const [filters, setFilters] = useUrlFilters(StopFilter);
  const stops = useLiveQuery(listStops, { query: filters }, ['trips', 'returned-stops']);
  const visit = useLocation().key;
  const [ticks, setTicks] = useState({ visit, ids: [] as string[] });
  const rows = (!stops.isPlaceholderData && stops.data?.rows) || [];
  const moves = filters.status && rows.length > 0 ? MOVES[filters.status] : undefined;
  return {
    filters,
    setFilters,
    stops,
    selection: moves && {
      rows,
      moves,
      chosen: rows.filter(({ id }) => ticks.visit === visit && ticks.ids.includes(id)).reverse(),
      choose: chosen => setTicks({ visit, ids: chosen.map(({ id }) => id) }),
    },
  };
};
