import { isAnyOf } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';

/** Gives a shipper to those of the invoices that have none, and says which. No revision changes. */
export const nameShipper = (
  { db, companyId }: CompanyTransaction,
  invoiceIds: readonly string[],
  shipperId: string,
): Promise<{ id: string; number: string }[]> =>
  db
    .updateTable('invoices')
    .set({ shipperId })
    .where('companyId', '=', companyId)
    .where(isAnyOf('id', invoiceIds))
    .where('shipperId', 'is', null)
    .returning(['id', 'number'])
    .execute();
