import { useNetwork } from '@mantine/hooks';
import { useSyncExternalStore } from 'react';
import { isLiveFeedConnected, watchLiveFeed } from '../core/live.client';

export const useIsLive = (): boolean => {
  const { online } = useNetwork();
  return useSyncExternalStore(watchLiveFeed, isLiveFeedConnected) && online;
};
