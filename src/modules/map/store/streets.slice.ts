import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

/** A tile of the company's own streets whose file has been written whole. */
export interface HeldTile {
  key: string;
  /** Of the company's regions when it was fetched. */
  version: string;
  bytes: number;
}

export interface StreetsState {
  /** In the order of fetching. */
  tiles: HeldTile[];
}

const initialState: StreetsState = { tiles: [] };

export const streetsSlice = createSlice({
  name: 'streets',
  initialState,
  reducers: {
    heldTilesChanged: (state, { payload }: PayloadAction<HeldTile[]>) => {
      state.tiles = payload;
    },
  },
});

export const { heldTilesChanged } = streetsSlice.actions;

export const streetsStorage: SliceStorage<StreetsState> = {
  isKeptAfterSignOut: false,
  migrations: {},
};
