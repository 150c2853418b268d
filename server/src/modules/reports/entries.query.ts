import type { Page } from '@haulnote/contract/core/page.schema';
import { ENTRY_SETS } from '@haulnote/contract/reports/figure.rule';
import type { EntryFilter, ReportEntry } from '@haulnote/contract/reports/report.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { paginate } from '../../core/database/paginate';
import { SUMS } from './measures.util';
import { isWithin, loadPeriod } from './period.query';

const SUBJECTS = {
  visits: { id: sql`note_id`, time: sql`select created_at from delivery_notes` },
  trips: {
    id: sql`trip_id`,
    time: sql`select coalesce(ended_at, started_at, planned_start) from trips`,
  },
};

const VISIT = sql`(
  select json_build_object('deliveryId', delivery_id, 'customerName', name, 'outcome', note.outcome,
    'occurrenceLabel', note.occurrence_label, 'isOnTime', note.is_on_time)
  from stop_revisions where delivery_id = note.delivery_id and number = note.revision_number)`;

type Found = Pick<ReportEntry, 'id' | 'tripId' | 'at'>;

export const pageEntries = async (
  db: Database,
  companyId: string,
  { by, row, reason, set, after, ...days }: EntryFilter,
): Promise<Page<ReportEntry>> => {
  const isInPeriod = isWithin(await loadPeriod(db, companyId, days));
  const { lists, of, less } = ENTRY_SETS[set];
  const subject = SUBJECTS[lists];
  const isInSet = sql`${sql.ref(of)} > ${less ? sql.ref(less) : sql`0`}`;
  const isAskedFor = sql`${row ? sql`${sql.ref(`${by}Id`)} = ${row}` : sql`true`}
    and ${reason === undefined ? sql`true` : sql`reason = ${reason}`}`;
  // One visit carries a trip's count, yet the trip is behind every row that has a share of it.
  const isOfRow =
    lists === 'trips' && row
      ? sql`exists (
          select from (select * from report_facts where trip_id = facts.trip_id offset 0) shares
          where day = facts.day and ${isAskedFor})`
      : isAskedFor;

  const found = sql<Found>`(
    select day, ${subject.id} as id, trip_id, (${subject.time} where id = facts.${subject.id}) as at
    from report_facts facts where company_id = ${companyId} and ${isInPeriod} and ${isInSet} and ${isOfRow}
    group by day, ${subject.id}, trip_id order by day desc)`;
  const page = await paginate(db.selectFrom(found.as('found')).select(['id', 'tripId', 'at']), {
    by: ['day', 'at', 'id'],
    direction: 'desc',
    after,
  });

  const { rows } = await sql<ReportEntry>`
    select entry.id, entry.at, trips.id as trip_id, code as trip_code, plate, accounts.name as driver_name,
      ${VISIT} as visit,
      (select ${SUMS} from (select * from report_facts where trip_id = trips.id offset 0) facts
        where ${subject.id} = entry.id and ${isInPeriod} and ${isAskedFor}) as sums
    from json_to_recordset(${JSON.stringify(page.rows)}) entry (id uuid, "tripId" uuid, at timestamptz)
    join trips on trips.id = entry."tripId"
    join vehicles on vehicles.id = trips.vehicle_id
    left join delivery_notes note on note.id = entry.id
    left join accounts on accounts.id = coalesce(note.driver_id, trips.driver_id)
    order by entry.at desc, entry.id desc`.execute(db);
  return { rows, next: page.next };
};
