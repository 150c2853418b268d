import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Navigate } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { pathOfStop, ReturnPill, stopActionsFor, stopActionsText, StopCard } from '../../../stops';
import { deliveriesText } from '../../deliveries.locales';
import { useDeliveryViewModel } from './delivery.view-model';

/** A stop's lasting address: it shows one that is on no trip, and leads to the trip of any other. */
export const DeliveryScreen = (): ReactNode => {
  const t = useText(deliveriesText);
  const stopWords = useText(stopActionsText);
  const { query, start, dialog } = useDeliveryViewModel();
  return (
    <>
      <Loaded query={query}>
        {stop => {
          // A cached copy may name a trip that the stop has since left.
          if (stop.tripId)
            return (
              query.isFetchedAfterMount && !dialog && <Navigate to={pathOfStop(stop)} replace />
            );
          const action = stop.returnReason === 'dropped' ? 'restore' : 'move';
          return (
            <Page
              title={t('offTrip')}
              badge={stop.returnReason && <ReturnPill reason={stop.returnReason} />}
              actions={
                <Button onClick={() => start(action, stop)}>{stopWords(`action.${action}`)}</Button>
              }
            >
              <StopCard stop={stop} actions={stopActionsFor(stop, undefined)} onAction={start} />
            </Page>
          );
        }}
      </Loaded>
      {dialog}
    </>
  );
};
