import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
import { plannedStop } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';
import { transact } from '../../../core/transaction';
import { insertStops } from '../../stops';
import { lockTrip } from '../../trips';

const server = await serverForSuite();
const { services } = server;

test('a note whose invoice moved to the driver’s next trip goes in beside that trip’s records', async () => {
  const { companyId, driver, admin, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip({ stops: 1 });
  const next = await addTrip({ deliveries: [plannedStop(2)] });
  const [[seen], [other]] = [trip.deliveries, next.deliveries];
  await driver.start(trip);
  await expect(driver.start(next)).rejects.toThrow('active_trip_exists');
  const { edit } = stopActions(admin);
  await edit(seen, () => ({ invoices: [] }), 'Wrong customer');
  await edit(other, ({ invoices }) => ({ invoices: [...invoices, ...plannedStop(1).invoices] }));

  const sent = await transact(services, { companyId }, async tx => {
    await lockTrip(tx, next.id);
    const tap = driver.tap(other);
    await untilWaiting(services.pool, 1);
    const note = driver.deliver(seen, { seenEditedAt: null });
    await untilWaiting(services.pool, 2);
    return [tap, note];
  });

  expect(await Promise.all(sent)).toMatchObject([{ flag: null }, { flag: null }]);
  expect((await readTrip(next)).deliveries).toMatchObject([{ invoices: [{ number: '1002' }] }]);
});

test('a note goes in beside a plan that lists its invoice again and gives its site a pin', async () => {
  const { companyId, driver, addTrip, readTrip } = await createCarrier(server);
  const trip = await addTrip({ deliveries: [{ ...plannedStop(1), lat: null, lng: null }] });
  await driver.start(trip);

  const { invoices, ...fields } = plannedStop(1);
  let note;
  await transact(services, { companyId }, tx =>
    insertStops(tx, [{ fields, invoices }], async () => {
      note = driver.deliver(trip.deliveries[0]);
      await untilWaiting(services.pool, 1);
    }),
  );

  expect(await note).toMatchObject({ flag: null });
  expect((await readTrip(trip)).deliveries).toMatchObject([{ status: 'delivered' }]);
});
