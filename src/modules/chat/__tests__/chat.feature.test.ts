import { randomUUID } from 'node:crypto';
import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import { markConversationRead } from '@haulnote/contract/chat/inbox.route';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCarrier } from '../../../../test/support/carrier';
import { insertOldMessages, replyTo } from '../../../../test/support/chat';
import { createFakeDevice } from '../../../../test/support/fake-device';
import { serverForSuite } from '../../../../test/support/suite';
import { createSession } from '../../../session/session.service';
import { chatFeature } from '../chat.feature';
import { shownMessagesOf } from '../shown-messages.rule';
import { selectUnread } from '../store/chat.selector';
import { conversationSeen, MESSAGES_KEPT } from '../store/chat.slice';

const server = await serverForSuite();
const { services } = server;

const signIn = async () => {
  const carrier = await createCarrier(server);
  const device = createFakeDevice(server.url);
  const show = vi.spyOn(device.notifications, 'show');
  const session = createSession({ device, features: [chatFeature] });
  await session.signIn({ email: carrier.driver.email, password: carrier.driver.password });
  onTestFinished(session.signOut);
  const { workspace } = session.getState();
  const state = workspace.store.getState;
  await expect.poll(() => state().chat.isFetched).toBe(true);
  return {
    ...carrier,
    ...workspace,
    session,
    device,
    state,
    shownMessages: () => shownMessagesOf(state().chat.messages, state().chat, state().outbox.items),
    notified: () => show.mock.calls.map(([{ body }]) => body),
    reply: body => replyTo(carrier.admin, carrier.driver, body),
    push: message => Promise.all([...device.system.pushListeners].map(wake => wake(message))),
    write: body =>
      workspace.outbox.save([
        {
          id: randomUUID(),
          kind: 'chat_message',
          trip: null,
          payload: { body, sentAt: new Date().toISOString() },
        },
      ]),
  };
};

test('a message shows exactly once at every moment between queued and read', async () => {
  const { admin, driver, device, store, state, shownMessages, write } = await signIn();
  device.online.set(false);
  await write('Arrived at dock');
  const stages = [];
  const note = () => {
    const stage = String(shownMessages().map(({ tick }) => tick));
    if (stage !== stages.at(-1)) stages.push(stage);
  };
  note();
  store.subscribe(note);

  device.online.set(true);
  await expect.poll(() => state().outbox.items).toEqual([]);
  await admin.call(markConversationRead, { params: driver, body: { seq: 1 } });
  await expect.poll(() => stages).toEqual(['queued', 'delivered', 'read']);
});

test('a reply notifies once, only in the background, until it is read or the driver signs out', async () => {
  const { device, store, session, shownMessages, notified, reply, push } = await signIn();
  await reply('Seen at once');
  await expect.poll(shownMessages).toHaveLength(1);
  device.foreground.set(false);
  const message = await reply('Go to gate 4');
  await expect.poll(notified).toEqual(['Go to gate 4']);
  await push(message);
  await push(null);
  expect(notified()).toEqual(['Go to gate 4']);

  store.dispatch(conversationSeen());
  expect(device.system.notifications.size).toBe(0);
  await reply('Private');
  await expect.poll(() => device.system.notifications.size).toBe(1);
  await session.signOut();
  expect(device.system.notifications.size).toBe(0);
});

test('a wake-up has fetched and notified by the time it settles, with no socket', async () => {
  const { device, socket, notified, reply, push } = await signIn();
  device.foreground.set(false);
  vi.spyOn(socket.disconnect(), 'connect').mockReturnValue(socket);
  await reply('Call us');
  await push(null);
  expect(notified()).toEqual(['Call us']);
});

test('a sync fetches history only after a fetch has failed', async () => {
  const { api, sync, device } = await signIn();
  const call = vi.spyOn(api, 'call');
  const fetches = () => call.mock.calls.filter(([route]) => route === listChatMessages).length;
  await sync.now();
  expect(fetches()).toBe(0);

  call.mockRejectedValueOnce(new Error('No answer'));
  const [wakeChat] = device.system.pushListeners;
  await wakeChat(null);
  await sync.now();
  await sync.now();
  expect(fetches()).toBe(2);
});

test('what was read offline is reported after reconnecting, and what was missed is unread', async () => {
  const { driver, device, store, state, shownMessages, reply } = await signIn();
  await reply('One');
  await expect.poll(shownMessages).toHaveLength(1);
  device.online.set(false);
  store.dispatch(conversationSeen());
  await reply('Two');
  device.online.set(true);
  await expect.poll(async () => (await driver.call(listChatMessages)).driverReadSeq).toBe(1);
  expect(selectUnread(state())).toMatchObject([{ body: 'Two' }]);
});

test('a gap before a live message is filled, and the stored history stays bounded', async () => {
  const { driver, state, reply } = await signIn();
  const seqs = () => state().chat.messages.map(({ seq }) => seq);
  await insertOldMessages(services, [driver.id], 500);
  await reply('Live');
  await expect.poll(seqs).toEqual(Array.from({ length: 100 }, (_, index) => 402 + index));

  await Promise.all(Array.from({ length: 110 }, () => reply('More')));
  await expect
    .poll(seqs)
    .toEqual(Array.from({ length: MESSAGES_KEPT }, (_, index) => 612 - MESSAGES_KEPT + index));
});

test('after the server is restored from a backup, a message under an old number is still news', async () => {
  const { driver, device, store, state, shownMessages, reply } = await signIn();
  await reply('Lost in the restore');
  await expect.poll(shownMessages).toHaveLength(1);
  device.online.set(false);
  store.dispatch(conversationSeen());
  await services.db.deleteFrom('chatMessages').where('conversationId', '=', driver.id).execute();
  await services.db.deleteFrom('conversations').where('id', '=', driver.id).execute();
  await reply('After the restore');

  device.online.set(true);
  await expect.poll(() => selectUnread(state())).toMatchObject([{ body: 'After the restore' }]);
  expect(shownMessages()).toHaveLength(1);
  expect((await driver.call(listChatMessages)).driverReadSeq).toBe(0);
});
