import { StopFilter } from '@haulnote/contract/planning/stop.route';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import type { Download } from '../../../../core/repository';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { useTicks } from '../../../../shared/lists/ticks.hook';
import type { MoveKind } from '../../../stops';
import { deliveriesRepository } from '../../deliveries.repository';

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

interface DeliveriesViewModel extends FilteredList<StopFilter, StopSummary> {
  exportList: Download;
  /** Only where the rows can be acted on together. */
  selection: Selection | undefined;
}

export const useDeliveriesViewModel = (): DeliveriesViewModel => {
  const { filters, setFilters, page } = useFilteredList(deliveriesRepository.list, StopFilter);
  const [tickedIds, setTickedIds] = useTicks();
  const rows = (!page.isPlaceholderData && page.data?.rows) || [];
  const moves = filters.status && rows.length > 0 ? MOVES[filters.status] : undefined;
  return {
    filters,
    setFilters,
    page,
    exportList: deliveriesRepository.export,
    selection: moves && {
      rows,
      moves,
      chosen: rows.filter(({ id }) => tickedIds.includes(id)).reverse(),
      choose: chosen => setTickedIds(chosen.map(({ id }) => id)),
    },
  };
};
