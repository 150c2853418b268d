import * as v from 'valibot';
import { findProblems, type Problems } from '../core/problem';
import { cleanText } from '../core/value.schema';
import {
  readTypedNumber,
  readTypedWhole,
  toTypedNumber,
  type NumberStyle,
  type TypedNumber,
} from '../core/typed-number.rule';
import { checkExpense } from './expense.rule';
import { ExpenseFacts, type ExpenseCategory, type Payer } from './expense.schema';

/** An expense as it stands in a form, on the phone or in the Tower. */
export interface TypedExpense {
  category: ExpenseCategory | '';
  amount: string;
  date: string;
  litres: string;
  odometer: string;
  paidBy: Payer;
  note: string;
}

// Pumps show three decimals, so 40.500 typed with the other decimal mark reads as thousands.
const Tankful = v.object({ litres: v.pipe(v.number(), v.maxValue(3000)) });

export const readTypedAmount = (typed: string, numberStyle: NumberStyle): TypedNumber =>
  readTypedNumber(typed, numberStyle, 2);

export const readTypedLitres = (typed: string, numberStyle: NumberStyle): TypedNumber =>
  readTypedNumber(typed, numberStyle, 3);

/** `facts` holds only when there are no problems. Litres and odometer are read for fuel alone. */
export const readTypedExpense = (
  typed: TypedExpense,
  numberStyle: NumberStyle,
): { facts: ExpenseFacts; problems: Problems } => {
  const numbers: Partial<Record<'amount' | 'litres' | 'odometer', TypedNumber>> = {
    amount: readTypedAmount(typed.amount, numberStyle),
    ...(typed.category === 'fuel' && {
      litres: readTypedLitres(typed.litres, numberStyle),
      odometer: readTypedWhole(typed.odometer),
    }),
  };
  const facts = {
    category: typed.category as ExpenseCategory,
    amount: numbers.amount?.value ?? '0',
    date: typed.date,
    litres: numbers.litres?.value ?? null,
    odometer: numbers.odometer?.value ? Number(numbers.odometer.value) : null,
    paidBy: typed.paidBy,
    note: cleanText(typed.note) || null,
  };
  const unread = Object.entries(numbers).flatMap(([field, { problem }]) =>
    problem ? [[field, problem]] : [],
  );
  return {
    facts,
    problems: {
      ...findProblems(ExpenseFacts, facts),
      ...findProblems(Tankful, { litres: Number(facts.litres) }),
      ...checkExpense(facts),
      ...Object.fromEntries(unread),
    },
  };
};

export const toTypedExpense = (facts: ExpenseFacts, numberStyle: NumberStyle): TypedExpense => ({
  category: facts.category,
  amount: toTypedNumber(facts.amount, numberStyle),
  date: facts.date,
  litres: toTypedNumber(facts.litres ?? '', numberStyle),
  odometer: String(facts.odometer ?? ''),
  paidBy: facts.paidBy,
  note: facts.note ?? '',
});
