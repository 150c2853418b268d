import type { RecordDetails } from '@haulnote/contract/audit/audit.route';
import { sql } from 'kysely';

/** Read from the record as it stands, so that the oldest lines have them too and a new name breaks no link. */
export const RECORD_DETAILS = sql<RecordDetails>`coalesce(case split_part(type, '.', 1)
  when 'expense' then (
    select json_build_object('expense', json_build_object(
      'category', category, 'amount', amount::text, 'currency', currency, 'date', date))
    from expenses where id = events.subject_id::uuid)
  when 'deviation' then (
    select json_build_object('deviationKind', kind) from deviations where id = events.subject_id::uuid)
  when 'journey_event' then (
    select json_build_object('ownerId', driver_id, 'at', at) from journey_events where id = events.subject_id::uuid)
  when 'site' then (select json_build_object('ownerId', customer_id) from sites where id = events.subject_id::uuid)
  when 'driver' then (select json_build_object('listedAs', email) from accounts where id = events.subject_id::uuid)
  when 'operator' then (select json_build_object('listedAs', email) from accounts where id = events.subject_id::uuid)
  when 'vehicle' then (select json_build_object('listedAs', plate) from vehicles where id = events.subject_id::uuid)
  when 'shipper' then (
    select json_build_object('listedAs', coalesce(nullif(name, ''), tax_id))
    from shippers where id = events.subject_id::uuid)
end, '{}')`;
