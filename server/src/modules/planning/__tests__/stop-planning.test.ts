import { randomUUID } from 'node:crypto';
import { handBackDelivery } from '@haulnote/contract/deliveries/delivery.route';
import { editBetween } from '@haulnote/contract/core/edit.rule';
import {
  addStop,
  countReturnedStops,
  editStop,
  getStop,
  listStops,
  moveStops,
  reopenStop,
  reorderStop,
} from '@haulnote/contract/planning/stop.route';
import { pinOf, planOfStop } from '@haulnote/contract/planning/stop.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { now, plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async (stops = 3) => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops });
  await carrier.driver.start(trip);
  const { attempt, call } = carrier.admin;
  return {
    ...carrier,
    trip,
    read: stop => call(getStop, { params: stop }),
    add: (to, requestId = randomUUID()) =>
      attempt(addStop, {
        params: to,
        body: { ...plannedStop(900), pin: pinOf(plannedStop(900)), requestId },
      }),
    edit: (seen, changes) =>
      attempt(editStop, {
        params: seen,
        body: editBetween(planOfStop(seen), { ...planOfStop(seen), ...changes }),
      }),
    move: (seen, to) =>
      attempt(moveStops, { body: { stops: seen, to: to.id ? { tripId: to.id } : to } }),
    reopen: (stop, note) => attempt(reopenStop, { params: stop, body: { noteId: note.id } }),
    route: async of =>
      (await carrier.readTrip(of)).deliveries.map(
        ({ sequence, customer }) => `${sequence} ${customer.name}`,
      ),
  };
};

test('a stop joins the end of a running trip once, however often it is sent', async () => {
  const { trip, add, route } = await onTheRoad(1);
  const requestId = randomUUID();
  const [first, repeat] = await Promise.all([add(trip, requestId), add(trip, requestId)]);
  expect(repeat).toEqual(first);
  expect(await route(trip)).toEqual(['1 Customer 1', '2 Customer 900']);
});

test('neither a full trip nor a closed one takes another stop', async () => {
  const { trip, addTrip, changeTrip, add, move } = await onTheRoad(1);
  const full = await addTrip({ stops: 499 });
  const racing = await Promise.all([add(full), add(full)]);
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await move(trip.deliveries, full)).body.code).toBe('trip_full');
  await changeTrip(trip, { status: 'cancelled' });
  expect((await add(trip)).body.code).toBe('trip_closed');
  expect((await move([full.deliveries[0]], trip)).body.code).toBe('trip_closed');
});

test('an edit keeps item ids, and a count that names no revision lands on the one that it fits', async () => {
  const { trip, driver, edit, read } = await onTheRoad();
  const [stop, other] = trip.deliveries;
  const [rice] = stop.invoices[0].items;
  const borrowed = { ...other.invoices[0].items[0], description: 'Beans' };
  await edit(stop, {
    invoices: [{ ...stop.invoices[0], items: [borrowed, { ...rice, quantity: '8' }] }],
  });
  expect((await read(stop)).invoices[0].items).toMatchObject([
    { id: expect.not.stringMatching(borrowed.id), description: 'Beans' },
    { id: rice.id, quantity: '8' },
  ]);
  await driver.note(stop, { outcome: 'partial', items: [{ id: rice.id, deliveredQuantity: '9' }] });
  expect((await read(stop)).invoices[0].items).toMatchObject([
    { id: rice.id, quantity: '10', deliveredQuantity: '9' },
    { description: 'Cheese', deliveredQuantity: '2.5' },
  ]);
  expect((await read(other)).invoices).toEqual(other.invoices);
});

test('two operators’ edits of a stop merge, unless they dispute a field', async () => {
  const { trip, driver, edit, read } = await onTheRoad();
  const [stop] = trip.deliveries;
  await driver.note(stop, { outcome: 'attempted' });
  await edit(stop, { addressText: 'Rua A, 1' });
  await edit(stop, { pin: { lat: -22.5, lng: -42.5 }, customer: { name: 'Padaria Sol' } });
  expect((await edit(stop, { addressText: 'Rua B, 2', invoices: [] })).body.fields).toEqual({
    addressText: 'changed_meanwhile',
  });
  expect(await read(stop)).toMatchObject({
    addressText: 'Rua A, 1',
    lat: -22.5,
    customer: { name: 'Padaria Sol' },
    invoices: stop.invoices,
  });
});

test('two operators change different fields of one invoice, and both stand', async () => {
  const { trip, edit, read } = await onTheRoad(1);
  const [stop] = trip.deliveries;
  const change = fields => edit(stop, { invoices: [{ ...stop.invoices[0], ...fields }] });
  await change({ totalValue: '980.00' });
  await change({ volumes: 12 });
  expect((await change({ totalValue: '1.00' })).body.fields).toEqual({
    invoices: 'changed_meanwhile',
  });
  expect((await read(stop)).invoices).toMatchObject([{ totalValue: '980.00', volumes: 12 }]);
});

test('a pin without its minus signs is refused', async () => {
  const { trip, edit } = await onTheRoad(1);
  const refused = await edit(trip.deliveries[0], { pin: { lat: 22.9, lng: 42.8 } });
  expect(refused.body.fields).toEqual({ pin: 'pin_sign' });
});

test('a resolved stop is not edited, moved or renumbered', async () => {
  const { trip, admin, driver, edit, move, route } = await onTheRoad();
  const [first, resolved, last] = trip.deliveries;
  await driver.note(resolved);
  const toFront = stop =>
    admin.attempt(reorderStop, { params: stop, body: { tripId: trip.id, sequence: 1 } });
  const refused = [
    await edit(resolved, { invoices: [] }),
    await move([first, resolved], 'returned'),
    await toFront(resolved),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(Array(3).fill('stop_resolved'));
  await toFront(last);
  expect(await route(trip)).toEqual(['1 Customer 3', '2 Customer 2', '3 Customer 1']);
});

test('opposite moves both succeed, and only a trip yet to start is renumbered', async () => {
  const { trip, addTrip, driver, move, route, read } = await onTheRoad(2);
  const next = await addTrip({ deliveries: [plannedStop(7), plannedStop(8)] });
  const [stop] = trip.deliveries;
  await Promise.all([move([stop], next), move([next.deliveries[0]], trip)]);
  expect(await route(trip)).toEqual(['2 Customer 2', '3 Customer 7']);
  expect(await route(next)).toEqual(['1 Customer 8', '2 Customer 1']);

  expect((await move([stop], next)).status).toBe(200);
  expect((await move([stop], 'dropped')).body.code).toBe('stop_changed');
  await driver.note(stop);
  expect(await read(stop)).toMatchObject({ status: 'pending', notes: [{ flag: 'after_removal' }] });
});

test('a stop that was handed back can be dropped, restored and planned again, with its attempt', async () => {
  const { trip, addTrip, admin, driver, move, read } = await onTheRoad();
  const [{ id }] = trip.deliveries;
  await driver.note(trip.deliveries[0], { outcome: 'attempted' });
  await driver.call(handBackDelivery, {
    params: { id },
    body: { id: randomUUID(), tripId: trip.id, at: now() },
  });
  const listed = async status => (await admin.call(listStops, { query: { status } })).rows;
  const returned = await listed('returned');
  expect(returned).toMatchObject([
    { id, returnReason: 'handed_back', occurrenceLabel: expect.any(String) },
  ]);
  expect(await listed('pending')).toHaveLength(2);

  const [monday, tuesday] = [await addTrip(), await addTrip()];
  await move(returned, 'dropped');
  expect(await admin.call(countReturnedStops)).toEqual({ count: 0 });
  expect(await listed('dropped')).toMatchObject([{ id }]);
  expect((await move(returned, monday)).body.code).toBe('stop_changed');

  await move(returned, 'returned');
  expect(await admin.call(countReturnedStops)).toEqual({ count: 1 });
  const rivals = await Promise.all([move(returned, monday), move(returned, tuesday)]);
  expect(rivals.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await read({ id })).toMatchObject({
    sequence: 3,
    returnReason: null,
    notes: [{ outcome: 'attempted' }],
  });
});

test('a reopened stop keeps its note and can be recorded again', async () => {
  const { trip, driver, reopen, read } = await onTheRoad(1);
  const [stop] = trip.deliveries;
  const mistake = await driver.deliver(stop);
  await reopen(stop, mistake);
  expect(await read(stop)).toMatchObject({
    status: 'pending',
    tripId: trip.id,
    customer: { lastReceiverName: null },
    notes: [{ flag: 'reopened', signatureKey: expect.any(String) }],
  });

  const second = await driver.note(stop);
  expect(second.flag).toBeNull();
  expect((await reopen(stop, mistake)).body.code).toBe('stop_changed');

  await driver.end(trip);
  await reopen(stop, second);
  expect(await read(stop)).toMatchObject({
    tripId: null,
    returnReason: 'reopened',
    notes: [{ id: mistake.id }, { id: second.id }],
  });
});

test('another company’s stops and trips do not exist', async () => {
  const [ours, theirs] = await Promise.all([onTheRoad(1), onTheRoad(1)]);
  const answers = await Promise.all([
    ours.move(theirs.trip.deliveries, ours.trip),
    ours.move(ours.trip.deliveries, theirs.trip),
    ours.edit(theirs.trip.deliveries[0], { addressText: 'Rua A, 1' }),
    ours.add(theirs.trip),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
