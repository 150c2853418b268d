import { gramsOf } from '@haulnote/contract/planner/estimate.rule';
import {
  Anchor,
  Box,
  Button,
  ColorSwatch,
  Group,
  Progress,
  SimpleGrid,
  Text,
  UnstyledButton,
} from '@mantine/core';
import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import { memo, useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { IoBusOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { EmptyState } from '../../../shared/ui/empty-state.component';
import { stopRowsText, useStopDrop } from '../../stops';
import type { Desk } from '../hooks/desk.hook';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import type { VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import { LockButton } from './lock-button.component';
import { WarningPills } from './warning-pills.component';

const USUAL_CARD_HEIGHT = 70;

interface TargetProps extends PropsWithChildren {
  desk: Desk;
  /** Left out for the stops that wait. */
  vehicle?: VehicleView;
  detail: string;
}

/** A card that opens its stops in the list, and takes those that are dropped on it. */
const Target = ({ desk, vehicle, detail, children }: TargetProps): ReactNode => {
  const t = useText(planText);
  const rows = useText(stopRowsText);
  const card = useRef<HTMLDivElement>(null);
  const vehicleId = vehicle?.id ?? null;
  const name = vehicle?.plate ?? t('waiting');
  const count = (vehicle?.stops ?? desk.view.waiting).length;
  const isOpened = desk.opened === vehicle;
  const dropHalf = useStopDrop(card, ids => desk.move(ids, vehicleId));
  return (
    <div
      ref={card}
      role="group"
      aria-label={name}
      className="plan-target"
      data-opened={isOpened || undefined}
      data-drop={dropHalf}
    >
      <Group gap={6} wrap="nowrap" h={22}>
        <ColorSwatch size={10} withShadow={false} color={vehicle?.colour ?? palette.secondary} />
        <UnstyledButton
          className="plan-target-name"
          fz="sm"
          fw={800}
          flex="none"
          aria-current={isOpened}
          onClick={() => desk.open(vehicleId)}
        >
          {name}
        </UnstyledButton>
        <Text size="xs" c="dimmed" flex={1} truncate>
          {detail}
        </Text>
        {count > 0 && (
          <Text size="xs" fw={700}>
            {rows('stops', { count })}
          </Text>
        )}
        {vehicle && count === 0 && <EmptyCapacity vehicle={vehicle} />}
        {vehicle && count > 0 && (
          <LockButton
            label={t('lockTrip', { name })}
            isLocked={vehicle.draft.isLocked}
            disabled={!desk.isEditable}
            onChange={isLocked => desk.changeDraft(vehicle.id, { isLocked })}
          />
        )}
      </Group>
      {children}
    </div>
  );
};

const EmptyCapacity = ({ vehicle }: { vehicle: VehicleView }): ReactNode => (
  <Text size="xs" c="dimmed">
    {useEstimateWords().kilograms(gramsOf(vehicle.capacityKg))}
  </Text>
);

const Gauge = ({
  label,
  share,
  colour,
  children,
}: PropsWithChildren<{ label: string; share: number; colour: string }>): ReactNode => (
  <div>
    <Progress
      size={5}
      my={3}
      aria-label={label}
      value={Math.min(100, Math.round(share * 100))}
      color={share > 1 ? 'failed' : colour}
      bg={palette.border}
    />
    <Text size="xs" c={share > 1 ? 'failed.8' : palette.secondary} truncate>
      {children}
    </Text>
  </div>
);

const VehicleCard = ({ desk, vehicle }: { desk: Desk; vehicle: VehicleView }): ReactNode => {
  const t = useText(planText);
  const words = useEstimateWords();
  const { stops, estimate, colour, trips } = vehicle;
  const capacity = gramsOf(vehicle.capacityKg);
  return (
    <Target desk={desk} vehicle={vehicle} detail={vehicle.driverName ?? vehicle.model}>
      {stops.length > 0 && (
        <SimpleGrid cols={2} spacing={10} mt={2}>
          <Gauge label={t('load')} share={estimate.load / capacity} colour={colour}>
            {words.weightOf(stops)} / {words.kilograms(capacity)}
          </Gauge>
          <Gauge
            label={t('hours')}
            share={estimate.seconds / 60 / desk.view.settings.workMinutes}
            colour={colour}
          >
            {words.duration(estimate.seconds)}
          </Gauge>
        </SimpleGrid>
      )}
      <WarningPills vehicle={vehicle} mt={4} />
      {trips.length > 0 && (
        <Text size="xs" c="dimmed" truncate>
          {t('hasTrips', { codes: trips.map(({ code }) => code).join(', ') })}
        </Text>
      )}
    </Target>
  );
};

// Measuring and scrolling the list leave its cards as they are.
const SteadyVehicleCard = memo(VehicleCard);

/** Draws only the cards in view, since every tick and move draws them again. */
const VehicleCards = ({ desk }: { desk: Desk }): ReactNode => {
  const { vehicles } = desk.view;
  const list = useRef<HTMLDivElement>(null);
  const [focusedIndex, setFocusedIndex] = useState(0);
  const virtualizer = useVirtualizer({
    count: vehicles.length,
    getScrollElement: () => list.current,
    getItemKey: useCallback((index: number) => vehicles[index]?.id ?? index, [vehicles]),
    estimateSize: () => USUAL_CARD_HEIGHT,
    overscan: 4,
    // The card with the focus stays, however far it is scrolled away.
    rangeExtractor: range =>
      [...new Set(defaultRangeExtractor(range)).add(Math.min(focusedIndex, range.count - 1))].sort(
        (a, b) => a - b,
      ),
  });
  return (
    <Box ref={list} flex={1} style={{ overflowY: 'auto', overflowAnchor: 'none' }}>
      <div style={{ height: virtualizer.getTotalSize(), position: 'relative' }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => (
          <div
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            style={{ position: 'absolute', top: start, width: '100%' }}
            onFocus={() => setFocusedIndex(index)}
          >
            <SteadyVehicleCard desk={desk} vehicle={vehicles[index] as VehicleView} />
          </div>
        ))}
      </div>
    </Box>
  );
};

export const VehicleList = ({
  desk,
  onDayChange,
}: {
  desk: Desk;
  onDayChange(day: string): void;
}): ReactNode => {
  const t = useText(planText);
  const format = useFormat();
  const words = useEstimateWords();
  const { waiting, vehicles, otherDays } = desk.view;
  return (
    <section className="plan-panel" aria-label={t('vehicles')} style={{ gridArea: 'vehicles' }}>
      <Target desk={desk} detail={waiting.length > 0 ? words.weightOf(waiting) : t('none')} />
      {otherDays.map(({ day, stopIds }) => (
        <div key={day} className="plan-target">
          <Anchor component="button" size="xs" onClick={() => onDayChange(day)}>
            {t('otherDay', { count: stopIds.length, day: format.day(day) })}
          </Anchor>
        </div>
      ))}
      {vehicles.length > 0 ? (
        <VehicleCards desk={desk} />
      ) : (
        <EmptyState icon={IoBusOutline} title={t('noVehicles')} hint={t('noVehiclesHint')}>
          <Button component={Link} to="/vehicles" variant="default">
            {t('vehicles')}
          </Button>
        </EmptyState>
      )}
    </section>
  );
};
