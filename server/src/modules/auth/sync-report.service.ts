import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import type { AccountRef } from './password.service';
import type { CallingApp } from './version-check.service';

// The subquery still sees the row as it was before this statement.
const SAVE_REPORT = `
  insert into sync_reports (driver_id, company_id, pending_count, failed_count, app_version, api_version)
  values ($1, $2, $3, $4, $5, $6)
  on conflict (driver_id) do update
  set pending_count = $3, failed_count = $4, app_version = $5, api_version = $6, reported_at = now()
  returning not exists (
    select from sync_reports where driver_id = $1 and pending_count = $3 and failed_count = $4
      and app_version = $5 and reported_at > now() - interval '5 minutes'
  ) as "isNews"`;

/** Every phone reports each minute, so the Tower hears only of new counts, a new version and a silence's end. */
export const saveSyncReport = async (
  { pool, live }: Services,
  { id, companyId }: AccountRef,
  report: CallingApp & { pendingCount: number; failedCount: number },
): Promise<void> => {
  const { pendingCount, failedCount, appVersion, apiVersion } = report;
  const { rows } = await pool.query<{ isNews: boolean }>({
    name: 'save_sync_report',
    text: SAVE_REPORT,
    values: [id, companyId, pendingCount, failedCount, appVersion, apiVersion],
  });
  if (rows[0]?.isNews)
    live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, ['sync-reports'] satisfies Topic[]);
};
