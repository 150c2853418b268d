import * as v from 'valibot';
import { findProblems, type Problems } from '../core/problem';
import { cleanText } from '../core/value.schema';
import type { Language } from '../core/language';
import {
  readTypedNumber,
  readTypedWhole,
  toTypedNumber,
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

// Pumps show three decimals, so 40.500 typed with the other language's mark reads as thousands.
const Tankful = v.object({ litres: v.pipe(v.number(), v.maxValue(3000)) });

export const readTypedAmount = (typed: string, language: Language): TypedNumber =>
  readTypedNumber(typed, language, 2);

export const readTypedLitres = (typed: string, language: Language): TypedNumber =>
  readTypedNumber(typed, language, 3);

/** `facts` holds only when there are no problems. Litres and odometer are read for fuel alone. */
export const readTypedExpense = (
  typed: TypedExpense,
  language: Language,
): { facts: ExpenseFacts; problems: Problems } => {
  const numbers: Partial<Record<'amount' | 'litres' | 'odometer', TypedNumber>> = {
    amount: readTypedAmount(typed.amount, language),
    ...(typed.category === 'fuel' && {
      litres: readTypedLitres(typed.litres, language),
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

export const toTypedExpense = (facts: ExpenseFacts, language: Language): TypedExpense => ({
  category: facts.category,
  amount: toTypedNumber(facts.amount, language),
  date: facts.date,
  litres: toTypedNumber(facts.litres ?? '', language),
  odometer: String(facts.odometer ?? ''),
  paidBy: facts.paidBy,
  note: facts.note ?? '',
});
