import { readDrivingClocks, type Gauge } from '@haulnote/contract/journey/driving-clock.rule';
import type { DrivingPreset } from '@haulnote/contract/journey/driving-presets';
import { isPause, MINUTE_MS, wholeMinutes } from '@haulnote/contract/journey/journey.rule';
import type { JourneyType } from '@haulnote/contract/journey/journey.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { drivingText } from '@haulnote/presentation/journey/driving.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, tones } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { Text } from '../../../shared/ui/text.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectLogbook } from '../../catalog';
import { useIsRunning } from '../../trips';
import { adviceOf, isSpent } from '../clock-face.rule';
import { useQuickEvent } from '../hooks/quick-event.hook';
import { journeyText } from '../journey.locales';
import { selectDrivingPreset } from '../store/driving-preset.selector';

const tapAfter = (type: JourneyType): 'startBreak' | 'endBreak' | 'startDriving' => {
  if (type === 'driving_start') return 'startBreak';
  return isPause(type) ? 'endBreak' : 'startDriving';
};

const hasUntappedVisit = ({ deliveries }: Trip): boolean =>
  deliveries.some(({ notes }) => notes.some(({ arrivalSource }) => arrivalSource !== 'tap'));

const Meter = ({ gauge }: { gauge: Gauge }): ReactNode => {
  const t = useText(journeyText);
  const words = useText(drivingText);
  const { duration } = useFormat();
  const { rule, usedMinutes, limitMinutes } = gauge;
  const filling = {
    width: `${Math.min(100, (100 * usedMinutes) / limitMinutes)}%`,
    backgroundColor: isSpent(gauge) ? tones.failed.solid : palette.focus,
  } as const;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.legend}>
        <Text variant="meta">{words(`rule.${rule}`)}</Text>
        <Text variant="meta">
          {t('ofLimit', { used: duration(usedMinutes), limit: duration(limitMinutes) })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[layout.fill, filling]} />
      </View>
    </View>
  );
};

interface ClockProps {
  trip: Trip;
  /** Trip detail has no room for them. */
  withMeters?: boolean;
}

const RunningClock = ({
  trip,
  preset,
  withMeters,
}: ClockProps & { preset: DrivingPreset }): ReactNode => {
  const t = useText(journeyText);
  const term = useText(termText);
  const { duration, time } = useFormat();
  const now = useNow();
  const { isSaving, log } = useQuickEvent(trip);
  const clocks = readDrivingClocks(useAppSelector(selectLogbook), preset, now);
  const { current, gauges, restCompleteAt } = clocks;
  const advice = adviceOf(clocks, now);
  const type = current?.type ?? 'driving_end';
  const tap = tapAfter(type);
  const isNearLimit = type === 'driving_start' && advice.tone !== 'neutral';

  const headline = (): string => {
    if (!current || type === 'driving_end') return t('notDriving');
    if (type !== 'driving_start')
      return `${term(`journey.${type}`)} · ${duration(wholeMinutes(now - current.from))}`;
    const atWheel = gauges.find(({ rule }) => rule === 'break');
    return t('atWheel', { duration: duration(atWheel?.usedMinutes ?? 0) });
  };

  return (
    <Card style={!withMeters && styles.compact}>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Text variant="title">{headline()}</Text>
          <Text variant="label" colour={tones[advice.tone].ink}>
            {t(advice.key, {
              duration: duration(Math.ceil(Math.abs(advice.at - now) / MINUTE_MS)),
              time: time(advice.at),
            })}
          </Text>
        </View>
        <Button
          variant="outline"
          label={t(tap)}
          disabled={isSaving}
          style={styles.tap}
          onPress={() => log(tap === 'startBreak' ? 'rest' : 'driving_start')}
        />
      </View>
      {withMeters &&
        gauges
          .filter(
            ({ rule, usedMinutes }) =>
              usedMinutes > 0 && (rule !== 'break' || type !== 'driving_start'),
          )
          .map(gauge => <Meter key={gauge.rule} gauge={gauge} />)}
      {isNearLimit && hasUntappedVisit(trip) && <Text variant="meta">{t('stopsCount')}</Text>}
      {advice.key === 'done.break' && restCompleteAt !== null && (
        <Text variant="meta">{t('until.day', { time: time(restCompleteAt) })}</Text>
      )}
    </Card>
  );
};

/** The driver's clocks across their trips, on the running one alone. */
export const DrivingClock = (props: ClockProps): ReactNode => {
  const isRunning = useIsRunning(props.trip);
  const preset = useAppSelector(selectDrivingPreset);
  return isRunning && preset && <RunningClock {...props} preset={preset} />;
};

const styles = StyleSheet.create({
  compact: { gap: 0, paddingVertical: 6, paddingRight: 6 },
  tap: { maxWidth: '45%' },
  meter: { gap: space.xs },
  legend: { ...layout.wrap, justifyContent: 'space-between', rowGap: 0 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
});
