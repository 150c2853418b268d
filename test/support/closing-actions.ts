import { randomUUID } from 'node:crypto';
import { expectedCountsOf } from '@haulnote/contract/closing/bring-back.rule';
import { checkIn, decideReturns, getClosing } from '@haulnote/contract/closing/closing.route';
import { receivedOf } from '@haulnote/contract/closing/closing.rule';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { createAdvance, createPayment } from '@haulnote/contract/settlement/settlement.route';

/** What an operator does to close one trip, over the API. Invoices go by their numbers. */
export const closingActions = ({ call }, params) => {
  const lines = async () => (await call(getClosing, { params })).lines;
  const line = async (number, kind = 'goods') =>
    (await lines()).find(each => each.invoice.number === number && each.kind === kind);
  const count = (seen, to) => ({ key: seen.key, from: receivedOf(seen), to });
  const moneyOf = (driver, amount) => ({ id: randomUUID(), driverId: driver.id, amount });
  return {
    lines,
    line,
    receiveTheRest: async () => {
      const rest = (await lines()).filter(each => !receivedOf(each));
      return call(checkIn, {
        params,
        body: { lines: rest.map(each => count(each, expectedCountsOf(each))) },
      });
    },
    receive: async (number, to, kind?) =>
      call(checkIn, { params, body: { lines: [count(await line(number, kind), to)] } }),
    send: async (number, to) => {
      const { key, destination: from } = await line(number);
      return call(decideReturns, { params, body: { lines: [{ key, from }], to } });
    },
    advance: (driver, amount) => call(createAdvance, { params, body: moneyOf(driver, amount) }),
    settle: (driver, amount) =>
      call(createPayment, { params, body: { ...moneyOf(driver, amount), currency: 'BRL' } }),
    isListedAs: async status =>
      (await call(listCompanyTrips, { query: { status } })).rows.some(({ id }) => id === params.id),
  };
};
