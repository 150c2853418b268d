import type { VehicleLimits } from '@haulnote/contract/planner/trip-evaluation.rule';
import type { PlaceTables } from './place-tables';
import { DEPOT } from './places';
import { Timetable } from './timetable';

/** One vehicle's trip as the search changes it. Only `WorkingPlan` calls what changes it. */
export class WorkingTrip {
  readonly capacity: number;
  /** The depot, the stops at positions 1 to `stopCount`, and the depot again. */
  readonly places: Int32Array;
  /** Leg `n` leads from position `n` to the next. */
  readonly legMetres: Int32Array;
  stopCount = 0;
  metres = 0;
  load = 0;
  /** Null when neither a window nor a working day limits the trip. */
  private readonly timetable: Timetable | null;
  private isTimetableStale = false;
  private readonly savedStops: Int32Array;
  private savedCount = 0;

  constructor(
    private readonly tables: PlaceTables,
    /** Its vehicle's position in the problem. */
    readonly index: number,
    vehicle: VehicleLimits,
    hasWindows: boolean,
  ) {
    this.capacity = vehicle.capacity ?? Infinity;
    this.places = new Int32Array(tables.size + 1);
    this.legMetres = new Int32Array(tables.size + 1);
    this.savedStops = new Int32Array(tables.size);
    const isTimed = hasWindows || vehicle.workSeconds !== undefined;
    this.timetable = isTimed ? new Timetable(tables, this.places, vehicle) : null;
  }

  stops(): Int32Array {
    return this.places.slice(1, this.stopCount + 1);
  }

  hasTimeFor(place: number, leg: number): boolean {
    return this.freshTimetable()?.hasTimeFor(place, leg) ?? true;
  }

  isWithinLimits(): boolean {
    return this.load <= this.capacity && (this.freshTimetable()?.isOnTime() ?? true);
  }

  insert(place: number, leg: number): void {
    const { tables, places, legMetres } = this;
    const timetable = this.freshTimetable();
    for (let at = ++this.stopCount; at > leg; at--) {
      places[at + 1] = places[at]!;
      legMetres[at + 1] = legMetres[at]!;
    }
    const metresIn = tables.metresIn[place * tables.size + places[leg]!]!;
    const metresOut = tables.metresOut[place * tables.size + places[leg + 2]!]!;
    this.metres += metresIn + metresOut - legMetres[leg]!;
    this.load += tables.loads[place]!;
    places[leg + 1] = place;
    legMetres[leg] = metresIn;
    legMetres[leg + 1] = metresOut;
    timetable?.addStopAt(leg + 1);
  }

  remove(position: number, count: number): void {
    const { tables, places, legMetres } = this;
    let removedMetres = legMetres[position - 1]!;
    for (let at = position; at < position + count; at++) {
      removedMetres += legMetres[at]!;
      this.load -= tables.loads[places[at]!]!;
    }
    this.stopCount -= count;
    for (let at = position; at <= this.stopCount + 1; at++) {
      places[at] = places[at + count]!;
      legMetres[at] = legMetres[at + count]!;
    }
    this.metres += this.measureLeg(position - 1) - removedMetres;
    this.isTimetableStale = true;
  }

  setStops(stops: Int32Array, count: number): void {
    const { tables, places } = this;
    this.stopCount = count;
    let load = 0;
    let metres = 0;
    for (let leg = 0; leg <= count; leg++) {
      const place = leg < count ? stops[leg]! : DEPOT;
      places[leg + 1] = place;
      load += tables.loads[place]!;
      metres += this.measureLeg(leg);
    }
    this.load = load;
    this.metres = metres;
    this.isTimetableStale = true;
  }

  save(): void {
    const { places, savedStops, stopCount } = this;
    for (let n = 0; n < stopCount; n++) savedStops[n] = places[n + 1]!;
    this.savedCount = stopCount;
  }

  restore(): void {
    this.setStops(this.savedStops, this.savedCount);
  }

  private measureLeg(leg: number): number {
    const { tables, places } = this;
    const cell = places[leg]! * tables.size + places[leg + 1]!;
    return (this.legMetres[leg] = this.stopCount === 0 ? 0 : tables.metresOut[cell]!);
  }

  private freshTimetable(): Timetable | null {
    if (this.isTimetableStale) {
      this.timetable?.rebuild(this.stopCount);
      this.isTimetableStale = false;
    }
    return this.timetable;
  }
}
