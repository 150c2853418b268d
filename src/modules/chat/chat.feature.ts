import {
  CHAT_EVENTS,
  type ChatAck,
  ChatMessage,
  ReadMarks,
} from '@haulnote/contract/chat/chat.schema';
import { coalesced, ignore } from '../../core/async.util';
import type { PushMessage } from '../../core/device.interface';
import { readKnown } from '../../core/known-values';
import type { Feature } from '../../session/workspace';
import { onErasure } from '../catalog';
import { createNotifier } from './notifier.service';
import { fetchMissed } from './repositories/history.repository';
import { selectUnread } from './store/chat.selector';
import {
  historyFetched,
  historyOutdated,
  lastInSequence,
  marksMoved,
  messageArrived,
} from './store/chat.slice';

/** Keeps the conversation and its read marks in step with the server. The outbox does the sending. */
export const chatFeature: Feature = ({ api, socket, store, sync, device }) => {
  const notifier = createNotifier(device);
  const chat = () => store.getState().chat;
  const isHeld = ({ id }: PushMessage): boolean => chat().messages.some(held => held.id === id);
  let unread = selectUnread(store.getState());
  /** The read mark that the server has. Null until a fetch on this connection has told it. */
  let reportedSeq: number | null = null;
  let hasFetchFailed = false;
  let isStopped = false;

  const announceUnread = (arrived: ChatMessage[]): Promise<unknown> =>
    Promise.all(arrived.filter(message => unread.includes(message)).map(notifier.announce));

  const reportRead = (): void => {
    const seq = chat().driverReadSeq;
    if (!socket.connected || reportedSeq === null || seq <= reportedSeq) return;
    reportedSeq = seq;
    socket.emit(CHAT_EVENTS.read, { seq });
  };

  const catchUp = coalesced(async () => {
    if (isStopped) return;
    const history = await fetchMissed(api, chat()).catch(() => null);
    hasFetchFailed = !history;
    if (!history || isStopped) return;
    const missed = history.messages.filter(message => !isHeld(message));
    reportedSeq = history.driverReadSeq;
    store.dispatch(historyFetched(history));
    await announceUnread(missed);
  });

  // No timer or render stands between the event and the notification: in the background both may be paused.
  const receive = (payload: unknown): void => {
    const message = readKnown(ChatMessage, payload);
    if (!message || isHeld(message)) return;
    store.dispatch(messageArrived(message));
    announceUnread([message]);
    if (!chat().isFetched || lastInSequence(chat().messages) !== message) catchUp();
  };

  const receiveMarks = (payload: unknown): void => {
    const marks = readKnown(ReadMarks, payload);
    if (marks) store.dispatch(marksMoved(marks));
  };

  const receivePush = async (pushed: PushMessage | null): Promise<void> => {
    if (pushed && !isHeld(pushed)) await notifier.announce(pushed);
    await catchUp();
  };

  const followStore = (): void => {
    const before = unread;
    unread = selectUnread(store.getState());
    if (before !== unread) {
      before
        .filter(({ id }) => !unread.some(message => message.id === id))
        .forEach(({ id }) => notifier.withdraw(id));
    }
    reportRead();
  };

  socket
    .on('connect', catchUp)
    .on('disconnect', () => (reportedSeq = null))
    .on(CHAT_EVENTS.message, receive)
    // This runs before the outbox hears the same event, so the history has a message before the outbox lets it go.
    .on(CHAT_EVENTS.ack, ({ message }: ChatAck) => message && receive(message))
    .on(CHAT_EVENTS.read, receiveMarks);
  device.push.register().catch(ignore);
  const stops = [
    device.push.onMessage(receivePush),
    store.subscribe(followStore),
    onErasure(store, () => {
      store.dispatch(historyOutdated());
      catchUp();
    }),
    // A working socket brings everything, so an ordinary sync costs the server no history query.
    sync.onRun(async () => (hasFetchFailed ? catchUp() : undefined)),
    // A socket that died while the app was suspended still looks connected for a while.
    device.foreground.subscribe(isForeground => isForeground && socket.connected && catchUp()),
  ];

  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
    // The next driver on this phone must not read them.
    unread.forEach(({ id }) => notifier.withdraw(id));
    notifier.withdrawAll();
  };
};
