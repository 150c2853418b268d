import type { Logbook } from '@haulnote/contract/journey/logbook.schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SliceStorage } from '../../../store/persistence/stored-slice';

export interface MonthCopy {
  month: string;
  fetchedAt: number;
  logbook: Logbook;
}

/** The server's copies of the months that the driver opened last, the latest first. */
interface MonthsState {
  copies: MonthCopy[];
}

// A launch reads them all.
const MONTHS_KEPT = 2;

const initialState: MonthsState = { copies: [] };

export const monthsSlice = createSlice({
  name: 'months',
  initialState,
  reducers: {
    monthReceived: (state, { payload }: PayloadAction<MonthCopy>) => {
      const others = state.copies.filter(({ month }) => month !== payload.month);
      state.copies = [payload, ...others].slice(0, MONTHS_KEPT);
    },
  },
});

export const { monthReceived } = monthsSlice.actions;

export const monthsStorage: SliceStorage<MonthsState> = {
  isKeptAfterSignOut: false,
  migrations: {},
};
