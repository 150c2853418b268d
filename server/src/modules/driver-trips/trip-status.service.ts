import { randomUUID } from 'node:crypto';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { checkEndOdometer } from '@haulnote/contract/trips/trip.rule';
import type { TripEnd, TripStart } from '@haulnote/contract/trips/trip.schema';
import { sql } from 'kysely';
import { NOW } from '../../core/database/database';
import { ApiError, onViolation, refuseProblems } from '../../core/http/api-error';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  lockDriverTrip,
  lockStartedTrip,
  type DriverRecord,
  type DriverTransaction,
  type LockedDriverTrip,
} from '../driver-records';
import { returnStops } from '../stops';

const recordOf = (
  subject: 'start' | 'end',
  trip: LockedDriverTrip,
  { id, at, odometer, lat, lng }: TripStart,
): DriverRecord => ({
  id,
  subject,
  trip,
  at,
  flag: trip.lateFlag,
  context: { odometer, lat, lng },
});

/** The reading is kept in a deviation, and the refusal lets the phone move on. */
const refuseLate = async (
  tx: DriverTransaction,
  record: DriverRecord,
): Promise<Answer<Receipt>> => {
  const answer = await acknowledgeRecord(tx, record);
  return 'refusal' in answer ? answer : { refusal: { code: 'trip_taken' } };
};

const accept = async (
  tx: DriverTransaction,
  record: DriverRecord,
  lastOdometer: number,
): Promise<Answer<Receipt>> => {
  await tx.db
    .updateTable('vehicles')
    .set({ lastOdometer })
    .where('id', '=', record.trip.vehicleId)
    .execute();
  return acknowledgeRecord(tx, record);
};

export const recordStart = async (
  tx: DriverTransaction,
  start: TripStart,
  { id }: { id: string },
): Promise<Answer<Receipt>> => {
  const trip = await lockDriverTrip(tx, id);
  const record = recordOf('start', trip, start);
  if (trip.lateFlag) return refuseLate(tx, record);
  if (trip.status !== 'available') throw new ApiError('trip_already_started');

  await tx.db
    .updateTable('trips')
    .set({
      status: 'in_progress',
      driverId: tx.actor.id,
      startedAt: start.at,
      startReceivedAt: NOW,
      startOdometer: start.odometer,
      startLat: start.lat,
      startLng: start.lng,
    })
    .where('id', '=', id)
    .execute()
    .catch(
      onViolation({
        trips_one_active: () => new ApiError('active_trip_exists'),
      }),
    );
  return accept(tx, record, start.odometer);
};

/** A stop that the Tower added or reopened while the phone could not hear goes back to the Tower. */
const returnUnseenStops = async (
  tx: DriverTransaction,
  record: DriverRecord,
  knownIds: string[] | undefined,
): Promise<void> => {
  const tripId = record.trip.id;
  const pending = await tx.db
    .selectFrom('deliveries')
    .select([
      'id',
      sql<boolean>`exists (
      select from delivery_notes where delivery_id = deliveries.id and trip_id = ${tripId} and flag = 'reopened'
    )`.as('wasReopened'),
    ])
    .where('tripId', '=', tripId)
    .where('status', '=', 'pending')
    .execute();
  if (pending.some(({ id, wasReopened }) => !knownIds || (knownIds.includes(id) && !wasReopened))) {
    throw new ApiError('deliveries_pending');
  }
  for (const { id: deliveryId, wasReopened } of pending) {
    await returnStops(tx, tripId, [deliveryId], wasReopened ? 'reopened' : 'unseen');
    await flagRecord(
      tx,
      { ...record, id: randomUUID(), subject: 'stop', deliveryId, context: {} },
      'unseen_stop',
    );
  }
};

export const recordEnd = async (
  tx: DriverTransaction,
  end: TripEnd,
  { id }: { id: string },
): Promise<Answer<Receipt>> => {
  const trip = await lockStartedTrip(tx, id);
  const record = recordOf('end', trip, end);
  if (trip.lateFlag) return refuseLate(tx, record);
  if (trip.status !== 'in_progress') throw new ApiError('trip_already_finished');
  refuseProblems(checkEndOdometer(trip.startOdometer ?? 0, end.odometer));
  await returnUnseenStops(tx, record, end.knownDeliveryIds);

  await tx.db
    .updateTable('trips')
    .set({
      status: 'finished',
      endedAt: end.at,
      closedAt: NOW,
      endOdometer: end.odometer,
      endLat: end.lat,
      endLng: end.lng,
    })
    .where('id', '=', id)
    .execute();
  return accept(tx, record, end.odometer);
};
