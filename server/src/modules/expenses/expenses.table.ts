import type { ExpenseFacts } from '@haulnote/contract/expenses/expense.schema';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../core/database/tables' {
  interface ExpensesTable {
    version: Generated<number>;
    original: JSONColumnType<ExpenseFacts | null, undefined>;
    reviewedBy: string | null;
    reviewedAt: string | null;
  }
}
