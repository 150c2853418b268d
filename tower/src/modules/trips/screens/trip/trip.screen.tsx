import { getCompanyTrip } from '@haulnote/contract/planning/planning.route';
import { Card, Grid, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { TripProgress } from '../../../../shared/components/trip-progress.component';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { Fact } from '../../../../shared/ui/fact.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { StatusPill } from '../../../../shared/ui/pill.component';
import { StopCard } from '../../components/stop-card.component';
import { tripsText } from '../../trips.locales';

export const TripScreen = (): ReactNode => {
  const t = useText(tripsText);
  const format = useFormat();
  const { id = '' } = useParams();
  const query = useLiveQuery(getCompanyTrip, { params: { id } }, [`trip:${id}`]);
  const reading = (at: string | null, km: number | null): string | null =>
    at && `${format.dateTime(at)} · ${format.number(km ?? 0)} km`;
  return (
    <Loaded query={query}>
      {trip => (
        <Page
          title={trip.code}
          badge={<StatusPill status={trip.status} />}
          actions={<Slot name="tripActions" trip={trip} />}
        >
          <Card>
            <SimpleGrid cols={{ base: 2, md: 5 }}>
              <Fact label={t('driver')}>{trip.driverName ?? t('anyDriver')}</Fact>
              <Fact label={t('vehicle')}>{trip.vehiclePlate}</Fact>
              <Fact label={t('started')}>{reading(trip.startedAt, trip.startOdometer)}</Fact>
              <Fact label={t('ended')}>{reading(trip.endedAt, trip.endOdometer)}</Fact>
              <Fact label={t('progress')}>
                <TripProgress trip={trip} />
              </Fact>
            </SimpleGrid>
          </Card>
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <Stack gap="sm">
                {trip.deliveries.map(delivery => (
                  <StopCard key={delivery.id} delivery={delivery} />
                ))}
              </Stack>
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Stack gap="sm">
                <Slot name="tripTrack" trip={trip} />
                <Slot name="tripDeviations" trip={trip} />
                <Slot name="tripSettlement" trip={trip} />
              </Stack>
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </Loaded>
  );
};
