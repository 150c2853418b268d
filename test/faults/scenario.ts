import { setTimeout as sleep } from 'node:timers/promises';
import { transact } from '../../server/src/core/work';
import { endSessions } from '../../server/src/shared/sessions.service';
import { selectPendingItems } from '../../src/store/outbox/outbox.selector';
import { createCarrier } from '../support/carrier';
import { createDisk } from '../support/fake-device';
import { makeMove } from './driver-moves';
import { startFaultyProcess } from './faulty-process';
import { createLedger } from './ledger';
import { createWeather } from './weather';

const STEPS = 80;
const TRIPS = 8;
const DRAIN_DEADLINE_MS = 30_000;

const EVENTS = {
  'signal lost or found': 0.1,
  'wrong clock': 0.03,
  cancellation: 0.02,
  reassignment: 0.02,
  'change of driver': 0.03,
  'session ended': 0.01,
  'cache emptied': 0.02,
};

/** Two drivers share one phone through whole trips in bad weather. Then it clears, and the books are checked. */
export const runScenario = async (server, seed, tally) => {
  const { db } = server.services;
  const weather = createWeather(seed, tally);
  const ledger = createLedger();
  const disk = createDisk();
  const carrier = await createCarrier(server);
  const drivers = [carrier.driver, await carrier.addDriver()];
  for (let count = 0; count < TRIPS; count++)
    await carrier.addTrip({ stops: 2, driverId: drivers[count % 2].id });

  const changeRunningTrip = async changesOf => {
    const trip = await db
      .selectFrom('trips')
      .select('id')
      .where('driverId', '=', drivers[0].id)
      .where('status', 'in', ['available', 'in_progress'])
      .orderBy('plannedStart')
      .executeTakeFirst();
    if (trip) await carrier.changeTrip(trip, await changesOf());
  };
  const happenings = {
    'signal lost or found': () => app.device.online.set(weather.random() < 0.7),
    'wrong clock': () => (app.clock.skew = (weather.random() - 0.5) * 400 * 86_400_000),
    cancellation: () => changeRunningTrip(() => ({ status: 'cancelled' })),
    reassignment: () =>
      changeRunningTrip(async () => ({ driverId: (await carrier.addDriver()).id })),
    'change of driver': async () =>
      (await app.succeeds(app.session.signOut())) && drivers.reverse(),
    'session ended': () =>
      transact(server.services, carrier, work => endSessions(work, drivers[0].id)),
    'cache emptied': () => disk.cache.clear(),
  };

  let app = startFaultyProcess(server.url, disk, weather);
  const openApp = async ({ email, password }) => {
    if (app.isDead) app = startFaultyProcess(server.url, disk, weather);
    const { session, succeeds } = app;
    await succeeds(session.launch());
    if (['signed_out', 'expired'].includes(session.getState().phase))
      await succeeds(session.signIn({ email, password }));
    return app.isDead ? null : session.getState().workspace;
  };

  for (let step = 0; step < STEPS; step++) {
    const workspace = await openApp(drivers[0]);
    if (workspace) {
      await app.succeeds(makeMove(workspace, weather, ledger));
      app.clock.advance(weather.random() * 40_000);
      // The driver does not wait for a sync to end.
      if (weather.random() < 0.5)
        await Promise.race([workspace.sync.now(), sleep(weather.random() * 150)]);
    }
    await happenings[weather.fault(EVENTS)]?.();
  }

  weather.isCalm = true;
  app.kill();
  const stuck = [];
  for (const driver of drivers) {
    await openApp(driver);
    await app.session.signOut();
    const { store, sync } = await openApp(driver);
    const pending = () => selectPendingItems(store.getState());
    const deadline = Date.now() + DRAIN_DEADLINE_MS;
    while (pending().length > 0 && Date.now() < deadline)
      await Promise.race([sync.now(), sleep(1000)]);
    stuck.push(
      ...pending().map(
        ({ entity, id, lastError }) => `${entity} ${id} never left the phone (${lastError?.code})`,
      ),
    );
  }
  await app.session.signOut();
  const breaches = [...stuck, ...(await ledger.findBreaches(db, carrier))];
  return {
    entities: [...ledger.entries.values()].map(({ entity }) => entity),
    breaches: breaches.map(breach => `seed ${seed}: ${breach}`),
  };
};
