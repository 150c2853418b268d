import { ENTRY_SETS, MEASURES, sizeOf } from '@haulnote/contract/reports/figure.rule';
import { getReport, listReportEntries } from '@haulnote/contract/reports/report.route';
import { GROUPINGS } from '@haulnote/contract/reports/report.schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { stopWith } from '../../../../../test/support/delivered-month';
import { ELECTRONICS, FOODS } from '../../../../../test/support/shippers';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const HOUR_MS = 3_600_000;
const money = cents => (cents / 100).toFixed(2);
const sum = numbers => numbers.reduce((total, number) => total + number, 0);
const addUp = rows =>
  Object.fromEntries(
    MEASURES.map(measure => [measure, sum(rows.map(({ sums }) => sums[measure]))]),
  );

const anyStop = fc.record({
  customer: fc.integer({ min: 1, max: 4 }),
  goods: fc.array(fc.tuple(fc.constantFrom(FOODS, ELECTRONICS, null), fc.nat(99_999)), {
    maxLength: 3,
  }),
  hasWindow: fc.boolean(),
  hasArrival: fc.boolean(),
  driver: fc.nat(1),
  story: fc.constantFrom(
    ['deliver'],
    ['refuse'],
    ['attempt', 'deliver'],
    ['reopen', 'deliver'],
    ['attempt', 'refuse'],
  ),
});

const anyTrip = fc.record({
  vehicle: fc.nat(1),
  stops: fc.array(anyStop, { maxLength: 4 }),
  km: fc.nat(499),
  expenses: fc.array(fc.record({ cents: fc.integer({ min: 1, max: 40_000 }), litres: fc.nat(3) }), {
    maxLength: 2,
  }),
  isCancelled: fc.constantFrom(false, false, false, true),
});

test('every grouping, the chart and the rows behind each figure have the same totals', async () => {
  const carrier = await createCarrier(server);
  const { admin, addTrip, changeTrip } = carrier;
  const drivers = [carrier.driver, await carrier.addDriver({ name: 'Bia Prado' })];
  const vehicles = [carrier.vehicle, await carrier.addVehicle('VAN1A11')];
  const expected = {
    visits: 0,
    deliveries: 0,
    returnedCents: 0,
    metres: 0,
    millilitres: 0,
    costCents: 0,
  };
  let clock = Date.now() - 28 * 24 * HOUR_MS;
  const later = () => new Date((clock += HOUR_MS)).toISOString();

  const visit = async (driver, stop, step, { goods, hasArrival }) => {
    const times = { arrivedAt: hasArrival ? later() : null, createdAt: later() };
    if (step === 'reopen') {
      const note = await driver.note(stop, times);
      await admin.call(getReport);
      return stopActions(admin).reopen(stop, note, 'Wrong stop');
    }
    expected.visits++;
    if (step === 'attempt')
      return driver.note(stop, { ...times, outcome: 'attempted', occurrenceCode: '05' });
    expected.deliveries++;
    if (step === 'deliver') return driver.deliver(stop, times);
    expected.returnedCents += sum(goods.map(([, cents]) => cents));
    return driver.note(stop, times);
  };

  const drive = async ({ vehicle, stops, km, expenses, isCancelled }) => {
    const at = later();
    const window = { from: at, to: new Date(clock + 4 * HOUR_MS).toISOString() };
    const deliveries = stops.map(({ customer, goods, hasWindow }) =>
      stopWith(
        customer,
        goods.map(([shipper, cents]) => [shipper, money(cents)]),
        hasWindow ? window : null,
      ),
    );
    const trip = await addTrip({ vehicleId: vehicles[vehicle].id, deliveries });
    await changeTrip(trip, { createdAt: at });
    let [driver] = drivers;
    await driver.start(trip, { at });
    for (const [index, plan] of stops.entries()) {
      driver = drivers[plan.driver];
      await changeTrip(trip, { driverId: driver.id });
      for (const step of plan.story) await visit(driver, trip.deliveries[index], step, plan);
    }
    for (const { cents, litres } of expenses)
      await driver.spend(trip, {
        amount: money(cents),
        ...(litres && { category: 'fuel', litres: String(litres), odometer: 12_000 }),
      });
    if (isCancelled) return changeTrip(trip, { status: 'cancelled' });
    expected.metres += km * 1000;
    expected.costCents += sum(expenses.map(({ cents }) => cents));
    expected.millilitres += sum(expenses.map(({ litres }) => litres * 1000));
    return driver.end(trip, { odometer: 12_000 + km, at: later() });
  };

  // Each trip joins the same history, so stored sums are checked as they are moved. That rules out shrinking.
  const sameTotals = fc.asyncProperty(anyTrip, async trip => {
    await drive(trip);
    for (const by of GROUPINGS) {
      const { report } = await admin.call(getReport, { query: { by } });
      expect(report.total.sums).toMatchObject(expected);
      expect(addUp(report.rows), by).toEqual(report.total.sums);
      expect(addUp(report.trend)).toEqual(report.total.sums);
    }
  });
  await fc.assert(sameTotals, { numRuns: 16, endOnFailure: true });

  const { trend } = (await admin.call(getReport)).report;
  const { day, sums } = trend.filter(each => each.sums.visits > 0)[1];
  for (const set of Object.keys(ENTRY_SETS)) {
    const { rows } = await admin.call(listReportEntries, { query: { from: day, to: day, set } });
    expect(sizeOf(set, addUp(rows)), set).toBe(sizeOf(set, sums));
  }
});
