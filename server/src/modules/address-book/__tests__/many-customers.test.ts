import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
import { serverForSuite } from '../../../../../test/support/suite';
import { transact } from '../../../core/transaction';
import { addCustomers } from '../customers.service';

const server = await serverForSuite();
const { pool } = server.services;

const customerOf = (n, taxId = `${10_000_000 + n}000100`) => ({
  name: `Customer ${n}`,
  taxId,
  phone: '',
  email: null,
});
const MANY = Array.from({ length: 600 }, (_, n) => customerOf(n));

const arrange = async () => {
  const { companyId } = await createCarrier(server);
  const add = (customers, beforeCommit = async () => {}) =>
    transact(server.services, { companyId }, async tx => {
      const added = await addCustomers(tx, customers);
      await beforeCommit();
      return added;
    });
  const count = async () =>
    (await pool.query('select from customers where company_id = $1', [companyId])).rowCount;
  return { add, count };
};

test('among many customers, a known or repeated tax id is one customer, and no tax id joins none', async () => {
  const { add, count } = await arrange();
  const [known] = await add([MANY[7]]);
  const added = await add([...MANY, MANY[3], customerOf(900, ''), customerOf(901, '')]);
  expect(added[7]).toEqual({ id: known.id, isNew: false });
  expect(added[600]).toEqual({ id: added[3].id, isNew: false });
  expect(added.filter(({ isNew }) => isNew)).toHaveLength(601);
  expect(await count()).toBe(602);
});

test('many customers are refused whole if a person enters one of them meanwhile, and pass the next time', async () => {
  const { add, count } = await arrange();
  let refusal;
  await add([MANY[7]], async () => {
    refusal = add(MANY).catch(error => error);
    await untilWaiting(pool);
  });
  expect(await refusal).toMatchObject({ code: 'changed_meanwhile' });
  expect(await count()).toBe(1);
  await add(MANY);
  expect(await count()).toBe(600);
});
