import type { TripStep } from '@haulnote/contract/corrections/correction.schema';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import type { TripStart } from '@haulnote/contract/trips/trip.schema';
import { sql } from 'kysely';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  type DriverTransaction,
  type LockedDriverTrip,
} from '../driver-records';
import { checkDrivingTimeSoon } from '../journey';
import { addCorrection, IS_ENDED_BY_OFFICE } from '../trips';

/** Whether the office ended the trip or recorded one of its deliveries, as it does for a lost phone. */
export const hasOfficeStoodIn = async ({ db }: Transaction, tripId: string): Promise<boolean> => {
  const trip = await db
    .selectFrom('trips')
    .select('id')
    .where('id', '=', tripId)
    .where(
      sql<boolean>`(${IS_ENDED_BY_OFFICE} or exists (
        select from deliveries join delivery_notes on delivery_id = deliveries.id
        where deliveries.trip_id = ${tripId} and entered_by_office is not null
      ))`,
    )
    .executeTakeFirst();
  return trip !== undefined;
};

/** Takes a start or an end that the trip already has, since a refusal would hold back the phone's other records. */
export const keepSecondReading = async (
  tx: DriverTransaction,
  trip: LockedDriverTrip,
  step: TripStep,
  { id, at, odometer, lat, lng }: TripStart,
): Promise<Answer<Receipt>> => {
  await addCorrection(tx, { id, tripId: trip.id, step, kind: 'kept', at, odometer, lat, lng });
  const since = trip.startedAt ?? at;
  await checkDrivingTimeSoon(tx, { driverId: tx.actor.id, tripId: trip.id, since });
  return acknowledgeRecord(tx, { id, subject: 'odometer', trip, at, flag: null });
};
