import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { moveStops } from '@haulnote/contract/planning/stop.route';
import { DEPOT, PLAN_DAY, plannerOf, stopWeighing } from '../support/planner';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

test('A plan is accepted, undone and released by keyboard while colleagues change it', async ({
  server,
  carrier,
  tower,
}) => {
  test.slow();
  const { page } = tower;
  const colleague = plannerOf(server, carrier);
  const van = await carrier.addVehicle('RIO3B19');
  await carrier.admin.call(savePlanSettings, { body: { depot: DEPOT } });
  const ids = await colleague.addStops([1, 2, 3, 4].map(n => stopWeighing(n, 100)));
  const drop = id =>
    carrier.admin.call(moveStops, { body: { stops: [{ id, tripId: null }], to: 'dropped' } });
  const expectDrafted = count => expect.poll(colleague.draftedIds).toHaveLength(count);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  const leaveAndReturn = async () => {
    await tower.role('link', 'Vehicles').dispatchEvent('click');
    await expect(tower.role('heading', 'Vehicles')).toBeVisible();
    await expect(tower.role('group', 'Waiting')).toBeHidden();
    await page.goBack();
    await expect(tower.role('group', 'Waiting')).toBeVisible();
  };

  await tower.visit(`/plan?day=${PLAN_DAY}`);
  await expect(page.getByRole('navigation').getByRole('link').last()).toBeInViewport({ ratio: 1 });
  await tower.button('Suggest trips').press('Enter');
  await page.getByRole('dialog').locator(tower.button('Suggest trips')).press('Enter');
  await expect(tower.text('Every stop fits.')).toBeVisible();
  await drop(ids[0]);
  await colleague.addStops([stopWeighing(5, 50)]);
  await expect(tower.text('1 more stop is waiting. Suggest again to include it.')).toBeVisible();
  await inspectPage(tower, 'plan-overtaken');
  await leaveAndReturn();
  await tower.button('Accept').focus();
  await press('Enter');
  await expectDrafted(3);

  const { vehicles } = await colleague.plan();
  const [loaded, empty] =
    vehicles[0].draft.stops.length > 0 ? [carrier.vehicle, van] : [van, carrier.vehicle];
  await leaveAndReturn();
  await drop(ids[1]);
  await colleague.addStops([stopWeighing(6, 70)]);
  await expect(tower.role('group', 'Waiting')).toContainText('120 kg');
  await press('Control+z');
  await expectDrafted(0);
  await press('Control+Shift+z');
  await expectDrafted(2);

  await tower.role('checkbox', 'Select all').press('Space');
  await press('m');
  await tower.role('menuitem', new RegExp(`^${empty.plate}`)).press('Enter');
  await expectDrafted(4);
  await colleague.change(({ id }) => (id === empty.id ? { startTime: '10:00' } : {}));
  await press('Control+z');
  await expect(tower.text(/so nothing was saved/)).toBeVisible();
  await press('Control+z');
  await expectDrafted(2);
  await press('Control+Shift+z');
  await expect(tower.role('group', loaded.plate)).toContainText('200 kg');

  await expect(tower.button('Release')).toBeEnabled();
  await tower.button('Release').press('Enter');
  await tower.button('Release 2 trips').press('Enter');
  await expect(tower.text('2 trips were released.')).toBeVisible();
});

test('A running trip’s warning goes by where the vehicle is, as the board does', async ({
  carrier,
  tower,
}) => {
  const brasilia = { lat: -15.8, lng: -47.9 };
  await carrier.admin.call(savePlanSettings, { body: { depot: brasilia } });
  const [from, to] = [0, 2].map(hours => new Date(Date.now() + hours * 3_600_000).toISOString());
  const trip = await carrier.addTrip({
    deliveries: [
      stopWeighing(1, 10, { window: { from, to } }),
      stopWeighing(2, 10, { window: { from, to }, lat: -20.5, lng: -42.8 }),
    ],
  });
  await tower.visit(`/trips/${trip.id}`);
  await expect(tower.text(/^2 stops are likely to miss/)).toBeVisible();
  await carrier.driver.start(trip);
  await expect(tower.text('1 stop is likely to miss its window: Customer 2.')).toBeVisible();
});
