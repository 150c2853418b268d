import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { createExpense } from '@haulnote/contract/expenses/expense.route';
import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import { createProblemReport } from '@haulnote/contract/problems/problem-report.route';
import { endTrip, startTrip } from '@haulnote/contract/trips/trip.route';
import type { ApiClient } from '../../dev/api-client';
import { drawCargoPhoto, drawSignature } from '../../dev/demo/pictures';
import {
  expenseBody,
  journeyEventBody,
  noteBody,
  problemReportBody,
  readingBody,
  stopTapBody,
} from './records';

/** What a driver does, over the API. Each gives the server's receipt. */
export const driverActions = ({ call, upload }: ApiClient) => ({
  start: (trip, fields = {}) =>
    call(startTrip, { params: trip, body: readingBody(12_000, fields) }),
  end: (trip, fields = {}) => call(endTrip, { params: trip, body: readingBody(12_080, fields) }),
  tap: (delivery, fields = {}) => call(createStopTap, { body: stopTapBody(delivery, fields) }),
  note: (delivery, fields = {}) => call(createNote, { body: noteBody(delivery, fields) }),
  log: (trip, fields = {}) => call(createJourneyEvent, { body: journeyEventBody(trip, fields) }),
  spend: (trip, fields = {}) => call(createExpense, { body: expenseBody(trip, fields) }),
  reportProblem: (trip, fields = {}) =>
    call(createProblemReport, { body: problemReportBody(trip, fields) }),

  deliver: async (delivery, { photos = 0, ...fields } = {}) => {
    const signatureKey = await upload(await drawSignature(1));
    const keys = await Promise.all(
      Array.from({ length: photos }, async (_, index) => upload(await drawCargoPhoto(index))),
    );
    const attachments = keys.map(key => ({ id: key, kind: 'photo', storageKey: key }));
    return call(createNote, {
      body: noteBody(delivery, {
        outcome: 'delivered',
        occurrenceCode: null,
        receiverName: 'Ana Conceição',
        signatureKey,
        attachments,
        ...fields,
      }),
    });
  },
});
