import { writeFile } from 'node:fs/promises';
import { runCommand } from '../../server/src/core/setup-error';
import { generateTableTypes, TABLES_FILE } from './table-types';

await runCommand(async () => {
  await writeFile(TABLES_FILE, await generateTableTypes());
  console.log(`Wrote ${TABLES_FILE}.`);
});
