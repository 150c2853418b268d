import type { OrUnknown } from '@haulnote/contract/core/unknown-value';
import { isPause, wholeMinutes } from '@haulnote/contract/journey/journey.rule';
import type { JourneyEvent, JourneyType } from '@haulnote/contract/journey/journey.schema';
import { ACTIVITIES } from '@haulnote/contract/journey/logbook.rule';
import { activityTones } from '@haulnote/presentation/look/state-tones';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { IconDisc, type IconName } from '../../../shared/ui/icon.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';
import { SyncBadge } from '../../sync';
import { journeyText } from '../journey.locales';

export const JOURNEY_ICONS: Record<OrUnknown<JourneyType>, IconName> = {
  driving_start: 'play-outline',
  meal_break: 'restaurant-outline',
  rest: 'cafe-outline',
  waiting: 'hourglass-outline',
  loading: 'log-in-outline',
  unloading: 'log-out-outline',
  fuel_stop: 'water-outline',
  driving_end: 'flag-outline',
  unknown: 'help-circle-outline',
};

const Ongoing = ({ since }: { since: string }): ReactNode => {
  const t = useText(journeyText);
  const minutes = Math.max(0, wholeMinutes(useNow() - Date.parse(since)));
  const duration = useFormat().duration(minutes);
  return <Pill tone="action" icon="timer-outline" label={t('soFar', { duration })} />;
};

interface TimelineEventProps {
  event: JourneyEvent;
  /** Of a pause that has its driving start. */
  minutes: number | undefined;
  /** What the driver is doing now. */
  isCurrent: boolean;
  isEarliest: boolean;
}

export const TimelineEvent = ({
  event: { id, type, at, note },
  minutes,
  isCurrent,
  isEarliest,
}: TimelineEventProps): ReactNode => {
  const term = useText(termText);
  const format = useFormat();
  return (
    <View style={styles.event}>
      <View style={styles.rail}>
        <IconDisc name={JOURNEY_ICONS[type]} tone={activityTones[ACTIVITIES[type]]} size={40} />
        {!isEarliest && <View style={styles.line} />}
      </View>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="title">{term(`journey.${type}`)}</Text>
          <Text variant="meta">{format.dateTime(at)}</Text>
        </View>
        {note ? <Text>{note}</Text> : null}
        <View style={layout.wrap}>
          {minutes !== undefined && (
            <Pill tone="done" icon="timer-outline" label={format.duration(minutes)} />
          )}
          {isCurrent && isPause(type) && <Ongoing since={at} />}
          <SyncBadge recordId={id} />
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  // It reaches across the list's gap to the next disc.
  line: { flex: 1, width: 2, marginBottom: -space.md, backgroundColor: palette.border },
  card: { flex: 1, gap: space.sm, paddingVertical: 10 },
  heading: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
});
