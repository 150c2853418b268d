import { commitImport } from '@haulnote/contract/imports/import.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const importTwice = async (rows, choices?) => {
  const { admin, readTrip } = await createCarrier(server);
  await admin.call(commitImport, importForm([csvOf(rows)], choices));
  expect(await admin.call(commitImport, importForm([csvOf(rows)], choices))).toMatchObject({
    added: 0,
    updated: 0,
  });
  const listed = await admin.call(listCompanyTrips, { query: {} });
  return Promise.all(listed.rows.sort((a, b) => a.code.localeCompare(b.code)).map(readTrip));
};

test('one route code on two days is saved as two trips', async () => {
  expect(
    await importTwice([rowOf(1), rowOf(2, { 'Planned start': '2027-01-19 07:30' })]),
  ).toMatchObject([
    { code: 'R-1', plannedStart: '2027-01-18T10:30:00.000Z', deliveries: [{}] },
    { code: 'R-1 2027-01-19', plannedStart: '2027-01-19T10:30:00.000Z', deliveries: [{}] },
  ]);
});

test('a stop is saved with its details, and its window falls on the day that the operator chose', async () => {
  const row = rowOf(1, {
    'Planned start': '',
    Window: '9-11',
    City: 'Maricá',
    Order: 'P-1',
    Notes: 'Dock 2',
    Shipper: 'Moinho',
    Weight: '12.5',
    Volumes: 3,
  });
  const [trip] = await importTwice([row], { plannedStart: '2027-02-03T10:00:00.000Z' });
  expect(trip.deliveries).toMatchObject([
    {
      window: { from: '2027-02-03T12:00:00.000Z', to: '2027-02-03T14:00:00.000Z' },
      addressParts: { city: 'Maricá' },
      reference: 'P-1',
      instructions: 'Dock 2',
      invoices: [{ shipper: { name: 'Moinho' }, weightKg: '12.5', volumes: 3 }],
    },
  ]);
});
