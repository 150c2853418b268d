import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('the check command prints what it read, and exits 1 until its flags settle the file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'haulnote-check-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'day.csv');
  writeFileSync(path, 'Customer,Onde,Invoice,Issued\nAna,Rua A,7,01/02/2027\n');
  const check = (...flags) => {
    const command = [
      '--import',
      'tsx',
      'server/src/check-import.cli.ts',
      '--column',
      'Onde=addressText',
      ...flags,
      path,
    ];
    const { status, stdout } = spawnSync(process.execPath, command, { encoding: 'utf8' });
    return { status, ...JSON.parse(stdout) };
  };
  expect(check()).toMatchObject({
    status: 1,
    errors: [
      {
        file: 'day.csv',
        row: 2,
        column: 'Issued',
        code: 'ambiguous_date',
        message: expect.stringContaining('--dates'),
      },
    ],
  });
  expect(check('--dates', 'day-first')).toMatchObject({
    status: 0,
    trips: [
      {
        deliveries: [
          {
            customer: { name: 'Ana' },
            addressText: 'Rua A',
            invoices: [{ number: '7', issuedAt: '2027-02-01' }],
          },
        ],
      },
    ],
  });
});
