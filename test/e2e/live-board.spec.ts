import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { randomUUID } from 'node:crypto';
import { reportSync } from '@haulnote/contract/auth/auth.route';
import { handBackDelivery, requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import {
  closeDeviation,
  closeDeviations,
  listDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { DEVIATION_KINDS, TIMING_KINDS } from '@haulnote/contract/deviations/deviation.schema';
import { PROBLEM_TYPES } from '@haulnote/contract/problems/problem-report.schema';
import { drawReceipt } from '../../dev/demo/pictures';
import { startLocalGateway } from '../../dev/sms-gateway';
import { watchSilence } from '../../server/src/modules/locations/silence.service';
import { createCarrier } from '../support/carrier';
import { letMinutesPass, minutesFromNow, pointAt, report, zoneAtNoon } from '../support/points';
import { loadCheckBody } from '../support/load-checks';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const declineByLink = async ({ url, services: { environment } }, driver, delivery) => {
  const gateway = await startLocalGateway();
  Object.assign(environment, { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL: url });
  try {
    const phone = '+5521999990000';
    const note = await driver.deliver(delivery, { acceptancePhone: phone });
    await driver.call(requestAcceptance, { params: note, body: { id: randomUUID(), phone } });
    await expect.poll(() => gateway.sent).toHaveLength(1);
    const [link] = /http\S+/.exec(gateway.sent[0].text);
    await fetch(link, { method: 'POST', body: new URLSearchParams({ answer: 'declined' }) });
  } finally {
    Object.assign(environment, { SMS_GATEWAY_URL: '', PUBLIC_URL: '' });
    gateway.stop();
  }
};

test('The board follows a trip from the phone, and catches up after a lost connection', async ({
  server,
  phone,
  newTower,
}) => {
  const carrier = await createCarrier(server, { timeZone: zoneAtNoon() });
  const { driver } = carrier;
  const tower = await newTower(carrier.admin);
  let feed;
  let isCut = false;
  await tower.page.routeWebSocket(/socket\.io/, socket => {
    feed = socket;
    return isCut ? socket.close() : socket.connectToServer();
  });
  await tower.visit('/');
  await expect(tower.role('group', 'Add a driver')).toContainText('Done');
  await expect(tower.role('link', 'Go to Trips')).toBeVisible();
  await inspectPage(tower, 'board-guide');

  const trip = await carrier.addTrip({ stops: 3 });
  await expect(tower.text('No trips in progress')).toBeVisible();
  await inspectPage(tower, 'board-idle');
  await phone.signIn(driver);
  await phone.openTrip(trip);
  await phone.enterOdometer('Start trip', '12000');
  const row = tower.role('row', /T-1/);
  await expect(row).toContainText('Just now');
  await phone.page.close();

  const vehicle = tower.button('RIO2A18 · Davi Moreira');
  await tower.role('group', 'Vehicles on the road').click({ position: { x: 30, y: 200 } });
  const { y } = await vehicle.boundingBox();
  await report(driver, trip, pointAt(0, { lat: -22.9125, lng: -42.8135 }));
  await expect.poll(async () => (await vehicle.boundingBox()).y).toBeLessThan(y);

  isCut = true;
  await feed.close();
  await expect(tower.text('Reconnecting…')).toBeVisible();
  await driver.deliver(trip.deliveries[0]);
  await driver.note(trip.deliveries[1]);
  await driver.call(reportSync, { body: { pendingCount: 7, failedCount: 0 } });
  isCut = false;
  await expect(row).toContainText(/2 \/ 3.*7 \D.*1 open/);
  await expect(tower.role('group', 'Delivered today')).toContainText('1Partial: 0 · Refused: 1');

  await tower.button('Show all vehicles').click();
  await vehicle.click();
  await expect(
    tower.role('region', 'Route').getByRole('button', { name: 'Customer 2 · Refused' }),
  ).toBeVisible();
  await expect(tower.role('region', 'Deviations')).toContainText('Delivery refused');
  await inspectPage(tower, 'board-trip');
});

test('Every kind of deviation arrives on the board live, with its figure', async ({
  server,
  carrier,
  tower,
}) => {
  const { driver } = carrier;
  const trip = await carrier.addTrip({ stops: 7 });
  const [far, short, refused, declined, closed, unseen, edited] = trip.deliveries;
  await driver.start(trip);
  await tower.visit('/');
  await expect(tower.text('No open deviations')).toBeVisible();
  const feed = tower.role('region', 'Open deviations');
  const arrives = async (words: RegExp, cause) => {
    await cause;
    await expect(feed.getByRole('button').first()).toHaveText(words);
    // The feed leads with the worst, so each makes way for the next.
    const { rows: deviations } = await carrier.admin.call(listDeviations);
    await carrier.admin.call(closeDeviations, { body: { deviations, comment: 'Seen.' } });
  };

  await driver.log(trip);
  await report(driver, trip, pointAt(0, { beforeNavigation: true }));
  await letMinutesPass(server, trip, 345);
  await arrives(
    /No location update.*Opened navigation.*5 h 4\d min/,
    watchSilence(server.services),
  );
  await arrives(
    /Driving-time limit passed.*Limit 5 h 30 min.*5 h 4\d min/,
    driver.log(trip, { type: 'rest' }),
  );
  await arrives(
    /far from the pin.*Customer 1.*1\.1 km/,
    driver.deliver(far, { lat: far.lat - 0.01 }),
  );
  await arrives(/Second note for a stop/, driver.note(far));
  const items = [{ id: short.invoices[0].items[0].id, deliveredQuantity: '4' }];
  await arrives(
    /Partial delivery/,
    driver.deliver(short, { outcome: 'partial', occurrenceCode: '35', items, photos: 1 }),
  );
  await arrives(/Delivery refused/, driver.note(refused));
  await arrives(/Acceptance declined/, declineByLink(server, driver, declined));
  await arrives(/Could not deliver/, driver.note(closed, { outcome: 'attempted' }));
  const handBack = { id: randomUUID(), tripId: trip.id, at: minutesFromNow(0) };
  await arrives(
    /Stop handed back/,
    driver.call(handBackDelivery, { params: closed, body: handBack }),
  );
  await arrives(/Record for a removed stop/, driver.note(closed));
  await arrives(
    /above the limit.*Limit R\$500\.00.*R\$928\.50/,
    driver.spend(trip, { amount: '928.50' }),
  );
  await arrives(
    /without a location.*Journey note/,
    driver.log(trip, { type: 'rest', lat: null, lng: null }),
  );
  await arrives(
    /Wrong phone clock.*Expense.*3 h ahead/,
    driver.spend(trip, { createdAt: minutesFromNow(180) }),
  );
  const { invoices } = planOfStop(edited);
  await carrier.admin.call(editStop, {
    params: edited,
    body: { from: { invoices }, to: { invoices: [...invoices, { number: '9', items: [] }] } },
  });
  await arrives(/Edit that the driver never saw/, driver.deliver(edited, { seenEditedAt: null }));
  const { deliveries } = await carrier.readTrip(trip);
  const rest = deliveries.find(({ restOfId }) => restOfId === edited.id);
  await driver.deliver(rest);
  const knownDeliveryIds = deliveries.map(({ id }) => id).filter(id => id !== unseen.id);
  await arrives(/never saw.*Customer 6/, driver.end(trip, { knownDeliveryIds }));

  const next = await carrier.addTrip();
  await carrier.changeTrip(next, { driverId: (await carrier.addDriver()).id });
  await arrives(/Record from a former driver.*T-2/, driver.spend(next));
  await carrier.changeTrip(next, { status: 'cancelled' });
  await arrives(
    /Record on a cancelled trip.*T-2/,
    expect(driver.spend(next)).rejects.toThrow('trip_cancelled'),
  );

  const [running, waiting] = [await carrier.addTrip(), await carrier.addTrip()];
  await arrives(
    /Missing from the load.*1001, Customer 1.*1 invoice/,
    driver.call(createLoadCheck, { body: loadCheckBody(running, [running.deliveries[0]]) }),
  );
  await driver.start(running);
  await expect(driver.start(waiting)).rejects.toThrow('active_trip_exists');
  await arrives(/T-4/, driver.deliver(waiting.deliveries[0]));

  for (const type of PROBLEM_TYPES)
    await arrives(
      new RegExp(`^${type.replace('_', ' ')}T-3`, 'i'),
      driver.reportProblem(running, { type }),
    );

  // These come from scheduled checks, the SMS gateway and closing a trip, which have their own tests.
  const raisedElsewhere = [
    ...TIMING_KINDS,
    'acceptance_expired',
    'acceptance_failed',
    'possible_breach',
    'goods_difference',
    'stub_not_returned',
    'no_final_reading',
  ];
  const raised = (await carrier.deviations()).map(({ kind }) => kind);
  expect([...raised, ...raisedElsewhere].sort()).toEqual(DEVIATION_KINDS.toSorted());
  await tower.visit('/deviations?status=all');
  await expect(tower.page.getByRole('row')).toHaveCount(raised.length + 1);
  await inspectPage(tower, 'deviations');
  await tower.button(/^Partial delivery/).click();
  await expect(tower.page.getByRole('dialog').locator(tower.text('4 of 10 CX'))).toBeVisible();
  await expect(tower.button('Recorded here')).toBeVisible();
  await inspectPage(tower, 'deviation-note');
});

test('A deviation is closed with a comment, and a colleague’s closing is never overwritten', async ({
  carrier,
  tower,
}) => {
  const { driver } = carrier;
  const trip = await carrier.addTrip();
  await driver.start(trip);
  await driver.note(trip.deliveries[0]);
  await driver.spend(trip, {
    amount: '640.00',
    receiptKey: await driver.upload(await drawReceipt(1)),
  });
  const comment = tower.field('What was done about it?');
  const dialog = tower.page.getByRole('dialog');

  await tower.visit('/deviations');
  await tower.button(/^Expense above the limit/).click();
  await expect(dialog.getByAltText('Receipt')).toBeVisible();
  await tower.button('Close deviation').click();
  await expect(comment).toHaveAccessibleDescription('Fill this in');
  await inspectPage(tower, 'deviation-expense');
  await comment.fill('Tyre repair, agreed by phone.');
  await tower.button('Close deviation').click();
  await expect(tower.role('link', 'Deviations 1')).toBeVisible();

  await tower.button(/^Delivery refused/).click();
  await comment.fill('Sending it again.');
  const colleague = await carrier.addStaff('operator', 'Rui Teles');
  const refusal = (await carrier.deviations()).find(({ kind }) => kind === 'refused');
  await colleague.call(closeDeviation, { params: refusal, body: { comment: 'Order withdrawn.' } });
  await expect(dialog).toContainText(/Closed by Rui Teles.*Order withdrawn\./);
  await tower.button('Close deviation').click();
  await expect(dialog).toContainText('Someone else closed this first');
  await expect(comment).toHaveValue('Sending it again.');
  await inspectPage(tower, 'deviation-taken');
  await tower.button('Cancel').click();

  await tower.text('Closed').click();
  await tower.field('Kind').click();
  await tower.role('option', 'Expense above the limit').click();
  await tower.page.reload();
  await expect(tower.page.getByRole('row')).toHaveText([
    /Deviation/,
    /R\$640\.00.*ClosedOlívia Ramos/,
  ]);
});
