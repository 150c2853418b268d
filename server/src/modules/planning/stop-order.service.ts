import { LIMITS } from '@haulnote/contract/core/limits';
import { resequence } from '@haulnote/contract/planning/stop.rule';
import type { Transaction } from '../../core/transaction';
import { renumberStops } from '../stops';
import type { LockedTrip } from '../trips';
import { lockStop } from './lock-stops.service';
import { refuseClosed, refuseResolved, stopChanged, tripFull } from './refusals';

/** The number for the first of this many new stops, if the trip can take them. */
export const claimSequence = async (
  { db }: Transaction,
  trip: LockedTrip,
  newStops: number,
): Promise<number> => {
  refuseClosed(trip);
  const { count, last } = await db
    .selectFrom('deliveries')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max('sequence').as('last')])
    .where('tripId', '=', trip.id)
    .executeTakeFirstOrThrow();
  if (count + newStops > LIMITS.deliveriesPerTrip) throw tripFull();
  return (last ?? 0) + 1;
};

export const renumberStop = async (
  tx: Transaction,
  id: string,
  { tripId, sequence }: { tripId: string; sequence: number },
): Promise<void> => {
  const stop = await lockStop(tx, id);
  if (stop.trip?.id !== tripId) throw stopChanged();
  refuseResolved(stop);
  refuseClosed(stop.trip);
  const pending = await tx.db
    .selectFrom('deliveries')
    .select(['id', 'sequence'])
    .where(eb => eb.and({ tripId, status: 'pending' }))
    .orderBy('sequence')
    .orderBy('entry')
    .execute();
  const shifted = resequence(pending, { id, sequence });
  if (shifted.length === 0) return;

  await renumberStops(tx, shifted);
  tx.record({
    type: 'stop.moved',
    subjectId: id,
    subjectLabel: stop.customerName,
    tripId,
    stopIds: [id],
    before: { sequence: stop.sequence },
    after: { sequence: shifted.find(other => other.id === id)?.sequence },
  });
};
