import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useCallback, useState, type ReactNode } from 'react';
import { useRequest } from '../../../shared/hooks/request.hook';
import { UnsentWarning } from '../../accounts';
import { LateNoteDialog } from '../components/late-note-dialog.component';
import { MoveDialog } from '../components/move-dialog.component';
import { PositionDialog } from '../components/position-dialog.component';
import { ReopenDialog } from '../components/reopen-dialog.component';
import { EditStopDialog } from '../components/stop-dialogs.component';
import { toStopToMove, type StopAction } from '../stop-action.rule';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';

export type StartStopAction = (action: StopAction, stop: Delivery) => void;

export interface StopActions {
  start: StartStopAction;
  dialog: ReactNode;
}

interface OpenAction {
  action: Exclude<StopAction, 'earlier' | 'later'>;
  stop: Delivery;
}

const ActionDialog = ({
  action,
  trip,
  latest,
  ...props
}: OpenAction & { trip?: Trip; latest?: Delivery; onClose(): void }): ReactNode => {
  const isTripRunning = trip?.status === 'in_progress';
  if (action === 'edit') return <EditStopDialog {...props} isWithDriver={isTripRunning} />;
  if (action === 'stand' || action === 'setAside')
    return <LateNoteDialog {...props} decision={action} />;
  if (action === 'position') return <PositionDialog {...props} />;
  if (action === 'reopen') return <ReopenDialog {...props} isTripRunning={isTripRunning} />;
  const { stop, onClose } = props;
  return (
    <MoveDialog kind={action} stops={[toStopToMove(latest ?? stop)]} onClose={onClose}>
      {trip?.driverId && <UnsentWarning driverId={trip.driverId} />}
    </MoveDialog>
  );
};

/** The page holds the dialog, not the card, so that typed work outlives the stop's leaving the page. */
export const useStopActions = (stops: readonly Delivery[], trip?: Trip): StopActions => {
  const [open, setOpen] = useState<OpenAction | null>(null);
  const { mutate: reorder } = useRequest(stopsRepository.reorder, { text: stopActionsText });
  const start: StartStopAction = useCallback(
    (action, stop) => {
      if (action !== 'earlier' && action !== 'later') return setOpen({ action, stop });
      const sequence = Math.max(1, stop.sequence + (action === 'earlier' ? -1 : 1));
      reorder({ params: stop, body: { tripId: stop.tripId ?? '', sequence } });
    },
    [reorder],
  );
  return {
    start,
    dialog: open && (
      <ActionDialog
        {...open}
        trip={trip}
        latest={stops.find(({ id }) => id === open.stop.id)}
        onClose={() => setOpen(null)}
      />
    ),
  };
};
