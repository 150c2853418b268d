import type { TripChoice } from '@haulnote/contract/imports/import.schema';
import { sql, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import type { TripHeading } from './intake.interface';

export interface Fleet {
  vehicleIds: Map<string, string>;
  /** Everyone whom a name, an e-mail address or a licence number could mean. */
  driverIds: Map<string, string[]>;
  /** The choice without a vehicle or driver that is not one of the company's active ones. */
  vet(choice?: TripChoice): TripChoice;
}

/** The active vehicles and drivers that these trips and choices name. */
export const loadFleet = async (
  db: Database,
  companyId: string,
  trips: readonly TripHeading[],
  choices: readonly TripChoice[],
): Promise<Fleet> => {
  const named = (field: keyof TripHeading): string[] =>
    [...new Set(trips.map(trip => trip[field]))].filter(Boolean);
  const chosen = (field: 'vehicleId' | 'driverId') =>
    isAnyOf(
      'id',
      choices.flatMap(choice => choice[field] ?? []),
    );
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where(eb => eb.and({ companyId, active: true }))
    .where(sql<SqlBool>`(plate = any(${named('vehiclePlate')}) or ${chosen('vehicleId')})`)
    .execute();
  const drivers = await sql<{ typed: string; ids: string[] }>`
    select typed, json_agg(distinct id) as ids
    from accounts, unnest(array[email, sort_name, lower(licence_number)]) known, unnest(${named('driver')}::text[]) typed
    where company_id = ${companyId} and role = 'driver' and active and known = fold(typed)
    group by typed`.execute(db);
  const chosenDrivers = await db
    .selectFrom('accounts')
    .select('id')
    .where(eb => eb.and({ companyId, active: true, role: 'driver' }))
    .where(chosen('driverId'))
    .execute();
  const active: Record<string, { id: string }[] | undefined> = {
    vehicleId: vehicles,
    driverId: chosenDrivers,
  };
  return {
    vehicleIds: new Map(vehicles.map(({ id, plate }) => [plate, id])),
    driverIds: new Map(drivers.rows.map(({ typed, ids }) => [typed, ids])),
    vet: (choice = {}) =>
      Object.fromEntries(
        Object.entries(choice).filter(
          ([field, value]) =>
            value === null || (active[field]?.some(({ id }) => id === value) ?? true),
        ),
      ),
  };
};
