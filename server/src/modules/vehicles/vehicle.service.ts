import type { Edit } from '@haulnote/contract/core/edit.rule';
import type { VehicleFields } from '@haulnote/contract/vehicles/vehicle.schema';
import { sql } from 'kysely';
import { ApiError, notFound, onViolation } from '../../core/http/api-error';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { refreshProfiles } from '../company';
import { lockOpenTrips } from '../trips';
import { selectVehicles } from './vehicles.query';

const refuseTaken = onViolation({
  vehicles_plate_taken: () =>
    new ApiError('taken', {
      message: 'Another vehicle has this plate.',
      fields: { plate: 'taken' },
    }),
  vehicles_tracker_taken: () =>
    new ApiError('taken', {
      message: 'Another vehicle has this tracker.',
      fields: { trackerId: 'taken' },
    }),
});

export const addVehicle = async (
  tx: Transaction,
  vehicle: VehicleFields,
): Promise<{ id: string }> => {
  const { id } = await tx.db
    .insertInto('vehicles')
    .values({ ...vehicle, companyId: tx.companyId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTaken);
  tx.record({
    type: 'vehicle.created',
    subjectId: id,
    subjectLabel: vehicle.plate,
    after: vehicle,
  });
  return { id };
};

export const editVehicle = async (
  tx: Transaction,
  id: string,
  edit: Edit<VehicleFields>,
): Promise<void> => {
  const { db, companyId } = tx;
  const tripIds = await lockOpenTrips(tx, sql`vehicle_id = ${id}`);
  const stored = await selectVehicles(db, companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<VehicleFields>(stored, edit);
  if (!changes) return;
  await db.updateTable('vehicles').set(changes).where('id', '=', id).execute().catch(refuseTaken);
  tx.record({
    type: 'vehicle.updated',
    subjectId: id,
    subjectLabel: changes.plate ?? stored.plate,
    otherTripIds: tripIds,
    before: stored,
    after: changes,
  });

  const drivers = await db
    .selectFrom('accounts')
    .select('id')
    .where('defaultVehicleId', '=', id)
    .execute();
  refreshProfiles(
    tx,
    drivers.map(driver => driver.id),
  );
};
