import type { NoteFlag } from '@haulnote/contract/trips/record.schema';
import type { Selectable } from 'kysely';
import { sideBySide } from '../../core/database/batches';
import { isOfCompany } from '../../core/database/database';
import type { DeliveriesTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { findTripsWithStop, lockStartedTrip, type LockedDriverTrip } from '../driver-records';
import { loadRevisions, type RevisionRow } from '../stops';

export interface LockedDriverStop {
  trip: LockedDriverTrip;
  delivery: Selectable<DeliveriesTable>;
  /** Newest first. */
  revisions: [RevisionRow, ...RevisionRow[]];
  lateFlag: NoteFlag | null;
}

const findTripOf = async (tx: Transaction, stopId: string, namedId?: string): Promise<string> => {
  const placement = (await findTripsWithStop(tx, stopId)).find(({ id }) => id === (namedId ?? id));
  if (!placement) throw notFound();
  return placement.id;
};

/** Locks a stop and the trip on which the driver had it, which it may since have left. */
export const lockDriverStop = async (
  tx: Transaction,
  deliveryId: string,
  namedTripId?: string,
): Promise<LockedDriverStop> => {
  const tripId = namedTripId ?? (await findTripOf(tx, deliveryId));
  const [, trip, delivery, revisionsOf] = await sideBySide(
    namedTripId && findTripOf(tx, deliveryId, namedTripId),
    lockStartedTrip(tx, tripId),
    tx.db
      .selectFrom('deliveries')
      .selectAll()
      .where('id', '=', deliveryId)
      .where(isOfCompany('deliveries', tx.companyId))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound),
    loadRevisions(tx.db, [deliveryId]),
  );
  return {
    trip,
    delivery,
    revisions: revisionsOf(deliveryId),
    lateFlag: trip.lateFlag ?? (delivery.tripId === trip.id ? null : 'after_removal'),
  };
};
