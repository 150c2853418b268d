import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { devDatabaseUrl } from '../../dev/database';
import { runProgram } from '../support/command';
import { PRESENT_APP } from './present-app';

test('the present code can be frozen as a release, with every kind of record on a phone', async () => {
  const parent = await mkdtemp(join(tmpdir(), 'haulnote-release-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  const folder = join(parent, 'next');
  const { code, output } = await runProgram(
    process.execPath,
    ['--import', 'tsx', 'test/releases/freeze.cli.ts', folder],
    { environment: { DATABASE_URL: devDatabaseUrl() } },
  );
  expect(code, output).toBe(0);
  expect(await readdir(folder)).toEqual(await readdir('test/releases/1.0.0'));
  const phones = JSON.parse(await readFile(join(folder, 'phones.json'), 'utf8'));
  expect(new Set(phones.flatMap(({ storedKinds }) => storedKinds))).toEqual(
    new Set(PRESENT_APP.recordKinds),
  );
});
