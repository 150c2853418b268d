import { restToDeliver } from '@haulnote/contract/deliveries/revision.rule';
import { isAnyOf } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import { dropEmptiedStop } from './place-stops.service';
import type { SignedStop } from './rest.service';
import { loadRevisions } from './revisions.query';
import { appendRevisions } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import type { InvoiceInRevision } from './stop.interface';

const lockPendingStopsWith = async (
  { db }: CompanyTransaction,
  invoiceIds: readonly string[],
): Promise<{ id: string; tripId: string | null }[]> => {
  const carrying = db
    .selectFrom('stopInvoices')
    .select('deliveryId')
    .where(isAnyOf('invoiceId', invoiceIds))
    .where('isShown', '=', true);
  const offering = db
    .selectFrom('deliveries')
    .where('status', '=', 'pending')
    .where('id', 'in', carrying);
  await db
    .selectFrom('trips')
    .select('id')
    .where('id', 'in', offering.select('tripId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return offering.select(['id', 'tripId']).orderBy('id').forNoKeyUpdate().execute();
};

/**
 * Goods that the office moved to another stop while they were being delivered here leave that stop,
 * which is dropped if they were all that it was for. `kept` are the invoices that the office left here.
 */
export const withdrawDeliveredInvoices = async (
  tx: CompanyTransaction,
  { noteId, signed }: SignedStop,
  kept: readonly InvoiceInRevision[],
): Promise<void> => {
  const { db } = tx;
  const delivered = await db
    .selectFrom('stopInvoices')
    .select('invoiceId')
    .where('deliveryId', '=', signed.deliveryId)
    // What a partial delivery left comes back with its trip, and goes out again from the check-in.
    .where('outcome', 'in', ['delivered', 'partial'])
    .execute();
  const movedIds = delivered
    .map(({ invoiceId }) => invoiceId)
    .filter(id => kept.every(invoice => invoice.id !== id));
  if (movedIds.length === 0) return;

  const stops = await lockPendingStopsWith(tx, movedIds);
  const revisionsOf = await loadRevisions(
    db,
    stops.map(({ id }) => id),
  );
  const moved = { invoices: signed.invoices.filter(({ id }) => movedIds.includes(id)) };
  for (const stop of stops) {
    const revisions = revisionsOf(stop.id);
    const invoices = restToDeliver(moved, revisions[0]);
    await appendRevisions(tx, [{ ...revisions[0], invoices }]);
    const wasPlannedForGoods = revisions.at(-1)?.invoices.length !== 0;
    if (invoices.length === 0 && wasPlannedForGoods) await dropEmptiedStop(tx, stop);
  }
  recordForEachTrip(tx, 'stops.updated', stops);

  const carried = stops.flatMap(({ id }) => revisionsOf(id)[0].invoices);
  await db
    .updateTable('deliveryNotes')
    .set({ withdrawnInvoiceIds: movedIds.filter(id => carried.some(invoice => invoice.id === id)) })
    .where('id', '=', noteId)
    .execute();
};

/** A reopened stop takes the goods that its note withdrew from others, or they would be on no stop at all. */
export const restoreWithdrawnInvoices = async (
  tx: CompanyTransaction,
  { noteId, signed }: SignedStop,
): Promise<void> => {
  const { withdrawnInvoiceIds } = await tx.db
    .selectFrom('deliveryNotes')
    .select('withdrawnInvoiceIds')
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow();
  const [newest] = (await loadRevisions(tx.db, [signed.deliveryId]))(signed.deliveryId);
  const missing = signed.invoices.filter(
    ({ id }) => withdrawnInvoiceIds.includes(id) && newest.invoices.every(each => each.id !== id),
  );
  if (missing.length > 0)
    await appendRevisions(tx, [{ ...newest, invoices: [...newest.invoices, ...missing] }]);
};
