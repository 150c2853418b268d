import { getDriver, updateDriver } from '@haulnote/contract/accounts/driver.route';
import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { editStop, moveStops } from '@haulnote/contract/planning/stop.route';
import {
  createErpTrackingLink,
  createTrackingLink,
  getTripTracking,
} from '@haulnote/contract/tracking/tracking.route';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { startLocalGateway } from '../../../../../dev/sms-gateway';
import {
  linkIn,
  LONG_CARRIER_NAME,
  ONE_SEGMENT,
  PUBLIC_URL,
} from '../../../../../test/support/acceptance';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { minutesFromNow, report } from '../../../../../test/support/points';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';
import { announceChangesJob, announceTripJob } from '../announce.job';
import { rescueTrackingLinksJob, sendTrackingLinkJob } from '../send-link.job';
import { trackingStageOf } from '../tracking-stage.rule';

let gatewayAnswer = Promise.resolve(202);
const gateway = await startLocalGateway(() => gatewayAnswer);
const logs: string[] = [];
const server = await serverForSuite(
  { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL, LOG_LEVEL: 'debug' },
  { write: line => logs.push(line) },
);
afterAll(gateway.stop);
const { db, pool } = server.services;

const read = async ({ url }) =>
  (await (await fetch(linkIn({ text: url }, server))).text())
    .replace(/<style>.*<\/style>/s, '')
    .replace(/(<[^>]+>|\s)+/g, ' ');

const messageOf = stop =>
  db
    .selectFrom('trackingMessages')
    .select('id')
    .where('deliveryId', '=', stop.id)
    .executeTakeFirst();

const arrange = async (company = {}, phones = ['', '', '']) => {
  gateway.sent.length = 0;
  const carrier = await createCarrier(server, company);
  const trip = await carrier.addTrip({
    deliveries: phones.map((phone, index) => {
      const stop = plannedStop(index + 1);
      return { ...stop, lat: -22.9 + 0.04 * index, customer: { ...stop.customer, phone } };
    }),
  });
  const states = async () =>
    (await carrier.admin.call(getTripTracking, { params: trip })).messages
      .map(({ state }) => state)
      .sort();
  const linkTo = stop => carrier.admin.call(createTrackingLink, { params: stop });
  return { ...carrier, trip, stops: trip.deliveries, states, linkTo };
};

test('the page follows its stop through the trip, and shows nobody else’s business', async () => {
  const { admin, driver, trip, stops, linkTo } = await arrange();
  const seen = await admin.call(getDriver, { params: driver });
  const setMobile = mobile => admin.attempt(updateDriver, editOf(seen, { mobile }));
  expect((await setMobile('(21) 2637-0001')).body.fields).toEqual({ mobile: 'not_a_phone' });
  await setMobile('21 998765432');
  const link = await linkTo(stops[2]);
  expect(await read(link)).toContain('Transportes Serra Mar Your delivery is being prepared');
  expect(await read(link)).not.toContain('99876');

  await driver.start(trip, { at: minutesFromNow(-5) });
  const page = await read(link);
  expect(page).toMatch(
    /2 stops before yours. Expected at about .*\d:\d\d.* – .*Customer 3.*\(21\) 99876-5432/,
  );
  expect(page).not.toMatch(/Customer [12]|Rice|1003|1,?250|RIO2A18|-22\.|Davi/);

  await driver.note(stops[0], { createdAt: minutesFromNow(-4) });
  await driver.note(stops[1], { createdAt: minutesFromNow(-3) });
  expect(await read(link)).toContain('Yours is the next stop');
  const { lat, lng } = stops[2];
  await report(driver, trip, { at: minutesFromNow(-2), lat, lng });
  expect(await read(link)).toContain('Yours is the next stop');
  await report(driver, trip, { at: minutesFromNow(0), lat, lng });
  expect(await read(link)).toContain('The driver has arrived');
  await driver.note(stops[2], { outcome: 'attempted', occurrenceCode: '21' });
  expect(await read(link)).toContain('We could not deliver');
  await driver.note(stops[2]);
  expect(await read(link)).toMatch(/Delivery refused The driver recorded it on \w+ \d/);
  expect(await read(link)).not.toContain('99876');
});

test.each([
  [{ status: 'delivered' }, 'delivered'],
  [{ status: 'partial' }, 'partial'],
  [{ returnReason: 'dropped' }, 'cancelled'],
  [{ returnReason: 'cancelled' }, 'unplanned'],
  [{ returnReason: 'handed_back' }, 'unplanned'],
  [{ notes: [{ outcome: 'delivered', flag: 'after_cancellation' }] }, 'confirming'],
])('a stop with %j reads as %s', (fields, stage) => {
  expect(trackingStageOf({ status: 'pending', tripStatus: null, notes: [], ...fields })).toBe(
    stage,
  );
});

test('a link ends after a week, a day after the note or with its customer, and is neither stored nor logged', async () => {
  const { admin, driver, trip, stops } = await arrange();
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  const links = await Promise.all(stops.map(params => erp.call(createErpTrackingLink, { params })));
  expect((Date.parse(links[0].expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
  expect(await read(links[0])).toContain('Customer 1');

  const changeLink = (stop, changes) =>
    db.updateTable('trackingLinks').set(changes).where('deliveryId', '=', stop.id).execute();
  await changeLink(stops[0], { expiresAt: minutesFromNow(-1) });
  await changeLink(stops[1], { customerId: stops[0].customerId });
  await driver.start(trip, { at: minutesFromNow(-26 * 60) });
  await driver.note(stops[2], { createdAt: minutesFromNow(-25 * 60) });
  const stored = JSON.stringify(await db.selectFrom('trackingLinks').selectAll().execute());
  for (const link of links) {
    expect(await read(link)).toContain('This link has expired');
    expect(await read(link)).not.toContain('Customer');
    expect(stored + logs.join()).not.toContain(link.url.split('/').at(-1));
  }
  expect(logs.join()).toContain('/t/:token');
  expect(await read({ url: links[0].url.slice(0, -1) })).toContain('This link is not valid');
});

test.each(['en', 'pt', 'es'])(
  'a start sends each mobile its own link once, as one segment in %s',
  async language => {
    const phones = ['(21) 2637-0001 / 99876-0002', '(21) 2637-0001', '99876-5432', ''];
    const silent = await arrange({}, ['(21) 99876-0009']);
    await silent.driver.start(silent.trip);
    const { companyId, driver, trip, states } = await arrange(
      { language, name: LONG_CARRIER_NAME, sendsTrackingLinks: true },
      phones,
    );
    await driver.start(trip);
    await expect.poll(states).toEqual(['sent']);
    await announceTripJob.run(server.services, { companyId, tripId: trip.id });
    await sendTrackingLinkJob.run(server.services, await messageOf(trip.deliveries[0]), {});
    expect(gateway.sent).toEqual([
      { to: '+5521998760002', text: expect.stringMatching(ONE_SEGMENT) },
    ]);
    expect(await read({ url: gateway.sent[0].text })).toContain('Customer 1');
    expect(await silent.states()).toEqual([]);
  },
);

test('a stop gets a message when it joins a running trip, gets another mobile or goes out again', async () => {
  const { admin, driver, trip, stops, addTrip, states } = await arrange(
    { sendsTrackingLinks: true },
    ['(21) 99876-0201', '(21) 2637-0001', '(21) 99876-0203'],
  );
  const sentAfter = async (count: number) => {
    await Promise.all([1, 2].map(() => announceChangesJob.run(server.services)));
    await expect.poll(() => gateway.sent.length).toBe(count);
    await expect.poll(states).not.toContain('waiting');
    return gateway.sent
      .splice(0)
      .map(({ to }) => to.slice(-4))
      .sort();
  };
  const setPhone = (stop, phone) =>
    admin.call(editStop, {
      params: stop,
      body: { from: { customer: stop.customer }, to: { customer: { ...stop.customer, phone } } },
    });
  const move = (stop, to) =>
    admin.call(moveStops, {
      body: { stops: [{ id: stop.id, tripId: stop.tripId }], to: { tripId: to.id } },
    });
  await driver.start(trip);
  expect(await sentAfter(2)).toEqual(['0201', '0203']);
  const first = await messageOf(stops[0]);

  const extra = plannedStop(4);
  const next = await addTrip({
    deliveries: [{ ...extra, customer: { ...extra.customer, phone: '(21) 99876-0204' } }],
  });
  await move(next.deliveries[0], trip);
  await setPhone(stops[1], '(21) 99876-0202');
  await setPhone(stops[2], '(21) 2637-0003 / 99876-0203');
  expect(await sentAfter(2)).toEqual(['0202', '0204']);

  await move(stops[0], next);
  for (const stop of [stops[1], stops[2], { ...next.deliveries[0], tripId: trip.id }])
    await driver.note(stop);
  await driver.end(trip);
  await driver.start(next);
  expect(await sentAfter(1)).toEqual(['0201']);
  expect(await messageOf(stops[0])).not.toEqual(first);
});

test('a message that a killed process had claimed still goes out, once', async () => {
  const { driver, trip, stops, states } = await arrange({ sendsTrackingLinks: true }, [
    '(21) 99876-0301',
  ]);
  await driver.start(trip);
  await expect.poll(states).toEqual(['sent']);
  gateway.sent.length = 0;
  const claimed = minutes =>
    db
      .updateTable('trackingMessages')
      .set({ state: 'waiting', claimedAt: minutesFromNow(minutes) })
      .where('deliveryId', '=', stops[0].id)
      .execute();

  await claimed(0);
  await sendTrackingLinkJob.run(server.services, await messageOf(stops[0]), {});
  expect(gateway.sent).toEqual([]);
  await claimed(-3);
  await Promise.all([1, 2].map(() => rescueTrackingLinksJob.run(server.services)));
  await expect.poll(states).toEqual(['sent']);
  expect(gateway.sent).toHaveLength(1);
});

test('a gateway that hangs delays no other job, piles up none, and its overdue messages fail unsent', async () => {
  const phones = Array.from({ length: 10 }, (_, index) => `(21) 99876-010${index}`);
  const first = await arrange({ sendsTrackingLinks: true }, phones);
  const second = await arrange({ sendsTrackingLinks: true }, phones.slice(0, 1));
  let answer;
  gatewayAnswer = new Promise(resolve => (answer = resolve));
  await first.driver.start(first.trip);
  await expect.poll(() => gateway.sent.length).toBe(4);
  await second.driver.start(second.trip);
  await expect.poll(second.states).toEqual(['waiting']);

  await rescueTrackingLinksJob.run(server.services);
  const countJobs = async () =>
    (
      await pool.query(`select from graphile_worker.jobs where task_identifier = $1`, [
        sendTrackingLinkJob.name,
      ])
    ).rowCount;
  expect(await countJobs()).toBe(11);

  await db
    .updateTable('trackingMessages')
    .set({ sendBy: minutesFromNow(-1) })
    .execute();
  expect(await second.states()).toEqual(['failed']);
  answer(202);
  await expect.poll(countJobs).toBe(0);
  expect(gateway.sent).toHaveLength(4);
});
