import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { getProfile } from '@haulnote/contract/auth/auth.route';
import {
  createOccurrenceType,
  listCompanyOccurrenceTypes,
  updateCompany,
  updateOccurrenceType,
} from '@haulnote/contract/company/company.route';
import {
  createCustomer,
  listCustomers,
  updateCustomer,
} from '@haulnote/contract/customers/customer.route';
import { listOccurrenceTypes } from '@haulnote/contract/deliveries/delivery.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import {
  createVehicle,
  listVehicles,
  updateVehicle,
} from '@haulnote/contract/vehicles/vehicle.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const find = async (client, route, q) => (await client.call(route, { query: { q } })).rows;

test('a plate or a tax id is the same however it is typed', async () => {
  const { admin } = await createCarrier(server);
  const vehicle = { plate: 'rio-2a18', model: 'Accelo', capacityKg: 5000 };
  expect((await admin.attempt(createVehicle, { body: vehicle })).body.fields).toEqual({
    plate: 'taken',
  });
  expect(await find(admin, listVehicles, 'rio-2a')).toHaveLength(1);

  await admin.call(createCustomer, { body: { name: 'Padaria', taxId: '11.222.333/0001-81' } });
  const twin = { name: 'Padaria Ltda', taxId: '11222333000181' };
  expect((await admin.attempt(createCustomer, { body: twin })).body.fields).toEqual({
    taxId: 'taken',
  });
  expect(await find(admin, listCustomers, '11222333')).toMatchObject([{ name: 'Padaria' }]);
});

test('a search for customers pages in order', async () => {
  const { admin, addTrip } = await createCarrier(server);
  const { deliveries } = await addTrip({ stops: 60 });
  const first = await admin.call(listCustomers, { query: { q: 'customer' } });
  const second = await admin.call(listCustomers, { query: { q: 'customer', after: first.next } });
  expect([...first.rows, ...second.rows].map(({ name }) => name)).toEqual(
    deliveries.map(({ customer }) => customer.name).sort(),
  );
});

test('a corrected plate or customer reaches the phone’s open trips, and no others are touched', async () => {
  const { admin, driver, vehicle, addTrip, readTrip } = await createCarrier(server);
  const [trip, unrelated] = [await addTrip({ stops: 2 }), await addTrip({ stops: 1 })];
  const socket = await connectSocket(server.url, driver);

  const [customer] = await find(admin, listCustomers, trip.deliveries[1].customer.taxId);
  await admin.call(updateCustomer, editOf(customer, { phone: '(21) 5555-0199' }));
  await expect.poll(() => socket.heard).toEqual([['trip:changed', { id: trip.id }]]);
  expect((await readTrip(unrelated)).revision).toBe(unrelated.revision);

  await admin.call(updateVehicle, editOf(vehicle, { plate: 'RIO 2A19' }));
  await expect.poll(() => socket.heard.flat()).toContain('profile:changed');
  expect(await driver.call(getTrip, { params: trip })).toMatchObject({
    revision: trip.revision + 2,
    vehicle: { plate: 'RIO2A19' },
    deliveries: [{}, { customer: { phone: '(21) 5555-0199' } }],
  });
});

test('company settings reach the phones, and the currency is fixed once an amount is stored', async () => {
  const { admin, driver, addTrip } = await createCarrier(server);
  const socket = await connectSocket(server.url, driver);
  const read = async () => (await driver.call(getProfile)).company;
  const edit = async changes =>
    (await admin.attempt(updateCompany, editOf(await read(), changes))).body;

  await edit({ currency: 'usd', timeZone: 'America/Manaus', expenseLimit: '750.5' });
  expect(await read()).toMatchObject({
    currency: 'USD',
    timeZone: 'America/Manaus',
    expenseLimit: '750.50',
  });
  await expect.poll(() => socket.heard.flat()).toContain('profile:changed');

  await addTrip();
  expect((await edit({ currency: 'EUR' })).fields).toEqual({ currency: 'currency_in_use' });
  expect((await edit({ timeZone: 'GMT+3' })).fields).toEqual({ timeZone: 'unknown' });
  expect((await edit({ country: 'Brazil' })).fields).toEqual({ 'to.country': 'unknown' });
});

test('a note from a phone that had not heard of an occurrence’s new rule is still taken', async () => {
  const { admin, driver, addTrip } = await createCarrier(server);
  await admin.call(createOccurrenceType, {
    body: { code: 'DOG', label: 'Loose dog', requiresPhoto: false },
  });
  expect(await driver.call(listOccurrenceTypes)).toContainEqual({
    code: 'DOG',
    label: 'Loose dog',
    group: 'other',
    outcomes: ['delivered', 'partial', 'refused', 'attempted'],
    requiresPhoto: false,
  });
  const earlier = await addTrip({ stops: 1 });
  const [type] = await find(admin, listCompanyOccurrenceTypes, 'dog');
  await admin.call(updateOccurrenceType, editOf(type, { requiresPhoto: true }));
  const later = await addTrip({ stops: 1 });

  await driver.start(earlier);
  await driver.note(earlier.deliveries[0], { occurrenceCode: 'DOG' });
  await driver.end(earlier);
  await driver.start(later);
  await expect(driver.note(later.deliveries[0], { occurrenceCode: 'DOG' })).rejects.toThrow(
    'photo_required',
  );
});

test('an occurrence type’s group and outcomes reach the phones', async () => {
  const { admin, driver } = await createCarrier(server);
  const [closed] = await find(admin, listCompanyOccurrenceTypes, '21');
  expect(closed).toMatchObject({ group: 'not_delivered', outcomes: ['refused', 'attempted'] });
  await admin.call(
    updateOccurrenceType,
    editOf(closed, { group: 'road', outcomes: ['attempted'] }),
  );
  await admin.call(updateOccurrenceType, editOf(closed, { label: 'Shut' }));
  expect(await driver.call(listOccurrenceTypes)).toContainEqual(
    expect.objectContaining({ label: 'Shut', group: 'road', outcomes: ['attempted'] }),
  );
});

test('each outcome that needs an occurrence keeps an active type', async () => {
  const { admin, driver } = await createCarrier(server);
  const types = await find(admin, listCompanyOccurrenceTypes, '');
  await Promise.all(
    types.map(type => admin.attempt(updateOccurrenceType, editOf(type, { active: false }))),
  );
  const left = await driver.call(listOccurrenceTypes);
  expect(left.length).toBeLessThanOrEqual(3);
  expect(left.flatMap(({ outcomes }) => outcomes)).toEqual(
    expect.arrayContaining(['partial', 'refused', 'attempted']),
  );
});

test('the audit trail holds what changed, and filters by kind, words and days', async () => {
  const { admin, vehicle, addStaff } = await createCarrier(server);
  const operator = await addStaff('operator', 'Otávio Reis');
  await operator.call(updateVehicle, editOf(vehicle, { model: 'Sprinter' }));
  await operator.call(updateVehicle, editOf(vehicle, { model: 'Sprinter' }));
  await admin.call(createCustomer, { body: { name: 'Padaria' } });
  const actions = async query =>
    (await admin.call(listAuditEntries, { query })).rows.map(({ action }) => action);

  expect(await actions({ from: '2020-01-01' })).toEqual(['customer.created', 'vehicle.updated']);
  expect(await actions({ to: '2020-01-01' })).toEqual([]);
  expect(await actions({ subject: 'customer' })).toEqual(['customer.created']);
  const [entry] = await find(admin, listAuditEntries, 'otavio rio2a18');
  expect(entry.changes).toEqual({ model: { from: 'Iveco Daily', to: 'Sprinter' } });
});
