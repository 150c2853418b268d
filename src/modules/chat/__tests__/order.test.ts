import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { expect, test } from 'vitest';
import { drawCargoPhoto } from '../../../../dev/demo/pictures';
import { createCarrier } from '../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../test/support/headless-phone';
import { chatItem } from '../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../test/support/suite';
import { ATTEMPTS_BEFORE_FAILED } from '../../../store/outbox/item.rule';

const server = await serverForSuite();

const writeOffline = async () => {
  const { driver } = await createCarrier(server);
  const phone = await openHeadlessPhone(server.url, driver);
  phone.device.online.set(false);
  await phone.save(chatItem('The gate', await phone.photo(await drawCargoPhoto(1))));
  await phone.save(chatItem('It is locked'));
  const arrived = async () =>
    (await driver.call(listChatMessages)).messages.map(({ body }) => body);
  return { phone, arrived };
};

test('a photo and then a text, written offline, arrive in that order', async () => {
  const { phone, arrived } = await writeOffline();
  phone.device.online.set(true);
  await expect.poll(arrived).toEqual(['The gate', 'It is locked']);
});

test('a photo that keeps failing lets later messages pass', async () => {
  const { phone, arrived } = await writeOffline();
  phone.wire = ({ line }, send) => (line === 'POST /media' ? { status: 503, text: '' } : send());
  phone.device.online.set(true);
  await phone.sync();
  expect(await arrived()).toEqual([]);
  for (let tries = 0; tries < ATTEMPTS_BEFORE_FAILED; tries++) await phone.sync();
  await expect.poll(arrived).toEqual(['It is locked']);
});
