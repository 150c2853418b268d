import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { describeCorrection } from '@haulnote/presentation/corrections/correction-wording.util';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { ProgressBar } from '../../../shared/ui/progress-bar.component';
import { Text } from '../../../shared/ui/text.component';
import { tripsText } from '../trips.locales';
import { StatusPill } from './status-pill.component';

const Fact = ({ icon, text }: { icon: IconName; text: string }): ReactNode => (
  <View style={styles.fact}>
    <Icon name={icon} size={18} colour={palette.muted} />
    <Text style={layout.fill}>{text}</Text>
  </View>
);

export const TripProgress = ({ trip, children }: PropsWithChildren<{ trip: Trip }>): ReactNode => {
  const t = useText(tripsText);
  const ofCorrection = useText(correctionText);
  const format = useFormat();
  const {
    deliveryCount: total,
    resolvedCount: done,
    departedCount = 0,
    vehicle,
    deliveries,
    startedAt,
    endedAt,
  } = trip;
  const reading = (at: string, km: number | null): Record<string, string> => ({
    at: format.dateTime(at),
    km: format.reading(km),
  });

  const lateCount = trip.status === 'in_progress' ? deliveries.filter(lateNoteOf).length : 0;

  const headline = (): string => {
    if (trip.status === 'available') return t('deliveries', { count: total });
    const isComplete = trip.status === 'in_progress' && done === total + departedCount;
    return isComplete ? t('allResolved') : t('progress', { done, total });
  };

  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="heading" style={layout.lead}>
          {headline()}
        </Text>
        <StatusPill status={trip.status} />
      </View>
      {startedAt ? <ProgressBar done={done} total={total + departedCount} /> : null}
      <View style={styles.facts}>
        {departedCount > 0 && (
          <Fact
            icon="arrow-redo-outline"
            text={ofCorrection('departed', { count: departedCount })}
          />
        )}
        {lateCount > 0 && (
          <Fact icon="return-up-back-outline" text={t('lateStops', { count: lateCount })} />
        )}
        <Fact
          icon="bus-outline"
          text={[vehicle.plate, vehicle.model].filter(Boolean).join(' · ')}
        />
        {total > 1 && (
          <Fact
            icon="git-commit-outline"
            text={t('route', {
              first: deliveries[0]?.customer.name,
              last: deliveries[deliveries.length - 1]?.customer.name,
            })}
          />
        )}
        <Fact
          icon="time-outline"
          text={
            startedAt
              ? t('started', reading(startedAt, trip.startOdometer))
              : t('planned', { at: format.dateTime(trip.plannedStart) })
          }
        />
        {endedAt ? (
          <Fact icon="flag-outline" text={t('ended', reading(endedAt, trip.endOdometer))} />
        ) : null}
        {trip.corrections?.map(correction => (
          <Fact
            key={correction.id}
            icon="create-outline"
            text={describeCorrection(correction, { t: ofCorrection, format })}
          />
        ))}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: { gap: 6 },
  fact: { flexDirection: 'row', gap: space.sm },
});
