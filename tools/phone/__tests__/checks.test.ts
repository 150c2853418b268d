import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import accounts from '../../../dev/accounts.json';
import { readBuildSettings } from '../build-settings.cjs';
import { compileBytecode, findIntruders } from '../bundles';
import { findHermesGaps } from '../hermes-gaps';
import { runOnHermes } from '../hermes/run-tests';
import { findTowerParts } from '../tower-parts';

const folder = mkdtempSync(join(tmpdir(), 'haulnote-phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

const fileWith = text => {
  const path = join(folder, crypto.randomUUID());
  writeFileSync(path, text);
  return path;
};

describe('the Hermes check', () => {
  test.each([
    ['const copy = structuredClone(trip);', 'structuredClone'],
    ['new TextDecoder().decode(trip);', 'TextDecoder'],
    ['new URL(trip).origin;', 'URL'],
    ['new Intl.RelativeTimeFormat(trip);', 'Intl.RelativeTimeFormat'],
    ['new Intl.NumberFormat(trip).formatToParts(1);', 'formatToParts'],
    ["new Intl.NumberFormat(trip, { notation: 'compact' });", 'notation'],
  ])('names the line of %s', (line, name) => {
    const text = `import trip from './trip';\n${line}`;
    expect(findHermesGaps({ path: 'src/a.ts', text })).toEqual([`src/a.ts:2 uses ${name}.`]);
  });

  test('passes types, local names and what Hermes has', () => {
    const text = `
      export { tones } from './palette';
      interface Pad { read(file: Blob): Record<string, URL> }
      export const show = <Value,>(document: Partial<Value>) => <b>{new Intl.NumberFormat().format(document.URL)}</b>;`;
    expect(findHermesGaps({ path: 'src/a.tsx', text })).toEqual([]);
  });

  test('compiles a regular expression that Hermes can read, and refuses one that it cannot', async () => {
    expect(
      await compileBytecode({ platform: 'android', path: fileWith('print(/(?<=a)b/s);') }),
    ).toBeGreaterThan(0);
    await expect(
      compileBytecode({ platform: 'android', path: fileWith('print(/[\\w--a]/v);') }),
    ).rejects.toThrow(/Invalid regular expression/);
  });
});

test('a test file runs on Hermes itself, where a wrong value fails and only Intl or Node excuses it', async () => {
  const path = join(folder, 'sample.test.ts');
  writeFileSync(
    path,
    `import { readFileSync } from 'node:fs';
    import { expect, test } from 'vitest';
    test('engine', () => expect(typeof HermesInternal).toBe('object'));
    test.each([[1], [2]])('value', async n => expect({ n: await n }).toEqual({ n: 1 }));
    test('format', () => new Intl.NumberFormat());
    test('file', () => readFileSync('a'));`,
  );
  expect(await runOnHermes([path], join(folder, 'tests.js'))).toEqual({
    passed: 2,
    assertions: 3,
    failed: [expect.stringMatching(/value \(row 2\): .*expected \{ n: 2 \} to deeply equal/)],
    skipped: [
      expect.stringMatching(/format: needs Intl/),
      expect.stringMatching(/file: needs node:/),
    ],
  });
});

test('development code, the browser renderer and a test login are found in a bundle', () => {
  const intruders = [
    { path: 'dev/phone/stand-ins/files.ts', text: '' },
    { path: 'test/support/fake-device.ts', text: '' },
    { path: 'node_modules/react-native-web/dist/index.js', text: '' },
    { path: 'src/hint.ts', text: `const hint = '${accounts[0].password}';` },
  ];
  const proper = [{ path: 'node_modules/react-native-webview/index.js', text: '' }];
  expect(findIntruders({ sources: [...intruders, ...proper] })).toEqual(
    intruders.map(({ path }) => path),
  );
});

describe('build settings', () => {
  test('a build needs no file', () => {
    expect(readBuildSettings(join(folder, 'none'), {})).toMatchObject({
      HAULNOTE_SERVER_URL: '',
      HAULNOTE_SENTRY_DSN: '',
      HAULNOTE_BUILD_NUMBER: '1',
    });
  });

  test('a file saved on Windows reads like a clean one, and the environment wins', () => {
    const file = fileWith(
      '\uFEFFHAULNOTE_SERVER_URL="https://a.example/"\r\n# A comment\r\nHAULNOTE_BUILD_NUMBER=7\r\n',
    );
    expect(readBuildSettings(file, { HAULNOTE_BUILD_NUMBER: '8' })).toMatchObject({
      HAULNOTE_SERVER_URL: 'https://a.example',
      HAULNOTE_BUILD_NUMBER: '8',
    });
  });

  test('nothing else in the environment reaches a build', () => {
    const settings = readBuildSettings(fileWith(''), { HAULNOTE_KEY_PASSWORD: 'hunter2' });
    expect(Object.values(settings)).not.toContain('hunter2');
  });

  test('each wrong setting is named', () => {
    const file = fileWith('HAULNOTE_SERVER_URL=a.example\nHAULNOTE_BUILD_NUMBER=1.2');
    expect(() => readBuildSettings(file, {})).toThrow(
      /HAULNOTE_SERVER_URL must be an address.*\nHAULNOTE_BUILD_NUMBER must be a whole number/,
    );
  });
});

test('the Tower’s routes and words are found in a bundle, and a driver’s are not', () => {
  const sources = [
    { path: 'contract/src/trips/trip.route.ts', text: "path: '/trips', access: 'driver'" },
    { path: 'contract/src/board/board.route.ts', text: "access: 'operator'" },
    { path: 'presentation/src/text/term.locales.ts', text: '' },
    { path: 'presentation/src/imports/finding.locales.ts', text: '' },
  ];
  expect(findTowerParts(sources)).toEqual([sources[1].path, sources[3].path]);
});
