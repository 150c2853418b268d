import { randomUUID } from 'node:crypto';
import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { sendBroadcast } from '@haulnote/contract/chat/inbox.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { replyTo } from '../../../../../test/support/chat';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test('a broadcast reaches each of the company’s drivers on the road once, however often it is sent', async () => {
  const { admin, driver, addDriver, addTrip } = await createCarrier(server);
  const other = await createCarrier(server);
  const [colleague, atHome] = [await addDriver(), await addDriver()];
  const setOut = async who => who.start(await addTrip({ driverId: who.id }));
  await setOut(driver);
  await setOut(colleague);
  await other.driver.start(await other.addTrip());
  await replyTo(admin, driver, 'Good morning');

  const body = { id: randomUUID(), body: 'The bridge is closed' };
  const send = () => admin.call(sendBroadcast, { body });
  expect(await Promise.all([send(), send()])).toEqual([{ driverCount: 2 }, { driverCount: 2 }]);
  await setOut(atHome);
  expect(await send()).toEqual({ driverCount: 2 });

  const read = async who =>
    (await who.call(listChatMessages)).messages.map(message => `${message.seq} ${message.body}`);
  expect(await Promise.all([driver, colleague, atHome, other.driver].map(read))).toEqual([
    ['1 Good morning', '2 The bridge is closed'],
    ['1 The bridge is closed'],
    [],
    [],
  ]);
});
