import { randomUUID } from 'node:crypto';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { ApiError } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';
import { loadRevisions } from './revisions.query';
import { appendRevisions, insertFirstRevisions } from './revisions.service';
import { recordForEachTrip } from './stop-events.service';
import type { InvoiceInRevision, RevisionRow } from './stop.interface';

interface PlacedStop {
  id: string;
  tripId: string | null;
}

/** Goods that came back, and the stop that they were for. */
interface ReturnedGoods {
  originId: string;
  invoices: readonly RevisionInvoice[];
}

const loadNewest = async ({ db }: CompanyTransaction, id: string): Promise<RevisionRow> =>
  (await loadRevisions(db, [id]))(id)[0];

/** The origin's revisions know each invoice's shipper by its id. */
const toStoredInvoices = async (
  { db }: CompanyTransaction,
  { originId, invoices }: ReturnedGoods,
): Promise<InvoiceInRevision[]> => {
  const stored = (await loadRevisions(db, [originId]))(originId).flatMap(each => each.invoices);
  return invoices.map(
    invoice =>
      ({
        ...invoice,
        shipperId: stored.find(({ id }) => id === invoice.id)?.shipperId ?? null,
      }) as InvoiceInRevision,
  );
};

/** Adds a stop on no trip at the origin's place. Its window is left out, since that day is over. */
export const addStopForGoods = async (
  tx: CompanyTransaction,
  goods: ReturnedGoods,
  returnReason?: 'dropped',
): Promise<string> => {
  const content = {
    ...(await loadNewest(tx, goods.originId)),
    windowFrom: null,
    windowTo: null,
    invoices: await toStoredInvoices(tx, goods),
  };
  const stop = { id: randomUUID(), tripId: null, returnReason, content };
  await insertFirstRevisions(tx, [stop]);
  recordForEachTrip(tx, 'stops.added', [stop]);
  return stop.id;
};

const changeInvoices = async (
  tx: CompanyTransaction,
  stop: PlacedStop,
  change: (invoices: InvoiceInRevision[]) => InvoiceInRevision[],
): Promise<void> => {
  const newest = await loadNewest(tx, stop.id);
  await appendRevisions(tx, [{ ...newest, invoices: change(newest.invoices) }]);
  recordForEachTrip(tx, 'stops.updated', [stop]);
};

/** Gives a locked, pending stop these goods, in place of whatever it holds of their invoices. */
export const putGoodsOn = async (
  tx: CompanyTransaction,
  stop: PlacedStop,
  goods: ReturnedGoods,
): Promise<void> => {
  const given = await toStoredInvoices(tx, goods);
  await changeInvoices(tx, stop, held => [
    ...new Map([...held, ...given].map(invoice => [invoice.id, invoice])).values(),
  ]);
};

export const takeInvoicesOff = (
  tx: CompanyTransaction,
  stop: PlacedStop,
  invoiceIds: readonly string[],
): Promise<void> =>
  changeInvoices(tx, stop, held => held.filter(({ id }) => !invoiceIds.includes(id)));

/** Reopened, the stop would offer goods that have already gone elsewhere. */
export const refuseDecidedReturn = async (
  { db }: CompanyTransaction,
  stopId: string,
): Promise<void> => {
  const decided = await db
    .selectFrom('invoiceReturns')
    .select('invoiceId')
    .where('deliveryId', '=', stopId)
    .where('noteId', 'is not', null)
    .where('destination', 'is not', null)
    .executeTakeFirst();
  if (decided) throw new ApiError('stop_return_decided');
};
