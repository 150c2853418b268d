import type { SettlingDriver } from '@haulnote/contract/settlement/settlement.route';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { notFound } from '../../core/http/api-error';

export const loadSettlingDrivers = async (
  db: Database,
  companyId: string,
  tripId: string,
): Promise<SettlingDriver[]> => {
  const { driverId } = await db
    .selectFrom('trips')
    .select('driverId')
    .where('id', '=', tripId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);
  return db
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where(
      sql<boolean>`id in (
        select ${driverId}::uuid
        union select driver_id from expenses where trip_id = ${tripId}
        union select driver_id from payments where trip_id = ${tripId}
        union select driver_id from advances where trip_id = ${tripId})`,
    )
    .orderBy(sql`id = ${driverId}`, 'desc')
    .orderBy('name')
    .execute();
};
