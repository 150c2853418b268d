import {
  isWithinLimits,
  type TripEvaluation,
  type VehicleLimits,
} from '@haulnote/contract/planner/trip-evaluation.rule';
import { evaluateOrder, stopPlacesOf } from './places';
import type { SearchSetting } from './search';
import { solve } from './solve';
import type { OrderProblem } from './solver.interface';

interface Candidate {
  order: number[];
  evaluation: TripEvaluation;
}

const candidateOf = (problem: OrderProblem, order: number[]): Candidate => ({
  order,
  evaluation: evaluateOrder(problem, problem.vehicle, order),
});

const secondsOver = ({ visits, overtimeSeconds }: TripEvaluation): number =>
  visits.reduce((sum, visit) => sum + visit.lateSeconds, overtimeSeconds);

const bestFirst = ({ evaluation: a }: Candidate, { evaluation: b }: Candidate): number =>
  a.missedWindows - b.missedWindows || secondsOver(a) - secondsOver(b) || a.metres - b.metres;

/** The shortest order of as many stops as the limits allow. */
const orderWithin = async (
  problem: OrderProblem,
  limits: VehicleLimits,
  setting: SearchSetting,
  endMark: number,
): Promise<number[]> => {
  const given = stopPlacesOf(problem);
  const order = isWithinLimits(evaluateOrder(problem, limits, given)) ? given : [];
  const start = { order, lockedPlaces: [], isLocked: false };
  const vehicles = [{ ...limits, id: '' }];
  const [found = []] = await solve({ ...problem, vehicles }, [start], setting, endMark);
  return found;
};

/** Moves one stop at a time to its best position, late or not, until no move helps. */
const relocateStops = async (
  problem: OrderProblem,
  start: Candidate,
  { budget, report }: SearchSetting,
  endMark: number,
): Promise<Candidate> => {
  const count = start.order.length;
  let best = start;
  for (let turn = 0, idle = 0; idle < count && budget.used < endMark; turn++) {
    const before = best;
    const place = 1 + (turn % count);
    const others = best.order.filter(other => other !== place);
    for (let position = 0; position < count; position++) {
      const moved = candidateOf(problem, others.toSpliced(position, 0, place));
      if (bestFirst(moved, best) < 0) best = moved;
    }
    idle = best === before ? idle + 1 : 0;
    await budget.spend(
      count,
      report({ metres: best.evaluation.metres, tripCount: 1, unplannedCount: 0 }),
    );
  }
  return best;
};

/** Every stop of one trip, in the best order found by the time that the budget reaches `endMark`. */
export const orderStops = async (
  problem: OrderProblem,
  setting: SearchSetting,
  endMark: number,
): Promise<number[]> => {
  const { budget } = setting;
  const given = stopPlacesOf(problem);
  const anyLoad = { ...problem.vehicle, capacity: undefined };
  const inDay = await orderWithin(problem, anyLoad, setting, budget.markAt(0.5, endMark));
  if (inDay.length === given.length) return inDay;

  const anyDay = { ...anyLoad, workSeconds: undefined };
  const inWindows = await orderWithin(problem, anyDay, setting, budget.markAt(0.6, endMark));
  const starts = [given, inDay, inWindows]
    .map(order => candidateOf(problem, [...new Set([...order, ...given])]))
    .sort(bestFirst);
  const results: Candidate[] = [];
  for (const start of starts) results.push(await relocateStops(problem, start, setting, endMark));
  return results.sort(bestFirst)[0]!.order;
};
