import { inOrderOf, movedBefore } from '@haulnote/contract/core/in-order.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { showToast } from '../../../shared/ui/toast.util';
import { stopsRepository } from '../../stops';
import { tripStopsText } from '../trip-stops.locales';

interface PendingOrder {
  /** In the order last asked for, which may still be on its way to the server. */
  stops: Delivery[];
  /** Puts stops before another pending one, or last. */
  move(ids: string[], beforeId: string | undefined): void;
}

const idsOf = (stops: readonly Delivery[]): string[] => stops.map(({ id }) => id);

export const usePendingOrder = ({ id, deliveries }: Trip): PendingOrder => {
  const client = useQueryClient();
  const [asked, setAsked] = useState<string[]>([]);
  const { mutate } = useMutation({
    // Each change starts from the one before, so quick key presses are sent in turn.
    scope: { id },
    mutationFn: (body: { from: string[]; to: string[] }) =>
      stopsRepository.reorderTrip.send({ params: { id }, body }),
    onError: error => showToast(describeError(error, tripStopsText), 'failed'),
    onSettled: async (_reply, _error, { to }) => {
      await client.invalidateQueries({ queryKey: ['live-trip', id] });
      setAsked(latest => (latest === to ? [] : latest));
    },
  });
  const stops = useMemo(() => {
    const pending = deliveries.filter(stop => stop.tripId === id && !isResolved(stop));
    return inOrderOf([...asked, ...idsOf(pending)], pending);
  }, [asked, deliveries, id]);

  const move = (ids: string[], beforeId: string | undefined): void => {
    const from = idsOf(stops);
    const index = beforeId ? from.indexOf(beforeId) : from.length;
    const to = idsOf(movedBefore(stops, inOrderOf(ids, stops), index));
    if (to.join() === from.join()) return;
    setAsked(to);
    mutate({ from, to });
  };
  return { stops, move };
};
