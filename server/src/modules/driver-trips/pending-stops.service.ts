import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { ApiError } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { flagRecord, type DriverRecord } from '../driver-records';
import { IS_LATE_NOTE, returnStops } from '../stops';

interface PendingStop {
  id: string;
  wasReopened: boolean;
  hasLateNote: boolean;
}

const loadPendingStops = ({ db }: Transaction, tripId: string): Promise<PendingStop[]> =>
  db
    .selectFrom('deliveries')
    .select([
      'id',
      // A late note that was set aside while the stop was on this trip may be another trip's.
      sql<boolean>`exists (
        select from delivery_notes where delivery_id = deliveries.id and flag = 'reopened' and (
          trip_id = ${tripId} or exists (
            select from events
            where trip_id = ${tripId} and type = 'stop.reopened' and deliveries.id = any(stop_ids)
          )
        )
      )`.as('wasReopened'),
      sql<boolean>`exists (
        select from delivery_notes
        where delivery_id = deliveries.id and ${IS_LATE_NOTE}
      )`.as('hasLateNote'),
    ])
    .where(eb => eb.and({ tripId, status: 'pending' }))
    .execute();

/**
 * At a trip's end, gives the Tower the stops that have a late note, and those that it added or
 * reopened while the phone could not hear. Any other pending stop refuses the end.
 */
export const returnPendingStops = async (
  tx: Transaction,
  end: DriverRecord,
  knownIds: string[] | undefined,
): Promise<void> => {
  const tripId = end.trip.id;
  const pending = await loadPendingStops(tx, tripId);
  const unvisited = pending.filter(({ hasLateNote }) => !hasLateNote);
  if (unvisited.some(({ id, wasReopened }) => !knownIds || (knownIds.includes(id) && !wasReopened)))
    throw new ApiError('deliveries_pending');

  const lateIds = pending.filter(({ hasLateNote }) => hasLateNote).map(({ id }) => id);
  await returnStops(tx, tripId, lateIds, 'handed_back');
  for (const { id: deliveryId, wasReopened } of unvisited) {
    await returnStops(tx, tripId, [deliveryId], wasReopened ? 'reopened' : 'unseen');
    await flagRecord(
      tx,
      { ...end, id: randomUUID(), subject: 'stop', deliveryId, context: {} },
      'unseen_stop',
    );
  }
};
