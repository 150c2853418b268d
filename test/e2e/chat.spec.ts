import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { drawCargoPhoto } from '../../dev/demo/pictures';
import { insertOldMessages, replyTo } from '../support/chat';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';

const widthOf = image => image.evaluate(({ naturalWidth }) => naturalWidth);

test('Acceptance 9: an offline message is queued, then delivered, and the reply notifies', async ({
  carrier,
  phone,
  tower,
}) => {
  await tower.visit('/chat');
  await expect(tower.text('No conversations yet')).toBeVisible();
  await phone.signIn(carrier.driver);
  await phone.button('Chat').click();
  await expect(phone.text('No messages yet')).toBeVisible();

  await phone.set({ isOffline: true });
  await phone.field('Message').fill('Arrived at dock');
  await phone.button('Send').click();
  await expect(phone.text('Queued')).toBeVisible();
  await phone.expectPending(1);
  await phone.set({ isOffline: false });
  await expect(phone.text('Delivered')).toBeVisible();

  await expect(tower.role('link', 'Chat 1 unread')).toBeVisible();
  await tower.role('link', /^Davi Moreira.*Arrived at dock/).click();
  await expect(phone.text('Read')).toBeVisible();
  await expect(phone.text('Arrived at dock')).toHaveCount(1);
  await expect(tower.role('link', 'Chat')).toBeVisible();

  await phone.set({ isInBackground: true });
  await tower.field('Message').fill('Go to gate 4');
  await tower.page.keyboard.press('Enter');
  await expect
    .poll(async () => (await phone.system()).shown)
    .toMatchObject([{ title: 'Control Tower', body: 'Go to gate 4' }]);
  await expect(tower.text('Sent')).toBeVisible();

  await phone.set({ isInBackground: false });
  await expect(phone.text('Go to gate 4')).toBeVisible();
  await expect(tower.text('Read')).toBeVisible();
  expect((await phone.system()).shown).toEqual([]);
});

test('Photos cross both ways, drafts are kept and earlier messages come on demand', async ({
  carrier,
  server,
  newPhone,
  tower,
}) => {
  const { driver, admin } = carrier;
  await insertOldMessages(server.services, [driver.id], 103);
  await replyTo(admin, await carrier.addDriver({ name: 'Íris Vasconcelos de Albuquerque' }), 'Ok');
  const phone = await newPhone({ locale: 'pt-BR', switches: { notifications: 'blocked' } });
  await phone.signIn(driver);

  await tower.visit('/chat');
  await tower.field('Write to a driver…').fill('davi');
  await tower.role('option', /^Davi Moreira/).click();
  const attach = buffer =>
    tower.page
      .locator('input[type=file]')
      .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await attach(Buffer.from('not a picture'));
  await expect(tower.text(/^This file is not an image/)).toBeVisible();
  await attach(await drawCargoPhoto(2));
  await tower.field('Message').fill('Use a entrada <b>lateral</b>');
  await tower.role('link', /^Íris/).click();
  await expect(tower.field('Message')).toBeEmpty();
  await tower.role('link', /^Davi/).click();
  await tower.button('Send').click();

  await phone.button('Chat, não lidas: 1').click();
  await expect(phone.text('Use a entrada <b>lateral</b>')).toBeVisible();
  await expect.poll(() => widthOf(phone.button('Foto').locator('img'))).toBeGreaterThan(300);
  await inspectPhoneScreen(phone, 'chat');

  await phone.field('Mensagem').fill('A entrada lateral está fechada, veja a foto');
  await phone.addPhotos(1);
  await expect(phone.button('Remover foto')).toBeVisible();
  await phone.set({ isOffline: true, camera: 'blocked' });
  await inspectPhoneScreen(phone, 'chat-draft');
  await phone.restart();
  await phone.button('Chat').click();
  await expect(phone.button('Tirar foto')).toBeHidden();
  await phone.set({ isStorageFull: true });
  await phone.button('Enviar').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.set({ isStorageFull: false });
  await phone.button('Enviar').click();
  await expect(phone.field('Mensagem')).toBeEmpty();
  await inspectPhoneScreen(phone, 'chat-queued');

  await phone.page.route(
    '**/media',
    route => route.fulfill({ status: 413, json: { code: 'too_large', message: '' } }),
    { times: 1 },
  );
  await phone.set({ isOffline: false });
  await expect(phone.text('Não enviada')).toBeVisible();
  await inspectPhoneScreen(phone, 'chat-failed');
  await phone.button(/^Tentar/).click();
  const fromDriver = tower.role('article', 'Davi Moreira');
  await expect(fromDriver).toContainText('A entrada lateral está fechada');
  await expect.poll(() => widthOf(fromDriver.getByAltText('Photo'))).toBeGreaterThan(300);
  await inspectPage(tower, 'tower-chat');

  await tower.button('Show earlier messages').click();
  await expect(tower.page.getByRole('article')).toHaveCount(105);
  await expect(tower.button('Show earlier messages')).toBeHidden();

  const scrollUpTo = target =>
    expect(async () => {
      await phone.page.getByLabel('Mensagens').evaluate(list => (list.scrollTop += 9999));
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  await scrollUpTo(phone.text(/^Old [45]$/).first());
  await phone.button('Ver mensagens anteriores').click();
  await scrollUpTo(phone.text('Old 1'));
});

test('A message stays unread until it is scrolled into view, on both sides', async ({
  carrier,
  server,
  phone,
  tower,
}) => {
  const { driver, admin } = carrier;
  await insertOldMessages(server.services, [driver.id], 30);
  await phone.signIn(driver);
  await phone.button('Chat').click();
  await tower.visit(`/chat/${driver.id}`);
  const scroll = (list, top) => list.evaluate((element, to) => (element.scrollTop = to), top);
  const [towerList, phoneList] = [tower.role('log', 'Messages'), phone.page.getByLabel('Messages')];
  const marks = () => driver.call(listChatMessages);

  await scroll(towerList, -600);
  await phone.field('Message').fill('The dock is closed');
  await phone.button('Send').click();
  await expect(tower.role('link', 'Chat 1 unread')).toBeVisible();
  await scroll(phoneList, 400);
  await inspectPage(tower, 'tower-chat-scrolled-up');
  await replyTo(admin, driver, 'Wait there');
  await expect(phone.page.getByText('Wait there')).toBeAttached();
  await expect(towerList).toContainText('Wait there');
  expect(await marks()).toMatchObject({ towerReadSeq: 30, driverReadSeq: 30 });

  await Promise.all([scroll(towerList, 0), scroll(phoneList, 0)]);
  await expect.poll(marks).toMatchObject({ towerReadSeq: 32, driverReadSeq: 32 });
});

test('Replies queue behind one that is sending, and a broadcast that is tried again arrives once', async ({
  carrier,
  tower,
}) => {
  const { driver } = carrier;
  await driver.start(await carrier.addTrip());
  await tower.visit(`/chat/${driver.id}`);
  let hold;
  const held = new Promise(resolve => (hold = resolve));
  await tower.page.route('**/messages', hold, { times: 1 });
  for (const words of ['One', 'Two', 'Three']) {
    await tower.field('Message').fill(words);
    await tower.page.keyboard.press('Enter');
  }
  await expect(tower.role('article', 'Queued')).toHaveCount(3);
  await (await held).abort();
  await expect(tower.text(/^Not sent/)).toBeVisible();
  await inspectPage(tower, 'tower-chat-queue');
  await tower.button('Try again').click();
  await expect(tower.text('Sent')).toHaveCount(3);

  const loseAnswer = route => route.fetch().then(() => route.abort());
  await tower.page.route('**/broadcasts', loseAnswer, { times: 1 });
  await tower.button('Write to all on the road').click();
  await tower.field('Message to all').fill('The bridge is closed');
  await tower.button('Send to all').click();
  await expect(tower.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await inspectPage(tower, 'tower-broadcast');
  await tower.button('Send to all').click();
  await expect(tower.text('Sent to 1 driver')).toBeVisible();
  const { messages } = await driver.call(listChatMessages);
  expect(messages.map(({ body }) => body)).toEqual(['One', 'Two', 'Three', 'The bridge is closed']);
});
