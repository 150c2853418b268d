import type { Page } from '@haulnote/contract/core/page.schema';
import type { CompanyExpense, ExpenseFilter } from '@haulnote/contract/expenses/review.route';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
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
    .where('expenses.companyId', '=', companyId);

export const loadExpense = (db: Database, companyId: string, id: string): Promise<CompanyExpense> =>
  selectExpenses(db, companyId).where('expenses.id', '=', id).executeTakeFirstOrThrow(notFound);

export const pageExpenses = (
  db: Database,
  companyId: string,
  { status, category, driverId, tripId, from = '-infinity', to = 'infinity', after }: ExpenseFilter,
  size?: number,
): Promise<Page<CompanyExpense>> =>
  paginate(
    selectExpenses(db, companyId)
      .where(eb => eb.between('date', from, to))
      .where(eb =>
        eb.and({ reviewStatus: status, category, tripId, 'expenses.driverId': driverId }),
      ),
    { by: ['date', 'receivedAt', 'expenses.id'], direction: 'desc', after, size },
  );
