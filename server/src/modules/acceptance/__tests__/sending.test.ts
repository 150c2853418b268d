import { randomUUID } from 'node:crypto';
import { editTrip } from '@haulnote/contract/planning/planning.route';
import { expect, test } from 'vitest';
import {
  expireLinks,
  linkIn,
  LONG_CARRIER_NAME,
  ONE_SEGMENT,
} from '../../../../../test/support/acceptance';
import { queueJob } from '../../../core/jobs';
import { flagExpiredLinksJob } from '../expiry.job';
import { HOURLY_LIMITS } from '../message-limit.service';
import { rescueLinksJob, sendLinkJob } from '../send-link.job';
import { answer, newPhone, open, serverWithGateway } from './acceptance-suite';

const { server, services, gateway, gatewayAnswers, logs, arrange } = await serverWithGateway();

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
