import { fitsReplacedStart } from '@haulnote/contract/corrections/correction.rule';
import type { Receipt } from '@haulnote/contract/trips/record.schema';
import { checkEndOdometer } from '@haulnote/contract/trips/trip.rule';
import type { TripEnd, TripStart } from '@haulnote/contract/trips/trip.schema';
import { NOW } from '../../core/database/database';
import { ApiError, onViolation, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import type { Answer } from '../../shared/write-once.service';
import {
  acknowledgeRecord,
  flagRecord,
  lockDriverTrip,
  type DriverRecord,
  type DriverTransaction,
  type LockedDriverTrip,
} from '../driver-records';
import { addCorrection, loadCorrections } from '../trips';
import { announceStart } from '../tracking';
import { hasOfficeStoodIn, keepSecondReading } from './lost-phone.service';
import { returnPendingStops } from './pending-stops.service';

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
  if (trip.status !== 'available') {
    if (await hasOfficeStoodIn(tx, id)) return keepSecondReading(tx, trip, 'start', start);
    throw new ApiError('trip_already_started');
  }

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
  await announceStart(tx, id);
  return accept(tx, record, start.odometer);
};

/**
 * Notes a start that was refused because another of the driver's trips is running. The refusal is not
 * stored as the start's answer, so the same start goes through once that trip is over.
 */
export const postponeStart = async (
  tx: Transaction,
  start: TripStart,
  tripId: string,
): Promise<void> =>
  flagRecord(tx, recordOf('start', await lockDriverTrip(tx, tripId), start), 'start_postponed');

/** A reading that fits the driver's start but not the office's is kept, and leaves the trip without one. */
const settleFinalReading = async (
  tx: DriverTransaction,
  { id: tripId, startOdometer }: LockedDriverTrip,
  { id, at, odometer }: TripEnd,
): Promise<number | null> => {
  const problems = checkEndOdometer(startOdometer ?? 0, odometer);
  if (!problems.odometer) return odometer;
  if (!fitsReplacedStart(await loadCorrections(tx.db, tripId), odometer)) refuseProblems(problems);
  await addCorrection(tx, { id, tripId, step: 'end', kind: 'kept', at, odometer });
  return null;
};

export const recordEnd = async (
  tx: DriverTransaction,
  end: TripEnd,
  { id }: { id: string },
): Promise<Answer<Receipt>> => {
  const trip = await lockDriverTrip(tx, id);
  const record = recordOf('end', trip, end);
  if (trip.lateFlag) return refuseLate(tx, record);
  if (trip.status === 'available') throw new ApiError('trip_not_started');
  if (trip.status !== 'in_progress') {
    if (await hasOfficeStoodIn(tx, id)) return keepSecondReading(tx, trip, 'end', end);
    throw new ApiError('trip_already_finished');
  }
  const endOdometer = await settleFinalReading(tx, trip, end);
  await returnPendingStops(tx, record, end.knownDeliveryIds);

  await tx.db
    .updateTable('trips')
    .set({
      status: 'finished',
      endedAt: end.at,
      closedAt: NOW,
      endOdometer,
      endLat: end.lat,
      endLng: end.lng,
    })
    .where('id', '=', id)
    .execute();
  if (endOdometer !== null) return accept(tx, record, endOdometer);
  await flagRecord(tx, record, 'no_final_reading');
  return acknowledgeRecord(tx, record);
};
