import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../core/language';
import { lastKnownOdometer } from '../doubt.rule';
import { readTypedExpense, toTypedExpense } from '../typed-expense.rule';

const FUEL = {
  category: 'fuel',
  amount: '250',
  date: '2027-01-04',
  litres: '40',
  odometer: '12.000',
  paidBy: 'driver',
  note: '',
};
const read = (language, typed) => readTypedExpense({ ...FUEL, ...typed }, language);

test.each([
  ['pt', '2.000', '2000'],
  ['pt', '2.000,50', '2000.50'],
  ['pt', '250,5', '250.5'],
  ['pt', '1,250.00', '1250.00'],
  ['en', '250,50', '250.50'],
  ['en', '0.01', '0.01'],
  ['en', '100,000', '100000'],
])('in %s, %s is read as %s', (language, amount, exact) => {
  const { facts, problems } = read(language, { amount });
  expect([facts.amount, facts.odometer, problems]).toEqual([exact, 12_000, {}]);
});

test.each([
  ['en', 'amount', '2.000', 'too_many_decimals:2'],
  ['en', 'amount', '0', 'amount_out_of_range'],
  ['en', 'amount', '100000.01', 'amount_out_of_range'],
  ['en', 'amount', '9'.repeat(30), 'amount_out_of_range'],
  ['en', 'amount', '-5', 'negative'],
  ['en', 'amount', '', 'required'],
  ['en', 'category', '', 'required'],
  ['en', 'litres', '0', 'litres_required'],
  ['pt', 'litres', '40.500', 'too_large:3000'],
  ['en', 'odometer', '', 'required'],
  ['en', 'odometer', '120.5', 'not_whole'],
])('in %s, the %s “%s” is refused as %s', (language, field, typed, problem) => {
  expect(read(language, { [field]: typed }).problems).toEqual({ [field]: problem });
});

test('litres and odometer are dropped when the category is no longer fuel', () => {
  const { facts, problems } = read('en', { category: 'toll', litres: 'abc' });
  expect([facts.litres, facts.odometer, problems]).toEqual([null, null, {}]);
});

test('an expense opened for editing reads back unchanged in every language', () => {
  const decimal = (max, places) =>
    fc.integer({ min: 1, max: max * 10 ** places }).map(n => (n / 10 ** places).toFixed(places));
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      fc.record({ amount: decimal(100_000, 2), litres: decimal(3000, 3), odometer: fc.nat(1e6) }),
      (language, numbers) => {
        const facts = { ...FUEL, ...numbers, note: null };
        expect(read(language, toTypedExpense(facts, language))).toEqual({ facts, problems: {} });
      },
    ),
  );
});

test('the odometer on offer is the latest reading that was not rejected', () => {
  const trip = { startOdometer: 100, endOdometer: null, expenses: [] };
  const expenses = [
    { odometer: 180 },
    { odometer: 9999, reviewStatus: 'rejected' },
    { odometer: null },
  ];
  expect(lastKnownOdometer(trip)).toBe(100);
  expect(lastKnownOdometer({ ...trip, expenses })).toBe(180);
  expect(lastKnownOdometer({ ...trip, expenses, endOdometer: 250 })).toBe(250);
});
