import { randomUUID } from 'node:crypto';
import { updateCustomer } from '@haulnote/contract/customers/customer.route';
import { withEarlierStops } from '@haulnote/contract/planning/company-trip.rule';
import { getTripChanges } from '@haulnote/contract/planning/planning.route';
import {
  addStop,
  moveStops,
  reopenStop,
  reorderStop,
} from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { plannedStop } from '../../../../../test/support/records';
import { duringSlowChange } from '../../../../../test/support/slow-change';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const openTripPage = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ stops: 5 });
  const read = (since?) => carrier.admin.call(getTripChanges, { params: trip, query: { since } });
  let page = await read();
  /** Fetches just these stops, and is then the same as a whole reading. */
  const expectFetched = async (...stops) => {
    const changes = await read(page.asOf);
    expect(changes.deliveries.map(({ id }) => id).sort()).toEqual(stops.map(({ id }) => id).sort());
    page = withEarlierStops(changes, page);
    expect(page).toEqual(await read());
  };
  const move = (stop, to) => carrier.admin.call(moveStops, { body: { stops: [stop], to } });
  return { ...carrier, trip, read, expectFetched, move };
};

test('a trip read since an earlier reading has exactly the stops that changed', async () => {
  const { admin, driver, trip, addTrip, move, expectFetched } = await openTripPage();
  const [first, second, third, fourth, fifth] = trip.deliveries;
  await expectFetched();
  await move(fourth, 'returned');
  await expectFetched(fifth);
  await admin.call(reorderStop, { params: first, body: { tripId: trip.id, sequence: 2 } });
  await expectFetched(first, second);
  const body = { ...plannedStop(9), pin: null, requestId: randomUUID() };
  await expectFetched(await admin.call(addStop, { params: trip, body }));

  await driver.start(trip);
  await driver.spend(trip);
  await expectFetched();
  await driver.note(second, { outcome: 'attempted' });
  await expectFetched(second);
  const note = await driver.note(first);
  await expectFetched(first);
  await admin.call(reopenStop, { params: first, body: { noteId: note.id } });
  await expectFetched(first);

  await admin.call(updateCustomer, {
    params: third.customer,
    body: { from: { name: third.customer.name }, to: { name: 'Sol' } },
  });
  await expectFetched(third);
  const customer = { ...fifth.customer, email: 'dock@five.example' };
  await addTrip({ deliveries: [{ ...plannedStop(5), customer }] });
  await expectFetched();
  await driver.note(fourth);
  await expectFetched(fourth);
});

test('a change that commits after a reading is in the next one', async () => {
  const page = await openTripPage();
  const { trip, expectFetched } = page;
  const [stop] = trip.deliveries;
  await duringSlowChange(server.services, page, { trip, stop }, () => expectFetched());
  await expectFetched(stop);
});

test('a driver never waits for another trip that shows the stop, and its page still learns', async () => {
  const page = await openTripPage();
  const { trip, addTrip, addDriver, move, expectFetched } = page;
  const other = await addDriver();
  const former = await addTrip({ driverId: other.id, deliveries: [plannedStop(9)] });
  const [moved] = former.deliveries;
  await other.start(former);
  await move(moved, { tripId: trip.id });
  await expectFetched(moved);

  await duringSlowChange(server.services, page, { trip, stop: trip.deliveries[0] }, async () => {
    await other.note(moved);
    await expectFetched(moved);
  });
});

test('a reading from before a restored backup is answered whole', async () => {
  const { trip, read } = await openTripPage();
  expect((await read(String(trip.revision + 1))).deliveries).toEqual(trip.deliveries);
  expect((await read('9'.repeat(18))).deliveries).toEqual(trip.deliveries);
});
