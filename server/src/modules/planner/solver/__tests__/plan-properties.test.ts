import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findBestOrder, planTrips } from '../solver';
import { arrangementsOf, compareScores, drive, fitsSomewhere, scoreOf } from './checker';
import { anyProblem, withAnyStart } from './problems';

const anyLimits = fc.record({ seed: fc.nat(), iterations: fc.constantFrom(0, 300, 1500) });
const idsOf = problem => problem.stops.map(stop => stop.id);
const ordersOf = ({ vehicles }, { trips }) =>
  vehicles.map(({ id }) => trips.find(trip => trip.vehicleId === id)?.stopIds ?? []);
const areValid = (problem, orders) =>
  orders.every((order, n) => drive(problem, problem.vehicles[n], order).isValid);

const expectLocksAndLimitsKept = (problem, vehicle, order: string[]) => {
  if (vehicle.isLocked) return expect(order).toEqual(vehicle.stopIds);
  expect(order).toEqual(expect.arrayContaining(vehicle.lockedStopIds));
  if (drive(problem, vehicle, order).isValid) return;
  // Only the operator's own locks may break a limit.
  expect(order).toHaveLength(vehicle.lockedStopIds.length);
  expect(drive(problem, vehicle, vehicle.lockedStopIds).isValid).toBe(false);
};

const expectTrueReason = (problem, orders: string[][], { stopId, reason }) => {
  const options = problem.vehicles.map((vehicle, n) => {
    const isOpen = !vehicle.isLocked && drive(problem, vehicle, orders[n]).isValid;
    expect(isOpen && fitsSomewhere(problem, vehicle, orders[n], stopId)).toBe(false);
    const hasRoom = isOpen && drive(problem, vehicle, [...orders[n], stopId]).fits;
    return { ...drive(problem, vehicle, [stopId]), hasRoom };
  });
  const isCarried = options.some(alone => alone.fits);
  const isReached = options.some(alone => alone.fits && alone.missed === 0);
  const able = options.filter(alone => alone.isValid);
  const lacksRoom = able.length > 0 && able.every(({ hasRoom }) => !hasRoom);
  expect({
    too_heavy: !isCarried,
    window_unreachable: isCarried && !isReached,
    no_room: lacksRoom,
    no_time: isReached && !lacksRoom,
  }).toHaveProperty(reason, true);
};

describe('any problem', () => {
  it('has every stop planned once or listed with its reason, and no limit or lock broken', async () => {
    const reasonsSeen = new Set();
    const problems = anyProblem(24, 5).chain(withAnyStart);
    const goals = fc.constantFrom('fewest_vehicles', 'least_distance');
    const property = fc.asyncProperty(problems, goals, anyLimits, async (problem, goal, limits) => {
      const plan = await planTrips({ ...problem, goal }, limits);
      const orders = ordersOf(problem, plan);
      const listed = plan.unplanned.map(({ stopId }) => stopId);
      const planned = plan.trips.flatMap(trip => trip.stopIds);
      expect([...planned, ...listed].sort()).toEqual(idsOf(problem).sort());
      expect(orders.flat()).toEqual(planned);
      problem.vehicles.forEach((vehicle, n) =>
        expectLocksAndLimitsKept(problem, vehicle, orders[n]),
      );
      for (const { vehicleId, stopIds, evaluation } of plan.trips) {
        const driven = drive(
          problem,
          problem.vehicles.find(({ id }) => id === vehicleId),
          stopIds,
        );
        expect(evaluation.metres).toBe(driven.metres);
        expect(evaluation.visits.map(visit => visit.arriveAt)).toEqual(driven.arrivals);
      }
      for (const leftOut of plan.unplanned) {
        expectTrueReason(problem, orders, leftOut);
        reasonsSeen.add(leftOut.reason);
      }
    });
    await fc.assert(property, { numRuns: 400 });
    expect(reasonsSeen.size).toBe(4);
  });

  it('never gets a worse plan than the one that it starts from', async () => {
    const property = fc.asyncProperty(anyProblem(24, 5), anyLimits, async (problem, limits) => {
      const before = ordersOf(problem, await planTrips(problem, { iterations: 1000 }));
      const vehicles = problem.vehicles.map((vehicle, n) => ({ ...vehicle, stopIds: before[n] }));
      const after = ordersOf(problem, await planTrips({ ...problem, vehicles }, limits));
      expect(compareScores(scoreOf(problem, after), scoreOf(problem, before))).toBeLessThanOrEqual(
        0,
      );
    });
    await fc.assert(property, { numRuns: 60 });
  });

  it('nearly always gets the best of all plans when it has a handful of stops', async () => {
    let bestFound = 0;
    for (const problem of fc.sample(anyProblem(5, 2), 100)) {
      // One more list than there are vehicles holds the stops left out.
      const [best] = arrangementsOf(idsOf(problem), problem.vehicles.length + 1)
        .map(lists => lists.slice(1))
        .filter(orders => areValid(problem, orders))
        .map(orders => scoreOf(problem, orders))
        .sort(compareScores);
      const plan = await planTrips(problem, { iterations: 10_000 });
      if (compareScores(scoreOf(problem, ordersOf(problem, plan)), best) === 0) bestFound++;
    }
    expect(bestFound).toBeGreaterThanOrEqual(97);
  });
});

describe('the best order of any trip', () => {
  const scoreOrder = (problem, order: string[]) => {
    const { missed, lateSeconds, overtime, metres } = drive(problem, problem.vehicle, order);
    return [missed, lateSeconds + overtime, metres];
  };
  const anyTrip = (mostStops: number) =>
    anyProblem(mostStops, 1).map(({ vehicles, ...rest }) => ({ ...rest, vehicle: vehicles[0] }));

  it('keeps every stop, and is no worse than the order given', async () => {
    const property = fc.asyncProperty(anyTrip(14), anyLimits, async (problem, limits) => {
      const { stopIds } = await findBestOrder(problem, limits);
      expect(stopIds.toSorted()).toEqual(idsOf(problem).sort());
      const given = scoreOrder(problem, idsOf(problem));
      expect(compareScores(scoreOrder(problem, stopIds), given)).toBeLessThanOrEqual(0);
    });
    await fc.assert(property, { numRuns: 150 });
  });

  it('is nearly always the best of all orders when it has a handful of stops', async () => {
    let bestFound = 0;
    for (const problem of fc.sample(anyTrip(6), 100)) {
      const [best] = arrangementsOf(idsOf(problem), 1)
        .map(([order]) => scoreOrder(problem, order))
        .sort(compareScores);
      const { stopIds } = await findBestOrder(problem, { iterations: 20_000 });
      if (compareScores(scoreOrder(problem, stopIds), best) === 0) bestFound++;
    }
    expect(bestFound).toBeGreaterThanOrEqual(97);
  });
});
