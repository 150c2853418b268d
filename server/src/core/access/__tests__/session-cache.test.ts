import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';
import { createSessionCache } from '../session-cache';

const server = await serverForSuite();
const { db, pool } = server.services;

test.each([
  ['a sign-out', 'delete from sessions where account_id = $1', undefined],
  ['a refresh', `update sessions set token_hash = id where account_id = $1`, undefined],
  ['a deactivation', 'update accounts set active = false where id = $1', undefined],
  ['a new name', `update accounts set name = 'Davi Lopes' where id = $1`, 'Davi Lopes'],
])('%s that nobody announced is noticed, even if it commits slowly', async (_, change, name) => {
  const { driver } = await createCarrier(server);
  const cache = createSessionCache(db, 0);
  const slow = await pool.connect();
  await slow.query('begin');
  await slow.query(change, [driver.id]);
  await cache.find(driver.token);
  expect((await cache.find(driver.token)).name).toBe('Davi Moreira');

  await slow.query('commit').finally(() => slow.release());
  expect((await cache.find(driver.token))?.name).toBe(name);
});

test('one person’s change leaves the others remembered', async () => {
  const { driver, admin } = await createCarrier(server);
  const cache = createSessionCache(db, 0);
  const remembered = await cache.find(driver.token);
  await pool.query('delete from sessions where account_id = $1', [admin.id]);
  expect(await cache.find(driver.token)).toBe(remembered);
});

test('a remembered token still expires', async () => {
  const { driver } = await createCarrier(server);
  const cache = createSessionCache(db, Infinity);
  await pool.query(`update sessions set token_expires_at = now() + '3 s' where account_id = $1`, [
    driver.id,
  ]);
  expect((await cache.find(driver.token)).id).toBe(driver.id);
  await expect.poll(() => cache.find(driver.token), { timeout: 20_000 }).toBeUndefined();
});
