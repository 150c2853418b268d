import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { stopsRepository } from '../../stops';
import { estimateText } from '../estimate.locales';
import { useTripOutlook } from '../hooks/trip-outlook.hook';
import { plannerRepository } from '../planner.repository';
import { BestOrderDialog } from './best-order-dialog.component';

export const TripBestOrder = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(estimateText);
  const stops = useTripOutlook(trip)?.stops ?? [];
  const search = useRequest(plannerRepository.findTripOrder);
  const reorder = useRequest(stopsRepository.reorderTrip, {
    text: estimateText,
    onDone: search.reset,
  });
  const params = { id: trip.id };
  return (
    <>
      {stops.filter(({ place }) => place).length > 1 && (
        <Button
          size="xs"
          variant="default"
          loading={search.isPending}
          onClick={() => search.mutate({ params })}
        >
          {t('bestOrder')}
        </Button>
      )}
      {search.data && (
        <BestOrderDialog
          taskId={search.data.taskId}
          stops={stops}
          isSaving={reorder.isPending}
          onAccept={({ from, to }) => reorder.mutate({ params, body: { from, to } })}
          onClose={search.reset}
        />
      )}
    </>
  );
};
