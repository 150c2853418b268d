import type { SyncReport } from '@haulnote/contract/accounts/account.schema';
import { API_VERSION, LEAST_APP_API_VERSION } from '@haulnote/contract/core/version';
import { sql, type RawBuilder } from 'kysely';

/** What the phone of the driver in this column last said that it still holds. */
export const syncReportOf = (column: string): RawBuilder<SyncReport | null> => sql`(
  select json_build_object('reportedAt', reported_at, 'pendingCount', pending_count, 'failedCount', failed_count,
    'appVersion', app_version, 'isAppTooOld', api_version < ${sql.lit(LEAST_APP_API_VERSION)},
    'isAppNewer', api_version > ${sql.lit(API_VERSION)})
  from sync_reports where sync_reports.driver_id = ${sql.ref(column)}
)`;
