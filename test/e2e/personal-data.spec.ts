import { replyTo } from '../support/chat';
import { makePack } from '../support/packs';
import { findersOf } from './support/finders';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';

const opensNotice = async ({ page }, link) => {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), link.click()]);
  const notice = findersOf(tab);
  await expect(notice.text('dpo@serramar.example')).toBeVisible();
  return notice;
};

test('A receiver asks for her data and then to be erased, and the notice says whom to ask', async ({
  server,
  carrier,
  phone,
  tower,
  newTower,
}) => {
  test.slow();
  const { admin, driver, companyId } = carrier;
  const trip = await carrier.addTrip();
  const [hers, namesakes] = trip.deliveries;
  await driver.start(trip);
  await driver.deliver(hers, {
    receiverDoc: '48.291.736-5',
    acceptancePhone: '+5521997314682',
    photos: 1,
  });
  await driver.deliver(namesakes);
  await replyTo(admin, driver, 'Ring her on 99731-4682');
  await makePack(admin);
  await server.services.pool.query(
    `update media set received_at = now() - interval '2 years' where company_id = $1`,
    [companyId],
  );

  await tower.visit('/settings/personal-data');
  await expect(tower.text('Kept with no time limit')).toBeVisible();
  await inspectPage(tower, 'personal-data');
  await tower.button('Edit notice').click();
  await tower.field('Whom to ask about personal data').fill('dpo@serramar.example');
  await inspectPage(tower, 'privacy-notice-edit');
  await tower.button('Save').click();
  await tower.button('Set a time').click();
  await tower.field('Keep pictures for').click();
  await tower.role('option', '1 year').click();
  await expect(tower.button('Save and remove 3 pictures')).toBeVisible();
  await inspectPage(tower, 'picture-time');
  await tower.field('Keep pictures for').click();
  await tower.role('option', '3 years').click();
  await tower.button('Save').click();
  await expect(tower.text('Removed after 3 years')).toBeVisible();
  await expect(tower.text('The default wording')).toBeVisible();

  const stranger = await newTower(null);
  await stranger.visit('/');
  await expect(stranger.role('link', 'Privacy notice')).toHaveAttribute(
    'href',
    '/privacy?language=en',
  );
  await inspectPage(stranger, 'privacy-tower-sign-in');
  await expect(phone.role('link', 'Privacy notice')).toBeVisible();
  await inspectPhoneScreen(phone, 'privacy-sign-in');
  await phone.signIn(driver);
  await phone.openTrip(trip);
  await phone.button(/Customer 1/).click();
  await expect(phone.role('img', 'Signature').first()).toBeAttached();

  await tower.field('Name, document, phone or e-mail').fill('ana conceicao');
  await tower.button('Find').click();
  await expect(tower.button('Erase')).toHaveCount(2);
  await inspectPage(tower, 'people-found');
  const row = tower.role('row', /48\.291/);
  const [download] = await Promise.all([
    tower.page.waitForEvent('download'),
    row.getByRole('button', { name: 'Export' }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^personal-data-\w{8}\.zip$/);
  await row.getByRole('button', { name: 'Erase' }).click();
  await tower.button('Erase for good').click();
  await expect(tower.text('Tick this to go on')).toBeVisible();
  await tower.field('I understand that this cannot be undone').check();
  await inspectPage(tower, 'erase-warning');
  await tower.button('Erase for good').click();
  await expect(tower.text(/^Erased\. The audit trail lists this/)).toBeVisible();
  await expect(tower.button('Erase')).toHaveCount(1);
  await inspectPage(tower, 'erased');

  await expect(phone.text('Picture removed')).toHaveCount(2);
  await phone.text('Picture removed').last().scrollIntoViewIfNeeded();
  await inspectPhoneScreen(phone, 'erased-note');

  await tower.field('Name, document, phone or e-mail').fill('davi');
  await tower.button('Find').click();
  await tower
    .role('row', /Davi Moreira/)
    .getByRole('button', { name: 'Erase' })
    .click();
  await expect(tower.text(/^This driver has a trip/)).toBeVisible();
  await inspectPage(tower, 'erase-blocked');

  await tower.visit(`/deliveries/${hers.id}`);
  await expect(tower.text('Picture removed')).toHaveCount(2);
  await inspectPage(tower, 'erased-proof');
  await tower.visit('/invoices/packs');
  await expect(tower.text(/^Removed on/)).toBeVisible();
  await inspectPage(tower, 'erased-pack');
  await tower.visit('/audit');
  await expect(tower.text(/^Erased a person’s data/)).toBeVisible();
  await inspectPage(tower, 'erased-audit');

  await phone.restart();
  await phone.button(/^Chat/).click();
  await expect(phone.text('Ring her on [erased]')).toBeVisible();
  await phone.back();
  await phone.button('Profile').click();
  await phone.text('Privacy notice').scrollIntoViewIfNeeded();
  await inspectPhoneScreen(phone, 'privacy-profile');
  const notice = await opensNotice(phone, phone.text('Privacy notice'));
  await expect(notice.text(/removed after 3 years\.$/)).toBeVisible();
  await inspectPhoneScreen(notice, 'privacy-notice');
});
