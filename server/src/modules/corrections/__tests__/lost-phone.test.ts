import { randomUUID } from 'node:crypto';
import { getMedia } from '@haulnote/contract/media/media.route';
import {
  exportStops,
  getStop,
  listStops,
  makeNoteStand,
} from '@haulnote/contract/planning/stop.route';
import { getInvoiceProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { expect, test } from 'vitest';
import { drawCargoPhoto } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../../test/support/headless-phone';
import { officeActions, REASON } from '../../../../../test/support/office-actions';
import {
  endItem,
  expenseItem,
  journeyItem,
  noteItems,
  startCorrectionItem,
  startItem,
} from '../../../../../test/support/outbox-items';
import { openPdf } from '../../../../../test/support/pdf';
import { now, plannedStopWithInvoices } from '../../../../../test/support/records';
import { stopActions, withMoreRice } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const BY_OFFICE = { authorName: 'Olívia Ramos', reason: REASON };

const withTrip = async (plan = {}) => {
  const carrier = await createCarrier(server);
  const { admin } = carrier;
  return {
    ...carrier,
    trip: await carrier.addTrip(plan),
    office: officeActions(admin.call),
    scan: async (seed = 1) => admin.upload(await drawCargoPhoto(seed)),
    readStop: stop => admin.call(getStop, { params: stop }),
    printed: async (route, params) => openPdf(await admin.fetch(route, { params })),
  };
};

test('the office records a delivery by invoice and adds a stub, and all that shows them says so', async () => {
  const { admin, driver, office, trip, scan, readStop, printed } = await withTrip({
    deliveries: [plannedStopWithInvoices(1, 3)],
  });
  const [stop] = trip.deliveries;
  const [whole, short, refused] = stop.invoices;
  await driver.start(trip);
  const [stubKey, lateKey] = [await scan(1), await scan(2)];
  const note = {
    id: randomUUID(),
    createdAt: now(),
    outcome: 'partial',
    items: [{ id: short.items[0].id, deliveredQuantity: '7' }],
    invoices: [
      { id: whole.id, stubKey },
      { id: short.id, occurrenceCode: '04' },
      { id: refused.id, outcome: 'refused', occurrenceCode: '04' },
    ],
  };
  await office.record(stop, note);
  await office.record(stop, note);
  await office.end(trip, 12_090);
  await expect(office.attach(note, lateKey, [refused])).rejects.toThrow(/invoiceIds/);
  await office.attach(note, lateKey, [short]);

  expect(await readStop(stop)).toMatchObject({
    status: 'partial',
    invoices: [
      { outcome: 'delivered', stubKey },
      { outcome: 'partial', stubKey: lateKey, items: [{ deliveredQuantity: '7' }, {}] },
      { outcome: 'refused', occurrenceLabel: 'Order cancelled' },
    ],
    notes: [
      {
        driverId: driver.id,
        createdAt: note.createdAt,
        enteredByOffice: BY_OFFICE,
        additions: [{ enteredByOffice: BY_OFFICE }],
      },
    ],
  });
  expect((await admin.call(listStops)).rows).toMatchObject([
    { isEnteredByOffice: true, receiverName: 'Seu Jorge' },
  ]);
  const sheet = await admin.fetch(exportStops, { query: { format: 'csv' } });
  expect(await sheet.text()).toContain('Partial · Entered by the office');
  expect((await driver.fetch(getMedia, { params: { storageKey: lateKey } })).status).toBe(200);

  const forShipper = await printed(getInvoiceProof, short);
  expect(forShipper.text).toContain('Partial · Entered by the office');
  expect(forShipper.text).toContain('Signed stub of 2001 · Entered by the office (Olívia Ramos)');
  expect(forShipper.text).not.toContain(REASON);
  expect((await printed(getTripProof, trip)).text).toMatch(
    /End at 12,090 km entered by the office .*The phone was lost/,
  );
});

test.each([
  ['had sent its start', true],
  ['had sent nothing', false],
])('a lost phone that %s comes back, and all its records are kept', async (_, hasSentStart) => {
  const { admin, driver, office, trip, scan, readStop, readTrip, deviations } = await withTrip();
  const [entered, returned] = trip.deliveries;
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(hasSentStart);
  await phone.save(startItem(trip));
  if (hasSentStart) await phone.sync();
  phone.device.online.set(false);
  for (const stop of trip.deliveries)
    await phone.save(noteItems(trip, stop, { signature: await phone.photo() }));
  await phone.save(
    startCorrectionItem(trip, 11_990),
    expenseItem(trip),
    journeyItem(trip),
    endItem(trip),
  );

  const stubKey = await scan();
  await office.record(entered, { invoices: [{ id: entered.invoices[0].id, stubKey }] });
  await office.end(trip, 12_100, { start: { odometer: 12_005, at: now() } });
  expect(await readStop(returned)).toMatchObject({ tripId: null, returnReason: 'removed' });
  const expectedBack = server.services.db
    .selectFrom('invoiceReturns')
    .select('deliveryId')
    .where('tripId', '=', trip.id);
  expect(await expectedBack.execute()).toEqual([{ deliveryId: returned.id }]);

  phone.device.online.set(true);
  await phone.sync();
  expect(phone.pending).toEqual([]);
  const stored = await readTrip(trip);
  expect(stored).toMatchObject({
    status: 'finished',
    isEndedByOffice: true,
    departedCount: 1,
    startOdometer: hasSentStart ? 12_000 : 12_005,
    endOdometer: 12_100,
    vehicle: { lastOdometer: 12_100 },
    expenses: [{ flag: null }],
    journeyEvents: [{ flag: null }],
  });
  expect(
    stored.corrections.filter(({ kind }) => kind === 'kept').map(({ odometer }) => odometer),
  ).toEqual([...(hasSentStart ? [] : [12_000]), 11_990, 12_080]);

  const [, signed] = (await readStop(entered)).notes;
  await office.prefer(entered, signed);
  await office.prefer(entered, signed);
  const [late] = (await readStop(returned)).notes;
  await expect(office.record(returned)).rejects.toThrow(/late_note_unseen/);
  await admin.call(makeNoteStand, { params: returned, body: { noteId: late.id, reason: REASON } });
  expect(await readStop(entered)).toMatchObject({
    status: 'delivered',
    sequence: 1,
    invoices: [{ stubKey }],
    notes: [
      { flag: 'reopened', enteredByOffice: BY_OFFICE },
      { flag: null, signatureKey: expect.any(String), madeToStand: BY_OFFICE },
    ],
  });
  expect(await readTrip(trip)).toMatchObject({ resolvedCount: 2, departedCount: 0 });
  expect(await expectedBack.execute()).toEqual([]);
  expect((await deviations()).filter(({ closedAt }) => !closedAt)).toEqual([]);
});

test('a stop that moved on goes back to the trip of the driver who is named', async () => {
  const { admin, driver, office, trip, readStop, addDriver, addTrip } = await withTrip();
  const [stop] = trip.deliveries;
  const [bia, stranger] = [await addDriver(), await addDriver()];
  await driver.start(trip);
  await stopActions(admin).move([stop], {
    tripId: (await addTrip({ driverId: bia.id, stops: 0 })).id,
  });

  await expect(office.record(stop, { driverId: stranger.id })).rejects.toThrow(/never_had_stop/);
  await office.record(stop, { driverId: driver.id });
  expect(await readStop(stop)).toMatchObject({ tripId: trip.id, status: 'delivered' });
});

test('an invoice of which nothing was delivered is refused, not partial, and the office’s entry raises no deviation', async () => {
  const { driver, office, trip, readStop, deviations } = await withTrip({
    deliveries: [plannedStopWithInvoices(1, 2)],
  });
  const [stop] = trip.deliveries;
  const [short, untouched] = stop.invoices;
  await driver.start(trip);
  const none = ({ items }) => items.map(({ id }) => ({ id, deliveredQuantity: '0' }));
  const record = (outcome, items = [{ id: short.items[0].id, deliveredQuantity: '8' }]) =>
    office.record(stop, {
      outcome: 'partial',
      occurrenceCode: '04',
      items: [...items, ...none(untouched)],
      invoices: [{ id: untouched.id, outcome }],
    });

  await expect(record('partial')).rejects.toThrow(/invoices.0.outcome.*nothing_delivered/);
  await expect(record('refused', none(short))).rejects.toThrow(/nothing_delivered/);
  await record('refused');
  expect((await readStop(stop)).invoices).toMatchObject([
    { outcome: 'partial' },
    { outcome: 'refused' },
  ]);
  expect(await deviations()).toEqual([]);
});

test('what cannot be true, lacks a reason or rests on an old view is refused', async () => {
  const { admin, driver, office, trip } = await withTrip();
  const [stop, signed] = trip.deliveries;
  await expect(office.end(trip, 12_100)).rejects.toThrow(/trip_not_started/);
  await driver.start(trip);
  await driver.deliver(signed);

  await expect(office.record(stop, { reason: ' ' })).rejects.toThrow(/reason/);
  await expect(office.record(stop, { receiverName: null })).rejects.toThrow(/receiverName/);
  await expect(office.record(stop, { outcome: 'refused' })).rejects.toThrow(/occurrence_required/);
  await expect(office.record(stop, { createdAt: '2072-01-08T10:00:00Z' })).rejects.toThrow(
    /in_future/,
  );
  await expect(office.record(stop, { createdAt: '2019-01-08T10:00:00Z' })).rejects.toThrow(
    /before_trip_start/,
  );
  await expect(office.record(signed)).rejects.toThrow(/stop_resolved/);
  await expect(office.end(trip, 11_000)).rejects.toThrow(/odometer_below_start/);
  await stopActions(admin).edit(stop, withMoreRice);
  await expect(office.record(stop)).rejects.toThrow(/stop_changed/);
});
