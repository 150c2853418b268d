import type { NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TripLabel } from '../outbox/outbox.interface';
import type { DraftKey } from './drafts.storage';

/** A form's values. `id` is the record's, minted when the form first opened. */
export interface Draft {
  id: string;
}

/** It holds all that saving needs, so it outlives the phone's copy of its trip. */
export interface TripDraft extends Draft {
  trip: TripLabel;
  /** Set on a stop's own draft. */
  deliveryId?: string;
  /** How its numbers were typed. Phone format 1 did not say, and went by the language. */
  numberStyle?: NumberStyle;
}

export interface SavedRoute {
  name: string;
  params?: object;
}

export interface AwaitedPhoto {
  fieldId: string;
  since: number;
}

export interface DraftsState {
  byKey: Record<string, Draft>;
  /** The way to the form that is open, to return there if the system kills the app. */
  openForm: SavedRoute[] | null;
  /** Set while the camera is open. */
  awaitedPhoto?: AwaitedPhoto;
}

const initialState: DraftsState = { byKey: {}, openForm: null };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftKept: (state, { payload }: PayloadAction<{ key: DraftKey; draft: Draft }>) => {
      state.byKey[payload.key] = payload.draft;
    },
    draftsDropped: (state, { payload: recordIds }: PayloadAction<string[]>) => {
      for (const [key, { id }] of Object.entries(state.byKey)) {
        if (!recordIds.includes(id)) continue;
        delete state.byKey[key];
        state.openForm = null;
      }
    },
    openFormChanged: (state, { payload }: PayloadAction<SavedRoute[] | null>) => {
      state.openForm = payload;
    },
    photoAwaited: (state, { payload }: PayloadAction<AwaitedPhoto>) => {
      state.awaitedPhoto = payload;
    },
    photoReceived: state => {
      delete state.awaitedPhoto;
    },
  },
});

export const { draftKept, draftsDropped, openFormChanged, photoAwaited, photoReceived } =
  draftsSlice.actions;
