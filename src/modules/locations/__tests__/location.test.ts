import { randomUUID } from 'node:crypto';
import { getTripTrack } from '@haulnote/contract/locations/location.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { endItem, noteItems, startItem } from '../../../../test/support/outbox-items';
import { pointAt } from '../../../../test/support/points';
import { serverForSuite } from '../../../../test/support/suite';
import { locationFeature } from '../location.feature';
import { pointQueued } from '../store/points.slice';

const MINUTE = 60_000;

const server = await serverForSuite();

const nextTurn = () => new Promise(setImmediate);

/** A phone that has its trip and has then lost its signal, so that every point stays queued. */
const goOffline = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 1 });
  const phone = await openHeadlessPhone(server.url, carrier.driver, [locationFeature]);
  const { device, clock } = phone;
  device.locator.locate = async () => ({ lat: -22.9, lng: -42.8, timestamp: clock.now() });
  device.online.set(false);
  const begunAt = clock.now();
  const pass = async minutes => {
    await nextTurn();
    for (let minute = 0; minute < minutes; minute++) {
      clock.advance(MINUTE);
      await nextTurn();
    }
  };
  return {
    phone,
    device,
    trip,
    pass,
    queuedMinutes: () =>
      phone.state.points.queue.map(({ at }) => (Date.parse(at) - begunAt) / MINUTE),
    stored: async () => (await carrier.admin.call(getTripTrack, { params: trip })).points,
  };
};

test('points are taken at the start, every 2 minutes and on return, never in the background or off a trip', async () => {
  const { phone, device, trip, pass, queuedMinutes } = await goOffline();
  await pass(3);
  await phone.save(startItem(trip));
  await pass(5);
  device.foreground.set(false);
  await pass(10);
  device.foreground.set(true);
  await pass(3);
  expect(phone.pending).toHaveLength(1);
  await phone.save(noteItems(trip, trip.deliveries[0]), endItem(trip));
  await pass(10);
  expect(queuedMinutes()).toEqual([3, 5, 7, 18, 20]);
});

test('the point before navigation says so, and makes do with a recent fix when GPS hangs', async () => {
  const { phone, device, trip, pass } = await goOffline();
  await phone.save(startItem(trip));
  await pass(1);
  device.locator.locate = () => new Promise(() => {});
  const announced = phone.workspace.position.announceNavigation();
  phone.clock.advance(1000);
  await announced;
  expect(phone.state.points.queue.map(point => point.beforeNavigation)).toEqual([undefined, true]);
});

test('without permission, or with only an old fix, no point is made up', async () => {
  const { phone, device, trip, pass, queuedMinutes } = await goOffline();
  device.system.permissions.location = 'blocked';
  await phone.save(startItem(trip));
  await pass(4);
  device.system.permissions.location = 'granted';
  device.locator.locate = async () => ({
    lat: 1,
    lng: 1,
    timestamp: phone.clock.now() - 40 * MINUTE,
  });
  await pass(4);
  expect(queuedMinutes()).toEqual([]);
});

test('eight hours of points survive a restart, and go newest first, waiting for no upload and no start', async () => {
  const { phone, device, trip, pass, stored } = await goOffline();
  await phone.save(
    startItem(trip),
    noteItems(trip, trip.deliveries[0], { photos: [await phone.photo()] }),
  );
  await pass(8 * 60);
  await phone.workspace.store.commit('points');
  device.foreground.set(false);
  await phone.restart();
  const newest = phone.state.points.queue.at(-1);

  const sent = [];
  phone.wire = ({ line, body }, send) => {
    if (!line.endsWith('/locations')) return new Promise(() => {});
    sent.push(...body.points);
    return send();
  };
  device.online.set(true);
  await expect.poll(() => phone.state.points.queue).toEqual([]);
  expect(sent[0].at).toBe(newest.at);
  expect(await stored()).toHaveLength(241);
});

test('a long backlog arrives once despite a lost reply and points that the server refuses', async () => {
  const { phone, device, trip, stored } = await goOffline();
  const queue = (minute, tripId) =>
    phone.workspace.store.dispatch(pointQueued(pointAt(minute, { tripId })));
  for (let minute = -1100; minute < 0; minute++) queue(minute, trip.id);
  queue(0, randomUUID());

  phone.wire = (_, send) => send().then(reply => (reply.status === 200 ? Promise.reject() : reply));
  device.online.set(true);
  await phone.sync();
  expect(phone.state.points.queue).toHaveLength(1100);

  phone.wire = (_, send) => send();
  await phone.sync();
  expect(phone.state.points.queue).toEqual([]);
  expect(await stored()).toHaveLength(1100);
});
