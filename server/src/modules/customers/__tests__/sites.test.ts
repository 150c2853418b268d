import { createCustomer, listCustomers } from '@haulnote/contract/customers/customer.route';
import {
  createSite,
  listSites,
  suggestSites,
  updateSite,
} from '@haulnote/contract/customers/site.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const TAX_ID = '11222333000181';

const stopAt = (n, name, taxId, addressText, phone) => ({
  ...plannedStop(n),
  customer: { name, taxId, phone, email: null },
  addressText,
  lat: -22.9,
  lng: -42.8,
});

const sitesOf = async (admin, { customerId }) =>
  (await admin.call(listSites, { params: { id: customerId } })).rows;

test.each([
  ['two sites under one tax id', TAX_ID, [2]],
  ['two namesakes without one', '', [1, 1]],
])('%s each keep their own contact and receiver', async (_, taxId, siteCounts) => {
  const { admin, driver, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip({
    deliveries: [
      stopAt(1, 'Aurora', taxId, 'Rua A, 1', '1111'),
      stopAt(2, 'Aurora', taxId, 'Rua B, 2', '2222'),
    ],
  });
  const [first, second] = trip.deliveries;
  await driver.start(trip);
  await driver.deliver(first, { receiverDoc: '123' });
  const other = (await sitesOf(admin, second)).at(-1);
  expect(other).toMatchObject({ phone: '2222', lastReceiver: null });
  await admin.call(updateSite, editOf(other, { name: 'Aurora Sul', phone: '3333' }));

  expect((await sitesOf(admin, first))[0]).toMatchObject({
    name: 'Aurora',
    phone: '1111',
    lastReceiver: { name: 'Ana Conceição', doc: '123' },
  });
  expect((await readTrip(trip)).deliveries[1]).toMatchObject({
    siteId: other.id,
    customer: { name: 'Aurora Sul', phone: '3333', lastReceiverName: null },
  });
  expect((await admin.call(listCustomers)).rows.map(row => row.siteCount)).toEqual(siteCounts);
  expect(await admin.call(suggestSites, { query: { q: 'aurora' } })).toMatchObject([
    { addressText: 'Rua A, 1', phone: '1111' },
    { addressText: 'Rua B, 2', phone: '3333' },
  ]);
});

test('an edit reaches pending stops as new revisions, and never a recorded one', async () => {
  const { admin, driver, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip({
    deliveries: ['1111', '1111', '9999'].map((phone, n) =>
      stopAt(n + 1, 'Aurora', TAX_ID, 'Rua A, 1', phone),
    ),
  });
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0]);
  const [signed] = (await readTrip(trip)).deliveries;
  const [site] = await sitesOf(admin, signed);

  const receivingHours = [{ days: [1, 2], from: '08:00', to: '12:00' }];
  await admin.call(updateSite, editOf(site, { receivingHours }));
  expect((await readTrip(trip)).deliveries[1].editedAt).toBeNull();

  await admin.call(
    updateSite,
    editOf(site, { addressText: 'Rua C, 3', pin: null, phone: '2222', instructions: 'Dock 4' }),
  );
  const moved = {
    siteId: site.id,
    addressText: 'Rua C, 3',
    lat: null,
    instructions: 'Dock 4',
    editedAt: expect.any(String),
  };
  expect((await readTrip(trip)).deliveries).toMatchObject([
    signed,
    { ...moved, customer: { phone: '2222' } },
    { ...moved, customer: { phone: '9999' } },
  ]);
  expect(await sitesOf(admin, signed)).toMatchObject([{ pin: null, receivingHours }]);
});

test('a site is added once, with a pin that makes sense', async () => {
  const { admin } = await createCarrier(server);
  const params = await admin.call(createCustomer, { body: { name: 'Aurora', taxId: TAX_ID } });
  const suggested = q => admin.call(suggestSites, { query: { q } });
  const add = async fields =>
    (
      await admin.attempt(createSite, {
        params,
        body: { name: 'Depósito', addressText: 'Rua A, 1', pin: null, ...fields },
      })
    ).body;

  expect(await suggested('11.222.333')).toMatchObject([{ name: 'Aurora', addressText: '' }]);
  expect((await add({ pin: { lat: 22.9, lng: 42.8 } })).fields).toEqual({ pin: 'pin_sign' });
  await add({ pin: { lat: -22.9, lng: -42.8 } });
  expect((await add({ addressText: 'RUA A 1' })).fields).toEqual({ addressText: 'taken' });
  for (const q of ['deposito', 'aurora'])
    expect(await suggested(q)).toMatchObject([
      { name: 'Depósito', taxId: TAX_ID, pin: { lat: -22.9 } },
    ]);
});

test('a customer with no tax id and no site takes its first stop, and a namesake does not', async () => {
  const { admin, addTrip } = await createCarrier(server);
  const stops = [
    stopAt(1, 'Maria da Silva', '', 'Rua A, 1', '5555-0101'),
    stopAt(2, 'Maria da Silva', '', 'Rua B, 2', '5555-0102'),
    stopAt(3, 'Maria da Silva', '', 'Rua C, 3', ''),
  ];
  const { id } = await admin.call(createCustomer, { body: stops[1].customer });
  const { deliveries } = await addTrip({ deliveries: stops });
  expect(deliveries.map(({ customerId }) => customerId === id)).toEqual([false, true, false]);
  expect((await admin.call(listCustomers)).rows).toHaveLength(3);
});
