import { randomUUID } from 'node:crypto';
import { settle } from '@haulnote/contract/settlement/settlement.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { closingActions } from '../../../../test/support/closing-actions';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { now } from '../../../../test/support/records';
import { serverForSuite } from '../../../../test/support/suite';
import { selectFormerTrip } from '../store/former-trip.selector';

const server = await serverForSuite();

test('an expense added offline while the trip is reassigned gives one figure, which outlives a restart', async () => {
  const { admin, driver, ...carrier } = await createCarrier(server);
  const relief = await carrier.addDriver({ name: 'Bia Souza' });
  const trip = await carrier.addTrip();
  const closing = closingActions(admin, trip);
  await closing.advance(driver, '300');
  await driver.start(trip);
  await driver.spend(trip, { amount: '208.80' });
  const phone = await openHeadlessPhone(server.url, driver);
  const former = () => selectFormerTrip(phone.state, trip.id);
  const accountOf = money => settle(money, driver.id, 'BRL').accounts[0];
  const [online, offline] = [phone.wire, () => Promise.reject(new Error('No signal'))];

  phone.wire = offline;
  const facts = {
    category: 'maintenance',
    amount: '400',
    litres: null,
    odometer: null,
    note: null,
    paidBy: 'driver',
  };
  await phone.save({
    id: randomUUID(),
    kind: 'expense',
    trip: { id: trip.id, code: trip.code },
    payload: { ...facts, currency: 'BRL', date: now().slice(0, 10), createdAt: now() },
  });
  await carrier.changeTrip(trip, { driverId: relief.id });
  await relief.spend(trip, { amount: '77.77' });
  phone.wire = online;
  await phone.sync();

  phone.wire = offline;
  await phone.restart();
  expect(phone.pending).toEqual([]);
  expect(accountOf(former()).balance).toBe('-308.80');
  expect(accountOf(former())).toEqual(accountOf(await carrier.readTrip(trip)));
  expect(JSON.stringify(phone.state)).not.toMatch(new RegExp(`${relief.id}|Bia Souza|"77\\.77"`));

  await closing.settle(driver, '-308.80');
  phone.wire = online;
  await phone.sync();
  expect(accountOf(former()).state).toBe('settled');
});
