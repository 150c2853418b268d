import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Card, SimpleGrid, Text } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { TripProgress } from './trip-progress.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Fact } from '../../../shared/ui/fact.component';
import { tripsText } from '../trips.locales';

const withDetail = (value: string, detail: string): ReactNode => (
  <>
    {value}
    <Text size="xs" c="dimmed">
      {detail}
    </Text>
  </>
);

export const TripFacts = memo(({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(tripsText);
  const format = useFormat();
  const reading = (at: string | null, km: number | null): ReactNode =>
    at &&
    withDetail(format.dateTime(at), km === null ? t('noReading') : `${format.reading(km)} km`);
  return (
    <Card py="xs">
      <SimpleGrid cols={{ base: 2, sm: 3, lg: 6 }}>
        <Fact label={t('driver')}>{trip.driverName ?? t('anyDriver')}</Fact>
        <Fact label={t('vehicle')}>{withDetail(trip.vehiclePlate, trip.vehicle.model)}</Fact>
        <Fact label={t('plannedStart')}>
          {withDetail(format.date(trip.plannedStart), format.time(trip.plannedStart))}
        </Fact>
        <Fact label={t('started')}>{reading(trip.startedAt, trip.startOdometer)}</Fact>
        <Fact label={t('ended')}>{reading(trip.endedAt, trip.endOdometer)}</Fact>
        <Fact label={t('progress')}>
          {trip.deliveryCount + (trip.departedCount ?? 0) > 0 && <TripProgress trip={trip} />}
        </Fact>
      </SimpleGrid>
    </Card>
  );
});
