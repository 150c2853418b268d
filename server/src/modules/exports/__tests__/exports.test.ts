import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { exportExpenses } from '@haulnote/contract/expenses/review.route';
import readExcelFile from 'read-excel-file/node';
import { expect, onTestFinished, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

const FORMULA = '=HYPERLINK("x");ação';
const COPIES = 1200;

const server = await serverForSuite();
const { driver, admin, addTrip } = await createCarrier(server);
const trip = await addTrip();
await driver.start(trip);
await driver.spend(trip, { amount: '250.05', note: FORMULA });
await server.services.pool.query(`
  insert into expenses (id, company_id, trip_id, driver_id, category, amount, currency, date, note, paid_by, created_at)
  select gen_random_uuid(), company_id, trip_id, driver_id, category, amount, currency, date, note, paid_by, created_at
  from expenses, generate_series(2, ${COPIES})`);

test('a CSV holds every page, in the language’s own marks, with no formula', async () => {
  const response = await admin.fetch(exportExpenses, { query: { format: 'csv', language: 'pt' } });
  const [, ...lines] = (await response.text()).trimEnd().split('\r\n');
  expect(lines).toHaveLength(COPIES);
  expect(lines[0]).toContain(';"250,05";');
  expect(lines[0]).toContain(`;"'=HYPERLINK(""x"");ação"`);
});

test('a large workbook holds every row, with amounts as numbers and text unchanged', async () => {
  const response = await admin.fetch(exportExpenses, { query: { format: 'xlsx' } });
  const [
    {
      data: [, ...rows],
    },
  ] = await readExcelFile(Buffer.from(await response.arrayBuffer()));
  expect(rows).toHaveLength(COPIES);
  expect(rows.at(-1)).toEqual(expect.arrayContaining([250.05, FORMULA]));
});

test('a caller who leaves ends the export and its files, and a failure is answered as one', async () => {
  const { pool, settings } = server.services;
  const scratchFiles = () => readdir(join(settings.MEDIA_DIR, 'incoming'));
  const blockedQueries = `from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  const countBlocked = async () => (await pool.query(`select ${blockedQueries}`)).rowCount;
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('begin; lock table expenses');

  const caller = new AbortController();
  const { headers } = admin;
  fetch(server.url + exportExpenses.path, { headers, signal: caller.signal }).catch(() => {});
  await expect.poll(countBlocked).toBe(1);
  expect(await scratchFiles()).not.toEqual([]);
  caller.abort();
  await expect.poll(scratchFiles).toEqual([]);
  await expect.poll(countBlocked).toBe(0);

  const failing = admin.fetch(exportExpenses);
  await expect.poll(countBlocked).toBe(1);
  await pool.query(`select pg_terminate_backend(pid) ${blockedQueries}`);
  expect(await (await failing).json()).toMatchObject({ code: 'server_error' });
  expect(await scratchFiles()).toEqual([]);
});
