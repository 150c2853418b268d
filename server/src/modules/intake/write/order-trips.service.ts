import { groupBy } from '@haulnote/contract/core/group-by.util';
import { isAnyOf } from '../../../core/database/database';
import type { CompanyTransaction } from '../../../core/transaction';
import { renumberStops } from '../../stops';
import type { TripMatch } from '../match.interface';

/** The stops of these trips, in their order. */
export const loadSequences = async ({ db }: CompanyTransaction, tripIds: readonly string[]) =>
  tripIds.length === 0
    ? []
    : db
        .selectFrom('deliveries')
        .innerJoin('trips', 'trips.id', 'tripId')
        .select(['deliveries.id', 'trips.id as tripId', 'sequence', 'trips.status as tripStatus'])
        .where(isAnyOf('tripId', tripIds))
        .orderBy('sequence')
        .orderBy('entry')
        .execute();

/** The wanted stops swap places among themselves, and every other stop keeps its own. */
const rearrange = (ids: readonly string[], wanted: readonly string[]): string[] => {
  const queue = wanted.filter(id => ids.includes(id));
  const moving = new Set(queue);
  return ids.map(id => (moving.has(id) ? (queue.shift() as string) : id));
};

/** Puts each stop that has just joined before the one that the source lists next. */
const slotIn = (
  ids: readonly string[],
  listed: readonly string[],
  joinedIds: Set<string>,
): string[] => {
  const order = ids.filter(id => !(joinedIds.has(id) && listed.includes(id)));
  let place = order.length;
  for (const id of listed.toReversed()) {
    if (joinedIds.has(id)) order.splice(place, 0, id);
    else if (order.includes(id)) place = order.indexOf(id);
  }
  return order;
};

/** Numbers the stops of locked trips, after some have joined or left. */
export const orderTrips = async (
  tx: CompanyTransaction,
  tripIds: readonly string[],
  { orders, joinedIds }: { orders: Map<TripMatch, string[]>; joinedIds: Set<string> },
): Promise<void> => {
  const wholeTrips = new Map(
    [...orders.keys()]
      .filter(trip => trip.isWholeTrip && !trip.onlyAdds)
      .map(trip => [trip.id, trip]),
  );
  const stopsByTrip = groupBy(await loadSequences(tx, tripIds), ({ tripId }) => tripId);

  const renumbered = [...stopsByTrip].flatMap(([tripId, stops]) => {
    const trip = wholeTrips.get(tripId);
    const listed = (trip && orders.get(trip)) ?? [];
    // On the road, a driver knows the stops by their numbers, so gaps stay and new stops go last.
    const hasStarted = stops[0]?.tripStatus !== 'available';
    let ids = stops.map(({ id }) => id);
    if (trip?.order === 'taken') {
      const pending = trip.stops.flatMap(({ stored }) =>
        stored?.tripId === tripId && stored.status === 'pending' ? stored.id : [],
      );
      ids = rearrange(ids, pending);
    }
    if (!hasStarted) ids = slotIn(ids, listed, joinedIds);
    return stops.flatMap((before, place) => {
      const after = {
        id: ids[place] as string,
        sequence: hasStarted ? before.sequence : place + 1,
      };
      return after.id === before.id && after.sequence === before.sequence ? [] : after;
    });
  });
  await renumberStops(tx, renumbered);
};
