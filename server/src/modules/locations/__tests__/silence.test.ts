import { closeDeviation, listDeviations } from '@haulnote/contract/deviations/deviation.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import {
  letMinutesPass,
  minutesFromNow,
  pointAt,
  report,
} from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';
import { watchSilence } from '../silence.service';

const server = await serverForSuite();

const startWatchedTrip = async () => {
  const { driver, admin, addTrip } = await createCarrier(server);
  const trip = await addTrip({ stops: 1 });
  await driver.start(trip);
  const gaps = async (at?) => {
    await watchSilence(server.services, at);
    const query = { kind: 'silence', status: 'all' } as const;
    return (await admin.call(listDeviations, { query })).rows.reverse();
  };
  const gapsAfter = minutes => letMinutesPass(server, trip, minutes).then(() => gaps());
  return { driver, admin, trip, gaps, gapsAfter };
};

test('exactly 30 minutes of silence is allowed, and a moment more is flagged', async () => {
  const { driver, trip, gaps } = await startWatchedTrip();
  const point = pointAt(0);
  await report(driver, trip, point);
  const after = ms => new Date(Date.parse(point.at) + ms).toISOString();
  expect(await gaps(after(30 * 60_000))).toEqual([]);
  expect(await gaps(after(30 * 60_000 + 1))).toMatchObject([
    { figure: '31', occurredAt: point.at, context: { lat: point.lat, isNavigating: false } },
  ]);
});

test('a gap is flagged once however many processes watch, even after its flag is closed', async () => {
  const { admin, trip, gaps, gapsAfter } = await startWatchedTrip();
  await letMinutesPass(server, trip, 40);
  await Promise.all([1, 2, 3].map(() => watchSilence(server.services)));
  const [gap, ...others] = await gaps();
  expect(others).toEqual([]);

  await admin.call(closeDeviation, { params: gap, body: { comment: 'Called the driver.' } });
  expect(await gapsAfter(60)).toMatchObject([
    { id: gap.id, figure: '101', context: { endedAt: null } },
  ]);
});

test('a recent point ends a gap and fixes its minutes, and the next gap gets its own flag', async () => {
  const { driver, trip, gaps, gapsAfter } = await startWatchedTrip();
  await gapsAfter(90);
  await report(driver, trip, pointAt(-80));
  expect(await gaps()).toMatchObject([{ context: { endedAt: null, latePoints: 1 } }]);

  await report(driver, trip, pointAt(-25));
  expect(await gapsAfter(20)).toMatchObject([
    { figure: '91', context: { endedAt: expect.any(String) } },
  ]);
  expect(await gapsAfter(15)).toMatchObject([{ figure: '91' }, { figure: '36' }]);
});

test('a flag tells of navigation, and of the rest and points that were still on the phone', async () => {
  const { driver, trip, gaps, gapsAfter } = await startWatchedTrip();
  await report(driver, trip, pointAt(0, { beforeNavigation: true }));
  expect(await gapsAfter(50)).toMatchObject([
    { context: { isNavigating: true, activity: null, latePoints: 0 } },
  ]);

  await driver.log(trip, { type: 'rest', at: minutesFromNow(-40) });
  await driver.log(trip, { type: 'driving_start' });
  await report(driver, trip, pointAt(0), pointAt(-38), pointAt(-40));
  expect(await gaps()).toMatchObject([{ context: { activity: 'rest', latePoints: 2 } }]);
});

test('ending a trip ends its gap, and a finished trip is never flagged', async () => {
  const { driver, trip, gapsAfter } = await startWatchedTrip();
  await gapsAfter(35);
  await driver.note(trip.deliveries[0]);
  await driver.end(trip);
  expect(await gapsAfter(120)).toMatchObject([
    { figure: '36', context: { endedAt: expect.any(String) } },
  ]);
});
