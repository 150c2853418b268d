import Big from 'big.js';
import type { Problems } from '../core/problem';
import type { NewExpense } from './expense.schema';

const AMOUNT = { min: '0.01', max: '100000' };

export const checkExpense = ({
  category,
  amount,
  litres,
  odometer,
}: Pick<NewExpense, 'category' | 'amount' | 'litres' | 'odometer'>): Problems => {
  const problems: Problems = {};
  if (Big(amount).lt(AMOUNT.min) || Big(amount).gt(AMOUNT.max))
    problems.amount = 'amount_out_of_range';
  if (category === 'fuel' && Big(litres ?? 0).lte(0)) problems.litres = 'litres_required';
  if (category === 'fuel' && odometer === null) problems.odometer = 'required';
  return problems;
};

export const isOverLimit = (amount: string, limit: string): boolean => Big(amount).gt(limit);
