import type { FormerTrip } from '@haulnote/contract/settlement/former-trip.route';
import { createSelector } from '@reduxjs/toolkit';
import { itemsOf } from '../../../store/outbox/item.rule';
import { selectOutboxItems } from '../../../store/outbox/outbox.selector';
import type { RootState } from '../../../store/root.reducer';
import { selectFormerTrips, selectProfile } from '../../catalog';
import { withUnsentExpense } from '../records/expense.kind';

/** The driver's money on a trip that went to somebody else, with the outbox laid over it. */
export const selectFormerTrip = createSelector(
  [
    (state: RootState, tripId: string) => selectFormerTrips(state).find(({ id }) => id === tripId),
    selectOutboxItems,
    (state: RootState) => selectProfile(state)?.driver.id ?? '',
  ],
  (trip, items, driverId): FormerTrip | undefined =>
    trip && {
      ...trip,
      expenses: itemsOf(items, 'expense')
        .filter(item => item.trip.id === trip.id)
        .reduce((shown, item) => withUnsentExpense(shown, item, driverId), trip.expenses),
    },
);
