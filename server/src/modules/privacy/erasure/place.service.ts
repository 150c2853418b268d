import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../../../core/database/database';
import { forgetSaidContact, forgetSaidPlace } from '../../intake';
import { eraseFromRevisions } from '../../stops';
import { WHOLE_TEXT } from '../people/pattern.rule';
import { everNamedAt, isOwnRevision } from '../people/scope.query';
import { CONTACT_KEY } from '../people/sightings.query';
import {
  blankEntriesOf,
  isEntryOf,
  mark,
  markDetails,
  markKeys,
  runAll,
  type Erasure,
} from './erasure';
import { eraseReceivers } from './receiver.service';
import { forgetSheetEntries } from './sheets.service';

const NO_CONTACT = sql`phone = '', email = null`;

const ownRevisionsOf = ({ scope }: Erasure): RawBuilder<SqlBool> =>
  sql`${isAnyOf('deliveryId', everNamedAt(scope))} and ${isOwnRevision(scope)}`;

const blankRevisions = (erasure: Erasure, detail: 'contact' | 'site' | 'taxId'): Promise<void> =>
  eraseFromRevisions(erasure.tx, ownRevisionsOf(erasure), detail, erasure.marker);

/** The site, its deliveries and their proofs stay. Instructions go too, since they say whom to ask for. */
export const eraseContact = async (erasure: Erasure): Promise<void> => {
  const { companyId, id, contactKey, stopIds } = erasure.scope;
  const isContact = sql`${CONTACT_KEY} = ${contactKey}`;
  const customerId = sql`(select customer_id from sites where id = ${id})`;
  await forgetSaidContact(erasure.tx, stopIds);
  await blankRevisions(erasure, 'contact');
  await runAll(
    erasure,
    sql`update audited_events set ${markDetails(erasure, 'changes', ['phone', 'email'])}
      where company_id = ${companyId} and subject_id = ${customerId}::text`,
    sql`update audited_events set ${markKeys(erasure, 'changes', ['phone', 'email', 'instructions'])}
      where ${isEntryOf(erasure, [id, ...stopIds])}`,
    sql`update sheet_entries set ${markKeys(erasure, 'said', ['phone', 'email', 'instructions'])}
      where subject_id in (${id}, ${customerId})
        and (select ${isContact} from jsonb_to_record(said) listed (phone text, email text))`,
    sql`update customers set ${NO_CONTACT} where id = ${customerId} and ${isContact}`,
    sql`update sites set ${NO_CONTACT}, instructions = null where id = ${id} and ${isContact}`,
  );
};

/** A load check's deviation names the customer of each invoice that was not found. */
const blankMissingInvoices = (erasure: Erasure): RawBuilder<unknown> => {
  const { scope, marker } = erasure;
  const { companyId, stopIds, correctedStopIds } = scope;
  const isOf = (ids: string[]) => sql`invoice ->> 'id' in (
    select jsonb_array_elements(invoices) ->> 'id' from stop_revisions where ${isAnyOf('deliveryId', ids)})`;
  const isOwn = sql`(${isOf(stopIds)} or ${isOf(correctedStopIds)}
    and invoice ->> 'customerName' = any(${scope.sightings.map(({ name }) => name)}::text[]))`;
  const listed = sql`jsonb_array_elements(context -> 'invoices') with ordinality listed (invoice, place)`;
  return sql`update deviations set context = jsonb_set(context, '{invoices}', (
      select jsonb_agg(
        case when ${isOwn} then invoice || jsonb_build_object('customerName', ${marker}) else invoice end order by place)
      from ${listed}))
    where company_id = ${companyId} and context ? 'invoices' and (select bool_or(${isOwn}) from ${listed})`;
};

/** Of a row of `audited_events`: it is no later than the edit that gave its stop to someone else. */
const isUpToCorrection = ({ scope }: Erasure): RawBuilder<SqlBool> => sql`(
  stop_ids[1] = any(${scope.correctedStopIds}::uuid[]) and date_trunc('milliseconds', at) <= coalesce((
    select edited_at from stop_revisions where delivery_id = stop_ids[1]
      and number = 1 + (select max(number) from stop_revisions where delivery_id = stop_ids[1] and ${isOwnRevision(scope)})
  ), 'infinity'))`;

/** The stops keep their goods, times and outcomes, and lose whom and where they were for. */
export const eraseSites = async (erasure: Erasure): Promise<void> => {
  const { tx, scope, marker } = erasure;
  const { companyId, siteIds, stopIds, noteIds } = scope;
  const ofStops = isAnyOf('deliveryId', stopIds);
  const nowhere = sql`name = ${marker}, address_text = ${marker}, address_parts = null, lat = null, lng = null,
    instructions = null, ${NO_CONTACT}`;
  await forgetSaidPlace(tx, ownRevisionsOf(erasure));
  await forgetSheetEntries(erasure, [scope.id, ...siteIds]);
  await eraseReceivers(erasure);
  await blankRevisions(erasure, 'site');
  await runAll(
    erasure,
    // Keys that no file can give, so that a later order makes a new site.
    sql`update sites set ${nowhere}, pin_source = null, receiving_hours = null, name_key = '', address_key = id
      where ${isAnyOf('id', siteIds)}`,
    sql`update stop_sources set said = replace_in_json(said::jsonb, '{remark}', ${WHOLE_TEXT}, ${marker})
      where ${ofStops}`,
    sql`update delivery_notes set ${markKeys(erasure, 'names', ['customer'])}, ${mark(erasure, 'text')}, lat = null, lng = null
      where ${isAnyOf('id', noteIds)}`,
    sql`delete from tracking_links where ${isAnyOf('deliveryId', everNamedAt(scope))}
      and customer_id in (select customer_id from stop_revisions where ${ownRevisionsOf(erasure)})`,
    blankMissingInvoices(erasure),
    blankEntriesOf(erasure, [...siteIds, ...stopIds]),
    sql`${blankEntriesOf(erasure, scope.correctedStopIds)} and ${isUpToCorrection(erasure)}`,
    sql`update audited_events set ${markKeys(erasure, 'changes', ['customer'])}
      where company_id = ${companyId} and split_part(type, '.', 1) = 'return'
        and (stop_ids[1] = any(${stopIds}::uuid[]) or ${isUpToCorrection(erasure)})`,
  );
};

export const eraseCustomer = async (erasure: Erasure): Promise<void> => {
  const { id, noteIds } = erasure.scope;
  await eraseSites(erasure);
  await blankRevisions(erasure, 'taxId');
  await runAll(
    erasure,
    sql`update customers set name = ${erasure.marker}, tax_id = '', identity = null, ${NO_CONTACT},
        last_receiver_name = null, last_receiver_doc = null
      where id = ${id}`,
    sql`update delivery_notes set names = names || '{"taxId": ""}' where ${isAnyOf('id', noteIds)}`,
    blankEntriesOf(erasure, [id]),
  );
};
