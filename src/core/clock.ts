export type Cancel = () => void;

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (ms, run) => {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

export const isoNow = (clock: Clock): string => new Date(clock.now()).toISOString();

export const every = (clock: Clock, ms: number, run: () => void): Cancel => {
  const tick = (): void => {
    cancel = clock.after(ms, tick);
    run();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
};

/** The promise's value, or null if it fails or takes longer. */
export const orNullAfter = <Value>(
  clock: Clock,
  ms: number,
  promise: Promise<Value>,
): Promise<Value | null> =>
  new Promise(resolve => {
    const cancel = clock.after(ms, () => resolve(null));
    promise.then(resolve, () => resolve(null)).finally(cancel);
  });
