import { randomUUID } from 'node:crypto';
import { listChatMessages } from '@haulnote/contract/chat/chat.route';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  markConversationRead,
  sendTowerMessage,
} from '@haulnote/contract/chat/inbox.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { expect, onTestFinished, test } from 'vitest';
import { drawCargoPhoto } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { insertOldMessages, replyTo, sendChat } from '../../../../../test/support/chat';
import { connectSocket } from '../../../../../test/support/socket';
import { serverForSuite } from '../../../../../test/support/suite';
import { startServer } from '../../../server';

const server = await serverForSuite();

const connect = async (account, { url } = server) => {
  const socket = await connectSocket(url, account);
  onTestFinished(() => socket.close());
  return socket;
};

const heardOn = (socket, name) =>
  socket.heard.filter(([event]) => event === name).map(([, payload]) => payload);

const history = (driver, query = {}) => driver.call(listChatMessages, { query });

test('a repeated message is stored once, and its id serves nothing else', async () => {
  const { driver, addDriver } = await createCarrier(server);
  const socket = await connect(driver);
  const first = await sendChat(socket);
  const { id } = first;
  expect(first.message).toMatchObject({ seq: 1, authorRole: 'driver', readAt: null });
  expect(await sendChat(socket, { id })).toEqual(first);

  const reused = { error: { status: 409, code: 'id_reused' } };
  expect(await sendChat(socket, { id, body: 'Other words' })).toMatchObject(reused);
  expect(await sendChat(await connect(await addDriver()), { id })).toMatchObject(reused);
  expect((await history(driver)).messages).toEqual([first.message]);
});

test('a message keeps the time of its tap, unless that lies in the future', async () => {
  const socket = await connect((await createCarrier(server)).driver);
  const sentAt = '2026-03-01T10:00:00.000Z';
  expect((await sendChat(socket, { sentAt })).message.sentAt).toBe(sentAt);
  const { message } = await sendChat(socket, { sentAt: '2999-01-01T00:00:00.000Z' });
  expect(message.sentAt).not.toContain('2999');
});

test('a bad message is refused with its cause, and takes no number', async () => {
  const { driver, admin } = await createCarrier(server);
  const socket = await connect(driver);
  const problemsOf = async fields => (await sendChat(socket, fields)).error.fields;
  expect(await problemsOf({ body: ' \0 ' })).toEqual({ body: 'required' });
  expect(await problemsOf({ body: 'a'.repeat(4001) })).toEqual({ body: 'too_long:4000' });
  expect(await problemsOf({ mediaKey: await admin.upload(await drawCargoPhoto(0)) })).toEqual({
    mediaKey: 'unknown',
  });
  expect((await sendChat(await connect(admin))).error.status).toBe(403);
  expect((await sendChat(socket, { body: 'Ok\0\ud83d' })).message).toMatchObject({
    seq: 1,
    body: 'Ok',
  });
});

test('a reader that follows the cursor misses none of the messages that race past it', async () => {
  const { driver, admin } = await createCarrier(server);
  const socket = await connect(driver);
  let sent;
  Promise.all(
    Array.from({ length: 80 }, (_, index) =>
      index % 2 ? sendChat(socket) : replyTo(admin, driver, 'Go on'),
    ),
  ).then(all => (sent = all));

  const seen = [];
  for (let isLastRound = false; !isLastRound;) {
    isLastRound = Boolean(sent);
    seen.push(...(await history(driver, { since: seen.at(-1)?.seq ?? 0 })).messages);
  }
  expect(seen.map(({ id }) => id).sort()).toEqual(sent.map(({ id }) => id).sort());
  expect(seen.at(-1).seq).toBe(80);
});

test('history pages both ways', async () => {
  const { driver } = await createCarrier(server);
  await insertOldMessages(server.services, [driver.id], 250);
  const page = async query => {
    const { messages, hasMore } = await history(driver, query);
    return [messages[0]?.seq, messages.at(-1)?.seq, hasMore];
  };
  expect(await page({})).toEqual([151, 250, true]);
  expect(await page({ before: 151 })).toEqual([51, 150, true]);
  expect(await page({ before: 101 })).toEqual([1, 100, false]);
  expect(await page({ since: 0 })).toEqual([1, 100, true]);
  expect(await page({ since: 150 })).toEqual([151, 250, false]);
  expect(await page({ since: 2 ** 31 - 1 })).toEqual([undefined, undefined, false]);
  for (const since of ['-1', '1.5', 'yesterday', '9'.repeat(20)])
    expect((await driver.attempt(listChatMessages, { query: { since } })).status).toBe(400);
});

test('read marks only move forward, and never past the last message', async () => {
  const { driver, admin } = await createCarrier(server);
  const socket = await connect(driver);
  for (const body of ['One', 'Two', 'Three']) await sendChat(socket, { body });
  const unreadAfter = async seq => {
    await admin.call(markConversationRead, { params: driver, body: { seq } });
    return (await admin.call(countUnreadMessages)).count;
  };
  expect([await unreadAfter(2), await unreadAfter(1), await unreadAfter(99)]).toEqual([1, 1, 0]);

  await sendChat(socket, { body: 'Four' });
  await replyTo(admin, driver, 'Five');
  socket.emit('chat:read', { seq: 5 });
  await expect
    .poll(() => heardOn(socket, 'chat:read'))
    .toEqual([
      { towerReadSeq: 2, driverReadSeq: 0 },
      { towerReadSeq: 3, driverReadSeq: 0 },
      { towerReadSeq: 3, driverReadSeq: 5 },
    ]);
  const { messages } = await history(driver);
  expect(messages.filter(({ readAt }) => !readAt)).toMatchObject([{ body: 'Four' }]);
  expect(await admin.call(countUnreadMessages)).toEqual({ count: 1 });
});

test('messages reach a driver’s phones on any process, and nobody else’s', async () => {
  const other = await startServer(server.environment);
  onTestFinished(other.stop);
  const { driver, admin, addDriver } = await createCarrier(server);
  const [phone, tablet] = [await connect(driver), await connect(driver, other)];
  const colleague = await connect(await addDriver(), other);
  const { message } = await sendChat(phone);
  await expect.poll(() => heardOn(tablet, 'chat:message')).toEqual([message]);
  // Too long for one PostgreSQL notification.
  const reply = await replyTo(admin, driver, '€'.repeat(4000));

  await expect.poll(() => heardOn(tablet, 'chat:message')).toEqual([message, reply]);
  await expect.poll(() => heardOn(phone, 'chat:message')).toEqual([reply]);
  expect(colleague.heard).toEqual([]);
});

test('an image from the Tower opens for its driver alone', async () => {
  const { driver, admin, addDriver } = await createCarrier(server);
  const colleague = await addDriver();
  const mediaKey = await admin.upload(await drawCargoPhoto(0));
  const statusFor = async reader =>
    (await reader.attempt(getMedia, { params: { storageKey: mediaKey } })).status;
  expect(await statusFor(driver)).toBe(404);

  await replyTo(admin, driver, '', { mediaKey });
  await expect(replyTo(admin, colleague, '', { mediaKey })).rejects.toThrow('400');
  expect([await statusFor(driver), await statusFor(colleague)]).toEqual([200, 404]);

  const page = await admin.upload(Buffer.from('<html></html>'));
  await expect(replyTo(admin, driver, '', { mediaKey: page })).rejects.toThrow('400');
});

test('the inbox puts the newest first, and its search finds drivers not yet written to', async () => {
  const { driver, admin, addDriver } = await createCarrier(server);
  const [silent, newest] = [await addDriver({ name: 'João Brás' }), await addDriver()];
  await sendChat(await connect(driver));
  await replyTo(admin, newest, 'Call us');
  const inbox = async query => (await admin.call(listConversations, { query })).rows;

  expect(await inbox({})).toMatchObject([
    { id: newest.id, unreadCount: 0, lastMessage: { authorRole: 'tower', body: 'Call us' } },
    { id: driver.id, unreadCount: 1, plate: 'RIO2A18' },
  ]);
  expect(await inbox({ show: 'unread' })).toMatchObject([{ id: driver.id }]);
  expect(await inbox({ q: 'bras joao' })).toMatchObject([{ id: silent.id, lastMessage: null }]);
});

test('another company’s Tower can neither read a conversation nor write in it', async () => {
  const [{ driver }, { admin }] = [await createCarrier(server), await createCarrier(server)];
  await sendChat(await connect(driver));
  const body = { id: randomUUID(), body: 'Hello', seq: 1 };
  expect((await admin.attempt(getConversation, { params: driver })).status).toBe(404);
  for (const route of [sendTowerMessage, markConversationRead])
    expect((await admin.attempt(route, { params: driver, body })).status).toBe(404);
  expect((await admin.call(listConversations)).rows).toEqual([]);
  expect(await admin.call(countUnreadMessages)).toEqual({ count: 0 });
});
