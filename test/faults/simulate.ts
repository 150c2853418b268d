import { createReport } from './report';
import { runPlainRound, runUpgradeRound } from './rounds';

const MOST_EXTRA_FAULTS = 6000;

const hasUpgrades = (seed: number) => seed % 3 === 1;

/**
 * Runs a round for each seed from `seed` upward, until that many faults are dealt or the promise is
 * broken. It goes on for a while if chance has left a gap in what was tried.
 */
export const simulate = async (server, { faults, seed, onProgress = (_dealt: number) => {} }) => {
  const report = createReport();
  const target = () => faults + (report.coverage.gaps().length > 0 ? MOST_EXTRA_FAULTS : 0);
  for (let next = seed; report.dealt < target() && report.breaches.length === 0; next++) {
    await (hasUpgrades(next) ? runUpgradeRound(next, report) : runPlainRound(server, next, report));
    onProgress(report.dealt);
  }
  return report;
};
