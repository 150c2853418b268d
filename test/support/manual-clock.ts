/** A clock that moves only when told to. `skew` changes the time without touching the timers. */
export const createManualClock = () => {
  const timers = new Set<{ dueAt: number; run(): void }>();
  const startedAt = Date.now();
  let elapsed = 0;
  const clock = {
    skew: 0,
    now: () => startedAt + elapsed + clock.skew,
    after: (ms, run) => {
      const timer = { dueAt: elapsed + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (ms: number) => {
      elapsed += ms;
      for (const timer of [...timers])
        if (timer.dueAt <= elapsed && timers.delete(timer)) timer.run();
    },
  };
  return clock;
};
