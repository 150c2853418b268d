import { getOwnLogbook } from '@haulnote/contract/journey/own-logbook.route';
import { reorderStop } from '@haulnote/contract/planning/stop.route';
import { getTrip, listTrips } from '@haulnote/contract/trips/trip.route';
import { afterAll, expect, test } from 'vitest';
import { createValues } from '../../../../test/faults/values';
import { createWeather } from '../../../../test/faults/weather';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { plannedStop, plannedStopWithInvoices } from '../../../../test/support/records';
import { startRestorableServer } from '../../../../test/support/restorable-server';
import { stopActions, withMoreRice } from '../../../../test/support/stop-actions';
import { ownPartOf } from '../../../../test/support/trip-copies';
import { happeningsOf } from './happenings';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 2) }, (_, index) => index + 1);

const server = await startRestorableServer();
afterAll(server.stop);

/** Stop n is at site n % 4, so that the stops of one trip, and of several, share their last receivers. */
const stopsFrom = (first: number, length: number) =>
  Array.from({ length }, (_, index) => ({
    ...plannedStop(1 + (index % 4)),
    invoices: plannedStop(first + index).invoices,
  }));

const openWorld = async () => {
  const carrier = await createCarrier(server);
  const { driver, addDriver, addTrip } = carrier;
  const [colleague, spare] = [await addDriver(), await addDriver()];
  const trips = [
    await addTrip({ deliveries: stopsFrom(100, 20) }),
    await addTrip({ deliveries: stopsFrom(200, 4) }),
    await addTrip({ deliveries: stopsFrom(300, 8), driverId: colleague.id }),
  ];
  await Promise.all([driver.start(trips[0]), colleague.start(trips[2])]);
  const phone = await openHeadlessPhone(server.url, driver);
  return { ...carrier, colleague, spare, trips, phone };
};

const fetchAllWhole = async driver => {
  const summaries = await driver.call(listTrips);
  const trips = await Promise.all(summaries.map(params => driver.call(getTrip, { params })));
  return { summaries, trips, logbook: await driver.call(getOwnLogbook) };
};

/** A trip that was fetched in this pull is the server's in every field. */
const expectCopyIsWhole = async ({ phone, driver }, story = '') => {
  const before = phone.state.trips;
  phone.wire = (_request, send) => send();
  await phone.workspace.sync.pull();
  await phone.workspace.trips.recallCurrent();
  const { catalog, trips } = phone.state;
  const whole = await fetchAllWhole(driver);
  expect(catalog.summaries, story).toEqual(whole.summaries);
  expect(catalog.logbook, story).toEqual(whole.logbook);
  for (const trip of whole.trips) {
    const part = trips[trip.id].asOf === (before[trip.id] ?? trip).asOf ? ownPartOf : Object;
    expect(part(trips[trip.id]), story).toEqual(part(trip));
  }
};

const loseReplies = (phone, isLost) => {
  phone.wire = async ({ method }, send) => {
    const reply = await send();
    if (method === 'GET' && isLost()) throw new Error('The reply was lost');
    return reply;
  };
};

const isRefusal = error => /answered 4\d\d/.test(error.message);

const seen = new Set();

test.each(SEEDS)(
  'whatever happens, the phone’s merged copy equals a whole fetch (seed %i)',
  { timeout: 180_000 },
  async seed => {
    const world = await openWorld();
    const { phone, trips, readTrip } = world;
    const values = createValues(createWeather(`merged copy ${seed}`, () => {}));
    const story = [];
    const happen = async (group, name, trip = trips[0]) => {
      const act = happeningsOf(world, values, await readTrip(trip))[group][name];
      const hasHappened = await Promise.resolve(act()).catch(error => {
        if (!isRefusal(error)) throw error;
      });
      if (hasHappened) seen.add(name);
      story.push(`${name} on ${trip.code}`);
    };
    /** The phone sends, but hears nothing until the round is over. */
    const round = async act => {
      loseReplies(phone, () => true);
      await act();
      await phone.sync();
      await server.finishJobs();
      await expectCopyIsWhole(world, story.slice(-6).join(', '));
      if (values.random() < 0.2) await phone.restart();
    };

    const { onTheRoad, endings } = happeningsOf(world, values, trips[0]);
    const names = Object.keys(onTheRoad);
    const anything = () => happen('onTheRoad', values.pick(names), values.pick(trips));
    const shuffled = names.map(name => [values.random(), name]).sort(([a], [b]) => a - b);
    for (const [place, [, name]] of shuffled.entries()) {
      await round(async () => {
        if (place === 8) await server.backUp();
        if (place === 11) await server.restore();
        if (values.random() < 0.5) await anything();
        if (values.random() < 0.3) {
          loseReplies(phone, () => values.random() < 0.3);
          await phone.workspace.sync.pull();
          loseReplies(phone, () => true);
        }
        await happen('onTheRoad', name);
      });
    }
    for (const name of [
      'late note during a reassignment',
      'note made to stand',
      'expense',
      'expense reviewed',
    ])
      await round(() => happen('onTheRoad', name));
    await round(() => happen('endings', Object.keys(endings)[seed % 2]));
    await round(() => happen('afterwards', 'check-in'));
    for (const name of ['stop reopened', 'added photo', 'stop moved'])
      await round(() => happen('onTheRoad', name));
    if (seed === SEEDS.at(-1)) expect(names.filter(name => !seen.has(name))).toEqual([]);
  },
);

test('a trip that reaches the phone’s revision again after a restored backup is fetched afresh', async () => {
  const world = await openWorld();
  const { driver, phone, trips, readTrip } = world;
  const [first, second] = trips[0].deliveries;
  await server.backUp();
  await driver.note(first);
  await expectCopyIsWhole(world);

  loseReplies(phone, () => true);
  await server.restore();
  await driver.note(second);
  expect((await readTrip(trips[0])).revision).toBe(phone.trip(trips[0]).revision);
  await expectCopyIsWhole(world);
  expect(phone.trip(trips[0]).deliveries[0].status).toBe('pending');
});

test('notes, another truck’s receiver, a new order and a removal bring no stop’s goods again, even after a restart', async () => {
  const world = await openWorld();
  const { admin, driver, colleague, phone, trips } = world;
  const [first, second, third] = trips[0].deliveries;
  await stopActions(admin).edit(third, () => ({ instructions: 'Dock 4' }));
  await phone.sync();
  await phone.restart();
  await phone.sync();
  loseReplies(phone, () => true);
  await driver.deliver(first);
  await colleague.deliver(trips[2].deliveries[1], { receiverName: 'Seu Jorge' });
  await admin.call(reorderStop, { params: second, body: { tripId: trips[0].id, sequence: 20 } });
  await stopActions(admin).move([trips[1].deliveries[0]], 'returned');

  const replies = [];
  phone.wire = (_request, send) => send().then(reply => replies.push(reply.text) && reply);
  await phone.sync();
  expect(replies.join()).toContain('Seu Jorge');
  expect(replies.join()).not.toContain('Rice 5 kg');
  await expectCopyIsWhole(world);
});

test('goods that were delivered after all leave the list of what is to come back', async () => {
  const world = await openWorld();
  const { admin, driver, phone, trips, readTrip } = world;
  const office = stopActions(admin);
  const [trip] = trips;
  const expectToBringBack = async count => {
    await expectCopyIsWhole(world);
    expect(phone.state.trips[trip.id].undelivered).toHaveLength(count);
  };

  const [swapped, removed] = (await readTrip(trip)).deliveries;
  await office.edit(swapped, () => ({ invoices: plannedStopWithInvoices(900, 2).invoices }));
  await expectToBringBack(1);
  await driver.deliver(swapped, { seenEditedAt: swapped.editedAt });
  await expectToBringBack(0);

  await office.move([removed], 'returned');
  await office.move([{ ...removed, tripId: null }], { tripId: trip.id });
  await expectCopyIsWhole(world);
  await driver.deliver(removed);
  await expectToBringBack(0);
});

test('a rest that a postponed trip cannot take is announced at once', async () => {
  const world = await openWorld();
  const { admin, driver, phone, trips } = world;
  const [, postponed] = trips;
  const [stop] = postponed.deliveries;
  await driver.start(postponed).catch(isRefusal);
  await stopActions(admin).edit(stop, withMoreRice);
  await driver.deliver(stop, { seenEditedAt: null });
  await expectCopyIsWhole(world);
  expect(phone.state.trips[postponed.id]).toMatchObject({
    status: 'available',
    notices: [{ kind: 'rest_returned', deliveryId: stop.id }],
  });
});
