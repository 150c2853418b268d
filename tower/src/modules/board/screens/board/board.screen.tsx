import { Grid, Text } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { LoadFailure } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { boardText } from '../../board.locales';
import { DayFigures } from '../../components/day-figures.component';
import { FleetMap } from '../../components/fleet-map.component';
import { RunningTrips } from '../../components/running-trips.component';
import { StartGuide } from '../../components/start-guide.component';
import { useBoardViewModel } from './board.view-model';

const MAP_ROW_HEIGHT = 240;

// New figures leave these as they are.
const Fleet = memo((): ReactNode => (
  <>
    <Grid>
      <Grid.Col span={{ base: 12, md: 7 }} h={MAP_ROW_HEIGHT}>
        <FleetMap />
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 5 }} h={MAP_ROW_HEIGHT}>
        <Slot name="boardDeviations" />
      </Grid.Col>
    </Grid>
    <RunningTrips />
  </>
));

export const BoardScreen = (): ReactNode => {
  const t = useText(boardText);
  const format = useFormat();
  const { figures } = useBoardViewModel();
  const { data, error, refetch } = figures;

  const content = (): ReactNode => {
    if (!data && error) return <LoadFailure error={error} onRetry={refetch} />;
    if (data && !data.has.trip) return <StartGuide has={data.has} />;
    return (
      <>
        <DayFigures figures={data} />
        <Fleet />
      </>
    );
  };

  return (
    <Page
      title={t('title')}
      actions={
        data && (
          <Text c="dimmed" fw={600}>
            {t('today', { day: format.day(data.day) })}
          </Text>
        )
      }
    >
      {content()}
    </Page>
  );
};
