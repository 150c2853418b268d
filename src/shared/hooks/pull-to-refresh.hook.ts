import { useState } from 'react';
import { useWorkspace } from '../app.context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.component';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): Promise<void>;
}

/** Props for a list. The spinner waits for the server's news, not for uploads. */
export const usePullToRefresh = (): PullToRefresh => {
  const t = useText(commonText);
  const { sync, store } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async (): Promise<void> => {
    setRefreshing(true);
    sync.now();
    await sync.pull();
    setRefreshing(false);
    const { refreshFailure } = store.getState().status;
    if (refreshFailure) showToast(t(`failure.${refreshFailure}`), 'failed');
  };
  return { refreshing, onRefresh };
};
