import { gramsOf } from '@haulnote/contract/planner/estimate.rule';
import { Button, ColorSwatch, Menu, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { SelectionBar, useListKeys } from '../../stops';
import { estimateText } from '../estimate.locales';
import type { Desk } from '../hooks/desk.hook';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { gramsIn, type VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';

/** What can be done with the ticked stops. `onDone` takes the focus, as these tools leave with the selection. */
export const SelectionTools = ({ desk, onDone }: { desk: Desk; onDone(): void }): ReactNode => {
  const t = useText(planText);
  const estimate = useText(estimateText);
  const words = useEstimateWords();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { view, selection } = desk;
  const selected = view.stops.filter(({ id }) => selection.has(id));
  const drafted = view.vehicles
    .flatMap(({ draft }) => draft.stops)
    .filter(({ id }) => selection.has(id));
  const areLocked = drafted.every(({ isLocked }) => isLocked);
  const toggleLocks = (): void => desk.lockStops(selection.ids, !areLocked);
  useListKeys({ M: () => setIsMenuOpen(true), L: toggleLocks });

  const moveTo = (vehicleId: string | null): void => {
    desk.move(selection.ids, vehicleId);
    onDone();
  };
  const roomAfterMove = ({ capacityKg, stops }: VehicleView): ReactNode => {
    const room = gramsOf(capacityKg) - gramsIn([...new Set([...stops, ...selected])]);
    const weight = words.kilograms(Math.abs(room));
    return (
      <Text span size="xs" c={room < 0 ? 'failed.8' : 'dimmed'}>
        {room < 0 ? estimate('overload', { weight }) : t('roomLeft', { weight })}
      </Text>
    );
  };
  const swatchOf = (colour: string): ReactNode => (
    <ColorSwatch size={10} withShadow={false} color={colour} />
  );

  return (
    <SelectionBar selection={selection} weight={words.weightOf(selected)} onCleared={onDone}>
      {drafted.length > 0 && (
        <Button size="xs" variant="default" aria-keyshortcuts="L" onClick={toggleLocks}>
          {t(areLocked ? 'unlock' : 'lock')}
        </Button>
      )}
      <Menu
        opened={isMenuOpen}
        onChange={setIsMenuOpen}
        position="bottom-end"
        shadow="md"
        withInitialFocusPlaceholder={false}
      >
        <Menu.Target>
          <Button size="xs" aria-keyshortcuts="M" rightSection={<IoChevronDown aria-hidden />}>
            {t('moveTo')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={320} miw={240} style={{ overflowY: 'auto' }}>
          {drafted.length > 0 && (
            <Menu.Item leftSection={swatchOf(palette.secondary)} onClick={() => moveTo(null)}>
              {t('waiting')}
            </Menu.Item>
          )}
          {isMenuOpen &&
            view.vehicles.map(vehicle => (
              <Menu.Item
                key={vehicle.id}
                leftSection={swatchOf(vehicle.colour)}
                rightSection={roomAfterMove(vehicle)}
                onClick={() => moveTo(vehicle.id)}
              >
                {vehicle.plate}
              </Menu.Item>
            ))}
        </Menu.Dropdown>
      </Menu>
    </SelectionBar>
  );
};
