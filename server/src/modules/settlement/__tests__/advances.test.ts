import { randomUUID } from 'node:crypto';
import {
  createAdvance,
  listSettlingDrivers,
  removeAdvance,
} from '@haulnote/contract/settlement/settlement.route';
import { settle } from '@haulnote/contract/settlement/settlement.rule';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const withTrip = async () => {
  const carrier = await createCarrier(server);
  const body = { id: randomUUID(), driverId: carrier.driver.id, amount: '300' };
  return { ...carrier, body, params: await carrier.addTrip({ stops: 1 }) };
};

test('an advance sent twice is recorded once, and a late repeat does not undo its removal', async () => {
  const { admin, readTrip, params, body } = await withTrip();
  const record = () => admin.call(createAdvance, { params, body });
  await Promise.all([record(), record()]);
  expect((await readTrip(params)).advances).toMatchObject([{ amount: '300.00', currency: 'BRL' }]);
  await admin.call(removeAdvance, { params: body });
  await record();
  expect((await readTrip(params)).advances).toEqual([]);
});

test('an advance needs an amount, the trip’s own driver and the trip’s own company', async () => {
  const [{ admin, params, body }, other] = await Promise.all([withTrip(), createCarrier(server)]);
  const answerTo = async (account, changes) =>
    (await account.attempt(createAdvance, { params, body: { ...body, ...changes } })).body;
  expect((await answerTo(admin, { amount: '0' })).fields).toEqual({
    amount: 'amount_out_of_range',
  });
  expect((await answerTo(admin, { driverId: other.driver.id })).code).toBe('driver_changed');
  expect((await answerTo(other.admin)).code).toBe('not_found');
  expect(await answerTo(admin)).toEqual({ ok: true });
  expect((await other.admin.attempt(removeAdvance, { params: body })).status).toBe(404);
  expect((await other.admin.attempt(listSettlingDrivers, { params })).status).toBe(404);
});

test('a trip that changes hands is settled with each driver apart', async () => {
  const { admin, driver, params, body, ...carrier } = await withTrip();
  const relief = await carrier.addDriver({ name: 'Rui Prado' });
  await admin.call(createAdvance, { params, body });
  await driver.start(params);
  await carrier.changeTrip(params, { driverId: relief.id });
  await driver.spend(params, { amount: '100.10' });
  await relief.spend(params, { amount: '20' });

  const inTower = await carrier.readTrip(params);
  const onPhone = await relief.call(getTrip, { params });
  const drivers = await admin.call(listSettlingDrivers, { params });
  expect(
    drivers.map(({ id, name }) => [name, settle(inTower, id, 'BRL').accounts[0].balance]),
  ).toEqual([
    ['Rui Prado', '-20.00'],
    ['Davi Moreira', '199.90'],
  ]);
  expect(onPhone.advances).toEqual([]);
  expect(settle(onPhone, relief.id, 'BRL')).toEqual(settle(inTower, relief.id, 'BRL'));
});
