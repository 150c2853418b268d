import type { Page } from '@haulnote/contract/core/page.schema';
import type {
  CompanyExpense,
  ExpenseFilter,
  ExpenseTotal,
} from '@haulnote/contract/expenses/review.route';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import type { Tables } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';

const selectExpenses = (db: Database, companyId: string) =>
  db
    .selectFrom('expenses')
    .innerJoin('trips', 'trips.id', 'expenses.tripId')
    .innerJoin('vehicles', 'vehicles.id', 'trips.vehicleId')
    .innerJoin('accounts as drivers', 'drivers.id', 'expenses.driverId')
    .leftJoin('accounts as reviewers', 'reviewers.id', 'expenses.reviewedBy')
    .select(['expenses.id', 'tripId', 'expenses.driverId', 'flag', 'receivedAt'])
    .select(['category', 'amount', 'currency', 'date', 'litres', 'odometer', 'paidBy', 'note'])
    .select(['receiptKey', 'expenses.createdAt', 'original', 'originalAmount'])
    .select(['reviewStatus', 'reviewComment', 'reviewedAt', 'reviewers.name as reviewerName'])
    .select(['code as tripCode', 'plate as vehiclePlate', 'drivers.name as driverName'])
    .select(['startedAt', 'endedAt', 'startOdometer', 'endOdometer'])
    .where('expenses.companyId', '=', companyId);

export const loadExpense = (db: Database, companyId: string, id: string): Promise<CompanyExpense> =>
  selectExpenses(db, companyId).where('expenses.id', '=', id).executeTakeFirstOrThrow(notFound);

const matches = (filter: ExpenseFilter): Expression<SqlBool> => {
  const { status, category, driverId, tripId, from = '-infinity', to = 'infinity' } = filter;
  const eb = expressionBuilder<Tables, 'expenses'>();
  return eb.and([
    eb.between('date', from, to),
    eb.and({ reviewStatus: status, category, tripId, 'expenses.driverId': driverId }),
  ]);
};

export const pageExpenses = (
  db: Database,
  companyId: string,
  filter: ExpenseFilter,
  size?: number,
): Promise<Page<CompanyExpense>> =>
  paginate(selectExpenses(db, companyId).where(matches(filter)), {
    by: ['date', 'receivedAt', 'expenses.id'],
    direction: 'desc',
    after: filter.after,
    size,
  });

export const sumExpenses = (
  db: Database,
  companyId: string,
  filter: ExpenseFilter,
): Promise<ExpenseTotal[]> =>
  db
    .selectFrom('expenses')
    .select([
      'currency',
      sql<number>`count(*)`.as('count'),
      sql<string>`coalesce(sum(amount) filter (where review_status <> 'rejected'), 0.00)`.as(
        'total',
      ),
      sql<string>`coalesce(sum(amount) filter (where review_status = 'rejected'), 0.00)`.as(
        'rejected',
      ),
    ])
    .where('companyId', '=', companyId)
    .where(matches(filter))
    .groupBy('currency')
    .orderBy('currency')
    .execute();
