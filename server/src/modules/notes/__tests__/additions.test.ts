import { randomUUID } from 'node:crypto';
import { addToNote } from '@haulnote/contract/deliveries/delivery.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { now } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const afterDelivery = async () => {
  const carrier = await createCarrier(server);
  const { driver } = carrier;
  const trip = await carrier.addTrip({ stops: 1 });
  await driver.start(trip);
  const note = await driver.deliver(trip.deliveries[0]);
  return {
    ...carrier,
    trip,
    stub: {
      id: randomUUID(),
      kind: 'stub',
      storageKey: await driver.upload(Buffer.from('a stub')),
      invoiceIds: [trip.deliveries[0].invoices[0].id],
      createdAt: now(),
    },
    add: (body, author = driver) => author.attempt(addToNote, { params: note, body }),
    readStop: async () => (await carrier.readTrip(trip)).deliveries[0],
  };
};

test.each([
  ['is running', async () => {}],
  ['has finished', ({ driver, trip }) => driver.end(trip)],
  ['was cancelled', ({ changeTrip, trip }) => changeTrip(trip, { status: 'cancelled' })],
  [
    'was reassigned',
    async ({ changeTrip, trip, addDriver }) =>
      changeTrip(trip, { driverId: (await addDriver()).id }),
  ],
])(
  'a stub sent three times is kept once, with its author and time, when the trip %s',
  async (_, change) => {
    const road = await afterDelivery();
    const { stub, add, driver, companyId } = road;
    await change(road);

    const replies = await Promise.all([add(stub), add(stub), add(stub)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    const { notes, invoices } = await road.readStop();
    expect(notes[0].additions).toEqual([
      {
        ...stub,
        authorId: driver.id,
        authorName: 'Davi Moreira',
        enteredByOffice: null,
        receivedAt: expect.any(String),
      },
    ]);
    expect(notes[0].invoices, 'the note itself is as it was signed').toEqual([]);
    expect(invoices[0].stubKey).toBe(stub.storageKey);
    const listed = server.services.db
      .selectFrom('stopInvoices')
      .select('stubKey')
      .where('companyId', '=', companyId);
    expect(await listed.execute()).toEqual([{ stubKey: stub.storageKey }]);
  },
);

test('an addition names its own picture and the signed invoices, and comes from the trip’s driver', async () => {
  const { stub, add, addDriver, readStop } = await afterDelivery();
  for (const [changes, fields] of [
    [{ invoiceIds: [] }, { invoiceIds: 'required' }],
    [{ invoiceIds: [randomUUID()] }, { invoiceIds: 'unknown' }],
    [{ kind: 'photo' }, { invoiceIds: 'invalid' }],
    [{ storageKey: randomUUID() }, { storageKey: 'unknown' }],
  ])
    expect(await add({ ...stub, ...changes })).toMatchObject({ status: 400, body: { fields } });
  expect(await add(stub, await addDriver())).toMatchObject({ status: 404 });

  await add({ ...stub, kind: 'photo', invoiceIds: [] });
  expect(await add(stub)).toMatchObject({ status: 409, body: { code: 'id_reused' } });
  expect(await readStop()).toMatchObject({
    notes: [{ additions: [{ kind: 'photo' }] }],
    invoices: [{ stubKey: null }],
  });
});
