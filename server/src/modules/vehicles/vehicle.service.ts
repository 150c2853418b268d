import type { Edit } from '@haulnote/contract/company/edit.schema';
import type { VehicleFields } from '@haulnote/contract/vehicles/vehicle.schema';
import { sql } from 'kysely';
import { conflict, notFound, onViolation } from '../../core/http/api-error';
import type { Work } from '../../core/work';
import { audit } from '../../shared/audit.service';
import { changesOf } from '../../shared/company/merge-edit.rule';
import { holdOpenTrips, refreshProfiles } from '../../shared/company/tell-phones.service';
import { selectVehicles } from './vehicles.query';

const refuseTakenPlate = onViolation({
  vehicles_plate_taken: () =>
    conflict('taken', 'Another vehicle has this plate.', { plate: 'taken' }),
});

export const addVehicle = async (work: Work, vehicle: VehicleFields): Promise<{ id: string }> => {
  const { id } = await work.db
    .insertInto('vehicles')
    .values({ ...vehicle, companyId: work.companyId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenPlate);
  await audit(work, {
    action: 'vehicle.created',
    subjectId: id,
    subjectLabel: vehicle.plate,
    after: vehicle,
  });
  work.announce('vehicles');
  return { id };
};

export const editVehicle = async (
  work: Work,
  id: string,
  edit: Edit<VehicleFields>,
): Promise<void> => {
  const { db, companyId } = work;
  const tripIds = await holdOpenTrips(work, sql`vehicle_id = ${id}`);
  const stored = await selectVehicles(db, companyId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  const changes = changesOf<VehicleFields>(stored, edit);
  if (!changes) return;
  await db
    .updateTable('vehicles')
    .set(changes)
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenPlate);
  await audit(work, {
    action: 'vehicle.updated',
    subjectId: id,
    subjectLabel: changes.plate ?? stored.plate,
    before: stored,
    after: changes,
  });

  work.announce('vehicles');
  tripIds.forEach(work.touchTrip);
  const drivers = await db
    .selectFrom('accounts')
    .select('id')
    .where('defaultVehicleId', '=', id)
    .execute();
  refreshProfiles(
    work,
    drivers.map(driver => driver.id),
  );
};
