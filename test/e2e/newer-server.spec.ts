import { VERSION_HEADERS } from '@haulnote/contract/core/version';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';

const LATER = 'added_later';

const alterReplies = ({ page }, url, alter) =>
  page.route(url, async route => {
    const json = await (await route.fetch()).json();
    alter(json);
    await route.fulfill({ json });
  });

test('The app carries on with a server that knows more states, and says when one must be updated', async ({
  carrier,
  phone,
  tower,
}) => {
  const { driver } = carrier;
  const [trip, held] = [await carrier.addTrip({ stops: 3 }), await carrier.addTrip()];
  await driver.start(trip);
  await driver.deliver(trip.deliveries[1], { photos: 1, acceptancePhone: '+5521998760001' });
  await driver.note(trip.deliveries[2], { outcome: 'attempted' });
  await driver.log(trip);
  await driver.spend(trip);

  await alterReplies(phone, '**/me', ({ company }) => (company.drivingRules = LATER));
  await alterReplies(phone, /\/trip-list/, ({ details }) => {
    for (const { item } of details?.items ?? []) if (item.id === held.id) item.status = LATER;
  });
  await alterReplies(phone, `**/trips/${held.id}`, reply => (reply.status = LATER));
  await alterReplies(phone, '**/delivery-notes', receipt => (receipt.flag = LATER));
  await alterReplies(phone, `**/trips/${trip.id}`, ({ deliveries, journeyEvents, expenses }) => {
    deliveries[0].status = LATER;
    Object.assign(deliveries[1].notes[0], { flag: LATER, acceptanceStatus: LATER });
    deliveries[2].notes[0].outcome = LATER;
    journeyEvents[0].type = LATER;
    Object.assign(expenses[0], { category: LATER, paidBy: LATER, reviewStatus: LATER });
  });
  await alterReplies(phone, /\/logbook\/changes/, ({ changes }) => {
    changes.events.items[0].item.type = LATER;
  });
  const expectText = text => expect(phone.text(text).first()).toBeVisible();
  const goBack = () => phone.button('Back').click();

  await phone.signIn(driver);
  await phone.openTrip(trip);
  await phone.button(/Customer 1/).click();
  await inspectPage(phone, 'phone-unknown-stop');
  await expectText('Update to see');
  await expect(phone.button('Record delivery')).toHaveCount(0);
  await goBack();
  await phone.button(/Customer 2/).click();
  await expectText('Kept as evidence only. Update the app to see why.');
  await expectText('Update the app to see where this stands');
  await goBack();
  await phone.button(/^Journey/).click();
  await expectText('Other event');
  await goBack();
  await phone.button(/^Expenses/).click();
  await expectText(/Update to see who paid/);
  await inspectPage(phone, 'phone-unknown-expense');
  await phone.button(/^Trip settlement/).click();
  await expectText('Update the app to see this trip’s balance.');
  await goBack();
  await goBack();

  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.button('Save').click();
  await expect
    .poll(async () => (await carrier.readTrip(trip)).deliveries[2].status)
    .toBe('delivered');
  await phone.expectPending(0);

  await goBack();
  await phone.role('tab', /Available/).click();
  await phone.openTrip(held);
  await expectText('Update to see');
  await expect(phone.button('Start trip')).toHaveCount(0);

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.page.route('**/me', route =>
    route.continue({
      headers: { ...route.request().headers(), [VERSION_HEADERS.leastServerApi]: '99' },
    }),
  );
  await phone.restart();
  await expectText(/^Ask the Control Tower to update the server/);
  await inspectPage(phone, 'phone-server-too-old');

  await tower.visit('/drivers');
  await expect(tower.text(/^App \d+\.\d+\.\d+$/)).toBeVisible();
  await inspectPage(tower, 'tower-app-version');
});
