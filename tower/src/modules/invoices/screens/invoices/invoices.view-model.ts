import {
  InvoiceFilter,
  NO_SHIPPER,
  type InvoiceSummary,
  type InvoiceTotals,
} from '@haulnote/contract/invoices/invoice.schema';
import type { Download } from '../../../../core/repository';
import { useFilteredList, type FilteredList } from '../../../../shared/lists/list.hook';
import { useTicks } from '../../../../shared/lists/ticks.hook';
import { useHasSeveralShippers } from '../../../shippers';
import type { UnnamedInvoices } from '../../invoices.interface';
import { invoicesRepository } from '../../invoices.repository';
import { useTotals } from '../../totals.hook';

export interface InvoicesViewModel extends FilteredList<InvoiceFilter, InvoiceSummary> {
  totals: InvoiceTotals | null | undefined;
  exportList: Download;
  hasSeveralShippers: boolean;
  /** While the list shows invoices that name no shipper: the ticked ones, or else all. */
  unnamed: UnnamedInvoices | undefined;
  tick(id: string, isTicked: boolean): void;
}

export const useInvoicesViewModel = (): InvoicesViewModel => {
  const list = useFilteredList(invoicesRepository.list, InvoiceFilter);
  const { order: _order, after: _after, ...match } = list.filters;
  const totals = useTotals(match);
  const [ids, setIds] = useTicks();
  const ticked = (list.page.data?.rows ?? []).flatMap(({ id }) => (ids.includes(id) ? { id } : []));
  const chosen =
    ticked.length > 0 ? { invoices: ticked, count: ticked.length } : { count: totals?.count ?? 0 };
  return {
    ...list,
    totals,
    exportList: invoicesRepository.export,
    hasSeveralShippers: useHasSeveralShippers(),
    unnamed: match.shipperId === NO_SHIPPER ? { match, ...chosen } : undefined,
    tick: (id, isTicked) => setIds(isTicked ? [...ids, id] : ids.filter(other => other !== id)),
  };
};
