import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import type { Shipper } from '@haulnote/contract/deliveries/revision.schema';
import type { TripSummary } from '@haulnote/contract/trips/trip.schema';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { IS_LATE_NOTE, IS_SHOWN_REVISION, type StopSources } from '../stops';
import { selectTripSummaries } from '../trips';
import type { IncomingTrip } from './intake.interface';

export interface StoredStop {
  id: string;
  tripId: string | null;
  tripCode: string | null;
  /** The trip that it is on, and those that it has left. */
  tripIds: string[];
  sequence: number;
  status: DeliveryStatus;
  /** It is on no trip, or on a cancelled one. */
  isReturned: boolean;
  /** A driver has signed for it, so only an operator who sees that may plan it. */
  hasLateNote: boolean;
  customer: { name: string; taxId: string };
  addressText: string;
  reference: string | null;
  sources: StopSources | null;
  invoiceCount: number;
}

export interface StoredInvoice {
  id: string;
  deliveryId: string;
  accessKey: string;
  issuedAt: string | null;
  series: string | null;
  shipper: Shipper | null;
  /** The incoming number or access key that found it. */
  wanted: string;
}

export interface StoredPlan {
  trips: TripSummary[];
  stops: StoredStop[];
  invoices: StoredInvoice[];
}

const findInvoices = async (
  db: Database,
  companyId: string,
  field: 'number' | 'accessKey',
  wanted: readonly string[],
): Promise<StoredInvoice[]> => {
  // `offset 0` holds the planner to one index probe for each, whatever its statistics say.
  // A resolved stop comes first, so that a whole invoice never overwrites the rest of it.
  const { rows } = await sql<StoredInvoice>`
    select wanted, found.* from unnest(${[...new Set(wanted)]}::text[]) wanted, lateral (
      select id, delivery_id, access_key, issued_at, series,
        (select json_build_object('name', name, 'taxId', tax_id) from shippers where id = shipper_id) as shipper
      from invoices join stop_invoices on invoice_id = id and is_shown
      where invoices.company_id = ${companyId} and invoice_key(${sql.ref(field)}) collate "C" = invoice_key(wanted)
      order by note_id is null offset 0
    ) found`.execute(db);
  return rows;
};

/** What the company already has of these trips: by their codes, and by their invoices. */
export const loadStoredPlan = async (
  db: Database,
  companyId: string,
  codes: readonly string[],
  incoming: readonly IncomingTrip[],
): Promise<StoredPlan> => {
  const trips = await selectTripSummaries(db, companyId)
    .where(sql<SqlBool>`code = any(${codes})`)
    .execute();
  const wanted = incoming.flatMap(({ deliveries }) => deliveries.flatMap(stop => stop.invoices));
  const keys = wanted.map(({ accessKey }) => accessKey).filter(isAccessKey);
  const numbers = wanted.map(({ number }) => number);
  const invoices = [
    ...(await findInvoices(db, companyId, 'accessKey', keys)),
    ...(await findInvoices(db, companyId, 'number', numbers)),
  ];
  const tripIds = trips.map(({ id }) => id);
  const { rows: stops } = await sql<StoredStop>`
    select id, trip_id, sequence, status, address_text, reference, sources, returned_at is not null as is_returned,
      (select count(*) > 0 from delivery_notes
        where delivery_id = deliveries.id and ${IS_LATE_NOTE}) as has_late_note,
      (select code from trips where id = trip_id) as trip_code,
      json_build_object('name', name, 'taxId', tax_id) as customer,
      to_json(array_remove(trip_id || array(select trip_id from former_stops where delivery_id = deliveries.id), null)) as trip_ids,
      jsonb_array_length(invoices) as invoice_count
    from deliveries join stop_revisions on ${IS_SHOWN_REVISION}
    where deliveries.company_id = ${companyId} and id in (
      select id from deliveries where trip_id = any(${tripIds}::uuid[])
      union select delivery_id from former_stops where trip_id = any(${tripIds}::uuid[])
      union select unnest(${[...new Set(invoices.map(({ deliveryId }) => deliveryId))]}::uuid[])
    )`.execute(db);
  return { trips, stops, invoices };
};
