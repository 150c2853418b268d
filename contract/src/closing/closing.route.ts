import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { Closing, NewCheckIns, NewDecision } from './closing.schema';

export const getClosing = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/closing',
  summary: 'The goods and stubs that a trip was to bring back, and what became of each',
  access: 'operator',
  params: IdParams,
  reply: Closing,
});

export const checkIn = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/check-ins',
  summary: 'Record or correct what was received from an ended trip',
  access: 'operator',
  params: IdParams,
  body: NewCheckIns,
  listsGoods: true,
  reply: Done,
});

export const decideReturns = defineRoute({
  method: 'POST',
  path: '/tower/api/trips/:id/returns',
  summary: 'Send returned invoices out again or back to their shippers, or take that back',
  access: 'operator',
  params: IdParams,
  body: NewDecision,
  reply: Done,
});
