import type { Delivery, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import type { Database } from '../../core/database/database';
import { loadStopsById } from '../stops';

export interface TrackedStop extends Delivery {
  returnReason: ReturnReason | null;
  tripStatus: TripStatus | null;
  driverMobile: string | null;
}

export const findTrackedStop = async (
  db: Database,
  companyId: string,
  id: string,
): Promise<TrackedStop | undefined> => {
  const [[stop], whereabouts] = await Promise.all([
    loadStopsById(db, companyId, [id]),
    db
      .selectFrom('deliveries')
      .leftJoin('trips', 'trips.id', 'deliveries.tripId')
      .leftJoin('accounts', 'accounts.id', 'trips.driverId')
      .select(['returnReason', 'trips.status as tripStatus', 'mobile as driverMobile'])
      .where('deliveries.id', '=', id)
      .executeTakeFirst(),
  ]);
  return stop && whereabouts && { ...stop, ...whereabouts };
};
