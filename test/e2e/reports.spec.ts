import { readFile } from 'node:fs/promises';
import { createCarrier } from '../support/carrier';
import { deliverOctober } from '../support/delivered-month';
import { workOctober } from '../support/worked-month';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const exportCsv = async tower => {
  await tower.button('Export').click();
  const [file] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.role('menuitem', 'CSV').click(),
  ]);
  return (await readFile(await file.path(), 'utf8')).trim().split('\r\n');
};

/*
 * Added up on paper from `workOctober` and `deliverOctober`:
 *   6 deliveries; 2 of the 4 with a window were on time and in full; 4 of 6 first visits handed goods over
 *   returns   600 + 700 + one with no value
 *   at stops  (20 + 30 + 10 + 40 + 10) / 5 = 22 min, where the 30 spans the clock change
 *   distance  4 × 80 + 100 + 300 = 720 km, of which 400 ran on 20 + 30 + 10 litres
 *   cost      120 + 180 + 60 = 360, over 720 km and 5 stops delivered
 */
test('The month adds up', async ({ server, newTower }) => {
  const carrier = await createCarrier(server, { timeZone: 'Europe/Madrid' });
  await workOctober(carrier);
  const { caio, shared } = await deliverOctober(carrier);
  const tower = await newTower(carrier.admin);
  const dialog = tower.page.getByRole('dialog');
  const rowOf = name => tower.page.getByRole('row').filter({ hasText: name });
  const expectRow = (name, figures) =>
    expect(rowOf(name).locator('button > :first-child')).toHaveText(figures.split(' | '));
  const groupBy = name => tower.role('radiogroup', 'Group by').getByText(name).click();

  await tower.visit('/reports?from=2026-10-01&to=2026-10-31');
  await expect(tower.text('Compared with Sep 1, 2026 – Sep 30, 2026')).toBeVisible();
  for (const card of [
    /^On time and in full 50% Worse ?was 100% Left out: deliveries with no window\s\(2\)/,
    /^Value returned R\$1,300.00 .* returns with no value\s\(1\)/,
    /^Time at a stop 22 min Better ?was 30 min Left out: visits with no arrival\s\(2\)/,
    /^Km per litre 6.67 km\/L Left out: trips with no fuel recorded\s\(4\)/,
    /^Cost per km R\$0.50 Left out: trips with no end\s\(1\), expenses in another currency\s\(1\)/,
  ])
    await expect(tower.button(card)).toBeVisible();
  const total = '6 | 50% | 66.7% | R$1,300.00 | 22 min | 720 km | 6.67 km/L | R$0.50 | R$72.00';
  await expectRow('Total', total);
  await expectRow(
    'Bia Prado',
    '3 | 66.7% | 100% | R$0.00 | 20 min | 220 km | 6.11 km/L | R$0.98 | R$54.00',
  );
  await expectRow('Davi Moreira', '0 | — | — | R$0.00 | — | 320 km | — | R$0.00 | —');
  await inspectPage(tower, 'tower-reports');

  await groupBy('Customer');
  await expectRow(
    'Customer 1',
    '2 | 100% | 50% | R$700.00 | 30 min | 230 km | 6.76 km/L | R$0.89 | R$102.00',
  );
  await expectRow('Trips with no visit', '0 | — | — | R$0.00 | — | 320 km | — | R$0.00 | —');
  await expectRow('Total', total);
  await tower.button('Time at a stop').click();
  await expect(tower.page.getByRole('row').nth(2)).toContainText('Customer 3');
  expect((await exportCsv(tower)).at(-1)).toMatch(/^Total,2026-10-01,2026-10-31,6,1,50,100,/);

  await rowOf('Customer 2').getByRole('button').nth(1).click();
  await expect(dialog.getByRole('row')).toHaveText([
    /Result/,
    /Oct 25, 2026, 2:40.AM.*SHARED.*Bia Prado.*Late.*10 min/,
  ]);
  await inspectPage(tower, 'tower-report-figure');
  await dialog.getByText('Deliveries with no window (1)').click();
  await dialog.getByRole('link', { name: 'OPEN' }).click();
  await expect(dialog).toBeHidden();
  await tower.page.goBack();
  await dialog.getByRole('button', { name: 'Close' }).click();

  // A receipt that syncs late is in the open page at once.
  await caio.spend(shared, { amount: '72.00' });
  await expect(tower.button(/^Cost per km R\$0.60/)).toBeVisible();

  await tower.visit('/timesheets?month=2026-10');
  await tower.role('link', 'Davi Moreira').click();
  await expect(
    tower.role('row', /^Total 21:10 3:30 1:15 25:55 1:45 0:20 3:25 10:45/),
  ).toBeVisible();

  await tower.visit('/trips?status=finished');
  expect(await exportCsv(tower)).toHaveLength(1 + 7);
});
