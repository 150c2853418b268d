import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { CompanyTrip } from '@haulnote/contract/planning/company-trip.schema';
import { Card, Group, Tabs } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { UnsentWarning } from '../../accounts';
import { MoveDialog, toStopToMove, type MoveKind } from '../../stops';
import { useTripStops } from '../hooks/trip-stops.hook';
import { tripsText } from '../trips.locales';
import { FilterTools, SelectionTools } from './trip-stop-tools.component';
import { TripStops } from './trip-stops.component';
import { TripTimeline } from './trip-timeline.component';

interface TripPanelProps {
  trip: CompanyTrip;
  tab: 'stops' | 'timeline';
  onTab(tab: string | null): void;
}

/** The stops or the timeline, under one line of tabs and tools. */
export const TripPanel = ({ trip, tab, onTab }: TripPanelProps): ReactNode => {
  const t = useText(tripsText);
  const list = useTripStops(trip);
  const panel = useRef<HTMLDivElement>(null);
  const [moving, setMoving] = useState<{ kind: MoveKind; stops: Delivery[] } | null>(null);
  const focusList = (): void => panel.current?.querySelector<HTMLElement>('[role=grid]')?.focus();
  // The dialog gives the focus back, and the selection's buttons are gone by then.
  const move = (kind: MoveKind, stops: Delivery[]): void => {
    focusList();
    setMoving({ kind, stops });
  };
  const tools =
    list.selected.length > 0 ? (
      <SelectionTools trip={trip} list={list} onMove={move} onCleared={focusList} />
    ) : (
      <FilterTools trip={trip} list={list} />
    );

  return (
    <Card ref={panel} p={0}>
      <Tabs className="trip-tabs" value={tab} keepMounted={false} onChange={onTab}>
        <div className="trip-tools">
          <Tabs.List fw={600}>
            <Tabs.Tab value="stops">{t('stops')}</Tabs.Tab>
            <Tabs.Tab value="timeline">{t('timeline')}</Tabs.Tab>
          </Tabs.List>
          {tab === 'stops' && (
            <Group gap="xs" flex="1 1 300px" justify="flex-end" py={7}>
              {tools}
            </Group>
          )}
        </div>
        <Tabs.Panel value="stops" className="trip-tab">
          <TripStops trip={trip} list={list} focusList={focusList} />
        </Tabs.Panel>
        <Tabs.Panel value="timeline" className="trip-tab">
          <TripTimeline trip={trip} />
        </Tabs.Panel>
      </Tabs>
      {moving && (
        <MoveDialog
          kind={moving.kind}
          stops={inOrderOf(
            moving.stops.map(({ id }) => id),
            [...moving.stops, ...trip.deliveries],
          ).map(toStopToMove)}
          onClose={() => setMoving(null)}
        >
          {trip.driverId && <UnsentWarning driverId={trip.driverId} />}
        </MoveDialog>
      )}
    </Card>
  );
};
