import {
  secondsWithBreaks,
  type DrivingBreak,
  type VehicleLimits,
} from '@haulnote/contract/planner/trip-evaluation.rule';
import type { PlaceTables } from './place-tables';

const NO_LEG = -1;

/**
 * Tells whether a trip has time for one more stop. It keeps each position's earliest departure and
 * latest arrival, breaks aside, which answers at once; only a trip that is long enough to need a
 * break is then followed stop by stop.
 */
export class Timetable {
  private readonly endBy: number;
  private readonly drivingBreak: DrivingBreak | undefined;
  private readonly legSeconds: Int32Array;
  private readonly departures: Float64Array;
  private readonly latestArrivals: Float64Array;
  private stopCount = 0;
  private drivingSeconds = 0;

  /** `places` is the trip's own array: the depot, its stops, and the depot again. */
  constructor(
    private readonly tables: PlaceTables,
    private readonly places: Int32Array,
    { startAt, workSeconds = Infinity, drivingBreak }: VehicleLimits,
  ) {
    this.endBy = startAt + workSeconds;
    this.drivingBreak = drivingBreak;
    this.legSeconds = new Int32Array(places.length);
    this.departures = new Float64Array(places.length);
    this.latestArrivals = new Float64Array(places.length);
    this.departures[0] = startAt;
    this.rebuild(0);
  }

  rebuild(stopCount: number): void {
    const { tables, places, legSeconds, departures, latestArrivals } = this;
    let drivingSeconds = 0;
    for (let leg = 0; leg <= stopCount; leg++) {
      const next = places[leg + 1]!;
      const seconds = stopCount === 0 ? 0 : tables.secondsOut[places[leg]! * tables.size + next]!;
      legSeconds[leg] = seconds;
      drivingSeconds += seconds;
      departures[leg + 1] = tables.departureAfter(next, departures[leg]! + seconds);
    }
    latestArrivals[stopCount + 1] = this.endBy;
    for (let at = stopCount; at > 0; at--) latestArrivals[at] = this.latestArrivalAt(at);
    this.stopCount = stopCount;
    this.drivingSeconds = drivingSeconds;
  }

  /** Takes in the stop just put at this position, and passes its effect on as far as it reaches. */
  addStopAt(position: number): void {
    const { tables, places, legSeconds, departures, latestArrivals } = this;
    const end = ++this.stopCount + 1;
    for (let at = end; at > position; at--) {
      legSeconds[at] = legSeconds[at - 1]!;
      departures[at] = departures[at - 1]!;
      latestArrivals[at] = latestArrivals[at - 1]!;
    }
    const row = places[position]! * tables.size;
    const secondsIn = tables.secondsIn[row + places[position - 1]!]!;
    const secondsOut = tables.secondsOut[row + places[position + 1]!]!;
    this.drivingSeconds += secondsIn + secondsOut - legSeconds[position - 1]!;
    legSeconds[position - 1] = secondsIn;
    legSeconds[position] = secondsOut;

    for (let at = position; at <= end; at++) {
      const departure = tables.departureAfter(
        places[at]!,
        departures[at - 1]! + legSeconds[at - 1]!,
      );
      if (at > position && departure === departures[at]) break;
      departures[at] = departure;
    }
    for (let at = position; at > 0; at--) {
      const latest = this.latestArrivalAt(at);
      if (at < position && latest === latestArrivals[at]) break;
      latestArrivals[at] = latest;
    }
  }

  /** Whether every window and the working day hold if this leg goes by way of the place. */
  hasTimeFor(place: number, leg: number): boolean {
    const { tables, places } = this;
    // Most legs fail even with no driving at all, which is known without reading the matrix.
    if (tables.departureAfter(place, this.departures[leg]!) > this.latestArrivals[leg + 1]!)
      return false;
    const secondsIn = tables.secondsIn[place * tables.size + places[leg]!]!;
    const departure = tables.departureAfter(place, this.departures[leg]! + secondsIn);
    if (departure === Infinity) return false;
    const secondsOut = tables.secondsOut[place * tables.size + places[leg + 1]!]!;
    if (departure + secondsOut > this.latestArrivals[leg + 1]!) return false;
    const addedSeconds = secondsIn + secondsOut - this.legSeconds[leg]!;
    return !this.needsBreak(addedSeconds) || this.isOnTimeWithBreaks(place, leg);
  }

  isOnTime(): boolean {
    return (
      this.isInWorkingDay(this.departures[this.stopCount + 1]!) &&
      (!this.needsBreak(0) || this.isOnTimeWithBreaks(0, NO_LEG))
    );
  }

  private latestArrivalAt(position: number): number {
    const leaveBy = this.latestArrivals[position + 1]! - this.legSeconds[position]!;
    return this.tables.latestArrivalFor(this.places[position]!, leaveBy);
  }

  private isInWorkingDay(time: number): boolean {
    return time <= this.endBy && time !== Infinity;
  }

  private needsBreak(addedSeconds: number): boolean {
    const rule = this.drivingBreak;
    return rule !== undefined && this.drivingSeconds + addedSeconds > rule.afterDrivingSeconds;
  }

  private isOnTimeWithBreaks(addedPlace: number, addedOnLeg: number): boolean {
    const { tables, places, drivingBreak } = this;
    let time = this.departures[0]!;
    let driven = 0;
    let from = places[0]!;
    for (let leg = 0; leg <= this.stopCount;) {
      const to = leg === addedOnLeg && from !== addedPlace ? addedPlace : places[++leg]!;
      const onRoadBefore = secondsWithBreaks(driven, drivingBreak);
      driven += tables.secondsOut[from * tables.size + to]!;
      time = tables.departureAfter(
        to,
        time + secondsWithBreaks(driven, drivingBreak) - onRoadBefore,
      );
      from = to;
    }
    return this.isInWorkingDay(time);
  }
}
