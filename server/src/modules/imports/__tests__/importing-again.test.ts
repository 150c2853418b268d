import { createHash } from 'node:crypto';
import { commitImport } from '@haulnote/contract/imports/import.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { getTrip, listTrips } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { editOf } from '../../../../../test/support/edits';
import { csvOf, importForm, rowOf, xmlOf } from '../../../../../test/support/import-files';
import { createImporter, NO_INVOICE, numbersOf } from '../../../../../test/support/importer';
import { PLAN_DAY, plannerOf } from '../../../../../test/support/planner';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const FIXED = { addressText: 'Rua Certa, 1', lat: -22.95, lng: -42.85 };

const fixPlace = (admin, stop) => {
  const { addressText, ...pin } = FIXED;
  const seen = { ...stop, pin: stop.lat === null ? null : { lat: stop.lat, lng: stop.lng } };
  return admin.call(editStop, editOf(seen, { addressText, pin }));
};

test('a changed cent leaves a corrected address and pin alone, and a changed address is the operator’s choice', async () => {
  const { admin, importRows, commit, trips } = await createImporter(server);
  const unpinned = changes => rowOf(1, { Latitude: '', Longitude: '', ...changes });
  const stop = async () => (await trips())[0].deliveries[0];
  await importRows(unpinned({}));
  await fixPlace(admin, await stop());

  expect((await importRows(unpinned({ Value: 1250.51 }))).changes).toMatchObject([
    { field: 'totalValue', from: '1250.50', to: '1250.51', question: null, isTaken: true },
  ]);
  expect(await stop()).toMatchObject({ ...FIXED, invoices: [{ totalValue: '1250.51' }] });

  const files = [csvOf([unpinned({ Value: 1250.51, Address: 'Rua Nova, 1' })])];
  const { changes, declinedCount } = await commit(files);
  expect(changes).toMatchObject([
    { from: FIXED.addressText, to: 'Rua Nova, 1', question: 'conflict' },
  ]);
  expect([declinedCount, await stop()]).toMatchObject([1, FIXED]);
  await commit(files, { answers: { conflict: true } });
  expect(await stop()).toMatchObject({ addressText: 'Rua Nova, 1', lat: null });
});

test('a corrected date, order, name and phone are taken, and a stop moves to another trip', async () => {
  const { importRows, trips } = await createImporter(server);
  await importRows(rowOf(1), rowOf(2), rowOf(3));
  const [{ id, deliveries }] = await trips();
  const later = { 'Planned start': '2027-01-19 08:00' };
  await importRows(
    rowOf(2, { ...later, Customer: 'Renamed', Phone: '21999990000' }),
    rowOf(1, later),
    rowOf(3, { Trip: 'R-2' }),
  );
  expect(await trips()).toMatchObject([
    {
      id,
      plannedStart: '2027-01-19T11:00:00.000Z',
      deliveries: [
        { id: deliveries[1].id, sequence: 1, customer: { name: 'Renamed', phone: '21999990000' } },
        { id: deliveries[0].id, sequence: 2 },
      ],
    },
    { code: 'R-2', deliveries: [{ id: deliveries[2].id, sequence: 1 }] },
  ]);
});

test('on a running trip a correction is offered and told to the driver, but a resolved stop and loaded goods stay', async () => {
  const { importRows, commit, trips, driver } = await createImporter(server);
  await importRows(rowOf(1), rowOf(2), rowOf(3));
  const [trip] = await trips();
  await driver.start(trip);
  await driver.note(trip.deliveries[0]);
  const before = await trips();

  const files = [
    csvOf([rowOf(1, { Quantity: 1 }), rowOf(2, { Quantity: 1 }), rowOf(3, { Trip: 'R-2' })]),
  ];
  await commit(files, { answers: { started: false } });
  expect(await trips()).toEqual(before);
  expect(await commit(files)).toMatchObject({
    unchangeableCount: 1,
    warnings: [{ row: 2, problem: 'already_resolved:R-1' }],
    changes: [
      { question: 'started', from: '10 CX', to: '1 CX', isTaken: true },
      { question: 'started', from: 'R-1', to: 'R-2', isTaken: false },
    ],
  });
  expect((await trips())[0].deliveries[0]).toEqual(before[0].deliveries[0]);
  expect(await driver.call(getTrip, { params: trip })).toMatchObject({
    deliveries: [{}, { invoices: [{ items: [{ quantity: '1' }] }] }, {}],
    notices: [{ kind: 'edited', deliveryId: trip.deliveries[1].id }],
  });
});

test('what a file leaves out stays until it is removed, and returns when it is listed again', async () => {
  const { importRows, commit, trips } = await createImporter(server);
  const numbered = Invoice => rowOf(1, { Invoice, 'Access key': '' });
  const numbers = async () => numbersOf((await trips())[0]);
  await importRows(numbered('71'), rowOf(2));
  expect((await importRows(numbered('17'))).changes).toMatchObject([
    { question: 'missing', field: 'invoice', from: '71', isTaken: false },
    { question: 'missing', field: 'stop', invoiceNumber: '1002', isTaken: false },
    { field: 'invoice', to: '17', isTaken: true },
  ]);
  expect(await numbers()).toEqual(['71,17', '1002']);
  await commit([csvOf([numbered('17')])], { answers: { missing: true } });
  expect(await numbers()).toEqual(['17']);
  expect(await importRows(rowOf(2), numbered('17'))).toMatchObject({ added: 0 });
  expect(await numbers()).toEqual(['1002', '17']);
});

test('a cancelled trip stays so under the same file, and the mended file makes a new trip of its stops', async () => {
  const { importRows, trips, changeTrip, addVehicle } = await createImporter(server);
  const plate = 'KXP2D90';
  await addVehicle(plate);
  const rowsFor = changes => [rowOf(1, changes), rowOf(2, { ...NO_INVOICE, ...changes })];
  await importRows(...rowsFor({}));
  const [wrong] = await trips();
  await changeTrip(wrong, { status: 'cancelled' });
  expect(await importRows(...rowsFor({}))).toMatchObject({
    kept: 2,
    warnings: [{ problem: 'trip_stays_cancelled' }],
  });

  await importRows(...rowsFor({ Plate: plate }));
  expect(await importRows(...rowsFor({ Plate: plate }))).toMatchObject({ kept: 2, warnings: [] });
  expect((await trips()).filter(({ status }) => status === 'available')).toMatchObject([
    { code: 'R-1', vehiclePlate: plate, deliveries: wrong.deliveries.map(({ id }) => ({ id })) },
  ]);
});

test('rows with a plate and a day need no code, and a stop without invoices takes its new address', async () => {
  const { importRows, trips } = await createImporter(server);
  const rowsWith = Address => [
    rowOf(1, { Trip: '' }),
    rowOf(2, { ...NO_INVOICE, Trip: '', Address }),
  ];
  await importRows(...rowsWith('Rua T, 2'));
  expect(await importRows(...rowsWith('Rua T, 20'))).toMatchObject({
    added: 0,
    updated: 1,
    kept: 1,
  });
  expect(await trips()).toMatchObject([
    { code: 'RIO2A18 2027-01-18', deliveries: [{}, { addressText: 'Rua T, 20' }] },
  ]);
});

test('stops without a trip wait to be planned, however many they are', async () => {
  const { commit, trips } = await createImporter(server);
  const rows = Array.from({ length: 600 }, (_, n) =>
    rowOf(n + 1, { Trip: '', Plate: '', ...(n % 2 && NO_INVOICE) }),
  );
  expect(await commit([csvOf(rows), xmlOf(700)])).toMatchObject({ added: 601, waitingCount: 601 });
  expect(await commit([csvOf(rows), xmlOf(700)])).toMatchObject({ kept: 601, changeCount: 0 });
  expect(await commit([xmlOf(701, { to: 700 })])).toMatchObject({ updated: 1, declinedCount: 0 });
  expect(await trips()).toEqual([]);
});

test('what came back goes out again on a new trip, and yesterday’s file sends out nothing', async () => {
  const { importRows, trips, driver } = await createImporter(server);
  const rowsFor = changes => [1, 2, 3].map(n => rowOf(n, changes));
  await importRows(...rowsFor({}));
  const [trip] = await trips();
  const [refused, partial, delivered] = trip.deliveries;
  await driver.start(trip);
  await driver.note(refused, { outcome: 'refused' });
  await driver.note(partial, {
    outcome: 'partial',
    items: [{ id: partial.invoices[0].items[0].id, deliveredQuantity: '7' }],
  });
  await driver.deliver(delivered);
  const nothing = { added: 0, updated: 0, changeCount: 0, warnings: [] };
  expect(await importRows(...rowsFor({}))).toMatchObject(nothing);
  expect(await importRows(...rowsFor({ Trip: '', Plate: '' }))).toMatchObject({
    added: 0,
    questionCounts: { redelivery: 2 },
  });

  const nextDay = rowsFor({ 'Planned start': '2027-01-19 07:30' });
  expect(await importRows(...nextDay)).toMatchObject({
    added: 2,
    warnings: [{ row: 4, problem: 'already_resolved:R-1' }],
  });
  expect(await importRows(...nextDay)).toMatchObject({ added: 0, changeCount: 0 });
  expect(await importRows(...rowsFor({}))).toMatchObject(nothing);
  expect((await trips())[1].deliveries).toMatchObject([
    { invoices: [{ id: refused.invoices[0].id, items: [{ quantity: '10' }] }] },
    { invoices: [{ id: partial.invoices[0].id, items: [{ quantity: '3' }] }] },
  ]);
});

test('an import is refused if it would do anything that its preview did not show', async () => {
  const { admin, importRows, preview, trips } = await createImporter(server);
  await importRows(rowOf(1));
  const files = [csvOf([rowOf(1, { Address: 'Rua Nova, 1' }), rowOf(2, { Trip: 'R-2' })])];
  const choices = { answers: { conflict: true } };
  const commitAs = ({ fingerprint }) =>
    admin.attempt(commitImport, importForm(files, { ...choices, previewed: fingerprint }));
  const seen = await preview(files, choices);
  await fixPlace(admin, (await trips())[0].deliveries[0]);

  expect((await commitAs(seen)).body.code).toBe('import_not_ready');
  expect(await trips()).toMatchObject([{ deliveries: [FIXED] }]);
  expect((await commitAs(await preview(files, choices))).status).toBe(200);
});

test('a person’s correction stays on a stop of which release 1.0.0 kept only a digest', async () => {
  const { admin, importRows, trips } = await createImporter(server);
  const row = rowOf(1);
  await importRows(row);
  const [{ id, deliveries }] = await trips();
  const customer = { name: row.Customer, taxId: row['Tax id'], phone: row.Phone, email: null };
  const said = [
    ['2027-01-18', customer, row.Address, row.Latitude, row.Longitude],
    ...[row.Invoice, row['Access key'], '1250.50', row.Issued],
    [{ description: row.Item, quantity: '10', unit: 'CX' }],
  ];
  const digest = createHash('sha256').update(JSON.stringify(said)).digest('base64url').slice(0, 16);
  const { db } = server.services;
  const importOverDigest = async changes => {
    const sources = JSON.stringify({ [`#${row['Access key']}`]: digest });
    await db.updateTable('deliveries').set({ sources }).where('tripId', '=', id).execute();
    await db.deleteFrom('stopSources').where('deliveryId', '=', deliveries[0].id).execute();
    await db.deleteFrom('tripSources').where('tripId', '=', id).execute();
    return importRows({ ...row, ...changes });
  };
  expect((await importOverDigest({ Value: 9, Phone: '21999990000' })).changes).toMatchObject([
    { field: 'phone', question: null, isTaken: true },
    { field: 'totalValue', isTaken: true },
  ]);
  await importRows(row);

  await fixPlace(admin, deliveries[0]);
  expect(await importOverDigest({})).toMatchObject({ kept: 1, changes: [] });
  await importOverDigest({ Value: 8 });
  expect(await trips()).toMatchObject([
    { deliveries: [{ ...FIXED, invoices: [{ totalValue: '8.00' }] }] },
  ]);
});

test('a trip that a correction empties is offered to nobody, until the old file fills it again', async () => {
  const { driver, importRows, trips } = await createImporter(server);
  const offered = async () => (await driver.call(listTrips)).map(({ code }) => code);
  await importRows(rowOf(1), rowOf(2));
  await importRows(rowOf(1, { Trip: 'R-2' }), rowOf(2, { Trip: 'R-2', Value: 7 }));
  expect(await offered()).toEqual(['R-2']);
  await importRows(rowOf(1, { Trip: 'R-2' }), rowOf(2, { Trip: 'R-2', Value: 8 }));

  await Promise.all([importRows(rowOf(1), rowOf(2)), importRows(rowOf(1), rowOf(2))]);
  expect(await offered()).toEqual(['R-1']);
  const after = await trips();
  expect(after.map(numbersOf)).toEqual([['1001', '1002'], []]);
  expect(after[0].deliveries[1].invoices[0].totalValue).toBe('1250.50');
});

test('a change tells a missing value from a zero, and texts are stored as they were written', async () => {
  const { importRows, trips } = await createImporter(server);
  const texts = { Customer: 'Bar \\N "Zé"', Item: 'Cano 3\\4" \\t', Instructions: '\\. Doca \\2' };
  const change = async Value => (await importRows(rowOf(1, { ...texts, Value }))).changes;
  await change('');
  expect(await change(5)).toMatchObject([{ from: null, to: '5.00' }]);
  expect(await change(0)).toMatchObject([{ from: '5.00', to: '0.00' }]);
  expect((await trips())[0].deliveries[0]).toMatchObject({
    customer: { name: texts.Customer },
    instructions: texts.Instructions,
    invoices: [{ items: [{ description: texts.Item }] }],
  });
});

test('a drafted stop takes a correction where it is, and leaves its draft for a trip that a file names', async () => {
  const carrier = await createImporter(server);
  const planner = plannerOf(server, carrier);
  const waiting = { Trip: '', Plate: '', 'Planned start': `${PLAN_DAY} 07:30` };
  await carrier.importRows(rowOf(1, waiting));
  const ids = (await planner.stops()).map(({ id }) => id);
  await planner.move(ids, carrier.vehicle);

  expect(await carrier.importRows(rowOf(1, { ...waiting, Value: 9 }))).toMatchObject({
    updated: 1,
  });
  expect(await planner.draftedIds()).toEqual(ids);
  await carrier.importRows(rowOf(1));
  expect(await planner.draftedIds()).toEqual([]);
  expect(await carrier.trips()).toMatchObject([{ deliveries: [{ id: ids[0] }] }]);
});
