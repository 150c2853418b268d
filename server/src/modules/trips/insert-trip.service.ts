import type { PlannedTrip } from '@haulnote/contract/planning/plan.schema';
import { ApiError, onViolation, refuseProblems } from '../../core/http/api-error';
import type { CompanyTransaction } from '../../core/transaction';
import { insertStops } from '../stops';

/** Refuses a vehicle or a driver that is not one of the company's active ones. */
export const checkAssignment = async (
  { db, companyId }: CompanyTransaction,
  { vehicleId, driverId }: Pick<PlannedTrip, 'vehicleId' | 'driverId'>,
): Promise<void> => {
  const vehicle = await db
    .selectFrom('vehicles')
    .select('id')
    .where(eb => eb.and({ companyId, id: vehicleId, active: true }))
    .executeTakeFirst();
  const driver =
    driverId &&
    (await db
      .selectFrom('accounts')
      .select('id')
      .where(eb => eb.and({ companyId, id: driverId, active: true, role: 'driver' }))
      .executeTakeFirst());
  refuseProblems({
    ...(!vehicle && { vehicleId: 'unknown' }),
    ...(driverId !== null && !driver && { driverId: 'unknown' }),
  });
};

export const refuseTakenCode = onViolation({
  trips_code_taken: () => new ApiError('code_taken', { fields: { code: 'taken' } }),
});

export const insertTrip = async (
  tx: CompanyTransaction,
  { code, vehicleId, driverId, plannedStart, deliveries }: PlannedTrip,
): Promise<string> => {
  await checkAssignment(tx, { vehicleId, driverId });
  const { id } = await tx.db
    .insertInto('trips')
    .values({ companyId: tx.companyId, code, vehicleId, driverId, plannedStart })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseTakenCode);
  await insertStops(
    tx,
    deliveries.map(({ invoices, ...fields }, index) => ({
      fields,
      invoices,
      tripId: id,
      sequence: index + 1,
    })),
  );
  return id;
};
