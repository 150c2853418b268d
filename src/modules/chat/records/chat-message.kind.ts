import type { NewChatMessage } from '@haulnote/contract/chat/chat.schema';
import { isFailed, needsUpload } from '../../../store/outbox/item.rule';
import type { ItemContent, Progress } from '../../../store/outbox/outbox.interface';
import type { Fact, PayloadOf, RecordKind } from '../../../store/outbox/record-kind.interface';
import { chatText } from '../chat.locales';
import { sendChatMessage } from '../repositories/message.repository';

type MessagePayload = PayloadOf<NewChatMessage, 'mediaKey'>;

const EARLIER_MESSAGES_SENT: Fact = 'messages-sent:earlier';

/** Messages go in the order of writing. Only one that shows as not sent lets later ones pass. */
const keepsItsTurn = (item: ItemContent<MessagePayload, null> & Progress): boolean =>
  item.state === 'queued' && !(needsUpload(item) && isFailed(item));

/** It belongs to no trip, and the Chat screen shows it straight from the outbox. */
export const chatMessageKind: RecordKind<
  MessagePayload,
  'chat',
  ItemContent<MessagePayload, null>
> = {
  // Messages keep their order, so an earlier one's backoff would hold back a new one.
  lane: { name: 'chat', parallelUploads: 1, retriesEagerly: true },
  send: ({ id, payload, storageKey }, { socket, clock }) =>
    sendChatMessage(socket, clock, { ...payload, id, mediaKey: storageKey }),
  partOf: null,
  dependencies: item => ({
    holdsBack: keepsItsTurn(item) ? [EARLIER_MESSAGES_SENT] : [],
    waitsFor: [EARLIER_MESSAGES_SENT],
    discardUndoes: [],
    discardedWithout: [],
  }),
  uniqueKey: null,
  isEditableWhileQueued: false,

  showInSummary: null,
  showInTrip: null,
  describe: ({ payload }, { text }) => ({
    icon: 'chatbubble-outline',
    label: text(chatText)('outbox.chat_message'),
    detail: payload.body || text(chatText)('outbox.photo'),
  }),
  correction: null,
  describeDraft: null,

  payloadMigrations: {},
  draftMigrations: { chat: {} },
};
