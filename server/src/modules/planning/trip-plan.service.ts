import { checkReassignment, detailsOf } from '@haulnote/contract/planning/company-trip.rule';
import type { TripDetails } from '@haulnote/contract/planning/company-trip.schema';
import { editBetween, type Edit } from '@haulnote/contract/planning/edit.rule';
import type { PlannedTrip } from '@haulnote/contract/planning/plan.schema';
import { ApiError, conflict, onViolation, refuseProblems } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit, type AuditValues } from '../../shared/audit.service';
import { lockTrip, type LockedTrip } from '../../shared/trips/lock-trip.service';
import { checkAssignment, insertTrip, refuseTakenCode } from '../../shared/trips/plan.service';
import { selectTripSummaries } from '../../shared/trips/trip.query';
import { refuseClashes, refuseClosed } from './refusals';

const readableDetails = async ({ db, companyId }: Work, id: string): Promise<AuditValues> => {
  const { code, vehiclePlate, driverName, plannedStart } = await selectTripSummaries(db, companyId)
    .where('trips.id', '=', id)
    .executeTakeFirstOrThrow();
  return { code, vehicle: vehiclePlate, driver: driverName, plannedStart };
};

export const planTrip = async (work: Work, plan: PlannedTrip): Promise<{ id: string }> => {
  const id = await insertTrip(work, plan);
  await audit(work, {
    action: 'trip.created',
    subjectId: id,
    subjectLabel: plan.code,
    after: await readableDetails(work, id),
  });
  return { id };
};

const checkNewAssignment = async (
  work: Work,
  trip: LockedTrip,
  changes: Partial<TripDetails>,
): Promise<void> => {
  const next = { ...trip, ...changes };
  refuseClosed(trip);
  refuseProblems(checkReassignment(trip, next));
  // A vehicle that was retired on the road must not stop its trip from changing hands.
  await checkAssignment(work, next).catch(error => {
    const refused = error instanceof ApiError && error.fields;
    if (!refused || Object.keys(refused).some(field => field in changes)) throw error;
  });
};

const refuseBusyDriver = onViolation({
  trips_one_active: () =>
    conflict('driver_busy', 'This driver has another trip in progress.', {
      driverId: 'driver_busy',
    }),
});

export const changeTrip = async (
  work: Work,
  id: string,
  edit: Edit<TripDetails>,
): Promise<void> => {
  const trip = await lockTrip(work, id);
  const stored = detailsOf(trip);
  refuseClashes(stored, edit);
  const { to: changes } = editBetween(stored, { ...stored, ...edit.to });
  if (Object.keys(changes).length === 0) return;
  const isReassigned = 'driverId' in changes || 'vehicleId' in changes;
  if (isReassigned) await checkNewAssignment(work, trip, changes);

  const before = await readableDetails(work, id);
  await work.db
    .updateTable('trips')
    .set(changes)
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenCode)
    .catch(refuseBusyDriver);
  await audit(work, {
    action: isReassigned ? 'trip.reassigned' : 'trip.updated',
    subjectId: id,
    subjectLabel: changes.code ?? trip.code,
    before,
    after: await readableDetails(work, id),
  });
  work.touchTrip(id);
};
