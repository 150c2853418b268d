import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { FilterChips } from '../../../shared/ui/filter-chips.component';
import {
  stopActionsFor,
  stopActionsText,
  StopCard,
  useStopActions,
  WhereaboutsLink,
} from '../../stops';
import { STAGES, useTripView } from '../hooks/trip-view.hook';
import { tripsText } from '../trips.locales';
import { PagedList, pageHolding } from './paged-list.component';

export const TripStops = ({ trip }: { trip: CompanyTrip }): ReactNode => {
  const t = useText(tripsText);
  const term = useText(termText);
  const common = useText(commonText);
  const stopWords = useText(stopActionsText);
  const { stage, stopId, page, show, turnTo } = useTripView();
  const actions = useStopActions(trip.deliveries, trip);

  const departures = new Map(trip.formerStops.map(stop => [stop.id, stop]));
  const current = trip.deliveries.filter(({ tripId }) => tripId === trip.id);
  const departed = trip.deliveries.filter(({ tripId }) => tripId !== trip.id);
  const stops = stage ? current.filter(stop => stageOf(stop) === stage) : [...current, ...departed];
  const traceless = trip.formerStops.filter(({ id }) => !departed.some(stop => stop.id === id));
  const chips = STAGES.flatMap(value => {
    const count = current.filter(stop => stageOf(stop) === value).length;
    return count > 0 || value === stage
      ? { value, label: `${term(`status.${value}`)} · ${count}` }
      : [];
  });

  return (
    <Stack gap="sm">
      {(chips.length > 1 || stage) && (
        <FilterChips
          label={t('status')}
          options={[{ value: '', label: `${common('all')} · ${current.length}` }, ...chips]}
          value={stage}
          onChange={chosen => show({ stage: chosen })}
        />
      )}
      {current.length === 0 && isOpen(trip) && (
        <Card>
          <EmptyState icon={IoLocationOutline} title={t('noStops')} hint={t('noStopsHint')} />
        </Card>
      )}
      <PagedList
        rows={stops}
        page={page ?? pageHolding(stops.findIndex(({ id }) => id === stopId))}
        onTurn={turnTo}
      >
        {shown =>
          shown.map(stop => (
            <StopCard
              key={stop.id}
              stop={stop}
              tripId={trip.id}
              departure={departures.get(stop.id)}
              isChosen={stop.id === stopId}
              actions={stopActionsFor(stop, trip)}
              onAction={actions.start}
            />
          ))
        }
      </PagedList>
      {!stage && traceless.length > 0 && (
        <Card component="section" aria-label={stopWords('left')}>
          <Title order={2}>{stopWords('left')}</Title>
          {traceless.map(stop => (
            <Group key={stop.id} justify="space-between" mt={6}>
              <Text>{stop.customerName}</Text>
              <WhereaboutsLink stop={stop} />
            </Group>
          ))}
        </Card>
      )}
      {actions.dialog}
    </Stack>
  );
};
