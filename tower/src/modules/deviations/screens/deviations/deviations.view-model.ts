import { DeviationFilter } from '@haulnote/contract/deviations/deviation.route';
import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { useState } from 'react';
import { useOpenId, type OpenId } from '../../../../shared/hooks/open-id.hook';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { deviationsRepository } from '../../deviations.repository';

interface DeviationsViewModel extends FilteredList<DeviationFilter, Deviation>, OpenId {
  /** The open rows of this page. */
  closable: Deviation[];
  /** Those of them that are ticked, so that nothing out of sight is closed. */
  chosen: Deviation[];
  choose(rows: Deviation[]): void;
  /** Fixed as the dialog opens, while the list beneath moves on. */
  closing: Deviation[] | null;
  setClosing(rows: Deviation[] | null): void;
}

export const useDeviationsViewModel = (): DeviationsViewModel => {
  const list = useFilteredList(deviationsRepository.list, DeviationFilter);
  const { openId, open } = useOpenId('deviation');
  const [ticked, choose] = useState<Deviation[]>([]);
  const [closing, setClosing] = useState<Deviation[] | null>(null);
  const closable = list.page.data?.rows.filter(({ closedAt }) => !closedAt) ?? [];
  const chosen = closable.filter(row => ticked.some(({ id }) => id === row.id));
  return { ...list, openId, open, closable, chosen, choose, closing, setClosing };
};
