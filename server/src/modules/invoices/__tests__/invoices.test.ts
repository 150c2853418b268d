import {
  assignShipper,
  exportInvoices,
  getInvoice,
  listInvoices,
  totalInvoices,
} from '@haulnote/contract/invoices/invoice.route';
import { getInvoiceProof } from '@haulnote/contract/proof/proof.route';
import { search } from '@haulnote/contract/search/search.route';
import { createShipper } from '@haulnote/contract/shippers/shipper.route';
import { expect, test } from 'vitest';
import { drawStubs } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { openPdf } from '../../../../../test/support/pdf';
import { plannedStop } from '../../../../../test/support/records';
import { refusingTelevisions, stopOfTwoShippers } from '../../../../../test/support/shippers';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async deliveries => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ deliveries });
  await carrier.driver.start(trip);
  const numbers = async (query = {}) =>
    (await carrier.admin.call(listInvoices, { query: { order: 'highest', ...query } })).rows.map(
      ({ number }) => number,
    );
  return { ...carrier, trip, stops: trip.deliveries, numbers };
};

const withInvoice = (n, fields) => ({
  ...plannedStop(n),
  invoices: [{ ...plannedStop(n).invoices[0], ...fields }],
});

test('the list filters, sorts, sums and exports by invoice, under whoever delivered', async () => {
  const { admin, driver, addDriver, changeTrip, trip, stops, numbers } = await onTheRoad([
    stopOfTwoShippers(),
    withInvoice(2, { totalValue: '5', weightKg: '12.5' }),
  ]);
  const stubKey = await driver.upload(await drawStubs(['48213']));
  await driver.deliver(
    stops[0],
    refusingTelevisions(stops[0], [{ id: stops[0].invoices[0].id, stubKey }]),
  );
  const relief = await addDriver();
  await changeTrip(trip, { driverId: relief.id });
  const [electronics] = (await admin.call(search, { query: { q: 'eletro' } })).shippers;

  expect(await numbers()).toEqual(['7781', '48213', '48214', '1002']);
  expect(await numbers({ shipperId: electronics.id })).toEqual(['7781']);
  expect(await numbers({ state: 'delivered', order: 'lowest' })).toEqual(['48214', '48213']);
  expect(await numbers({ stub: 'missing' })).toEqual(['48214']);
  expect(await numbers({ invoice: '000.048.213' })).toEqual(['48213']);
  expect(await numbers({ driverId: driver.id })).toHaveLength(3);
  expect(await numbers({ driverId: relief.id })).toEqual([]);
  expect(await numbers({ from: '2020-01-01' })).toHaveLength(3);
  expect(await numbers({ to: '2020-01-01' })).toEqual([]);

  const totalsOf = async query => (await admin.call(totalInvoices, { query })).totals;
  expect(await totalsOf({})).toEqual({
    count: 4,
    totalValue: '10562.50',
    weightKg: null,
    volumes: null,
  });
  expect(await totalsOf({ state: 'pending' })).toMatchObject({ count: 1, weightKg: '12.5' });
  const csv = await (await admin.fetch(exportInvoices, { query: { order: 'highest' } })).text();
  expect(csv.trim().split('\r\n')).toHaveLength(5);
  expect(csv).toMatch(/^7781,.*Eletro Sul.*8997.00.*Refused,.*,03,\w.*Davi Moreira,T-1/m);
});

test('an invoice keeps one row through a refusal, a dropped second try and its delivery', async () => {
  const { admin, driver, addTrip, trip, stops, numbers } = await onTheRoad([plannedStop(1)]);
  const read = () => admin.call(getInvoice, { params: stops[0].invoices[0] });
  await driver.note(stops[0], { outcome: 'refused', occurrenceCode: '03' });
  await driver.end(trip);
  const again = await addTrip({ stops: 1 });
  const [stop] = again.deliveries;
  expect(await read()).toMatchObject({ state: 'pending', tripCode: 'T-2', recordedAt: null });

  const { move } = stopActions(admin);
  await move([stop], 'dropped');
  expect(await read()).toMatchObject({ state: 'refused', tripCode: 'T-1' });
  await move([{ id: stop.id, tripId: null }], 'returned');
  await move([{ id: stop.id, tripId: null }], { tripId: again.id });
  await driver.start(again, { odometer: 12_100 });
  await driver.deliver(stop);
  const { state, visits } = await read();
  expect([state, ...visits.map(({ invoice }) => invoice.outcome)]).toEqual([
    'delivered',
    'refused',
    'delivered',
  ]);
  expect(await numbers()).toEqual(['1001']);
});

test('invoices that name no shipper are given one together, and no proof changes', async () => {
  const { admin, driver, readTrip, trip, stops, numbers } = await onTheRoad([
    ...[1, 2].map(n => withInvoice(n, { accessKey: '' })),
    plannedStop(3),
  ]);
  await driver.deliver(stops[0]);
  const printed = async () =>
    (
      await openPdf(await admin.fetch(getInvoiceProof, { params: stops[0].invoices[0] }))
    ).text.replace(/Issued .*? with/, '');
  const before = await printed();
  const { id: shipperId } = await admin.call(createShipper, {
    body: { name: 'Adega', requiresStubs: true },
  });
  expect(await numbers({ shipperId: 'none' })).toHaveLength(2);

  expect(await admin.call(assignShipper, { body: { shipperId, match: {} } })).toEqual({ count: 2 });
  expect((await numbers({ shipperId })).sort()).toEqual(['1001', '1002']);
  expect(await printed()).toBe(before);
  const [signed, pending] = (await readTrip(trip)).deliveries.map(({ invoices }) => invoices[0]);
  expect(signed.shipper).toBeNull();
  expect(pending).toMatchObject({ shipper: { name: 'Adega' }, stubRequired: true });
});
