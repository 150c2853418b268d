import { updateCustomer } from '@haulnote/contract/customers/customer.route';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { getErpTrip, listErpChanges } from '@haulnote/contract/erp/erp.route';
import { cancelCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { moveStops } from '@haulnote/contract/planning/stop.route';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { duringSlowChange } from '../../../../../test/support/slow-change';
import { serverForSuite } from '../../../../../test/support/suite';
import { transact } from '../../../core/transaction';

const server = await serverForSuite();
const { db } = server.services;

const followFeed = async () => {
  const carrier = await createCarrier(server);
  const key = await carrier.admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${key.secret}` });
  const changes = (after?) => erp.call(listErpChanges, { query: { after } });
  const createReader = (cursor?) => async () => {
    const trips = [];
    for (let hasMore = true; hasMore;) {
      const page = await changes(cursor);
      trips.push(...page.trips);
      ({ cursor, hasMore } = page);
    }
    return trips;
  };
  return { ...carrier, erp, changes, createReader };
};

const codesOf = trips => trips.map(({ code }) => code).sort();

test('the feed misses no change that commits after a later one', async () => {
  const carrier = await followFeed();
  const { addTrip, changeTrip, changes } = carrier;
  const [slow, quick] = [await addTrip(), await addTrip()];
  let { cursor } = await changes();
  await duringSlowChange(
    server.services,
    carrier,
    { trip: slow, stop: slow.deliveries[0] },
    async () => {
      await changeTrip(quick, { code: 'Quick' });
      const first = await changes(cursor);
      expect(first.trips).toMatchObject([{ id: quick.id }]);
      cursor = first.cursor;
    },
  );
  const second = await changes(cursor);
  expect(second.trips).toMatchObject([{ id: slow.id, revision: slow.revision + 1 }]);
  expect(await changes(cursor)).toEqual(second);
  expect(await changes(second.cursor)).toEqual({
    trips: [],
    cursor: second.cursor,
    hasMore: false,
  });
});

test('a long feed comes in pages, with each trip once however often it changed', async () => {
  const { companyId, vehicle, changes, createReader } = await followFeed();
  const plannedStart = new Date().toISOString();
  const trips = await db
    .insertInto('trips')
    .values(
      Array.from({ length: 250 }, (_, n) => ({
        companyId,
        code: `T-${n}`,
        vehicleId: vehicle.id,
        plannedStart,
      })),
    )
    .returning(['id', 'code'])
    .execute();
  const changeAll = () =>
    transact(server.services, { companyId }, async tx =>
      trips
        .reverse()
        .forEach(({ id }) => tx.record({ type: 'trip.updated', subjectId: id, tripId: id })),
    );
  await changeAll();
  await changeAll();
  expect(await changes()).toMatchObject({ trips: { length: 100 }, hasMore: true });
  expect(codesOf(await createReader()())).toEqual(codesOf(trips));
  await changeAll();
  expect(codesOf(await createReader()())).toEqual(codesOf(trips));
});

test('a trip is found behind more unread events than one reading searches', async () => {
  const { companyId, addTrip, createReader } = await followFeed();
  const busy = await addTrip();
  await sql`insert into events (company_id, type, subject_id, trip_id, awaits_feed)
    select ${companyId}, 'note.recorded', n, ${busy.id}, true from generate_series(1, 20000) n`.execute(
    db,
  );
  const quiet = await addTrip();
  expect(codesOf(await createReader()())).toEqual(codesOf([busy, quiet]));
});

test('two readers that race six drivers both end with every trip as it stands', async () => {
  const { addDriver, addTrip, createReader } = await followFeed();
  const drive = async () => {
    const driver = await addDriver();
    const trip = await addTrip({ stops: 5, driverId: driver.id });
    await driver.start(trip);
    await Promise.all(trip.deliveries.map(stop => driver.note(stop)));
  };
  let isDriving = true;
  const follow = async read => {
    const seen = [];
    while (isDriving) seen.push(...(await read()));
    seen.push(...(await read()));
    return [...new Map(seen.map(trip => [trip.id, trip.resolvedCount])).values()];
  };
  const readers = [follow(createReader()), follow(createReader())];
  await Promise.all(Array.from({ length: 6 }, drive)).finally(() => (isDriving = false));
  expect(await Promise.all(readers)).toEqual(Array(2).fill(Array(6).fill(5)));
});

test('an ERP learns all that becomes of a stop that has left its trip', async () => {
  const { admin, driver, erp, addTrip, createReader } = await followFeed();
  const [trip, second, third] = [
    await addTrip(),
    await addTrip({ stops: 0 }),
    await addTrip({ stops: 0 }),
  ];
  const { id, invoices } = trip.deliveries[0];
  const read = createReader();
  await read();
  const move = (tripId, to) => admin.call(moveStops, { body: { stops: [{ id, tripId }], to } });
  const expectNews = async (trips, whereabouts) => {
    expect(codesOf(await read())).toEqual(codesOf(trips));
    expect((await erp.call(getErpTrip, { params: trip })).formerDeliveries).toMatchObject([
      { id, invoices: [{ number: '1001', accessKey: invoices[0].accessKey }], ...whereabouts },
    ]);
  };

  await move(trip.id, 'returned');
  await expectNews([trip], { tripId: null, returnReason: 'removed' });
  await move(null, 'dropped');
  await expectNews([trip], { tripId: null, returnReason: 'dropped' });
  await move(null, 'returned');
  await expectNews([trip], { returnReason: 'removed' });
  await move(null, { tripId: second.id });
  await expectNews([trip, second], { tripId: second.id, returnReason: null });
  await admin.call(cancelCompanyTrip, { params: second, body: {} });
  await expectNews([trip, second], { returnReason: 'cancelled' });
  await move(second.id, { tripId: third.id });
  await read();
  await driver.start(third);
  await expectNews([third], { tripId: third.id, status: 'pending' });
  await driver.note({ id, tripId: third.id });
  await expectNews([trip, second, third], { status: 'refused' });
});

test('a late note reaches the trip that holds its stop, and a corrected customer no finished trip', async () => {
  const { admin, driver, addTrip, createReader } = await followFeed();
  const [trip, next] = [await addTrip(), await addTrip({ stops: 0 })];
  const [moved, kept] = trip.deliveries;
  const read = createReader();
  await driver.start(trip);
  await admin.call(moveStops, { body: { stops: [moved], to: { tripId: next.id } } });
  await read();
  expect(await driver.note(moved)).toMatchObject({ flag: 'after_removal' });
  expect(codesOf(await read())).toEqual(codesOf([trip, next]));

  await driver.note(kept);
  await driver.end(trip);
  await read();
  await admin.call(updateCustomer, {
    params: kept.customer,
    body: { from: { name: kept.customer.name }, to: { name: 'Sol' } },
  });
  expect(codesOf(await read())).toEqual([]);
});
