import Big from 'big.js';
import type { Problems } from '../core/problem';
import type { Trip } from '../trips/trip.schema';
import type { NewExpense } from './expense.schema';

const AMOUNT = { min: '0.01', max: '100000' };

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

export const isOverLimit = (amount: string, limit: string): boolean => Big(amount).gt(limit);

/** The latest reading, not the highest, so that one mistyped figure is not offered ever after. */
export const lastKnownOdometer = ({
  startOdometer,
  endOdometer,
  expenses,
}: Pick<Trip, 'startOdometer' | 'endOdometer' | 'expenses'>): number | null =>
  endOdometer ??
  expenses.reduce(
    (last, { odometer, reviewStatus }) => (reviewStatus === 'rejected' ? last : (odometer ?? last)),
    startOdometer,
  );
