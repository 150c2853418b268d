import { useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectTripNews } from '../store/notices.selector';
import { headlineOf } from './headline.rule';
import { NewsGroup } from './news-group.component';
import { noticeText } from './notice.locales';
import { useMarkSeen } from './seen.hook';
import { groupAlike, type StopNews } from './stop-news.rule';

/** One banner, however much has changed. Its sheet tells the rest. */
export const TripNotices = ({ tripId }: { tripId: string }): ReactNode => {
  const t = useText(noticeText);
  const news = useAppSelector(state => selectTripNews(state, tripId));
  const markSeen = useMarkSeen(tripId);
  // What arrives while the sheet is open waits for the next one, so that it is not dismissed unread.
  const [opened, setOpened] = useState<StopNews[] | null>(null);

  const acknowledge = (read: StopNews[]): void => {
    markSeen(read);
    setOpened(null);
  };
  return (
    <>
      {news.length > 0 && (
        <Banner
          tone="occurrence"
          icon="notifications-outline"
          text={headlineOf(news, t)}
          action={{ label: t('view'), onPress: () => setOpened(news) }}
        />
      )}
      {opened && (
        <Sheet title={t('sheetTitle')} onClose={() => setOpened(null)}>
          {groupAlike(opened).map(group => (
            <NewsGroup key={group[0]?.deliveryId} news={group} namesStops />
          ))}
          <Button label={t('gotIt')} onPress={() => acknowledge(opened)} />
        </Sheet>
      )}
    </>
  );
};
