import { NewChatMessage } from '@haulnote/contract/chat/chat.schema';
import type { SimulatedKind } from '../record-kinds';

const DATABASE_CLOCK_TOLERANCE_MS = 60_000;

export const kind: SimulatedKind = {
  name: 'chat_message',
  schema: NewChatMessage,
  moves: ({ at, values: { pick, maybe, text, pastInstant }, keepFile, save }) => [
    {
      weight: 12,
      make: async () =>
        save(
          'chat_message',
          null,
          { body: text(), sentAt: pick([at, pastInstant()]) },
          await maybe(keepFile),
        ),
    },
  ],
  sentWith: ({ file }) => ({ mediaKey: file?.id ?? null }),
  read: ({ messages }) =>
    messages.map(message => ({ ...message, driverId: message.conversationId })),
  agrees: {
    // A message from the future is given the time of its arrival.
    sentAt: (sentAt, stored, savedAt) =>
      stored.sentAt === sentAt ||
      (stored.sentAt < sentAt && Date.parse(stored.sentAt) > savedAt - DATABASE_CLOCK_TOLERANCE_MS),
  },
};
