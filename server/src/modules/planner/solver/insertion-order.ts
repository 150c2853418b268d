import type { PlaceTables } from './place-tables';
import type { Random } from './random';

/** Sorts stops for insertion, each time by a rule drawn at random. */
export class InsertionOrder {
  /** A rule is a key for each place, lowest first. It is listed once for each chance it has. */
  private readonly rules: Float64Array[];
  private readonly shuffled: Float64Array;

  constructor(
    { size, loads, metresOut, opensAt, closesAt }: PlaceTables,
    private readonly random: Random,
  ) {
    const nearestFirst = Float64Array.from(metresOut.subarray(0, size));
    const farthestFirst = nearestFirst.map(metres => -metres);
    const heaviestFirst = loads.map(load => -load);
    const narrowestFirst = closesAt.map((time, place) => time - opensAt[place]!);
    const lastToOpenFirst = opensAt.map(time => -time);
    const windowChances = closesAt.some(Number.isFinite) ? 1 : 0;
    this.shuffled = new Float64Array(size);
    const chances: [Float64Array, number][] = [
      [this.shuffled, 4],
      [heaviestFirst, 4],
      [farthestFirst, 2],
      [nearestFirst, 1],
      [narrowestFirst, 2 * windowChances],
      [lastToOpenFirst, windowChances],
      [closesAt, windowChances],
    ];
    this.rules = chances.flatMap(([keys, count]) => Array.from({ length: count }, () => keys));
  }

  sort(places: number[]): void {
    const keys = this.random.pick(this.rules);
    if (keys === this.shuffled) for (const place of places) keys[place] = this.random.fraction();
    // On ten or so stops an insertion sort is quicker than `Array.sort` and its callback.
    for (let n = 1; n < places.length; n++) {
      const place = places[n]!;
      let at = n;
      for (; at > 0 && keys[places[at - 1]!]! > keys[place]!; at--) places[at] = places[at - 1]!;
      places[at] = place;
    }
  }
}
