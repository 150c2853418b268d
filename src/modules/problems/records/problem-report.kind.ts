import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import type { NewProblemReport } from '@haulnote/contract/problems/problem-report.schema';
import { problemTypeText } from '@haulnote/presentation/problems/problem-type.locales';
import type { Fact, PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { addedOnce, asUnreceived, bodyOf } from '../../../store/outbox/trip-record.rule';
import { problemsText } from '../problems.locales';

/** It has a lane to itself and waits for no other kind, not even for its trip's start. */
export const problemReportKind: RecordKind<PayloadOf<NewProblemReport>> = {
  lane: { name: 'problems', parallelUploads: 0, retriesEagerly: true },
  send: (item, { api }) => api.call(createProblemReport, { body: bodyOf(item) }),
  partOf: null,
  dependencies: ({ trip, payload, state }) => {
    // "It is over" must not overtake the report that it ends.
    const earlierOnesSent: Fact = `${payload.type}-reported:${trip.id}`;
    return {
      holdsBack: state === 'queued' ? [earlierOnesSent] : [],
      waitsFor: [earlierOnesSent],
      discardUndoes: [],
      discardedWithout: [],
    };
  },
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: ({ problemReports = [] }, item, { driverId }) => ({
    problemReports: addedOnce(problemReports, asUnreceived(item, driverId)),
  }),
  describe: ({ payload }, { text }) => ({
    icon: 'warning-outline',
    label: text(problemsText)(payload.isOver ? 'outbox.over' : 'outbox.begun'),
    detail: text(problemTypeText)(`title.${payload.type}`),
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: {},
};
