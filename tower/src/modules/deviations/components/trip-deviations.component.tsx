import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { deviationsText } from '../deviations.locales';
import { deviationsRepository } from '../deviations.repository';
import { DeviationFeed } from './deviation-feed.component';

export const TripDeviations = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(deviationsText);
  const format = useFormat();
  const filter = { tripId: trip.id, status: 'all' } as const;
  const deviations = useLiveQuery(deviationsRepository.ofTrip, { query: filter });
  return (
    <DeviationFeed
      key={trip.id}
      title={t('title')}
      mah={400}
      deviations={deviations}
      filter={filter}
      leadOf={({ occurredAt }) => format.dateTime(occurredAt)}
      empty={
        <Text c="dimmed" px={6} pb={6}>
          {t('noneOnTrip')}
        </Text>
      }
    />
  );
};
