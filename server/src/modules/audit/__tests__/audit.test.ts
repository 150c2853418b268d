import { randomUUID } from 'node:crypto';
import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { listDrivers } from '@haulnote/contract/accounts/driver.route';
import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { createSite } from '@haulnote/contract/customers/site.route';
import { closeDeviation } from '@haulnote/contract/deviations/deviation.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { createShipper } from '@haulnote/contract/shippers/shipper.route';
import { updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { startedAgo } from '../../../../../test/support/driving-day';
import { editOf } from '../../../../../test/support/edits';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test('each audit line carries what names and finds its record, also after that was renamed', async () => {
  const carrier = await createCarrier(server);
  const { admin, driver, vehicle } = carrier;
  const { trip, at } = await startedAgo(carrier, 60);
  const [stop] = trip.deliveries;
  const operator = await carrier.addStaff('operator');
  const spare = await carrier.addDriver();
  await driver.note(stop);
  const refusal = (await carrier.deviations()).find(({ kind }) => kind === 'refused');

  await admin.call(updateVehicle, editOf(vehicle, { plate: 'RIO3B29' }));
  await admin.call(updateVehicle, editOf({ ...vehicle, plate: 'RIO3B29' }, { plate: 'RIO4C30' }));
  await admin.call(closeDeviation, { params: refusal, body: { comment: 'Called' } });
  await admin.call(createShipper, { body: { name: 'Eletro Sul' } });
  await admin.call(createSite, {
    params: { id: stop.customerId },
    body: { name: 'Depósito', addressText: 'Rua A, 1', pin: null },
  });
  await admin.call(correctLogbook, {
    params: driver,
    body: {
      id: randomUUID(),
      tripId: trip.id,
      replacesId: null,
      type: 'driving_start',
      at: at(5),
      reason: 'Forgot',
    },
  });
  for (const params of [operator, spare])
    await admin.call(setAccountActive, { params, body: { active: false } });

  const { rows } = await admin.call(listAuditEntries);
  expect(rows.map(({ action, record }) => [action, record]).reverse()).toEqual([
    ['trip.updated', {}],
    ['vehicle.updated', { listedAs: 'RIO4C30' }],
    ['vehicle.updated', { listedAs: 'RIO4C30' }],
    ['deviation.closed', { deviationKind: 'refused' }],
    ['shipper.created', { listedAs: 'Eletro Sul' }],
    ['site.created', { ownerId: stop.customerId }],
    ['journey_event.created', { ownerId: driver.id, at: expect.any(String) }],
    ['operator.deactivated', { listedAs: operator.email }],
    ['driver.deactivated', { listedAs: spare.email }],
  ]);
  expect(Date.parse(rows[2].record.at)).toBe(Date.parse(at(5)));
  expect((await admin.call(listDrivers, { query: { q: spare.email } })).rows).toMatchObject([
    { id: spare.id },
  ]);
});
