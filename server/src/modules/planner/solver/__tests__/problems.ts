import { symmetricMatrixOf } from '@haulnote/contract/planner/travel.rule';
import fc from 'fast-check';

const upTo = (max: number, min = 0) => fc.noBias(fc.integer({ min, max }));
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 4 });
const listOf = (item, length: number) => fc.array(item, { minLength: length, maxLength: length });

const anyStop = fc.record({
  load: upTo(40),
  serviceSeconds: upTo(15),
  windows: fc.array(
    fc.tuple(upTo(250), upTo(100)).map(([from, length]) => ({ from, to: from + length })),
    { maxLength: 2 },
  ),
});

const anyVehicle = fc.record({
  capacity: maybe(upTo(150, 20)),
  startAt: upTo(80),
  workSeconds: maybe(upTo(400, 60)),
  drivingBreak: maybe(fc.record({ afterDrivingSeconds: upTo(100, 20), seconds: upTo(30) })),
});

// Each leg is drawn alone, so the way back differs and a detour is often the quicker way.
const anyMatrix = (size: number) => {
  const cells = listOf(upTo(40), size * size).map(values => Int32Array.from(values));
  return fc.record({ size: fc.constant(size), metres: cells, seconds: cells });
};

const named = (prefix: string) => items => items.map((item, n) => ({ ...item, id: prefix + n }));

export const anyProblem = (mostStops: number, mostVehicles: number) =>
  fc.tuple(upTo(mostStops), upTo(mostVehicles, 1)).chain(([stopCount, vehicleCount]) =>
    fc.record({
      stops: listOf(anyStop, stopCount).map(named('s')),
      vehicles: listOf(anyVehicle, vehicleCount).map(named('v')),
      matrix: anyMatrix(stopCount + 1),
    }),
  );

/** Adds a plan to start from, with locks, which may well break limits. */
export const withAnyStart = problem =>
  fc
    .tuple(
      listOf(fc.tuple(upTo(2 * problem.vehicles.length), fc.boolean()), problem.stops.length),
      listOf(upTo(5), problem.vehicles.length),
    )
    .map(([placings, lockDice]) => ({
      ...problem,
      vehicles: problem.vehicles.map((vehicle, index) => {
        const idsWhere = test =>
          problem.stops.filter((_, n) => test(...placings[n])).map(s => s.id);
        return {
          ...vehicle,
          stopIds: idsWhere(on => on === index),
          lockedStopIds: idsWhere((on, isLocked) => on === index && isLocked),
          isLocked: lockDice[index] === 0,
        };
      }),
    }));

/** Stops on a plane around the depot, where a metre takes a second. */
export const onPlane = (stops: Record<string, object>) => {
  const list = Object.entries(stops).map(([id, stop]) => ({
    id,
    x: 0,
    y: 0,
    load: 1,
    serviceSeconds: 0,
    windows: [],
    ...stop,
  }));
  const matrix = symmetricMatrixOf([{ x: 0, y: 0 }, ...list], (a, b) => {
    const metres = Math.round(Math.hypot(a.x - b.x, a.y - b.y));
    return { metres, seconds: metres };
  });
  return { stops: list, matrix };
};

/** A stop at each crossing of a square of streets 100 m apart, but for the depot's corner. */
export const onGrid = (side: number) =>
  onPlane(
    Object.fromEntries(
      Array.from({ length: side * side }, (_, n) => [
        `s${n}`,
        { x: 100 * (n % side), y: 100 * Math.floor(n / side) },
      ]).slice(1),
    ),
  );
