import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useCallback, useEffect } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { selectTripSummaries } from '../../catalog';
import { noticesSeen, otherTripsForgotten } from '../store/notices.slice';
import type { StopNews } from './stop-news.rule';

/** A trip's planning up to the driver's first look at it is no news. Whatever follows is. */
export const useFirstLook = ({ id: tripId, notices }: Trip): void => {
  const { store } = useWorkspace();
  useEffect(() => {
    if (tripId in store.getState().notices.seenIds) return;
    const listed = selectTripSummaries(store.getState());
    if (listed) store.dispatch(otherTripsForgotten(listed.map(({ id }) => id)));
    const ids = (notices ?? []).filter(({ isPlanning }) => isPlanning).map(({ id }) => id);
    store.dispatch(noticesSeen({ tripId, ids }));
  }, [notices, store, tripId]);
};

export const useMarkSeen = (tripId: string): ((news: readonly StopNews[]) => void) => {
  const { store } = useWorkspace();
  return useCallback(
    news => store.dispatch(noticesSeen({ tripId, ids: news.flatMap(each => each.noticeIds) })),
    [store, tripId],
  );
};
