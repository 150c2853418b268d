/** For `.catch()`, where a failure is harmless or the next run makes up for it. */
export const ignore = (): void => {};

/** Runs one at a time. All calls made during a run share one further run. */
export const coalesced = (run: () => Promise<void>): (() => Promise<void>) => {
  let current: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () =>
    (next ??= current.catch(ignore).then(() => {
      next = null;
      current = run();
      return current;
    }));
};
