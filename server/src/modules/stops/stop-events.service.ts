import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { EventType } from '../../core/events/event-types';
import type { CompanyTransaction } from '../../core/transaction';

/** Records one event for each trip, however many of these stops it has, and one for those on none. */
export const recordForEachTrip = (
  tx: CompanyTransaction,
  type: Extract<EventType, `stops.${string}`>,
  stops: readonly { id: string; tripId: string | null }[],
): void => {
  for (const [tripId, ofTrip] of groupBy(stops, stop => stop.tripId ?? undefined))
    tx.record({
      type,
      subjectId: tripId ?? tx.companyId,
      tripId,
      stopIds: ofTrip.map(({ id }) => id),
    });
};
