import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { Button, Card, Grid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { Pill } from '../../../../shared/ui/pill.component';
import { closingText } from '../../closing.locales';
import { CountDialog } from '../../components/count-dialog.component';
import { GoodsTable } from '../../components/goods-table.component';
import { StubsTable } from '../../components/stubs-table.component';
import { useClosingViewModel, type ClosingActions } from './closing.view-model';

const Tables = ({
  lines,
  actions,
}: {
  lines: ClosingLine[];
  actions: ClosingActions;
}): ReactNode => {
  const t = useText(closingText);
  const goods = lines.filter(({ kind }) => kind === 'goods');
  const stubs = lines.filter(({ kind }) => kind === 'stub');
  return (
    <Stack gap="sm">
      {goods.length > 0 && <GoodsTable lines={goods} actions={actions} />}
      {stubs.length > 0 && <StubsTable lines={stubs} actions={actions} />}
      {lines.length === 0 && (
        <Card>
          <EmptyState icon={IoCheckmarkDoneOutline} title={t('nothing')} hint={t('nothingHint')} />
        </Card>
      )}
    </Stack>
  );
};

export const ClosingScreen = (): ReactNode => {
  const t = useText(closingText);
  const { id, trip: query, closing, states, uncounted, counting, actions } = useClosingViewModel();

  const badges = states.map(state => (
    <Pill key={state} tone={state === 'closed' ? 'done' : 'unsent'}>
      {t(`state.${state}`)}
    </Pill>
  ));
  const buttons = (
    <>
      <Button variant="default" component={Link} to={`/trips/${id}`}>
        {t('backToTrip')}
      </Button>
      {states.includes('closed') && uncounted.length === 0 && <Slot name="closedTripActions" />}
      {uncounted.length > 0 && (
        <Button
          leftSection={<IoCheckmarkDoneOutline size={18} aria-hidden />}
          disabled={actions.isDisabled}
          onClick={() => actions.receiveInFull(uncounted)}
        >
          {t(uncounted.length === closing.data?.lines.length ? 'allHere' : 'restHere')}
        </Button>
      )}
    </>
  );

  return (
    <Loaded query={query}>
      {trip => (
        <Page
          title={t('title', { code: trip.code })}
          subtitle={[trip.driverName, trip.vehiclePlate].filter(Boolean).join(' · ')}
          badge={badges}
          actions={buttons}
        >
          {isOpen(trip) && <Banner tone="neutral">{t('error.trip_not_ended')}</Banner>}
          {trip.deliveries.some(lateNoteOf) && <Banner tone="unsent">{t('lateNotes')}</Banner>}
          {closing.data?.isClosedOnPaper && <Banner tone="neutral">{t('closedOnPaper')}</Banner>}
          <Grid>
            <Grid.Col span={{ base: 12, lg: 8.5 }}>
              <Loaded query={closing}>
                {({ lines }) => <Tables lines={lines} actions={actions} />}
              </Loaded>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 3.5 }}>
              <Slot name="tripSettlement" trip={trip} />
            </Grid.Col>
          </Grid>
          {counting && (
            <CountDialog tripId={id} line={counting} onClose={() => actions.count(null)} />
          )}
        </Page>
      )}
    </Loaded>
  );
};
