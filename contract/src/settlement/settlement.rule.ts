import Big from 'big.js';
import type { Advance, Expense, Payment } from '../expenses/expense.schema';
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
  /** The sum of the payments. Above zero the driver handed it in; below, the company paid it out. */
  settled: string;
  /** What is still owed. Above zero the driver owes it; below, the company does. */
  balance: string;
  /** A record that arrives after a payment reopens the difference. */
  state: 'open' | 'settled' | 'reopened';
  /** Null where other drivers spent too, since one driver's share says nothing of the trip. */
  costPerKm: string | null;
}

export interface Settlement {
  advances: Advance[];
  expenses: Expense[];
  payments: Payment[];
  /** Nearly always one: amounts in different currencies are never added together. */
  accounts: Account[];
  /** These are counted, so a review may still move the balance. */
  unreviewedCount: number;
  /** Null until the trip has ended. */
  distanceKm: number | null;
  /** The whole trip's, whoever bought it. */
  litres: string;
  kmPerLitre: string | null;
}

export type TripMoney = Pick<Trip, 'expenses' | 'advances' | 'payments' | 'litresOfOthers'>;

export type SettledTrip = TripMoney & Partial<Pick<Trip, 'startOdometer' | 'endOdometer'>>;

const sumOf = (entries: readonly { amount: string }[]): Big =>
  entries.reduce((sum, { amount }) => sum.plus(amount), Big(0));

const isCounted = ({ reviewStatus }: Expense): boolean => reviewStatus !== 'rejected';

const litresOf = (expenses: readonly Expense[]): Big =>
  expenses
    .filter(expense => isCounted(expense) && expense.category === 'fuel')
    .reduce((sum, expense) => sum.plus(expense.litres ?? 0), Big(0));

/** All that a driver may see of a trip's money: their own, and how much fuel the others bought. */
export const moneyOfDriver = (trip: TripMoney, driverId: string): Required<TripMoney> => {
  const isOwn = (entry: { driverId: string }): boolean => entry.driverId === driverId;
  const ofOthers = trip.expenses.filter(expense => !isOwn(expense) && isCounted(expense));
  return {
    expenses: trip.expenses.filter(isOwn),
    advances: trip.advances.filter(isOwn),
    payments: trip.payments?.filter(isOwn) ?? [],
    litresOfOthers:
      ofOthers.length > 0 ? litresOf(ofOthers).toFixed() : (trip.litresOfOthers ?? null),
  };
};

const stateOf = (balance: Big, payments: readonly Payment[]): Account['state'] => {
  if (payments.length === 0) return 'open';
  return balance.eq(0) ? 'settled' : 'reopened';
};

/** One driver's money on a trip. `companyCurrency` names the account when there is none yet. */
export const settle = (
  trip: SettledTrip,
  driverId: string,
  companyCurrency: string,
): Settlement => {
  const { advances, expenses, payments, litresOfOthers } = moneyOfDriver(trip, driverId);
  const { startOdometer = null, endOdometer = null } = trip;
  const distanceKm =
    startOdometer === null || endOdometer === null ? null : endOdometer - startOdometer;
  const litres = litresOf(expenses).plus(litresOfOthers ?? 0);

  const accountIn = (currency: string): Account => {
    const spent = expenses.filter(expense => expense.currency === currency);
    const counted = spent.filter(isCounted);
    const advanced = sumOf(advances.filter(advance => advance.currency === currency));
    const total = sumOf(counted);
    const paidByDriver = sumOf(counted.filter(({ paidBy }) => paidBy === 'driver'));
    const paid = payments.filter(payment => payment.currency === currency);
    const balance = advanced.minus(paidByDriver).minus(sumOf(paid));
    return {
      currency,
      advanced: advanced.toFixed(2),
      paidByDriver: paidByDriver.toFixed(2),
      paidByCompany: total.minus(paidByDriver).toFixed(2),
      total: total.toFixed(2),
      rejected: sumOf(spent).minus(total).toFixed(2),
      settled: sumOf(paid).toFixed(2),
      balance: balance.toFixed(2),
      state: stateOf(balance, paid),
      costPerKm: distanceKm && litresOfOthers === null ? total.div(distanceKm).toFixed(2) : null,
    };
  };

  const currencies = [
    ...new Set([...advances, ...expenses, ...payments].map(({ currency }) => currency)),
  ];
  return {
    advances,
    expenses,
    payments,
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

/** Nobody owes anything, be they the trip's driver or an earlier one. */
export const isTripSettled = (trip: TripMoney): boolean => {
  const entries = [...trip.advances, ...trip.expenses, ...(trip.payments ?? [])];
  return [...new Set(entries.map(({ driverId }) => driverId))]
    .flatMap(driverId => settle(trip, driverId, '').accounts)
    .every(({ balance }) => Big(balance).eq(0));
};
