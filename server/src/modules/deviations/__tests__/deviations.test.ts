import { toWallTime } from '@haulnote/contract/core/company-time.util';
import {
  closeDeviation,
  closeDeviations,
  countOpenDeviations,
  getDeviation,
  listDeviations,
  listWorstDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const flagTwo = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  await carrier.driver.start(trip);
  await carrier.driver.note(trip.deliveries[0], { text: 'Nobody ordered this.' });
  await carrier.driver.spend(trip, { amount: '500.00' });
  await carrier.driver.spend(trip, { amount: '500.01' });
  const list = async (query = {}) => (await carrier.admin.call(listDeviations, { query })).rows;
  const [overLimit, refusal] = await list();
  return { ...carrier, trip, list, overLimit, refusal };
};

test('a deviation comes with its figure and the record that it is about', async () => {
  const { admin, overLimit, refusal } = await flagTwo();
  const open = async params =>
    v.parse(getDeviation.reply, await admin.call(getDeviation, { params }));
  expect(await open(overLimit)).toMatchObject({
    kind: 'expense_over_limit',
    figure: '500.01',
    context: { limit: '500.00' },
    expense: { category: 'toll', amount: '500.01' },
    delivery: null,
  });
  expect(await open(refusal)).toMatchObject({
    tripCode: 'T-1',
    driverName: 'Davi Moreira',
    customerName: 'Customer 1',
    delivery: { notes: [{ id: refusal.subjectId, text: 'Nobody ordered this.' }] },
  });
});

test('of two operators who close at once one wins, and only that one may repeat it', async () => {
  const { auditOf, admin, addStaff, refusal, list } = await flagTwo();
  const operators = [admin, await addStaff('operator', 'Rui Teles')];
  const close = who =>
    who.attempt(closeDeviation, { params: refusal, body: { comment: `By ${who.name}` } });
  const answers = await Promise.all(operators.map(close));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await Promise.all(operators.map(close))).toEqual(answers);

  const { name } = operators[answers.findIndex(({ status }) => status === 200)];
  expect(await list({ status: 'closed' })).toMatchObject([
    { closedByName: name, closingComment: `By ${name}`, closedAt: expect.any(String) },
  ]);
  expect(await admin.call(countOpenDeviations)).toEqual({ count: 1 });
  expect(await auditOf(refusal)).toMatchObject([{ action: 'deviation.closed', actorName: name }]);
});

test('a blank comment or another company’s operator closes nothing', async () => {
  const { admin, refusal, list, trip } = await flagTwo();
  const { admin: stranger } = await createCarrier(server);
  const blank = await admin.attempt(closeDeviation, { params: refusal, body: { comment: ' \n' } });
  expect(blank.body.fields).toEqual({ comment: 'required' });
  const input = { params: refusal, body: { comment: 'Mine now' } };
  expect((await stranger.attempt(closeDeviation, input)).status).toBe(404);
  expect((await stranger.attempt(getDeviation, { params: refusal })).status).toBe(404);
  expect((await stranger.call(listDeviations, { query: { tripId: trip.id } })).rows).toEqual([]);
  expect(await list()).toHaveLength(2);
});

test('the list is narrowed by kind, trip, driver and the company’s days', async () => {
  const { list, trip, admin, driver, refusal } = await flagTwo();
  const day = toWallTime(refusal.raisedAt, 'America/Sao_Paulo').slice(0, 10);
  const matching = { kind: 'refused', tripId: trip.id, driverId: driver.id, from: day, to: day };
  expect(await list(matching)).toEqual([refusal]);
  for (const other of [{ tripId: admin.id }, { driverId: admin.id }, { to: '2020-01-01' }])
    expect(await list({ ...matching, ...other })).toEqual([]);
});

test('the worst come first, however old they are, and low ones are not counted', async () => {
  const { admin, driver, trip, list } = await flagTwo();
  await driver.reportProblem(trip);
  await driver.log(trip, { lat: null, lng: null });
  expect((await admin.call(listWorstDeviations)).rows).toMatchObject([
    { kind: 'breakdown', severity: 'urgent' },
    { kind: 'refused', severity: 'high' },
    { kind: 'expense_over_limit', severity: 'normal' },
    { kind: 'no_location', severity: 'low' },
  ]);
  expect(await list({ severity: 'high' })).toMatchObject([{ kind: 'refused' }]);
  expect(await admin.call(countOpenDeviations)).toEqual({ count: 3 });
});

test('many close at once, with a comment only if one needs it, and no closing is replaced', async () => {
  const { admin, driver, trip, list, refusal, overLimit, auditOf } = await flagTwo();
  await driver.log(trip, { lat: null, lng: null });
  const [unlocated] = await list();
  const close = (rows, comment?) =>
    admin.attempt(closeDeviations, {
      body: { deviations: rows.map(({ id }) => ({ id })), comment },
    });

  expect((await close([unlocated, refusal])).body.fields).toEqual({ comment: 'required' });
  expect((await close([unlocated, (await flagTwo()).refusal], 'Ours')).status).toBe(404);
  expect(await list()).toHaveLength(3);

  await close([unlocated]);
  for (const comment of ['Agreed by phone.', 'Once more.'])
    expect((await close([unlocated, overLimit, refusal], comment)).status).toBe(200);
  expect(await list({ status: 'closed' })).toMatchObject([
    { closingComment: null, closedByName: admin.name },
    { closingComment: 'Agreed by phone.' },
    { closingComment: 'Agreed by phone.' },
  ]);
  expect(await auditOf(refusal)).toHaveLength(1);
});
