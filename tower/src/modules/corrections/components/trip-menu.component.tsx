import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Button, Menu } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoChevronDown, IoFlagOutline, IoSpeedometerOutline } from 'react-icons/io5';
import { serverNow } from '../../../core/server-clock';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { correctionsText } from '../corrections.locales';
import { EndDialog } from './end-dialog.component';
import { OdometerDialog } from './odometer-dialog.component';

/** A phone that was lost before it synced leaves its trip unstarted. */
const mayHaveSetOut = ({ startedAt, driverId, plannedStart, resolvedCount }: Trip): boolean =>
  startedAt !== null ||
  (driverId !== null && (resolvedCount > 0 || Date.parse(plannedStart) <= serverNow()));

export const TripCorrectionMenu = ({ trip }: Slots['tripActions']): ReactNode => {
  const t = useText(correctionsText);
  const [dialog, open] = useState<'odometer' | 'end' | null>(null);
  const canEnd = isOpen(trip) && mayHaveSetOut(trip);
  return (
    <>
      {(canEnd || trip.startedAt) && (
        <Menu
          position="bottom-end"
          shadow="md"
          withInitialFocusPlaceholder={false}
          returnFocus={!dialog}
        >
          <Menu.Target>
            <Button variant="default" rightSection={<IoChevronDown size={14} aria-hidden />}>
              {t('correct')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            {trip.startedAt && (
              <Menu.Item
                leftSection={<IoSpeedometerOutline size={16} aria-hidden />}
                onClick={() => open('odometer')}
              >
                {t('action.odometer')}
              </Menu.Item>
            )}
            {canEnd && (
              <Menu.Item
                leftSection={<IoFlagOutline size={16} aria-hidden />}
                onClick={() => open('end')}
              >
                {t('action.end')}
              </Menu.Item>
            )}
          </Menu.Dropdown>
        </Menu>
      )}
      {dialog === 'odometer' && <OdometerDialog trip={trip} onClose={() => open(null)} />}
      {dialog === 'end' && <EndDialog trip={trip} onClose={() => open(null)} />}
    </>
  );
};
