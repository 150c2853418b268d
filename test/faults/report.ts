import { createCoverage } from './coverage';

/** What a run dealt, tried and found. */
export const createReport = () => {
  const report = {
    dealt: 0,
    faults: {} as Record<string, number>,
    breaches: [] as string[],
    coverage: createCoverage(),
    countFault: (name: string) => {
      report.dealt++;
      report.faults[name] = (report.faults[name] ?? 0) + 1;
    },
  };
  return report;
};
