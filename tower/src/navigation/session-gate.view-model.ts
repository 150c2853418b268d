import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { sendRequestsAs } from '../core/api.client';
import { openLiveFeed } from '../core/live.client';
import type { HeldSession } from '../core/query.client';
import { sessionQuery, viewerOf } from '../core/session.client';

interface SessionGateViewModel {
  /** Its data is null when nobody is signed in. */
  query: UseQueryResult<HeldSession | null>;
  viewer: string | null | undefined;
}

export const useSessionGateViewModel = (): SessionGateViewModel => {
  const query = useQuery<HeldSession | null>(sessionQuery);
  const accountId = query.data?.account.id;
  const viewer = query.data && viewerOf(query.data);
  const liveViewer = query.data?.hasEnded ? null : viewer;
  // In the commit that removes the last viewer's forms, and before the next one's queries start.
  useLayoutEffect(() => {
    if (accountId) sendRequestsAs(accountId);
  }, [accountId]);
  useEffect(() => (liveViewer ? openLiveFeed() : undefined), [liveViewer]);
  return { query, viewer };
};
