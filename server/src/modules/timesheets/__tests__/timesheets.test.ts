import {
  exportTimesheets,
  listTimesheets,
  printTimesheets,
} from '@haulnote/contract/timesheets/timesheet.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { openPdf } from '../../../../../test/support/pdf';
import { serverForSuite } from '../../../../../test/support/suite';
import { workOctober } from '../../../../../test/support/worked-month';

const server = await serverForSuite();
const carrier = await createCarrier(server, { timeZone: 'Europe/Madrid' });
const { admin, driver } = carrier;
const idle = await carrier.addDriver({ name: 'Zé Parado' });
await workOctober(carrier);
const month = '2026-10';

// Every figure here was added up on paper from the times in `workOctober`.
test('the payroll sheet adds up across midnight, a month’s ends and a clock change', async () => {
  const csv = await (await admin.fetch(exportTimesheets, { query: { month } })).text();
  const [titles, ...rows] = csv.trim().split('\r\n');
  expect(titles).toContain(
    'Driving (min),Other work (min),Waiting (min),Worked (min),Meals (min),Rest (min),Overtime (min),Night (min)',
  );
  const incomplete =
    'Incomplete,"An event was left running for over 10 hours, and is not counted."';
  expect(
    rows.map(row => row.replace('Davi Moreira,04817320561,', '').replaceAll('2026-', '')),
  ).toEqual([
    '10-01,10-01 00:00:00,10-01 01:30:00,90,0,0,90,0,0,0,90,,',
    '10-05,10-05 06:00:00,10-05 17:30:00,475,60,75,610,60,20,130,0,Corrected,',
    `10-14,10-14 08:00:00,10-14 09:00:00,0,60,0,60,0,0,0,0,${incomplete}`,
    `10-15,,,0,0,0,0,0,0,0,0,${incomplete}`,
    '10-24,10-24 21:00:00,10-25 00:00:00,180,0,0,180,0,0,0,120,,',
    '10-25,10-25 00:00:00,10-25 06:00:00,285,90,0,375,45,0,75,315,,',
    '10-31,10-31 20:00:00,11-01 00:00:00,240,0,0,240,0,0,0,120,,',
  ]);
});

test('the list gives each driver’s month, and the months beside it hold the rest of each night', async () => {
  const rowsOf = async wanted =>
    (await admin.call(listTimesheets, { query: { month: wanted } })).rows;
  expect(await rowsOf(month)).toMatchObject([
    {
      id: driver.id,
      workedDays: 6,
      incompleteDays: 2,
      minutes: { driving: 1270, worked: 1555, meals: 105, overtime: 205, night: 645 },
    },
    { id: idle.id, workedDays: 0, incompleteDays: 0 },
  ]);
  expect((await rowsOf('2026-09'))[0].minutes).toMatchObject({ worked: 180, night: 120 });
  expect((await rowsOf('2026-11'))[0].minutes).toMatchObject({ worked: 40, night: 40 });
});

test('the PDF holds the same figures, what is missing, each correction and the places to sign', async () => {
  const { text } = await openPdf(await admin.fetch(printTimesheets, { query: { month } }));
  for (const words of [
    'October 2026 · Licence 04817320561',
    'Sat 24 21:00 24:00 3:00 3:00 2:00 Sun 25 00:00 06:00 4:45 1:30 6:15 0:45 1:15 5:15',
    'Total 21:10 3:30 1:15 25:55 1:45 0:20 3:25 10:45',
    '2 incomplete days Wed 14, Thu 15 · An event was left running',
    'Driving end 17:30 · Replaced: Driving end 17:00 · Olívia Ramos: Took the truck to the workshop',
    'Thu 15* Incomplete',
    '* Some times of this day are inferred',
    'Davi Moreira · Signature and date',
  ])
    expect(text).toContain(words);
  expect(text).not.toContain(idle.name);

  const query = { month, driverId: idle.id, language: 'pt' };
  const alone = await openPdf(await admin.fetch(printTimesheets, { query }));
  expect(alone.text).toContain('Zé Parado · Assinatura e data');
  expect(alone.text).not.toContain(driver.name);
});

test('Brazil’s overtime and night hours are on no sheet under another preset', async () => {
  const european = await createCarrier(server, { drivingRules: 'eu' });
  const query = { month, driverId: european.driver.id };
  const csv = await (await european.admin.fetch(exportTimesheets, { query })).text();
  const { text } = await openPdf(await european.admin.fetch(printTimesheets, { query }));
  expect(csv).toContain('Meals (min),Rest (min),Remarks');
  expect(text).toContain('Worked Meals Rest');
  expect(text).not.toMatch(/overtime|night/i);
});
