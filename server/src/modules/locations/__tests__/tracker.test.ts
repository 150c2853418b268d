import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { listErpChanges } from '@haulnote/contract/erp/erp.route';
import { getTripTrack } from '@haulnote/contract/locations/location.route';
import { sendTrackerPosition } from '@haulnote/contract/locations/tracker.route';
import { createVehicle, updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { minutesFromNow } from '../../../../../test/support/points';
import { serverForSuite } from '../../../../../test/support/suite';

const IMEI = '860000000000019';

const server = await serverForSuite();

const fitTracker = async () => {
  const carrier = await createCarrier(server);
  const { admin, vehicle } = carrier;
  await admin.call(updateVehicle, editOf(vehicle, { trackerId: IMEI }));
  const key = await admin.call(createCompanyKey, { body: { name: 'Traccar', role: 'tracker' } });
  const tracker = createApiClient(server.url, { authorization: `Bearer ${key.secret}` });
  const forward = async (minutes, fields = {}, uniqueId = IMEI) => {
    const position = {
      deviceId: 48,
      attributes: { motion: true },
      serverTime: minutesFromNow(0),
      fixTime: minutesFromNow(minutes).replace('Z', '+00:00'),
      valid: true,
      latitude: -22.9,
      longitude: -42.8,
      address: null,
      ...fields,
    };
    return (
      await tracker.call(sendTrackerPosition, { body: { position, device: { id: 48, uniqueId } } })
    ).result;
  };
  return { ...carrier, tracker, forward };
};

test('a position is kept only if it was fixed during a trip, whenever it arrives', async () => {
  const [{ driver, admin, addTrip, forward }, other] = await Promise.all([
    fitTracker(),
    fitTracker(),
  ]);
  const trip = await addTrip({ stops: 1 });
  expect(await forward(0)).toBe('outside_trip');
  await driver.start(trip, { at: minutesFromNow(-60) });
  expect([
    await forward(-61),
    await forward(-20, { latitude: -22.5 }),
    await forward(-19, { valid: false }),
    await forward(60),
    await forward(-18, {}, 'another'),
    await other.forward(-17),
  ]).toEqual(['outside_trip', 'kept', 'no_fix', 'no_fix', 'unknown_tracker', 'outside_trip']);

  await driver.note(trip.deliveries[0]);
  await driver.end(trip, { at: minutesFromNow(-10) });
  expect([await forward(-9), await forward(-30)]).toEqual(['outside_trip', 'kept']);
  expect(await admin.call(getTripTrack, { params: trip })).toMatchObject({
    points: [{ lat: -22.9 }, { lat: -22.5 }],
    position: { lat: -22.5 },
  });
});

test('a tracker’s key reads nothing, and a tracker belongs to one vehicle', async () => {
  const { admin, tracker } = await fitTracker();
  expect((await tracker.attempt(listErpChanges, { query: {} })).status).toBe(403);
  const body = { plate: 'ABC1D23', model: 'Van', capacityKg: 900, trackerId: IMEI };
  expect((await admin.attempt(createVehicle, { body })).body.fields).toEqual({
    trackerId: 'taken',
  });
});
