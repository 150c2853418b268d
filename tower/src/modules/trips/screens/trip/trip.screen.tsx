import { tripStageOf } from '@haulnote/contract/trips/trip.rule';
import { Grid, Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { StatusPill } from '../../../../shared/ui/pill.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripFacts } from '../../components/trip-facts.component';
import { TripStops } from '../../components/trip-stops.component';
import { TripTimeline } from '../../components/trip-timeline.component';
import { tripsText } from '../../trips.locales';
import { useTripViewModel } from './trip.view-model';

export const TripScreen = (): ReactNode => {
  const t = useText(tripsText);
  const { id, query, tab, showTab } = useTripViewModel();
  return (
    <Loaded key={id} query={query}>
      {trip => (
        <Page
          title={trip.code}
          badge={<StatusPill status={tripStageOf(trip)} />}
          actions={<TripActions trip={trip} />}
        >
          <Slot name="tripWarnings" trip={trip} />
          <TripFacts trip={trip} />
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <Tabs value={tab} keepMounted={false} onChange={showTab}>
                <Tabs.List mb="sm" fw={600}>
                  <Tabs.Tab value="stops">{t('stops')}</Tabs.Tab>
                  <Tabs.Tab value="timeline">{t('timeline')}</Tabs.Tab>
                </Tabs.List>
                <Tabs.Panel value="stops">
                  <TripStops trip={trip} />
                </Tabs.Panel>
                <Tabs.Panel value="timeline">
                  <TripTimeline trip={trip} />
                </Tabs.Panel>
              </Tabs>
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
