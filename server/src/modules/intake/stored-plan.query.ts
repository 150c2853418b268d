import { LIMITS } from '@haulnote/contract/core/limits';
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
import { assumeSaid, assumeSaidOfTyped } from './merge/first-release';
import { lookupKeyOf, type SaidStop, type SaidTrip } from './merge/said';
import { createTextSharer } from './share-texts';
import type { StoredPlan, StoredStop, StoredTrip } from './stored-plan.interface';

type StopRow = RevisionRow &
  Omit<StoredStop, 'id' | 'fields' | 'firstFields' | 'goodsToRedeliver' | 'said'> & {
    said: SaidStop | null;
    plannedAt: string;
  };

export interface FoundStops {
  /** Newest first, each with the clues that led to it. */
  stops: { id: string; clues: string[] }[];
  /** What was searched for, on behalf of each incoming trip. */
  cluesByTrip: string[][];
}

// `offset 0` holds the planner to one index probe for each, whatever its statistics say.
const searchForEach = (
  clues: readonly string[][],
  search: RawBuilder<unknown>,
): RawBuilder<unknown> => sql`
  select found.*, wanted from unnest(${[...new Set(clues.flat())]}::text[]) wanted, lateral (${search} offset 0) found`;

const stopsWithInvoice = (
  companyId: string,
  field: 'number' | 'accessKey',
): RawBuilder<unknown> => sql`
  select delivery_id from invoices join stop_invoices on invoice_id = id and is_shown
  where invoices.company_id = ${companyId} and invoice_key(${sql.ref(field)}) collate "C" = invoice_key(wanted)`;

// Without a day or a reference, a customer who comes up again after a delivery is a new visit.
const stopsWithLookupKey = (companyId: string): RawBuilder<unknown> => sql`
  select delivery_id from stop_sources where company_id = ${companyId} and lookup_key = wanted
    and (not starts_with(wanted, chr(10)) or (select status from deliveries where id = delivery_id) = 'pending')`;

const STOPS_EVER_ON_TRIP = sql`
  select id from deliveries where trip_id = wanted::uuid
  union all select delivery_id from former_stops where trip_id = wanted::uuid`;

/** The stored stops of these trips: by the trips that they name, and by their stops and invoices. */
export const findStops = async (
  db: Database,
  companyId: string,
  incoming: readonly IncomingTrip[],
  namedTripIds: readonly string[][],
): Promise<FoundStops> => {
  const invoices = incoming.map(({ deliveries }) => deliveries.flatMap(stop => stop.invoices));
  const keys = invoices.map(ofTrip => ofTrip.map(({ accessKey }) => accessKey).filter(isAccessKey));
  const numbers = invoices.map(ofTrip => ofTrip.map(({ number }) => number));
  const lookupKeys = incoming.map(({ code, plannedStart, deliveries }) =>
    code ? [] : deliveries.map(stop => lookupKeyOf(stop, dayOf(plannedStart))),
  );
  const { rows } = await sql<FoundStops['stops'][number]>`
    select id, json_agg(wanted) as clues from (
      ${searchForEach(namedTripIds, STOPS_EVER_ON_TRIP)}
      union all ${searchForEach(keys, stopsWithInvoice(companyId, 'accessKey'))}
      union all ${searchForEach(numbers, stopsWithInvoice(companyId, 'number'))}
      union all ${searchForEach(lookupKeys, stopsWithLookupKey(companyId))}
    ) stop group by id
    order by (select entry from deliveries where deliveries.id = stop.id) desc`.execute(db);
  const cluesOf = (place: number): string[] =>
    [namedTripIds, keys, numbers, lookupKeys].flatMap(clues => clues[place] ?? []);
  return { stops: rows, cluesByTrip: incoming.map((_, place) => cluesOf(place)) };
};

const loadFirstRevisions = async (
  db: Database,
  ids: string[],
): Promise<Map<string, RevisionRow>> => {
  if (ids.length === 0) return new Map();
  const firsts = await db
    .selectFrom('stopRevisions')
    .selectAll()
    .where(isAnyOf('deliveryId', ids))
    .where('number', '=', 0)
    .execute();
  return new Map(firsts.map(first => [first.deliveryId, first]));
};

const assumedOf = (row: StopRow, first: RevisionRow = row): SaidStop => {
  const { digests, plannedAt } = row;
  const { invoices, editedAt } = first;
  return digests
    ? assumeSaid({ fields: fieldsOf(first), invoices, editedAt, plannedAt, digests })
    : assumeSaidOfTyped(fieldsOf(row));
};

const loadStops = async (db: Database, companyId: string, ids: string[]): Promise<StoredStop[]> => {
  const { rows } = await sql<StopRow>`
    select found.* from unnest(${ids}::uuid[]) wanted, lateral (
      select stop_revisions.*, trip_id, sequence, deliveries.status, shown_revision, sources as digests,
        planned_at, trips.code as trip_code, trips.status as trip_status, trips.vehicle_id as trip_vehicle_id,
        deliveries.status <> 'pending' and exists (
          select from delivery_notes note join deliveries rest on rest.rest_of_note_id = note.id
          where note.delivery_id = deliveries.id and rest.status = 'pending' and rest.return_reason is distinct from 'dropped'
          offset 0
        ) as has_pending_rest,
        return_reason is not distinct from 'dropped' as is_dropped, rest_of_note_id is not null as is_rest,
        (select said from stop_sources where delivery_id = deliveries.id),
        (select count(*) > 0 from delivery_notes
          where delivery_id = deliveries.id and ${IS_LATE_NOTE}) as has_late_note,
        to_json(array_remove(trip_id || array(select trip_id from former_stops where delivery_id = deliveries.id), null)) as trip_ids
      from deliveries join stop_revisions on ${IS_SHOWN_REVISION} left join trips on trips.id = trip_id
      where deliveries.id = wanted offset 0
    ) found`.execute(db);
  const idsOf = (isWanted: (row: StopRow) => boolean): string[] =>
    rows.filter(isWanted).map(({ deliveryId }) => deliveryId);

  const firsts = await loadFirstRevisions(
    db,
    idsOf(({ shownRevision }) => shownRevision > 0),
  );
  const goods = await loadGoodsToRedeliver(
    db,
    companyId,
    idsOf(({ status }) => status === 'refused' || status === 'partial'),
  );

  // A small part's stops are freed too soon for this to pay.
  const shareTexts = ids.length > LIMITS.deliveriesPerTrip ? createTextSharer() : undefined;
  return rows.map(row => {
    shareTexts?.(row);
    const { deliveryId: id, invoices, digests } = row;
    const first = firsts.get(id);
    return {
      id,
      tripId: row.tripId,
      tripCode: row.tripCode,
      tripStatus: row.tripStatus,
      tripVehicleId: row.tripVehicleId,
      tripIds: row.tripIds,
      sequence: row.sequence,
      status: row.status,
      shownRevision: row.shownRevision,
      isDropped: row.isDropped,
      hasLateNote: row.hasLateNote,
      hasPendingRest: row.hasPendingRest,
      isRest: row.isRest,
      fields: fieldsOf(row),
      firstFields: first && fieldsOf(first),
      invoices,
      goodsToRedeliver: goods.get(id),
      said: row.said ?? assumedOf(row, first),
      digests: row.said ? null : digests,
    };
  });
};

/** Oldest first. */
export const loadStoredTrips = (
  db: Database,
  companyId: string,
  codes: readonly string[],
): Promise<StoredTrip[]> =>
  selectTripSummaries(db, companyId)
    .select(
      sql<SaidTrip | null>`(select said from trip_sources where trip_id = trips.id)`.as('said'),
    )
    .where(sql<SqlBool>`code = any(${codes})`)
    .orderBy('trips.createdAt')
    .execute();

/** These stops in full, with the named trips and any others that they bring into play. */
export const loadStoredPlan = async (
  db: Database,
  companyId: string,
  stopIds: readonly string[],
  trips: StoredTrip[],
): Promise<StoredPlan> => {
  const batches: StoredStop[][] = [];
  await inBatches(stopIds, async ids => {
    const place = batches.push([]) - 1;
    batches[place] = await loadStops(db, companyId, ids);
  });
  const stops = batches.flat();

  // Rows without a code may mean the trip that their stops are on already.
  const otherCodes = new Set(
    stops.flatMap(({ said, tripCode }) => (said.lookupKey && tripCode) || []),
  );
  trips.forEach(({ code }) => otherCodes.delete(code));
  const otherTrips =
    otherCodes.size > 0 ? await loadStoredTrips(db, companyId, [...otherCodes]) : [];
  return { stops, trips: trips.concat(otherTrips) };
};
