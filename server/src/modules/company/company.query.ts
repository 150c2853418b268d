import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Database } from '../../core/database/database';

export const loadCompany = (db: Database, companyId: string): Promise<Company> =>
  db
    .selectFrom('companies')
    .select([
      'id',
      'name',
      'country',
      'currency',
      'timeZone',
      'language',
      'expenseLimit',
      'categoryLimits',
      'drivingRules',
      'requiresStubs',
      'stubIsSignature',
      'tracksTrips',
      'sendsTrackingLinks',
      'lastErasureAt',
    ])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
