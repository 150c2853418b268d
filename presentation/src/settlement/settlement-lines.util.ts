import type { Format } from '../text/format';
import type { TranslateOf } from '../text/translate';
import type { settlementText } from './settlement.locales';
import type { Account, Settlement } from '@haulnote/contract/settlement/settlement.rule';

/** The phone, the Tower and the printed sheet all draw these same lines. */
export interface Line {
  label: string;
  value: string;
}

type Words = TranslateOf<typeof settlementText>;

const UNKNOWN = '—';

const sumLines =
  (...sums: ('advanced' | 'paidByDriver' | 'paidByCompany' | 'total' | 'rejected')[]) =>
  (account: Account, t: Words, format: Format): Line[] =>
    sums
      .filter(sum => sum !== 'rejected' || Number(account.rejected) > 0)
      .map(sum => ({ label: t(sum), value: format.money(account[sum], account.currency) }));

/** A payment, or their sum, by who made it. */
export const paymentLine = (amount: string, currency: string, t: Words, format: Format): Line => ({
  label: t(amount.startsWith('-') ? 'paidOut' : 'handedIn'),
  value: format.money(amount.replace('-', ''), currency),
});

/** The sums that give the balance. */
export const balanceLines = (account: Account, t: Words, format: Format): Line[] => [
  ...sumLines('advanced', 'paidByDriver')(account, t, format),
  ...(Number(account.settled) ? [paymentLine(account.settled, account.currency, t, format)] : []),
];

const costLines = sumLines('paidByCompany', 'total', 'rejected');

export const tripLines = (
  { accounts, distanceKm, litres, kmPerLitre }: Settlement,
  t: Words,
  format: Format,
): Line[] => {
  const measure = (value: string | number | null, unit: string): string =>
    value === null ? UNKNOWN : `${format.number(value)} ${unit}`;
  return [
    ...accounts.flatMap(account => costLines(account, t, format)),
    { label: t('distance'), value: measure(distanceKm, 'km') },
    { label: t('litres'), value: measure(litres, 'L') },
    { label: t('kmPerLitre'), value: measure(kmPerLitre, 'km/L') },
    ...accounts.map(({ costPerKm, currency }) => ({
      label: t('costPerKm'),
      value: costPerKm === null ? UNKNOWN : format.money(costPerKm, currency),
    })),
  ];
};
