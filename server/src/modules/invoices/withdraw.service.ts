import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { forgetWithdrawnInvoice } from '../intake';
import { relocateStops } from '../planning';
import { changeStops } from '../stops';
import { loadInvoiceSummaries } from './invoice-summary.query';
import { lockPendingStops } from './pending-stops.service';

/**
 * Takes an invoice off the stops that it waits on. A stop with no other is dropped as it is.
 * Either way, the revision that an offline driver may be signing stays.
 */
export const withdrawInvoice = async (tx: Transaction, id: string): Promise<void> => {
  const stops = await lockPendingStops(tx, [id]);
  const [invoice] = await loadInvoiceSummaries(tx.db, tx.companyId, [id]);
  if (!invoice) throw notFound();
  const isPending = invoice.state === 'pending';
  if (invoice.hasLateNote || !(isPending || invoice.state === 'withdrawn'))
    throw new ApiError('invoice_resolved');

  const shared = stops.filter(({ invoices }) => invoices.length > 1);
  await changeStops(
    tx,
    shared.map(stop => ({
      id: stop.id,
      seenTripId: stop.tripId,
      fields: {},
      invoices: stop.invoices.filter(other => other.id !== id),
    })),
    { source: 'operator' },
  );
  await relocateStops(tx, { stops: stops.filter(stop => !shared.includes(stop)), to: 'dropped' });
  await forgetWithdrawnInvoice(tx.db, id, stops);
  if (isPending)
    tx.record({ type: 'invoice.removed', subjectId: id, subjectLabel: invoice.number });
};
