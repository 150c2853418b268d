import { tryAnotherArea } from './another-area';
import { BATCH, type Search } from './search';
import { NO_TRIP, type WorkingPlan } from './working-plan';

// A round starts hot enough to redraw long hauls, and ends cool enough to sort a town's streets.
const FIRST_TEMPERATURE_IN_MEAN_LEGS = 1.3;
const LAST_TEMPERATURE_IN_MEDIAN_LEGS = 0.07;
const ROUND_ITERATIONS_PER_PAIR = 20;
const IDLE_ROUNDS = 3;
const RETRY_AMONG_NEAREST = 30;
const MOST_RETRIED = 4;

const temperaturesFor = ({ usedTrips, metres }: WorkingPlan): { first: number; last: number } => {
  const legs = usedTrips
    .flatMap(trip => [...trip.legMetres.subarray(0, trip.stopCount + 1)])
    .filter(leg => leg > 0)
    .sort((a, b) => a - b);
  if (legs.length === 0) return { first: 1, last: 1 };
  return {
    first: (FIRST_TEMPERATURE_IN_MEAN_LEGS * metres) / legs.length,
    last: LAST_TEMPERATURE_IN_MEDIAN_LEGS * legs[Math.floor(legs.length / 2)]!,
  };
};

const unplannedNear = ({ plan, random, traits }: Search, centre: number): number[] => {
  const found: number[] = [];
  if (plan.unplannedCount === 0) return found;
  const wanted = random.below(MOST_RETRIED + 1);
  const neighbours = plan.tables.neighboursOf(centre);
  const reach = Math.min(neighbours.length, RETRY_AMONG_NEAREST);
  for (let n = 0; n < reach && found.length < wanted; n++) {
    const place = neighbours[n]!;
    if (plan.tripOf[place] === NO_TRIP && traits.isServable[place]) found.push(place);
  }
  return found;
};

/** Ruins and recreates one area, and tells whether the result is one to go on from. */
const tryChange = (search: Search, temperature: number): boolean => {
  const { plan, random } = search;
  const rankBefore = search.rank();
  const maxMetres = plan.metres - temperature * Math.log(1 - random.fraction());
  const centre = random.pick(plan.openPlaces);
  const pending = unplannedNear(search, centre);
  const retried = pending.length;
  if (!search.ruin(centre, pending)) return false;

  // A better rank is worth any distance. With none in reach, a change that grows too long ends early.
  const mayRankBetter = search.rank(plan.unplannedCount - pending.length) < rankBefore;
  if (!search.recreate(pending, retried, mayRankBetter ? Infinity : maxMetres)) return false;
  const rank = search.rank();
  return rank < rankBefore || (rank === rankBefore && plan.metres < maxMetres);
};

const runBatch = (search: Search, temperature: number): void => {
  for (let n = 0; n < BATCH; n++)
    if (tryChange(search, temperature)) search.accept();
    else search.plan.rollback();
};

/** Cools once, over as many iterations as the problem's size deserves or as the budget has left. */
const coolOnce = async (search: Search, endMark: number): Promise<void> => {
  const { plan, budget } = search;
  const startMark = budget.used;
  const { first, last } = temperaturesFor(plan);
  const iterations = ROUND_ITERATIONS_PER_PAIR * plan.openPlaces.length ** 2;
  for (let done = 0; done < iterations && budget.used < endMark; done += BATCH) {
    const cooled = Math.max(done / iterations, (budget.used - startMark) / (endMark - startMark));
    runBatch(search, first * (last / first) ** cooled);
    if (plan.unplannedCount > 0) tryAnotherArea(search);
    await search.finishBatch();
  }
  search.best.restore();
};

/**
 * Shortens the plan by simulated annealing. A large problem spends its budget on one round; a small
 * one is heated again until a few rounds in a row find nothing better.
 */
export const anneal = async (search: Search, endMark: number): Promise<void> => {
  const { best, budget } = search;
  let idleRounds = 0;
  while (idleRounds < IDLE_ROUNDS && budget.used < endMark) {
    const { timesImproved } = best;
    await coolOnce(search, endMark);
    idleRounds = best.timesImproved > timesImproved ? 0 : idleRounds + 1;
  }
};
