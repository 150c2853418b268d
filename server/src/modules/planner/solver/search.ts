import { BestPlan } from './best-plan';
import type { Budget, Standing } from './budget';
import { Inserter } from './inserter';
import { InsertionOrder } from './insertion-order';
import type { Random } from './random';
import { ruin } from './ruin';
import { NO_TRIP, type WorkingPlan } from './working-plan';

const SKIP_CHANCE = 0.01;
const VEHICLE_SWAP_CHANCE = 0.02;

/** How many iterations pass between two looks at the clock. */
export const BATCH = 100;

export interface SearchSetting {
  budget: Budget;
  random: Random;
  /** Turns the best plan's figures into a progress report, or into none. */
  report(best: Standing): Standing | null;
}

export interface ProblemTraits {
  /** Whether a plan with fewer trips beats a shorter one. */
  sparesVehicles: boolean;
  isFleetMixed: boolean;
  /** 1 for each stop that some open vehicle could serve if it had no other. */
  isServable: Uint8Array;
}

/** The moves that every phase of the search is made of, and the best plan that they have found. */
export class Search {
  readonly budget: Budget;
  readonly random: Random;
  readonly best: BestPlan;
  readonly inserter: Inserter;
  private readonly order: InsertionOrder;

  constructor(
    readonly plan: WorkingPlan,
    readonly traits: ProblemTraits,
    private readonly setting: SearchSetting,
  ) {
    this.budget = setting.budget;
    this.random = setting.random;
    this.best = new BestPlan(plan);
    this.inserter = new Inserter(plan, setting.random, traits.sparesVehicles);
    this.order = new InsertionOrder(plan.tables, setting.random);
  }

  /** What counts before distance, as one number: stops left out, and then vehicles used. */
  rank(unplannedCount = this.plan.unplannedCount): number {
    const { trips, usedTrips } = this.plan;
    return (
      unplannedCount * (trips.length + 1) + (this.traits.sparesVehicles ? usedTrips.length : 0)
    );
  }

  /** The unplanned stops that are worth another try. */
  waitingPlaces(): number[] {
    return this.plan.unplannedPlaces().filter(place => this.traits.isServable[place]);
  }

  /** Adds the stops that it takes out to `pending`. False means that the plan must be rolled back. */
  ruin(centre: number, pending: number[]): boolean {
    ruin(this.plan, this.random, centre, pending);
    if (this.traits.isFleetMixed && this.random.fraction() < VEHICLE_SWAP_CHANCE)
      this.swapVehicles();
    return this.plan.areChangesWithinLimits();
  }

  /** Inserts the stops. False means that a locked one, or too many, did not fit in `maxMetres`. */
  recreate(pending: number[], maxLeftOut: number, maxMetres: number): boolean {
    this.order.sort(pending);
    let leftOut = 0;
    for (let n = 0; n < pending.length; n++) {
      const place = pending[n]!;
      if (this.inserter.insert(place, maxMetres - this.plan.metres, SKIP_CHANCE)) continue;
      if (++leftOut > maxLeftOut || this.plan.lockedTripOf[place] !== NO_TRIP) return false;
    }
    return true;
  }

  /**
   * Inserts unplanned stops until none that is left fits anywhere. Near stops are numbered alike,
   * so taking them in order makes compact trips.
   */
  fill(): void {
    const { plan } = this;
    let pending: number[];
    do {
      pending = plan.unplannedPlaces();
      for (const place of pending) this.inserter.insert(place, Infinity, 0);
    } while (plan.unplannedCount < pending.length);
    this.accept();
  }

  accept(): void {
    this.plan.commit();
    this.best.keepIfBetter(this.rank());
  }

  finishBatch(): Promise<void> {
    const { metres, tripCount, unplannedCount } = this.best;
    return this.budget.spend(BATCH, this.setting.report({ metres, tripCount, unplannedCount }));
  }

  /** Moving a few stops at a time would never hand a whole trip to a vehicle that suits it better. */
  private swapVehicles(): void {
    const { plan } = this;
    const [ruined] = plan.changedTrips;
    const other = this.random.pick(plan.openTrips);
    if (ruined && ruined !== other && !plan.hasLockedStop(ruined) && !plan.hasLockedStop(other))
      plan.swapVehicles(ruined, other);
  }
}
