import type { OrUnknown } from '@haulnote/contract/core/unknown-value';
import { isPause, wholeMinutes } from '@haulnote/contract/journey/journey.rule';
import type { JourneyType } from '@haulnote/contract/journey/journey.schema';
import type { LogbookLine } from '@haulnote/contract/journey/logbook-lines.rule';
import { ACTIVITIES } from '@haulnote/contract/journey/logbook.rule';
import {
  describeLength,
  describeOrigin,
} from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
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
import { SyncBadge } from '../../sync-status';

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

const Ongoing = ({ since }: { since: number }): ReactNode => {
  const t = useText(logbookText);
  const duration = useFormat().duration(Math.max(0, wholeMinutes(useNow() - since)));
  return <Pill tone="action" icon="timer-outline" label={t('soFar', { duration })} />;
};

interface TimelineEventProps {
  line: LogbookLine;
  /** Its time, in words. */
  when: string;
  isLastShown: boolean;
}

export const TimelineEvent = ({ line, when, isLastShown }: TimelineEventProps): ReactNode => {
  const t = useText(logbookText);
  const term = useText(termText);
  const { id, type, from, note, restMinutes, isOngoing, struckBy } = line;
  const length = describeLength(line, t, useFormat());
  const origin = describeOrigin(line, t);
  const isAllRest = isPause(type) && restMinutes === null;
  return (
    <View style={styles.event}>
      <View style={styles.rail}>
        <IconDisc
          name={JOURNEY_ICONS[type]}
          tone={struckBy ? 'neutral' : activityTones[ACTIVITIES[type]]}
          size={40}
        />
        {!isLastShown && <View style={styles.line} />}
      </View>
      <Card style={[styles.card, (struckBy || line.source !== 'logged') && styles.faint]}>
        <View style={styles.heading}>
          <Text variant="title" style={struckBy && styles.struck}>
            {term(`journey.${type}`)}
          </Text>
          <Text variant="meta" style={struckBy && styles.struck}>
            {when}
          </Text>
        </View>
        {note ? <Text>{note}</Text> : null}
        {origin?.detail ? <Text variant="meta">{origin.detail}</Text> : null}
        <View style={layout.wrap}>
          {length !== null && (
            <Pill tone={isAllRest ? 'done' : 'neutral'} icon="timer-outline" label={length} />
          )}
          {isOngoing && <Ongoing since={from} />}
          {origin ? <Pill tone={origin.tone} label={origin.label} /> : <SyncBadge recordId={id} />}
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
  faint: { backgroundColor: palette.page, borderStyle: 'dashed', borderColor: palette.fieldBorder },
  struck: { color: palette.muted, textDecorationLine: 'line-through' },
  heading: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
});
