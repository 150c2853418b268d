import { randomUUID } from 'node:crypto';
import { addToNote, createNote } from '@haulnote/contract/deliveries/delivery.route';
import { makeNoteStand } from '@haulnote/contract/planning/stop.route';
import { drawCargoPhoto, drawSignature, drawStubs } from '../../dev/demo/pictures';
import { noteBody, now } from '../support/records';
import { stopOfTwoShippers } from '../support/shippers';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

test('An operator sees a stop’s stubs, takes one invoice’s proof and asks for a withheld link', async ({
  carrier,
  tower,
}) => {
  const { driver, admin } = carrier;
  const trip = await carrier.addTrip({ deliveries: [stopOfTwoShippers()] });
  const [stop] = trip.deliveries;
  const [rice, ...others] = stop.invoices;
  await driver.start(trip);
  await carrier.changeTrip(trip, { status: 'cancelled' });
  const stubKey = await driver.upload(await drawStubs(['48214', '7781']));
  const photoKey = await driver.upload(await drawCargoPhoto(1));
  const note = noteBody(stop, {
    outcome: 'delivered',
    occurrenceCode: null,
    signatureKey: await driver.upload(await drawSignature(1)),
    acceptancePhone: '+5521998765432',
    attachments: [{ id: photoKey, kind: 'photo', storageKey: photoKey }],
    invoices: others.map(({ id }) => ({ id, stubKey })),
  });
  await driver.attempt(createNote, { body: note });
  await admin.call(makeNoteStand, {
    params: stop,
    body: { noteId: note.id, reason: 'It arrived' },
  });
  await tower.visit(`/trips/${trip.id}?stop=${trip.deliveries[0].id}`);
  await expect(tower.text('Signed stub of 48214, 7781')).toBeVisible();

  const storageKey = await driver.upload(await drawStubs(['48213']));
  await driver.call(addToNote, {
    params: note,
    body: { id: randomUUID(), kind: 'stub', storageKey, invoiceIds: [rice.id], createdAt: now() },
  });
  await expect(tower.text(/Added later by Davi Moreira/)).toBeVisible();

  await tower.button('Proof PDF').click();
  await expect(tower.role('menuitem', /7781/)).toContainText('Prints without its stub');
  await inspectPage(tower, 'proof-menu');
  const [download] = await Promise.all([
    tower.page.waitForEvent('download'),
    tower.role('menuitem', 'Invoice 48213 · Alimentos Serra Azul').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Proof-of-delivery-48213.pdf');

  await tower.button('Send the link').click();
  await expect(tower.text('Not sent — messaging is not set up')).toBeVisible();
});
