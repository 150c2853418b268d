import { expect, test, vi } from 'vitest';
import { createCarrier } from '../../../test/support/carrier';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import {
  chatItem,
  endItem,
  expenseItem,
  journeyItem,
  noteItems,
  startItem,
} from '../../../test/support/outbox-items';
import { serverForSuite } from '../../../test/support/suite';
import { selectActiveTrip } from '../../modules/catalog';
import { draftKept } from '../../store/drafts/drafts.slice';
import { selectPendingCount } from '../../store/outbox/outbox.selector';
import { RecordLocked } from '../outbox.service';

const server = await serverForSuite();

const offlineOnTrip = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  await carrier.driver.start(trip);
  const phone = await openHeadlessPhone(server.url, carrier.driver);
  phone.device.online.set(false);
  return { carrier, trip, phone, stop: trip.deliveries[0] };
};

test('a signed note with two photos counts three, and arrives after the system empties the cache', async () => {
  const { carrier, trip, phone, stop } = await offlineOnTrip();
  const sixHoursAgo = new Date(Date.now() - 6 * 3_600_000).toISOString();
  await phone.save(
    noteItems(
      trip,
      stop,
      { signature: await phone.photo(), photos: [await phone.photo(), await phone.photo()] },
      sixHoursAgo,
    ),
  );
  phone.device.disk.cache.clear();
  await phone.restart();
  expect(selectPendingCount(phone.state)).toBe(3);

  phone.device.online.set(true);
  await phone.sync();
  const arrived = [{ createdAt: sixHoursAgo, attachments: [{}, {}] }];
  expect((await carrier.readTrip(trip)).deliveries[0].notes).toMatchObject(arrived);
  expect(phone.trip(trip).deliveries[0].notes).toMatchObject(arrived);
  expect(phone.state.outbox.items).toEqual([]);
  expect(phone.device.disk.documents.size).toBe(0);
});

test('a save whose write fails is refused and leaves nothing behind', async () => {
  const { trip, phone, stop } = await offlineOnTrip();
  const items = noteItems(trip, stop);
  const write = vi.spyOn(phone.device.storage, 'setMany').mockRejectedValue(new Error('disk full'));
  await expect(phone.save(items)).rejects.toThrow('disk full');
  expect(phone.trip(trip).deliveries[0].status).toBe('pending');

  write.mockRestore();
  await phone.save(items);
  await phone.restart();
  expect(phone.pending).toHaveLength(1);
});

test.each([
  [
    'a failed read',
    ({ storage }) =>
      vi
        .spyOn(storage, 'getMany')
        .mockResolvedValueOnce({ preferences: '{}' })
        .mockRejectedValueOnce(new Error('I/O')),
  ],
  [
    'data from a newer version',
    ({ storage, disk }) =>
      vi.spyOn(storage, 'getMany').mockImplementation(async ([key]) => ({
        [key]: disk.rows.get(key)?.replace(/\\"version\\":\d+/, '\\"version\\":99') ?? null,
      })),
  ],
])('%s never overwrites the outbox', async (_, spoil) => {
  const { trip, phone } = await offlineOnTrip();
  await phone.save(journeyItem(trip));
  const fault = spoil(phone.device);
  await phone.restart();
  expect(phone.session.getState().phase).toBe('unreadable');

  fault.mockRestore();
  await phone.session.launch();
  expect(phone.pending).toHaveLength(1);
});

test('a read that takes a minute is waited for', async () => {
  const { trip, phone } = await offlineOnTrip();
  await phone.save(journeyItem(trip));
  const { getMany } = phone.device.storage;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.device.storage.getMany = async keys => {
    await Promise.resolve();
    vi.advanceTimersByTime(60_000);
    return getMany(keys);
  };
  await phone.restart().finally(vi.useRealTimers);
  expect(phone.pending).toHaveLength(1);
});

test('days of offline work, too large for one row, survive a restart', async () => {
  const { trip, phone } = await offlineOnTrip();
  const events = Array.from({ length: 400 }, (_, index) =>
    journeyItem(trip, { note: `${index}${'🚚'.repeat(1990)}` }),
  );
  await phone.save(events);
  await phone.restart();
  expect(phone.pending.map(({ payload }) => payload.note)).toEqual(
    events.map(({ payload }) => payload.note),
  );
});

test('a double tap saves one note, a second note for the stop is refused, and a saved draft is dropped', async () => {
  const { trip, phone, stop } = await offlineOnTrip();
  const items = noteItems(trip, stop);
  await Promise.all([phone.save(items), phone.save(items)]);
  await expect(phone.save(noteItems(trip, stop))).rejects.toThrow(RecordLocked);

  const { store } = phone.workspace;
  store.dispatch(draftKept({ key: 'saved', draft: { id: items[0].id } }));
  store.dispatch(draftKept({ key: 'open', draft: { id: 'other', photo: await phone.photo() } }));
  await store.commit('drafts');
  await phone.photo();
  await phone.restart();
  expect(phone.pending).toHaveLength(1);
  expect(Object.keys(phone.state.drafts.byKey)).toEqual(['open']);
  expect([...phone.device.disk.documents.keys()]).toEqual([
    phone.state.drafts.byKey.open.photo.path,
  ]);
});

test('two whole trips run offline, restarts included, and go up in order', async () => {
  const carrier = await createCarrier(server);
  const [first, second] = [await carrier.addTrip({ stops: 1 }), await carrier.addTrip()];
  const phone = await openHeadlessPhone(server.url, carrier.driver);
  phone.device.online.set(false);
  await phone.restart();
  await phone.save(startItem(first));
  expect(selectActiveTrip(phone.state).id).toBe(first.id);
  await phone.save(
    noteItems(first, phone.trip(first).deliveries[0], { photos: [await phone.photo()] }),
  );
  await phone.save(endItem(first));
  await phone.save(startItem(second, { at: '2020-01-01T00:00:00.000Z' }));
  await phone.restart();
  expect(selectActiveTrip(phone.state).id).toBe(second.id);

  phone.device.online.set(true);
  await phone.sync();
  expect([await carrier.readTrip(first), await carrier.readTrip(second)]).toMatchObject([
    { status: 'finished' },
    { status: 'in_progress' },
  ]);
});

test('a refresh never undoes unsent work', async () => {
  const { carrier, trip, phone, stop } = await offlineOnTrip();
  await phone.save(noteItems(trip, stop), expenseItem(trip));
  await carrier.changeTrip(trip, { code: 'RENAMED' });
  phone.wire = async ({ method }, send) => (method === 'GET' ? send() : { status: 502, text: '' });
  phone.device.online.set(true);
  await phone.sync();
  expect(phone.trip(trip)).toMatchObject({
    code: 'RENAMED',
    resolvedCount: 1,
    expenses: [{ amount: '12.50' }],
  });
});

test('another driver on the phone neither sees nor sends the first one’s work', async () => {
  const { carrier, trip, phone, stop } = await offlineOnTrip();
  await phone.save(noteItems(trip, stop, { photos: [await phone.photo()] }), chatItem('Mine'));
  await phone.session.signOut();
  const kept = [...phone.device.disk.rows.keys()].filter(key => key.startsWith(carrier.driver.id));
  expect(kept.filter(key => !/outbox|drafts|points|notices/.test(key))).toEqual([]);
  expect(phone.device.disk.secret).toBeNull();

  phone.device.online.set(true);
  await phone.signIn(await carrier.addDriver());
  expect(phone.pending).toEqual([]);
  expect((await carrier.readTrip(trip)).resolvedCount).toBe(0);

  await phone.session.signOut();
  await phone.session.setPreferences({
    serverUrl: server.url.replace('127.0.0.1', '[::ffff:127.0.0.1]'),
  });
  await phone.signIn(carrier.driver);
  await expect.poll(() => phone.pending).toEqual([]);
  expect((await carrier.readTrip(trip)).deliveries[0].notes).toMatchObject([
    { driverId: carrier.driver.id },
  ]);
});

test('an old fix counts as none, and a GPS that never answers does not hold up a save', async () => {
  const { phone } = await offlineOnTrip();
  const { position } = phone.workspace;
  phone.device.locator.locate = async () => ({
    lat: 1,
    lng: 2,
    timestamp: phone.clock.now() - 40 * 60_000,
  });
  expect(await position.current()).toEqual({ lat: null, lng: null });

  phone.device.locator.locate = () => new Promise(() => {});
  const place = position.current();
  phone.clock.advance(3000);
  expect(await place).toEqual({ lat: null, lng: null });
});

test('a sign-out that cannot clear the cached trips never shows a synced stop as pending again', async () => {
  const { carrier, trip, phone, stop } = await offlineOnTrip();
  await phone.save(noteItems(trip, stop));
  phone.wire = async ({ method }, send) => (method === 'GET' ? { status: 502, text: '' } : send());
  phone.device.online.set(true);
  await phone.sync();
  expect(phone.pending).toEqual([]);

  vi.spyOn(phone.device.storage, 'removeMany').mockRejectedValue(new Error('I/O'));
  await phone.session.signOut();
  await phone.signIn(carrier.driver);
  await phone.workspace.trips.recallCurrent();
  expect(phone.trip(trip).deliveries[0].status).toBe('refused');
});
