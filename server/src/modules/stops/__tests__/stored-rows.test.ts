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

test('copied text keeps its tabs, line breaks and backslashes', async () => {
  const instructions = 'a\tb\r\n\\.\n\\N';
  await copyMany(db, 'stopRevisions', [{ ...(await addStop()), number: 7, instructions }]);
  expect(
    await db.selectFrom('stopRevisions').select('instructions').where('number', '=', 7).execute(),
  ).toEqual([{ instructions }]);
});

test('the database gives no stop or site another company’s customer', async () => {
  const [{ companyId, siteId }, { customerId }] = [await addStop(), await addStop()];
  const writes = [
    () =>
      copyMany(db, 'deliveries', [
        { companyId, siteId, customerId, sequence: 1, returnedAt: 'now' },
      ]),
    () => db.updateTable('deliveries').set({ customerId }).where('siteId', '=', siteId).execute(),
    () => db.updateTable('sites').set({ customerId }).where('id', '=', siteId).execute(),
  ];
  for (const write of writes) await expect(write()).rejects.toMatchObject({ code: '23503' });
});
