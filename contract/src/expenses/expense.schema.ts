import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import {
  Day,
  Id,
  Instant,
  Money,
  NullableNumber,
  NullableString,
  Odometer,
  orNull,
  Quantity,
  text,
} from '../core/value.schema';
import { StorageKey } from '../media/media.route';
import { recordEntries } from '../trips/record.schema';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'toll',
  'meal',
  'lodging',
  'parking',
  'maintenance',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** A category that is not listed has the company's general limit. */
export const CategoryLimits = v.object(
  v.entriesFromList(EXPENSE_CATEGORIES, v.optional(v.string())),
);
export type CategoryLimits = v.InferOutput<typeof CategoryLimits>;

/** The same, as an administrator edits them. */
export const LimitFields = v.object(v.entriesFromList(EXPENSE_CATEGORIES, v.nullable(Money)));
export type LimitFields = v.InferOutput<typeof LimitFields>;

export const PAYERS = ['driver', 'company'] as const;
export type Payer = (typeof PAYERS)[number];

export const REVIEW_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

/** What a driver enters, and the Tower can correct. */
export const ExpenseFacts = v.object({
  category: v.picklist(EXPENSE_CATEGORIES),
  amount: Money,
  date: Day,
  litres: orNull(Quantity),
  odometer: orNull(Odometer),
  note: orNull(text(LIMITS.freeText)),
  paidBy: v.optional(v.picklist(PAYERS), 'driver'),
});
export type ExpenseFacts = v.InferOutput<typeof ExpenseFacts>;

export const NewExpense = v.object({
  id: Id,
  tripId: Id,
  ...ExpenseFacts.entries,
  /** The company's when left out. */
  currency: v.optional(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/))),
  receiptKey: orNull(StorageKey),
  createdAt: v.optional(Instant),
});
export type NewExpense = v.InferOutput<typeof NewExpense>;

export const Expense = v.object({
  ...recordEntries,
  category: v.picklist(EXPENSE_CATEGORIES),
  amount: v.string(),
  currency: v.string(),
  date: v.string(),
  litres: NullableString,
  odometer: NullableNumber,
  receiptKey: NullableString,
  note: NullableString,
  paidBy: v.picklist(PAYERS),
  createdAt: v.string(),
  reviewStatus: v.picklist(REVIEW_STATUSES),
  reviewComment: NullableString,
  /** What the driver entered, once the Tower has corrected the expense. */
  originalAmount: NullableString,
});
export type Expense = v.InferOutput<typeof Expense>;

/** Money that the company handed the driver for a trip. */
export const Advance = v.object({
  id: v.string(),
  driverId: v.string(),
  amount: v.string(),
  currency: v.string(),
  note: NullableString,
  createdAt: v.string(),
});
export type Advance = v.InferOutput<typeof Advance>;

/** Money that changed hands to settle a balance. Above zero the driver paid it; below, the company did. */
export const Payment = v.object({ ...v.omit(Advance, ['note']).entries, authorName: v.string() });
export type Payment = v.InferOutput<typeof Payment>;
