import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type {
  TrackingMessageState,
  TripTracking,
} from '@haulnote/contract/tracking/tracking.route';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';

// An overdue message will not be sent, even if its job has not had a turn to say so.
const STATE = sql<TrackingMessageState>`case when state = 'waiting' and send_by < now() then 'failed' else state end`;

export const loadTripTracking = async (
  db: Database,
  companyId: string,
  tripId: string,
): Promise<TripTracking> => {
  const { mobile, country } = await db
    .selectFrom('trips')
    .innerJoin('companies', 'companies.id', 'trips.companyId')
    .leftJoin('accounts', 'accounts.id', 'trips.driverId')
    .select(['mobile', 'country'])
    .where('trips.companyId', '=', companyId)
    .where('trips.id', '=', tripId)
    .executeTakeFirstOrThrow(notFound);
  const messages = await db
    .selectFrom('trackingMessages')
    .innerJoin('deliveries', 'deliveries.id', 'deliveryId')
    .select(['deliveryId', STATE.as('state')])
    .where('deliveries.tripId', '=', tripId)
    .where('trackingMessages.tripId', '=', tripId)
    .where('state', '<>', 'needless')
    .execute();
  return { driverMobile: toMobileNumber(mobile ?? '', country), messages };
};
