import { randomUUID } from 'node:crypto';
import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { listErpChanges } from '@haulnote/contract/erp/erp.route';
import { findErpInvoices, withdrawErpInvoice } from '@haulnote/contract/erp/erp-invoice.route';
import { reversed, stillApplicable } from '@haulnote/contract/planner/draft.rule';
import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { listTrips } from '@haulnote/contract/trips/trip.route';
import { updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { closingActions } from '../../../../../test/support/closing-actions';
import { rowOf } from '../../../../../test/support/import-files';
import { createImporter, numbersOf } from '../../../../../test/support/importer';
import { atPlanTime, DEPOT, plannerOf, stopWeighing } from '../../../../../test/support/planner';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const CHANGED = { status: 409, body: { code: 'plan_changed' } };

const waitingRow = (n, kg) => rowOf(n, { Trip: '', Plate: '', Weight: kg });

const morning = async () => {
  const office = await createImporter(server);
  const planner = plannerOf(server, office);
  await office.admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const key = await office.admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${key.secret}` });
  const invoice = async number =>
    (await erp.call(findErpInvoices, { query: { number } })).invoices[0];
  const saveTheRest = async edits => {
    const present = { ...(await planner.plan()), stops: await planner.stops() };
    return (await planner.save(stillApplicable(edits, present))).status;
  };
  const withdraw = async number => erp.call(withdrawErpInvoice, { params: await invoice(number) });
  return { ...office, planner, erp, invoice, withdraw, saveTheRest };
};

test('a draft is unseen by the phone and the ERP, follows a corrected file, and goes out once', async () => {
  const { planner, importRows, driver, erp, invoice, vehicle, trips } = await morning();
  await importRows(waitingRow(1, 100), waitingRow(2, 200));
  const undrafted = await invoice('1001');
  const ids = (await planner.stops()).map(({ id }) => id);
  await planner.move(ids, vehicle);
  expect(await driver.call(listTrips)).toEqual([]);
  expect((await erp.call(listErpChanges, { query: {} })).trips).toEqual([]);
  expect(await invoice('1001')).toEqual(undrafted);

  const seenUncorrected = await planner.readRelease();
  await importRows(waitingRow(1, 100), waitingRow(2, 250));
  expect(await planner.stops()).toMatchObject([{ grams: 100_000 }, { grams: 250_000 }]);
  expect((await planner.plan()).editedStopIds).toEqual([ids[1]]);
  expect(await planner.release(seenUncorrected)).toMatchObject(CHANGED);

  const seen = await planner.readRelease();
  const answers = await Promise.all(
    [seen, { ...seen, requestId: randomUUID() }].map(planner.release),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  await importRows(waitingRow(1, 100), waitingRow(2, 250));
  expect((await trips()).map(numbersOf)).toEqual([['1001', '1002']]);
  expect(await planner.stops()).toEqual([]);
  expect(await driver.call(listTrips)).toHaveLength(1);
});

test('the rest of a suggestion is accepted and undone after an invoice is withdrawn or a vehicle retired', async () => {
  const { planner, importRows, admin, addVehicle, withdraw, saveTheRest } = await morning();
  await addVehicle('RIO3B19');
  await importRows(...[1, 2, 3, 4, 5, 6].map(n => waitingRow(n, 500)));
  const numberOf = new Map((await planner.stops()).map(stop => [stop.id, stop.invoiceNumbers[0]]));
  const { edits } = await planner.suggest();
  const [first, second, third] = edits[0].to.stops.map(({ id }) => id);

  await withdraw(numberOf.get(first));
  await admin.call(updateVehicle, {
    params: { id: edits[1].vehicleId },
    body: { from: { active: true }, to: { active: false } },
  });
  expect(await planner.save(edits)).toMatchObject(CHANGED);
  expect(await saveTheRest(edits)).toBe(200);
  expect(await planner.draftedIds()).toEqual([second, third]);

  await withdraw(numberOf.get(second));
  expect(await saveTheRest(reversed(edits))).toBe(200);
  expect(await planner.draftedIds()).toEqual([]);
  expect(await planner.stops()).toHaveLength(4);
});

test('a stop that came back goes out again in the same hours, with the goods that were refused', async () => {
  const { planner, admin, driver, addTrip, readTrip, auditOf } = await morning();
  const missed = { from: '2025-03-10T12:00:00.000Z', to: '2025-03-10T14:00:00.000Z' };
  const earlier = await addTrip({
    deliveries: [1, 2].map(n => stopWeighing(n, 10, { window: missed })),
  });
  const [refused, unvisited] = earlier.deliveries;
  await driver.start(earlier);
  await driver.note(refused);
  await driver.end(earlier, { knownDeliveryIds: [refused.id] });
  const closing = closingActions(admin, earlier);
  await closing.receiveTheRest();
  await closing.send('1001', 'out_again');

  const { edits, leftOut } = await planner.suggest();
  expect(leftOut).toEqual([]);
  await planner.save(edits);
  expect((await planner.stops()).filter(stop => stop.isWindowRenewed)).toMatchObject([
    { id: unvisited.id },
  ]);
  const [released] = (await planner.release(await planner.readRelease())).body.trips;
  const trip = await readTrip(released);
  expect(numbersOf(trip).sort()).toEqual(['1001', '1002']);
  const window = { from: atPlanTime('09:00'), to: atPlanTime('11:00') };
  expect(trip.deliveries.find(({ id }) => id === unvisited.id)).toMatchObject({ window });
  expect(JSON.stringify(await auditOf(unvisited))).toContain(missed.to);

  await driver.start(trip, { odometer: 12_100 });
  const { situation } = await admin.call(getTripSituation, { params: trip });
  expect(situation.stops).toMatchObject([{ lateMinutes: 0 }, { lateMinutes: 0 }]);
});
