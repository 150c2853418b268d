import { evaluateOrder } from './places';
import type { PlanProblem, UnplannedReason } from './solver.interface';

/** `rooms` holds the load that each vehicle of the finished plan could still take. */
export const reasonLeftOut = (
  problem: PlanProblem,
  rooms: readonly number[],
  place: number,
): UnplannedReason => {
  const carrying = problem.vehicles
    .map((vehicle, n) => ({ alone: evaluateOrder(problem, vehicle, [place]), room: rooms[n]! }))
    .filter(({ alone }) => alone.overload === 0);
  if (carrying.length === 0) return 'too_heavy';
  const arriving = carrying.filter(({ alone }) => alone.missedWindows === 0);
  if (arriving.length === 0) return 'window_unreachable';
  const returning = arriving.filter(({ alone }) => alone.overtimeSeconds === 0);
  if (returning.length === 0) return 'no_time';
  return returning.some(({ alone, room }) => alone.load <= room) ? 'no_time' : 'no_room';
};
