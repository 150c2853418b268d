import type { InvoiceMatch, InvoiceTotals } from '@haulnote/contract/invoices/invoice.schema';
import { useLiveQuery } from '../../shared/hooks/live-query.hook';
import { invoicesRepository } from './invoices.repository';

const REST_MS = 5000;

/** Null when the invoices are too many to sum, and undefined until the server has summed these very ones. */
export const useTotals = (
  query: InvoiceMatch,
  enabled = true,
): InvoiceTotals | null | undefined => {
  const { data, isPlaceholderData } = useLiveQuery(
    invoicesRepository.totals,
    { query },
    { enabled, restMs: REST_MS },
  );
  return enabled && !isPlaceholderData ? data?.totals : undefined;
};
