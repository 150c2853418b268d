import { checkIn, decideReturns, getClosing } from '@haulnote/contract/closing/closing.route';
import { defineRead, defineWrite } from '../../core/repository';

export const closingRepository = {
  one: defineRead(getClosing, ({ params }) => [`trip:${params.id}`, 'returned-stops']),
  checkIn: defineWrite(checkIn),
  decide: defineWrite(decideReturns),
};
