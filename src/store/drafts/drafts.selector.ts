import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../root.reducer';
import { isCorrectionDraft } from './drafts.rule';
import type { Draft, TripDraft } from './drafts.slice';
import type { DraftKey } from './drafts.storage';

export interface KeptDraft {
  key: DraftKey;
  draft: TripDraft;
}

const isOfTrip = (draft: Draft): draft is TripDraft => 'trip' in draft;

/** The drafts of trips' new records, oldest first. */
export const selectTripDrafts = createSelector(
  (state: RootState) => state.drafts.byKey,
  (byKey): KeptDraft[] =>
    Object.entries(byKey).flatMap(([key, draft]) =>
      isOfTrip(draft) && !isCorrectionDraft(key, draft) ? { key: key as DraftKey, draft } : [],
    ),
);

export const selectStopDraft = (state: RootState, deliveryId: string): KeptDraft | undefined =>
  selectTripDrafts(state).find(({ draft }) => draft.deliveryId === deliveryId);
