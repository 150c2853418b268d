import { commitImport } from '@haulnote/contract/imports/import.route';
import { expect, test } from 'vitest';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { createImporter, NO_INVOICE } from '../../../../../test/support/importer';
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

test('an operator’s pin counts before that of a long file', async () => {
  const { importRows, preview, trips } = await createImporter(server);
  await importRows(rowOf(1, { Trip: 'Earlier', ...NO_INVOICE }));
  const [{ deliveries }] = await trips();
  await server.services.db
    .updateTable('sites')
    .set({ pinSource: 'operator' })
    .where('id', '=', deliveries[0].siteId)
    .execute();
  const [first, second] = (await preview(fileOf(10))).trips[0].stops;
  expect([first.pin, second.pin]).toEqual(['known', 'given']);
});
