import { exportStops, listStops, suggestCustomers } from '@haulnote/contract/planning/stop.route';
import { search } from '@haulnote/contract/search/search.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { accessKeyOf, plannedStop } from '../../../../../test/support/records';
import { refusingTelevisions, stopOfTwoShippers } from '../../../../../test/support/shippers';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { admin, driver, vehicle, addTrip } = await createCarrier(server);

const customer = { name: 'Mercado São João', taxId: '11.222.333/0001-81', phone: '', email: null };
const trip = await addTrip({
  code: 'RJ-0412',
  plannedStart: '2027-01-05T11:00:00Z',
  deliveries: [{ ...plannedStop(47_213), customer }, plannedStop(481_130)],
});
const later = await addTrip({
  code: 'RJ-04120',
  plannedStart: '2027-01-06T11:00:00Z',
  deliveries: [{ ...plannedStop(3), customer, addressText: 'Rua Nova, 5' }],
});
const [disputed] = trip.deliveries;
await driver.start(trip);
await driver.deliver(disputed);

const find = q => admin.call(search, { query: { q } });
const idsOf = rows => rows.map(({ id }) => id);

test.each([
  '48213',
  '000.048.213',
  'NF-e Nº 000.048.213',
  accessKeyOf(48_213),
  accessKeyOf(48_213).replace(/.{4}/g, '$& '),
  `NFe${accessKeyOf(48_213)}`,
])('%j finds the invoice’s stop alone, in search and in the list', async typed => {
  const stops = [{ id: disputed.id, tripCode: 'RJ-0412', receiverName: 'Ana Conceição' }];
  expect((await find(typed)).stops).toMatchObject(stops);
  expect((await admin.call(listStops, { query: { invoice: typed } })).rows).toMatchObject(stops);
});

test('the start of a number finds the invoices that begin with it', async () => {
  expect(idsOf((await find('4821')).stops)).toEqual(idsOf(trip.deliveries));
});

test.each(['joao MERCADO', '11222333000181'])(
  '%j finds the customer’s stops, latest first',
  async q => {
    expect(await find(q)).toMatchObject({
      customers: [{ name: customer.name }],
      stops: [{ tripId: later.id }, { id: disputed.id }],
    });
    expect(await admin.call(suggestCustomers, { query: { q } })).toMatchObject([
      { ...customer, addressText: 'Rua Nova, 5', lat: later.deliveries[0].lat },
    ]);
  },
);

test('among thousands, names that start alike come first, and then the others in order', async () => {
  const large = await createCarrier(server);
  await server.services.pool.query(
    `insert into customers (company_id, name, tax_id, phone)
    select $1::uuid, 'Bazar ' || n, '', '' from generate_series(3100, 1000, -1) n
    union all select $1, name, '', '' from unnest('{Zara, Padaria 1999, Adega 1999}'::text[]) name`,
    [large.companyId],
  );
  const namesFor = async q =>
    (await large.admin.call(search, { query: { q } })).customers.map(({ name }) => name);
  expect(await namesFor('baz')).toEqual(['Bazar 1000', 'Bazar 1001', 'Bazar 1002']);
  expect(await namesFor('zar')).toEqual(['Zara', 'Bazar 1000', 'Bazar 1001']);
  expect(await namesFor('1999')).toEqual(['Adega 1999', 'Bazar 1999', 'Padaria 1999']);
});

test('a code finds its own trip first, and a plate the vehicle’s latest', async () => {
  expect(idsOf((await find('rj 0412')).trips)).toEqual([trip.id, later.id]);
  expect(await find('rio-2a18')).toMatchObject({
    vehicles: [{ id: vehicle.id }],
    trips: [{ id: later.id }, { id: trip.id }],
  });
});

test('wildcards and another company find nothing', async () => {
  const nothing = {
    shippers: [],
    stops: [],
    hasMoreStops: false,
    trips: [],
    customers: [],
    vehicles: [],
  };
  const stranger = await createCarrier(server);
  for (const q of ['%', '_', '\\', '-', "'"]) expect(await find(q)).toEqual(nothing);
  for (const q of ['48213', '4821', 'Mercado', 'RJ-0412'])
    expect(await stranger.admin.call(search, { query: { q } })).toEqual(nothing);
});

test('the list of deliveries pages without a gap, and its export follows its filters', async () => {
  const big = await addTrip({ stops: 60, plannedStart: '2027-03-01T02:00:00Z' });
  const query = { from: '2027-02-28', to: '2027-02-28', driverId: driver.id };
  const first = await admin.call(listStops, { query });
  const second = await admin.call(listStops, { query: { ...query, after: first.next } });
  expect(idsOf([...first.rows, ...second.rows])).toEqual(idsOf(big.deliveries).reverse());

  const file = await admin.fetch(exportStops, {
    query: { status: 'delivered', customerId: disputed.customerId },
  });
  const [, ...lines] = (await file.text()).trim().split('\n');
  expect(lines).toEqual([
    expect.stringMatching(
      /2027-01-05 08:00:00.*RJ-0412.*48213.*1250\.50.*Delivered.*Ana Conceição/,
    ),
  ]);
});

test('an export says which of a stop’s invoices was refused', async () => {
  const other = await createCarrier(server);
  const mixed = await other.addTrip({ deliveries: [stopOfTwoShippers()] });
  await other.driver.start(mixed);
  await other.driver.deliver(mixed.deliveries[0], refusingTelevisions(mixed.deliveries[0]));
  const file = await other.admin.fetch(exportStops, { query: {} });
  expect((await file.text()).trim()).toMatch(/"48213, 48214, 7781".*Partial.*,7781: Refused$/);
});
