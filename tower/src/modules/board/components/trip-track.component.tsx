import { isLocated } from '@haulnote/contract/core/place.util';
import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Card, Group, Title } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSocketEvent } from '../../../shared/hooks/socket-event.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { statusTones } from '../../../shared/theme';
import { MapView, type MapViewPin } from '../../map';
import { tripsRepository } from '../../trips';
import { boardText } from '../board.locales';
import { boardRepository } from '../board.repository';
import { PositionAge } from './position-age.component';

export const TripTrack = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(boardText);
  const term = useText(termText);
  const [, setSearch] = useSearchParams();
  const { id, deliveries, vehiclePlate: plate } = trip;
  const isRunning = trip.status === 'in_progress';
  const { data: track, refetch } = useLiveQuery(tripsRepository.track, { params: { id } });
  useSocketEvent(
    boardRepository.positions,
    moved => moved.some(({ tripId }) => tripId === id) && refetch(),
  );
  const position = isRunning ? track?.position : null;

  const pins = useMemo((): MapViewPin[] => {
    // A stop that has left carries its number on another trip.
    const own = deliveries.filter(({ tripId }) => tripId === id);
    const stops = own.filter(isLocated).map((stop): MapViewPin => {
      const stage = stageOf(stop);
      return {
        id: stop.id,
        lat: stop.lat,
        lng: stop.lng,
        text: String(stop.sequence),
        label: `${stop.customer.name} · ${term(`status.${stage}`)}`,
        tone: statusTones[stage],
      };
    });
    return position
      ? [...stops, { ...position, id, kind: 'vehicle', tone: 'neutral', text: plate, label: plate }]
      : stops;
  }, [deliveries, position, id, plate, term]);

  return (
    <Card component="section" aria-label={t('track')}>
      <Group justify="space-between" mb="xs">
        <Title order={2}>{t('track')}</Title>
        {isRunning && track && <PositionAge at={position?.at} />}
      </Group>
      <MapView
        label={t('trackMap')}
        height={220}
        pins={pins}
        track={track?.points}
        fitKey={id}
        onPinClick={stop => stop !== id && setSearch({ stop }, { preventScrollReset: true })}
      />
    </Card>
  );
};
