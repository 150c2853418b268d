import { expect, test } from 'vitest';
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
  ['Rice 5 kg', 10, [['Rice 10', 'Salt 2']]],
  ['Rize', 10, [['Rice 10', 'Salt 2']]],
  ['Rice 5 kg', 12, [['Rice 10', 'Salt 2'], ['Rice 5 kg 2']]],
  ['Beans', 4, [['Rice 10', 'Salt 2'], ['Beans 4']]],
])(
  'rice that became “%s” × %i while its driver was offline is not delivered twice',
  async (name, count, left) => {
    const { driver, trip, importRows, deliverUnseen, goods } = await arrange();
    await driver.start(trip);
    await importRows(...rowsOf({ [name]: count, Salt: 2 }));
    await deliverUnseen();
    expect(await goods()).toEqual(left);
  },
);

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
