import {
  createAdvance,
  createPayment,
  listSettlingDrivers,
  removeAdvance,
  removePayment,
} from '@haulnote/contract/settlement/settlement.route';
import { defineRead, defineWrite } from '../../core/repository';

export const settlementRepository = {
  drivers: defineRead(listSettlingDrivers, ({ params }) => [`trip:${params.id}`]),
  createAdvance: defineWrite(createAdvance),
  removeAdvance: defineWrite(removeAdvance),
  createPayment: defineWrite(createPayment),
  removePayment: defineWrite(removePayment),
};
