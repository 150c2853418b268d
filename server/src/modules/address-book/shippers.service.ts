import { groupBy } from '@haulnote/contract/core/group-by.util';
import { issuerTaxIdOf } from '@haulnote/contract/deliveries/access-key.rule';
import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import {
  nameIdentityOf,
  shipperIdentityOf,
  taxIdentityOf,
} from '@haulnote/contract/planning/customer.rule';
import type { PlannedInvoice } from '@haulnote/contract/planning/plan.schema';
import { sql } from 'kysely';
import { insertMany } from '../../core/database/insert-many';
import type { CompanyTransaction } from '../../core/transaction';
import { givingWayToIntake } from './intake-lock.service';

export type KnownShipper = Shipper & { id: string };

type ShippedInvoice = Pick<PlannedInvoice, 'shipper' | 'accessKey'>;

const COLUMNS = ['id', 'identity', 'name', 'taxId'] as const;

/** A shipper is never guessed, but a valid access key holds its tax id. */
const shipperNamedBy = ({ shipper, accessKey }: ShippedInvoice): Shipper | undefined => {
  const name = shipper?.name ?? '';
  const taxId = [shipper?.taxId ?? '', issuerTaxIdOf(accessKey)].find(taxIdentityOf) ?? '';
  return name || taxId ? { name, taxId } : undefined;
};

/** Adds the shippers that the company does not know yet, and gives the shipper of any of these invoices. */
export const addShippers = async (
  tx: CompanyTransaction,
  invoices: readonly ShippedInvoice[],
): Promise<(invoice: ShippedInvoice) => KnownShipper | undefined> => {
  const { db, companyId } = tx;
  const stored = await db
    .selectFrom('shippers')
    .select(COLUMNS)
    .where('companyId', '=', companyId)
    .execute();
  const known = new Map(stored.map(shipper => [shipper.identity, shipper]));
  const byName = groupBy(stored, ({ name }) => nameIdentityOf(name));
  const identities = new Map<ShippedInvoice, string>();
  const toStore = new Map<string, Shipper>();

  for (const invoice of invoices) {
    const named = shipperNamedBy(invoice);
    if (!named) continue;
    const [namesake, another] = byName.get(shipperIdentityOf(named)) ?? [];
    const identity = namesake && !another ? namesake.identity : shipperIdentityOf(named);
    identities.set(invoice, identity);
    const before = toStore.get(identity) ?? known.get(identity);
    if (!before || (named.name && !before.name)) toStore.set(identity, named);
  }

  if (toStore.size > 0) {
    const rows = [...toStore.keys()]
      .sort()
      .map(identity => ({ ...(toStore.get(identity) as Shipper), companyId, identity }));
    const upsert = insertMany(db, 'shippers', rows)
      .onConflict(taken =>
        taken
          .columns(['companyId', 'identity'])
          .doUpdateSet({ name: sql`coalesce(nullif(shippers.name, ''), excluded.name)` }),
      )
      .returning(COLUMNS);
    const written = await givingWayToIntake(tx, () => upsert.execute());
    for (const shipper of written) known.set(shipper.identity, shipper);
    tx.record({
      type: 'company.shippers_planned',
      subjectId: companyId,
      after: { shippers: written.length },
    });
  }
  return invoice => known.get(identities.get(invoice) ?? '');
};
