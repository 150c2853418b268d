import {
  NOTHING_READ,
  type ChatHistory,
  type ChatMessage,
  type ReadMarks,
} from '@haulnote/contract/chat/chat.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

/** Earlier ones are fetched when the driver asks, and are never stored. */
export const MESSAGES_KEPT = 200;

export interface ChatState extends ReadMarks {
  /** The server's copies, in order. One that came live may lie beyond a gap, until the next fetch. */
  messages: ChatMessage[];
  isFetched: boolean;
}

export interface FetchedHistory extends ChatHistory {
  /** What the phone held that this page does not follow on from. */
  outdatedIds: string[];
  /** The server was restored from a backup, so its numbers now mean other messages. */
  isRenumbered: boolean;
}

const initialState: ChatState = { ...NOTHING_READ, messages: [], isFetched: false };

/** The last message with none missing before it. */
export const lastInSequence = (messages: ChatMessage[]): ChatMessage | undefined =>
  messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1);

const merged = (held: ChatMessage[], added: ChatMessage[]): ChatMessage[] =>
  [...new Map([...held, ...added].map(message => [message.id, message])).values()]
    .sort((a, b) => a.seq - b.seq)
    .slice(-MESSAGES_KEPT);

const advance = (state: ChatState, marks: ReadMarks): void => {
  state.driverReadSeq = Math.max(state.driverReadSeq, marks.driverReadSeq);
  state.towerReadSeq = Math.max(state.towerReadSeq, marks.towerReadSeq);
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messageArrived: (state, { payload }: PayloadAction<ChatMessage>) => {
      // With nothing held, no gap would show that the ones before it are missing.
      if (state.messages.length === 0 && payload.seq > 1) state.isFetched = false;
      state.messages = merged(state.messages, [payload]);
    },
    historyFetched: (state, { payload }: PayloadAction<FetchedHistory>) => {
      const { messages, outdatedIds, isRenumbered } = payload;
      if (isRenumbered) Object.assign(state, NOTHING_READ);
      advance(state, payload);
      state.isFetched = true;
      // Most fetches bring nothing, and must not rewrite the stored history.
      if (messages.length + outdatedIds.length === 0) return;
      state.messages = merged(
        state.messages.filter(({ id }) => !outdatedIds.includes(id)),
        messages,
      );
    },
    historyOutdated: state => {
      state.isFetched = false;
    },
    marksMoved: (state, { payload }: PayloadAction<ReadMarks>) => advance(state, payload),
    conversationSeen: state => {
      const seq = state.isFetched ? lastInSequence(state.messages)?.seq : 0;
      advance(state, { ...NOTHING_READ, driverReadSeq: seq ?? 0 });
    },
  },
});

export const { messageArrived, historyFetched, historyOutdated, marksMoved, conversationSeen } =
  chatSlice.actions;

export const chatStorage: SliceStorage<ChatState> = { isKeptAfterSignOut: false, migrations: {} };
