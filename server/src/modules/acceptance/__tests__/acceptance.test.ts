import { randomUUID } from 'node:crypto';
import { sendWithheldLink } from '@haulnote/contract/acceptance/acceptance.route';
import { createNote, requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { editTrip } from '@haulnote/contract/planning/planning.route';
import { editStop, makeNoteStand } from '@haulnote/contract/planning/stop.route';
import { afterAll, expect, test } from 'vitest';
import { startLocalGateway } from '../../../../../dev/sms-gateway';
import {
  expireLinks,
  linkIn,
  LONG_CARRIER_NAME,
  ONE_SEGMENT,
  PUBLIC_URL,
} from '../../../../../test/support/acceptance';
import { createCarrier } from '../../../../../test/support/carrier';
import { noteBody } from '../../../../../test/support/records';
import { refusingTelevisions, stopOfTwoShippers } from '../../../../../test/support/shippers';
import { serverForSuite } from '../../../../../test/support/suite';
import { queueJob } from '../../../core/jobs';
import { flagExpiredLinksJob } from '../expiry.job';
import { HOURLY_LIMITS } from '../message-limit.service';
import { rescueLinksJob, sendLinkJob } from '../send-link.job';

const gatewayAnswers = new Map<string, () => number | Promise<number>>();
const gateway = await startLocalGateway(({ to }) => gatewayAnswers.get(to)?.() ?? 202);
const logs: string[] = [];
const server = await serverForSuite(
  { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL, LOG_LEVEL: 'debug' },
  { write: line => logs.push(line) },
);
afterAll(gateway.stop);
const { services } = server;
let phoneCount = 0;

const newPhone = () => `+55219${String(++phoneCount).padStart(8, '0')}`;

const open = async link => (await fetch(link)).text();

const answer = async (link, given) =>
  (await fetch(link, { method: 'POST', body: new URLSearchParams({ answer: given }) })).text();

/** A delivered stop, whose receiver has a number of their own. */
const arrange = async (company = {}, noteFields = _stop => ({})) => {
  const carrier = await createCarrier(server, company);
  const trip = await carrier.addTrip();
  const [stop] = trip.deliveries;
  const phone = newPhone();
  await carrier.driver.start(trip);
  const { id } = await carrier.driver.note(stop, {
    outcome: 'delivered',
    occurrenceCode: null,
    acceptancePhone: phone,
    ...noteFields(stop),
  });
  const note = async () => (await carrier.readTrip(trip)).deliveries[0].notes[0];
  const request = (fields = {}, driver = carrier.driver, noteId = id) =>
    driver.attempt(requestAcceptance, {
      params: { id: noteId },
      body: { id: randomUUID(), phone, ...fields },
    });
  const sent = () => gateway.sent.filter(({ to }) => to === phone);
  const messageBecomes = state =>
    expect.poll(async () => (await note()).acceptanceMessage).toBe(state);
  const sendLink = async () => {
    await request();
    await messageBecomes('sent');
    return linkIn(sent().at(-1), server);
  };
  return { ...carrier, trip, phone, note, request, sent, messageBecomes, sendLink };
};

test('a driver who takes a trip over can send its earlier link again', async () => {
  const { admin, driver, addDriver, trip, note, request, messageBecomes } = await arrange();
  const relief = await addDriver();
  await admin.call(editTrip, {
    params: trip,
    body: { from: { driverId: driver.id }, to: { driverId: relief.id } },
  });
  const phone = newPhone();
  expect((await request({ phone }, relief)).status).toBe(200);
  await messageBecomes('sent');
  expect(await note()).toMatchObject({ driverId: driver.id, acceptancePhone: phone });
});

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

test('a flagged note, a cancelled trip and another driver get no link', async () => {
  const { driver, trip, request, note, sent, addDriver, changeTrip } = await arrange();
  expect((await request({}, await addDriver())).status).toBe(404);
  const second = await driver.note(trip.deliveries[0]);
  expect((await request({}, driver, second.id)).body.flag).toBe('duplicate_note');

  await changeTrip(trip, { status: 'cancelled' });
  expect(await request()).toMatchObject({ status: 409, body: { code: 'trip_cancelled' } });
  expect((await note()).acceptanceMessage).toBe('withheld');
  expect(sent()).toEqual([]);
});

test('a repeated request and a second run of its job send one message', async () => {
  const { phone, request, sent, messageBecomes } = await arrange();
  const id = randomUUID();
  const runAgain = () => sendLinkJob.run(services, { id }, { isLastAttempt: false });
  gatewayAnswers.set(phone, () => runAgain().then(() => 202));
  const replies = await Promise.all([request({ id }), request({ id })]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  await messageBecomes('sent');
  await runAgain();
  expect((await request({ id, phone: newPhone() })).body.code).toBe('id_reused');
  expect(sent()).toHaveLength(1);
});

test('a passing fault is tried again, and the link of either try works', async () => {
  const { phone, request, sent, messageBecomes } = await arrange();
  gatewayAnswers.set(phone, () => (sent().length === 1 ? 503 : 202));
  await request();
  await messageBecomes('sent');
  expect(sent()).toHaveLength(2);
  expect(await answer(linkIn(sent()[0], server), 'accepted')).toContain('Delivery accepted');
});

test('with no clear answer the receiver gets two copies at most, and their link works', async () => {
  const { phone, request, sent, note, messageBecomes } = await arrange();
  gatewayAnswers.set(phone, () => 504);
  await request();
  await messageBecomes('failed');
  expect(sent()).toEqual([sent()[0], sent()[0]]);
  await answer(linkIn(sent()[1], server), 'accepted');
  expect(await note()).toMatchObject({ acceptanceStatus: 'accepted', acceptanceMessage: 'sent' });
});

test('a refused message is shown as failed, never as sent', async () => {
  const { phone, request, sent, messageBecomes } = await arrange();
  gatewayAnswers.set(phone, () => 400);
  await request();
  await messageBecomes('failed');
  expect(sent()).toHaveLength(1);
});

test('a message that a dead process had claimed still goes out', async () => {
  const { companyId, driver, phone, note, sent, messageBecomes } = await arrange();
  const longAgo = new Date(Date.now() - 180_000).toISOString();
  const stranded = { id: randomUUID(), state: 'waiting', requestedAt: longAgo, claimedAt: longAgo };
  await services.db
    .insertInto('acceptanceRequests')
    .values({ ...stranded, companyId, phone, driverId: driver.id, noteId: (await note()).id })
    .execute();
  await Promise.all([rescueLinksJob.run(services), rescueLinksJob.run(services)]);
  await messageBecomes('sent');
  expect(sent()).toHaveLength(1);
});

test('a landline gets no message and raises a deviation, which an answer to a resend closes', async () => {
  const { request, note, sendLink, deviations } = await arrange();
  const landline = '+552126370001';
  await request({ phone: landline });
  expect((await note()).acceptanceMessage).toBe('failed');
  expect(await deviations()).toMatchObject([{ kind: 'acceptance_failed', closedAt: null }]);
  await answer(await sendLink(), 'accepted');
  expect(await deviations()).toMatchObject([{ closedAt: expect.any(String), closedBy: null }]);
  expect(gateway.sent.map(({ to }) => to)).not.toContain(landline);
});

test('a link that expires unanswered raises one deviation', async () => {
  const carrier = await arrange();
  await carrier.sendLink();
  await flagExpiredLinksJob.run(services);
  expect(await carrier.deviations()).toEqual([]);
  await expireLinks(server, carrier);
  await Promise.all([flagExpiredLinksJob.run(services), flagExpiredLinksJob.run(services)]);
  expect(await carrier.deviations()).toMatchObject([{ kind: 'acceptance_expired' }]);
});

test('a message that has waited five minutes fails unsent, and raises a deviation', async () => {
  const { companyId, driver, phone, note, sent, deviations } = await arrange();
  const requestedAt = new Date(Date.now() - 301_000).toISOString();
  const overdue = { id: randomUUID(), state: 'waiting', requestedAt, companyId, phone };
  await services.db
    .insertInto('acceptanceRequests')
    .values({ ...overdue, driverId: driver.id, noteId: (await note()).id })
    .execute();
  await sendLinkJob.run(services, overdue, { isLastAttempt: false });
  await rescueLinksJob.run(services);
  expect([(await note()).acceptanceMessage, sent()]).toEqual(['failed', []]);
  expect(await deviations()).toMatchObject([{ kind: 'acceptance_failed' }]);
});

test('behind a gateway that hangs each message has one job and fails on time, and the checks still run', async () => {
  const expiring = await arrange();
  await expiring.sendLink();
  await expireLinks(server, expiring);

  let answerAll;
  const hanging = new Promise(resolve => (answerAll = resolve));
  const receivers = await Promise.all(Array.from({ length: 6 }, () => arrange()));
  for (const { phone, request } of receivers) {
    gatewayAnswers.set(phone, () => hanging);
    await request();
  }
  const untried = () => receivers.filter(({ sent }) => sent().length === 0);
  await expect.poll(() => untried().length).toBe(2);

  await queueJob(services.db, flagExpiredLinksJob, {});
  await expect.poll(expiring.deviations).toMatchObject([{ kind: 'acceptance_expired' }]);

  const rescueAfter = async minutes => {
    await services.pool.query(
      `update acceptance_requests set requested_at = now() - $1 * interval '1 minute' where state = 'waiting'`,
      [minutes],
    );
    await rescueLinksJob.run(services);
  };
  for (const minutes of [2.5, 3.5, 4.5]) await rescueAfter(minutes);
  const jobs = await services.pool.query(
    'select from graphile_worker.jobs where task_identifier = $1',
    [sendLinkJob.name],
  );
  expect(jobs.rowCount).toBe(receivers.length);

  await rescueAfter(5.5);
  for (const { messageBecomes } of untried()) await messageBecomes('failed');
  answerAll(202);
});

test.each(['en', 'pt', 'es'])('the message is one SMS segment in %s', async language => {
  const { sendLink, sent } = await arrange({ language, name: LONG_CARRIER_NAME });
  await sendLink();
  expect(sent()[0].text).toMatch(ONE_SEGMENT);
});

test('racing resends stop at the note’s limit, and leave its last link working', async () => {
  const { request, sent, messageBecomes } = await arrange();
  const replies = await Promise.all(Array.from({ length: 9 }, () => request()));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(HOURLY_LIMITS.note);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(9 - HOURLY_LIMITS.note);
  await messageBecomes('sent');
  const pages = await Promise.all(sent().map(message => open(linkIn(message, server))));
  expect(pages.filter(page => page.includes('<form'))).toHaveLength(1);
});

test.each(['phone', 'driver'])('the limit of a %s lasts an hour', async limit => {
  const { companyId, driver, trip, phone, request, addDriver } = await arrange();
  const earlier = {
    companyId,
    state: 'replaced',
    noteId: (await driver.note(trip.deliveries[1])).id,
    driverId: (limit === 'driver' ? driver : await addDriver()).id,
    phone: limit === 'phone' ? phone : newPhone(),
  };
  await services.db
    .insertInto('acceptanceRequests')
    .values(Array.from({ length: HOURLY_LIMITS[limit] }, () => ({ ...earlier, id: randomUUID() })))
    .execute();
  const id = randomUUID();
  expect(await request({ id })).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  await services.db
    .updateTable('acceptanceRequests')
    .set({ requestedAt: new Date(Date.now() - 3_660_000).toISOString() })
    .where('companyId', '=', companyId)
    .execute();
  expect((await request({ id })).status).toBe(200);
});

test('no token is stored, even while its job runs, and no token or number is logged', async () => {
  const { phone, sendLink } = await arrange();
  let stored;
  gatewayAnswers.set(phone, async () => {
    const { rows } = await services.pool.query(
      `select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text
      from pg_tables where schemaname in ('public', 'graphile_worker')`,
    );
    stored = JSON.stringify(rows);
    return 202;
  });
  const link = await sendLink();
  await answer(link, 'perhaps');
  await answer(link, 'accepted');
  const token = link.split('/').at(-1);
  expect(stored).toContain(phone);
  expect(stored).not.toContain(token);
  expect(logs.join()).toContain('/a/:token');
  expect(logs.join()).not.toMatch(new RegExp(`${token}|\\+55219`));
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
