import { randomUUID } from 'node:crypto';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import { createCustomer, updateCustomer } from '@haulnote/contract/customers/customer.route';
import { addToNote } from '@haulnote/contract/deliveries/delivery.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { getPackFile } from '@haulnote/contract/packs/pack.route';
import { cancelCompanyTrip, editTrip } from '@haulnote/contract/planning/planning.route';
import { expect, test } from 'vitest';
import { drawCargoPhoto, drawSignature } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { replyTo } from '../../../../../test/support/chat';
import { editOf } from '../../../../../test/support/edits';
import { makePack } from '../../../../../test/support/packs';
import { columnsHolding, privacyActions } from '../../../../../test/support/personal-data';
import { now, plannedStop } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const arrange = async () => {
  const carrier = await createCarrier(server, { language: 'pt' });
  const statusOf = async (route, params) => (await carrier.admin.fetch(route, { params })).status;
  return { ...carrier, ...privacyActions(carrier.admin), statusOf };
};

const addCustomer = async ({ admin }, name) => {
  const body = { name, taxId: '', phone: '', email: null };
  return { ...body, ...(await admin.call(createCustomer, { body })) };
};

const chatOf = async ({ companyId }) => {
  const { rows } = await server.services.pool.query(
    'select body from chat_messages where company_id = $1 order by seq',
    [companyId],
  );
  return rows.map(({ body }) => body);
};

test('a name is not cut where it is a greeting, a place, part of another’s, or in another company', async () => {
  const [carrier, other] = [await arrange(), await arrange()];
  const names = ['Bom Dia', 'Dona Maria', 'Ponta Negra', 'Rui Barbosa', 'Ana Paula'];
  const kept = [
    'Bom dia, Davi',
    'A dona Maria da farmácia já abriu',
    'Trânsito em Ponta Negra',
    'Entre pela Av. Rui Barbosa',
    'Procure Ana Paula Ribeiro ou Ana Paula dos Santos',
  ];
  const naming = 'rui barbosa e ANA PAULA ligaram';
  await carrier.addTrip({
    deliveries: [{ ...plannedStop(1), addressText: 'Rua 90, 12 – Ponta Negra' }],
  });
  for (const body of [...kept, naming]) await replyTo(carrier.admin, carrier.driver, body);
  await replyTo(other.admin, other.driver, naming);

  for (const name of names) {
    await addCustomer(carrier, name);
    await carrier.erase('customer', name);
  }
  expect(await chatOf(carrier)).toEqual([...kept, '[apagado] e [apagado] ligaram']);
  expect(await chatOf(other)).toEqual([naming]);
});

test('a driver’s name stays where it may mean a receiver of theirs', async () => {
  const carrier = await arrange();
  const { admin, driver, addDriver, addTrip, erase } = carrier;
  const trip = await addTrip({ stops: 1 });
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0], { receiverName: driver.name });
  await driver.end(trip);
  await replyTo(admin, await addDriver({ name: 'Bia Lacerda' }), 'Quem recebe é Davi Moreira');
  await erase('driver', 'davi');
  expect(await chatOf(carrier)).toEqual(['Quem recebe é Davi Moreira']);
});

test('the warning gives today’s name of a record that was found by a former one', async () => {
  const carrier = await arrange();
  const customer = await addCustomer(carrier, 'Lúcia Prado');
  await carrier.admin.call(updateCustomer, editOf(customer, { name: 'Mercado Azul' }));
  const found = await carrier.findOne('customer', 'lúcia');
  expect(await carrier.holdingsOf(found)).toMatchObject({ presentName: 'Mercado Azul' });
});

test('a stop that was corrected to another customer keeps that one’s proof, pack and audit trail', async () => {
  const { admin, driver, addTrip, readTrip, auditOf, erase, statusOf } = await arrange();
  const wrong = { ...plannedStop(1).customer, name: 'Florisbela Antunes' };
  const right = { ...plannedStop(2).customer, name: 'Mercearia Horizonte' };
  const trip = await addTrip({ deliveries: [{ ...plannedStop(1), customer: wrong }] });
  const readStop = async () => (await readTrip(trip)).deliveries[0];
  await stopActions(admin).edit(await readStop(), () => ({ instructions: 'Campainha' }));
  await stopActions(admin).edit(await readStop(), () => ({ customer: right }));
  await stopActions(admin).edit(await readStop(), () => ({ instructions: 'Doca 2' }));
  const stop = await readStop();
  await driver.start(trip);
  await driver.deliver(stop, { tripId: trip.id, seenEditedAt: stop.editedAt });
  await driver.end(trip);
  const pack = await makePack(admin);
  const before = await readStop();

  await erase('customer', 'florisbela');
  expect(await columnsHolding(server, ['Florisbela'])).toEqual([]);
  expect(await readStop()).toEqual(before);
  expect(await statusOf(getPackFile, pack)).toBe(200);
  expect((await auditOf(stop)).at(-1)).toMatchObject({
    subjectLabel: 'Mercearia Horizonte',
    changes: { instructions: { to: 'Doca 2' } },
  });
});

test('a picture on two people’s proofs goes with the second of them', async () => {
  const { driver, addTrip, erase, statusOf } = await arrange();
  const trip = await addTrip();
  await driver.start(trip);
  const storageKey = await driver.upload(await drawSignature(3));
  for (const [index, receiverName] of ['Caio Lins', 'Vera Dutra'].entries()) {
    const stop = trip.deliveries[index];
    const invoices = [{ id: stop.invoices[0].id, stubKey: storageKey }];
    await driver.deliver(stop, { receiverName, invoices });
  }
  await erase('receiver', 'caio');
  expect(await statusOf(getMedia, { storageKey })).toBe(200);
  await erase('receiver', 'vera');
  expect(await statusOf(getMedia, { storageKey })).toBe(410);
});

test('a relief driver is erased only once their phone is in touch, and their photo stays on the proof', async () => {
  const { admin, driver, addDriver, addTrip, findOne, holdingsOf, erase, statusOf } =
    await arrange();
  const relief = await addDriver({
    name: 'Jurandir Peçanha',
    licenceNumber: '1',
    defaultVehicleId: null,
  });
  const trip = await addTrip();
  const hand = (from, to) =>
    admin.call(editTrip, editOf({ id: trip.id, driverId: from.id }, { driverId: to.id }));
  const sync = () => relief.call(reportSync, { body: { pendingCount: 0, failedCount: 0 } });
  await driver.start(trip);
  const note = await driver.deliver(trip.deliveries[0]);
  await hand(driver, relief);
  const storageKey = await relief.upload(await drawCargoPhoto(2));
  await sync();
  await hand(relief, driver);
  expect((await holdingsOf(await findOne('driver', 'jurandir'))).obstacle).toBe('out_of_touch');

  const body = { id: randomUUID(), kind: 'photo', storageKey, createdAt: now() };
  await relief.call(addToNote, { params: note, body });
  await sync();
  const pack = await makePack(admin);
  await erase('driver', 'jurandir');
  expect(await statusOf(getMedia, { storageKey })).toBe(200);
  // It printed who added the photo.
  expect(await statusOf(getPackFile, pack)).toBe(410);
  expect(await columnsHolding(server, ['Peçanha'])).toEqual([]);
});

test('a customer is not erased while a phone with no signal may hold their note', async () => {
  const { admin, driver, addTrip, readTrip, findOne, holdingsOf, erase } = await arrange();
  const trip = await addTrip({ stops: 1 });
  const sync = () => driver.call(reportSync, { body: { pendingCount: 0, failedCount: 0 } });
  await driver.start(trip);
  await sync();
  await admin.call(cancelCompanyTrip, { params: trip, body: { reason: 'Pane' } });
  await stopActions(admin).move((await readTrip(trip)).deliveries, 'dropped');
  expect((await holdingsOf(await findOne('customer', 'customer 1'))).obstacle).toBe('out_of_touch');

  const late = driver.note(trip.deliveries[0], { tripId: trip.id, text: 'Sobrado amarelo' });
  await expect(late).rejects.toThrow('has kept this record');
  await sync();
  await erase('customer', 'customer 1');
  expect(await columnsHolding(server, ['Sobrado amarelo'])).toEqual([]);
});
