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
  return { ...carrier, trip, params: await carrier.driver.spend(trip, FUEL) };
};

test('a rejection needs a reason, and the driver gets it', async () => {
  const { admin, driver, trip, params } = await withExpense();
  const reject = comment =>
    admin.attempt(reviewExpense, { params, body: { status: 'rejected', version: 1, comment } });
  expect((await reject(' ')).body.fields).toEqual({ comment: 'required' });
  await reject('Not our vehicle');
  expect((await driver.call(getTrip, { params: trip })).expenses).toMatchObject([
    { reviewStatus: 'rejected', reviewComment: 'Not our vehicle' },
  ]);
});

test('corrections keep all that the driver entered, obey the same rules, and are audited', async () => {
  const { admin, params } = await withExpense();
  const correct = changes =>
    admin.attempt(correctExpense, { params, body: { ...FUEL, comment: 'Receipt', ...changes } });
  expect((await correct({ version: 1, amount: '0', litres: null })).body.fields).toEqual({
    amount: 'amount_out_of_range',
    litres: 'litres_required',
  });
  await correct({ version: 1, amount: '250' });
  await correct({ version: 2, amount: '25.5', paidBy: 'company', note: null });

  expect(await admin.call(getExpense, { params })).toMatchObject({
    amount: '25.50',
    paidBy: 'company',
    reviewStatus: 'approved',
    reviewerName: admin.name,
    originalAmount: '2500.00',
    original: FUEL,
  });
  const entries = server.services.db.selectFrom('auditEntries').selectAll().orderBy('id');
  expect(await entries.where('subjectId', '=', params.id).execute()).toMatchObject([
    { action: 'expense.corrected', changes: { amount: { from: '2500.00', to: '250.00' } } },
    { action: 'expense.corrected', changes: { paidBy: { from: 'driver', to: 'company' } } },
  ]);
});

test('of two operators who judge the same copy, one is told that it changed', async () => {
  const { admin, addStaff, params } = await withExpense();
  const operators = [admin, await addStaff('operator')];
  const verdicts = ['approved', 'rejected'];
  const answers = await Promise.all(
    verdicts.map((status, index) =>
      operators[index].attempt(reviewExpense, {
        params,
        body: { status, version: 1, comment: 'x' },
      }),
    ),
  );
  const winner = answers.findIndex(({ status }) => status === 200);
  expect(answers[1 - winner]).toMatchObject({ status: 409, body: { code: 'expense_changed' } });
  expect((await admin.call(getExpense, { params })).reviewStatus).toBe(verdicts[winner]);
});

test('another company can neither see nor judge an expense', async () => {
  const [{ params }, { admin }] = await Promise.all([withExpense(), createCarrier(server)]);
  const body = { ...FUEL, status: 'approved', version: 1, comment: 'x' };
  for (const route of [reviewExpense, correctExpense])
    expect((await admin.attempt(route, { params, body })).status).toBe(404);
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
