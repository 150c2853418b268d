import type { Edit } from '@haulnote/contract/core/edit.rule';
import { shipperIdentityOf, taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { CompanyShipper, ShipperFields } from '@haulnote/contract/shippers/shipper.schema';
import { sql, type SqlBool } from 'kysely';
import { ApiError, invalid, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { changeStops, shownColumn } from '../stops';
import { lockOpenTrips } from '../trips';
import { selectShippers } from './shippers.query';

const identityOf = (shipper: ShipperFields): string => {
  if (!shipper.name && !taxIdentityOf(shipper.taxId)) throw invalid({ name: 'required' });
  return shipperIdentityOf(shipper);
};

const refuseDuplicateOf = ({ taxId }: ShipperFields) =>
  onViolation({
    shippers_identity_taken: () =>
      new ApiError('taken', {
        message: 'This shipper exists already.',
        fields: { [taxIdentityOf(taxId) ? 'taxId' : 'name']: 'taken' },
      }),
  });

export const addShipper = async (
  tx: Transaction,
  shipper: ShipperFields,
): Promise<{ id: string }> => {
  const { id } = await tx.db
    .insertInto('shippers')
    .values({ ...shipper, companyId: tx.companyId, identity: identityOf(shipper) })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicateOf(shipper));
  tx.record({
    type: 'shipper.created',
    subjectId: id,
    subjectLabel: shipper.name || shipper.taxId,
    after: shipper,
  });
  return { id };
};

const selectPendingStops = ({ db, companyId }: Transaction, shipperId: string) =>
  db
    .selectFrom('deliveries')
    .where(eb => eb.and({ companyId, status: 'pending' }))
    .where(sql<SqlBool>`${shownColumn('invoices')} @> ${JSON.stringify([{ shipperId }])}`);

const renameOnPendingStops = async (
  tx: Transaction,
  { id, name, taxId }: CompanyShipper,
): Promise<void> => {
  const stops = await selectPendingStops(tx, id)
    .select(['id', 'tripId as seenTripId', shownColumn('invoices').as('invoices')])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const changes = stops.map(stop => ({
    ...stop,
    fields: {},
    invoices: stop.invoices.map(invoice =>
      invoice.shipperId === id ? { ...invoice, shipper: { name, taxId } } : invoice,
    ),
  }));
  await changeStops(tx, changes, { source: 'operator' });
};

export const editShipper = async (
  tx: Transaction,
  id: string,
  edit: Edit<ShipperFields>,
): Promise<void> => {
  const tripIds = await lockOpenTrips(
    tx,
    sql`id in ${selectPendingStops(tx, id).select('tripId')}`,
  );
  const stored = await selectShippers(tx.db, tx.companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<ShipperFields>(stored, edit);
  if (!changes) return;
  const edited = { ...stored, ...changes };
  await tx.db
    .updateTable('shippers')
    .set({ ...changes, identity: identityOf(edited) })
    .where('id', '=', id)
    .execute()
    .catch(refuseDuplicateOf(edited));
  tx.record({
    type: 'shipper.updated',
    subjectId: id,
    subjectLabel: edited.name || edited.taxId,
    otherTripIds: tripIds,
    before: stored,
    after: changes,
  });
  if ('name' in changes || 'taxId' in changes) await renameOnPendingStops(tx, edited);
};
