import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../core/database/database';
import { IS_LATE_NOTE, IS_SHOWN_REVISION } from '../stops';

// A note keeps the labels of its day: one for itself, and one for each invoice with an occurrence of its own.
const OCCURRENCE_LABEL = sql`case when carried.occurrence_code = note.occurrence_code then note.occurrence_label else (
  select result ->> 'occurrenceLabel' from jsonb_array_elements(note.invoices) result
  where result ->> 'occurrenceCode' = carried.occurrence_code limit 1
) end`;

/** In the order asked. One that is not the company's is left out. */
export const loadInvoiceSummaries = async (
  db: Database,
  companyId: string,
  ids: readonly string[],
): Promise<InvoiceSummary[]> => {
  const { rows } = await sql<InvoiceSummary>`
    select listed.id, invoices.number, series, access_key, issued_at, state, lacks_stub, listed.returned_at,
      listed.total_value = 0 and exists (
        select from stop_revisions revision where revision.delivery_id = listed.delivery_id
          and (revision.number = shown_revision or carried.invoice_id is null)
          and revision.invoices @> jsonb_build_array(jsonb_build_object('id', listed.id, 'isFree', true))) as is_free,
      listed.total_value, listed.weight_kg, listed.volumes, listed.delivery_id, deliveries.trip_id,
      (select json_build_object('name', name, 'taxId', tax_id) from shippers where id = listed.shipper_id) as shipper,
      (select requires_stubs from companies where id = ${companyId})
        or exists (select from shippers where id = listed.shipper_id and requires_stubs) as stub_required,
      stop_revisions.name as customer_name, stop_revisions.tax_id as customer_tax_id, address_text,
      (select code from trips where id = deliveries.trip_id) as trip_code,
      coalesce(note.names ->> 'driver', (select name from accounts where id = listed.driver_id)) as driver_name,
      note.receiver_name, note.receiver_doc, carried.recorded_at, carried.occurrence_code,
      (select stub_key from stop_invoices where invoice_id = listed.id and stub_key is not null
        order by recorded_at desc limit 1) as stub_key,
      ${OCCURRENCE_LABEL} as occurrence_label, note.entered_by_office is not null as is_entered_by_office,
      status = 'pending' and carried.invoice_id is not null and exists (
        select from delivery_notes where delivery_id = deliveries.id and ${IS_LATE_NOTE}) as has_late_note
    from invoice_states listed
    join invoices on invoices.id = listed.id
    join deliveries on deliveries.id = listed.delivery_id
    join stop_revisions on ${IS_SHOWN_REVISION}
    left join stop_invoices carried on (carried.delivery_id, invoice_id) = (listed.delivery_id, listed.id)
    left join delivery_notes note on note.id = listed.note_id
    where listed.company_id = ${companyId} and ${isAnyOf('listed.id', ids)}`.execute(db);
  return inOrderOf(ids, rows);
};
