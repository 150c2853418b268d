import { getExpense, reviewExpense, totalExpenses } from '@haulnote/contract/expenses/review.route';
import {
  ENTRY_SETS,
  REPORT_FIGURES,
  sizeOf,
  valueOf,
} from '@haulnote/contract/reports/figure.rule';
import {
  exportReport,
  getReport,
  listReportEntries,
} from '@haulnote/contract/reports/report.route';
import { settle } from '@haulnote/contract/settlement/settlement.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { editOf } from '../../../../../test/support/edits';
import { officeActions } from '../../../../../test/support/office-actions';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test('a report that has been read follows each later correction, with its rows and its export', async () => {
  const { admin, driver, companyId, addTrip, readTrip } = await createCarrier(server);
  const sums = async () => (await admin.call(getReport)).report.total.sums;
  const figures = async () => {
    const total = await sums();
    return Object.fromEntries(REPORT_FIGURES.map(figure => [figure, valueOf(figure, total)]));
  };
  const trip = await addTrip();
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0]);
  await driver.note(trip.deliveries[1]);
  const fuel = { category: 'fuel', litres: '10', amount: '60.00', odometer: 12_010 };
  await driver.spend(trip, fuel);
  const doubtful = await driver.spend(trip, { ...fuel, litres: '30', amount: '180.00' });
  await driver.end(trip);
  expect(await figures()).toMatchObject({
    distance: 80,
    kmPerLitre: 2,
    costPerKm: 3,
    costPerDelivery: 240,
  });

  await officeActions(admin.call).correct(await readTrip(trip), { endOdometer: 12_120 });
  const rejection = { reviewStatus: 'rejected', reviewComment: 'Another vehicle' };
  await admin.call(
    reviewExpense,
    editOf(await admin.call(getExpense, { params: doubtful }), rejection),
  );
  expect(await figures()).toMatchObject({
    distance: 120,
    kmPerLitre: 12,
    costPerKm: 0.5,
    costPerDelivery: 60,
  });
  expect(await admin.call(totalExpenses)).toMatchObject([{ total: '60.00' }]);
  expect(settle(await readTrip(trip), driver.id, 'BRL')).toMatchObject({
    kmPerLitre: '12.00',
    accounts: [{ costPerKm: '0.50' }],
  });

  const closing = closingActions(admin, trip);
  await closing.receiveTheRest();
  await closing.send('1002', 'out_again');
  const again = await server.services.db
    .selectFrom('deliveries')
    .select(['id', 'tripId'])
    .where(eb => eb.and({ companyId, status: 'pending' }))
    .execute();
  const next = await addTrip({ stops: 0 });
  await stopActions(admin).move(again, { tripId: next.id });
  await driver.start(next, { odometer: 12_120 });
  await driver.deliver((await readTrip(next)).deliveries[0]);
  await driver.end(next, { odometer: 12_150 });
  expect(await figures()).toEqual({
    deliveries: 3,
    onTimeInFull: null,
    firstAttempt: 50,
    returnedValue: 1250.5,
    timeAtStop: null,
    distance: 150,
    kmPerLitre: 15,
    costPerKm: 0.4,
    costPerDelivery: 30,
  });

  const total = await sums();
  for (const set of Object.keys(ENTRY_SETS)) {
    const { rows } = await admin.call(listReportEntries, { query: { set } });
    expect(rows, set).toHaveLength(sizeOf(set, total));
  }
  expect(await (await admin.fetch(exportReport)).text()).toContain(
    ',3,0,,,50,,1250.50,0.00,,,150,0,15,,0.40,,30.00,,10,60.00,',
  );
});
