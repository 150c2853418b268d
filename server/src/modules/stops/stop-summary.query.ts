import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import type { FormerStop } from '@haulnote/contract/planning/company-trip.schema';
import type { StopSummary, Whereabouts } from '@haulnote/contract/planning/stop.schema';
import { sql, type Nullable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import type { Tables } from '../../core/database/tables';
import { IS_LATE_NOTE } from './notes.query';
import { IS_SHOWN_REVISION, shownColumn } from './revisions.query';

type WithOptionalTrip = {
  [Name in keyof Tables]: Name extends 'trips' ? Nullable<Tables[Name]> : Tables[Name];
};

/** Of a row of `deliveries`. One that was returned and still names a trip is on a cancelled one. */
export const RETURN_REASON = sql<ReturnReason | null>`case when deliveries.trip_id is not null and returned_at is not null
  then 'cancelled' else return_reason end`;

/** A company's stops and where each one is, for the caller to narrow and add to. */
export const selectWhereabouts = (
  db: Database,
  companyId: string,
): SelectQueryBuilder<WithOptionalTrip, 'deliveries' | 'trips', Whereabouts> =>
  db
    .selectFrom('deliveries')
    .leftJoin('trips', 'trips.id', 'deliveries.tripId')
    .select([
      'deliveries.id',
      'deliveries.tripId',
      'trips.code as tripCode',
      RETURN_REASON.as('returnReason'),
    ])
    .where('deliveries.companyId', '=', companyId);

/** The stops that have left a trip, and where each one is. */
export const selectFormerStops = (
  db: Database,
  companyId: string,
  tripId: string,
): SelectQueryBuilder<WithOptionalTrip, 'deliveries' | 'trips' | 'formerStops', FormerStop> =>
  selectWhereabouts(db, companyId)
    .innerJoin('formerStops', 'formerStops.deliveryId', 'deliveries.id')
    .select([shownColumn('name').as('customerName'), 'leftAt'])
    .where('formerStops.tripId', '=', tripId)
    .where('deliveries.tripId', 'is distinct from', tripId)
    .orderBy('leftAt')
    .orderBy('entry');

const IS_NOTE_OF_PRESENT_TRIP = sql<SqlBool>`(flag is null and (delivery_notes.trip_id = deliveries.trip_id) is not false)`;

const SHORT_INVOICES = sql<StopSummary['shortInvoices']>`array(
  select jsonb_build_object('number', listed -> 'number', 'outcome', result.outcome)
  from jsonb_array_elements(stop_revisions.invoices) listed
  join stop_invoices result on result.delivery_id = deliveries.id and result.invoice_id = (listed ->> 'id')::uuid
  where deliveries.status = 'partial' and jsonb_array_length(stop_revisions.invoices) > 1
    and result.outcome <> 'delivered'
)`;

/** Rows for the stops that a list or a search has already chosen, in the order given. */
export const loadStopSummaries = async (
  db: Database,
  companyId: string,
  ids: readonly string[],
): Promise<StopSummary[]> => {
  if (ids.length === 0) return [];
  const rows = await selectWhereabouts(db, companyId)
    .innerJoin('stopRevisions', join => join.on(IS_SHOWN_REVISION))
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom('deliveryNotes')
          .select([
            'id',
            'flag',
            'outcome',
            'driverId',
            'createdAt',
            'occurrenceLabel',
            'receiverName',
            'receiverDoc',
            'enteredByOffice',
          ])
          .whereRef('deliveryId', '=', 'deliveries.id')
          .where(({ or }) => or([IS_LATE_NOTE, IS_NOTE_OF_PRESENT_TRIP]))
          .orderBy(sql`outcome = 'attempted'`)
          .orderBy(sql`flag is not null`)
          .orderBy('receivedAt', 'desc')
          .limit(1)
          .as('note'),
      join => join.onTrue(),
    )
    .select([
      'deliveries.status',
      'plannedAt',
      'addressText',
      'stopRevisions.name as customerName',
      'stopRevisions.taxId as customerTaxId',
      sql<string[]>`jsonb_path_query_array(invoices, '$[*].number')`.as('invoiceNumbers'),
      SHORT_INVOICES.as('shortInvoices'),
      sql<string>`(select coalesce(sum((invoice ->> 'totalValue')::numeric), 0.00)
        from jsonb_array_elements(invoices) invoice where invoice -> 'isPart' is null)`.as(
        'totalValue',
      ),
      sql<boolean>`invoices <> '[]' and not invoices @? '$[*] ? (!exists(@.isFree))'`.as('isFree'),
      sql<string | null>`case when note.flag is not null then note.id end`.as('lateNoteId'),
      sql<StopSummary['lateOutcome']>`case when note.flag is not null then note.outcome end`.as(
        'lateOutcome',
      ),
      'note.createdAt as recordedAt',
      'note.occurrenceLabel',
      'note.receiverName',
      'note.receiverDoc',
      sql<boolean>`note.entered_by_office is not null`.as('isEnteredByOffice'),
      sql<string | null>`(select name from accounts where id =
        case when deliveries.status = 'pending' and note.flag is null then trips.driver_id else note.driver_id end)`.as(
        'driverName',
      ),
    ])
    .where(isAnyOf('deliveries.id', ids))
    .execute();
  return inOrderOf(ids, rows);
};
