import * as v from 'valibot';
import { editSchemaOf, seenValuesOf } from '../core/edit.rule';
import { exportEntries } from '../core/export.schema';
import { LIMITS } from '../core/limits';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Day, Done, Id, IdParams, NullableString, requiredText, text } from '../core/value.schema';
import { TripSummary } from '../trips/trip.schema';
import {
  Expense,
  EXPENSE_CATEGORIES,
  ExpenseFacts,
  LimitFields,
  REVIEW_STATUSES,
} from './expense.schema';

/** An expense as the Tower sees it. */
export const CompanyExpense = v.object({
  ...Expense.entries,
  tripCode: v.string(),
  ...v.pick(TripSummary, ['startedAt', 'endedAt', 'startOdometer', 'endOdometer']).entries,
  vehiclePlate: v.string(),
  driverName: v.string(),
  /** All that the driver entered, once the Tower has corrected it. */
  original: v.nullable(ExpenseFacts),
  reviewerName: NullableString,
  reviewedAt: NullableString,
});
export type CompanyExpense = v.InferOutput<typeof CompanyExpense>;

const filterEntries = {
  status: v.optional(v.picklist(REVIEW_STATUSES)),
  category: v.optional(v.picklist(EXPENSE_CATEGORIES)),
  driverId: v.optional(Id),
  tripId: v.optional(Id),
  from: v.optional(Day),
  to: v.optional(Day),
};

export const ExpenseFilter = v.object({ ...filterEntries, ...pageEntries });
export type ExpenseFilter = v.InferOutput<typeof ExpenseFilter>;

/** All that a review rests on. Its `from` holds every one of these, as the operator saw it. */
export const ReviewedFields = v.pick(CompanyExpense, [
  ...v.keyof(ExpenseFacts).options,
  'reviewStatus',
  'reviewComment',
]);
export type ReviewedFields = v.InferOutput<typeof ReviewedFields>;

const from = seenValuesOf(ReviewedFields.entries);

export const ExpenseVerdict = v.variant('reviewStatus', [
  v.object({
    reviewStatus: v.literal('approved'),
    reviewComment: v.optional(text(LIMITS.freeText), ''),
  }),
  v.object({ reviewStatus: v.literal('rejected'), reviewComment: requiredText(LIMITS.freeText) }),
]);
export type ExpenseVerdict = v.InferOutput<typeof ExpenseVerdict>;

export const ExpenseReview = v.object({ from, to: ExpenseVerdict });
export type ExpenseReview = v.InferOutput<typeof ExpenseReview>;

export const ExpenseCorrection = v.object({
  from,
  to: v.object({ ...ExpenseFacts.entries, reviewComment: requiredText(LIMITS.freeText) }),
});
export type ExpenseCorrection = v.InferOutput<typeof ExpenseCorrection>;

export const listExpenses = defineRoute({
  method: 'GET',
  path: '/tower/api/expenses',
  summary: 'The company’s expenses, latest first',
  access: 'operator',
  query: ExpenseFilter,
  reply: pageOf(CompanyExpense),
});

const ExpenseTotal = v.object({
  currency: v.string(),
  count: v.number(),
  /** It leaves out what was rejected. */
  total: v.string(),
  rejected: v.string(),
});
export type ExpenseTotal = v.InferOutput<typeof ExpenseTotal>;

export const totalExpenses = defineRoute({
  method: 'GET',
  path: '/tower/api/expenses/totals',
  summary: 'The sum of the expenses that match the filters, in each currency',
  access: 'operator',
  query: v.object(filterEntries),
  reply: v.array(ExpenseTotal),
});

export const exportExpenses = defineRoute({
  method: 'GET',
  path: '/tower/api/expenses/export',
  summary: 'The expenses that match the filters, as CSV or XLSX',
  access: 'operator',
  query: v.object({ ...filterEntries, ...exportEntries }),
});

export const getExpense = defineRoute({
  method: 'GET',
  path: '/tower/api/expenses/:id',
  summary: 'An expense with its review and its original',
  access: 'operator',
  params: IdParams,
  reply: CompanyExpense,
});

export const reviewExpense = defineRoute({
  method: 'POST',
  path: '/tower/api/expenses/:id/review',
  summary: 'Approve an expense, or reject it with a reason',
  access: 'operator',
  params: IdParams,
  body: ExpenseReview,
  reply: Done,
});

export const correctExpense = defineRoute({
  method: 'PUT',
  path: '/tower/api/expenses/:id',
  summary: 'Correct an expense and approve it, keeping what the driver entered',
  access: 'operator',
  params: IdParams,
  body: ExpenseCorrection,
  reply: Done,
});

const Approvals = v.object({
  expenses: v.pipe(v.array(v.object({ id: Id, from })), v.maxLength(LIMITS.pageSize)),
});
export type Approvals = v.InferOutput<typeof Approvals>;

export const approveExpenses = defineRoute({
  method: 'POST',
  path: '/tower/api/expenses/approvals',
  summary: 'Approve all of these expenses, or none if one has changed',
  access: 'operator',
  body: Approvals,
  reply: Done,
});

export const editExpenseLimits = defineRoute({
  method: 'PUT',
  path: '/tower/api/expense-limits',
  summary: 'Give categories limits of their own, or null for the company’s',
  access: 'admin',
  body: editSchemaOf(LimitFields),
  reply: Done,
});
