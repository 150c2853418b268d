import { LIMITS } from '@haulnote/contract/core/limits';
import {
  getErpTrip,
  listErpChanges,
  sendErpDeliveries,
  sendErpTrip,
} from '@haulnote/contract/erp/erp.route';
import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { createTrip, getCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { countGoods } from '@haulnote/contract/planning/trip-size.rule';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { csvOf, rowOf } from '../support/import-files';
import { createImporter } from '../support/importer';
import { erpOf, erpTripOf, itemsOf, loadedStop, loadedStops } from '../support/large-trips';
import { DEPOT, plannerOf, stopWeighing } from '../support/planner';
import { now, plannedStop } from '../support/records';
import { stopActions } from '../support/stop-actions';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

const FULL = 'at most 500 stops, 5000 invoices and 20000 items';
const FULL_BY_CODE = 'code: A trip takes at most 5,000 invoices and 20,000 items';

const arrange = async () => {
  const carrier = await createImporter(server);
  return { ...carrier, erp: await erpOf(server, carrier), stops: stopActions(carrier.admin) };
};

const goodsOf = ({ deliveries }) => countGoods(deliveries.flatMap(({ invoices }) => invoices));

const withItems =
  count =>
  ({ invoices: [first, ...others] }) => ({
    invoices: [{ ...first, items: itemsOf(count) }, ...others],
  });

test('a driver’s note may count every item of the largest stop', async () => {
  const { driver, addTrip, readTrip } = await arrange();
  const trip = await addTrip({ deliveries: [loadedStop(1, 25, 800)] });
  const [stop] = trip.deliveries;
  const items = stop.invoices
    .flatMap(invoice => invoice.items)
    .map(({ id }) => ({ id, deliveredQuantity: '11' }));
  await driver.start(trip);
  await driver.deliver(stop, { outcome: 'partial', occurrenceCode: '03', items });
  expect((await readTrip(trip)).deliveries[0].notes[0].items).toHaveLength(LIMITS.itemsPerTrip);
});

test('a full trip takes no more goods from an ERP, a file, an operator or a move', async () => {
  const { erp, stops, addTrip, readTrip, preview, importRows } = await arrange();
  const send = deliveries => erp.call(sendErpTrip, { body: erpTripOf(deliveries) });
  await expect(send(loadedStops(25, 1, 801))).rejects.toThrow(FULL_BY_CODE);
  const trip = await readTrip(await send(loadedStops(25, 1, 800)));

  await expect(send([plannedStop(26)])).rejects.toThrow(FULL_BY_CODE);
  const grown = { deliveries: [loadedStop(1, 1, 801)] };
  await expect(erp.call(sendErpDeliveries, { body: grown })).rejects.toThrow(FULL);
  expect(await preview([csvOf([rowOf(26)])])).toMatchObject({
    isReady: false,
    errors: [{ problem: 'too_many_goods', value: 'R-1' }],
  });
  await expect(importRows(rowOf(26))).rejects.toThrow('import_not_ready');
  await expect(stops.add(trip, 26)).rejects.toThrow(FULL);
  await expect(stops.edit(trip.deliveries[0], withItems(801))).rejects.toThrow(FULL);
  const other = await addTrip({ deliveries: [plannedStop(26)] });
  await expect(stops.move(other.deliveries, { tripId: trip.id })).rejects.toThrow(FULL);
  expect(goodsOf(await readTrip(trip))).toEqual(goodsOf(trip));
});

test('no trip is planned, drafted, suggested or released with too many goods', async () => {
  const carrier = await arrange();
  const { admin, vehicle } = carrier;
  const manyInvoices = [loadedStop(1, LIMITS.invoicesPerTrip, 0), plannedStop(2)];
  const body = {
    code: 'R-1',
    vehicleId: vehicle.id,
    plannedStart: now(),
    deliveries: manyInvoices,
  };
  await expect(admin.call(createTrip, { body })).rejects.toThrow(FULL);

  const deliveries = [1, 2, 3, 4, 5, 6].map(n => stopWeighing(n, 1, loadedStop(n, 5, 800)));
  const planner = plannerOf(server, carrier);
  await admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const stopIds = await planner.addStops(deliveries);
  expect((await planner.move(stopIds, vehicle)).body.message).toContain(FULL);
  const { edits, leftOut } = await planner.suggest();
  expect(leftOut).toMatchObject([{ reason: 'no_room' }]);
  expect((await planner.save(edits)).status).toBe(200);

  const [id] = await planner.draftedIds();
  await carrier.stops.edit({ id }, withItems(801));
  expect((await planner.release(await planner.readRelease())).body.message).toContain(FULL);
  expect(await carrier.trips()).toEqual([]);
});

test('a larger trip that is already stored opens and can be corrected, but cannot grow', async () => {
  const { admin, stops, addTrip } = await arrange();
  const trip = await addTrip({ deliveries: loadedStops(25, 1, 900) });
  await expect(stops.edit(trip.deliveries[0], withItems(901))).rejects.toThrow(FULL);
  await stops.edit(trip.deliveries[0], withItems(899));
  expect(goodsOf(await admin.call(getCompanyTrip, { params: trip })).items).toBe(25 * 900 - 1);
});

// It comes after the other tests with tasks, since a task's process that has grown is not used again.
test('an ERP sends the largest trip, safely twice, and the Tower, the phone and the feed read it whole', async () => {
  const { erp, admin, driver } = await arrange();
  const body = erpTripOf(loadedStops(500, 10, 4));
  const params = await erp.call(sendErpTrip, { body });
  expect(params).toMatchObject({ added: 500, warnings: [] });
  expect(await erp.call(sendErpTrip, { body })).toMatchObject({ id: params.id, kept: 500 });

  const most = { invoices: LIMITS.invoicesPerTrip, items: LIMITS.itemsPerTrip };
  expect(goodsOf(await admin.call(getCompanyTrip, { params }))).toEqual(most);
  expect(goodsOf(await driver.call(getTrip, { params }))).toEqual(most);
  expect(goodsOf(await erp.call(getErpTrip, { params }))).toEqual(most);
  expect((await erp.call(listErpChanges)).trips).toMatchObject([{ id: params.id }]);
});

test.each([
  ['10 MB', loadedStops(200, 1, 990)],
  ['100,000 entries', Array(100_001).fill({})],
])(
  'a request of more than %s is refused with that limit and the trip’s',
  async (limit, deliveries) => {
    const { erp } = await arrange();
    expect(await erp.attempt(sendErpTrip, { body: erpTripOf(deliveries) })).toMatchObject({
      status: 413,
      body: { code: 'too_large', message: expect.stringMatching(`${limit}.*${FULL}`) },
    });
  },
);
