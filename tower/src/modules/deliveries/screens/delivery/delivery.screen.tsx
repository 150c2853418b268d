import { getStop } from '@haulnote/contract/planning/stop.route';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useText } from '../../../../shared/i18n/text.hook';
import { stopActionsText } from '../../../../shared/stops/stop-actions.locales';
import { StopCard } from '../../../../shared/stops/stop-card.component';
import { pathOfStop, tasksFor } from '../../../../shared/stops/stop-task.rule';
import { useStopTasks } from '../../../../shared/stops/stop-tasks.hook';
import { ReturnPill } from '../../../../shared/stops/whereabouts.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { deliveriesText } from '../../deliveries.locales';

/** A stop's lasting address: it shows one that is on no trip, and leads to the trip of any other. */
export const DeliveryScreen = (): ReactNode => {
  const t = useText(deliveriesText);
  const action = useText(stopActionsText);
  const { id = '' } = useParams();
  const query = useLiveQuery(getStop, { params: { id } }, ['trips', 'returned-stops']);
  const { start, dialog } = useStopTasks();
  return (
    <>
      <Loaded query={query}>
        {stop => {
          // A cached copy may name a trip that the stop has since left.
          if (stop.tripId)
            return (
              query.isFetchedAfterMount && !dialog && <Navigate to={pathOfStop(stop)} replace />
            );
          const task = stop.returnReason === 'dropped' ? 'restore' : 'move';
          return (
            <Page
              title={t('offTrip')}
              badge={stop.returnReason && <ReturnPill reason={stop.returnReason} />}
              actions={<Button onClick={() => start(task, stop)}>{action(`task.${task}`)}</Button>}
            >
              <StopCard stop={stop} tasks={tasksFor(stop, undefined)} onTask={start} />
            </Page>
          );
        }}
      </Loaded>
      {dialog}
    </>
  );
};
