import { randomUUID } from 'node:crypto';
import { addToNote } from '@haulnote/contract/deliveries/delivery.route';
import { assignShipper, getInvoice } from '@haulnote/contract/invoices/invoice.route';
import { createPack, getPackFile, listPacks, offerPack } from '@haulnote/contract/packs/pack.route';
import { getInvoiceProof } from '@haulnote/contract/proof/proof.route';
import {
  createShipper,
  updateShipper,
  listShippers,
} from '@haulnote/contract/shippers/shipper.route';
import { expect, test } from 'vitest';
import { drawStubs } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { closingActions } from '../../../../../test/support/closing-actions';
import { CARRIER_TAX_ID, makePack, occurrencesIn, unzip } from '../../../../../test/support/packs';
import { openPdf } from '../../../../../test/support/pdf';
import { now, plannedStop } from '../../../../../test/support/records';
import {
  ELECTRONICS,
  refusingTelevisions,
  stopOfTwoShippers,
} from '../../../../../test/support/shippers';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const onTheRoad = async (deliveries, settings?) => {
  const carrier = await createCarrier(server, settings);
  const { admin, driver } = carrier;
  const trip = await carrier.addTrip({ deliveries });
  await driver.start(trip);
  const download = async params =>
    unzip(Buffer.from(await (await admin.fetch(getPackFile, { params })).arrayBuffer()));
  return {
    ...carrier,
    trip,
    stops: trip.deliveries,
    download,
    pack: async (choice?) => download(await makePack(admin, choice)),
    offer: async (query = {}) => (await admin.call(offerPack, { query })).offer,
    shipperIds: (await admin.call(listShippers)).rows.map(({ id }) => id),
  };
};

const unnamed = (n, number) => ({ ...plannedStop(n).invoices[0], accessKey: '', number });

const indexOf = async files => Object.values(await unzip(files['index.xlsx'])).join();

const pdfOf = (files, number) => openPdf(new Response(files[`PDF/${number}.pdf`]));

test('a pack holds one shipper’s invoices, and the next one only what is new or has changed', async () => {
  const { admin, driver, stops, pack, offer, download, shipperIds } = await onTheRoad([
    stopOfTwoShippers(),
    plannedStop(2),
  ]);
  const foods = { shipperId: shipperIds[0] };
  const note = await driver.deliver(stops[0], {
    ...refusingTelevisions(stops[0]),
    text: 'No sets',
  });
  expect(await offer()).toBeNull();

  const first = await pack(foods);
  expect(Object.keys(first).sort()).toEqual([
    expect.stringMatching(/^OCOREN-/),
    'PDF/48213.pdf',
    'PDF/48214.pdf',
    'index.xlsx',
  ]);
  expect(occurrencesIn(first).sort()).toEqual(['48213 01 00', '48214 01 00']);
  const words = (await indexOf(first)) + (await pdfOf(first, 48213)).text;
  expect(words).toMatch(/48214\.pdf.*Rice 5 kg/s);
  expect(words).not.toMatch(/Eletro|Television|No sets|\b7781\b/);
  expect(await offer(foods)).toMatchObject({ count: 0 });
  expect(occurrencesIn(await pack({ shipperId: shipperIds[1] }))).toEqual(['7781 03 01']);

  const storageKey = await driver.upload(await drawStubs(['48213']));
  const invoiceIds = [stops[0].invoices[0].id];
  await driver.call(addToNote, {
    params: note,
    body: { id: randomUUID(), kind: 'stub', storageKey, invoiceIds, createdAt: now() },
  });
  const wrongNote = await driver.deliver(stops[1]);
  expect(await offer({ ...foods, to: '2020-01-01' })).toMatchObject({ count: 1, changedCount: 1 });
  const second = await pack(foods);
  expect((await pdfOf(second, 48213)).jpegs).toHaveLength(2);
  expect(second).not.toHaveProperty(['PDF/48214.pdf']);
  expect(occurrencesIn(second)).toEqual(['1002 01 00']);

  await stopActions(admin).reopen(stops[1], wrongNote, 'Wrong shop');
  await driver.note(stops[1], { outcome: 'refused', occurrenceCode: '04' });
  expect(occurrencesIn(await pack(foods))).toEqual(['1002 04 01']);
  expect(occurrencesIn(await pack({ ...foods, scope: 'all' }))).toHaveLength(3);

  const { rows } = await admin.call(listPacks, { query: { invoiceId: invoiceIds[0] } });
  expect(rows.map(({ invoiceCount }) => invoiceCount)).toEqual([3, 2, 2]);
  expect(await download(rows[2])).toEqual(first);
});

test('a company with one shipper is asked only for its own tax id, and what does not fit is named', async () => {
  const invoices = [plannedStop(1).invoices[0], unnamed(1, '123456789'), unnamed(1, '77')];
  const namesake = { ...plannedStop(2), invoices: [unnamed(2, '77')] };
  const { admin, driver, addStaff, stops, pack } = await onTheRoad([
    { ...plannedStop(1), invoices },
    namesake,
  ]);
  for (const stop of stops) await driver.deliver(stop);
  const ask = (caller, body = {}) =>
    caller.attempt(createPack, { body: { id: randomUUID(), ...body } });
  expect((await ask(admin)).body).toMatchObject({ fields: { carrierTaxId: 'required' } });
  expect((await ask(admin, { carrierTaxId: '58716523000118' })).status).toBe(400);

  const files = await pack();
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['PDF/123456789.pdf', 'PDF/77.pdf', 'PDF/77 (2).pdf']),
  );
  expect(occurrencesIn(files).sort()).toEqual(['1001 01 00', '77 01 00', '77 01 00']);
  expect(await indexOf(files)).toContain('up to 8 digits');
  expect((await admin.call(listPacks)).rows[0].misfits).toEqual([
    { cause: 'number', count: 1, examples: ['123456789'] },
  ]);
  expect((await ask(admin)).body.code).toBe('nothing_to_pack');

  const operator = await addStaff('operator');
  expect((await ask(operator, { scope: 'all', carrierTaxId: '11222333000181' })).status).toBe(403);
  expect((await ask(operator, { scope: 'all' })).status).toBe(200);
});

test('nothing counts as sent until its pack is kept, and no second pack is made meanwhile', async () => {
  const { admin, driver, stops, offer } = await onTheRoad([plannedStop(1)]);
  await driver.deliver(stops[0]);
  const body = { id: randomUUID(), carrierTaxId: CARRIER_TAX_ID };
  // The task cannot be kept while this holds its invoices.
  await server.services.db.transaction().execute(async db => {
    await db
      .selectFrom('invoiceStates')
      .select('id')
      .where('id', '=', stops[0].invoices[0].id)
      .forUpdate()
      .execute();
    const [pack, repeat] = await Promise.all([1, 2].map(() => admin.call(createPack, { body })));
    const second = await admin.attempt(createPack, { body: { ...body, id: randomUUID() } });
    expect([repeat, second.body.code]).toEqual([pack, 'pack_in_progress']);
    expect(await offer()).toMatchObject({ count: 1 });
  });
  await expect.poll(offer, { timeout: 40_000 }).toMatchObject({ count: 0 });
  expect((await admin.call(listPacks)).rows).toHaveLength(1);
});

test('invoices that are given different shippers after signing keep their shared stub from both', async () => {
  const plan = { ...plannedStop(1), invoices: [unnamed(1, '11'), unnamed(1, '22')] };
  const { admin, driver, stops, pack } = await onTheRoad([plan], { country: 'PT' });
  const stubKey = await driver.upload(await drawStubs(['11', '22']));
  await driver.deliver(stops[0], {
    invoices: stops[0].invoices.map(({ id }) => ({ id, stubKey })),
  });
  const [{ id: shipperId }] = await Promise.all(
    ['Adega', 'Lagar'].map(name => admin.call(createShipper, { body: { name } })),
  );
  await admin.call(assignShipper, {
    body: { shipperId, invoices: [stops[0].invoices[0]], match: {} },
  });

  const files = await pack({ shipperId, carrierTaxId: undefined });
  expect(Object.keys(files)).toEqual(['PDF/11.pdf', 'index.xlsx']);
  expect((await pdfOf(files, 11)).jpegs).toHaveLength(1);
});

test('an invoice that goes back to its shipper is told of once more, with code 25', async () => {
  const { admin, driver, trip, stops, pack } = await onTheRoad([plannedStop(1)]);
  await driver.note(stops[0], { outcome: 'attempted', occurrenceCode: '46' });
  await driver.note(stops[0], { outcome: 'refused', occurrenceCode: '04' });
  await driver.end(trip);
  expect(occurrencesIn(await pack())).toEqual(['1001 46 00', '1001 04 01']);

  const closing = closingActions(admin, trip);
  await closing.receiveTheRest();
  await closing.send('1001', 'to_shipper');
  expect((await admin.call(getInvoice, { params: stops[0].invoices[0] })).state).toBe('returned');
  expect(occurrencesIn(await pack())).toEqual(['1001 25 01']);
});

test('a pack outlives the record of the task that made it', async () => {
  const { admin, driver, stops, download } = await onTheRoad([plannedStop(1)]);
  await driver.deliver(stops[0]);
  const { id, taskId } = await makePack(admin);
  await server.services.db.deleteFrom('backgroundTasks').where('id', '=', taskId).execute();
  expect((await admin.call(listPacks)).rows).toMatchObject([{ id, invoiceCount: 1 }]);
  expect(Object.keys(await download({ id }))).toContain('index.xlsx');
});

test('among several shippers, invoices that name none share nothing until they are given the same one', async () => {
  const plan = { ...plannedStop(2), invoices: [unnamed(2, '11'), unnamed(2, '22')] };
  const day = await onTheRoad([plan, stopOfTwoShippers()]);
  const { admin, driver, stops, pack } = day;
  const [shipperId] = day.shipperIds;
  const [first, second] = stops[0].invoices;
  const name = invoice =>
    admin.call(assignShipper, { body: { shipperId, invoices: [invoice], match: {} } });
  const stubKey = await driver.upload(await drawStubs(['11', '22']));
  await driver.deliver(stops[0], {
    invoices: [first, second].map(({ id }) => ({ id, stubKey })),
    text: 'Wine left at dock 2',
    photos: 1,
  });
  const alone = await openPdf(await admin.fetch(getInvoiceProof, { params: first }));
  expect(alone.jpegs).toHaveLength(1);
  expect(alone.text).not.toContain('Wine');

  await name(first);
  expect((await pdfOf(await pack({ shipperId }), 11)).jpegs).toHaveLength(1);
  await name(second);
  const files = await pack({ shipperId });
  expect((await pdfOf(files, 11)).jpegs).toHaveLength(3);
  expect(occurrencesIn(files)).toEqual(['22 01 00']);
});

test('an invoice that went out as the only shipper’s is still owed to the shipper that it turns out to have', async () => {
  const invoices = [plannedStop(1).invoices[0], unnamed(1, '11'), unnamed(1, '22')];
  const day = await onTheRoad([{ ...plannedStop(1), invoices }]);
  const { admin, driver, stops, pack, offer } = day;
  const name = (place, shipperId) =>
    admin.call(assignShipper, {
      body: { shipperId, invoices: [stops[0].invoices[place]], match: {} },
    });
  await driver.deliver(stops[0]);
  expect(await offer()).toMatchObject({ count: 3, unnamedCount: 2 });
  await pack();

  const other = await admin.call(createShipper, { body: ELECTRONICS });
  await name(1, day.shipperIds[0]);
  await name(2, other.id);
  expect(await offer({ shipperId: day.shipperIds[0] })).toMatchObject({ count: 0 });
  expect(occurrencesIn(await pack({ shipperId: other.id }))).toEqual(['22 01 00']);
});

test('a line that a tax id kept out is named, and is offered again once that tax id is mended', async () => {
  const invoices = [{ ...unnamed(1, '11'), shipper: { name: 'Adega', taxId: '' } }];
  const { admin, driver, stops, pack, offer, shipperIds } = await onTheRoad([
    { ...plannedStop(1), invoices },
  ]);
  const lastMisfits = async () => (await admin.call(listPacks)).rows[0].misfits;
  await driver.deliver(stops[0]);
  expect(occurrencesIn(await pack({ carrierTaxId: '12ABC34501DE35' }))).toEqual([]);
  expect(await lastMisfits()).toMatchObject([
    { cause: 'carrier_tax_id', examples: ['11'] },
    { cause: 'shipper_tax_id', examples: ['11'] },
  ]);
  expect(await offer()).toMatchObject({ count: 0 });

  expect(occurrencesIn(await pack())).toEqual([]);
  expect(await lastMisfits()).toMatchObject([{ cause: 'shipper_tax_id' }]);
  await admin.call(updateShipper, {
    params: { id: shipperIds[0] },
    body: { from: { taxId: '' }, to: { taxId: ELECTRONICS.taxId } },
  });
  expect(occurrencesIn(await pack())).toEqual(['11 01 00']);
  expect(await offer()).toMatchObject({ count: 0 });
});

test('a pack that can hold no OCOREN file says so beforehand, and needs no tax id of the carrier', async () => {
  const shipper = { name: 'Adega', taxId: '' };
  const { admin, driver, stops, pack, offer } = await onTheRoad([
    { ...plannedStop(1), invoices: [{ ...unnamed(1, '11'), shipper }] },
  ]);
  await driver.deliver(stops[0]);
  expect(await offer()).toMatchObject({ count: 1, withoutCnpjCount: 1, carrierTaxId: '' });

  const files = await pack({ carrierTaxId: undefined });
  expect(Object.keys(files).sort()).toEqual(['PDF/11.pdf', 'index.xlsx']);
  expect((await admin.call(listPacks)).rows[0].misfits).toEqual([
    { cause: 'shipper_tax_id', count: 1, examples: ['11'] },
  ]);
});
