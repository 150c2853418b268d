import {
  MOST_INVOICES_AT_ONCE,
  NO_SHIPPER,
  type ShipperAssignment,
} from '@haulnote/contract/invoices/invoice.schema';
import { isAnyOf } from '../../core/database/database';
import { ApiError, invalid } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { loadCompany } from '../company';
import { changeStops, nameShipper } from '../stops';
import { selectMatchingInvoices } from './invoice-list.query';
import { lockPendingStops } from './pending-stops.service';

const findUnnamed = async (
  { db, companyId }: Transaction,
  { invoices, match }: ShipperAssignment,
): Promise<string[]> => {
  const company = await loadCompany(db, companyId);
  const chosenIds = invoices?.map(({ id }) => id);
  let unnamed = selectMatchingInvoices(db, company, { ...match, shipperId: NO_SHIPPER });
  if (chosenIds) unnamed = unnamed.where(isAnyOf('id', chosenIds));
  const found = await unnamed
    .select('id')
    .limit(MOST_INVOICES_AT_ONCE + 1)
    .execute();
  if (found.length > MOST_INVOICES_AT_ONCE)
    throw new ApiError('too_many_invoices', {
      message: `At most ${MOST_INVOICES_AT_ONCE} invoices can be changed at once. Narrow the filters.`,
    });
  return found.map(({ id }) => id);
};

/** What was signed stays as it was. A pending stop shows the shipper, whose stub rule then applies. */
export const giveShipper = async (
  tx: Transaction,
  assignment: ShipperAssignment,
): Promise<{ count: number }> => {
  const { db, companyId } = tx;
  const { shipperId } = assignment;
  const shipper = await db
    .selectFrom('shippers')
    .select(['name', 'taxId'])
    .where(eb => eb.and({ companyId, id: shipperId }))
    .executeTakeFirstOrThrow(() => invalid({ shipperId: 'unknown' }));
  const ids = await findUnnamed(tx, assignment);
  const stops = await lockPendingStops(tx, ids);
  const named = await nameShipper(tx, ids, shipperId);

  const namedIds = new Set(named.map(({ id }) => id));
  await changeStops(
    tx,
    stops.map(({ id, tripId, invoices }) => ({
      id,
      seenTripId: tripId,
      fields: {},
      invoices: invoices.map(invoice =>
        namedIds.has(invoice.id) ? { ...invoice, shipper } : invoice,
      ),
    })),
    { source: 'operator' },
  );
  for (const { id, number } of named)
    tx.record({
      type: 'invoice.updated',
      subjectId: id,
      subjectLabel: number,
      after: { shipper: shipper.name || shipper.taxId },
    });
  return { count: named.length };
};
