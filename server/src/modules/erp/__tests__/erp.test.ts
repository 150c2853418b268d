import { readFileSync } from 'node:fs';
import {
  createCompanyKey,
  listCompanyKeys,
  revokeCompanyKey,
} from '@haulnote/contract/erp/company-key.route';
import {
  getErpMedia,
  getErpTrip,
  listErpChanges,
  sendErpDeliveries,
  sendErpTrip,
} from '@haulnote/contract/erp/erp.route';
import { uploadMedia } from '@haulnote/contract/media/media.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { listTrips } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { plannedStop } from '../../../../../test/support/records';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { db } = server.services;

const [example, receipt, result] = [
  ...readFileSync('docs/api.md', 'utf8').matchAll(/```json\n(.*?)```/gs),
].map(([, json]) => JSON.parse(json, (_, value) => (value === '…' ? expect.any(String) : value)));

const connectErp = async () => {
  const carrier = await createCarrier(server);
  const key = await carrier.admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${key.secret}` });
  return {
    ...carrier,
    key,
    erp,
    changes: (after?) => erp.call(listErpChanges, { query: { after } }),
  };
};

test('the documented example creates a trip, and reads its result and signature', async () => {
  const { erp, driver, changes, readTrip } = await connectErp();
  const created = await erp.call(sendErpTrip, { body: example });
  expect(created).toEqual(receipt);
  const { cursor } = await changes();
  await driver.start(created);
  await driver.deliver((await readTrip(created)).deliveries[0]);

  expect((await changes(cursor)).trips).toMatchObject([
    { id: created.id, code: example.code, resolvedCount: 1 },
  ]);
  const trip = await erp.call(getErpTrip, { params: created });
  expect(trip).toMatchObject(result);
  const params = { storageKey: trip.deliveries[0].notes[0].signatureKey };
  expect((await erp.fetch(getErpMedia, { params })).headers.get('content-type')).toBe('image/png');

  const stranger = await connectErp();
  expect((await stranger.erp.attempt(getErpTrip, { params: created })).status).toBe(404);
  expect((await stranger.erp.attempt(getErpMedia, { params })).status).toBe(404);
  expect((await stranger.changes()).trips).toEqual([]);
});

test('a trip that is sent five times at once is created once', async () => {
  const { erp, readTrip } = await connectErp();
  const receipts = await Promise.all(
    Array.from({ length: 5 }, () => erp.call(sendErpTrip, { body: example })),
  );
  expect(new Set(receipts.map(({ id }) => id)).size).toBe(1);
  expect(receipts.map(({ added }) => added).sort()).toEqual([0, 0, 0, 0, 1]);
  expect((await readTrip(receipts[0])).deliveries).toHaveLength(1);
});

test('a refusal or a warning names its field', async () => {
  const { erp, driver, changeTrip } = await connectErp();
  const send = async changes =>
    (await erp.attempt(sendErpTrip, { body: { ...example, ...changes } })).body;
  expect((await send({ vehiclePlate: '-', driver: 'Nobody' })).fields).toEqual({
    vehiclePlate: 'unknown_vehicle',
    driver: 'unknown_driver',
  });
  const created = await send({
    deliveries: [{ ...example.deliveries[0], lat: -42.8, lng: -22.9 }],
  });
  expect(created.warnings).toMatchObject([{ field: 'deliveries.0.lat', code: 'pin_swapped' }]);
  await driver.start(created);
  expect((await send({ code: 'Another' })).code).toBe('already_planned');
  await changeTrip(created, { status: 'cancelled' });
  expect((await send({ deliveries: [plannedStop(2)] })).code).toBe('trip_closed');
});

test('a key opens no socket, and no route of the Tower or a driver', async () => {
  const { erp, key, admin } = await connectErp();
  for (const route of [listTrips, listCompanyTrips, listCompanyKeys, uploadMedia])
    expect((await erp.attempt(route)).status).toBe(403);
  await expect(connectSocket(server.url, { token: key.secret })).rejects.toThrow('unauthorized');
  expect((await admin.attempt(listErpChanges)).status).toBe(403);
});

test('a key is stored only as a hash, and stops the moment that its own administrator revokes it', async () => {
  const [{ erp, key, admin, addStaff }, other] = await Promise.all([
    connectErp(),
    createCarrier(server),
  ]);
  expect(
    (await (await addStaff('operator')).attempt(revokeCompanyKey, { params: key })).status,
  ).toBe(403);
  expect((await other.admin.attempt(revokeCompanyKey, { params: key })).status).toBe(404);
  expect((await erp.attempt(listErpChanges)).status).toBe(200);
  await admin.call(revokeCompanyKey, { params: key });
  expect((await erp.attempt(listErpChanges)).status).toBe(401);

  const { rows } = await admin.call(listCompanyKeys);
  expect(rows).toMatchObject([
    { name: 'Billing', lastUsedAt: expect.any(String), revokedAt: expect.any(String) },
  ]);
  expect(
    JSON.stringify([rows, await db.selectFrom('companyKeys').selectAll().execute()]),
  ).not.toContain(key.secret);
});

test('a shortfall that was counted offline survives the invoice being sent again with a new item', async () => {
  const { erp, driver, readTrip } = await connectErp();
  const trip = await erp.call(sendErpTrip, { body: example });
  const [onThePhone] = (await readTrip(trip)).deliveries;
  const mended = structuredClone(example);
  mended.deliveries[0].invoices[0].items.unshift({ description: 'Fermento', quantity: '2' });
  expect(await erp.call(sendErpTrip, { body: mended })).toMatchObject({ updated: 1 });

  await driver.start(trip);
  await driver.note(onThePhone, {
    outcome: 'partial',
    seenEditedAt: onThePhone.editedAt,
    items: [{ id: onThePhone.invoices[0].items[0].id, deliveredQuantity: '7' }],
  });
  const { deliveries } = await erp.call(getErpTrip, { params: trip });
  expect([deliveries[0], deliveries.at(-1)].map(({ invoices }) => invoices[0].items)).toMatchObject(
    [
      [{ description: 'Farinha 25 kg', deliveredQuantity: '7' }],
      [{ description: 'Fermento', deliveredQuantity: null }],
    ],
  );
});

test('two orders for one place stay two stops, and two shippers’ equal numbers two invoices', async () => {
  const { erp, readTrip } = await connectErp();
  const orderOf = (reference, name) => ({
    ...example.deliveries[0],
    reference,
    instructions: 'Back door',
    addressParts: { city: 'Maricá' },
    invoices: [{ number: '7', shipper: { name }, series: '1', volumes: 3, remark: 'Fragile' }],
  });
  const orders = [orderOf('A', 'Mill'), orderOf('B', 'Dairy'), orderOf('C', 'Brewery')];
  const send = deliveries => erp.call(sendErpTrip, { body: { ...example, deliveries } });
  const trip = await send(orders.slice(0, 2));
  expect(await send(orders)).toMatchObject({ added: 1, updated: 0, kept: 2, warnings: [] });

  const { deliveries } = await readTrip(trip);
  expect(deliveries).toMatchObject(orders.map(({ window, ...order }) => order));
  expect(new Set(deliveries.map(({ invoices }) => invoices[0].id)).size).toBe(3);
});

test('deliveries without a trip wait once, take corrections, and join the trip that later lists them', async () => {
  const { erp, readTrip } = await connectErp();
  const bare = { ...plannedStop(2), invoices: [], reference: 'PICKUP-2' };
  const send = deliveries => erp.call(sendErpDeliveries, { body: { deliveries } });
  expect(await send([plannedStop(1), bare])).toEqual({
    added: 2,
    updated: 0,
    kept: 0,
    warnings: [],
  });
  const deliveries = [plannedStop(1), { ...bare, addressText: 'Rua Nova, 2' }];
  expect(await send(deliveries)).toEqual({ added: 0, updated: 1, kept: 1, warnings: [] });

  const trip = await erp.call(sendErpTrip, { body: { ...example, deliveries: [plannedStop(1)] } });
  expect(trip).toMatchObject({ added: 0, updated: 1 });
  expect(await send(deliveries)).toMatchObject({ kept: 2, warnings: [] });
  expect((await readTrip(trip)).deliveries).toHaveLength(1);
});

test('a trip takes another driver until it starts, and a cancelled one is replaced only when mended', async () => {
  const { erp, driver, readTrip, changeTrip } = await connectErp();
  const send = changes => erp.call(sendErpTrip, { body: { ...example, ...changes } });
  const trip = await send({ driver: null });
  expect(await send({})).toMatchObject({ id: trip.id, warnings: [] });
  expect(await readTrip(trip)).toMatchObject({ driverId: driver.id });

  await driver.start(trip);
  const later = { plannedStart: '2027-01-18T15:00:00.000Z' };
  expect((await send(later)).warnings).toMatchObject([
    { field: 'plannedStart', code: 'trip_kept' },
  ]);
  await changeTrip(trip, { status: 'cancelled' });
  expect(await send({})).toMatchObject({
    id: trip.id,
    warnings: [{ code: 'trip_stays_cancelled' }],
  });
  expect(await readTrip(await send(later))).toMatchObject({
    ...later,
    code: example.code,
    status: 'available',
    deliveryCount: 1,
  });
});

test('an ERP is warned of a field that a person changed, a delivery it left out and a field nobody knows', async () => {
  const { erp, admin, readTrip } = await connectErp();
  const send = deliveries => erp.call(sendErpTrip, { body: { ...example, deliveries } });
  const trip = await send([plannedStop(1), plannedStop(2)]);
  await admin.call(
    editStop,
    editOf((await readTrip(trip)).deliveries[0], { addressText: 'Rua Certa, 1' }),
  );

  const { warnings } = await send([
    { ...plannedStop(1), addressText: 'Rua Outra, 1', instrucions: 'Ring twice' },
  ]);
  expect(warnings).toMatchObject([
    { field: 'deliveries.0.addressText', code: 'changed_in_tower' },
    { field: 'deliveries', code: 'not_in_request' },
    { field: 'deliveries.0.instrucions', code: 'unknown_field' },
  ]);
  expect((await readTrip(trip)).deliveries).toMatchObject([{ addressText: 'Rua Certa, 1' }, {}]);
});
