import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { getStop, listStops, moveStops } from '@haulnote/contract/planning/stop.route';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';
import { transact } from '../../../core/transaction';
import { changeStops } from '../change-stops.service';
import { insertStops, STOPS_PER_ROUND } from '../insert-stops.service';

const server = await serverForSuite();

const arrange = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 3 });
  const change = (...fieldsOfEach) => {
    const changes = fieldsOfEach.map((fields, index) => ({
      id: trip.deliveries[index].id,
      seenTripId: trip.id,
      fields,
    }));
    return transact(server.services, carrier, tx =>
      changeStops(tx, changes, { source: 'operator' }),
    );
  };
  return { ...carrier, trip, change };
};

test('stops that change together each keep the fields that they do not name', async () => {
  const { trip, change, readTrip } = await arrange();
  const [first, second, third] = trip.deliveries;
  const customer = { name: 'Padaria', taxId: '', phone: '', email: null };
  await change({ addressText: 'Rua Nova, 1' }, { lat: null, lng: null }, { customer });

  const { deliveries, revision } = await readTrip(trip);
  const editedAt = expect.any(String);
  expect(deliveries).toEqual([
    { ...first, addressText: 'Rua Nova, 1', siteId: expect.any(String), editedAt },
    { ...second, lat: null, lng: null, editedAt },
    {
      ...third,
      customer: expect.objectContaining(customer),
      customerId: deliveries[2].customer.id,
      siteId: expect.any(String),
      editedAt,
    },
  ]);
  expect(revision).toBe(trip.revision + 1);
});

test('a changed stop of a cancelled trip still waits to be planned', async () => {
  const { trip, change, admin } = await arrange();
  await admin.call(cancelCompanyTrip, { params: trip, body: { reason: '' } });
  await change({ addressText: 'Rua Nova, 1' });
  expect(await admin.call(getStop, { params: trip.deliveries[0] })).toMatchObject({
    addressText: 'Rua Nova, 1',
    returnReason: 'cancelled',
  });
});

test('one stop that was resolved meanwhile refuses the whole change', async () => {
  const { trip, change, driver, readTrip } = await arrange();
  await driver.start(trip);
  await driver.note(trip.deliveries[1]);
  const before = await readTrip(trip);
  await expect(change({ addressText: 'A' }, { addressText: 'B' })).rejects.toMatchObject({
    code: 'changed_meanwhile',
  });
  expect(await readTrip(trip)).toEqual(before);
});

test('an edit that changes nothing makes no revision, and quick ones each get a later time', async () => {
  const { trip, change, readTrip } = await arrange();
  const editedAtAfter = async addressText => {
    await change({ addressText });
    return (await readTrip(trip)).deliveries[0].editedAt;
  };
  expect(await editedAtAfter(trip.deliveries[0].addressText)).toBeNull();
  const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  onTestFinished(() => clock.mockRestore());
  const [first, second] = [await editedAtAfter('A'), await editedAtAfter('B')];
  expect(Date.parse(second) - Date.parse(first)).toBe(1);
});

test('a stop without a trip waits to be planned, and an invoice that goes out again keeps its id', async () => {
  const { trip, companyId, admin, readTrip } = await arrange();
  const { invoices, ...fields } = plannedStop(1);
  const [id] = await transact(server.services, { companyId }, tx =>
    insertStops(tx, [{ fields, invoices }]),
  );
  const { rows: stops } = await admin.call(listStops, { query: { status: 'returned' } });
  expect(stops).toMatchObject([{ id, tripId: null, returnReason: null }]);

  await admin.call(moveStops, { body: { stops, to: { tripId: trip.id } } });
  expect((await readTrip(trip)).deliveries[3]).toMatchObject({
    id,
    invoices: [{ id: trip.deliveries[0].invoices[0].id }],
  });
});

test('a site and an invoice that recur in later rounds of a long write are stored once', async () => {
  const { companyId } = await arrange();
  const recurringAt = [0, STOPS_PER_ROUND, 2 * STOPS_PER_ROUND];
  const stops = Array.from({ length: 2 * STOPS_PER_ROUND + 1 }, (_, place) => {
    const { invoices, ...fields } = plannedStop(recurringAt.includes(place) ? 9 : place + 10);
    return { fields, invoices };
  });
  const ids = await transact(server.services, { companyId }, tx => insertStops(tx, stops));
  const stored = await server.services.db
    .selectFrom('stopRevisions')
    .innerJoin('stopInvoices', 'stopInvoices.deliveryId', 'stopRevisions.deliveryId')
    .innerJoin('invoiceStates', 'invoiceStates.id', 'invoiceId')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['stopRevisions.deliveryId', 'siteId', 'invoiceId', 'sites.name'])
    .execute();
  const byId = new Map(stored.map(({ deliveryId, ...row }) => [deliveryId, row]));
  expect(ids.map(id => byId.get(id)?.name)).toEqual(stops.map(stop => stop.fields.customer.name));
  const [first, ...later] = recurringAt.map(place => byId.get(ids[place]));
  expect(later).toEqual([first, first]);
});
