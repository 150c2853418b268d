import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';
import { copyMany } from '../../../core/database/copy-many';

const server = await serverForSuite();
const { db } = server.services;

const addStop = async () => {
  const { addTrip } = await createCarrier(server);
  const { deliveries } = await addTrip({ deliveries: [plannedStop(1)] });
  return db
    .selectFrom('stopRevisions')
    .selectAll()
    .where('deliveryId', '=', deliveries[0].id)
    .executeTakeFirstOrThrow();
};

test('the database gives no stop or site another company’s customer', async () => {
  const [{ companyId, siteId }, { customerId }] = [await addStop(), await addStop()];
  const writes = [
    () =>
      copyMany(db, 'deliveries', [
        { companyId, siteId, customerId, sequence: 1, returnedAt: new Date().toISOString() },
      ]),
    () => db.updateTable('deliveries').set({ customerId }).where('siteId', '=', siteId).execute(),
    () => db.updateTable('sites').set({ customerId }).where('id', '=', siteId).execute(),
  ];
  for (const write of writes) await expect(write()).rejects.toMatchObject({ code: '23503' });
});

test('the database keeps every stop on a trip of its own company', async () => {
  const tripOf = ({ deliveryId }) =>
    db
      .selectFrom('deliveries')
      .select('tripId')
      .where('id', '=', deliveryId)
      .executeTakeFirstOrThrow();
  const own = await addStop();
  const { companyId, siteId, customerId } = own;
  const [{ tripId: ownTripId }, { tripId }] = [await tripOf(own), await tripOf(await addStop())];
  const writes = [
    () => copyMany(db, 'deliveries', [{ companyId, siteId, customerId, sequence: 2, tripId }]),
    () => db.updateTable('deliveries').set({ tripId }).where('siteId', '=', siteId).execute(),
    () => db.deleteFrom('trips').where('id', '=', ownTripId).execute(),
  ];
  for (const write of writes) await expect(write()).rejects.toMatchObject({ code: '23503' });
});

test('a site is searched by its own name once that differs from its customer’s', async () => {
  const searchTextOf = async ({ siteId }) =>
    (await db.selectFrom('sites').selectAll().where('id', '=', siteId).executeTakeFirstOrThrow())
      .searchText;
  const [first, second] = [await addStop(), await addStop()];
  expect(await searchTextOf(first)).toBeNull();

  await db
    .updateTable('customers')
    .set({ name: 'Aurora' })
    .where('id', '=', first.customerId)
    .execute();
  await db
    .updateTable('sites')
    .set({ name: "Lo.-/()'’%_\\já 2" })
    .where('id', '=', second.siteId)
    .execute();
  expect([await searchTextOf(first), await searchTextOf(second)]).toEqual(['customer 1', 'loja 2']);
});
