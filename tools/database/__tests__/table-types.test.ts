import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { generateTableTypes, TABLES_FILE } from '../table-types';

test('the table types are those of the migrated database', async () => {
  expect(await readFile(TABLES_FILE, 'utf8'), 'Run npm run db:types').toBe(
    await generateTableTypes(),
  );
});
