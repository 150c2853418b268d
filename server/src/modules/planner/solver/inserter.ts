import type { Random } from './random';
import { NO_TRIP, type WorkingPlan } from './working-plan';
import type { WorkingTrip } from './working-trip';

// The best position is nearly always on the trip of a near stop, so far trips are seldom tried.
const NEAR_STOPS = 20;
const FAR_TRIPS_CHANCE = 0.05;

/** Puts a stop where it adds the least distance and breaks no limit or lock. */
export class Inserter {
  /** No stop starts a new trip once this many are in use. */
  maxTrips = Infinity;
  private bestTrip: WorkingTrip | null = null;
  private bestLeg = 0;
  /** Each call of `insert` is a turn, in which a trip is tried once. */
  private turn = 0;
  private readonly triedInTurn: Float64Array;
  private bestMetres = Infinity;

  constructor(
    private readonly plan: WorkingPlan,
    private readonly random: Random,
    /** Whether a new trip is the last resort, or as good as any other place. */
    private readonly sparesVehicles: boolean,
  ) {
    this.triedInTurn = new Float64Array(plan.trips.length);
  }

  /**
   * Tells whether the stop found a position that adds less than `metresAllowed`. Each one is
   * overlooked with `skipChance`, so that the same stops do not always go back the same way.
   */
  insert(place: number, metresAllowed: number, skipChance: number): boolean {
    const { plan } = this;
    this.bestTrip = null;
    this.bestMetres = metresAllowed;
    const lockedTrip = plan.lockedTripOf[place]!;
    if (lockedTrip === NO_TRIP) {
      this.turn++;
      this.tryNearTrips(place, skipChance);
      const isStuck = !this.bestTrip && metresAllowed === Infinity;
      if (isStuck || this.random.fraction() < FAR_TRIPS_CHANCE)
        this.tryTrips(plan.usedTrips, place, skipChance);
      if (!this.sparesVehicles || !this.bestTrip) this.tryNewTrip(place, skipChance);
    } else if (this.hasRoom(plan.trips[lockedTrip]!, place))
      this.tryTrip(plan.trips[lockedTrip]!, place, skipChance);
    if (!this.bestTrip) return false;
    plan.insert(this.bestTrip, place, this.bestLeg);
    return true;
  }

  private hasRoom(trip: WorkingTrip, place: number): boolean {
    return trip.load + this.plan.tables.loads[place]! <= trip.capacity;
  }

  private tryNearTrips(place: number, skipChance: number): void {
    const { tables, trips, tripOf, changedTrips } = this.plan;
    const neighbours = tables.neighboursOf(place);
    const reach = Math.min(neighbours.length, NEAR_STOPS);
    for (let n = 1; n < reach; n++) {
      const index = tripOf[neighbours[n]!]!;
      if (index !== NO_TRIP && this.triedInTurn[index] !== this.turn)
        this.tryOnce(trips[index]!, place, skipChance);
    }
    this.tryTrips(changedTrips, place, skipChance);
  }

  private tryTrips(trips: readonly WorkingTrip[], place: number, skipChance: number): void {
    for (let n = 0; n < trips.length; n++)
      if (this.triedInTurn[trips[n]!.index] !== this.turn)
        this.tryOnce(trips[n]!, place, skipChance);
  }

  private tryOnce(trip: WorkingTrip, place: number, skipChance: number): void {
    this.triedInTurn[trip.index] = this.turn;
    if (trip.stopCount > 0 && this.hasRoom(trip, place)) this.tryTrip(trip, place, skipChance);
  }

  private tryNewTrip(place: number, skipChance: number): void {
    const { tables, openTrips, usedTrips } = this.plan;
    const roundTrip = tables.metresOut[place]! + tables.metresIn[place]!;
    if (roundTrip >= this.bestMetres || usedTrips.length >= this.maxTrips) return;
    for (const trip of openTrips) {
      if (trip.stopCount > 0 || !this.hasRoom(trip, place)) continue;
      this.tryTrip(trip, place, skipChance);
      if (this.bestTrip === trip) return;
    }
  }

  private tryTrip(trip: WorkingTrip, place: number, skipChance: number): void {
    const { size, metresIn, metresOut } = this.plan.tables;
    const { places, legMetres, stopCount } = trip;
    const row = place * size;
    let bestMetres = this.bestMetres;
    for (let leg = 0; leg <= stopCount; leg++) {
      const metres =
        metresIn[row + places[leg]!]! + metresOut[row + places[leg + 1]!]! - legMetres[leg]!;
      if (metres >= bestMetres || !trip.hasTimeFor(place, leg)) continue;
      if (this.random.fraction() < skipChance) continue;
      bestMetres = metres;
      this.bestTrip = trip;
      this.bestLeg = leg;
    }
    this.bestMetres = bestMetres;
  }
}
