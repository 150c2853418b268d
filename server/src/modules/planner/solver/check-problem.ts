import * as v from 'valibot';
import type { PlanProblem } from './solver.interface';

const Time = v.pipe(v.number(), v.safeInteger());
const Amount = v.pipe(Time, v.minValue(0));

const Window = v.pipe(
  v.object({ from: Time, to: Time }),
  v.check(({ from, to }) => from <= to, 'The window closes before it opens'),
);

const Numbers = v.object({
  stops: v.array(v.object({ load: Amount, serviceSeconds: Amount, windows: v.array(Window) })),
  vehicles: v.array(
    v.object({
      capacity: v.optional(Amount),
      startAt: Time,
      workSeconds: v.optional(Amount),
      drivingBreak: v.optional(
        v.object({ afterDrivingSeconds: v.pipe(Time, v.minValue(1)), seconds: Amount }),
      ),
    }),
  ),
});

const refuse = (fault: string): never => {
  throw new RangeError(`Cannot plan: ${fault}.`);
};

const uniqueIds = (ids: readonly string[], kind: string): Set<string> => {
  const seen = new Set<string>();
  for (const id of ids) {
    if (seen.has(id)) refuse(`${kind} ${id} is given twice`);
    seen.add(id);
  }
  return seen;
};

const checkIds = ({ stops, vehicles }: PlanProblem): void => {
  const idOf = ({ id }: { id: string }): string => id;
  const known = uniqueIds(stops.map(idOf), 'stop');
  const planned = vehicles.flatMap(({ stopIds = [] }) => stopIds);
  uniqueIds(vehicles.map(idOf), 'vehicle');
  for (const id of uniqueIds(planned, 'planned stop'))
    if (!known.has(id)) refuse(`planned stop ${id} is not among the stops`);
  for (const { id, stopIds = [], lockedStopIds = [] } of vehicles)
    for (const locked of lockedStopIds)
      if (!stopIds.includes(locked)) refuse(`locked stop ${locked} is not on vehicle ${id}`);
};

const checkMatrix = ({ stops, matrix }: PlanProblem): void => {
  const size = stops.length + 1;
  for (const cells of [matrix.metres, matrix.seconds]) {
    if (matrix.size !== size || cells.length !== size * size)
      refuse(`the matrix must hold ${size} places, the depot and each stop`);
    for (let cell = 0; cell < cells.length; cell++)
      if (cells[cell]! < 0) refuse('the matrix holds a negative leg');
  }
};

/** Throws a RangeError that names the first fault of a malformed problem. */
export const checkProblem = (problem: PlanProblem): void => {
  const [issue] = v.safeParse(Numbers, problem, { abortEarly: true }).issues ?? [];
  if (issue) refuse(`${v.getDotPath(issue)}: ${issue.message}`);
  if (problem.vehicles.length === 0) refuse('there is no vehicle');
  checkIds(problem);
  checkMatrix(problem);
};
