import { commitImport } from '@haulnote/contract/imports/import.route';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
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
  'a file that corrects and adds many stops goes in whole when one of its customers is entered meanwhile',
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
      await untilWaiting(server.services.pool);
    });
    expect(await importing).toMatchObject({ status: 200, body: { added: ADDED, updated: KNOWN } });
    const { rows } =
      await sql`select (select count(*) from customers where company_id = ${companyId}) as customers,
      (select count(*) from deliveries where company_id = ${companyId}) as stops`.execute(
        server.services.db,
      );
    expect(rows).toEqual([{ customers: KNOWN + ADDED, stops: KNOWN + ADDED }]);
  },
);
