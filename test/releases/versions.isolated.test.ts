import { getDriver } from '@haulnote/contract/accounts/driver.route';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import { API_VERSION, VERSION_HEADERS } from '@haulnote/contract/core/version';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../../server/src/server';
import { loadReleased } from '../faults/versions/released';
import { createCarrier } from '../support/carrier';
import { openHeadlessPhone } from '../support/headless-phone';
import { chatItem, expenseItem, noteItems, startItem } from '../support/outbox-items';
import { createTestStorage } from '../support/server';
import { serverForSuite } from '../support/suite';

const least = vi.hoisted(() => ({ app: 1, server: 1 }));

vi.mock('@haulnote/contract/core/version', async importOriginal => ({
  ...(await importOriginal()),
  get LEAST_APP_API_VERSION() {
    return least.app;
  },
  get LEAST_SERVER_API_VERSION() {
    return least.server;
  },
}));

beforeEach(() => {
  Object.assign(least, { app: 1, server: 1 });
});

const server = await serverForSuite();

const recordAndKeepTrying = async (phone, trip) => {
  const items = [startItem(trip), ...noteItems(trip, trip.deliveries[0]), expenseItem(trip)];
  await phone.save(items, chatItem('My app asks for an update'));
  for (let tries = 0; tries < 7; tries++) await phone.sync();
  return items.map(({ id }) => ({ id, state: 'queued', attempts: 0 }));
};

const expectAllArrives = async (phone, trip) => {
  await phone.sync();
  expect(phone.pending).toEqual([]);
  expect(phone.state.status.refreshFailure).toBeNull();
  const received = { receivedAt: expect.any(String) };
  expect(phone.trip(trip)).toMatchObject({
    status: 'in_progress',
    deliveries: [{ notes: [received] }, { notes: [] }],
    expenses: [received],
  });
};

test('the Tower has the version of each driver’s app, and one that names none is 1.0.0', async () => {
  const { admin, driver } = await createCarrier(server);
  const readReport = async () => (await admin.call(getDriver, { params: driver })).report;
  await driver.call(reportSync, { body: { pendingCount: 0 } });
  expect(await readReport()).toMatchObject({ appVersion: '1.0.0', isAppTooOld: false });

  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.facts.appVersion = '2.4.1';
  await phone.sync();
  expect(await readReport()).toMatchObject({ appVersion: '2.4.1', isAppTooOld: false });
});

test('the Tower learns that the server is behind an app which it turns away', async () => {
  const { admin, driver } = await createCarrier(server);
  const reportAs = async apiVersion => {
    await fetch(server.url + reportSync.path, {
      method: 'POST',
      headers: {
        ...driver.headers,
        'content-type': 'application/json',
        [VERSION_HEADERS.appApi]: apiVersion,
        [VERSION_HEADERS.leastServerApi]: apiVersion,
      },
      body: JSON.stringify({ pendingCount: 3 }),
    });
    return (await admin.call(getDriver, { params: driver })).report;
  };
  expect(await reportAs(API_VERSION)).toMatchObject({ isAppNewer: false });
  expect(await reportAs(API_VERSION + 1)).toMatchObject({ isAppNewer: true, pendingCount: 3 });
});

test.each(['app', 'server'])(
  'with too old a %s, work waits unharmed for the update',
  async side => {
    const { admin, driver, addTrip, readTrip } = await createCarrier(server);
    const trip = await addTrip();
    const phone = await openHeadlessPhone(server.url, driver);
    least[side] = API_VERSION + 1;

    const waiting = await recordAndKeepTrying(phone, trip);
    expect(phone.pending).toMatchObject(waiting);
    expect(phone.state.status.refreshFailure).toBe(`${side}_too_old`);
    expect(await readTrip(trip)).toMatchObject({ status: 'available', expenses: [] });
    expect((await admin.call(getDriver, { params: driver })).report).toMatchObject({
      pendingCount: 3,
      failedCount: 0,
      isAppTooOld: side === 'app',
    });

    least[side] = API_VERSION;
    await expectAllArrives(phone, trip);
  },
);

test('the 1.0.0 server takes no record from an app that needs a later one', async () => {
  const { environment, remove } = await createTestStorage();
  onTestFinished(remove);
  const released = await loadReleased();
  let running = await released.startServer(environment);
  onTestFinished(() => running.stop());
  const { driver, addTrip, readTrip } = await released.createCarrier(running);
  const trip = await addTrip();
  least.server = API_VERSION;
  const phone = await openHeadlessPhone(running.url, driver);

  const waiting = await recordAndKeepTrying(phone, trip);
  expect(phone.pending).toMatchObject(waiting);
  expect(phone.state.status.refreshFailure).toBe('server_too_old');
  expect(await readTrip(trip)).toMatchObject({ status: 'available', expenses: [] });

  await running.stop();
  running = await startServer({ ...environment, PORT: new URL(running.url).port });
  await expectAllArrives(phone, trip);
});
