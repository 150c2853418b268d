import { sql } from 'kysely';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { forgetWithdrawnInvoice } from '../intake';
import { relocateStops } from '../planning';
import { changeStops } from '../stops';
import { loadInvoiceSummaries } from './invoice-summary.query';
import { lockPendingStops } from './pending-stops.service';

/** One that was withdrawn from its redelivery shows its earlier result again, until a note arrives. */
const wasJustWithdrawn = async ({ db, companyId }: Transaction, id: string): Promise<boolean> => {
  const { rows } = await sql`
    select from audited_events
    where company_id = ${companyId} and subject_id = ${id} and type = 'invoice.removed' and at > all(
      select received_at from stop_invoices join delivery_notes on id = note_id where invoice_id = ${id}
    )`.execute(db);
  return rows.length > 0;
};

/**
 * Takes an invoice off the stops that it waits on. A stop with no other is dropped as it is.
 * Either way, the revision that an offline driver may be signing stays.
 */
export const withdrawInvoice = async (tx: Transaction, id: string): Promise<void> => {
  const stops = await lockPendingStops(tx, [id]);
  const [invoice] = await loadInvoiceSummaries(tx.db, tx.companyId, [id]);
  if (!invoice) throw notFound();
  const isPending = invoice.state === 'pending';
  const isOpen = isPending || invoice.state === 'withdrawn' || (await wasJustWithdrawn(tx, id));
  if (invoice.hasLateNote || !isOpen) throw new ApiError('invoice_resolved');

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
