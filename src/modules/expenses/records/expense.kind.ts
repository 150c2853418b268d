import { createExpense } from '@haulnote/contract/expenses/expense.route';
import type { Expense, NewExpense } from '@haulnote/contract/expenses/expense.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { TripDraft } from '../../../store/drafts/drafts.slice';
import { withTripFromKey } from '../../../store/drafts/trip-draft.migration';
import type { PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import {
  addedOnce,
  afterTripStart,
  asUnreceived,
  bodyOf,
  TRIP_LANE,
} from '../../../store/outbox/trip-record.rule';
import { expensesText } from '../expenses.locales';

type ExpenseKind = RecordKind<PayloadOf<NewExpense, 'receiptKey'>, 'expense'>;

export const withUnsentExpense = (
  expenses: Expense[],
  item: Parameters<ExpenseKind['describe']>[0],
  driverId: string,
): Expense[] =>
  addedOnce(expenses, {
    ...asUnreceived(item, driverId),
    receiptKey: item.file?.id ?? null,
    reviewStatus: 'pending',
    reviewComment: null,
    originalAmount: null,
  });

export const expenseKind: ExpenseKind = {
  lane: TRIP_LANE,
  send: (item, { api }) =>
    api.call(createExpense, { body: { ...bodyOf(item), receiptKey: item.storageKey } }),
  partOf: null,
  dependencies: afterTripStart,
  uniqueKey: null,
  isEditableWhileQueued: true,

  showInSummary: null,
  showInTrip: ({ expenses }, item, { driverId }) => ({
    expenses: withUnsentExpense(expenses, item, driverId),
  }),
  describe: ({ payload: { category, amount, currency } }, { text, format }) => ({
    icon: 'wallet-outline',
    label: text(expensesText)('outbox.expense'),
    detail: `${text(termText)(`category.${category}`)} ${format.money(amount, currency)}`,
  }),
  correction: ({ id, trip }) => ({
    name: 'ExpenseForm',
    params: { tripId: trip.id, recordId: id },
  }),
  describeDraft: ({ trip }: TripDraft, { text }) => ({
    icon: 'wallet-outline',
    label: text(expensesText)('outbox.expense'),
    detail: null,
    form: { name: 'ExpenseForm', params: { tripId: trip.id } },
  }),

  payloadMigrations: {},
  draftMigrations: { expense: { 2: withTripFromKey } },
};
