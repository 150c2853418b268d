import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import type { AccountRef } from './password.service';

// The subquery still sees the row as it was before this statement.
const SAVE_REPORT = `
  insert into sync_reports (driver_id, company_id, pending_count, failed_count) values ($1, $2, $3, $4)
  on conflict (driver_id) do update set pending_count = $3, failed_count = $4, reported_at = now()
  returning not exists (
    select from sync_reports where driver_id = $1 and pending_count = $3 and failed_count = $4
      and reported_at > now() - interval '5 minutes'
  ) as "isNews"`;

/** Every phone reports each minute, so the Tower hears only of new counts and of a silence's end. */
export const saveSyncReport = async (
  { pool, live }: Services,
  { id, companyId }: AccountRef,
  { pendingCount, failedCount }: { pendingCount: number; failedCount: number },
): Promise<void> => {
  const { rows } = await pool.query<{ isNews: boolean }>({
    name: 'save_sync_report',
    text: SAVE_REPORT,
    values: [id, companyId, pendingCount, failedCount],
  });
  if (rows[0]?.isNews)
    live.emit(ROOMS.tower(companyId), LIVE_EVENTS.changed, ['sync-reports'] satisfies Topic[]);
};
