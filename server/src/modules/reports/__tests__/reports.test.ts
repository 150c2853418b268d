import { assignShipper } from '@haulnote/contract/invoices/invoice.route';
import { exportTrips } from '@haulnote/contract/planning/planning.route';
import { REPORT_FIGURES, valueOf } from '@haulnote/contract/reports/figure.rule';
import {
  exportReport,
  getReport,
  listReportEntries,
} from '@haulnote/contract/reports/report.route';
import { NOBODY, SEVERAL_SHIPPERS } from '@haulnote/contract/reports/report.schema';
import { settle } from '@haulnote/contract/settlement/settlement.rule';
import { describe, expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { deliverOctober, stopWith } from '../../../../../test/support/delivered-month';
import { FOODS } from '../../../../../test/support/shippers';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { db } = server.services;

const reportOf = async ({ admin }, query = {}) => (await admin.call(getReport, { query })).report;
const totalOf = async (carrier, query?) => (await reportOf(carrier, query)).total.sums;
const figuresOf = sums => REPORT_FIGURES.map(figure => valueOf(figure, sums));
const linesOf = async response => (await (await response).text()).trim().split('\r\n');

// Every figure here was added up on paper from `deliverOctober`.
describe('October', async () => {
  const carrier = await createCarrier(server, { timeZone: 'Europe/Madrid' });
  const { bia, caio, truck, shared } = await deliverOctober(carrier);
  const october = { from: '2026-10-01', to: '2026-10-31', sort: 'name', order: 'asc' };
  const tableBy = async by =>
    (await reportOf(carrier, { ...october, by })).rows.map(row => [
      row.name ?? row.id,
      ...figuresOf(row.sums),
    ]);

  test('a delivery is its own driver’s, and a trip is shared among its visits', async () => {
    expect(await tableBy('driver')).toEqual([
      ['Bia Prado', 3, 66.7, 100, 0, 20, 220, 6.11, 0.98, 54],
      ['Caio Teles', 3, 0, 33.3, 1300, 25, 180, 7.5, 0.8, 144],
    ]);
    const query = { ...october, set: 'endedTrips', row: bia.id };
    expect((await carrier.admin.call(listReportEntries, { query })).rows).toMatchObject([
      { tripCode: 'SHARED', sums: { metres: 120_000, costCents: 9600 } },
      { tripCode: 'NIGHT', sums: { metres: 100_000, costCents: 12_000 } },
    ]);
  });

  test('a stop of several shippers has a row of its own, and its return is its own shipper’s', async () => {
    expect(await tableBy('shipper')).toEqual([
      ['Alimentos Serra Azul', 3, 100, 66.7, null, 20, 160, 5.71, 1.05, 56],
      ['Eletro Sul', 2, 0, 50, 1300, 10, 180, 7.5, 0.8, 144],
      [SEVERAL_SHIPPERS, 1, 0, 100, 0, 40, 60, 7.5, 0.8, 48],
    ]);
  });

  test('km per litre is the settlement’s', async () => {
    const { rows } = await reportOf(carrier, {
      ...october,
      by: 'vehicle',
      sort: 'kmPerLitre',
      order: 'desc',
    });
    const { kmPerLitre } = settle(await carrier.readTrip(shared), caio.id, 'BRL');
    expect([rows[0].id, valueOf('kmPerLitre', rows[0].sums)]).toEqual([
      truck.id,
      Number(kmPerLitre),
    ]);
  });

  test('the table and the trips export', async () => {
    const table = await linesOf(carrier.admin.fetch(exportReport, { query: october }));
    expect(table[0]).toContain(
      'Name,From,To,Deliveries,"Deliveries, previous period",On time and in full (%)',
    );
    expect(table.at(-1)).toContain(
      'Total,2026-10-01,2026-10-31,6,1,50,100,66.7,100,1300.00,0.00,22,30,400,0,6.67,,0.90,,72.00,,60,360.00',
    );
    const trips = await linesOf(
      carrier.admin.fetch(exportTrips, { query: { vehicleId: truck.id } }),
    );
    expect(trips.slice(1)).toEqual([
      'SHARED,Finished,Caio Teles,TRK2B22,2026-10-24 23:00:00,2026-10-24 23:00:00,2026-10-25 06:00:00,5000,5300,300,4,4,0,',
    ]);
    const [headers] = await linesOf(
      carrier.admin.fetch(exportTrips, { query: { language: 'pt' } }),
    );
    expect(headers).toMatch(/Saída prevista.*Hodômetro inicial.Hodômetro final/);
  });

  test('another time zone or currency counts everything again', async () => {
    await db
      .updateTable('companies')
      .set({ timeZone: 'America/Sao_Paulo', currency: 'USD' })
      .where('id', '=', carrier.companyId)
      .execute();
    expect(await totalOf(carrier, october)).toMatchObject({
      metres: 300_000,
      costCents: 2500,
      foreignExpenses: 2,
    });
  });
});

test('a note that is set aside counts for nothing, and a redelivery is no first attempt', async () => {
  const carrier = await createCarrier(server);
  const { driver, admin } = carrier;
  const trip = await carrier.addTrip();
  const [mistaken, short] = trip.deliveries;
  await driver.start(trip);
  const mistake = await driver.note(mistaken);
  expect(await totalOf(carrier)).toMatchObject({ deliveries: 1, returnedCents: 125_050 });
  await stopActions(admin).reopen(mistaken, mistake, 'Wrong stop');
  expect(await totalOf(carrier)).toMatchObject({ deliveries: 0, returns: 0, unendedTrips: 1 });
  await driver.deliver(mistaken);
  const items = [{ id: short.invoices[0].items[0].id, deliveredQuantity: '4' }];
  await driver.deliver(short, { outcome: 'partial', occurrenceCode: '03', items });
  await driver.end(trip);

  const closing = closingActions(admin, trip);
  await closing.receiveTheRest();
  await closing.send('1002', 'out_again');
  const again = await db
    .selectFrom('deliveries')
    .select(['id', 'tripId'])
    .where('companyId', '=', carrier.companyId)
    .where('status', '=', 'pending')
    .execute();
  const next = await carrier.addTrip({ stops: 0 });
  await stopActions(admin).move(again, { tripId: next.id });
  await driver.start(next);
  await driver.note((await carrier.readTrip(next)).deliveries[0]);
  // What came back the second time was only the rest of the invoice, whose value nobody knows.
  expect(await totalOf(carrier)).toMatchObject({
    deliveries: 3,
    firstVisits: 2,
    firstSuccesses: 2,
    returns: 2,
    partialReturns: 2,
    returnedCents: 0,
  });
});

test('a receipt that arrives late makes the vehicle’s next trip count towards km per litre', async () => {
  const carrier = await createCarrier(server);
  const trips = [await carrier.addTrip({ stops: 0 }), await carrier.addTrip({ stops: 0 })];
  for (const trip of trips) {
    await carrier.driver.start(trip);
    await carrier.driver.end(trip);
  }
  expect(valueOf('kmPerLitre', await totalOf(carrier))).toBeNull();
  await carrier.driver.spend(trips[0], { category: 'fuel', litres: '20', odometer: 12_010 });
  expect(valueOf('kmPerLitre', await totalOf(carrier))).toBe(8);
});

test('naming an invoice’s shipper moves its delivery to that shipper', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({
    deliveries: [stopWith(1, [[null, '10']]), stopWith(2, [[FOODS, '10']])],
  });
  await carrier.driver.start(trip);
  await carrier.driver.note(trip.deliveries[0]);
  const rowsOf = async () => (await reportOf(carrier, { by: 'shipper' })).rows;
  expect(await rowsOf()).toMatchObject([{ id: NOBODY }]);
  const shipper = await db
    .selectFrom('shippers')
    .select('id')
    .where('companyId', '=', carrier.companyId)
    .executeTakeFirst();
  await carrier.admin.call(assignShipper, { body: { shipperId: shipper.id, match: {} } });
  expect(await rowsOf()).toMatchObject([{ name: FOODS.name, sums: { deliveries: 1, returns: 1 } }]);
});

test('rows and what is behind them come a page at a time, and an endless period is refused', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 52 });
  await carrier.driver.start(trip);
  for (const stop of trip.deliveries) await carrier.driver.note(stop);
  const first = await reportOf(carrier, { by: 'customer' });
  const second = await reportOf(carrier, { by: 'customer', after: first.next });
  expect([new Set([...first.rows, ...second.rows].map(row => row.name)).size, second.next]).toEqual(
    [52, null],
  );

  const { next: after } = await carrier.admin.call(listReportEntries);
  const { rows } = await carrier.admin.call(listReportEntries, { query: { after } });
  expect(rows.map(row => row.visit.customerName)).toEqual(['Customer 2', 'Customer 1']);
  expect(
    (await carrier.admin.attempt(getReport, { query: { from: '2001-01-01' } })).body.fields,
  ).toEqual({ from: 'invalid' });
});
