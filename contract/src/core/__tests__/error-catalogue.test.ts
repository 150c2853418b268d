import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ERRORS } from '../error-catalogue';

test('the API page lists every error of the catalogue under its status, and no other', () => {
  const rows = readFileSync('docs/api.md', 'utf8').matchAll(/^\| (\d{3}) \|([^|]+)\|/gm);
  const documented = [...rows].flatMap(([, status, codes]) =>
    codes.match(/\w+/g).map(code => `${status} ${code}`),
  );
  const catalogued = Object.entries(ERRORS).map(([code, { status }]) => `${status} ${code}`);
  expect([...new Set(documented)].sort()).toEqual(catalogued.sort());
});
