import { exportJourneyEvents, listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';
import { onTheRoadFor } from './logged-day';

const server = await serverForSuite();

test('the list and its export pair a pause with a driving start that the filters hide', async () => {
  const { admin, log } = await onTheRoadFor(server, 200);
  await log([0, 'driving_start'], [60, 'rest'], [105, 'driving_start'], [150, 'rest']);
  const query = { type: 'rest' };
  expect((await admin.call(listJourneyEvents, { query })).rows).toMatchObject([
    { minutes: null, driverName: 'Davi Moreira' },
    { minutes: 45, tripCode: 'T-1' },
  ]);
  const csv = await (await admin.fetch(exportJourneyEvents, { query })).text();
  expect(csv.trim().split('\r\n').slice(2)).toEqual([expect.stringContaining(',Rest,45,')]);
  expect((await admin.call(listJourneyEvents, { query: { to: '2020-01-01' } })).rows).toEqual([]);
  expect((await (await createCarrier(server)).admin.call(listJourneyEvents)).rows).toEqual([]);
});

test('a pause pairs with no other driver’s driving start', async () => {
  const { admin, trip, log, at, addDriver, changeTrip } = await onTheRoadFor(server, 200);
  await log([0, 'meal_break'], [65, 'driving_start'], [70, 'driving_end']);
  const relief = await addDriver();
  await changeTrip(trip, { driverId: relief.id });
  await relief.log(trip, { at: at(20) });
  const { rows } = await admin.call(listJourneyEvents, { query: { type: 'meal_break' } });
  expect(rows).toMatchObject([{ minutes: 65 }]);
});
