import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import type { Selectable } from 'kysely';
import type { DeliveriesTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { findTripsWithStop, lockStartedTrip, type LockedDriverTrip } from '../driver-records';

export interface LockedDriverStop {
  trip: LockedDriverTrip;
  delivery: Selectable<DeliveriesTable>;
  lateFlag: NoteFlag | null;
}

/** Locks a stop and the trip on which the driver had it, which it may since have left. */
export const lockDriverStop = async (
  tx: Transaction,
  deliveryId: string,
  namedTripId?: string,
): Promise<LockedDriverStop> => {
  const trips = await findTripsWithStop(tx, deliveryId);
  const placement = trips.find(({ id }) => id === (namedTripId ?? id));
  if (!placement) throw notFound();

  const trip = await lockStartedTrip(tx, placement.id);
  const delivery = await tx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('id', '=', deliveryId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return {
    trip,
    delivery,
    lateFlag: trip.lateFlag ?? (delivery.tripId === trip.id ? null : 'after_removal'),
  };
};
