import { expect, onTestFinished, test, vi } from 'vitest';
import { startMemoryServer } from '../../../test/memory-server/memory-server';
import { openHeadlessPhone } from '../../../test/support/headless-phone';
import { endItem, noteItems, startItem } from '../../../test/support/outbox-items';
import { draftKept } from '../drafts/drafts.slice';
import { FORMAT_VERSION } from '../persistence/format-version';

const NEXT = FORMAT_VERSION + 1;
const LATER = FORMAT_VERSION + 2;

/** A second copy of the app with a raised format, whose owners each mark the values that they migrate. */
const buildApp = async format => {
  vi.resetModules();
  vi.doMock('../persistence/format-version', () => ({ FORMAT_VERSION: format }));
  const { note } = await import('../record-kinds');
  const { catalogStorage } = await import('../../modules/catalog/store/catalog.slice');
  const tripRows = await import('../../modules/catalog/repositories/trip-rows.repository');
  const shapes = [
    note.payloadMigrations,
    note.draftMigrations.note,
    catalogStorage.migrations,
    tripRows.TRIP_MIGRATIONS,
  ];
  for (const steps of shapes) {
    for (const step of [NEXT, LATER])
      steps[step] = older => ({ ...older, steps: [...(older.steps ?? []), step] });
  }
  return import('../../session/session.service');
};

const offlineMidTrip = async () => {
  const server = await startMemoryServer();
  onTestFinished(server.stop);
  const driver = server.addDriver();
  const trip = server.addTrip({ driverId: driver.id, stops: 2 });
  const phone = await openHeadlessPhone(server.url, driver);
  const { store } = phone.workspace;
  await phone.save(startItem(trip));
  await phone.sync();
  const waiting = server.addTrip({ driverId: driver.id, stops: 1 });
  await phone.sync();
  phone.device.online.set(false);
  await phone.save(noteItems(trip, trip.deliveries[0]));
  store.dispatch(draftKept({ key: 'note/open', draft: { id: 'a', text: 'Gate 3' } }));
  store.dispatch(draftKept({ key: 'chat', draft: { id: 'b', body: 'Late' } }));
  await store.commit('drafts', 'catalog');

  const expectMigratedBy = steps => {
    expect(phone.trip(trip)).toMatchObject({ status: 'in_progress', resolvedCount: 1, steps });
    expect(phone.state.catalog).toMatchObject({ profile: { driver: { id: driver.id } }, steps });
    expect(phone.pending).toMatchObject([{ kind: 'note', payload: { outcome: 'refused', steps } }]);
    expect(phone.state.drafts.byKey).toEqual({
      'note/open': { id: 'a', text: 'Gate 3', steps },
      chat: { id: 'b', body: 'Late' },
    });
  };
  return { server, trip, waiting, phone, expectMigratedBy };
};

test('a driver who opens the updated app with no signal finishes the running trip', async () => {
  const { server, trip, phone, expectMigratedBy } = await offlineMidTrip();
  const updated = await buildApp(NEXT);
  await phone.restart(updated);
  expectMigratedBy([NEXT]);

  await phone.save(noteItems(trip, phone.trip(trip).deliveries[1]), endItem(trip));
  await phone.restart(updated);
  expect(phone.trip(trip)).toMatchObject({ status: 'finished', resolvedCount: 2 });

  phone.device.online.set(true);
  await phone.sync();
  expect(server.readTrip(trip)).toMatchObject({
    status: 'finished',
    deliveries: [{ notes: [{}] }, { notes: [{}] }],
  });
});

test('with signal, a migrated trip is fetched afresh though it has not changed, and its old row goes', async () => {
  const { waiting, phone } = await offlineMidTrip();
  await phone.restart(await buildApp(NEXT));
  expect(phone.trip(waiting).steps).toEqual([NEXT]);

  phone.device.online.set(true);
  await phone.sync();
  expect(phone.trip(waiting)).not.toHaveProperty('steps');
  const tripKeys = [...phone.device.disk.rows.keys()].filter(key => key.includes('/trip/'));
  const names = new Set(tripKeys.map(key => key.split('#')[0]));
  expect([...names].map(name => Number(name.split('/')[2]))).toEqual([NEXT, NEXT]);
});

test.each([
  ['nothing', /^$/],
  ['only the outbox', /\/outbox#/],
  ['only the drafts', /\/drafts#/],
  ['only the catalog', /\/catalog#/],
])('each step takes effect once when an update wrote %s before a kill', async (_, writable) => {
  const { phone, expectMigratedBy } = await offlineMidTrip();
  const { storage } = phone.device;
  const { setMany } = storage;
  storage.setMany = async rows => {
    if (!writable.test(Object.keys(rows)[0])) throw new Error('disk full');
    await setMany(rows);
  };
  await phone.restart(await buildApp(NEXT));
  expectMigratedBy([NEXT]);
  await Promise.allSettled(
    ['outbox', 'drafts', 'catalog'].map(key => phone.workspace.store.commit(key)),
  );

  await phone.restart(await buildApp(LATER));
  expectMigratedBy([NEXT, LATER]);
});

test('a trip whose fresh copy cannot be written keeps its old row', async () => {
  const { waiting, phone } = await offlineMidTrip();
  const updated = await buildApp(NEXT);
  await phone.restart(updated);
  vi.spyOn(phone.device.storage, 'setMany').mockRejectedValue(new Error('disk full'));
  phone.device.online.set(true);
  await phone.sync();

  phone.device.online.set(false);
  await phone.restart(updated);
  expect(phone.trip(waiting)).toMatchObject({ code: waiting.code, steps: [NEXT] });
});
