import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useWorkspace } from '../../../shared/app.context';
import { useSignal } from '../../../shared/hooks/signal.hook';
import { useAppSelector } from '../../../store/store.hook';
import { selectStopNews } from '../store/notices.selector';
import { NewsGroup } from './news-group.component';
import { useMarkSeen } from './seen.hook';
import type { StopNews } from './stop-news.rule';

/** A stop's news on its own screen. Showing it marks it as seen, and it stays until the driver leaves. */
export const StopNotice = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const unseen = useAppSelector(state => selectStopNews(state, delivery));
  const markSeen = useMarkSeen(delivery.tripId ?? '');
  const isFocused = useIsFocused();
  const isInSight = useSignal(useWorkspace().device.foreground) && isFocused;
  const [shown, setShown] = useState<StopNews[]>([]);

  const [lastId] = unseen?.noticeIds.slice(-1) ?? [];
  const isNew = shown.every(({ noticeIds }) => !noticeIds.includes(lastId ?? ''));
  if (unseen && isInSight && isNew) setShown([unseen, ...shown]);
  useEffect(() => {
    if (shown.length > 0) markSeen(shown);
  }, [markSeen, shown]);

  return shown.map(news => (
    <NewsGroup key={news.noticeIds.join()} news={[news]} namesStops={false} />
  ));
};
