import type { Selectable } from 'kysely';
import type { TripsTable } from '../../core/database/tables';
import { notFound } from '../../core/http/api-error';
import type { CompanyWork } from '../../core/work';

export type LockedTrip = Selectable<TripsTable>;

/** Takes the lock that comes before any change to a trip or its stops. */
export const lockTrip = ({ db, companyId }: CompanyWork, id: string): Promise<LockedTrip> =>
  db
    .selectFrom('trips')
    .selectAll()
    .where(eb => eb.and({ companyId, id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
