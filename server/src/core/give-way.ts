import { cpus } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOK_MS = 100;

// With less than this idle, a driver's request waits for a core at each of its steps.
const LEAST_IDLE_SHARE = 0.35;

const readCpuTimes = (): { idle: number; all: number } => {
  const times = cpus().map(cpu => cpu.times);
  return {
    idle: times.reduce((sum, { idle }) => sum + idle, 0),
    all: times.flatMap(Object.values).reduce((sum, ms) => sum + ms, 0),
  };
};

/**
 * A pause for the steps of a scheduled job, whose statements run at the same priority as drivers'.
 * It lasts while this machine's cores are busy, for `patienceMs` in all. Even on an idle machine it
 * takes one look, so there is none while the job `isHurried`.
 */
export const createGiveWay = (
  patienceMs: number,
  isHurried: () => boolean,
  readTimes = readCpuTimes,
): (() => Promise<void>) => {
  let looksLeft = patienceMs / LOOK_MS;
  return async () => {
    for (; looksLeft > 0 && !isHurried(); looksLeft--) {
      const before = readTimes();
      await sleep(LOOK_MS);
      const after = readTimes();
      if (after.idle - before.idle >= LEAST_IDLE_SHARE * (after.all - before.all)) return;
    }
  };
};
