import { boundsOf } from '@haulnote/contract/map/view.rule';
import { Box, Button, Skeleton } from '@mantine/core';
import { useThrottledValue } from '@mantine/hooks';
import { useMemo, useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { MapView, type MapViewPin } from '../../map';
import { boardText } from '../board.locales';
import { boardRepository } from '../board.repository';
import { fleetSize } from '../fleet-size.util';
import { useNow } from '../../../shared/hooks/now.hook';
import { newerThan, useHeardPositions } from '../hooks/positions.hook';
import { isSilent } from '../position.rule';

// Pins move by the live feed. A reload only adds and removes them, and reads the whole fleet.
const REST_MS_PER_TRIP = 3;

// Every move groups the whole fleet again, so a large one moves in fewer steps.
const REDRAW_MS_PER_TRIP = 0.5;

const FRAME_STEP_DEGREES = 0.001;

/** Keeps the whole fleet in view as it moves, until the operator takes hold of the map. */
export const FleetMap = (): ReactNode => {
  const t = useText(boardText);
  const navigate = useNavigate();
  const [view, setView] = useState<{ resets: number; heldAt?: string }>({ resets: 0 });
  const now = useNow();
  const heard = useThrottledValue(useHeardPositions(), fleetSize() * REDRAW_MS_PER_TRIP);
  const { data: vehicles, isPending } = useLiveQuery(
    boardRepository.vehicles,
    {},
    {
      restMs: () => fleetSize() * REST_MS_PER_TRIP,
    },
  );

  const pins = useMemo(
    () =>
      (vehicles ?? []).map((vehicle): MapViewPin => {
        const { tripId, plate, driverName } = vehicle;
        const { at, lat, lng } = newerThan(heard, tripId, vehicle.at) ?? vehicle;
        const tone = isSilent(at, now) ? 'unsent' : 'action';
        return {
          id: tripId,
          lat,
          lng,
          tone,
          kind: 'vehicle',
          text: plate,
          label: `${plate} · ${driverName}`,
        };
      }),
    [vehicles, heard, now],
  );
  const bounds = useMemo(() => boundsOf(pins), [pins]);
  if (isPending) return <Skeleton h="100%" radius="lg" />;

  const frame = bounds.map(degrees => Math.round(degrees / FRAME_STEP_DEGREES)).join();
  const fitKey = view.heldAt ?? `${view.resets} ${frame}`;
  const hold = (): void => setView({ ...view, heldAt: fitKey });

  return (
    <Box pos="relative" h="100%">
      <Box h="100%" onPointerDownCapture={hold} onWheelCapture={hold} onKeyDownCapture={hold}>
        <MapView
          label={t('map')}
          height="100%"
          pins={pins}
          fitKey={fitKey}
          onPinClick={id => navigate(`/trips/${id}`)}
        />
      </Box>
      {view.heldAt && (
        <Button
          variant="default"
          size="xs"
          pos="absolute"
          top={10}
          left={10}
          onClick={() => setView({ resets: view.resets + 1 })}
        >
          {t('showAll')}
        </Button>
      )}
    </Box>
  );
};
