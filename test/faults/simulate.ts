import { runScenario } from './scenario';

const PHONES_AT_ONCE = 4;

/** Runs scenarios from `seed` upward until that many faults are dealt, or the promise is broken. */
export const simulate = async (server, { faults, seed, onProgress = () => {} }) => {
  const report = { faults: {}, records: {}, breaches: [] };
  const dealt = () => Object.values(report.faults).reduce((sum, count) => sum + count, 0);
  let nextSeed = seed;
  const keepRunning = async () => {
    while (dealt() < faults && report.breaches.length === 0) {
      const { entities, breaches } = await runScenario(server, nextSeed++, report.faults);
      for (const entity of entities) report.records[entity] = (report.records[entity] ?? 0) + 1;
      report.breaches.push(...breaches);
      onProgress(dealt());
    }
  };
  await Promise.all(Array.from({ length: PHONES_AT_ONCE }, keepRunning));
  return { ...report, dealt: dealt() };
};
