import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { inBatches } from '../../core/database/batches';
import { isAnyOf, type Database } from '../../core/database/database';
import {
  fieldsOf,
  IS_LATE_NOTE,
  IS_SHOWN_REVISION,
  loadGoodsToRedeliver,
  type RevisionRow,
} from '../stops';
import { selectTripSummaries } from '../trips';
import { dayOf } from './group-rows';
import type { IncomingTrip } from './intake.interface';
import { assumeSaid } from './merge/first-release';
import { lookupKeyOf, type SaidStop, type SaidTrip } from './merge/said';
import { createTextSharer } from './share-texts';
import type { StoredPlan, StoredStop, StoredTrip } from './stored-plan.interface';

type StopRow = RevisionRow &
  Omit<StoredStop, 'id' | 'fields' | 'firstFields' | 'goodsToRedeliver' | 'said'> & {
    said: SaidStop | null;
  };

// In these two, `offset 0` holds the planner to one index probe for each, whatever its statistics say.

const stopsWithInvoices = (
  companyId: string,
  field: 'number' | 'accessKey',
  wanted: readonly string[],
): RawBuilder<unknown> => sql`
  select found.* from unnest(${[...new Set(wanted)]}::text[]) wanted, lateral (
    select delivery_id from invoices join stop_invoices on invoice_id = id and is_shown
    where invoices.company_id = ${companyId} and invoice_key(${sql.ref(field)}) collate "C" = invoice_key(wanted)
    offset 0
  ) found`;

// Without a day or a reference, a customer who comes up again after a delivery is a new visit.
const stopsWithLookupKeys = (
  companyId: string,
  keys: readonly string[],
): RawBuilder<unknown> => sql`
  select found.* from unnest(${[...new Set(keys)]}::text[]) wanted, lateral (
    select delivery_id from stop_sources where company_id = ${companyId} and lookup_key = wanted
      and (not starts_with(wanted, chr(10)) or (select status from deliveries where id = delivery_id) = 'pending')
    offset 0
  ) found`;

const findStopIds = async (
  db: Database,
  companyId: string,
  tripIds: readonly string[],
  incoming: readonly IncomingTrip[],
): Promise<string[]> => {
  const invoices = incoming.flatMap(({ deliveries }) => deliveries.flatMap(stop => stop.invoices));
  const keys = invoices.map(({ accessKey }) => accessKey).filter(isAccessKey);
  const numbers = invoices.map(({ number }) => number);
  const lookupKeys = incoming.flatMap(({ code, plannedStart, deliveries }) =>
    code ? [] : deliveries.map(stop => lookupKeyOf(stop, dayOf(plannedStart))),
  );
  const { rows } = await sql<{ id: string }>`
    select id from (
      select id from deliveries where trip_id = any(${tripIds}::uuid[])
      union select delivery_id from former_stops where trip_id = any(${tripIds}::uuid[])
      union ${stopsWithInvoices(companyId, 'accessKey', keys)}
      union ${stopsWithInvoices(companyId, 'number', numbers)}
      union ${stopsWithLookupKeys(companyId, lookupKeys)}
    ) stop order by (select entry from deliveries where deliveries.id = stop.id) desc`.execute(db);
  return rows.map(({ id }) => id);
};

const loadStops = async (db: Database, companyId: string, ids: string[]): Promise<StoredStop[]> => {
  const { rows } = await sql<StopRow>`
    select found.* from unnest(${ids}::uuid[]) wanted, lateral (
      select stop_revisions.*, trip_id, sequence, deliveries.status, shown_revision, sources as digests,
        trips.code as trip_code, trips.status as trip_status,
        return_reason is not distinct from 'dropped' as is_dropped,
        (select said from stop_sources where delivery_id = deliveries.id),
        (select count(*) > 0 from delivery_notes
          where delivery_id = deliveries.id and ${IS_LATE_NOTE}) as has_late_note,
        to_json(array_remove(trip_id || array(select trip_id from former_stops where delivery_id = deliveries.id), null)) as trip_ids
      from deliveries join stop_revisions on ${IS_SHOWN_REVISION} left join trips on trips.id = trip_id
      where deliveries.id = wanted offset 0
    ) found`.execute(db);
  const idsOf = (isWanted: (row: StopRow) => boolean): string[] =>
    rows.filter(isWanted).map(({ deliveryId }) => deliveryId);

  const firsts = await db
    .selectFrom('stopRevisions')
    .selectAll()
    .where(
      isAnyOf(
        'deliveryId',
        idsOf(({ shownRevision }) => shownRevision > 0),
      ),
    )
    .where('number', '=', 0)
    .execute();
  const firstFields = new Map(firsts.map(first => [first.deliveryId, fieldsOf(first)]));
  const goods = await loadGoodsToRedeliver(
    db,
    companyId,
    idsOf(({ status }) => status === 'refused' || status === 'partial'),
  );

  const shareTexts = createTextSharer();
  return rows.map(row => {
    shareTexts(row);
    const { deliveryId: id, invoices, editedAt, digests } = row;
    const fields = fieldsOf(row);
    return {
      id,
      tripId: row.tripId,
      tripCode: row.tripCode,
      tripStatus: row.tripStatus,
      tripIds: row.tripIds,
      sequence: row.sequence,
      status: row.status,
      shownRevision: row.shownRevision,
      isDropped: row.isDropped,
      hasLateNote: row.hasLateNote,
      fields,
      firstFields: firstFields.get(id),
      invoices,
      goodsToRedeliver: goods.get(id),
      said: row.said ?? assumeSaid({ fields, invoices, editedAt, digests }),
      digests: row.said ? null : digests,
    };
  });
};

/** What the company already has of these trips: by their codes, and by their stops and invoices. */
export const loadStoredPlan = async (
  db: Database,
  companyId: string,
  codes: readonly string[],
  incoming: readonly IncomingTrip[],
): Promise<StoredPlan> => {
  const loadTrips = (wanted: readonly string[]): Promise<StoredTrip[]> =>
    selectTripSummaries(db, companyId)
      .select(
        sql<SaidTrip | null>`(select said from trip_sources where trip_id = trips.id)`.as('said'),
      )
      .where(sql<SqlBool>`code = any(${wanted})`)
      .orderBy('trips.createdAt')
      .execute();
  const trips = await loadTrips(codes);
  const tripIds = trips.map(({ id }) => id);
  const batches: StoredStop[][] = [];
  await inBatches(await findStopIds(db, companyId, tripIds, incoming), async ids => {
    const place = batches.push([]) - 1;
    batches[place] = await loadStops(db, companyId, ids);
  });
  const stops = batches.flat();

  // Rows without a code may mean the trip that their stops are on already.
  const otherCodes = new Set(
    stops.flatMap(({ said, tripCode }) => (said.lookupKey && tripCode) || []),
  );
  codes.forEach(code => otherCodes.delete(code));
  return {
    stops,
    trips: otherCodes.size > 0 ? trips.concat(await loadTrips([...otherCodes])) : trips,
  };
};
