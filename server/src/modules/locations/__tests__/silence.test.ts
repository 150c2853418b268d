import {
  closeDeviation,
  countOpenDeviations,
  listDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { expect, test } from 'vitest';
import { RELEASES, upgradeServer } from '../../../../../test/releases/release';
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

test('navigation explains three hours of silence, and the flag closes itself when positions return', async () => {
  const { admin, driver, trip, gaps, gapsAfter } = await startWatchedTrip();
  await report(driver, trip, pointAt(0, { beforeNavigation: true }));
  expect(await gapsAfter(175)).toMatchObject([{ severity: 'low', closedAt: null }]);
  expect(await admin.call(countOpenDeviations)).toEqual({ count: 0 });
  expect(await gapsAfter(10)).toMatchObject([{ severity: 'normal', closedAt: null }]);
  expect(await admin.call(countOpenDeviations)).toEqual({ count: 1 });

  await report(driver, trip, pointAt(0));
  expect(await gaps()).toMatchObject([{ closedAt: expect.any(String), closedByName: null }]);
  expect(await admin.call(countOpenDeviations)).toEqual({ count: 0 });
});

test('a rest explains a night’s silence, even if it arrives after the flag', async () => {
  const { driver, trip, gaps, gapsAfter } = await startWatchedTrip();
  expect(await gapsAfter(50)).toMatchObject([{ severity: 'normal' }]);
  await driver.log(trip, { type: 'rest', at: minutesFromNow(-45) });
  expect(await gaps()).toMatchObject([{ severity: 'low' }]);
  expect(await gapsAfter(13 * 60)).toMatchObject([{ severity: 'low' }]);
  expect(await gapsAfter(20)).toMatchObject([{ severity: 'normal' }]);
});

test('an upgrade from 1.0.0 closes the flags of silences that had ended, and no others', async () => {
  const release = RELEASES.find(({ version }) => version === '1.0.0');
  const endedAt = '2027-01-02T03:04:05.000Z';
  const { services } = await upgradeServer({
    ...release,
    dump: `${release.dump};
      insert into public.deviations (company_id, trip_id, driver_id, kind, subject, subject_id, occurred_at, context)
      select company_id, trip_id, driver_id, added, 'gap', gen_random_uuid(), occurred_at, '{"endedAt": "${endedAt}"}'
      from (table public.deviations limit 1) known, unnest('{silence,wrong_clock}'::text[]) added;`,
  });
  const added = services.db.selectFrom('deviations').where('subject', '=', 'gap');
  expect(await added.select(['kind', 'closedAt']).orderBy('kind').execute()).toEqual([
    { kind: 'silence', closedAt: endedAt },
    { kind: 'wrong_clock', closedAt: null },
  ]);
});
