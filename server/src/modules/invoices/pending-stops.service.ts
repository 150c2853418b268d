import { isAnyOf } from '../../core/database/database';
import type { Transaction } from '../../core/transaction';
import { lockStops } from '../planning';
import { carriesAnyOf } from '../search';
import { shownColumn, type RevisionRow } from '../stops';

export interface PendingStop {
  id: string;
  tripId: string | null;
  invoices: RevisionRow['invoices'];
}

/** Locks the pending stops that show any of these invoices, with their trips. */
export const lockPendingStops = async (
  tx: Transaction,
  invoiceIds: readonly string[],
): Promise<PendingStop[]> => {
  const pending = tx.db
    .selectFrom('deliveries')
    .select('id')
    .where(eb => eb.and({ companyId: tx.companyId, status: 'pending' }))
    .where(carriesAnyOf(invoiceIds));
  const stopIds = (await pending.execute()).map(({ id }) => id);
  await lockStops(tx, stopIds);
  const stops = await pending
    .select(['tripId', shownColumn('invoices').as('invoices')])
    .where(isAnyOf('id', stopIds))
    .execute();
  const wanted = new Set(invoiceIds);
  return stops.filter(({ invoices }) => invoices.some(({ id }) => wanted.has(id)));
};
