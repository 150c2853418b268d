import { expect, test } from 'vitest';
import { closingActions } from '../../../../../test/support/closing-actions';
import { csvOf, rowOf, xmlOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const itemsOf = ({ invoices }) =>
  invoices.flatMap(({ items }) => items.map(item => `${item.description} ${item.quantity}`));

const rowsOf = (items, changes = {}) =>
  Object.entries(items).map(([Item, Quantity]) => rowOf(1, { Item, Quantity, ...changes }));

const withItems =
  change =>
  ({ invoices: [invoice] }) => ({ invoices: [{ ...invoice, items: change(invoice.items) }] });

const arrange = async (items = { Rice: 10, Salt: 2 }) => {
  const carrier = await createImporter(server);
  await carrier.importRows(...rowsOf(items));
  const [trip] = await carrier.trips();
  const [stop] = trip.deliveries;
  const goods = async () => (await carrier.trips()).flatMap(each => each.deliveries.map(itemsOf));
  const deliverUnseen = () => carrier.driver.deliver(stop, { seenEditedAt: stop.editedAt });
  return { ...carrier, ...stopActions(carrier.admin), trip, stop, goods, deliverUnseen };
};

test.each([
  [{ 'Rice 1 kg': 10 }, { 'Rice T1 1kg': 10 }, []],
  [{ 'Rice 1 kg': 10 }, { 'Rice 1 kg, white': 12 }, ['Rice 1 kg, white 2']],
  [{ 'White rice': 10 }, { 'Brown rice': 10 }, ['Brown rice 10']],
  [{ 'Salt refined': 2 }, { 'SALT REF.': 2 }, []],
  [{ Rice: 10 }, { Beans: 10, 'Rice T1': 10 }, ['Beans 10']],
  [{ 'Rice 1 kg': 10 }, { 'Rice 5 kg': 10 }, ['Rice 5 kg 10']],
  [
    { 'Rice 1 kg': 10, 'Rice 5 kg': 4 },
    { 'Rice T1 5 kg': 6, 'Rice T1 1 kg': 10 },
    ['Rice T1 5 kg 2'],
  ],
])(
  '%j, corrected to %j while its driver was offline, leaves %j to deliver',
  async (before, after, left) => {
    const { driver, trip, importRows, deliverUnseen, goods } = await arrange(before);
    await driver.start(trip);
    await importRows(...rowsOf(after));
    await deliverUnseen();
    expect((await goods()).slice(1).flat()).toEqual(left);
  },
);

test('an item that a person reworded, removed or added is not doubled by the file’s other words', async () => {
  const { stop, edit, importRows, goods } = await arrange();
  const oil = { description: 'Oil 1 l', quantity: '3', unit: 'CX' };
  await edit(
    stop,
    withItems(([rice]) => [{ ...rice, description: 'White rice' }, oil]),
  );
  const { changes } = await importRows(...rowsOf({ 'Rice 5 kg': 10, 'Fine salt': 2, 'Oil 1l': 3 }));
  expect(changes).toMatchObject(Array(2).fill({ field: 'description', question: 'conflict' }));
  expect(await goods()).toEqual([['White rice 10', 'Oil 1 l 3']]);
});

test('a sheet and an XML invoice that take turns change nothing after their first', async () => {
  const { stop, edit, commit, goods } = await arrange();
  const [sheet, xml] = [csvOf(rowsOf({ Rice: 10, Salt: 2 })), xmlOf(1)];
  await commit([xml]);
  await edit(
    stop,
    withItems(([first]) => [first]),
  );
  for (const file of [sheet, xml, sheet]) expect((await commit([file])).changes).toEqual([]);
  expect(await goods()).toEqual([['Pão 1 1.5']]);
});

test('what the office has sent out again is neither doubled nor made whole by a file', async () => {
  const carrier = await arrange();
  const { driver, trip, stop, importRows, trips } = carrier;
  const [rice, salt] = stop.invoices[0].items;
  await driver.start(trip);
  await driver.deliver(stop, {
    outcome: 'partial',
    occurrenceCode: '03',
    items: [
      { id: rice.id, deliveredQuantity: '7' },
      { id: salt.id, deliveredQuantity: '2' },
    ],
  });
  await driver.end(trip);
  const closing = closingActions(carrier.admin, trip);
  await closing.receiveTheRest();
  await closing.send(stop.invoices[0].number, 'out_again');

  const nextDay = { 'Planned start': '2027-01-19 07:30' };
  const whole = { Rice: 10, Salt: 2 };
  expect(await importRows(...rowsOf(whole, { ...nextDay, Trip: '' }))).toMatchObject({
    added: 0,
    changes: [],
    warnings: [{ problem: 'stays_waiting' }],
  });
  for (const items of [whole, { Rice: 3 }, whole])
    await importRows(...rowsOf(items, { ...nextDay, Trip: 'R-2' }));
  expect((await trips())[1].deliveries.map(itemsOf)).toEqual([['Rice 3']]);
});

test('a declined rewording is offered again, and one by a person keeps taking the file’s quantity', async () => {
  const { driver, trip, stop, edit, commit, importRows, goods } = await arrange();
  await driver.start(trip);
  const reworded = [csvOf(rowsOf({ 'Rice 5 kg': 10, Salt: 2 }))];
  for (const isTaken of [false, true])
    expect((await commit(reworded, { answers: { started: isTaken } })).changes).toMatchObject([
      { field: 'description', from: 'Rice', to: 'Rice 5 kg', isTaken },
    ]);

  await edit(
    stop,
    withItems(([rice, salt]) => [rice, { ...salt, description: 'Sea salt' }]),
  );
  expect(await commit(reworded)).toMatchObject({ changes: [] });
  await importRows(...rowsOf({ 'Rice 5 kg': 10, Salt: 3 }));
  expect(await goods()).toEqual([['Rice 5 kg 10', 'Sea salt 3']]);
});

test('a repeat adds nothing to the rest of a stop, and a correction says that the rest waits', async () => {
  const { driver, trip, importRows, deliverUnseen, goods } = await arrange();
  const raised = { Rice: 12, Salt: 2 };
  await driver.start(trip);
  await importRows(...rowsOf(raised));
  await deliverUnseen();

  expect(await importRows(...rowsOf(raised, { Trip: '', Plate: '' }))).toMatchObject({
    changes: [],
  });
  expect(await importRows(...rowsOf({ Rice: 10, Salt: 2 }))).toMatchObject({
    warnings: [{ problem: 'rest_waits' }],
  });
  const { changes } = await importRows(...rowsOf(raised, { Trip: 'R-2' }));
  expect(changes.filter(({ isTaken }) => isTaken)).toEqual([]);
  expect(await goods()).toEqual([['Rice 10', 'Salt 2'], ['Rice 2']]);
});

test('an item that is missing from an invoice whose source is not on record comes in only if the operator agrees', async () => {
  const { stop, edit, commit, goods } = await arrange();
  await edit(
    stop,
    withItems(([rice]) => [rice]),
  );
  await server.services.db.deleteFrom('stopSources').where('deliveryId', '=', stop.id).execute();
  const files = [csvOf(rowsOf({ Rice: 10, Salt: 2 }))];
  for (const conflict of [undefined, undefined, true])
    expect((await commit(files, { answers: { conflict } })).changes).toMatchObject([
      { item: 'Salt', question: 'conflict', isTaken: conflict === true },
    ]);
  expect(await goods()).toEqual([['Rice 10', 'Salt 2']]);
});

test('an XML invoice alone leaves the address, pin and other invoices of a sheet’s stop, and says so', async () => {
  const { commit, trips } = await createImporter(server);
  const unlisted = { Item: '', Quantity: '', Unit: '', Value: '' };
  const other = { ...unlisted, Invoice: 77, 'Access key': '' };
  await commit([csvOf([rowOf(1, unlisted), rowOf(1, other)]), xmlOf(1)]);
  const [
    {
      deliveries: [{ id, addressText, lat, customer }],
    },
  ] = await trips();

  expect(await commit([xmlOf(1)])).toMatchObject({
    added: 0,
    warnings: [{ problem: 'address_kept' }],
  });
  expect(await trips()).toMatchObject([
    { deliveries: [{ id, addressText, lat, customer, invoices: { length: 2 } }] },
  ]);
});

test('a plate without a trip’s code moves nothing, and a warning names the trip', async () => {
  const { trip, addVehicle, changeTrip, importRows } = await arrange({ Rice: 10 });
  await addVehicle('KXP2D90');
  const warningsFor = async Plate =>
    (await importRows(...rowsOf({ Rice: 10 }, { Trip: '', 'Planned start': '', Plate }))).warnings;
  expect(await warningsFor('RIO2A18')).toEqual([]);
  expect(await warningsFor('KXP2D90')).toMatchObject([{ problem: 'other_vehicle:R-1' }]);
  await changeTrip(trip, { status: 'cancelled' });
  expect(await warningsFor('KXP2D90')).toMatchObject([{ problem: 'trip_stays_cancelled' }]);
});

test('a refused rest goes out again as the rest, though the next file lists the whole invoice', async () => {
  const { driver, trip, importRows, deliverUnseen, trips } = await arrange();
  const raised = { Rice: 13, Salt: 2 };
  await driver.start(trip);
  await importRows(...rowsOf(raised));
  await deliverUnseen();
  await driver.note((await trips())[0].deliveries[1]);
  await driver.end(trip);
  await importRows(...rowsOf(raised, { Trip: 'R-2' }));
  expect((await trips())[1].deliveries.map(itemsOf)).toEqual([['Rice 3']]);
});

test('a sheet and an XML invoice that came together are each held against their own word', async () => {
  const { commit, trips, changeTrip } = await createImporter(server);
  const sheetOf = Quantity => csvOf(rowsOf({ 'Pão 1': Quantity }, { Value: '', Unit: 'UN' }));
  const xml = xmlOf(1, { items: 1 });
  await commit([sheetOf(1.5), xml]);
  expect((await commit([sheetOf(1.5)])).changes).toEqual([]);
  for (const files of [[sheetOf(4)], [xml], [sheetOf(4), xml]]) await commit(files);
  const [trip] = await trips();
  expect(trip.deliveries).toMatchObject([
    { invoices: [{ totalValue: '1250.50', items: [{ quantity: '4' }] }] },
  ]);

  await changeTrip(trip, { status: 'cancelled' });
  for (const files of [[sheetOf(4)], [sheetOf(4), xml]]) await commit(files);
  expect(await trips()).toHaveLength(1);
});

test('a sheet corrects an item that its XML invoice calls something else', async () => {
  const { commit, importRows, goods } = await arrange();
  const rowsWith = Bread => rowsOf({ Bread }, { Unit: 'UN' });
  await importRows(...rowsWith(1.5));
  await commit([xmlOf(1, { items: 1 })]);
  for (const count of [3, 4]) {
    await importRows(...rowsWith(count));
    expect(await goods()).toEqual([[`Pão 1 ${count}`]]);
  }
});
