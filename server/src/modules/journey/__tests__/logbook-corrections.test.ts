import { randomUUID } from 'node:crypto';
import { listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../../../../test/support/suite';
import { onTheRoadFor } from './logged-day';

const server = await serverForSuite();

test('the office’s corrections withdraw and raise a breach, and every original stays', async () => {
  const { admin, trip, log, at, correct, breaches, readTrip, auditOf } = await onTheRoadFor(
    server,
    500,
  );
  await log([0, 'driving_start'], [400, 'driving_end']);
  const [{ id }] = await breaches();

  const meal = await correct(200, 'meal_break');
  await correct(240, 'driving_start');
  expect(await breaches()).toMatchObject([{ id, context: { disproved: true } }]);

  const wait = await correct(200, 'waiting', { replacesId: meal.id, reason: 'It was a queue' });
  expect(await breaches()).toMatchObject([{ id, figure: '360', closedAt: null }]);
  expect(await auditOf(wait)).toMatchObject([
    {
      action: 'journey_event.corrected',
      changes: { journeyType: { from: 'meal_break', to: 'waiting' }, reason: { to: wait.reason } },
    },
  ]);

  await correct(200, 'waiting', { replacesId: wait.id, isRemoval: true, reason: 'Wrong driver' });
  expect(await breaches()).toMatchObject([{ id, figure: '400', occurredAt: at(330) }]);
  expect((await readTrip(trip)).journeyEvents.map(event => event.at)).toEqual(
    [0, 240, 400].map(at),
  );
  const { rows } = await admin.call(listJourneyEvents);
  expect(rows.map(row => `${row.type} ${row.minutes} ${row.struckBy?.reason}`).sort()).toEqual([
    'driving_end null undefined',
    'driving_start 160 undefined',
    'driving_start 240 undefined',
    'meal_break null It was a queue',
    'waiting null Wrong driver',
  ]);
});

test('a correction raises a breach in a lawful day of weeks ago', async () => {
  const { driver, trip, log, at, correct, lines, breaches, auditOf } = await onTheRoadFor(
    server,
    30_000,
  );
  await log([0, 'driving_start'], [300, 'driving_end']);
  const [, end] = await lines();
  await driver.end(trip, { at: at(300) });
  const moved = await correct(345, 'driving_end', { replacesId: end.id });
  expect(await auditOf(moved)).toMatchObject([{ changes: { journeyType: { to: 'driving_end' } } }]);
  expect(await breaches()).toMatchObject([{ figure: '345', occurredAt: at(330) }]);
});

test('a repeated correction is stored once, and of two for one event the second is refused', async () => {
  const { log, correct, lines } = await onTheRoadFor(server, 100);
  await log([0, 'driving_start']);
  const [{ id: replacesId }] = await lines();
  const results = await Promise.allSettled(
    [10, 20].map(minute => correct(minute, 'driving_start', { replacesId })),
  );
  expect(results.find(({ reason }) => reason).reason.message).toContain('edit_conflict');
  await correct(0, 'driving_start', results.find(({ value }) => value).value);
  expect(await lines()).toHaveLength(2);
});

test('a correction needs a reason, a possible time, and the driver’s own trip and event', async () => {
  const { addTrip, addDriver, correct, lines } = await onTheRoadFor(server, 100);
  const others = await addTrip({ driverId: (await addDriver()).id });
  for (const [minute, fields, problem] of [
    [10, { reason: ' ' }, '"reason":"required"'],
    [200, {}, '"at":"in_future"'],
    [-1500, {}, '"at":"long_before_trip"'],
    [10, { tripId: others.id }, '"tripId":"unknown"'],
    [10, { replacesId: randomUUID() }, '"replacesId":"unknown"'],
    [10, { isRemoval: true }, '"replacesId":"unknown"'],
  ])
    await expect(correct(minute, 'rest', fields)).rejects.toThrow(problem);
  expect(await lines()).toEqual([]);
});
