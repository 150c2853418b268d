import type { WorkingPlan } from './working-plan';

/** A copy of the best plan seen: that of the lowest rank, and then of the least distance. */
export class BestPlan {
  metres = Infinity;
  tripCount = 0;
  unplannedCount = 0;
  timesImproved = 0;
  private rank = Infinity;
  /** The stops of every trip, one trip after another. */
  private readonly stops: Int32Array;
  private readonly stopCounts: Int32Array;

  constructor(private readonly plan: WorkingPlan) {
    this.stops = new Int32Array(plan.tables.size);
    this.stopCounts = new Int32Array(plan.trips.length);
  }

  keepIfBetter(rank: number): void {
    const { plan, stops } = this;
    if (rank > this.rank || (rank === this.rank && plan.metres >= this.metres)) return;
    this.rank = rank;
    this.metres = plan.metres;
    this.tripCount = plan.usedTrips.length;
    this.unplannedCount = plan.unplannedCount;
    this.timesImproved++;
    let next = 0;
    for (const { index, places, stopCount } of plan.openTrips) {
      this.stopCounts[index] = stopCount;
      for (let at = 1; at <= stopCount; at++) stops[next++] = places[at]!;
    }
  }

  /** Makes it the working plan again. */
  restore(): void {
    let start = 0;
    for (const trip of this.plan.openTrips) {
      const end = start + this.stopCounts[trip.index]!;
      this.plan.setStops(trip, this.stops.subarray(start, end));
      start = end;
    }
    this.plan.commit();
  }
}
