import { randomUUID } from 'node:crypto';
import { createNote, handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { expect, test } from 'vitest';
import { drawSignature } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { noteBody, now, plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTrip = async (plan = {}) => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip(plan);
  await carrier.driver.start(trip);
  const stops = async () => (await carrier.readTrip(trip)).deliveries;
  return { ...carrier, trip, stops, stop: trip.deliveries[0] };
};

test('of two racing notes for one stop, one stands and the other is kept and flagged', async () => {
  const { driver, stop, stops, deviations } = await onTrip();
  await Promise.all([driver.deliver(stop), driver.deliver(stop)]);
  expect((await stops())[0].notes.map(({ flag }) => flag)).toEqual([null, 'duplicate_note']);
  expect(await deviations()).toMatchObject([{ kind: 'duplicate_note' }]);
});

test('distance is flagged only beyond 500 m, no location always, and a stop with no pin never', async () => {
  const { driver, trip, deviations } = await onTrip({
    deliveries: [1, 2, 3].map(plannedStop).concat({ ...plannedStop(4), lat: null, lng: null }),
  });
  const [edge, far, blind, unpinned] = trip.deliveries;
  const north = ({ lat }, metres) => ({ lat: lat + metres / 111_319.5 });
  await driver.deliver(edge, north(edge, 500));
  await driver.deliver(far, north(far, 501));
  await driver.deliver(blind, { lat: null, lng: null });
  await driver.deliver(unpinned, { lat: 10, lng: 10 });
  expect(await deviations()).toMatchObject([
    { kind: 'far_from_pin', deliveryId: far.id, figure: '501' },
    { kind: 'no_location', deliveryId: blind.id },
  ]);
});

test('a receiver who appears after a failed attempt can still be served, and both notes are kept', async () => {
  const { driver, stop, stops } = await onTrip();
  await driver.note(stop, { outcome: 'attempted', occurrenceCode: '46' });
  expect((await stops())[0].status).toBe('pending');
  await driver.deliver(stop);
  expect((await stops())[0]).toMatchObject({
    status: 'delivered',
    customer: { lastReceiverName: 'Ana Conceição' },
    notes: [
      { outcome: 'attempted', flag: null },
      { outcome: 'delivered', flag: null },
    ],
  });
});

test('only an attempted stop can be handed back, and a later note for it is kept and flagged', async () => {
  const { driver, trip, stop, stops } = await onTrip({ stops: 1 });
  const handBack = () =>
    driver.attempt(handBackDelivery, {
      params: stop,
      body: { id: randomUUID(), tripId: trip.id, at: now() },
    });
  expect((await handBack()).body.code).toBe('attempt_required');
  await driver.note(stop, { outcome: 'attempted', occurrenceCode: '21' });
  expect((await handBack()).status).toBe(200);
  await driver.end(trip);
  expect(await driver.deliver(stop)).toMatchObject({ flag: 'after_removal' });
  expect(await stops()).toMatchObject([{ tripId: null, status: 'pending', notes: [{}, {}] }]);
});

test('a signature does not count as the photo that an occurrence needs', async () => {
  const { driver, stop } = await onTrip();
  const key = await driver.upload(await drawSignature(1));
  const body = noteBody(stop, {
    occurrenceCode: '78',
    signatureKey: key,
    attachments: [{ id: key, kind: 'photo', storageKey: key }],
  });
  expect((await driver.attempt(createNote, { body })).body.fields).toEqual({
    attachments: 'photo_required',
  });
});

test('a note cannot borrow another driver’s media or id', async () => {
  const { driver, addDriver, stop } = await onTrip();
  const other = await addDriver();
  const borrowed = noteBody(stop, { signatureKey: await other.upload(await drawSignature(2)) });
  expect((await driver.attempt(createNote, { body: borrowed })).body.fields).toEqual({
    signatureKey: 'unknown',
  });
  const body = noteBody(stop);
  await driver.call(createNote, { body });
  expect((await other.attempt(createNote, { body })).body.code).toBe('id_reused');
});

test('NUL and half an emoji are dropped, and the rest of the text is stored', async () => {
  const { driver, stop, stops } = await onTrip();
  await driver.note(stop, { text: 'Por\0tão \ud83d fechado 🚚' });
  expect((await stops())[0].notes[0].text).toBe('Portão  fechado 🚚');
});
