import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { getExpense, reviewExpense } from '@haulnote/contract/expenses/review.route';
import { removePayment } from '@haulnote/contract/settlement/settlement.route';
import { isTripSettled, settle } from '@haulnote/contract/settlement/settlement.rule';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { editOf } from '../../../../../test/support/edits';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const withTrip = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 0 });
  const closing = closingActions(carrier.admin, trip);
  const expectSettled = async isSettled => {
    expect(isTripSettled(await carrier.readTrip(trip))).toBe(isSettled);
    expect(await closing.isListedAs('not_settled')).toBe(!isSettled);
  };
  const onPhone = async driver =>
    settle(await driver.call(getTrip, { params: trip }), driver.id, 'BRL');
  return { ...carrier, trip, closing, expectSettled, onPhone };
};

test('an expense, a review or an advance that comes after the settlement reopens the difference', async () => {
  const { admin, driver, trip, closing, expectSettled, onPhone } = await withTrip();
  await closing.advance(driver, '300');
  await driver.start(trip);
  const meal = await driver.spend(trip, { amount: '208.80' });
  await driver.end(trip);
  await expectSettled(false);
  await expect(closing.settle(driver, '300')).rejects.toThrow('balance_changed');
  await closing.settle(driver, '91.20');
  await expect(closing.settle(driver, '91.20')).rejects.toThrow('balance_changed');
  expect((await onPhone(driver)).accounts).toMatchObject([{ state: 'settled', settled: '91.20' }]);

  const reject = async () =>
    admin.call(
      reviewExpense,
      editOf(await admin.call(getExpense, { params: meal }), {
        reviewStatus: 'rejected',
        reviewComment: 'No receipt',
      }),
    );
  const unsettle = async () =>
    admin.call(removePayment, { params: (await onPhone(driver)).payments[0] });
  for (const [change, balance] of [
    [() => driver.spend(trip, { amount: '400' }), '-400.00'],
    [reject, '208.80'],
    [() => closing.advance(driver, '15'), '15.00'],
    [unsettle, '91.20'],
  ]) {
    await expectSettled(true);
    await change();
    await expectSettled(false);
    expect((await onPhone(driver)).accounts).toMatchObject([{ state: 'reopened', balance }]);
    await closing.settle(driver, balance);
  }
});

test('a trip that changed hands has one consumption, and is settled with each driver', async () => {
  const { driver, trip, closing, expectSettled, onPhone, ...carrier } = await withTrip();
  const relief = await carrier.addDriver({ name: 'Bia Souza' });
  const fuel = { category: 'fuel', odometer: 12_010 };
  await driver.start(trip);
  await driver.spend(trip, { ...fuel, amount: '300', litres: '50' });
  await carrier.changeTrip(trip, { driverId: relief.id });
  await relief.spend(trip, { ...fuel, amount: '60', litres: '10' });
  await relief.end(trip, { odometer: 12_300 });

  expect(await onPhone(relief)).toMatchObject({
    kmPerLitre: '5.00',
    accounts: [{ total: '60.00', costPerKm: null }],
  });
  expect(settle(await carrier.readTrip(trip), driver.id, 'BRL').kmPerLitre).toBe('5.00');
  await closing.settle(relief, '-60');
  await expectSettled(false);
  await closing.settle(driver, '-300');
  await expectSettled(true);
});

test('an advance on a trip that was cancelled before it started is still owed', async () => {
  const { admin, driver, trip, closing, expectSettled } = await withTrip();
  await closing.advance(driver, '300');
  expect(await closing.isListedAs('not_settled')).toBe(false);
  await admin.call(cancelCompanyTrip, { params: trip, body: {} });
  await expectSettled(false);
  await closing.settle(driver, '300');
  await expectSettled(true);
});
