import { reportSync } from '@haulnote/contract/auth/auth.route';
import {
  getBoardFigures,
  listBoardTrips,
  listBoardVehicles,
} from '@haulnote/contract/board/board.route';
import { fromWallTime } from '@haulnote/contract/core/company-time.util';
import { expect, test } from 'vitest';
import { addRunningFleet } from '../../../../../bench/support/running-fleet';
import { createCarrier } from '../../../../../test/support/carrier';
import { pointAt, report, zoneAtNoon } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test('the day begins at the company’s midnight, by the time of the tap', async () => {
  const timeZone = zoneAtNoon();
  const { admin, driver, addTrip } = await createCarrier(server, { timeZone });
  const { day, has } = await admin.call(getBoardFigures);
  expect(has).toEqual({ vehicle: true, driver: true, trip: false });
  const afterMidnight = ms =>
    new Date(Date.parse(fromWallTime(`${day}T00:00`, timeZone)) + ms).toISOString();

  for (const at of [afterMidnight(-1), afterMidnight(0)]) {
    const trip = await addTrip({ stops: 1 });
    await driver.start(trip, { at });
    await driver.note(trip.deliveries[0], { createdAt: at });
    await driver.end(trip, { at });
  }
  const running = await addTrip({ stops: 3 });
  await driver.start(running);
  await driver.deliver(running.deliveries[0]);
  await driver.deliver(running.deliveries[0]);
  await addTrip({ plannedStart: afterMidnight(-1) });
  await addTrip({ plannedStart: afterMidnight(24 * 3_600_000) });

  expect(await admin.call(getBoardFigures)).toMatchObject({
    tripsInProgress: 1,
    tripsToStart: 1,
    tripsFinished: 1,
    stopsLeft: 2,
    delivered: 1,
    partial: 0,
    refused: 1,
  });
});

test('only the company’s running trips show, each with its position, phone and open deviations', async () => {
  const { admin, driver, addTrip, addDriver } = await createCarrier(server);
  const colleague = await addDriver({ name: 'Sônia Braga' });
  const trip = await addTrip();
  const unlocated = await addTrip({ driverId: colleague.id });
  await report(driver, await addTrip(), pointAt(0));
  await driver.start(trip, { lat: -22, lng: -42 });
  await colleague.start(unlocated, { lat: null, lng: null });
  expect(await admin.call(listBoardVehicles)).toMatchObject([{ plate: 'RIO2A18', lat: -22 }]);

  const point = pointAt(0);
  await report(driver, trip, point);
  await driver.note(trip.deliveries[0]);
  await driver.call(reportSync, { body: { pendingCount: 3, failedCount: 1 } });
  const find = async q => (await admin.call(listBoardTrips, { query: { q } })).rows;
  expect(await admin.call(listBoardVehicles)).toMatchObject([{ tripId: trip.id, ...point }]);
  expect(await find('rio-2a18')).toMatchObject([
    {
      id: trip.id,
      resolvedCount: 1,
      locatedAt: point.at,
      syncReport: { pendingCount: 3 },
      openDeviations: 1,
    },
    { id: unlocated.id, locatedAt: null, syncReport: null, openDeviations: 0 },
  ]);
  expect(await find('sonia')).toMatchObject([{ id: unlocated.id }]);
  expect(await find(trip.code)).toMatchObject([{ id: trip.id }]);
});

test('one urgent deviation outranks many lesser ones, and the pages hold each trip once', async () => {
  const { companyId, admin, driver, addTrip } = await createCarrier(server);
  const oldest = await addTrip({ plannedStart: '2020-01-01T10:00:00Z' });
  await driver.start(oldest);
  await driver.reportProblem(oldest);
  await driver.log(oldest, { lat: null, lng: null });
  await addRunningFleet(server, companyId, 30);

  const first = await admin.call(listBoardTrips);
  const second = await admin.call(listBoardTrips, { query: { after: first.next } });
  const [top, ...rest] = [...first.rows, ...second.rows];
  expect(top).toMatchObject({ id: oldest.id, worstDeviation: { kind: 'breakdown' } });
  expect(new Set(rest.map(({ id }) => id)).size).toBe(30);
  const counts = rest.map(({ openDeviations }) => openDeviations);
  expect(counts).toEqual(counts.toSorted((a, b) => b - a));
});
