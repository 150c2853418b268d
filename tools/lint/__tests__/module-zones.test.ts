import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { moduleZones } from '../module-zones.js';

const RULE = 'import-x/no-restricted-paths';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted') });

test.each([
  ['a declared module’s entry file', 'modules/trips', '../stops', []],
  ['a file inside a declared module', 'modules/trips', '../stops/deliveries.query', [RULE]],
  ['a module that is not declared', 'modules/stops', '../trips', [RULE]],
  ['any module from the core', 'core', '../modules/stops', [RULE]],
])('the linter judges an import of %s', async (_, folder, imported, broken) => {
  const [{ messages }] = await eslint.lintText(`import '${imported}';\n`, {
    filePath: `server/src/${folder}/example.ts`,
  });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(broken);
});

test('a table with a cycle or an unknown module stops the lint', () => {
  const zonesOf = table => () => moduleZones('server/src/modules', table);
  expect(zonesOf({ erp: ['trips'], trips: ['stops'], stops: ['audit'], audit: ['trips'] })).toThrow(
    'cycle: trips → stops → audit → trips.',
  );
  expect(zonesOf({ trips: ['stop'] })).toThrow('"stop"');
});

test.each([
  "db.updateTable('deliveries')",
  "insertMany(db, 'invoices')",
  'sql`delete from stop_invoices`',
])('only the stops module may run %s', async code => {
  const errorsIn = async name =>
    (await eslint.lintText(code, { filePath: `server/src/modules/${name}/example.ts` }))[0]
      .errorCount;
  expect([await errorsIn('planning'), await errorsIn('stops')]).toEqual([1, 0]);
});
