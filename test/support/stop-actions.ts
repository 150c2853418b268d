import { randomUUID } from 'node:crypto';
import {
  addStop,
  editStop,
  getStop,
  moveStops,
  reopenStop,
} from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { plannedStop } from './records';

/** What an operator does to stops, over the API. */
export const stopActions = ({ call }) => ({
  add: (trip, number: number, reason?) => {
    const { lat, lng, ...plan } = plannedStop(number);
    const body = { ...plan, pin: { lat, lng }, requestId: randomUUID(), reason };
    return call(addStop, { params: trip, body });
  },
  edit: async (stop, changesTo, reason?) => {
    const from = planOfStop(await call(getStop, { params: stop }));
    return call(editStop, { params: stop, body: { from, to: changesTo(from), reason } });
  },
  move: (stops, to, reason?) => call(moveStops, { body: { stops, to, reason } }),
  reopen: (stop, note, reason?) =>
    call(reopenStop, { params: stop, body: { noteId: note.id, reason } }),
});

/** Makes a planned stop's 10 boxes of rice 50. */
export const withMoreRice = ({ invoices: [invoice] }) => ({
  invoices: [{ ...invoice, items: invoice.items.with(0, { ...invoice.items[0], quantity: '50' }) }],
});
