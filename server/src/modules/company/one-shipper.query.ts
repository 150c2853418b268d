import { haveOneShipper } from '@haulnote/contract/proof/note-files.rule';
import { isAnyOf, type Database } from '../../core/database/database';

export type OneShipperTest = (invoices: readonly { id: string }[]) => boolean;

export const hasSeveralShippers = async (db: Database, companyId: string): Promise<boolean> => {
  const shippers = db.selectFrom('shippers').select('id').where('companyId', '=', companyId);
  return (await shippers.limit(2).execute()).length > 1;
};

/** Goes by the shippers that these invoices have today, since one can be named after signing. */
export const loadOneShipperTest = async (
  db: Database,
  companyId: string,
  invoices: readonly { id: string }[],
): Promise<OneShipperTest> => {
  const ids = invoices.map(({ id }) => id);
  const named = await db
    .selectFrom('invoices')
    .innerJoin('shippers', 'shippers.id', 'shipperId')
    .select(['invoices.id', 'name', 'taxId'])
    .where(isAnyOf('invoices.id', ids))
    .execute();
  const shipperOf = new Map(named.map(({ id, ...shipper }) => [id, shipper]));
  const hasSeveral = await hasSeveralShippers(db, companyId);
  return some =>
    haveOneShipper(
      some.map(({ id }) => ({ id, shipper: shipperOf.get(id) ?? null })),
      hasSeveral,
    );
};
