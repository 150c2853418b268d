import Big from 'big.js';
import type { Company } from '../auth/auth.schema';
import type { Problems } from '../core/problem';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  type LimitFields,
  type NewExpense,
} from './expense.schema';

export const AMOUNT = { min: '0.01', max: '100000' };

export const checkAmount = (amount: string): Problems =>
  Big(amount).lt(AMOUNT.min) || Big(amount).gt(AMOUNT.max) ? { amount: 'amount_out_of_range' } : {};

export const checkExpense = ({
  category,
  amount,
  litres,
  odometer,
}: Pick<NewExpense, 'category' | 'amount' | 'litres' | 'odometer'>): Problems => {
  const problems = checkAmount(amount);
  if (category === 'fuel' && Big(litres ?? 0).lte(0)) problems.litres = 'litres_required';
  if (category === 'fuel' && odometer === null) problems.odometer = 'required';
  return problems;
};

type Limits = Pick<Company, 'expenseLimit' | 'categoryLimits'>;

export const limitOf = (company: Limits, category: ExpenseCategory | ''): string =>
  (category && company.categoryLimits?.[category]) || company.expenseLimit;

export const limitFieldsOf = ({ categoryLimits }: Limits): LimitFields =>
  Object.fromEntries(
    EXPENSE_CATEGORIES.map(category => [category, categoryLimits?.[category] ?? null]),
  ) as LimitFields;

export const isOverLimit = (amount: string, limit: string): boolean => Big(amount).gt(limit);
