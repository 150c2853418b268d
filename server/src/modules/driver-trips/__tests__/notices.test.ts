import { randomUUID } from 'node:crypto';
import { handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { editTrip } from '@haulnote/contract/planning/planning.route';
import { makeNoteStand } from '@haulnote/contract/planning/stop.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { now } from '../../../../../test/support/records';
import { stopActions, withMoreRice } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const runningTrip = async (stops: number) => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops });
  await carrier.driver.start(trip);
  const noticesOf = async (driver = carrier.driver, of = trip) =>
    (await driver.call(getTrip, { params: of })).notices;
  const told = async (...whose) =>
    (await noticesOf(...whose)).map(({ kind, customerName, reason }) => [
      kind,
      customerName,
      reason,
    ]);
  return { ...carrier, office: stopActions(carrier.admin), trip, noticesOf, told };
};

test('each change by the office is one notice with its reason, and the driver’s own work is none', async () => {
  const { office, driver, trip, told } = await runningTrip(5);
  const [edited, dropped, removed, reopened, handedBack] = trip.deliveries;
  const note = await driver.deliver(reopened);
  await driver.note(handedBack, { outcome: 'attempted', occurrenceCode: '21' });
  const body = { id: randomUUID(), tripId: trip.id, at: now() };
  await driver.call(handBackDelivery, { params: handedBack, body });
  expect(await told()).toEqual([]);

  await office.edit(edited, () => ({ addressText: 'Rua Nova, 1' }), 'Wrong door');
  await office.add(trip, 9, 'Urgent');
  await office.move([dropped], 'dropped', 'Order cancelled');
  await office.move([removed], 'returned');
  await office.reopen(reopened, note, 'Signed at the wrong shop');
  expect(await told()).toEqual([
    ['edited', 'Customer 1', 'Wrong door'],
    ['added', 'Customer 9', 'Urgent'],
    ['dropped', 'Customer 2', 'Order cancelled'],
    ['moved', 'Customer 3', null],
    ['reopened', 'Customer 4', 'Signed at the wrong shop'],
  ]);
});

test('each edit carries the revision that it replaced', async () => {
  const { office, trip, noticesOf } = await runningTrip(1);
  const [stop] = trip.deliveries;
  for (const addressText of ['Rua Nova, 1', 'Rua Nova, 2'])
    await office.edit(stop, () => ({ addressText }));
  expect((await noticesOf()).map(({ before }) => before.addressText)).toEqual([
    stop.addressText,
    'Rua Nova, 1',
  ]);
});

test('both drivers hear of a move, and the first hears nothing of the stop afterwards', async () => {
  const { office, trip, told, addDriver, addTrip } = await runningTrip(2);
  const colleague = await addDriver();
  const other = await addTrip({ stops: 0, driverId: colleague.id });
  const [stop] = trip.deliveries;
  await office.move([stop], { tripId: other.id }, 'Closer to you');
  await office.edit(stop, () => ({ addressText: 'Rua Nova, 1' }));
  expect(await told(colleague, other)).toEqual([
    ['added', 'Customer 1', 'Closer to you'],
    ['edited', 'Customer 1', null],
  ]);

  await office.move([{ ...stop, tripId: other.id }], 'dropped');
  expect(await told()).toEqual([['moved', 'Customer 1', 'Closer to you']]);
});

test('goods that a note did not cover are told as a rest', async () => {
  const { office, driver, trip, told } = await runningTrip(1);
  const [stop] = trip.deliveries;
  await office.edit(stop, withMoreRice);
  await driver.deliver(stop, { seenEditedAt: null });
  expect(await told()).toEqual([['rest', 'Customer 1', null]]);
});

test('a rest tells the reasons of the edits that the driver missed, and of no other', async () => {
  const { office, driver, trip, told } = await runningTrip(2);
  const [stop, other] = trip.deliveries;
  await office.edit(stop, () => ({ addressText: 'Rua Nova, 1' }), 'Wrong door');
  const [seen] = (await driver.call(getTrip, { params: trip })).deliveries;
  await office.edit(stop, withMoreRice, 'They ordered more');
  await office.edit(other, () => ({ addressText: 'Rua Nova, 2' }), 'They moved');
  await office.edit(stop, () => ({ instructions: 'Back door' }), 'The front is shut');
  await driver.deliver(stop, { seenEditedAt: seen.editedAt });
  expect(await told()).toEqual([
    ['edited', 'Customer 2', 'They moved'],
    ['rest', 'Customer 1', 'They ordered more · The front is shut'],
  ]);
});

test('a driver who ended the trip before hearing of a rest is told of it all the same', async () => {
  const { office, driver, trip, told } = await runningTrip(1);
  const [stop] = trip.deliveries;
  await office.edit(stop, withMoreRice, 'They ordered more');
  await driver.deliver(stop, { seenEditedAt: null });
  await driver.end(trip, { knownDeliveryIds: [stop.id] });
  expect(await told()).toEqual([['rest_returned', 'Customer 1', 'They ordered more']]);
});

test('to a driver who takes a trip over, earlier changes are planning and a note made to stand is not', async () => {
  const { office, admin, driver, trip, noticesOf, addDriver } = await runningTrip(1);
  const [stop] = trip.deliveries;
  const successor = await addDriver();
  await office.add(trip, 9);
  await admin.call(editTrip, {
    params: trip,
    body: { from: trip, to: { driverId: successor.id } },
  });
  const { id: noteId } = await driver.deliver(stop);
  await admin.call(makeNoteStand, { params: stop, body: { noteId, reason: 'Shop confirms' } });
  expect(await noticesOf(successor)).toMatchObject([
    { kind: 'added', isPlanning: true },
    { kind: 'made_to_stand', isPlanning: false, reason: 'Shop confirms' },
  ]);
});
