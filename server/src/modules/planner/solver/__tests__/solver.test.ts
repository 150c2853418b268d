import { describe, expect, it } from 'vitest';
import { findBestOrder, planTrips } from '../solver';
import { onGrid, onPlane } from './problems';

const LIMITS = { iterations: 5000 };
const vehicle = (id: string, more = {}) => ({ id, startAt: 0, ...more });
const fleetOf = (count: number, more = {}) =>
  Array.from({ length: count }, (_, n) => vehicle(`v${n}`, more));
const loadsOf = ({ trips }) =>
  Object.fromEntries(trips.map(trip => [trip.vehicleId, trip.stopIds.toSorted()]));
const metresOf = ({ trips }) => trips.reduce((sum, trip) => sum + trip.evaluation.metres, 0);

describe('planning trips', () => {
  it('names why each stop is left out', async () => {
    const places = onPlane({
      light: { x: 10, load: 40 },
      near: { x: 20, load: 60 },
      extra: { x: 90, load: 70 },
      piano: { x: 10, load: 101 },
      early: { x: 200, windows: [{ from: 0, to: 199 }] },
      far: { x: 501 },
    });
    const vehicles = [vehicle('van', { capacity: 100, workSeconds: 1000 })];
    const plan = await planTrips({ ...places, vehicles }, LIMITS);
    expect(plan.unplanned).toEqual([
      { stopId: 'extra', reason: 'no_room' },
      { stopId: 'piano', reason: 'too_heavy' },
      { stopId: 'early', reason: 'window_unreachable' },
      { stopId: 'far', reason: 'no_time' },
    ]);
  });

  it('drives farther to spare a vehicle, unless distance alone is the goal', async () => {
    const problem = {
      ...onPlane({
        first: { x: 100, windows: [{ from: 0, to: 100 }] },
        second: { x: -100, windows: [{ from: 300, to: 300 }] },
        third: { x: 100, windows: [{ from: 500, to: 500 }] },
      }),
      vehicles: fleetOf(3),
    };
    const few = await planTrips(problem, LIMITS);
    const short = await planTrips({ ...problem, goal: 'least_distance' }, LIMITS);
    expect([few.trips.length, metresOf(few)]).toEqual([1, 600]);
    expect([short.trips.length, metresOf(short)]).toEqual([2, 400]);
  });

  it('sends the smallest vehicle that can do the whole trip', async () => {
    const vehicles = [
      vehicle('lorry', { capacity: 100 }),
      vehicle('bike', { capacity: 1 }),
      vehicle('van', { capacity: 10 }),
    ];
    const plan = await planTrips({ ...onPlane({ a: { x: 5 }, b: { x: 9 } }), vehicles }, LIMITS);
    expect(loadsOf(plan)).toEqual({ van: ['a', 'b'] });
  });

  it('unloads an overloaded trip, but for its locked stop', async () => {
    const places = onPlane({ a: { x: 100 }, b: { x: 110 }, c: { x: -100 }, d: { x: -110 } });
    const vehicles = [
      vehicle('one', { capacity: 2, stopIds: ['a', 'b', 'c', 'd'], lockedStopIds: ['d'] }),
      vehicle('two', { capacity: 2 }),
    ];
    const plan = await planTrips({ ...places, vehicles }, LIMITS);
    expect(loadsOf(plan)).toEqual({ one: ['c', 'd'], two: ['a', 'b'] });
  });

  it('sorts locked stops that miss a window, and then adds to them', async () => {
    const places = onPlane({
      late: { x: 300 },
      urgent: { x: -100, windows: [{ from: 0, to: 100 }] },
      added: { x: 200 },
    });
    const stopIds = ['late', 'urgent'];
    const vehicles = [vehicle('van', { stopIds, lockedStopIds: stopIds })];
    const { trips, unplanned } = await planTrips({ ...places, vehicles }, LIMITS);
    expect([trips[0].stopIds[0], unplanned]).toEqual(['urgent', []]);
  });

  it('plans stops that all lie at the depot', async () => {
    const vehicles = fleetOf(3, { capacity: 2 });
    const plan = await planTrips({ ...onPlane({ a: {}, b: {}, c: {} }), vehicles }, LIMITS);
    expect([plan.trips.length, plan.unplanned]).toEqual([2, []]);
  });

  it.each([
    [{ vehicles: [] }, 'there is no vehicle'],
    [{ vehicles: [vehicle('v'), vehicle('v')] }, 'vehicle v is given twice'],
    [{ vehicles: fleetOf(2, { stopIds: ['a'] }) }, 'planned stop a is given twice'],
    [{ vehicles: fleetOf(1, { stopIds: ['z'] }) }, 'planned stop z is not among the stops'],
    [{ vehicles: fleetOf(1, { lockedStopIds: ['a'] }) }, 'locked stop a is not on vehicle v0'],
    [{ matrix: onGrid(2).matrix }, 'the matrix must hold 2 places'],
    [onPlane({ a: { load: 1.5 } }), 'stops.0.load'],
    [onPlane({ a: { windows: [{ from: 9, to: 8 }] } }), 'closes before it opens'],
  ])('refuses malformed problem %#', async (fault, message) => {
    const problem = { ...onPlane({ a: {} }), vehicles: fleetOf(1), ...fault };
    await expect(planTrips(problem, LIMITS)).rejects.toThrow(message);
  });
});

describe('a search', () => {
  const town = { ...onGrid(9), vehicles: fleetOf(12, { capacity: 9 }) };
  /** A clock that moves on by this much each time that it is read. */
  const steppingClock = (stepMs: number) => {
    let time = 0;
    return () => (time += stepMs);
  };

  it('gives the same plan for the same seed, also across a structured clone', async () => {
    const plan = await planTrips(town, { iterations: 500, seed: 7 });
    const again = await planTrips(structuredClone(town), { iterations: 500, seed: 7 });
    expect(structuredClone(again)).toEqual(plan);
    expect(await planTrips(town, { iterations: 500, seed: 8 })).not.toEqual(plan);
  });

  it('reports the best plan so far, locked trips included, until its time is up', async () => {
    const vehicles = [...town.vehicles, vehicle('fixed', { stopIds: ['s80'], isLocked: true })];
    const reports = [];
    const plan = await planTrips(
      { ...town, vehicles },
      { seconds: 1, now: steppingClock(100), onProgress: report => reports.push(report) },
    );
    expect(reports.map(report => report.fraction * 10)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(reports.at(-1)).toEqual({
      fraction: 1,
      metres: metresOf(plan),
      tripCount: plan.trips.length,
      unplannedCount: 0,
    });
  });

  it('hears an abort from outside, and gives the best plan so far', async () => {
    const stop = new AbortController();
    const reports = [];
    const plan = await planTrips(town, {
      seconds: 3600,
      now: steppingClock(100),
      signal: stop.signal,
      onProgress: report => reports.push(report) === 5 && setImmediate(() => stop.abort()),
    });
    expect(reports).toHaveLength(5);
    expect([metresOf(plan), plan.unplanned]).toEqual([reports[4].metres, []]);
  });

  it('ends by itself once a small problem stops improving', async () => {
    let used = 1;
    await planTrips(
      { ...onGrid(3), vehicles: town.vehicles },
      {
        iterations: 1_000_000,
        now: steppingClock(100),
        onProgress: report => (used = report.fraction),
      },
    );
    expect(used).toBeLessThan(0.02);
  });
});

describe('the best order of a trip', () => {
  it('walks a grid of streets with no wasted step', async () => {
    const trip = await findBestOrder(
      { ...onGrid(6), vehicle: { startAt: 0 } },
      { iterations: 20_000 },
    );
    expect(trip.evaluation.metres).toBe(3600);
  });

  it('keeps every stop when limits cannot be met, and meets the windows that it can', async () => {
    const places = onPlane({
      any: { x: 300 },
      hopeless: { x: 200, windows: [{ from: 0, to: 50 }] },
      urgent: { x: -100, windows: [{ from: 0, to: 100 }] },
    });
    const limits = { startAt: 0, capacity: 2, workSeconds: 500 };
    expect(await findBestOrder({ ...places, vehicle: limits }, LIMITS)).toMatchObject({
      stopIds: ['urgent', 'hopeless', 'any'],
      evaluation: { missedWindows: 1, overload: 1, overtimeSeconds: 300 },
    });
  });
});
