import { startLocalGateway } from '../../dev/sms-gateway';
import { expireLinks, linkIn, PUBLIC_URL } from '../support/acceptance';
import { findersOf } from './support/finders';
import { test as base, expect } from './support/fixtures';
import { inspectPhoneScreen } from './support/inspect';

const test = base.extend({
  // Other `serverSettings` would cost a second worker, with its own server and browser.
  gateway: async ({ server: { services } }, provide) => {
    const gateway = await startLocalGateway();
    Object.assign(services.environment, { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL });
    await provide(gateway);
    Object.assign(services.environment, { SMS_GATEWAY_URL: '', PUBLIC_URL: '' });
    gateway.stop();
  },
});

test.use({ viewport: { width: 360, height: 640 } });

/** Records an unsigned delivery that asks for acceptance, and opens its stop. */
const deliverByMessage = async ({ addTrip, driver }, phone) => {
  const trip = await addTrip();
  await driver.start(trip);
  await phone.signIn(driver);
  await phone.role('tab', /^In progress/).click();
  await phone.openTrip(trip);
  await phone.button('Record delivery').click();
  await phone.text('Request acceptance by message').click();
  await phone.field(/mobile/i).fill('(21) 98765-4321');
  await phone.button('Save').click();
  await phone.button(/Customer 1/).click();
  return trip;
};

test('Acceptance 5: the receiver accepts by message, and the note shows it with its time', async ({
  carrier,
  phone,
  gateway,
  server,
  page,
}) => {
  await deliverByMessage(carrier, phone);
  await expect(phone.text('Pending — link sent')).toBeVisible();
  expect(gateway.sent).toMatchObject([{ to: '+5521987654321' }]);

  const receiver = findersOf(page);
  await page.goto(linkIn(gateway.sent[0], server));
  for (const words of ['Transportes Serra Mar', 'Invoice 1001', '2.5 KG'])
    await expect(receiver.text(words)).toBeVisible();
  await inspectPhoneScreen(receiver, 'receiver-open');
  await receiver.button('Accept').click();
  await expect(receiver.text('Delivery accepted')).toBeVisible();
  await inspectPhoneScreen(receiver, 'receiver-accepted');
  await expect(phone.text(/^Accepted · \w+ \d+, \d+:\d\d/)).toBeVisible();
});

test('An expired link asks for a resend, and the new link can be declined', async ({
  carrier,
  phone,
  gateway,
  server,
  page,
}) => {
  await deliverByMessage(carrier, phone);
  await expect(phone.text('Pending — link sent')).toBeVisible();
  await expireLinks(server, carrier);
  await expect(phone.text('Expired — resend')).toBeVisible();
  const receiver = findersOf(page);
  await page.goto(linkIn(gateway.sent[0], server));
  await expect(receiver.text('This link has expired')).toBeVisible();
  await inspectPhoneScreen(receiver, 'receiver-expired');

  await phone.button(/^Resend/).click();
  await phone.button(/^Send/).click();
  await expect(phone.text('Pending — link sent')).toBeVisible();
  await page.goto(linkIn(gateway.sent[1], server));
  await receiver.button('Decline').click();
  await expect(receiver.text('Delivery declined')).toBeVisible();
  await expect(phone.text(/^Declined · /)).toBeVisible();
});

test('With no gateway the app says so, and never claims that a link was sent', async ({
  carrier,
  phone,
}) => {
  await deliverByMessage(carrier, phone);
  await expect(phone.text('Not sent — messaging is not set up')).toBeVisible();
});
