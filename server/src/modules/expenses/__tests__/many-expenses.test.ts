import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { getProfile } from '@haulnote/contract/auth/auth.route';
import {
  approveExpenses,
  editExpenseLimits,
  listExpenses,
  reviewExpense,
  totalExpenses,
} from '@haulnote/contract/expenses/review.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 0 });
  await carrier.driver.start(trip);
  return {
    ...carrier,
    spend: (category, amount) => carrier.driver.spend(trip, { category, amount }),
  };
};

test('expenses are approved all together or not at all, are summed, and each is named in the audit trail', async () => {
  const { admin, spend } = await onTheRoad();
  for (const amount of ['0.10', '0.20', '12.50', '80.00']) await spend('toll', amount);
  const [rejected, ...others] = (await admin.call(listExpenses, { query: {} })).rows;
  const approve = rows =>
    admin.attempt(approveExpenses, {
      body: { expenses: rows.map(from => ({ id: from.id, from })) },
    });
  const totalOf = query => admin.call(totalExpenses, { query });

  await admin.call(
    reviewExpense,
    editOf(rejected, { reviewStatus: 'rejected', reviewComment: 'No receipt' }),
  );
  expect((await approve([...others, rejected])).body.code).toBe('edit_conflict');
  expect(await totalOf({ status: 'approved' })).toEqual([]);

  await approve(others);
  expect((await approve(others)).status).toBe(200);
  expect(await totalOf({ status: 'approved' })).toMatchObject([{ count: 3, total: '12.80' }]);
  expect(await totalOf({})).toEqual([
    { currency: 'BRL', count: 4, total: '12.80', rejected: '80.00' },
  ]);

  const { rows } = await admin.call(listAuditEntries, { query: { subject: 'expense' } });
  expect(rows.map(({ subjectId, record }) => [subjectId, record.expense.amount]).reverse()).toEqual(
    [rejected, ...others].map(({ id, amount }) => [id, amount]),
  );
});

test('a category’s own limit takes the place of the company’s, on the phone too', async () => {
  const { admin, driver, spend, deviations } = await onTheRoad();
  const edit = (from, to) => admin.attempt(editExpenseLimits, { body: { from, to } });
  await edit({ meal: null, lodging: null, toll: null }, { meal: '60', lodging: '900', toll: '5' });
  await edit({ toll: '5' }, { toll: null });
  expect((await edit({ meal: null }, { meal: '70' })).body.stored).toEqual({ meal: '60' });
  expect((await driver.call(getProfile)).company.categoryLimits).toEqual({
    meal: '60',
    lodging: '900',
  });

  await spend('meal', '60');
  await spend('meal', '60.01');
  await spend('lodging', '800');
  await spend('toll', '400');
  expect(await deviations()).toMatchObject([
    { kind: 'expense_over_limit', figure: '60.01', context: { limit: '60' } },
  ]);
});
