import { translator } from '@haulnote/presentation/text/translate';
import { ignore } from '../../../core/async.util';
import type { Feature } from '../../../session/workspace';
import { selectActiveTrip, selectTrip } from '../../catalog';
import { selectTripNews } from '../store/notices.selector';
import { headlineOf } from './headline.rule';
import { noticeText } from './notice.locales';

const NOTIFICATION_ID = 'trip-notices';

/** A driver on the road is in a navigation app, so changes to the running trip come as one notification. */
export const noticesFeature: Feature = ({ store, device: { notifications, foreground } }) => {
  const knownIds = new Set<string>();
  let followedTripId: string | undefined;
  let isShown = false;

  const withdraw = (): void => {
    if (isShown) notifications.cancel(NOTIFICATION_ID).catch(ignore);
    isShown = false;
  };

  const announce = (): void => {
    const state = store.getState();
    const trip = selectTrip(state, selectActiveTrip(state)?.id ?? '');
    const news = selectTripNews(state, trip?.id ?? '');
    const ids = news.flatMap(({ noticeIds }) => noticeIds);
    // What a trip brings from disk was announced before the restart.
    const hasArrivals = trip?.id === followedTripId && ids.some(id => !knownIds.has(id));
    followedTripId = trip?.id;
    ids.forEach(id => knownIds.add(id));

    if (news.length === 0) withdraw();
    if (!hasArrivals || foreground.get()) return;
    const t = translator(noticeText);
    const title = t('sheetTitle');
    isShown = true;
    notifications
      .show({
        id: NOTIFICATION_ID,
        topic: 'trip',
        topicName: title,
        title,
        body: headlineOf(news, t),
      })
      .catch(ignore);
  };

  const unsubscribe = store.subscribe(announce);
  return () => {
    unsubscribe();
    withdraw();
  };
};
