import { sendWithheldLink } from '@haulnote/contract/acceptance/acceptance.route';
import { createNote } from '@haulnote/contract/deliveries/delivery.route';
import { editStop, makeNoteStand } from '@haulnote/contract/planning/stop.route';
import { expect, test } from 'vitest';
import { expireLinks, linkIn } from '../../../../../test/support/acceptance';
import { createCarrier } from '../../../../../test/support/carrier';
import { noteBody } from '../../../../../test/support/records';
import { refusingTelevisions, stopOfTwoShippers } from '../../../../../test/support/shippers';
import { answer, newPhone, open, serverWithGateway } from './acceptance-suite';

const { server, services, gateway, arrange } = await serverWithGateway();

test('a link lasts 24 hours, opening it changes nothing, and its first answer is final', async () => {
  const { note, sendLink, request, sent, deviations } = await arrange();
  const link = await sendLink();
  expect(await open(link)).toContain('Confirm your delivery');
  const pending = await note();
  expect(pending).toMatchObject({ acceptanceStatus: 'pending', acceptedAt: null });
  expect((Date.parse(pending.acceptanceExpiresAt) - Date.now()) / 3_600_000).toBeCloseTo(24, 0);

  expect(await answer(link, 'accepted')).toContain('Delivery accepted');
  const accepted = await note();
  expect(accepted).toMatchObject({ acceptanceStatus: 'accepted', acceptedAt: expect.any(String) });
  expect(await answer(link, 'declined')).toContain('Delivery accepted');
  expect((await request()).status).toBe(200);
  expect([await note(), sent().length, await deviations()]).toEqual([accepted, 1, []]);
});

test('a decline flags the Tower once and leaves the outcome', async () => {
  const { note, sendLink, deviations } = await arrange();
  const link = await sendLink();
  await Promise.all([answer(link, 'declined'), answer(link, 'declined')]);
  expect(await note()).toMatchObject({ acceptanceStatus: 'declined', outcome: 'delivered' });
  expect(await deviations()).toMatchObject([{ kind: 'acceptance_declined' }]);
});

test('an expired, replaced or withdrawn link takes no answer and shows no delivery', async () => {
  const carrier = await arrange();
  const expectDead = async (link, words) => {
    const page = await answer(link, 'accepted');
    expect(page).toContain(words);
    expect(page).not.toMatch(/Customer 1|<form/);
    expect((await carrier.note()).acceptanceStatus).toBe('pending');
  };
  const [first, second] = [await carrier.sendLink(), await carrier.sendLink()];
  await expectDead(first, 'This link was replaced');
  await expireLinks(server, carrier);
  await expectDead(second, 'This link has expired');
  await expectDead(second.slice(0, -1), 'This link is not valid');

  const third = await carrier.sendLink();
  await services.db
    .updateTable('deliveryNotes')
    .set({ flag: 'reopened' })
    .where('companyId', '=', carrier.companyId)
    .execute();
  await expectDead(third, 'No answer is needed');
});

test('the message and page speak the company’s language, and keep typed text as text', async () => {
  const { sendLink, sent } = await arrange({ language: 'pt', name: 'A&B <i>{{link}}' }, stop => ({
    outcome: 'partial',
    occurrenceCode: '03',
    receiverName: '<script>',
    items: [{ id: stop.invoices[0].items[1].id, deliveredQuantity: '1.5' }],
  }));
  const response = await fetch(await sendLink());
  const page = await response.text();
  expect(sent()[0].text).toMatch(/^A&B <i>.*: confirme sua entrega.* http\S+\/a\/[\w-]{22}$/);
  expect(page).toContain('1,5 de 2,5 KG');
  expect(page).toContain('A&amp;B &lt;i&gt;');
  expect(page).not.toMatch(/<script|<i>/);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    'referrer-policy': 'strict-origin',
    'cache-control': 'no-store',
  });
});

test('a late note’s link goes out once the note stands, and shows what was signed, by invoice', async () => {
  const { admin, driver, addTrip, changeTrip } = await createCarrier(server);
  const trip = await addTrip({ deliveries: [stopOfTwoShippers()] });
  const [stop] = trip.deliveries;
  await driver.start(trip);
  await admin.call(editStop, {
    params: stop,
    body: { from: { addressText: stop.addressText }, to: { addressText: 'Rua Nova, 1' } },
  });
  await changeTrip(trip, { status: 'cancelled' });
  const acceptancePhone = newPhone();
  const note = noteBody(stop, {
    ...refusingTelevisions(stop),
    acceptancePhone,
    seenEditedAt: null,
  });
  await driver.attempt(createNote, { body: note });
  const send = () => admin.attempt(sendWithheldLink, { params: note });
  const sent = () => gateway.sent.filter(({ to }) => to === acceptancePhone);
  expect(await send()).toMatchObject({ status: 409 });

  await admin.call(makeNoteStand, {
    params: stop,
    body: { noteId: note.id, reason: 'It arrived' },
  });
  expect(await Promise.all([send(), send()])).toMatchObject([{ status: 200 }, { status: 200 }]);
  await expect.poll(() => sent().length).toBe(1);
  const link = linkIn(sent()[0], server);
  const page = (await open(link)).replace(/(<[^>]+>|\s)+/g, ' ');
  expect(page).toContain(stop.addressText);
  expect(page).toContain('Invoice 48213 Delivered Rice 5 kg 10 CX');
  expect(page).toMatch(/Invoice 7781 Refused .+ Television 0 of 3 UN/);
  expect(await answer(link, 'accepted')).toContain('Delivery accepted');
  expect(sent()).toHaveLength(1);
});
