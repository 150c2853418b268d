import { randomUUID } from 'node:crypto';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { checkEndOdometer } from '@haulnote/contract/trips/trip.rule';
import type { TripEnd, TripStart } from '@haulnote/contract/trips/trip.schema';
import { sql } from 'kysely';
import { NOW } from '../../core/database/database';
import { conflict, onViolation, refuseProblems } from '../../core/http/api-error';
import {
  flagArrival,
  settleArrival,
  type Arrival,
  type DriverWork,
} from '../../shared/records/arrival.service';
import { holdStartedTrip, holdTrip, type HeldTrip } from '../../shared/records/held-trip.service';
import type { Answer } from '../../shared/records/write-once.service';
import { returnStops } from '../../shared/trips/return-stops.service';

const arrivalOf = (
  subject: 'start' | 'end',
  trip: HeldTrip,
  { id, at, odometer, lat, lng }: TripStart,
): Arrival => ({
  id,
  subject,
  trip,
  at,
  flag: trip.lateFlag,
  context: { odometer, lat, lng },
});

/** The reading is kept in a deviation, and the refusal lets the phone move on. */
const refuseLate = async (work: DriverWork, arrival: Arrival): Promise<Answer<Receipt>> => {
  const answer = await settleArrival(work, arrival);
  return 'refusal' in answer
    ? answer
    : { refusal: { code: 'trip_taken', message: 'This trip now belongs to another driver.' } };
};

const accept = async (
  work: DriverWork,
  arrival: Arrival,
  lastOdometer: number,
): Promise<Answer<Receipt>> => {
  await work.db
    .updateTable('vehicles')
    .set({ lastOdometer })
    .where('id', '=', arrival.trip.vehicleId)
    .execute();
  return settleArrival(work, arrival);
};

export const recordStart = async (
  work: DriverWork,
  start: TripStart,
  { id }: { id: string },
): Promise<Answer<Receipt>> => {
  const trip = await holdTrip(work, id);
  const arrival = arrivalOf('start', trip, start);
  if (trip.lateFlag) return refuseLate(work, arrival);
  if (trip.status !== 'available')
    throw conflict('trip_already_started', 'This trip has already been started.');

  await work.db
    .updateTable('trips')
    .set({
      status: 'in_progress',
      driverId: work.actor.id,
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
        trips_one_active: () => conflict('active_trip_exists', 'Finish your current trip first'),
      }),
    );
  return accept(work, arrival, start.odometer);
};

/** A stop that the Tower added or reopened while the phone could not hear goes back to the Tower. */
const returnUnseenStops = async (
  work: DriverWork,
  arrival: Arrival,
  knownIds: string[] | undefined,
): Promise<void> => {
  const tripId = arrival.trip.id;
  const pending = await work.db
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
    throw conflict(
      'deliveries_pending',
      'Every delivery must be resolved before the trip can end.',
    );
  }
  for (const { id: deliveryId, wasReopened } of pending) {
    await returnStops(work, tripId, [deliveryId], wasReopened ? 'reopened' : 'unseen');
    await flagArrival(
      work,
      { ...arrival, id: randomUUID(), subject: 'stop', deliveryId, context: {} },
      'unseen_stop',
    );
  }
};

export const recordEnd = async (
  work: DriverWork,
  end: TripEnd,
  { id }: { id: string },
): Promise<Answer<Receipt>> => {
  const trip = await holdStartedTrip(work, id);
  const arrival = arrivalOf('end', trip, end);
  if (trip.lateFlag) return refuseLate(work, arrival);
  if (trip.status !== 'in_progress')
    throw conflict('trip_already_finished', 'This trip has already been ended.');
  refuseProblems(checkEndOdometer(trip.startOdometer ?? 0, end.odometer));
  await returnUnseenStops(work, arrival, end.knownDeliveryIds);

  await work.db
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
  return accept(work, arrival, end.odometer);
};
