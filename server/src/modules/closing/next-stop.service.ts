import { hasInvoice, invoiceToRedeliver } from '@haulnote/contract/closing/bring-back.rule';
import { receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import {
  addStopForGoods,
  closeSequenceGaps,
  putGoodsOn,
  returnStops,
  setStopsAside,
  shownColumn,
  takeInvoicesOff,
} from '../stops';

const selectPendingStops = ({ db }: Transaction) =>
  db
    .selectFrom('deliveries')
    .select(['id', 'tripId', 'returnReason', 'returnedAt', shownColumn('invoices').as('invoices')])
    .where('status', '=', 'pending');

const holdsOnly = (stop: { invoices: RevisionInvoice[] }, invoiceIds: string[]): boolean =>
  stop.invoices.every(({ id }) => invoiceIds.includes(id));

/** Takes invoices off the stops that were to deliver them again. A stop that has no others is dropped. */
export const withdrawFromNextStops = async (
  tx: Transaction,
  lines: readonly ClosingLine[],
): Promise<void> => {
  for (const [stopId, ofStop] of groupBy(lines, ({ nextStop }) => nextStop?.id)) {
    if (!stopId) continue;
    const stop = await selectPendingStops(tx).where('id', '=', stopId).executeTakeFirstOrThrow();
    const invoices = ofStop.map(({ invoice }) => invoice);
    const ids = invoices.map(({ id }) => id);
    const isWholeStop = !ofStop.every(hasInvoice);
    const isEmptied = isWholeStop || holdsOnly(stop, ids);
    // An invoice that no note is about would be on no stop at all, so a dropped one keeps it.
    const isOrigin = ofStop.some(line => line.stopId === stopId);
    if (isOrigin && !isEmptied)
      await addStopForGoods(tx, { originId: stopId, invoices }, 'dropped');
    if (!isWholeStop && (!isOrigin || !isEmptied)) await takeInvoicesOff(tx, stop, ids);
    if (!isEmptied) continue;

    if (stop.tripId) await returnStops(tx, stop.tripId, [stopId], 'dropped');
    else await setStopsAside(tx, [stopId], 'dropped');
    if (stop.tripId && !stop.returnedAt) await closeSequenceGaps(tx, stop.tripId);
  }
};

/** A withdrawn invoice may be on no stop, and its shipper's proof is read from one. */
export const keepOnDroppedStops = async (
  tx: Transaction,
  lines: readonly ClosingLine[],
): Promise<void> => {
  const carried = await tx.db
    .selectFrom('stopInvoices')
    .select('invoiceId')
    .where(
      isAnyOf(
        'invoiceId',
        lines.map(({ invoice }) => invoice.id),
      ),
    )
    .execute();
  const carriedIds = new Set(carried.map(({ invoiceId }) => invoiceId));
  const loose = lines.filter(line => hasInvoice(line) && !carriedIds.has(line.invoice.id));
  for (const [originId, ofStop] of groupBy(loose, ({ stopId }) => stopId))
    await addStopForGoods(tx, { originId, invoices: ofStop.map(line => line.invoice) }, 'dropped');
};

/** So that bringing such a stop back cannot send the same goods out twice. */
const takeOffDroppedStops = async (
  tx: Transaction,
  originId: string,
  invoiceIds: string[],
): Promise<void> => {
  const carrying = tx.db
    .selectFrom('stopInvoices')
    .select('deliveryId')
    .where(isAnyOf('invoiceId', invoiceIds));
  const dropped = await selectPendingStops(tx)
    .where('id', 'in', carrying)
    .where('returnReason', '=', 'dropped')
    .where('entry', '>', sql<number>`(select entry from deliveries where id = ${originId})`)
    .forNoKeyUpdate()
    .execute();
  for (const stop of dropped) await takeInvoicesOff(tx, stop, invoiceIds);
};

/** Puts what came back on stops that wait to be planned. The invoices of one stop stay together. */
export const sendOutAgain = async (
  tx: Transaction,
  tripId: string,
  lines: readonly ClosingLine[],
): Promise<void> => {
  const unplanned = lines.filter(line => hasInvoice(line) && !line.nextStop);
  for (const [originId, ofStop] of groupBy(unplanned, ({ stopId }) => stopId)) {
    const invoices = ofStop.flatMap(line => invoiceToRedeliver(line, receivedOf(line)) ?? []);
    const ids = invoices.map(({ id }) => id);
    await takeOffDroppedStops(tx, originId, ids);

    const origin = await selectPendingStops(tx).where('id', '=', originId).executeTakeFirst();
    const canReturn = origin?.returnReason === 'dropped' && holdsOnly(origin, ids);
    if (canReturn) await setStopsAside(tx, [originId], 'removed');

    const nextOfOthers = tx.db
      .selectFrom('invoiceReturns')
      .select('nextDeliveryId')
      .where(eb => eb.and({ tripId, deliveryId: originId }));
    const waiting = canReturn
      ? origin
      : await selectPendingStops(tx)
          .where('id', 'in', nextOfOthers)
          .where('returnedAt', 'is not', null)
          .where(eb => eb.or([eb('tripId', 'is', null), eb('tripId', '=', tripId)]))
          .where('returnReason', 'is distinct from', 'dropped')
          .forNoKeyUpdate()
          .executeTakeFirst();
    const goods = { originId, invoices };
    await (waiting ? putGoodsOn(tx, waiting, goods) : addStopForGoods(tx, goods));
  }
};

/** Does the same for goods without an invoice, and gives the new stops by the ones that were refused. */
export const sendWholeStopsAgain = async (
  tx: Transaction,
  lines: readonly ClosingLine[],
): Promise<Map<string, string>> => {
  const added = new Map<string, string>();
  for (const { stopId, noteId } of lines.filter(line => !hasInvoice(line) && !line.nextStop)) {
    if (noteId) added.set(stopId, await addStopForGoods(tx, { originId: stopId, invoices: [] }));
    else await setStopsAside(tx, [stopId], 'removed');
  }
  return added;
};

/** A stop that has not left yet carries what was counted, and no more. */
export const passOnCount = async (
  tx: Transaction,
  line: ClosingLine,
  received: readonly string[],
): Promise<void> => {
  const { nextStop, stopId: originId } = line;
  if (line.destination !== 'out_again' || !nextStop || nextStop.hasLeft) return;
  const invoice = invoiceToRedeliver(line, received);
  if (!invoice) return withdrawFromNextStops(tx, [line]);
  if (!hasInvoice(line)) return;
  const stop = await selectPendingStops(tx).where('id', '=', nextStop.id).executeTakeFirstOrThrow();
  await putGoodsOn(tx, stop, { originId, invoices: [invoice] });
};
