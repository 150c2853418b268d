import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NewItem, Notice, OutboxItem, Progress } from './outbox.interface';
import { recordIdOf } from './outbox.rule';

export interface OutboxState {
  /** An item holds its record, so the two commit together. Its place here is its sequence number. */
  items: OutboxItem[];
  notices: Notice[];
}

const initialState: OutboxState = { items: [], notices: [] };

const UNTRIED: Progress = {
  state: 'queued',
  storageKey: null,
  isUnconfirmed: false,
  attempts: 0,
  lastError: null,
};

const queued = (item: NewItem): OutboxItem => ({ ...item, ...UNTRIED });

const differsFrom =
  (notice: Notice) =>
  (other: Notice): boolean =>
    other.reason !== notice.reason || other.tripCode !== notice.tripCode;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsAdded: (state, { payload }: PayloadAction<NewItem[]>) => {
      state.items.push(
        ...payload.filter(({ id }) => !state.items.some(item => item.id === id)).map(queued),
      );
    },
    recordReplaced: (state, { payload }: PayloadAction<{ id: string; items: NewItem[] }>) => {
      state.items = state.items.flatMap(item => {
        if (item.id === payload.id)
          return payload.items.map(added => ({
            ...queued(added),
            isUnconfirmed: added.id === item.id && item.isUnconfirmed,
          }));
        return recordIdOf(item) === payload.id ? [] : item;
      });
    },
    itemsRemoved: (state, { payload: ids }: PayloadAction<string[]>) => {
      state.items = state.items.filter(({ id }) => !ids.includes(id));
    },
    itemsRestored: (state, { payload }: PayloadAction<OutboxItem[]>) => {
      state.items = payload;
    },
    itemProgressed: (state, { payload }: PayloadAction<{ id: string } & Partial<Progress>>) => {
      Object.assign(state.items.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    noticeRaised: (state, { payload }: PayloadAction<Notice>) => {
      if (state.notices.every(differsFrom(payload))) state.notices.push(payload);
    },
    noticeDismissed: (state, { payload }: PayloadAction<Notice>) => {
      state.notices = state.notices.filter(differsFrom(payload));
    },
  },
});

export const {
  itemsAdded,
  recordReplaced,
  itemsRemoved,
  itemsRestored,
  itemProgressed,
  noticeRaised,
  noticeDismissed,
} = outboxSlice.actions;
