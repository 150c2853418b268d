import {
  correctExpense,
  exportExpenses,
  getExpense,
  listExpenses,
  reviewExpense,
} from '@haulnote/contract/expenses/review.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { serverForSuite } from '../../../../../test/support/suite';
import { pageExpenses } from '../expense-list.query';

const server = await serverForSuite();

const FUEL = {
  category: 'fuel',
  amount: '2500.00',
  date: '2027-01-04',
  litres: '40.5',
  odometer: 12_010,
  paidBy: 'driver',
  note: 'Posto Serra',
};

const withExpense = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 1 });
  await carrier.driver.start(trip);
  const params = await carrier.driver.spend(trip, FUEL);
  const read = () => carrier.admin.call(getExpense, { params });
  return { ...carrier, trip, params, read, seen: await read() };
};

test('a rejection needs a reason, and the driver gets it', async () => {
  const { admin, driver, trip, seen } = await withExpense();
  const reject = reviewComment =>
    admin.attempt(reviewExpense, editOf(seen, { reviewStatus: 'rejected', reviewComment }));
  expect((await reject(' ')).body.fields).toEqual({ 'to.reviewComment': 'required' });
  await reject('Not our vehicle');
  expect((await driver.call(getTrip, { params: trip })).expenses).toMatchObject([
    { reviewStatus: 'rejected', reviewComment: 'Not our vehicle' },
  ]);
});

test('corrections keep all that the driver entered, obey the same rules, and are audited', async () => {
  const { auditOf, admin, params, read } = await withExpense();
  const correct = async changes =>
    admin.attempt(
      correctExpense,
      editOf(await read(), { ...FUEL, reviewComment: 'Receipt', ...changes }),
    );
  expect((await correct({ amount: '0', litres: null })).body.fields).toEqual({
    amount: 'amount_out_of_range',
    litres: 'litres_required',
  });
  await correct({ amount: '250' });
  await correct({ amount: '25.5', paidBy: 'company', note: null });

  expect(await admin.call(getExpense, { params })).toMatchObject({
    amount: '25.50',
    paidBy: 'company',
    reviewStatus: 'approved',
    reviewerName: admin.name,
    originalAmount: '2500.00',
    original: FUEL,
  });
  expect(await auditOf(params)).toMatchObject([
    { action: 'expense.corrected', changes: { amount: { from: '2500.00', to: '250.00' } } },
    { action: 'expense.corrected', changes: { paidBy: { from: 'driver', to: 'company' } } },
  ]);
});

test('of two operators who judge the same copy, one is told that it changed', async () => {
  const { admin, addStaff, params, seen } = await withExpense();
  const operators = [admin, await addStaff('operator')];
  const verdicts = ['approved', 'rejected'];
  const answers = await Promise.all(
    verdicts.map((status, index) =>
      operators[index].attempt(
        reviewExpense,
        editOf(seen, { reviewStatus: status, reviewComment: 'x' }),
      ),
    ),
  );
  const winner = answers.findIndex(({ status }) => status === 200);
  expect(answers[1 - winner]).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  expect((await admin.call(getExpense, { params })).reviewStatus).toBe(verdicts[winner]);
});

test('an approval is refused if the amount changed unseen, and its own repeat is not', async () => {
  const { admin, read } = await withExpense();
  const approve = seen =>
    admin.attempt(reviewExpense, editOf(seen, { reviewStatus: 'approved', reviewComment: 'Fine' }));
  const pending = await read();
  expect([await approve(pending), await approve(pending)]).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);

  await admin.call(
    correctExpense,
    editOf(await read(), { ...pending, amount: '250', reviewComment: 'Fine' }),
  );
  const { status, body } = await approve(pending);
  expect([status, body.code, body.stored]).toEqual([409, 'edit_conflict', { amount: '250.00' }]);
  expect((await approve({ id: pending.id, reviewStatus: 'approved' })).status).toBe(409);
});

test('another company can neither see nor judge an expense', async () => {
  const [{ params, seen }, { admin }] = await Promise.all([withExpense(), createCarrier(server)]);
  const edit = editOf(seen, { ...FUEL, reviewStatus: 'approved', reviewComment: 'x' });
  for (const route of [reviewExpense, correctExpense])
    expect((await admin.attempt(route, edit)).status).toBe(404);
  expect((await admin.attempt(getExpense, { params })).status).toBe(404);
  expect((await admin.call(listExpenses)).rows).toEqual([]);
});

test('the list pages by date, and the export follows its filters', async () => {
  const { admin, driver, trip, companyId } = await withExpense();
  await driver.spend(trip, { amount: '2000.5', date: '2027-01-05', note: '=1+1' });
  await driver.spend(trip, { amount: '7', date: '2027-01-03' });
  const amounts = ({ rows }) => rows.map(({ amount }) => amount);
  const listed = async query => amounts(await admin.call(listExpenses, { query }));

  const first = await pageExpenses(server.services.db, companyId, {}, 2);
  expect(amounts(first)).toEqual(['2000.50', '2500.00']);
  expect(await listed({ after: first.next })).toEqual(['7.00']);
  expect(await listed({ from: '2027-01-04', to: '2027-01-04' })).toEqual(['2500.00']);
  expect(await listed({ status: 'approved' })).toEqual([]);
  expect(await listed({ driverId: admin.id })).toEqual([]);

  const query = { category: 'toll', from: '2027-01-04', tripId: trip.id, language: 'pt' };
  const csv = await (await admin.fetch(exportExpenses, { query })).text();
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    '2027-01-05;Davi Moreira;T-1;RIO2A18;Pedágio;"2000,50";BRL;Paga pelo motorista;;;\'=1+1;Aguardando análise;;;',
  ]);
});
