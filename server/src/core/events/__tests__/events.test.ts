import { randomUUID } from 'node:crypto';
import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { moveStops, reopenStop } from '@haulnote/contract/planning/stop.route';
import { expect, onTestFinished, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { now } from '../../../../../test/support/records';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { transact } from '../../transaction';

const server = await serverForSuite();

const eventsWhere = (column, value) =>
  server.services.db
    .selectFrom('events')
    .selectAll()
    .where(column, '=', value)
    .orderBy('id')
    .execute();

test('a trip’s events tell who did what, to which stops and why, and only the office’s are audited', async () => {
  const { admin, driver, addTrip } = await createCarrier(server);
  const trip = await addTrip({ stops: 40 });
  const [stop] = trip.deliveries;
  const note = { id: randomUUID(), createdAt: now() };
  await driver.start(trip);
  await Promise.all([driver.note(stop, note), driver.note(stop, note)]);
  await admin.call(reopenStop, { params: stop, body: { noteId: note.id, reason: 'Wrong shop' } });

  const { revision } = trip;
  const ofStop = { stopIds: [stop.id] };
  expect(await eventsWhere('tripId', trip.id)).toMatchObject([
    {
      type: 'stops.added',
      tripRevision: revision,
      stopIds: trip.deliveries.map(({ id }) => id),
    },
    { type: 'start.recorded', tripRevision: revision + 1, actorId: driver.id },
    { type: 'deviation.raised', changes: { kind: { to: 'refused' } } },
    { type: 'note.recorded', tripRevision: revision + 2, subjectId: note.id, ...ofStop },
    {
      type: 'stop.reopened',
      tripRevision: revision + 3,
      actorName: admin.name,
      changes: { reason: { from: null, to: 'Wrong shop' } },
      ...ofStop,
    },
  ]);
  expect((await admin.call(listAuditEntries)).rows).toMatchObject([{ action: 'stop.reopened' }]);
  expect((await admin.call(listAuditEntries, { query: { q: driver.name } })).rows).toEqual([]);
});

test('a moved stop is told to both trips, their phones and the Tower, with its details stored once', async () => {
  const { admin, driver, addDriver, addTrip } = await createCarrier(server);
  const other = await addDriver();
  const [from, to] = [await addTrip({ stops: 1 }), await addTrip({ driverId: other.id })];
  const [stop] = from.deliveries;
  const sockets = await Promise.all(
    [driver, other, admin].map(as => connectSocket(server.url, as)),
  );
  onTestFinished(() => sockets.forEach(socket => socket.close()));
  await admin.call(moveStops, { body: { stops: [stop], to: { tripId: to.id } } });

  const [original, repeat] = await eventsWhere('subjectId', stop.id);
  expect(original).toMatchObject({
    tripId: to.id,
    tripRevision: to.revision + 1,
    changes: { trip: { from: from.code, to: to.code } },
  });
  expect(repeat).toMatchObject({
    originalId: original.id,
    type: 'stop.moved',
    tripId: from.id,
    tripRevision: from.revision + 1,
    stopIds: [stop.id],
    isAudited: false,
  });
  expect([repeat.actorName, repeat.subjectLabel, repeat.changes]).toEqual(['', '', {}]);
  const topics = ['trips', `trip:${from.id}`, `trip:${to.id}`, 'returned-stops', 'audit'];
  await expect
    .poll(() => sockets.map(({ heard }) => heard))
    .toEqual([
      [['trip:changed', { id: from.id }]],
      [['trip:changed', { id: to.id }]],
      [['changed', expect.arrayContaining(topics)]],
    ]);
});

test('two drivers who have swapped stops record them at once without a deadlock', async () => {
  const { admin, driver, addDriver, addTrip, readTrip } = await createCarrier(server);
  const drivers = [driver, await addDriver()];
  const trips = [
    await addTrip({ stops: 12 }),
    await addTrip({ stops: 12, driverId: drivers[1].id }),
  ];
  for (const [index, trip] of trips.entries()) {
    await admin.call(moveStops, {
      body: { stops: trips[1 - index].deliveries, to: { tripId: trip.id } },
    });
    await drivers[index].start(trip);
  }
  const swapped = await Promise.all(trips.map(readTrip));
  await Promise.all(
    swapped.map(async ({ deliveries }, index) => {
      for (const stop of deliveries) await drivers[index].note(stop);
    }),
  );
  for (const { id } of trips) {
    const events = await eventsWhere('tripId', id);
    expect(events.filter(({ type }) => type === 'note.recorded')).toHaveLength(24);
  }
});

test('a change that fails leaves no event and no revision', async () => {
  const { companyId, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip();
  const before = await eventsWhere('tripId', trip.id);
  const failing = transact(server.services, { companyId }, async tx => {
    tx.record({ type: 'trip.updated', subjectId: trip.id, tripId: trip.id });
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await eventsWhere('tripId', trip.id)).toEqual(before);
  expect((await readTrip(trip)).revision).toBe(trip.revision);
});
