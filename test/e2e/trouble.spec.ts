import { reportSync } from '@haulnote/contract/auth/auth.route';
import { watchTiming } from '../../server/src/modules/arrivals/timing-watch.service';
import { watchSilence } from '../../server/src/modules/locations/silence.service';
import { letMinutesPass, minutesFromNow, pointAt, report } from '../support/points';
import { plannedStop } from '../support/records';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import { countTaps, onTheRoad } from './support/on-the-road';

/** Every sound and notification from any tab of this browser. */
const listenForAlarms = async ({ page }) => {
  const alarms = [];
  await page.context().exposeFunction('onAlarm', alarm => alarms.push(alarm));
  await page.context().addInitScript(() => {
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        window.onAlarm(`${title}: ${body}`);
      }
    };
    window.OscillatorNode = class extends OscillatorNode {
      start() {
        this.addEventListener('ended', () => window.onAlarm('sound'));
        super.start();
      }
    };
  });
  return () => alarms.toSorted();
};

test('Trouble comes first', async ({ server, carrier, phone, tower }) => {
  const setOut = async (code, stop, minutesAgo, point) => {
    const { id: vehicleId } = await carrier.addVehicle(`MAR${code.replace('-', '')}`);
    const driver = await carrier.addDriver({ name: `Driver ${code}`, defaultVehicleId: vehicleId });
    const trip = await carrier.addTrip({
      code,
      vehicleId,
      driverId: driver.id,
      deliveries: [stop],
    });
    await driver.start(trip);
    await driver.call(reportSync, { body: { pendingCount: 0, failedCount: 0 } });
    await report(driver, trip, pointAt(0, point));
    await letMinutesPass(server, trip, minutesAgo);
    return { driver, trip };
  };

  await onTheRoad(carrier, phone);
  const aurora = { ...plannedStop(3), customer: { ...plannedStop(3).customer, name: 'Aurora' } };
  const queue = await setOut('Q-1', aurora, 200);
  await queue.driver.tap(queue.trip.deliveries[0], { at: minutesFromNow(-160.5) });
  await report(queue.driver, queue.trip, pointAt(0, { lat: aurora.lat, lng: aurora.lng }));
  const window = { from: minutesFromNow(-60), to: minutesFromNow(20) };
  await setOut('L-1', { ...plannedStop(4), lat: -22.3, window }, 0);
  const others = [];
  for (let n = 1; n <= 57; n++)
    others.push(
      await setOut(`N-${n}`, plannedStop(n + 4), n <= 54 ? 45 : 5, { beforeNavigation: true }),
    );
  await watchSilence(server.services);
  await watchTiming(server.services);

  const alarms = await listenForAlarms(tower);
  const list = await tower.openTab();
  await Promise.all([tower.visit('/'), list.visit('/deviations?severity=low')]);
  for (const tab of [tower, list]) await tab.button(/^Turn on notifications/).click();

  await phone.set({ isOffline: true });
  const taps = await countTaps(phone);
  await phone.button('Report a problem').click();
  await expect(phone.button('Closed road')).toBeInViewport();
  await inspectPhoneScreen(phone, 'problem-sheet');
  await phone.button('Breakdown').click();
  await expect(phone.text(/^Breakdown: not sent yet/)).toBeVisible();
  expect(await taps()).toBe(2);
  await inspectPhoneScreen(phone, 'problem-unsent');
  await phone.set({ isOffline: false });
  await expect(phone.text('Breakdown: the Tower has your report.')).toBeVisible();

  await expect(tower.role('group', 'Trips in progress')).toContainText('60');
  const rows = tower.page.locator('tbody tr');
  await expect(rows.nth(0)).toHaveText(/^T-1.*Breakdown1 open/);
  await expect(rows.nth(1)).toHaveText(
    /^L-1.*To Customer 4Rough guess.*late.*Will miss its window/,
  );
  await expect(rows.nth(2)).toHaveText(/^Q-1.*At Aurora, 2 h 4\d min.*Long wait at a stop/);
  await expect(tower.role('link', 'Deviations 3')).toBeVisible();
  await expect(list.button('1 urgent')).toBeVisible();
  await inspectPage(tower, 'board-trouble');
  await expect.soft(rows.nth(2)).toBeInViewport({ ratio: 0.9 });
  await tower.button('1 urgent').click();
  await expect(tower.button('Recorded here')).toBeVisible();
  await inspectPage(tower, 'deviation-problem');

  await phone.button('It’s over').click();
  await expect(tower.text(/^Closed by itself/)).toBeVisible();
  await expect(phone.text(/^Breakdown/)).toBeHidden();

  await report(others[0].driver, others[0].trip, pointAt(0));
  await watchSilence(server.services);
  await list.role('checkbox', 'Select all on this page').check();
  await list.button('Close 50 deviations').click();
  await inspectPage(list, 'deviations-close-many');
  await list.page.getByRole('dialog').locator(list.button('Close 50 deviations')).click();
  await expect(list.page.locator('tbody tr')).toHaveCount(3);
  await inspectPage(list, 'deviations-low');
  await expect.poll(alarms).toEqual(['Breakdown: T-1 · Davi Moreira', 'sound']);
});

test('Ages go by the server’s clock, and a phone that is long silent does not read “All sent”', async ({
  server,
  carrier,
  tower,
}) => {
  const { driver } = carrier;
  const trip = await carrier.addTrip();
  await driver.start(trip);
  await report(driver, trip, pointAt(0));
  const sync = () => driver.call(reportSync, { body: { pendingCount: 0, failedCount: 0 } });
  await sync();
  await server.services.db
    .updateTable('syncReports')
    .set({ reportedAt: minutesFromNow(-301) })
    .where('driverId', '=', driver.id)
    .execute();

  await tower.page.clock.setSystemTime(minutesFromNow(60));
  await tower.visit('/');
  await expect(tower.role('row', /T-1/)).toHaveText(/Just nowNo sync for 5 h/);
  await expect(tower.text('All sent')).toBeHidden();
  await sync();
  await expect(tower.text('All sent')).toBeVisible();
});
