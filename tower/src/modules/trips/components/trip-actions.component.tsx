import { LIMITS } from '@haulnote/contract/core/limits';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Button } from '@mantine/core';
import { memo, useState, type ReactNode } from 'react';
import { IoArrowRedoOutline, IoBanOutline } from 'react-icons/io5';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { ActionMenu } from '../../../shared/ui/action-menu.component';
import { AddButton } from '../../../shared/ui/add-button.component';
import { UnsentWarning } from '../../accounts';
import { useTripCorrections } from '../../corrections';
import { AddStopDialog, MoveDialog, stopFormText, toStopToMove } from '../../stops';
import { tripsText } from '../trips.locales';
import { CancelTripDialog, EditTripDialog } from './trip-dialogs.component';

export const TripActions = memo(({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(tripsText);
  const stopForm = useText(stopFormText);
  const common = useText(commonText);
  const [dialog, open] = useState<'edit' | 'cancel' | 'add' | 'move' | null>(null);
  const corrections = useTripCorrections(trip);
  const close = (): void => open(null);
  const pending = trip.deliveries.filter(stop => stop.tripId === trip.id && !isResolved(stop));
  const isCancelled = trip.status === 'cancelled';
  const isFull = trip.deliveryCount >= LIMITS.deliveriesPerTrip;

  return (
    <>
      <Slot name="tripActions" trip={trip} />
      <Button variant="default" onClick={() => open('edit')}>
        {t(isOpen(trip) ? 'editOrReassign' : 'editTrip')}
      </Button>
      {isCancelled && pending.length > 0 && (
        <Button onClick={() => open('move')}>{t('movePending')}</Button>
      )}
      {isOpen(trip) && (
        <AddButton
          disabled={isFull}
          title={isFull ? common('error.trip_full') : undefined}
          onClick={() => open('add')}
        >
          {stopForm('addStop')}
        </AddButton>
      )}
      {(!isCancelled || corrections.actions.some(Boolean)) && (
        <ActionMenu
          size="input-sm"
          label={common('actionsFor', { name: trip.code })}
          actions={[
            !isCancelled &&
              pending.length > 0 && {
                label: t('movePending'),
                icon: IoArrowRedoOutline,
                run: () => open('move'),
              },
            ...corrections.actions,
            !isCancelled && {
              label: t('cancelTrip'),
              icon: IoBanOutline,
              isDestructive: true,
              run: () => open('cancel'),
            },
          ]}
        />
      )}

      {corrections.dialog}
      {dialog === 'edit' && <EditTripDialog trip={trip} onClose={close} />}
      {dialog === 'cancel' && <CancelTripDialog trip={trip} onClose={close} />}
      {dialog === 'add' && <AddStopDialog trip={trip} onClose={close} />}
      {dialog === 'move' && (
        <MoveDialog kind="move" stops={pending.map(toStopToMove)} onClose={close}>
          {trip.driverId && <UnsentWarning driverId={trip.driverId} />}
        </MoveDialog>
      )}
    </>
  );
});
