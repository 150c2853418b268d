import { readdir } from 'node:fs/promises';
import { LIMITS } from '@haulnote/contract/core/limits';
import {
  commitImport,
  getImportTemplate,
  keepDeliveredPin,
  listPinOffers,
  previewImport,
} from '@haulnote/contract/imports/import.route';
import { editStop, moveStops } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { csvOf, fileOf, importForm, rowOf, xmlOf } from '../../../../../test/support/import-files';
import { createImporter, NO_INVOICE, numbersOf } from '../../../../../test/support/importer';
import { accessKeyOf } from '../../../../../test/support/records';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { read } from '../reader/__tests__/read';

const server = await serverForSuite();

test('a preview saves nothing; a commit reports progress and reaches the driver', async () => {
  const { preview, commit, trips, driver, admin } = await createImporter(server);
  const sockets = await Promise.all([
    connectSocket(server.url, admin),
    connectSocket(server.url, driver),
  ]);
  const files = [
    csvOf([rowOf(1, { Driver: 'DAVI MOREIRA' }), rowOf(2), rowOf(3, { Trip: 'R-2' })]),
  ];
  expect(await preview(files)).toMatchObject({ isReady: true, tripCount: 2, added: 3 });
  expect(await trips()).toEqual([]);

  await commit(files);
  const [first, second] = await trips();
  expect(first).toMatchObject({
    driverId: driver.id,
    plannedStart: '2027-01-18T10:30:00.000Z',
    deliveries: [{ sequence: 1 }, { sequence: 2 }],
  });
  expect(second).toMatchObject({
    driverId: null,
    deliveries: [{ invoices: [{ totalValue: '1250.50' }] }],
  });
  await expect.poll(() => sockets[0].heard).toContainEqual(['import:progress', 1]);
  await expect.poll(() => sockets[1].heard).toContainEqual(['trip:changed', { id: second.id }]);
  sockets.forEach(socket => socket.close());
});

test('three bad rows stop the whole file, and the mended one imports once, even twice at a time', async () => {
  const { admin, preview, commit, trips } = await createImporter(server);
  const rows = Array.from({ length: 1200 }, (_, index) =>
    rowOf(index + 1, { Trip: `R-${index % 3}` }),
  );
  const faults = {
    4: { Quantity: 'many' },
    600: { Address: '' },
    1199: { 'Access key': '3.32E+43' },
  };
  const bad = [csvOf(rows.map((row, index) => ({ ...row, ...faults[index] })))];
  expect((await preview(bad)).errors).toMatchObject([
    { row: 6, column: 'Quantity' },
    { row: 602, column: 'Address' },
    { row: 1201, column: 'Access key' },
  ]);
  expect((await admin.attempt(commitImport, importForm(bad))).status).toBe(409);
  expect(await trips()).toEqual([]);

  const reports = await Promise.all([commit([csvOf(rows)]), commit([csvOf(rows)])]);
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 1200]);
  expect((await trips()).map(({ deliveryCount }) => deliveryCount)).toEqual([400, 400, 400]);
});

test('a mended file updates the stops of a trip that has not started', async () => {
  const { importRows, trips } = await createImporter(server);
  const keyless = { 'Access key': '', 'Tax id': '' };
  await importRows(
    rowOf(1),
    rowOf(2, { ...keyless, Invoice: '001002' }),
    rowOf(3, { 'Access key': `${accessKeyOf(1003).slice(0, 43)}` }),
  );
  const [before] = await trips();
  const report = await importRows(
    rowOf(1, { Quantity: 12, Address: 'Rua Nova, 1' }),
    rowOf(2, { ...keyless, Customer: 'Renamed' }),
    rowOf(3),
    rowOf(3, { Invoice: '2000', 'Access key': '' }),
  );
  expect(report).toMatchObject({ added: 0, updated: 3 });
  const [after] = await trips();
  expect(after.deliveries.map(({ id }) => id)).toEqual(before.deliveries.map(({ id }) => id));
  expect(after.deliveries).toMatchObject([
    { addressText: 'Rua Nova, 1', invoices: [{ items: [{ quantity: '12' }] }] },
    { customer: { name: 'Renamed' }, invoices: [{ number: '1002' }] },
    { invoices: [{ accessKey: accessKeyOf(1003) }, { number: '2000' }] },
  ]);
});

test('the same file again undoes none of an operator’s changes', async () => {
  const { admin, importRows, trips, changeTrip } = await createImporter(server);
  const rows = [rowOf(1), rowOf(2, NO_INVOICE), rowOf(3, NO_INVOICE)];
  await importRows(...rows);
  const [trip] = await trips();
  for (const stop of trip.deliveries)
    await admin.call(editStop, editOf(stop, { addressText: 'Edited' }));
  await admin.call(moveStops, { body: { stops: [trip.deliveries[2]], to: 'returned' } });
  await changeTrip(trip, { plannedStart: '2027-01-20T10:00:00Z' });
  const before = await trips();
  expect(await importRows(...rows)).toMatchObject({ added: 0, updated: 0, kept: 3 });
  expect(await trips()).toEqual(before);
});

test('a route code that returns on another day makes a trip of its own, and so does a shipper’s equal number', async () => {
  const { importRows, trips } = await createImporter(server);
  const nextDay = rowOf(1, { 'Planned start': '2027-01-19', 'Access key': accessKeyOf(9001) });
  await importRows(rowOf(1));
  await importRows(nextDay);
  await importRows(nextDay);
  expect(await trips()).toMatchObject([
    { code: 'R-1', deliveryCount: 1 },
    { code: 'R-1 2027-01-19', deliveryCount: 1 },
  ]);
});

test('the operator chooses what the files leave open, or a trip to add to', async () => {
  const { preview, commit, trips, vehicle, driver } = await createImporter(server);
  const [{ key }] = (await preview([xmlOf(1)])).trips;
  expect(await preview([xmlOf(1)], { trips: { [key]: { code: 'X-1' } } })).toMatchObject({
    isReady: false,
    trips: [{ unsettled: ['vehicleId', 'plannedStart'] }],
  });
  const choice = {
    code: 'X-1',
    vehicleId: vehicle.id,
    driverId: driver.id,
    plannedStart: '2027-01-18T11:00:00.000Z',
  };
  await commit([xmlOf(1)], { trips: { [key]: choice } });
  await commit([xmlOf(2), xmlOf(3, { to: 1 })], { trips: { [key]: { code: 'X-1' } } });
  const [trip] = await trips();
  expect(trip).toMatchObject(choice);
  expect(numbersOf(trip)).toEqual(['1001,1003', '1002']);
});

test('parts of an import that are given one code become one trip', async () => {
  const { preview, commit, trips } = await createImporter(server);
  const files = [xmlOf(2), csvOf([rowOf(1)])];
  const { key } = (await preview(files)).trips[1];
  await commit(files, { trips: { [key]: { code: 'R-1' } } });
  expect(await trips()).toMatchObject([{ deliveries: [{ sequence: 1 }, { sequence: 2 }] }]);
});

test('an unknown plate, a shared name and another company’s vehicle are all refused', async () => {
  const [{ preview, addDriver }, other] = await Promise.all([
    createImporter(server),
    createCarrier(server),
  ]);
  await addDriver();
  const files = [csvOf([rowOf(1, { Plate: 'XYZ9876', Driver: 'Davi Moreira' })])];
  const choice = { vehicleId: other.vehicle.id, driverId: other.driver.id };
  expect(await preview(files, { trips: { 'code:R-1': choice } })).toMatchObject({
    isReady: false,
    errors: [
      { row: 2, column: 'Plate', problem: 'unknown_vehicle' },
      { row: 2, column: 'Driver', problem: 'ambiguous_driver' },
    ],
  });
});

test('a mapping and an answer are remembered for the same columns, by that company alone', async () => {
  const [{ preview, commit }, other] = await Promise.all([
    createImporter(server),
    createImporter(server),
  ]);
  const first = fileOf('a.csv', 'Trip;Plate;Date;CAMPO4;CAMPO5\nR-1;RIO2A18;01/02/2027;Ana;Rua A');
  const {
    errors,
    layouts: [{ id, columns }],
  } = await preview([first]);
  expect(errors).toMatchObject([{ row: 1, problem: 'no_address_column' }]);
  const layout = {
    dateOrder: 'day-first',
    columns: { [columns[3].key]: 'customerName', [columns[4].key]: 'addressText' },
  };
  await commit([first], { layouts: { [id]: layout } });

  const next = fileOf('b.csv', 'CAMPO5;CAMPO4;Trip;Plate;Date\nRua B;Bia;R-2;RIO2A18;02/03/2027');
  expect((await preview([next])).trips).toMatchObject([
    {
      plannedStart: '2027-03-02T03:00:00.000Z',
      stops: [{ customerName: 'Bia', addressText: 'Rua B' }],
    },
  ]);
  expect((await other.preview([next])).isReady).toBe(false);
});

test('a stop takes the pin on record, and a kept place of delivery wins over the file’s', async () => {
  const { importRows, trips, driver, admin } = await createImporter(server);
  const again = (Trip, changes) => rowOf(1, { Trip, Invoice: Trip, 'Access key': '', ...changes });
  const nowhere = { Latitude: '', Longitude: '' };
  await importRows(rowOf(1));
  expect(
    await importRows(again('R-2', nowhere), again('R-3', { ...nowhere, Address: 'Rua Nova' })),
  ).toMatchObject({ unpinnedCount: 1 });

  const [trip] = await trips();
  const [stop] = trip.deliveries;
  await driver.start(trip);
  await driver.deliver(stop, { lat: -22.95, lng: -42.85 });
  expect(await admin.call(listPinOffers, { params: trip })).toEqual({ deliveryIds: [stop.id] });
  await admin.call(keepDeliveredPin, { params: stop });
  expect(await admin.call(listPinOffers, { params: trip })).toEqual({ deliveryIds: [] });
  await importRows(again('R-4', {}));
  expect((await trips()).map(({ deliveries }) => deliveries[0].lat)).toEqual([
    -22.913,
    -22.913,
    null,
    -22.95,
  ]);
});

test('every template reads back clean', async () => {
  const { admin } = await createCarrier(server);
  for (const language of ['en', 'pt', 'es']) {
    for (const format of ['csv', 'xlsx']) {
      const response = await admin.fetch(getImportTemplate, { query: { language, format } });
      const { layouts, ...reading } = await read([fileOf(`a.${format}`, await response.bytes())]);
      expect(layouts[0].columns.filter(({ field }) => !field)).toEqual([]);
      expect(reading).toMatchObject({
        errors: [],
        warnings: [],
        stops: [
          {
            lat: -22.9194,
            invoices: [{ totalValue: '1250.50', items: [{}, { quantity: '42.5' }] }],
          },
        ],
      });
    }
  }
});

test('a malformed or oversize request is refused, and leaves no file behind', async () => {
  const { admin } = await createCarrier(server);
  const codeOf = async input => (await admin.attempt(previewImport, input)).body.code;
  const half = fileOf('a.csv', Buffer.alloc(LIMITS.importBytes / 2 + 1));
  expect(await codeOf({ body: {} })).toBe('bad_request');
  expect(await codeOf(importForm([]))).toBe('invalid_input');
  expect(await codeOf(importForm([xmlOf(1)], { trips: { a: { vehicleId: 7 } } }))).toBe(
    'invalid_input',
  );
  expect(await codeOf(importForm([half, half]))).toBe('too_many_bytes');
  expect(await readdir(`${server.environment.MEDIA_DIR}/incoming`)).toEqual([]);
});
