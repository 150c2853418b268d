import type { NoticeKind } from '@haulnote/contract/trips/notice.schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space, tones } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { StopDifference } from '../components/stop-difference.component';
import { titleOf } from './headline.rule';
import { noticeText } from './notice.locales';
import type { StopNews } from './stop-news.rule';

const STOPS_AT_FIRST = 4;

const ICONS: Record<NoticeKind, IconName> = {
  edited: 'create-outline',
  added: 'add-circle-outline',
  dropped: 'close-circle-outline',
  moved: 'swap-horizontal-outline',
  reopened: 'refresh-outline',
  rest: 'cube-outline',
  rest_returned: 'cube-outline',
  made_to_stand: 'checkmark-circle-outline',
};

interface NewsGroupProps {
  /** Of one kind, with the same reasons. */
  news: StopNews[];
  /** False on a stop's own screen. */
  namesStops: boolean;
}

export const NewsGroup = ({ news, namesStops }: NewsGroupProps): ReactNode => {
  const t = useText(noticeText);
  const { kind, reasons } = news[0] as StopNews;
  const { ink } = tones.occurrence;
  const hasHint =
    kind === 'reopened' || kind === 'rest' || kind === 'rest_returned' || kind === 'made_to_stand';
  const listed = namesStops ? news : news.filter(({ change }) => change);
  return (
    <Card tone="occurrence" style={styles.card}>
      <View style={styles.title}>
        <Icon name={ICONS[kind]} colour={ink} />
        <Text variant="title" colour={ink} style={layout.fill}>
          {titleOf(news, t)}
        </Text>
      </View>
      {reasons.map(reason => (
        <Text key={reason} colour={palette.text}>
          {t('reason', { reason })}
        </Text>
      ))}
      {hasHint && <Text>{t(`hint.${kind}`)}</Text>}
      <FirstFew count={STOPS_AT_FIRST}>
        {listed.map(({ deliveryId, sequence, customerName, change }) => (
          <View key={deliveryId} style={layout.stack}>
            {namesStops && (
              <Text variant="title">
                {sequence ? `${sequence}. ${customerName}` : customerName}
              </Text>
            )}
            {change && <StopDifference {...change} />}
          </View>
        ))}
      </FirstFew>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  title: { ...layout.row, gap: space.sm },
});
