import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../dev/api-client';
import { createCarrier } from '../support/carrier';
import { now, plannedStop } from '../support/records';
import { ROUTES } from './samples';

/** A company with one of everything. All its texts hold `word`, so that a leak shows. */
export const createWorld = async (server, word) => {
  const carrier = await createCarrier(server, { name: word });
  const { admin } = carrier;
  const post = (client, path, input) =>
    client.call(
      ROUTES.find(route => route.method === 'POST' && route.path === path),
      input,
    );
  const vehicle = await carrier.addVehicle(word);
  const driver = await carrier.addDriver({ name: word, defaultVehicleId: vehicle.id });
  const deliveries = [1, 2]
    .map(plannedStop)
    .map(stop => ({ ...stop, customer: { ...stop.customer, name: word } }));
  const trip = await carrier.addTrip({
    code: word,
    driverId: driver.id,
    vehicleId: vehicle.id,
    deliveries,
  });
  const [resolved, pending] = trip.deliveries;
  const advanceId = randomUUID();
  const paymentId = randomUUID();

  await driver.start(trip);
  const note = await driver.note(resolved, { text: word });
  const expense = await driver.spend(trip, { note: word });
  const event = await driver.log(trip, { note: word });
  await post(driver, '/trips/:id/locations', {
    params: trip,
    body: { points: [{ at: now(), lat: 1, lng: 2 }] },
  });
  await post(admin, '/tower/api/conversations/:id/messages', {
    params: driver,
    body: { id: randomUUID(), body: word },
  });
  await post(admin, '/tower/api/trips/:id/advances', {
    params: trip,
    body: { id: advanceId, driverId: driver.id, amount: '50', note: word },
  });
  await post(admin, '/tower/api/trips/:id/payments', {
    params: trip,
    body: { id: paymentId, driverId: driver.id, amount: '37.50', currency: 'BRL' },
  });
  await post(admin, '/tower/api/occurrence-types', {
    body: { code: word, label: word, requiresPhoto: false, active: true },
  });
  const [key, spareKey] = await Promise.all(
    [1, 2].map(number => post(admin, '/tower/api/company-keys', { body: { name: word + number } })),
  );
  const trackerKey = await post(admin, '/tower/api/company-keys', {
    body: { name: word, role: 'tracker' },
  });
  const task = await server.services.db
    .insertInto('backgroundTasks')
    .values({ companyId: carrier.companyId, name: word, access: 'operator', input: '{}' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const pack = { id: randomUUID(), fromDay: '2027-01-01', toDay: '2027-01-07', sizeBytes: 1 };
  await server.services.db
    .insertInto('packs')
    .values({ ...pack, companyId: carrier.companyId, taskId: task.id, authorName: word })
    .execute();
  const mapFile = { companyId: carrier.companyId, fileName: word, sizeBytes: 1 };
  const region = { ...mapFile, id: randomUUID(), name: word, version: randomUUID() };
  const extract = { ...mapFile, id: randomUUID(), step: 'estimate', taskId: task.id };
  await server.services.db
    .insertInto('mapRegions')
    .values({ ...region, bounds: '[0,0,1,1]', minZoom: 9, maxZoom: 15, drawnAt: new Date() })
    .execute();
  await server.services.db.insertInto('mapExtracts').values(extract).execute();

  return {
    ...carrier,
    colleague: carrier.driver,
    callers: {
      driver,
      admin,
      operator: await carrier.addStaff('operator'),
      tracker: createApiClient(server.url, { authorization: `Bearer ${trackerKey.secret}` }),
      erp: createApiClient(server.url, { authorization: `Bearer ${key.secret}` }),
    },
    ids: {
      companyId: carrier.companyId,
      tripId: trip.id,
      deliveryId: pending.id,
      customerId: pending.customerId,
      invoiceId: pending.invoices[0].id,
      packId: pack.id,
      regionId: region.id,
      extractId: extract.id,
      siteId: pending.siteId,
      shipperId: (await post(admin, '/tower/api/shippers', { body: { name: word } })).id,
      noteId: note.id,
      expenseId: expense.id,
      advanceId,
      paymentId,
      replacesId: event.id,
      driverId: driver.id,
      vehicleId: vehicle.id,
      keyId: spareKey.id,
      taskId: task.id,
      occurrenceCode: word,
      spareId: (await carrier.addStaff('operator', word)).id,
      deviationId: (await carrier.deviations())[0].id,
      storageKey: await driver.upload(Buffer.from(word)),
    },
  };
};

export const ADMITTED = {
  driver: ['driver'],
  operator: ['admin', 'operator'],
  admin: ['admin'],
  member: ['driver', 'admin', 'operator'],
  erp: ['erp'],
  tracker: ['tracker'],
};
