import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PAYERS, REVIEW_STATUSES } from '../../expenses/expense.schema';
import { debtOf, moneyOfDriver, settle } from '../settlement.rule';

const TRIP = { startOdometer: 12_000, endOdometer: 12_300, advances: [], expenses: [] };
const entry = (amount, fields = {}) => ({
  amount,
  driverId: 'ana',
  currency: 'BRL',
  paidBy: 'driver',
  reviewStatus: 'approved',
  ...fields,
});

test('the balance is the advances less what the driver paid and was not rejected', () => {
  const expenses = [
    entry('250.10', { category: 'fuel', litres: '40.5', reviewStatus: 'pending' }),
    entry('120.20', { category: 'fuel', litres: '20', paidBy: 'company' }),
    entry('99.99', { category: 'fuel', litres: '15', reviewStatus: 'rejected' }),
  ];
  const settlement = settle({ ...TRIP, advances: [entry('200')], expenses }, 'ana', 'BRL');
  expect(settlement).toMatchObject({
    accounts: [{ total: '370.30', rejected: '99.99', balance: '-50.10', costPerKm: '1.23' }],
    distanceKm: 300,
    litres: '60.5',
    kmPerLitre: '4.96',
    unreviewedCount: 1,
  });
  expect(debtOf(settlement.accounts[0])).toEqual({ debtor: 'company', amount: '50.10' });
});

test.each([null, 12_000])('a trip that ends at %s km has no averages', endOdometer => {
  expect(settle({ ...TRIP, endOdometer }, 'ana', 'EUR')).toMatchObject({
    accounts: [{ currency: 'EUR', balance: '0.00', costPerKm: null }],
    kmPerLitre: null,
  });
});

const anyEntries = fc.array(
  fc
    .record({
      cents: fc.oneof(fc.integer({ min: 1, max: 10_000_000 }), fc.constantFrom(10, 20, 30)),
      driverId: fc.constantFrom('ana', 'ana', 'bia'),
      currency: fc.constantFrom('BRL', 'BRL', 'ARS'),
      paidBy: fc.constantFrom(...PAYERS),
      reviewStatus: fc.constantFrom(...REVIEW_STATUSES),
    })
    .map(fields => entry((fields.cents / 100).toFixed(2), fields)),
  { maxLength: 30 },
);
const centsOf = amount => Number(amount.replace('.', ''));

test('every cent is in one sum, of its own driver and currency', () => {
  fc.assert(
    fc.property(anyEntries, anyEntries, (advances, expenses) => {
      const { accounts } = settle({ ...TRIP, advances, expenses }, 'ana', 'BRL');
      const own = (entries, fields) =>
        entries
          .filter(one => Object.entries(fields).every(([name, value]) => one[name] === value))
          .reduce((sum, { cents, driverId }) => sum + (driverId === 'ana' ? cents : 0), 0);
      const counted = expenses.filter(({ reviewStatus }) => reviewStatus !== 'rejected');

      for (const account of accounts) {
        const { currency } = account;
        const owed = own(advances, { currency }) - own(counted, { currency, paidBy: 'driver' });
        const { debtor, amount } = debtOf(account);
        expect(centsOf(account.total)).toBe(own(counted, { currency }));
        expect(centsOf(amount)).toBe(Math.abs(owed));
        expect(debtor).toBe(['company', 'nobody', 'driver'][Math.sign(owed) + 1]);
      }
      const spent = accounts.flatMap(one => [one.paidByDriver, one.paidByCompany, one.rejected]);
      expect(spent.reduce((sum, amount) => sum + centsOf(amount), 0)).toBe(own(expenses, {}));
    }),
  );
});

test('the phone, which holds one driver’s records in another order, settles as the Tower does', () => {
  fc.assert(
    fc.property(anyEntries, anyEntries, (advances, expenses) => {
      const reversed = { advances: advances.toReversed(), expenses: expenses.toReversed() };
      const phoneTrip = { ...TRIP, ...moneyOfDriver(reversed, 'ana') };
      expect(settle(phoneTrip, 'ana', 'BRL').accounts).toEqual(
        settle({ ...TRIP, advances, expenses }, 'ana', 'BRL').accounts,
      );
    }),
  );
});
