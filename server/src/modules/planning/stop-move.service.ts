import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { WithReason } from '@haulnote/contract/planning/stop.route';
import type { StopMove } from '@haulnote/contract/planning/stop.schema';
import type { OneStopEventType } from '../../core/events/event-types';
import type { Transaction } from '../../core/transaction';
import { refuseOverfullTrips } from '../../shared/trip-size.service';
import { closeSequenceGaps, placeStops, setStopsAside } from '../stops';
import { lockTrip, type LockedTrip } from '../trips';
import { refuseUnseenLateNotes } from './late-note.service';
import { lockStops, type LockedStop } from './lock-stops.service';
import { refuseResolved, stopChanged } from './refusals';
import { claimSequence } from './stop-order.service';

/** A trip's id, `returned` or `dropped`. */
const placeOf = ({ trip, returnReason }: LockedStop): string =>
  trip?.id ?? (returnReason === 'dropped' ? 'dropped' : 'returned');

const eventTypeOf = (stop: LockedStop, to: StopMove['to']): OneStopEventType => {
  if (to === 'dropped') return 'stop.cancelled';
  if (to === 'returned') return stop.trip ? 'stop.removed' : 'stop.reactivated';
  return 'stop.moved';
};

const appendTo = async (tx: Transaction, trip: LockedTrip, ids: string[]): Promise<void> => {
  const first = await claimSequence(tx, trip, ids.length);
  await placeStops(
    tx,
    ids.map((id, index) => ({ id, tripId: trip.id, sequence: first + index })),
  );
  await refuseOverfullTrips(tx, [trip.id]);
};

/** Moves all of the stops or none. A stop keeps its id and its evidence wherever it goes. */
export const relocateStops = async (
  tx: Transaction,
  { stops, to, reason }: WithReason<StopMove>,
): Promise<void> => {
  const targetId = typeof to === 'string' ? undefined : to.tripId;
  const seenOn = new Map(stops.map(({ id, tripId }) => [id, tripId]));
  const asked = [...seenOn.keys()];
  const moving = inOrderOf(asked, await lockStops(tx, asked, targetId)).filter(
    stop => placeOf(stop) !== (targetId ?? to),
  );
  if (moving.length === 0) return;
  for (const stop of moving) {
    refuseResolved(stop);
    // A stop that came back meanwhile is anyone's to plan. One that a colleague placed or dropped is not.
    const isTaken = stop.trip
      ? stop.trip.id !== seenOn.get(stop.id)
      : stop.returnReason === 'dropped' && (to !== 'returned' || seenOn.get(stop.id) !== null);
    if (isTaken) throw stopChanged();
  }
  await refuseUnseenLateNotes(tx, stops);

  const ids = moving.map(({ id }) => id);
  const target = targetId ? await lockTrip(tx, targetId) : undefined;
  if (target) await appendTo(tx, target, ids);
  else await setStopsAside(tx, ids, to === 'dropped' ? 'dropped' : 'removed');
  for (const source of new Set(moving.flatMap(({ trip }) => trip ?? []))) {
    // On the road, a driver knows the stops by their numbers.
    if (source.status === 'available') await closeSequenceGaps(tx, source.id);
  }
  for (const stop of moving) {
    tx.record({
      type: eventTypeOf(stop, to),
      subjectId: stop.id,
      subjectLabel: stop.customerName,
      tripId: (target ?? stop.trip)?.id,
      stopIds: [stop.id],
      before: { trip: stop.trip?.code },
      after: { trip: target?.code },
      reason,
    });
  }
};
