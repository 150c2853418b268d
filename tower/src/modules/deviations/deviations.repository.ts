import {
  closeDeviation,
  closeDeviations,
  countOpenDeviations,
  getDeviation,
  listDeviations,
  listWorstDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { defineRead, defineWrite } from '../../core/repository';

export const deviationsRepository = {
  list: defineRead(listDeviations, ['deviations']),
  ofTrip: defineRead(listDeviations, ({ query }) => [`trip:${query.tripId}`]),
  worst: defineRead(listWorstDeviations, ['deviations']),
  one: defineRead(getDeviation, ['deviations']),
  openCount: defineRead(countOpenDeviations, ['deviations']),
  close: defineWrite(closeDeviation),
  closeMany: defineWrite(closeDeviations),
};
