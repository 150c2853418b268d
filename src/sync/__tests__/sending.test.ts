import { expect, onTestFinished, test } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import {
  chatItem,
  endItem,
  expenseItem,
  handBackItem,
  journeyItem,
  noteItems,
  startItem,
} from '../../../test/support/outbox-items';
import { selectActiveTrip } from '../../modules/catalog';
import { isFailed } from '../../store/outbox/item.rule';
import { dependantsOf } from '../../store/outbox/outbox.rule';
import { backoffMs } from '../engine.service';
import { RecordLocked } from '../outbox.service';

const onTrip = async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 1 });
  const phone = await openHeadlessPhone(server.url, driver);
  await phone.save(startItem(trip));
  await phone.sync();
  const count = line => phone.requests.filter(sent => sent === line).length;
  return { server, driver, trip, phone, count, stop: trip.deliveries[0] };
};

test('after five failed attempts an item shows as failed, and still goes up by itself', async () => {
  const { server, trip, phone } = await onTrip();
  server.spoil('POST /journey-events', { status: 500, times: 5 });
  await phone.save(journeyItem(trip));
  for (const attempts of [1, 2, 3, 4, 5]) {
    await expect.poll(() => phone.pending[0].attempts).toBe(attempts);
    expect(isFailed(phone.pending[0])).toBe(attempts === 5);
    phone.clock.advance(backoffMs(attempts));
  }
  await expect.poll(() => phone.pending).toEqual([]);
  expect([1, 2, 3, 99].map(backoffMs)).toEqual([2000, 4000, 8000, 3_600_000]);
  expect(phone.device.system.crashes).toEqual([
    {
      kind: 'sync_failed',
      code: 'server_error',
      recordKind: 'journey_event',
      recordId: expect.any(String),
    },
  ]);
});

test('no attempt is spent offline, and coming to the foreground clears a wait', async () => {
  const { server, trip, phone } = await onTrip();
  phone.device.online.set(false);
  await phone.save(journeyItem(trip));
  phone.clock.advance(60_000);
  await phone.sync();
  expect(phone.pending).toMatchObject([{ attempts: 0 }]);

  server.spoil('POST /journey-events', { status: 500 });
  phone.device.online.set(true);
  await expect.poll(() => phone.pending[0].attempts).toBe(1);
  phone.device.foreground.set(false);
  phone.device.foreground.set(true);
  await expect.poll(() => phone.pending).toEqual([]);
});

test.each([
  ['a portal’s page', 200, '<html>Welcome to the truck stop</html>'],
  ['a portal’s JSON', 200, '{"success":true}'],
  ['a redirect', 302, ''],
  ['a proxy’s 401', 401, 'Unauthorized'],
  ['a timeout', 408, '{"code":"timeout","message":""}'],
  ['a rate limit', 429, '{"code":"rate_limited","message":""}'],
])('%s is a passing fault, for writes and reads', async (_, status, text) => {
  const { trip, phone } = await onTrip();
  phone.wire = async () => ({ status, text });
  await phone.save(journeyItem(trip));
  await phone.sync();
  expect(phone.pending).toMatchObject([{ state: 'queued' }]);
  expect(selectActiveTrip(phone.state).id).toBe(trip.id);
});

test('an expired token is refreshed once for all waiting requests, even if that reply is lost', async () => {
  const { server, trip, phone, count, stop } = await onTrip();
  const items = noteItems(trip, stop, {
    photos: [await phone.photo(), await phone.photo(), await phone.photo()],
  });
  server.expireTokens();
  server.spoil('POST /auth/refresh', { delayMs: 50 });
  await phone.save(items);
  await expect.poll(() => phone.pending).toEqual([]);
  expect(count('POST /auth/refresh')).toBe(1);

  await phone.sync();
  server.expireTokens();
  server.spoil('POST /auth/refresh', { dropReply: true });
  await phone.sync();
  await phone.sync();
  expect(phone.state.status.refreshFailure).toBeNull();
});

test('an ended session returns to Sign-in and keeps the outbox', async () => {
  const { server, driver, trip, phone } = await onTrip();
  phone.device.online.set(false);
  await phone.save(journeyItem(trip));
  server.expireTokens();
  server.spoil('POST /auth/refresh', { status: 401 });
  phone.device.online.set(true);
  await expect.poll(() => phone.session.getState().phase).toBe('expired');
  await phone.signIn(driver);
  expect(server.readTrip(trip).journeyEvents).toHaveLength(1);
});

test('a refused note holds back only its trip’s end, and can be corrected', async () => {
  const { server, trip, phone, stop } = await onTrip();
  const [note] = noteItems(trip, stop, { occurrenceCode: 'no such code' });
  await phone.save(note, endItem(trip), expenseItem(trip));
  await phone.sync();
  expect(phone.pending).toMatchObject([
    { kind: 'note', state: 'rejected', lastError: { fields: { occurrenceCode: 'unknown' } } },
    { kind: 'end', attempts: 0 },
  ]);
  await phone.workspace.outbox.replace(
    note.id,
    noteItems(trip, stop, { id: note.id, photos: [await phone.photo()] }),
  );
  await phone.sync();
  expect(server.readTrip(trip).status).toBe('finished');
});

test('discarding a lost photo releases its note; discarding a note takes what cannot stand without it', async () => {
  const { trip, phone, stop } = await onTrip();
  const photo = await phone.photo();
  phone.device.disk.documents.delete(photo.path);
  await phone.save(noteItems(trip, stop, { occurrenceCode: '79', photos: [photo] }), endItem(trip));
  await phone.sync();
  expect(phone.pending[0].lastError.code).toBe('file_missing');

  await phone.workspace.outbox.discard(photo.id);
  await phone.sync();
  const [note] = phone.pending;
  expect(note.lastError.fields).toEqual({ attachments: 'photo_required' });
  expect(dependantsOf(phone.pending, note)).toMatchObject([{ kind: 'end' }]);
  await phone.workspace.outbox.discard(note.id);
  expect(phone.pending).toEqual([]);
  expect(phone.trip(trip)).toMatchObject({ status: 'in_progress', resolvedCount: 0 });
});

test('an expense can be edited until a request goes out, and is locked while no answer has come', async () => {
  const { server, trip, phone } = await onTrip();
  const { outbox } = phone.workspace;
  const expense = expenseItem(trip);
  const edit = amount =>
    outbox.replace(expense.id, [{ ...expense, payload: { ...expense.payload, amount } }]);
  phone.device.online.set(false);
  await phone.save(expense);
  await edit('20.00');

  server.spoil('POST /expenses', { dropReply: true });
  phone.device.online.set(true);
  await expect.poll(() => phone.pending[0].attempts).toBe(1);
  await expect(edit('30.00')).rejects.toThrow(RecordLocked);
  phone.device.online.set(false);
  await phone.restart();
  await expect(phone.workspace.outbox.discard(expense.id)).rejects.toThrow(RecordLocked);

  phone.device.online.set(true);
  await phone.sync();
  expect(server.readTrip(trip).expenses).toMatchObject([{ amount: '20.00' }]);
});

test('when the link drops at photo 7 of 10 and the app restarts, photos 1 to 6 are not sent again', async () => {
  const { server, trip, phone, stop } = await onTrip();
  const photos = await Promise.all(Array.from({ length: 10 }, () => phone.photo()));
  const late = photos.slice(6).map(({ id }) => id);
  phone.wire = ({ id }, send) =>
    late.includes(id) ? Promise.reject(new Error('link down')) : send();
  await phone.save(noteItems(trip, stop, { photos }));
  await phone.sync();

  const sentAfter = [];
  phone.wire = ({ id }, send) => sentAfter.push(id) && send();
  await phone.restart();
  await phone.sync();
  expect(sentAfter.filter(Boolean)).toEqual(late);
  expect(server.readTrip(trip).deliveries[0].notes[0].attachments).toHaveLength(10);
});

test('chat and other records do not wait behind files', async () => {
  const { trip, phone, stop } = await onTrip();
  phone.wire = ({ line }, send) => (line === 'POST /media' ? new Promise(() => {}) : send());
  const photos = await Promise.all(Array.from({ length: 5 }, () => phone.photo()));
  const quick = [chatItem('At the dock'), journeyItem(trip)];
  await phone.save(noteItems(trip, stop, { photos }), quick, chatItem('', await phone.photo()));
  await expect
    .poll(() => phone.pending.filter(({ id }) => quick.some(item => item.id === id)))
    .toEqual([]);
  expect(phone.pending).toHaveLength(7);
});

test('a cancelled trip’s records are still sent, then leave the queue with a notice; another 409 is kept', async () => {
  const { server, driver, trip, phone, stop } = await onTrip();
  const next = server.addTrip({ driverId: driver.id });
  phone.device.online.set(false);
  await phone.save(
    noteItems(trip, stop, { photos: [await phone.photo()] }),
    endItem(trip),
    startItem(next),
    journeyItem(next),
  );
  server.changeTrip(trip, { status: 'cancelled' });
  server.spoil('POST /journey-events', { status: 409 });
  phone.device.online.set(true);
  await phone.sync();

  expect(server.readTrip(trip).deliveries[0].notes).toMatchObject([{ flag: 'after_cancellation' }]);
  expect(server.readTrip(next).status).toBe('in_progress');
  expect(phone.state.outbox.notices).toEqual([{ reason: 'trip_cancelled', tripCode: trip.code }]);
  expect(phone.pending).toMatchObject([{ kind: 'journey_event', state: 'rejected' }]);
  await phone.workspace.sync.retry();
  expect(phone.pending).toEqual([]);
});

test('the end of a trip outlives a discarded attempt, unless its stop was handed back', async () => {
  const { server, trip, phone, stop } = await onTrip();
  const [attempt] = noteItems(trip, stop, { outcome: 'attempted', occurrenceCode: 'no such code' });
  const gone = dependantsOf([attempt, handBackItem(trip, stop), endItem(trip)], attempt);
  expect(gone).toMatchObject([{ kind: 'hand_back' }, { kind: 'end' }]);

  await phone.save(attempt, noteItems(trip, stop), endItem(trip));
  await phone.sync();
  await phone.workspace.outbox.discard(attempt.id);
  await phone.sync();
  expect(server.readTrip(trip).status).toBe('finished');
});

test('discarding a start that another phone made first lets the rest go up, the end too', async () => {
  const { server, trip, phone, stop } = await onTrip();
  const secondStart = startItem(trip);
  await phone.save(secondStart, noteItems(trip, stop), endItem(trip));
  await phone.sync();
  expect(phone.pending[0].lastError.code).toBe('trip_already_started');
  await phone.workspace.outbox.discard(secondStart.id);
  await phone.sync();
  expect(server.readTrip(trip).status).toBe('finished');
});

test('news of the running trip does not wait for a long fetch of other trips', async () => {
  const { server, driver, trip, phone } = await onTrip();
  const ahead = Array.from({ length: 20 }, () => server.addTrip({ driverId: driver.id }));
  phone.requests.length = 0;
  phone.wire = ({ line }, send) => {
    if (line === `GET /trips/${ahead[0].id}`) {
      server.changeTrip(trip, { code: 'Renamed' });
      phone.workspace.sync.pull();
    }
    return send();
  };
  await phone.sync();
  const fetched = phone.requests.filter(line => line.startsWith('GET /trips/'));
  expect(fetched.indexOf(`GET /trips/${trip.id}/changes`)).toBe(3);
  expect(fetched).toHaveLength(21);
});

test('an acknowledged note stays on screen, and is sent once, while every refresh fails', async () => {
  const { server, trip, phone, count, stop } = await onTrip();
  server.spoil('GET /trips/:id/changes', { status: 500, times: 99 });
  await phone.save(noteItems(trip, stop));
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(phone.state.status.refreshFailure).toBe('outage');
  expect(phone.trip(trip).resolvedCount).toBe(1);
  expect(count('POST /delivery-notes')).toBe(1);
});
