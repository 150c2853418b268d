import type { PinMap } from '@haulnote/pin-map/pin-map';
import { createPlanLayer, type PlanLayer } from '@haulnote/pin-map/plan-layer';
import { Box, Button, Group, Paper, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { IoPencilOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { MapView, type MapViewPin } from '../../map';
import type { Desk } from '../hooks/desk.hook';
import { usePlanDrawing } from '../hooks/plan-drawing.hook';
import { isApproximate } from '../plan-view.rule';
import { planText } from '../plan.locales';

const NO_PINS: MapViewPin[] = [];

export const PlanMap = ({ desk }: { desk: Desk }): ReactNode => {
  const t = useText(planText);
  const { view, opened, selection, isMovable } = desk;
  const drawing = usePlanDrawing(desk);
  const [map, setMap] = useState<PinMap | null>(null);
  const [layer, setLayer] = useState<PlanLayer | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);

  const select = useEffectEvent((ids: string[], mode: 'add' | 'toggle') => {
    const picked = new Set(ids);
    const movableIds = view.stops
      .filter(stop => picked.has(stop.id) && isMovable(stop))
      .map(({ id }) => id);
    selection.set(movableIds, mode === 'add' || !ids.every(selection.has));
    setIsDrawing(false);
  });
  useEffect(
    () => setLayer(map && createPlanLayer(map.leaflet, id => select([id], 'toggle'))),
    [map],
  );
  useEffect(() => layer?.show(drawing), [layer, drawing]);
  useEffect(
    () => (isDrawing ? layer?.drawArea(ids => select(ids, 'add')) : undefined),
    [layer, isDrawing],
  );
  useHotkeys([['Escape', () => setIsDrawing(false), { preventDefault: false }]]);

  const numbered = drawing.dots.filter(({ number }) => number);
  const frame =
    numbered.length > 0 ? numbered : [...drawing.dots, ...(drawing.depot ? [drawing.depot] : [])];
  const approximateCount = view.stops.filter(isApproximate).length;

  return (
    <Box pos="relative" style={{ gridArea: 'map' }}>
      <MapView
        label={t('map')}
        height="100%"
        pins={NO_PINS}
        frame={frame}
        fitKey={`${opened?.id} ${drawing.dots.length > 0} ${drawing.depot?.lat}`}
        onReady={setMap}
      />
      {desk.isEditable && drawing.dots.length > 0 && (
        <Button
          pos="absolute"
          top={10}
          left={10}
          size="xs"
          variant={isDrawing ? 'filled' : 'default'}
          aria-pressed={isDrawing}
          leftSection={<IoPencilOutline size={14} aria-hidden />}
          onClick={() => setIsDrawing(!isDrawing)}
        >
          {t(isDrawing ? 'drawing' : 'draw')}
        </Button>
      )}
      {approximateCount > 0 && (
        <Paper
          pos="absolute"
          bottom={{ base: 24, sm: 10 }}
          left={10}
          px={8}
          py={2}
          withBorder
          style={{ pointerEvents: 'none' }}
        >
          <Group gap={6}>
            <Box w={12} h={12} bdrs="50%" bd={`2px dashed ${palette.secondary}`} />
            <Text size="xs">{t('approximate', { count: approximateCount })}</Text>
          </Group>
        </Paper>
      )}
    </Box>
  );
};
