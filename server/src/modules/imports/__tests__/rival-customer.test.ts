import { commitImport } from '@haulnote/contract/imports/import.route';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

// So many that their corrections are still being recorded when the second round of new stops fails.
const KNOWN = 6000;
const ADDED = 2000;

const fileOf = (length: number, Value: number) => [
  csvOf(
    Array.from({ length }, (_, n) => rowOf(n + 1, { Trip: `R-${Math.floor(n / 100)}`, Value })),
  ),
];

test(
  'a file that corrects and adds many stops says why it is refused when one of its customers is entered meanwhile',
  { timeout: 120_000 },
  async () => {
    const { admin, companyId, commit } = await createImporter(server);
    await commit(fileOf(KNOWN, 10));

    let importing;
    await server.services.db.transaction().execute(async holder => {
      const taxId = rowOf(KNOWN + 1500)['Tax id'];
      await sql`insert into customers (company_id, name, tax_id, phone, identity)
        values (${companyId}, 'Entered', ${taxId}, '', ${taxIdentityOf(taxId)})`.execute(holder);
      importing = admin.attempt(commitImport, importForm(fileOf(KNOWN + ADDED, 20)));
      const waiters = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await expect
        .poll(async () => (await waiters.execute(holder)).rows, { timeout: 60_000 })
        .toHaveLength(1);
    });
    expect(await importing).toMatchObject({ status: 409, body: { code: 'changed_meanwhile' } });
  },
);
