import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { describeRange } from '@haulnote/presentation/arrivals/time-range.util';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Fact } from '../../../shared/ui/fact.component';
import { Pill } from '../../../shared/ui/pill.component';
import { stopTrackingText } from '../stop-tracking.locales';
import { stopsRepository } from '../stops.repository';

/** When a pending stop of a running trip is expected, or since when the driver is there. */
export const StopOutlook = ({ tripId, stopId }: { tripId: string; stopId: string }): ReactNode => {
  const t = useText(arrivalText);
  const ofTracking = useText(stopTrackingText);
  const format = useFormat();
  const { data } = useLiveQuery(stopsRepository.situation, { params: { id: tripId } });
  const expected = data?.situation?.stops.find(({ deliveryId }) => deliveryId === stopId);
  if (!data?.situation || !expected) return null;

  const now = Date.parse(data.at);
  const { atStop, isPaceLearned } = data.situation;
  const { eta, noEtaReason, lateMinutes, stopsAhead } = expected;

  if (atStop?.deliveryId === stopId)
    return (
      <>
        <Fact label={t(`arrival.${atStop.source}`)}>{format.dateTime(atStop.since)}</Fact>
        <Fact label={t('timeSoFar')}>
          {format.duration(Math.max(0, now - Date.parse(atStop.since)) / 60_000)}
        </Fact>
      </>
    );

  return (
    <>
      <Fact label={ofTracking('turn')}>
        {stopsAhead === 0 ? ofTracking('next') : ofTracking('ahead', { count: stopsAhead })}
      </Fact>
      <Fact label={t(eta && !isPaceLearned ? 'expectedRoughly' : 'expected')}>
        <Group gap="xs">
          {eta && describeRange(eta, format, now)}
          {noEtaReason && <Text c="dimmed">{t(`noEta.${noEtaReason}`)}</Text>}
          {lateMinutes > 0 && <Pill tone="occurrence">{t('afterWindow')}</Pill>}
        </Group>
      </Fact>
    </>
  );
};
