import { randomUUID } from 'node:crypto';
import { setAccountActive } from '@haulnote/contract/accounts/account.route';
import { listDrivers } from '@haulnote/contract/accounts/driver.route';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import { LIMITS } from '@haulnote/contract/core/limits';
import { createCustomer, updateCustomer } from '@haulnote/contract/customers/customer.route';
import { addToNote, requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { listStops } from '@haulnote/contract/planning/stop.route';
import { erasePerson, findPeople } from '@haulnote/contract/privacy/privacy.route';
import { expect, test } from 'vitest';
import { drawCargoPhoto, drawSignature } from '../../../../../dev/demo/pictures';
import { replyTo } from '../../../../../test/support/chat';
import { editOf } from '../../../../../test/support/edits';
import { rowOf, xmlOf } from '../../../../../test/support/import-files';
import { createImporter, NO_INVOICE } from '../../../../../test/support/importer';
import {
  columnsHolding,
  mediaFilesOf,
  personInput,
  privacyActions,
} from '../../../../../test/support/personal-data';
import { now, plannedStop } from '../../../../../test/support/records';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';
import { deleteRemovedFilesJob } from '../retention/removed-files.job';

const server = await serverForSuite();
const { pool } = server.services;

const arrange = async () => {
  const carrier = await createImporter(server);
  return { ...carrier, ...privacyActions(carrier.admin) };
};

const onTheRoad = async (plan = {}) => {
  const carrier = await arrange();
  const trip = await carrier.addTrip(plan);
  await carrier.driver.start(trip);
  const notes = async () => (await carrier.readTrip(trip)).deliveries.flatMap(stop => stop.notes);
  return { ...carrier, trip, stops: trip.deliveries, notes };
};

test('a person is found as people type them, also by details that were edited away', async () => {
  const { admin, driver, stops, find } = await onTheRoad();
  await driver.deliver(stops[0], {
    receiverName: 'João D’Ávila Sá',
    receiverDoc: '012.345.987-90',
    acceptancePhone: '+5521998761234',
  });
  const spellings = [
    'JOAO davila',
    "sá, joão d'ávila",
    'Joa\u0303o',
    '01234598790',
    '1234598790',
    'CPF 012.345.987-90',
    '(21) 99876-1234',
    '+55 21 998761234',
    '99876 1234',
  ];
  for (const typed of spellings)
    expect(await find(typed), typed).toMatchObject([
      { kind: 'receiver', name: 'João D’Ávila Sá', site: { name: 'Customer 1' } },
    ]);
  for (const typed of ['', '.*', '(((', 'joão lima', '99876-1235'])
    expect(await find(typed), typed).toEqual([]);
  expect(await privacyActions((await arrange()).admin).find('joão')).toEqual([]);

  const customer = { name: 'Lúcia Prado', taxId: '', phone: '21 3456-7788', email: null };
  const { id } = await admin.call(createCustomer, { body: customer });
  await admin.call(updateCustomer, editOf({ id, ...customer }, { name: 'X', phone: '' }));
  expect(await find('+552134567788')).toMatchObject([
    { kind: 'customer', id, name: 'Lúcia Prado' },
  ]);
});

test('one of more namesakes than a page holds is reached by their site', async () => {
  const count = LIMITS.pageSize + 2;
  const deliveries = Array.from({ length: count }, (_, index) => ({
    ...plannedStop(index + 1),
    addressText: index === 0 ? 'Travessa do Ipê, 4' : `Rua Larga, ${index}`,
  }));
  const { admin, driver, stops, find } = await onTheRoad({ deliveries });
  for (const [index, stop] of stops.entries())
    await driver.deliver(stop, { receiverName: index === 1 ? 'Zélia Ipê' : 'Zélia' });
  const search = q => admin.call(findPeople, { query: { q } });
  expect(await search('zelia')).toMatchObject({ people: { length: 50 }, hasMore: true });
  expect(await search('customer')).toMatchObject({ people: { length: 50 }, hasMore: true });

  expect(await find('zelia ipe')).toMatchObject([
    { name: 'Zélia Ipê', site: { name: 'Customer 2' }, isByPlace: false },
    { name: 'Zélia', site: { name: 'Customer 1' }, isByPlace: true },
  ]);
  expect(await find(`zelia customer ${count}`)).toMatchObject([
    { kind: 'receiver', site: { name: `Customer ${count}` } },
  ]);
  expect(await find('customer travessa')).toMatchObject([
    { kind: 'customer', name: 'Customer 1', document: stops[0].customer.taxId },
  ]);
  expect(await find('zelia rua larga, 2')).toMatchObject([
    { site: { addressText: 'Rua Larga, 2' } },
    { site: { name: 'Customer 2' } },
  ]);
  expect(await find(`nobody at all ${stops[0].customer.taxId}`)).toEqual([]);
  expect(await find('travessa')).toEqual([]);
});

test('namesakes are listed and erased apart, and a file that they share stays for the other', async () => {
  const { admin, driver, stops, notes, find, holdingsOf, tryErase } = await onTheRoad({ stops: 5 });
  const documents = ['12.543.678-9', '125436789', '98.765.432-1', '000000', '000000'];
  for (const [index, receiverDoc] of documents.entries())
    await driver.deliver(stops[index], {
      receiverName: index === 1 ? 'ANA CONCEICAO' : 'Ana Conceição',
      receiverDoc,
      text: 'Ana Conceição counted it',
    });
  const { id: messageId } = await replyTo(admin, driver, 'Ana Conceição called, RG 12543678-9');
  expect(await find('ana conceição')).toHaveLength(4);

  const [ana] = await find('12543678');
  expect(await holdingsOf(ana)).toMatchObject({
    counts: { notes: 2, pictures: 2 },
    hasNamesake: true,
  });
  await tryErase(ana);
  const after = await notes();
  expect(after.map(({ receiverName, text }) => `${receiverName}: ${text}`)).toEqual([
    ...Array(2).fill('[erased]: [erased] counted it'),
    ...Array(3).fill('Ana Conceição: Ana Conceição counted it'),
  ]);
  const { rows } = await pool.query('select body from chat_messages where id = $1', [messageId]);
  expect(rows).toEqual([{ body: 'Ana Conceição called, RG [erased]' }]);

  const open = ({ signatureKey }, headers?) =>
    admin.fetch(getMedia, { params: { storageKey: signatureKey }, headers });
  expect((await open(after[2])).status).toBe(200);
  expect(await (await open(after[0])).json()).toMatchObject({ code: 'file_removed' });
  expect(await (await open(after[0], { accept: 'text/html' })).text()).toContain('Picture removed');
});

test('a phone that sends a note again, or its late parts, brings nothing back', async () => {
  const carrier = await onTheRoad();
  const { driver, stops, notes, erase } = carrier;
  const signature = await drawSignature(7);
  const signatureKey = await driver.upload(signature);
  const fields = {
    id: randomUUID(),
    createdAt: now(),
    outcome: 'delivered',
    occurrenceCode: null,
    receiverName: 'Bento Xavier',
    signatureKey,
  };
  const receipt = await driver.note(stops[0], fields);
  await erase('receiver', 'bento');

  expect(await driver.upload(signature, signatureKey)).toBe(signatureKey);
  expect(await driver.note(stops[0], fields)).toEqual(receipt);
  await driver.call(requestAcceptance, {
    params: receipt,
    body: { id: randomUUID(), phone: '+5521991112233' },
  });
  const storageKey = await driver.upload(await drawCargoPhoto(1));
  await driver.call(addToNote, {
    params: receipt,
    body: { id: randomUUID(), kind: 'photo', storageKey, createdAt: now() },
  });
  await deleteRemovedFilesJob.run(server.services);

  expect(await notes()).toMatchObject([{ receiverName: '[erased]' }]);
  expect(await columnsHolding(server, ['Bento Xavier', '991112233'])).toEqual([]);
  expect(await mediaFilesOf(server, carrier)).toEqual([]);
});

test('an erasure that fails changes nothing, and one that is repeated finds nobody', async () => {
  const carrier = await onTheRoad();
  const { admin, driver, stops, notes, findOne, holdingsOf, tryErase, companyId } = carrier;
  await driver.deliver(stops[0], { receiverDoc: '55443322' });
  const ana = await findOne('receiver', 'ana');
  const send = body => admin.attempt(erasePerson, { ...personInput(ana), body });
  const { counts: seen } = await holdingsOf(ana);
  await driver.deliver(stops[1], { receiverDoc: '55443322' });
  const before = await notes();
  expect((await send(seen)).body.code).toBe('holdings_changed');

  // Its audit entry is the last thing that it writes.
  await pool.query(
    `alter table audited_events add constraint fails check (company_id <> '${companyId}' or type <> 'person.erased')`,
  );
  expect((await tryErase(ana)).status).toBe(500);
  expect(await notes()).toEqual(before);
  expect(await mediaFilesOf(server, carrier)).toHaveLength(1);

  await pool.query('alter table audited_events drop constraint fails');
  expect((await tryErase(ana)).status).toBe(200);
  expect((await send({ stops: 2, notes: 2 })).status).toBe(404);
});

test('nobody is erased while their work is open, and an erased account stays closed', async () => {
  const { admin, driver, trip, stops, findOne, holdingsOf, tryErase } = await onTheRoad({
    stops: 1,
  });
  const [self, davi, customer] = [
    await findOne('operator', 'olivia'),
    await findOne('driver', 'davi'),
    await findOne('customer', 'customer 1'),
  ];
  const obstacles = () =>
    Promise.all([self, davi, customer].map(async person => (await holdingsOf(person)).obstacle));
  await driver.deliver(stops[0]);
  expect(await obstacles()).toEqual(['own_account', 'open_trip', 'open_stop']);
  for (const person of [self, davi, customer])
    expect((await tryErase(person)).body.code).toBe('erasure_blocked');

  await driver.end(trip);
  await driver.call(reportSync, { body: { pendingCount: 2, failedCount: 1 } });
  expect(await obstacles()).toEqual(['own_account', 'unsent_work', null]);

  const setActive = active => admin.attempt(setAccountActive, { params: driver, body: { active } });
  await setActive(false);
  expect(await holdingsOf(davi)).toMatchObject({ obstacle: null, unsentCount: 2 });
  expect((await tryErase(davi)).status).toBe(200);
  expect((await setActive(true)).status).toBe(404);
  expect((await admin.call(listDrivers)).rows).toEqual([]);
});

test('every trip that shows the person gets a new revision, and none is opened again for closing', async () => {
  const { driver, trip, stops, addTrip, readTrip, erase } = await onTheRoad({ stops: 1 });
  await driver.deliver(stops[0]);
  await driver.spend(trip);
  await driver.end(trip);
  expect(
    (await pool.query('delete from unclosed_trips where trip_id = $1', [trip.id])).rowCount,
  ).toBe(1);
  const before = [
    await readTrip(trip),
    await addTrip({ deliveries: [{ ...plannedStop(1), invoices: [] }] }),
    await addTrip({ deliveries: [plannedStop(2)] }),
  ];
  expect(before[1].deliveries[0].customer.lastReceiverName).toBe('Ana Conceição');

  await erase('receiver', 'ana');
  const after = await Promise.all(before.map(readTrip));
  expect(after.map(({ revision }, index) => revision - before[index].revision)).toEqual([1, 1, 0]);
  expect(after[1].deliveries[0].customer.lastReceiverName).toBeNull();
  expect(
    (await pool.query('select from unclosed_trips where trip_id = $1', [trip.id])).rowCount,
  ).toBe(0);
});

test('erasure reaches what each kind of source said', async () => {
  const { commit, importRows, trips, driver, erase } = await arrange();
  await commit([xmlOf(9317)]);
  await importRows(rowOf(9317, { Latitude: -22.9, Longitude: -42.8 }));
  const [trip] = await trips();
  await driver.start(trip);
  await driver.deliver(trip.deliveries[0]);
  await driver.end(trip);
  await erase('customer', 'Customer 9317');
  expect(await columnsHolding(server, ['Customer 9317', 'São João, 9317'])).toEqual([]);
});

test('a file cannot bring an erased order back, though the customer can order again', async () => {
  const { admin, importRows, trips, erase } = await arrange();
  const rosa = {
    Customer: 'Rosa Magalhães',
    'Tax id': '',
    Address: 'Rua do Ouro, 5',
    'Access key': '',
  };
  const rows = [rowOf(1, rosa), rowOf(2), rowOf(3, { ...NO_INVOICE, Customer: 'Tadeu Firmino' })];
  await importRows(...rows);
  const [{ deliveries }] = await trips();
  await stopActions(admin).move([deliveries[0], deliveries[2]], 'dropped');
  await erase('customer', 'rosa');
  await erase('customer', 'tadeu');

  await importRows(...rows);
  expect(await columnsHolding(server, ['Magalhães', 'Firmino'])).toEqual([]);

  const withNewOrder = [...rows, rowOf(1, { ...rosa, Invoice: '7007' })];
  await importRows(...withNewOrder);
  await importRows(...withNewOrder);
  const [trip] = await trips();
  const onTrip = trip.deliveries.filter(({ tripId }) => tripId);
  expect(
    onTrip
      .map(({ customer, invoices }) => `${customer.name} ${invoices.map(({ number }) => number)}`)
      .sort(),
  ).toEqual(['Customer 2 1002', 'Rosa Magalhães 7007']);
  expect((await admin.call(listStops)).rows).toHaveLength(4);
});

test('evidence stays fixed outside an erasure, and its facts stay fixed within one', async () => {
  const inErasure = statement =>
    pool.query(`set local haulnote.erasing = 'on'; ${statement} where false`);
  await inErasure(`update stop_revisions set name = ''`);
  for (const statement of [
    'update stop_revisions set number = 9',
    'delete from stop_revisions',
    `update delivery_notes set outcome = 'refused'`,
    'update trip_corrections set odometer = 1',
    'delete from note_additions',
  ])
    await expect(inErasure(statement)).rejects.toThrow('never changed');
  await expect(pool.query(`update stop_revisions set name = '' where false`)).rejects.toThrow(
    'never changed',
  );
});
