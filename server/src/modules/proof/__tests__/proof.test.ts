import { createHash } from 'node:crypto';
import { getDeliveryProof, getTripProof } from '@haulnote/contract/proof/proof.route';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { drawCargoPhoto, drawSignature } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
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

const open = async response => {
  const pdf = await getDocumentProxy(new Uint8Array(await response.arrayBuffer()));
  return { pdf, text: (await extractText(pdf, { mergePages: true })).text.replace(/\s+/g, ' ') };
};

test('a delivery’s proof holds its evidence, with accents, and the hash of each file', async () => {
  const { pdf, text } = await open(await admin.fetch(getDeliveryProof, { params: partial }));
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
  const [signature, ...photos] = await extractImages(pdf, 1);
  expect(photos).toHaveLength(2);
  expect(signature.data[0], 'the transparent ground prints white').toBeGreaterThan(245);
  expect(
    signature.data.some(level => level < 60),
    'the ink prints dark',
  ).toBe(true);
});

test('a trip’s proof covers every stop in the chosen language, whatever its files hold', async () => {
  const response = await admin.fetch(getTripProof, { params: trip, query: { language: 'pt' } });
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="Comprovante-de-entrega-Rota-Acao-1.pdf"',
  );
  const { text } = await open(response);
  expect(text).toContain(
    '1 Customer 1 1001 Parcial 2 Customer 2 1002 Recusada 3 Customer 3 1003 Pendente',
  );
  expect(text).toContain('Não foi possível ler este arquivo como imagem.');
  expect(text.match(/fechado/g)).toHaveLength(250);
});
