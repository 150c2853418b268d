import { NumberList } from '../number-list';

const BUCKETS = 2 ** 22;

/** Numbers OpenStreetMap ids in the order of adding, at a fifth of the memory that a Map takes. */
export class IdTable {
  private readonly ids = new NumberList(Float64Array);
  private readonly earlierInBucket = new NumberList(Int32Array);
  private readonly lastInBucket = new Int32Array(BUCKETS).fill(-1);

  get size(): number {
    return this.ids.length;
  }

  add(id: number): void {
    const bucket = Math.abs(id) % BUCKETS;
    this.earlierInBucket.push(this.lastInBucket[bucket] as number);
    this.lastInBucket[bucket] = this.ids.length;
    this.ids.push(id);
  }

  /** -1 for an id that was not added. */
  indexOf(id: number): number {
    let index = this.lastInBucket[Math.abs(id) % BUCKETS] as number;
    while (index >= 0 && this.ids.at(index) !== id) index = this.earlierInBucket.at(index);
    return index;
  }

  has(id: number): boolean {
    return this.indexOf(id) >= 0;
  }
}
