import { randomUUID } from 'node:crypto';
import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { getTrip } from '@haulnote/contract/trips/trip.route';
import { expect, test } from 'vitest';
import { addRunningFleet } from '../../../../../bench/support/running-fleet';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite({ DATABASE_POOL_SIZE: '2' });
const { preparedPool } = server.services;

const { companyId, driver, admin, addTrip } = await createCarrier(server);
await addRunningFleet(server, companyId, 100);
const trip = await addTrip();
await driver.start(trip);

const PREPARED = `select name, cardinality(parameter_types) as length from pg_prepared_statements where statement ~ $1`;

/** The plan that the drivers' connections keep for a statement which one of them has run. */
const planOf = async (pattern: string) => {
  const clients = await Promise.all([preparedPool.connect(), preparedPool.connect()]);
  try {
    for (const client of clients)
      for (const { name, length } of (await client.query(PREPARED, [pattern])).rows) {
        const { rows } = await client.query(
          `explain execute ${name}(${Array(length).fill('null')})`,
        );
        return rows.map(row => row['QUERY PLAN']).join('\n');
      }
  } finally {
    clients.forEach(client => client.release());
  }
};

test('a request for acceptance finds the earlier one by its note', async () => {
  const phone = '+5521999990000';
  const note = await driver.deliver(trip.deliveries[0], { acceptancePhone: phone });
  await driver.call(requestAcceptance, { params: note, body: { id: randomUUID(), phone } });
  expect(await planOf('^update "acceptance_requests"')).toContain('Index Cond: (note_id = ');
});

test('a trip’s notices find each rest by its note', async () => {
  await driver.call(getTrip, { params: trip });
  expect(await planOf(`rest.return_reason = 'unseen'`)).toContain(
    'Index Cond: (rest_of_note_id = ',
  );
});

test('a trip’s situation finds the trip of its points by id', async () => {
  await driver.tap(trip.deliveries[1]);
  await admin.call(getTripSituation, { params: trip });
  expect(await planOf('given .id, set_out_at')).toContain('Index Cond: (id = given.id)');
});
