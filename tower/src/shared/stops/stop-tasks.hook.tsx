import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { reorderStop } from '@haulnote/contract/planning/stop.route';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { useCallback, useState, type ReactNode } from 'react';
import { UnsentWarning } from '../components/phone-status.component';
import { useAction } from '../hooks/action.hook';
import { EditStopDialog } from './form/stop-dialogs.component';
import { MoveDialog } from './move-dialog.component';
import { PositionDialog } from './position-dialog.component';
import { ReopenDialog } from './reopen-dialog.component';
import { stopActionsText } from './stop-actions.locales';
import type { StopTask } from './stop-task.rule';

export type StartTask = (task: StopTask, stop: Delivery) => void;

interface OpenTask {
  task: Exclude<StopTask, 'earlier' | 'later'>;
  stop: Delivery;
}

const TaskDialog = ({
  task,
  trip,
  ...props
}: OpenTask & { trip?: TripSummary; onClose(): void }): ReactNode => {
  if (task === 'edit') return <EditStopDialog {...props} />;
  if (task === 'position') return <PositionDialog {...props} />;
  if (task === 'reopen')
    return <ReopenDialog {...props} isTripRunning={trip?.status === 'in_progress'} />;
  const { stop, onClose } = props;
  return (
    <MoveDialog
      kind={task}
      stops={[{ ...stop, customerName: stop.customer.name }]}
      onClose={onClose}
    >
      {trip?.driverId && <UnsentWarning driverId={trip.driverId} />}
    </MoveDialog>
  );
};

/** The page holds the dialog, not the card, so that typed work outlives the stop's leaving the page. */
export const useStopTasks = (trip?: TripSummary): { start: StartTask; dialog: ReactNode } => {
  const [open, setOpen] = useState<OpenTask | null>(null);
  const { mutate: reorder } = useAction(reorderStop, { text: stopActionsText });
  const start: StartTask = useCallback(
    (task, stop) => {
      if (task !== 'earlier' && task !== 'later') return setOpen({ task, stop });
      const sequence = Math.max(1, stop.sequence + (task === 'earlier' ? -1 : 1));
      reorder({ params: stop, body: { tripId: stop.tripId ?? '', sequence } });
    },
    [reorder],
  );
  return {
    start,
    dialog: open && <TaskDialog {...open} trip={trip} onClose={() => setOpen(null)} />,
  };
};
