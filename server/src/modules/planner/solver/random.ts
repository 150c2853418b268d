import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Small seeds start out alike.
    this.generator.jump();
  }

  /** From 0 up to, but never, 1. */
  fraction(): number {
    return this.generator.next() / 2 ** 32 + 0.5;
  }

  /** A whole number from 0 up to, but never, `bound`. */
  below(bound: number): number {
    return Math.floor(this.fraction() * bound);
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)]!;
  }
}
