import {
  earliestServiceAt,
  type ReceivingWindow,
  type StopNeeds,
} from '@haulnote/contract/planner/trip-evaluation.rule';
import type { Places } from './places';

const AT_DEPOT: StopNeeds = { load: 0, serviceSeconds: 0, windows: [] };
const NEIGHBOURS_KEPT = 250;

/** Gives the cells themselves when they are symmetric, which halves what the processor must cache. */
const transpose = (cells: Int32Array, size: number): Int32Array => {
  let turned = cells;
  for (let a = 0; a < size; a++)
    for (let b = 0; b < a; b++) {
      if (cells[a * size + b] === cells[b * size + a]) continue;
      if (turned === cells) turned = cells.slice();
      turned[a * size + b] = cells[b * size + a]!;
      turned[b * size + a] = cells[a * size + b]!;
    }
  return turned;
};

/** What the search reads about each place, laid out for its inner loops. */
export class PlaceTables {
  readonly size: number;
  /** A place's row holds the legs that leave it in the `…Out` tables, and that reach it in `…In`. */
  readonly metresOut: Int32Array;
  readonly metresIn: Int32Array;
  readonly secondsOut: Int32Array;
  readonly secondsIn: Int32Array;
  readonly loads: Float64Array;
  readonly serviceSeconds: Float64Array;
  readonly opensAt: Float64Array;
  readonly closesAt: Float64Array;
  /** The windows of a place that has more than one. */
  private readonly splitWindows: (readonly ReceivingWindow[] | null)[];
  private readonly neighbours: (Int32Array | null)[];

  constructor({ stops, matrix }: Places) {
    const places = [AT_DEPOT, ...stops];
    this.size = matrix.size;
    this.metresOut = matrix.metres;
    this.metresIn = transpose(matrix.metres, matrix.size);
    this.secondsOut = matrix.seconds;
    this.secondsIn = transpose(matrix.seconds, matrix.size);
    this.loads = Float64Array.from(places, place => place.load);
    this.serviceSeconds = Float64Array.from(places, place => place.serviceSeconds);
    this.opensAt = Float64Array.from(places, ({ windows }) =>
      windows.length > 0 ? Math.min(...windows.map(({ from }) => from)) : -Infinity,
    );
    this.closesAt = Float64Array.from(places, ({ windows }) =>
      windows.length > 0 ? Math.max(...windows.map(({ to }) => to)) : Infinity,
    );
    this.splitWindows = places.map(({ windows }) => (windows.length > 1 ? windows : null));
    this.neighbours = places.map(() => null);
  }

  /** When a vehicle that arrives at this time can leave, or Infinity if it is too late. */
  departureAfter(place: number, arriveAt: number): number {
    if (arriveAt > this.closesAt[place]!) return Infinity;
    const windows = this.splitWindows[place];
    const serveAt = windows
      ? earliestServiceAt(windows, arriveAt)
      : Math.max(arriveAt, this.opensAt[place]!);
    return serveAt + this.serviceSeconds[place]!;
  }

  /** The latest arrival that lets a vehicle leave by this time, given that some arrival does. */
  latestArrivalFor(place: number, leaveBy: number): number {
    const serveBy = leaveBy - this.serviceSeconds[place]!;
    const windows = this.splitWindows[place];
    if (!windows) return Math.min(serveBy, this.closesAt[place]!);
    let latest = -Infinity;
    for (const { from, to } of windows)
      if (from <= serveBy) latest = Math.max(latest, Math.min(serveBy, to));
    return latest;
  }

  /** The stop itself and then those around it, nearest first. */
  neighboursOf(place: number): Int32Array {
    return (this.neighbours[place] ??= this.findNeighbours(place));
  }

  private findNeighbours(place: number): Int32Array {
    const { size, metresIn, metresOut } = this;
    // Distance and place share one number, so that the array sorts natively.
    const keys = new Float64Array(size - 1);
    for (let other = 1; other < size; other++) {
      const cell = place * size + other;
      const distance = other === place ? 0 : 1 + metresIn[cell]! + metresOut[cell]!;
      keys[other - 1] = distance * size + other;
    }
    const nearest = keys.sort().subarray(0, NEIGHBOURS_KEPT);
    return new Int32Array(nearest.map(key => key % size));
  }
}
