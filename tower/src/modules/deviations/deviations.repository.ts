import {
  closeDeviation,
  countOpenDeviations,
  getDeviation,
  listDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { defineRead, defineWrite } from '../../core/repository';

export const deviationsRepository = {
  list: defineRead(listDeviations, ['deviations']),
  feed: defineRead(listDeviations, ({ query }) => [
    query.tripId ? `trip:${query.tripId}` : 'deviations',
  ]),
  one: defineRead(getDeviation, ['deviations']),
  openCount: defineRead(countOpenDeviations, ['deviations']),
  close: defineWrite(closeDeviation),
};
