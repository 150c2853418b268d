import { checkReassignment, detailsOf } from '@haulnote/contract/planning/company-trip.rule';
import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import type { Edit } from '@haulnote/contract/core/edit.rule';
import type { PlannedTrip } from '@haulnote/contract/planning/plan.schema';
import type { EventValues } from '../../core/events/new-event';
import { ApiError, onViolation, refuseProblems } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { refuseOverfullTrips } from '../../shared/trip-size.service';
import { changesOf } from '../../shared/edit-changes.rule';
import {
  checkAssignment,
  insertTrip,
  lockTrip,
  refuseTakenCode,
  selectTripSummaries,
  type LockedTrip,
} from '../trips';
import { refuseClosed } from './refusals';

const readableDetails = async (
  { db, companyId }: Transaction,
  id: string,
): Promise<EventValues> => {
  const { code, vehiclePlate, driverName, plannedStart } = await selectTripSummaries(db, companyId)
    .where('trips.id', '=', id)
    .executeTakeFirstOrThrow();
  return { code, vehicle: vehiclePlate, driver: driverName, plannedStart };
};

export const planTrip = async (tx: Transaction, plan: PlannedTrip): Promise<{ id: string }> => {
  const id = await insertTrip(tx, plan);
  if (plan.deliveries.length > 0) await refuseOverfullTrips(tx, [id]);
  tx.record({
    type: 'trip.created',
    subjectId: id,
    subjectLabel: plan.code,
    tripId: id,
    after: await readableDetails(tx, id),
  });
  return { id };
};

const checkNewAssignment = async (
  tx: Transaction,
  trip: LockedTrip,
  changes: Partial<TripDetails>,
): Promise<void> => {
  const next = { ...trip, ...changes };
  refuseClosed(trip);
  refuseProblems(checkReassignment(trip, next));
  // A vehicle that was retired on the road must not stop its trip from changing hands.
  await checkAssignment(tx, next).catch(error => {
    const refused = error instanceof ApiError && error.fields;
    if (!refused || Object.keys(refused).some(field => field in changes)) throw error;
  });
};

const refuseBusyDriver = onViolation({
  trips_one_active: () =>
    new ApiError('driver_busy', {
      fields: {
        driverId: 'driver_busy',
      },
    }),
});

export const changeTrip = async (
  tx: Transaction,
  id: string,
  edit: Edit<TripDetails>,
): Promise<void> => {
  const trip = await lockTrip(tx, id);
  const stored = detailsOf(trip);
  const changes = changesOf<TripDetails>(stored, edit);
  if (!changes) return;
  const isReassigned = 'driverId' in changes || 'vehicleId' in changes;
  if (isReassigned) await checkNewAssignment(tx, trip, changes);

  const before = await readableDetails(tx, id);
  await tx.db
    .updateTable('trips')
    .set(changes)
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenCode)
    .catch(refuseBusyDriver);
  tx.record({
    type: isReassigned ? 'trip.reassigned' : 'trip.updated',
    subjectId: id,
    subjectLabel: changes.code ?? trip.code,
    tripId: id,
    before,
    after: await readableDetails(tx, id),
  });
};
