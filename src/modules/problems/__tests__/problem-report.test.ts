import { lastingProblems } from '@haulnote/contract/problems/problem-report.rule';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { noteItems, problemItem, startItem } from '../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

const loseSignal = async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip();
  const phone = await openHeadlessPhone(server.url, carrier.driver);
  phone.device.online.set(false);
  const lasting = () => lastingProblems(phone.trip(trip).problemReports).map(({ type }) => type);
  return { ...carrier, trip, phone, lasting };
};

test('a report overtakes a start and photos that hang, and arrives with its place', async () => {
  const { phone, trip, deviations } = await loseSignal();
  const photos = await Promise.all([1, 2, 3, 4].map(() => phone.photo()));
  await phone.save(startItem(trip), noteItems(trip, trip.deliveries[0], { photos }));
  await phone.save(problemItem(trip, { lat: -22.5, lng: -42.5 }));
  await phone.restart();

  phone.wire = ({ line }, send) => (/start$|media$/.test(line) ? new Promise(() => {}) : send());
  phone.device.online.set(true);
  await expect
    .poll(deviations)
    .toMatchObject([{ kind: 'breakdown', closedAt: null, context: { lat: -22.5, lng: -42.5 } }]);
  expect(phone.pending[0].kind).toBe('start');
});

test('“it is over” waits for the report that it ends, and the same problem can begin again', async () => {
  const { phone, trip, readTrip, deviations, lasting } = await loseSignal();
  const reports = [false, true, false].map(isOver => problemItem(trip, { isOver }));
  await phone.save(reports.slice(0, 2));
  expect(lasting()).toEqual([]);
  await phone.save(reports[2]);

  let tries = 0;
  phone.wire = ({ line }, send) =>
    line === 'POST /problem-reports' && tries++ === 0 ? { status: 503, text: '' } : send();
  phone.device.online.set(true);
  await phone.sync();
  await phone.sync();

  expect((await readTrip(trip)).problemReports).toMatchObject(reports.map(({ id }) => ({ id })));
  const open = (await deviations()).filter(({ closedAt }) => !closedAt);
  expect(open).toMatchObject([{ subjectId: reports[2].id }]);
  expect(lasting()).toEqual(['breakdown']);
});

test('a breakdown closes itself when it is over, and an accident stays for the office', async () => {
  const { driver, trip, deviations } = await loseSignal();
  for (const isOver of [false, true])
    for (const type of ['accident', 'breakdown'])
      await driver.reportProblem(trip, { type, isOver });
  const context = { endedAt: expect.any(String) };
  expect(await deviations()).toMatchObject([
    { kind: 'accident', context, closedAt: null },
    { kind: 'breakdown', context, closedAt: expect.any(String), closedBy: null },
  ]);
});

test('a report is raised even though the office has cancelled the trip meanwhile', async () => {
  const { phone, trip, changeTrip, deviations } = await loseSignal();
  await phone.save(problemItem(trip, { type: 'theft' }));
  await changeTrip(trip, { status: 'cancelled' });
  phone.device.online.set(true);
  await phone.sync();
  expect(await deviations()).toMatchObject([{ kind: 'after_cancellation' }, { kind: 'theft' }]);
  expect(phone.pending).toEqual([]);
});
