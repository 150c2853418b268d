import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { updateCustomer } from '@haulnote/contract/customers/customer.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { getDeliveryProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { updateVehicle } from '@haulnote/contract/vehicles/vehicle.route';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawCargoPhoto, drawSignature } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { openPdf } from '../../../../../test/support/pdf';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite({ LOG_LEVEL: 'silent' });
const { driver, admin, addTrip } = await createCarrier(server, { name: 'Viação São João' });
const trip = await addTrip({ code: 'Rota "Ação"\r\n1', stops: 3 });
const [partial, refused] = trip.deliveries;
await driver.start(trip);
await driver.deliver(partial, {
  photos: 2,
  outcome: 'partial',
  occurrenceCode: '79',
  createdAt: '2027-01-07T13:00:00Z',
  items: [{ id: partial.invoices[0].items[0].id, deliveredQuantity: '7' }],
});
const broken = await driver.upload(Buffer.from('not a picture'));
await driver.note(refused, {
  text: 'Portão fechado. '.repeat(250),
  attachments: [{ id: broken, kind: 'photo', storageKey: broken }],
});

test('a delivery’s proof holds its evidence, with accents, and the hash of each file', async () => {
  const { jpegs, text } = await openPdf(await admin.fetch(getDeliveryProof, { params: partial }));
  const hashes = [await drawSignature(1), await drawCargoPhoto(0), await drawCargoPhoto(1)].map(
    bytes => createHash('sha256').update(bytes).digest('hex'),
  );
  for (const words of [
    'Viação São João',
    'Ana Conceição',
    '79 · Partial damage',
    'Jan 7, 2027, 10:00:00 AM',
    'Rice 5 kg 10 CX 7 CX',
    partial.invoices[0].accessKey,
    ...hashes,
  ]) {
    expect(text).toContain(words);
  }
  expect(jpegs).toHaveLength(3);
  const signature = await sharp(jpegs[0]).raw().toBuffer();
  expect(signature[0], 'the transparent ground prints white').toBeGreaterThan(245);
  expect(
    signature.some(level => level < 60),
    'the ink prints dark',
  ).toBe(true);
});

test('a trip’s proof covers every stop in the chosen language, whatever its files hold', async () => {
  const response = await admin.fetch(getTripProof, { params: trip, query: { language: 'pt' } });
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="Comprovante-de-entrega-Rota-Acao-1.pdf"',
  );
  const { text } = await openPdf(response);
  expect(text).toContain(
    '1 Customer 1 1001 Parcial 2 Customer 2 1002 Recusada 3 Customer 3 1003 Pendente',
  );
  expect(text).toContain('Não foi possível ler este arquivo como imagem.');
  expect(text.match(/fechado/g)).toHaveLength(250);
});

const onTheRoad = async () => {
  const carrier = await createCarrier(server);
  const running = await carrier.addTrip({ stops: 3 });
  await carrier.driver.start(running);
  return {
    ...carrier,
    stops: async () => (await carrier.readTrip(running)).deliveries,
    print: async params =>
      (await openPdf(await carrier.admin.fetch(getDeliveryProof, { params }))).text,
  };
};

test('a later edit of the customer or the vehicle rewrites no proof', async () => {
  const road = await onTheRoad();
  const [stop] = await road.stops();
  await road.driver.deliver(stop);
  await road.admin.call(
    updateCustomer,
    editOf(stop.customer, { name: 'New Owner', taxId: '987654321' }),
  );
  await road.admin.call(updateVehicle, editOf(road.vehicle, { plate: 'NEW9Z99' }));

  const text = await road.print(stop);
  for (const name of [stop.customer.name, '00.000.001/0001-00', 'Davi Moreira', 'T-1 · RIO2A18'])
    expect(text).toContain(name);
  expect(text).not.toMatch(/New Owner|987654321|NEW9Z99/);
});

test('a signature proves no goods that were added without the driver’s knowing', async () => {
  const road = await onTheRoad();
  const beforeTheEdit = new Date(Date.now() - 60_000).toISOString();
  for (const stop of await road.stops()) {
    const { invoices } = planOfStop(stop);
    const added = {
      number: '9',
      items: [{ description: 'Television', quantity: '3', unit: 'UN' }],
    };
    await road.admin.call(editStop, {
      params: stop,
      body: { from: { invoices }, to: { invoices: [...invoices, added] } },
    });
  }
  const [earlier, offline, informed] = await road.stops();
  await road.driver.deliver(earlier, { createdAt: beforeTheEdit });
  await road.driver.deliver(offline, { seenEditedAt: null });
  await road.driver.deliver(informed, { seenEditedAt: informed.editedAt });

  expect(
    (await road.stops()).map(({ status, invoices }) => [
      status,
      invoices.at(-1).items[0].deliveredQuantity,
    ]),
  ).toEqual([
    ['delivered', '10'],
    ['delivered', '10'],
    ['delivered', '3'],
    ['pending', null],
    ['pending', null],
  ]);
  const flagged = (await road.deviations()).filter(({ kind }) => kind === 'unseen_edit');
  expect(new Set(flagged.map(({ deliveryId }) => deliveryId))).toEqual(
    new Set([earlier.id, offline.id]),
  );
  const text = await road.print(offline);
  expect(text).toMatch(/edited without the driver’s knowing.*Rice 5 kg 10 CX 10 CX/);
  expect(text).not.toContain('Television');
});

test('a file that is gone from the media folder is called missing, on paper and on download', async () => {
  const road = await onTheRoad();
  await road.driver.deliver((await road.stops())[0]);
  await rm(join(server.environment.MEDIA_DIR, road.companyId), { recursive: true });

  const [stop] = await road.stops();
  expect(await road.print(stop)).toContain('This file is missing');
  const params = { storageKey: stop.notes[0].signatureKey };
  expect(await road.admin.attempt(getMedia, { params })).toMatchObject({
    status: 404,
    body: { code: 'file_missing' },
  });
});
