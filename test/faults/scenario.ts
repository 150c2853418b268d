import { setTimeout as sleep } from 'node:timers/promises';
import { plannedStopWithInvoices } from '../support/records';
import { findBreaches } from './comparison';
import { makeMove } from './driver-moves';
import { createLedger } from './ledger';
import { createOffice } from './office';
import { createSharedPhone } from './shared-phone';
import { readTower } from './tower-reading';
import { createValues } from './values';
import { createWeather } from './weather';

const TRIPS = 16;
const COLLEAGUES = 2;
const MOST_STEPS_TO_LOSE_A_REPLY = 12;

const PHONE_EVENTS = {
  'signal lost or found': 0.1,
  'wrong clock': 0.03,
  'change of driver': 0.03,
  'cache emptied': 0.02,
};

const OFFICE_EVENTS = {
  cancellation: 0.02,
  reassignment: 0.02,
  'stop edited': 0.1,
  'stop added': 0.03,
  'stop removed': 0.02,
  'stop dropped': 0.01,
  'stop moved': 0.02,
  'stop reopened': 0.1,
  'running trip handed over': 0.3,
  'session ended': 0.01,
};

const planCompany = async (version, server) => {
  const carrier = await version.createCarrier(server);
  const drivers = [carrier.driver, await carrier.addDriver()];
  const plannedTrips = [];
  for (let count = 0; count < TRIPS; count++) {
    const deliveries = [1, 2].map(place =>
      plannedStopWithInvoices(count * 2 + place, place === 1 ? 1 : 3),
    );
    plannedTrips.push(await carrier.addTrip({ deliveries, driverId: drivers[count % 2].id }));
  }
  const colleaguesTrips = [];
  for (let count = 0; count < COLLEAGUES; count++) {
    const colleague = await carrier.addDriver();
    const trip = await carrier.addTrip({ stops: 0, driverId: colleague.id });
    await colleague.start(trip);
    colleaguesTrips.push(trip);
  }
  const formerDriverIds = new Map(colleaguesTrips.map(({ id, driverId }) => [id, driverId]));
  return { admin: carrier.admin, drivers, plannedTrips, colleaguesTrips, formerDriverIds };
};

/** Two drivers share one phone through whole trips in bad weather. App and server start at `version`. */
export const openScenario = async (version, server, seed: string, report) => {
  const weather = createWeather(seed, report.countFault);
  const values = createValues(weather);
  const ledger = createLedger();
  const company = await planCompany(version, server);
  const { drivers } = company;
  const phone = createSharedPhone(version, server.url, weather);
  let office = createOffice(version, company, values);

  // A change matters most on a trip whose records are still on their way.
  const recentTripId = (records = 3) => {
    const tripIds = [...ledger.entries.values()].flatMap(({ tripId }) => tripId ?? []);
    return values.pick(tripIds.slice(-records)) ?? company.plannedTrips[0].id;
  };

  const happenings = {
    'signal lost or found': () => phone.app.device.online.set(weather.random() < 0.7),
    'wrong clock': () => (phone.app.clock.skew = (weather.random() - 0.5) * 400 * 86_400_000),
    'change of driver': async () =>
      (await phone.app.succeeds(phone.app.session.signOut())) && drivers.reverse(),
    'cache emptied': () => phone.disk.cache.clear(),
    cancellation: () => office.cancelTrip(recentTripId()),
    reassignment: () => office.reassignTrip(recentTripId()),
    'stop edited': () => office.editStop(recentTripId()),
    'stop added': () => office.addStop(recentTripId()),
    'stop removed': () => office.removeStop(recentTripId()),
    'stop dropped': () => office.dropStop(recentTripId()),
    'stop moved': () => office.moveStop(recentTripId()),
    'stop reopened': () => office.reopenStop(recentTripId(20)),
    // The 1.0.0 app leaves a refused start for its driver to retry.
    'running trip handed over': () =>
      version.postponesStarts && phone.hasQueued('start') && office.handOver(drivers[0]),
    'session ended': () => office.endSessions(drivers[0]),
  };

  /** The driver waits for the sync that follows for so long, and no longer. */
  const takeTurn = async (patienceMs: number) => {
    const workspace = await phone.open(drivers[0]);
    if (!workspace) return;
    const { succeeds, clock } = phone.app;
    await succeeds(makeMove(phone.version, workspace, values, ledger));
    clock.advance(weather.random() * 40_000);
    if (patienceMs > 0) await Promise.race([succeeds(workspace.sync.now()), sleep(patienceMs)]);
  };

  return {
    drive: async (steps: number) => {
      weather.isLosingReplies = false;
      for (let step = 0; step < steps; step++) {
        await takeTurn(values.pick([0, weather.random() * 150]));
        await happenings[weather.fault(PHONE_EVENTS)]?.();
        const officeEvent = weather.draw(OFFICE_EVENTS);
        if (await happenings[officeEvent]?.()) report.countFault(officeEvent);
      }
    },

    /** Heads for the worst moment to upgrade. Replies go on being lost until the next drive. */
    loseRepliesBefore: async (upgrade: string) => {
      weather.isLosingReplies = true;
      for (let step = 0; step < MOST_STEPS_TO_LOSE_A_REPLY; step++) {
        phone.app.device.online.set(true);
        await takeTurn(300);
        if (phone.isMidTripWithReplyLost()) {
          report.coverage.situations[upgrade]++;
          return;
        }
      }
    },

    upgradeApp: phone.install,

    upgradeOffice: newVersion => (office = createOffice(newVersion, company, values)),

    /** The weather clears, the phone sends what it holds, and the server is held to the ledger. */
    finish: async () => {
      weather.isCalm = true;
      phone.app.kill();
      await office.takeBackHandedTrips();
      const breaches = [];
      // Before the drivers sign out, which removes the copies that came through the faults.
      const workspace = await phone.open(drivers[0]);
      breaches.push(...((await phone.version.findWrongCopies?.(workspace)) ?? []));
      for (const driver of drivers) breaches.push(...(await phone.drain(driver)));
      breaches.push(...(await findBreaches(ledger, await readTower(company), report.coverage)));
      report.breaches.push(...breaches.map(breach => `seed ${seed}, ${breach}`));
    },
  };
};
