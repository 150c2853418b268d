import { NOWHERE } from '@haulnote/contract/core/place.util';
import { legBetween, pinnedAt } from '@haulnote/contract/planner/estimate.rule';
import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { atPlanTime, DEPOT, plannerOf, stopWeighing } from '../../../../../test/support/planner';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const HOUR = 3600;
const CAPACITY_KG = 1500;

const between = (min, max) => fc.integer({ min, max });

const anyStop = fc.record({
  kg: fc.oneof({ weight: 8, arbitrary: between(0, 500) }, fc.constantFrom(null, 1501)),
  offset: fc.option(fc.tuple(between(0, 200), between(-200, 200)), { freq: 8 }),
  opensAt: fc.option(between(4, 15), { freq: 2 }),
});

const anyMorning = fc.record({
  stops: fc.array(anyStop, { minLength: 8, maxLength: 24 }),
  moreVehicles: between(0, 2),
  workHours: between(2, 5),
  stopMinutes: between(0, 30),
});

const hourOf = hour => atPlanTime(`${String(hour).padStart(2, '0')}:00`);

const deliveryOf = ({ kg, offset, opensAt }, index) =>
  stopWeighing(index + 1, kg, {
    ...(offset
      ? { lat: DEPOT.lat + offset[0] / 1000, lng: DEPOT.lng + offset[1] / 1000 }
      : NOWHERE),
    window: opensAt && { from: hourOf(opensAt), to: hourOf(opensAt + 2) },
  });

/** Drives a released trip by the figures that were sent in. */
const expectWithinLimits = (stops, { workHours, stopMinutes }) => {
  let [here, time] = [DEPOT, 7 * HOUR];
  const driveTo = place => {
    time += legBetween(pinnedAt(here), pinnedAt(place)).seconds;
    here = place;
  };
  for (const stop of stops) {
    driveTo(stop);
    if (stop.opensAt) expect(time).toBeLessThanOrEqual((stop.opensAt + 2) * HOUR);
    time = Math.max(time, (stop.opensAt ?? 0) * HOUR) + stopMinutes * 60;
  }
  driveTo(DEPOT);
  expect(time).toBeLessThanOrEqual((7 + workHours) * HOUR);
  expect(stops.reduce((sum, { kg }) => sum + (kg ?? 0), 0)).toBeLessThanOrEqual(CAPACITY_KG);
};

test('every stop is planned once or listed with its reason, and no limit is broken', async () => {
  const reasons = new Set();
  const property = fc.asyncProperty(anyMorning, async morning => {
    const { workHours, stopMinutes } = morning;
    const carrier = await createCarrier(server);
    const planner = plannerOf(server, carrier);
    for (let n = 0; n < morning.moreVehicles; n++) await carrier.addVehicle(`VAN${n}`);
    await carrier.admin.call(savePlanSettings, {
      body: { depot: DEPOT, workMinutes: workHours * 60, stopMinutes },
    });
    const ids = await planner.addStops(morning.stops.map(deliveryOf));
    const sent = id => morning.stops[ids.indexOf(id)];

    const { edits, leftOut } = await planner.suggest();
    expect(await planner.draftedIds()).toEqual([]);
    await planner.save(edits);
    const { trips = [] } = (await planner.release(await planner.readRelease())).body;
    expect(trips).toHaveLength(edits.length);

    const planned = [];
    for (const { deliveries } of await Promise.all(trips.map(carrier.readTrip))) {
      expectWithinLimits(
        deliveries.map(stop => ({ ...stop, ...sent(stop.id) })),
        morning,
      );
      planned.push(...deliveries.map(({ id }) => id));
    }
    expect([...planned, ...leftOut.map(({ stopId }) => stopId)].sort()).toEqual(ids.toSorted());
    for (const { stopId, reason } of leftOut) {
      const { offset, kg } = sent(stopId);
      expect(reason === 'no_place').toBe(!offset);
      expect(reason === 'too_heavy').toBe(Boolean(offset) && kg > CAPACITY_KG);
      reasons.add(reason);
    }
  });
  await fc.assert(property, { numRuns: 6, seed: 16, endOnFailure: true });
  expect(reasons.size).toBeGreaterThanOrEqual(4);
}, 120_000);

test('a locked trip stays as it is, and a locked stop stays on its vehicle', async () => {
  const carrier = await createCarrier(server);
  const planner = plannerOf(server, carrier);
  const [second, third] = [await carrier.addVehicle('VAN2'), await carrier.addVehicle('VAN3')];
  await carrier.admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const ids = await planner.addStops([900, 900, 10, 10].map((kg, n) => stopWeighing(n + 1, kg)));
  await planner.move([ids[1], ids[0]], carrier.vehicle);
  await planner.move([ids[2]], second);
  await planner.move([ids[3]], third);
  await planner.change(({ id, draft }) => ({
    isLocked: id === carrier.vehicle.id,
    stops: draft.stops.map(stop => ({ ...stop, isLocked: id === third.id })),
  }));

  await planner.save((await planner.suggest()).edits);
  const drafts = (await planner.plan()).vehicles.map(({ draft }) => draft.stops);
  expect(drafts[0].map(({ id }) => id)).toEqual([ids[1], ids[0]]);
  expect(drafts[1]).toEqual([]);
  expect(drafts[2]).toEqual(
    expect.arrayContaining([
      { id: ids[3], isLocked: true },
      { id: ids[2], isLocked: false },
    ]),
  );
});
