import { PlaceTables } from './place-tables';
import type { PlanProblem } from './solver.interface';
import { WorkingTrip } from './working-trip';

export const NO_TRIP = -1;

/** A vehicle's trip when the search begins. Unless it is locked, it breaks no limit. */
export interface StartingTrip {
  order: number[];
  lockedPlaces: number[];
  isLocked: boolean;
}

/**
 * The plan that the search changes in place. Changes stand once committed, and a rollback undoes
 * all since, at the cost of the changed trips alone. Locked trips and their stops are left out.
 */
export class WorkingPlan {
  readonly tables: PlaceTables;
  /** One for each vehicle of the problem. A locked vehicle's stays empty. */
  readonly trips: WorkingTrip[];
  /** The trips that may take stops, largest vehicle first. */
  readonly openTrips: WorkingTrip[];
  /** The stops that the search may move. */
  readonly openPlaces: number[] = [];
  /** For each place, the index of its trip, and of the trip that it may not leave. */
  readonly tripOf: Int32Array;
  readonly lockedTripOf: Int32Array;
  readonly usedTrips: WorkingTrip[] = [];
  readonly changedTrips: WorkingTrip[] = [];
  metres = 0;
  unplannedCount = 0;
  private readonly changeMarks: Uint8Array;

  constructor(problem: PlanProblem, starts: readonly StartingTrip[]) {
    const tables = new PlaceTables(problem);
    const hasWindows = problem.stops.some(stop => stop.windows.length > 0);
    this.tables = tables;
    this.trips = problem.vehicles.map(
      (vehicle, index) => new WorkingTrip(tables, index, vehicle, hasWindows),
    );
    this.openTrips = this.trips
      .filter(trip => !starts[trip.index]!.isLocked)
      .sort((a, b) => (a.capacity === b.capacity ? 0 : b.capacity - a.capacity));
    this.changeMarks = new Uint8Array(this.trips.length);
    this.tripOf = new Int32Array(tables.size).fill(NO_TRIP);
    this.lockedTripOf = this.tripOf.slice();
    starts.forEach(({ lockedPlaces }, index) => {
      for (const place of lockedPlaces) this.lockedTripOf[place] = index;
    });
    const leftOut = new Set(starts.flatMap(({ isLocked, order }) => (isLocked ? order : [])));
    for (let place = 1; place < tables.size; place++)
      if (!leftOut.has(place)) this.openPlaces.push(place);
    this.unplannedCount = this.openPlaces.length;
    for (const trip of this.openTrips)
      this.setStops(trip, Int32Array.from(starts[trip.index]!.order));
    this.commit();
  }

  unplannedPlaces(): number[] {
    return this.openPlaces.filter(place => this.tripOf[place] === NO_TRIP);
  }

  isChanged(trip: WorkingTrip): boolean {
    return this.changeMarks[trip.index] === 1;
  }

  insert(trip: WorkingTrip, place: number, leg: number): void {
    const { metres, stopCount } = this.beginChange(trip);
    trip.insert(place, leg);
    this.tripOf[place] = trip.index;
    this.updateTotals(trip, metres, stopCount);
  }

  /** Takes out `count` stops from a position on, and adds them to `removed`. */
  remove(trip: WorkingTrip, position: number, count: number, removed: number[]): void {
    if (count === 0) return;
    const { metres, stopCount, places } = this.beginChange(trip);
    for (let at = position; at < position + count; at++) {
      removed.push(places[at]!);
      this.tripOf[places[at]!] = NO_TRIP;
    }
    trip.remove(position, count);
    this.updateTotals(trip, metres, stopCount);
  }

  setStops(trip: WorkingTrip, stops: Int32Array): void {
    const { metres, stopCount } = this.beginChange(trip);
    this.releaseStops(trip);
    trip.setStops(stops, stops.length);
    this.claimStops(trip);
    this.updateTotals(trip, metres, stopCount);
  }

  swapVehicles(a: WorkingTrip, b: WorkingTrip): void {
    const stopsOfA = a.stops();
    this.setStops(a, b.stops());
    this.setStops(b, stopsOfA);
  }

  hasLockedStop(trip: WorkingTrip): boolean {
    return this.lockedTripOf.includes(trip.index);
  }

  /** Even a removal can break a limit: it moves a break, and a detour may be the quicker way. */
  areChangesWithinLimits(): boolean {
    for (const trip of this.changedTrips) if (!trip.isWithinLimits()) return false;
    return true;
  }

  commit(): void {
    while (this.changedTrips.length > 0) this.changeMarks[this.changedTrips.pop()!.index] = 0;
  }

  rollback(): void {
    for (const trip of this.changedTrips) {
      const { metres, stopCount } = trip;
      this.releaseStops(trip);
      trip.restore();
      this.claimStops(trip);
      this.updateTotals(trip, metres, stopCount);
    }
    this.commit();
  }

  commitIfWithinLimits(): boolean {
    const isWithinLimits = this.areChangesWithinLimits();
    if (isWithinLimits) this.commit();
    else this.rollback();
    return isWithinLimits;
  }

  private beginChange(trip: WorkingTrip): WorkingTrip {
    if (!this.isChanged(trip)) {
      this.changeMarks[trip.index] = 1;
      this.changedTrips.push(trip);
      trip.save();
    }
    return trip;
  }

  private updateTotals(trip: WorkingTrip, metresBefore: number, stopCountBefore: number): void {
    this.metres += trip.metres - metresBefore;
    this.unplannedCount -= trip.stopCount - stopCountBefore;
    if (stopCountBefore === 0 && trip.stopCount > 0) this.usedTrips.push(trip);
    if (stopCountBefore > 0 && trip.stopCount === 0)
      this.usedTrips.splice(this.usedTrips.indexOf(trip), 1);
  }

  /** Leaves alone a stop that another trip has claimed meanwhile. */
  private releaseStops({ places, stopCount, index }: WorkingTrip): void {
    for (let at = 1; at <= stopCount; at++)
      if (this.tripOf[places[at]!] === index) this.tripOf[places[at]!] = NO_TRIP;
  }

  private claimStops({ places, stopCount, index }: WorkingTrip): void {
    for (let at = 1; at <= stopCount; at++) this.tripOf[places[at]!] = index;
  }
}
