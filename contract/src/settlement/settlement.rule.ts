import Big from 'big.js';
import type { Advance, Expense } from '../expenses/expense.schema';
import type { Trip } from '../trips/trip.schema';

/** The sums in one currency, as decimals with two places. */
export interface Account {
  currency: string;
  advanced: string;
  paidByDriver: string;
  paidByCompany: string;
  /** Whoever paid. Like the two above, it leaves out what was rejected. */
  total: string;
  rejected: string;
  /** Advances less what the driver paid. Above zero the driver owes it; below, the company does. */
  balance: string;
  costPerKm: string | null;
}

export interface Settlement {
  advances: Advance[];
  expenses: Expense[];
  /** Nearly always one: amounts in different currencies are never added together. */
  accounts: Account[];
  /** These are counted, so a review may still move the balance. */
  unreviewedCount: number;
  /** Null until the trip has ended. */
  distanceKm: number | null;
  litres: string;
  kmPerLitre: string | null;
}

export type SettledTrip = Pick<Trip, 'startOdometer' | 'endOdometer' | 'expenses' | 'advances'>;

const sumOf = (entries: readonly { amount: string }[]): Big =>
  entries.reduce((sum, { amount }) => sum.plus(amount), Big(0));

const isCounted = ({ reviewStatus }: Expense): boolean => reviewStatus !== 'rejected';

/** One driver's money on a trip. `companyCurrency` names the account when there is none yet. */
export const settle = (
  trip: SettledTrip,
  driverId: string,
  companyCurrency: string,
): Settlement => {
  const advances = trip.advances.filter(advance => advance.driverId === driverId);
  const expenses = trip.expenses.filter(expense => expense.driverId === driverId);
  const { startOdometer, endOdometer } = trip;
  const distanceKm =
    startOdometer === null || endOdometer === null ? null : endOdometer - startOdometer;
  const litres = expenses
    .filter(expense => isCounted(expense) && expense.category === 'fuel')
    .reduce((sum, expense) => sum.plus(expense.litres ?? 0), Big(0));

  const accountIn = (currency: string): Account => {
    const spent = expenses.filter(expense => expense.currency === currency);
    const counted = spent.filter(isCounted);
    const advanced = sumOf(advances.filter(advance => advance.currency === currency));
    const total = sumOf(counted);
    const paidByDriver = sumOf(counted.filter(({ paidBy }) => paidBy === 'driver'));
    return {
      currency,
      advanced: advanced.toFixed(2),
      paidByDriver: paidByDriver.toFixed(2),
      paidByCompany: total.minus(paidByDriver).toFixed(2),
      total: total.toFixed(2),
      rejected: sumOf(spent).minus(total).toFixed(2),
      balance: advanced.minus(paidByDriver).toFixed(2),
      costPerKm: distanceKm ? total.div(distanceKm).toFixed(2) : null,
    };
  };

  const currencies = [...new Set([...advances, ...expenses].map(({ currency }) => currency))];
  return {
    advances,
    expenses,
    accounts: (currencies.length > 0 ? currencies.sort() : [companyCurrency]).map(accountIn),
    unreviewedCount: expenses.filter(({ reviewStatus }) => reviewStatus === 'pending').length,
    distanceKm,
    litres: litres.toFixed(),
    kmPerLitre: distanceKm && litres.gt(0) ? Big(distanceKm).div(litres).toFixed(2) : null,
  };
};

export interface Debt {
  debtor: 'driver' | 'company' | 'nobody';
  amount: string;
}

export const debtOf = ({ balance }: Account): Debt => ({
  debtor: ({ 1: 'driver', 0: 'nobody', [-1]: 'company' } as const)[Big(balance).cmp(0)],
  amount: Big(balance).abs().toFixed(2),
});
