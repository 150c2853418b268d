import { setImmediate } from 'node:timers/promises';
import type { SearchOptions, SearchProgress } from './solver.interface';

const DEFAULT_SECONDS = 20;
const PAUSE_EVERY_MS = 100;

export type Standing = Omit<SearchProgress, 'fraction'>;

/** Counts the time and iterations that all steps of one search share. */
export class Budget {
  /** From 0 to 1. An abort uses it all. */
  used = 0;
  private iterations = 0;
  private pausedAt = -Infinity;
  private readonly startedAt: number;

  constructor(private readonly options: SearchOptions) {
    this.startedAt = this.now();
    this.measure(this.startedAt);
  }

  /** Counts work done. Now and then it reports progress, and pauses so that an abort is heard. */
  async spend(iterations: number, standing: Standing | null): Promise<void> {
    this.iterations += iterations;
    const time = this.now();
    this.measure(time);
    if (time - this.pausedAt < PAUSE_EVERY_MS) return;
    this.pausedAt = time;
    if (standing) this.options.onProgress?.({ ...standing, fraction: this.used });
    await setImmediate();
    this.measure(time);
  }

  /** A mark is the value of `used` at which a step must end. This one lies part-way to another. */
  markAt(share: number, endMark: number): number {
    return this.used + (endMark - this.used) * share;
  }

  private now(): number {
    return this.options.now?.() ?? performance.now();
  }

  private measure(time: number): void {
    const { iterations = Infinity, signal } = this.options;
    const seconds = this.options.seconds ?? (iterations === Infinity ? DEFAULT_SECONDS : Infinity);
    const elapsed = (time - this.startedAt) / 1000;
    const isOver = signal?.aborted || elapsed >= seconds || this.iterations >= iterations;
    this.used = isOver ? 1 : Math.max(elapsed / seconds, this.iterations / iterations);
  }
}
