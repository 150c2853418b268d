import { LIVE_EVENTS, type Topic } from '@haulnote/contract/core/live';
import { sql } from 'kysely';
import { groupCalls } from '../../core/database/group-calls';
import { ROOMS } from '../../core/live/rooms';
import type { Services } from '../../core/module';
import type { CallingApp } from './version-check.service';

interface SyncReport extends CallingApp {
  driverId: string;
  companyId: string;
  pendingCount: number;
  failedCount: number;
}

export type SaveSyncReport = (report: SyncReport) => Promise<void>;

// They are most of a large fleet's writes, and nobody waits for one.
const GROUPING = { largestGroup: 1000, restMs: 20 };

/** Every phone reports each minute, so the Tower hears only of new counts, a new version and a silence's end. */
export const createSyncReportStore = ({ preparedDb, live }: Services): SaveSyncReport =>
  groupCalls(async reports => {
    const latest = [...new Map(reports.map(report => [report.driverId, report])).values()];
    // In key order, so that two processes cannot deadlock. The subquery still sees the row as it was.
    const { rows } = await sql<{ companyId: string; isNews: boolean }>`
      insert into sync_reports as saved (driver_id, company_id, pending_count, failed_count, app_version, api_version)
      select * from json_to_recordset(${JSON.stringify(latest)}) as (
        "driverId" uuid, "companyId" uuid, "pendingCount" int, "failedCount" int, "appVersion" text, "apiVersion" int)
      order by "driverId"
      on conflict (driver_id) do update
      set (pending_count, failed_count, app_version, api_version, reported_at)
        = (excluded.pending_count, excluded.failed_count, excluded.app_version, excluded.api_version, now())
      returning company_id, (
        select (pending_count, failed_count, app_version) = (saved.pending_count, saved.failed_count, saved.app_version)
          and reported_at > now() - interval '5 minutes'
        from sync_reports where driver_id = saved.driver_id
      ) is not true as is_news`.execute(preparedDb);

    const towers = new Set(rows.filter(row => row.isNews).map(row => ROOMS.tower(row.companyId)));
    live.emit([...towers], LIVE_EVENTS.changed, ['sync-reports'] satisfies Topic[]);
    return reports.map(() => undefined);
  }, GROUPING);
