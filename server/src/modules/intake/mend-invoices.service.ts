import { sql } from 'kysely';
import { isAnyOf } from '../../core/database/database';
import type { CompanyTransaction } from '../../core/transaction';
import { insertInvoices } from '../stops';
import type { StopMatch } from './match-stops';
import type { StoredStop } from './stored-plan.query';

const ITEMS = sql<[description: string, ids: string[]][]>`to_json(array(
  select json_build_array(description, array_agg(id order by position))
  from items where invoice_id = invoices.id group by description
))`;

/** Adds and replaces invoices on stored stops. An item that is still listed keeps its id. */
export const mendInvoices = async (
  tx: CompanyTransaction,
  updates: readonly (Pick<StopMatch, 'invoices'> & { stored: StoredStop })[],
): Promise<void> => {
  const ids = updates.flatMap(({ invoices }) =>
    invoices.flatMap(({ replaces }) => replaces?.id ?? []),
  );
  const replaced = await tx.db
    .deleteFrom('invoices')
    .where(isAnyOf('id', ids))
    .returning(['id', ITEMS.as('items')])
    .execute();
  const formerItems = new Map(replaced.map(({ id, items }) => [id, items]));

  await insertInvoices(
    tx,
    updates.flatMap(({ stored, invoices }) =>
      invoices.map(({ invoice, replaces }, index) => {
        const unclaimed = new Map(replaces && formerItems.get(replaces.id));
        return {
          ...invoice,
          deliveryId: stored.id,
          position: replaces?.position ?? Math.max(-1, ...stored.invoicePositions) + 1 + index,
          items: invoice.items.map(item => ({
            ...item,
            id: unclaimed.get(item.description)?.shift(),
          })),
        };
      }),
    ),
  );
};
