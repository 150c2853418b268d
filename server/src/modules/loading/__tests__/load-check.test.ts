import { loadStateOf } from '@haulnote/contract/loading/load.rule';
import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { moveStops } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { loadCheckBody } from '../../../../../test/support/load-checks';
import { stopActions, withMoreRice } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const atTheDock = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 3 });
  return {
    ...carrier,
    trip,
    stops: trip.deliveries,
    check: missing => carrier.driver.call(createLoadCheck, { body: loadCheckBody(trip, missing) }),
    move: ({ id, tripId }, to) =>
      carrier.admin.call(moveStops, { body: { stops: [{ id, tripId }], to } }),
    openShortages: async () =>
      (await carrier.deviations())
        .filter(({ kind, closedAt }) => kind === 'not_loaded' && !closedAt)
        .map(({ context }) => context.invoices.map(({ number }) => number)),
  };
};

test('a missing invoice is raised once, before the start, and the trip still starts', async () => {
  const { trip, stops, driver, deviations, readTrip } = await atTheDock();
  const body = loadCheckBody(trip, [stops[1]]);
  await driver.call(createLoadCheck, { body });
  await driver.call(createLoadCheck, { body });
  expect(await deviations()).toMatchObject([
    { kind: 'not_loaded', context: { invoices: [{ number: '1002', customerName: 'Customer 2' }] } },
  ]);
  await driver.start(trip);
  expect(await readTrip(trip)).toMatchObject({ status: 'in_progress', loadChecks: [body] });
});

test('each check corrects the one before, and only a newly missing invoice alerts again', async () => {
  const { stops, check, openShortages, deviations } = await atTheDock();
  await check([stops[0], stops[1]]);
  await check([stops[0]]);
  expect(await openShortages()).toEqual([['1001']]);
  expect(await deviations()).toHaveLength(1);
  await check([stops[0], stops[2]]);
  expect(await openShortages()).toEqual([['1003', '1001']]);
  expect(await deviations()).toHaveLength(2);
  await check([]);
  expect(await openShortages()).toEqual([]);
  await check([stops[0]]);
  expect(await openShortages()).toEqual([['1001']]);
});

test('what the office added meanwhile is neither loaded nor missing, and what it took off is not missed', async () => {
  const { trip, stops, check, move, addTrip, readTrip, deviations } = await atTheDock();
  const [added] = (await addTrip({ stops: 4 })).deliveries.slice(3);
  await move(added, { tripId: trip.id });
  await move(stops[0], 'returned');
  await check([stops[0]]);
  expect(await deviations()).toEqual([]);
  expect(loadStateOf(await readTrip(trip))).toMatchObject({
    loaded: [{ invoice: { number: '1003' } }, { invoice: { number: '1002' } }],
    missing: [],
    unchecked: [{ invoice: { number: '1004' } }],
  });
});

test('goods that were loaded and then taken off the trip are counted until the next check', async () => {
  const { trip, stops, check, move, readTrip, driver } = await atTheDock();
  const takenOffCount = async () => loadStateOf(await readTrip(trip)).takenOffCount;
  await check([stops[1]]);
  expect(await takenOffCount()).toBe(0);
  for (const stop of stops.slice(0, 2)) await move(stop, 'returned');
  expect(await takenOffCount()).toBe(1);
  await driver.call(createLoadCheck, { body: loadCheckBody({ ...trip, deliveries: [stops[2]] }) });
  expect(await takenOffCount()).toBe(0);
});

test('a check of the former vehicle, or by the former driver, is kept and does not stand', async () => {
  const { trip, stops, check, changeTrip, readTrip, openShortages, ...carrier } = await atTheDock();
  await changeTrip(trip, { vehicleId: (await carrier.addVehicle('RIO9Z99')).id });
  await check([stops[0]]);
  expect(loadStateOf(await readTrip(trip))).toBeNull();

  const other = await carrier.addTrip();
  await changeTrip(other, { driverId: (await carrier.addDriver()).id });
  await carrier.driver.call(createLoadCheck, { body: loadCheckBody(other, other.deliveries) });
  expect((await readTrip(other)).loadChecks).toMatchObject([{ flag: 'after_reassignment' }]);
  expect(loadStateOf(await readTrip(other))).toBeNull();
  expect(await openShortages()).toEqual([]);
});

test('goods that are added to a ticked invoice are not loaded, even if the check arrives after the edit', async () => {
  const { admin, trip, stops, check, readTrip } = await atTheDock();
  await stopActions(admin).edit(stops[0], withMoreRice);
  await stopActions(admin).edit(stops[1], ({ invoices: [invoice] }) => ({
    invoices: [{ ...invoice, totalValue: '1250.51', remark: 'Fragile' }],
  }));
  await check([]);
  expect(loadStateOf(await readTrip(trip))).toMatchObject({
    loaded: [{ invoice: { number: '1003' } }, { invoice: { number: '1002' } }],
    unchecked: [{ invoice: { number: '1001' } }],
  });
});
