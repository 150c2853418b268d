import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectStopNews, selectTripNews } from '../store/notices.selector';
import { titleOf } from './headline.rule';
import { noticeText } from './notice.locales';

const Mark = ({ label }: { label: string }): ReactNode => (
  <Pill tone="occurrence" icon="notifications-outline" label={label} />
);

export const StopMark = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const t = useText(noticeText);
  const kind = useAppSelector(state => selectStopNews(state, delivery)?.kind);
  if (!kind || kind === 'dropped' || kind === 'moved') return null;
  return <Mark label={t(`mark.${kind}`)} />;
};

export const TripMark = ({ tripId }: { tripId: string }): ReactNode => {
  const t = useText(noticeText);
  const news = useAppSelector(state => selectTripNews(state, tripId));
  return (
    news.length > 0 && (
      <View style={layout.wrap}>
        <Mark label={titleOf(news, t)} />
      </View>
    )
  );
};
