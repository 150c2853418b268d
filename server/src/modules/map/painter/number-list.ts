type NumberArray = Uint8Array | Int32Array | Float64Array;

/** A growing list outside the heap. A city's millions of points would not fit in it as objects. */
export class NumberList {
  length = 0;
  private values: NumberArray;

  constructor(private readonly Kind: new (length: number) => NumberArray) {
    this.values = new Kind(1024);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const longer = new this.Kind(2 * this.length);
      longer.set(this.values);
      this.values = longer;
    }
    this.values[this.length++] = value;
  }

  /** Zero before the first, so that a list of ends also gives each start. */
  at(index: number): number {
    return index < 0 ? 0 : (this.values[index] as number);
  }
}
