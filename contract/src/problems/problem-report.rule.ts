import type { ProblemReport } from './problem-report.schema';

/** The last report of each type that is not over. It goes by the order of saving, since a clock can be wrong. */
export const lastingProblems = (reports: readonly ProblemReport[] = []): ProblemReport[] =>
  [...new Map(reports.map(report => [report.type, report])).values()].filter(
    ({ isOver }) => !isOver,
  );
