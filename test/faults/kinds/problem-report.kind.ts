import { NewProblemReport, PROBLEM_TYPES } from '@haulnote/contract/problems/problem-report.schema';
import type { SimulatedKind } from '../record-kinds';

export const kind: SimulatedKind = {
  name: 'problem_report',
  schema: NewProblemReport,
  moves: ({ trip, at, values: { pick, place }, save }) => [
    trip && {
      weight: 9,
      make: () =>
        save('problem_report', trip, {
          type: pick(PROBLEM_TYPES),
          isOver: pick([false, true]),
          at,
          ...place(),
        }),
    },
  ],
  read: ({ trips }) => trips.flatMap(({ problemReports }) => problemReports),
};
