import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../root.reducer';
import { isFailed, isUnsent } from './item.rule';
import type { OutboxItem, SyncState } from './outbox.interface';
import { isFileOnly, recordIdOf } from './outbox.rule';

export const selectOutboxItems = (state: RootState): OutboxItem[] => state.outbox.items;

export const selectPendingItems = createSelector(selectOutboxItems, items =>
  items.filter(isUnsent),
);

/** The one source of every pending count that the driver or the Tower sees. */
export const selectPendingCount = (state: RootState): number => selectPendingItems(state).length;

export const selectFailedCount = createSelector(
  selectPendingItems,
  items => items.filter(isFailed).length,
);

/** The state of a record and its files together. A part that is sent after it has a state of its own. */
export const selectSyncState = (state: RootState, recordId: string): SyncState => {
  const parts = selectPendingItems(state).filter(
    item => (isFileOnly(item) ? recordIdOf(item) : item.id) === recordId,
  );
  if (parts.length === 0) return 'synced';
  if (parts.some(isFailed)) return 'failed';
  return parts.some(({ id }) => state.status.sendingIds.includes(id)) ? 'uploading' : 'local';
};
