import { randomUUID } from 'node:crypto';
import {
  correctOdometer,
  enterNote,
  enterStub,
  enterTripEnd,
  replaceOfficeNote,
} from '@haulnote/contract/corrections/correction.route';
import { now } from './records';

export const REASON = 'The phone was lost';

/** What an operator corrects, over the API. Hand it a client's `call` or its `attempt`. */
export const officeActions = send => {
  const enter = (route, params, body) =>
    send(route, { params, body: { id: randomUUID(), reason: REASON, ...body } });
  return {
    record: (stop, fields = {}) =>
      enter(enterNote, stop, {
        outcome: 'delivered',
        receiverName: 'Seu Jorge',
        createdAt: now(),
        ...fields,
      }),
    attach: (note, storageKey, invoices) =>
      enter(enterStub, note, { storageKey, invoiceIds: invoices.map(({ id }) => id) }),
    end: (trip, odometer: number, fields = {}) =>
      enter(enterTripEnd, trip, { end: { odometer, at: now() }, ...fields }),
    prefer: (stop, note) =>
      send(replaceOfficeNote, { params: stop, body: { noteId: note.id, reason: REASON } }),
    correct: ({ id, startOdometer, endOdometer }, changes) => {
      const from = { startOdometer, endOdometer };
      return send(correctOdometer, {
        params: { id },
        body: { from, to: { ...from, ...changes }, reason: REASON },
      });
    },
  };
};
