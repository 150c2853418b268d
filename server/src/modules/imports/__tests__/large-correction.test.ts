import { commitImport } from '@haulnote/contract/imports/import.route';
import { expect, test } from 'vitest';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const STOPS = 600;

const fileOf = (Value: number, lastValue = Value) => [
  csvOf(
    Array.from({ length: STOPS }, (_, n) =>
      rowOf(n + 1, { Trip: `R-${n % 15}`, Value: n === STOPS - 1 ? lastValue : Value }),
    ),
  ),
];

test('a correction with more changes than a preview lists is counted, guarded and stored whole', async () => {
  const { admin, preview, commit } = await createImporter(server);
  await commit(fileOf(10));
  const { changeCount, changes, fingerprint: previewed } = await preview(fileOf(20));
  expect([changeCount, changes.length]).toEqual([STOPS, 300]);

  const unseen = await admin.attempt(commitImport, importForm(fileOf(20, 21), { previewed }));
  expect(unseen.body.code).toBe('import_not_ready');

  expect(await commit(fileOf(20), { previewed })).toMatchObject({ updated: STOPS });
  const states = await server.services.db
    .selectFrom('invoiceStates')
    .select('totalValue')
    .execute();
  expect(states).toEqual(Array(STOPS).fill({ totalValue: '20.00' }));
  expect(await preview(fileOf(30))).toMatchObject({
    updated: STOPS,
    questionCounts: { conflict: 0 },
  });
});
