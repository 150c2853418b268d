import { createHash, randomUUID } from 'node:crypto';
import { addToNote } from '@haulnote/contract/deliveries/delivery.route';
import { editStop, reopenStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import {
  getDeliveryProof,
  getInvoiceProof,
  getTripProof,
} from '@haulnote/contract/proof/proof.route';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawInvoiceProof, loadInvoiceProofs } from '..';
import { asCameraPhoto, drawCargoPhoto, drawStubs } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { openPdf } from '../../../../../test/support/pdf';
import { now, plannedStop } from '../../../../../test/support/records';
import { refusingTelevisions, stopOfTwoShippers } from '../../../../../test/support/shippers';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

const onTheRoad = async (plan = stopOfTwoShippers()) => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({ deliveries: [plan] });
  await carrier.driver.start(trip);
  const [stop] = trip.deliveries;
  const print = async (params, route = getInvoiceProof) =>
    openPdf(await carrier.admin.fetch(route, { params }));
  const attach = async bytes => {
    const storageKey = await carrier.driver.upload(bytes);
    return { id: storageKey, kind: 'photo', storageKey };
  };
  return { ...carrier, trip, stop, print, attach };
};

test('an invoice’s proof holds its own result, goods and stub, and the stop’s holds every result', async () => {
  const { driver, trip, stop, print, companyId } = await onTheRoad();
  const [rice, beans, televisions] = stop.invoices;
  const [riceStub, beansStub] = await Promise.all([drawStubs(['48213']), drawStubs(['48214'])]);
  await driver.deliver(stop, {
    ...refusingTelevisions(stop, [
      { id: rice.id, stubKey: await driver.upload(riceStub) },
      { id: beans.id, stubKey: await driver.upload(beansStub) },
    ]),
    text: 'Nobody ordered these sets',
    photos: 2,
  });

  const ofRice = await print(rice);
  expect(ofRice.text).toMatch(
    /^Transportes Serra Mar .*Invoice 48213 .*Alimentos Serra Azul .* Delivered .*Ana Conceição .*Rice 5 kg 10 CX 10 CX/,
  );
  expect(ofRice.text.trim().endsWith(hashOf(riceStub))).toBe(true);
  expect(ofRice.text).not.toMatch(
    /Partial|Refused|Occurrence|Eletro|Television|8,997|Beans|Nobody|Photo/,
  );
  expect(ofRice.jpegs).toHaveLength(2);
  const [asData] = await loadInvoiceProofs(server.services, companyId, [rice.id, randomUUID()]);
  const drawnElsewhere = await drawInvoiceProof(JSON.parse(JSON.stringify(asData)));
  expect((await openPdf(new Response(drawnElsewhere))).text).toContain('Rice 5 kg 10 CX 10 CX');

  const ofTelevisions = await print(televisions);
  expect(ofTelevisions.text).toMatch(/Eletro Sul .* Refused .*03 · .*Television 3 UN 0 UN/);
  expect(ofTelevisions.text).not.toMatch(/Partial|Serra Azul|Rice|Beans|stub|Nobody|Photo/);

  const ofStop = await print(stop, getDeliveryProof);
  expect(ofStop.text).toMatch(/Partial .*Nobody.*48213 Delivered .*48214 Delivered .*7781 Refused/);
  expect(ofStop.jpegs).toHaveLength(5);
  expect((await print(trip, getTripProof)).text).toContain(
    '48213 · Delivered 48214 · Delivered 7781 · Refused',
  );
});

test('a photo of two shippers’ stubs goes to neither, and one added later takes its place', async () => {
  const { driver, stop, print } = await onTheRoad();
  const [rice, beans, televisions] = stop.invoices;
  const ofAll = await drawStubs(['48213', '48214', '7781']);
  const stubKey = await driver.upload(ofAll);
  const note = await driver.deliver(stop, {
    invoices: stop.invoices.map(({ id }) => ({ id, stubKey })),
  });

  const withheld = await print(rice);
  expect(withheld.text).toContain('photographed together with another shipper’s');
  expect(withheld.text).toContain(hashOf(ofAll));
  expect(withheld.jpegs).toHaveLength(1);

  const storageKey = await driver.upload(await drawStubs(['48213', '48214']));
  await driver.call(addToNote, {
    params: note,
    body: {
      id: randomUUID(),
      kind: 'stub',
      storageKey,
      invoiceIds: [rice.id, beans.id],
      createdAt: now(),
    },
  });
  const mended = await print(rice);
  expect(mended.text).toContain('Signed stub of 48213 · Added later by Davi Moreira');
  expect(mended.text).not.toContain('another shipper’s');
  expect(mended.jpegs).toHaveLength(2);
  expect((await print(televisions)).jpegs).toHaveLength(1);
});

test('an invoice that took two visits shows both, and a note that was set aside proves nothing', async () => {
  const { admin, driver, trip, stop, print, readTrip } = await onTheRoad(plannedStop(1));
  const { invoices } = planOfStop(stop);
  const raised = structuredClone(invoices);
  raised[0].items[0].quantity = '50';
  await admin.call(editStop, {
    params: stop,
    body: { from: { invoices }, to: { invoices: raised } },
  });
  await driver.deliver(stop, { seenEditedAt: null });
  const rest = (await readTrip(trip)).deliveries[1];
  const second = await driver.deliver(rest, { receiverName: 'Bruno Sá' });
  expect((await print(stop.invoices[0])).text).toMatch(
    /Bruno Sá.*40 CX 40 CX.*Ana Conceição.*10 CX 10 CX/,
  );

  await admin.call(reopenStop, { params: rest, body: { noteId: second.id } });
  const { text } = await print(stop.invoices[0]);
  expect(text).toContain('10 CX 10 CX');
  expect(text).not.toMatch(/Bruno|[45]0 CX/);
});

test('with a camera’s stub and ten of its photos, a proof takes at most 250 KB and the stub stays large', async () => {
  const { driver, stop, print, attach } = await onTheRoad(plannedStop(1));
  const photo = await asCameraPhoto(await drawStubs(['1001']));
  await driver.deliver(stop, {
    text: 'Left at dock 2',
    invoices: [{ id: stop.invoices[0].id, stubKey: await driver.upload(photo) }],
    attachments: await Promise.all(Array.from({ length: 10 }, () => attach(photo))),
  });

  const { size, jpegs, text } = await print(stop.invoices[0]);
  expect(photo.length).toBeGreaterThan(250_000);
  expect(size).toBeLessThanOrEqual(250_000);
  expect(jpegs).toHaveLength(12);
  expect((await sharp(jpegs[1]).metadata()).width).toBeGreaterThanOrEqual(900);
  expect(text).toContain('Left at dock 2');
});

test('JPEGs with padding bytes or without an end marker print as pictures', async () => {
  const { driver, stop, print, attach } = await onTheRoad(plannedStop(1));
  const whole = await drawCargoPhoto(1);
  const paddedAt = at =>
    Buffer.concat([whole.subarray(0, at), Buffer.alloc(7), whole.subarray(at)]);
  const damaged = [
    paddedAt(whole.indexOf('ffda', 0, 'hex')),
    paddedAt(whole.length - 2),
    whole.subarray(0, -2),
  ];
  await driver.note(stop, { attachments: await Promise.all(damaged.map(attach)) });

  const { jpegs } = await print(stop.invoices[0]);
  const meanOf = async jpeg => (await sharp(jpeg).stats()).channels[0].mean;
  expect(jpegs).toHaveLength(3);
  for (const jpeg of jpegs)
    expect(Math.abs((await meanOf(jpeg)) - (await meanOf(whole)))).toBeLessThan(2);
});

test('names in other scripts print as they were written', async () => {
  const plan = plannedStop(1);
  plan.customer.name = 'Empório 龍鳳超市 さくら';
  const { driver, stop, print } = await onTheRoad(plan);
  await driver.deliver(stop, { receiverName: '김민준', text: 'محمد 👍' });

  const { text, size } = await print(stop.invoices[0]);
  for (const words of ['Empório 龍鳳超市 さくら', '김민준', 'محمد', '👍'])
    expect(text).toContain(words);
  expect(size).toBeLessThan(60_000);
});
