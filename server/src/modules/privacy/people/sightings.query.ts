import { ERASED } from '@haulnote/contract/privacy/erased.rule';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** How one record describes a person. */
export type Sighting = Record<'name' | 'document' | 'phone' | 'email' | 'address', string | null>;

/** Of a row with a `phone` and an `email`. A contact is known by the phone, or else by the address. */
export const CONTACT_KEY = sql<string>`left(md5(
  coalesce(nullif(right(regexp_replace(phone, '[^0-9]', '', 'g'), 8), ''), lower(email), '')), 12)`;

// Drivers type 000000 or 123456 for a receiver who shows no document.
const HAS_REAL_DOCUMENT = sql`(select length(digits) >= 5 and replace(digits, left(digits, 1), '') <> ''
    and strpos('012345678901234', left(digits, 9)) = 0
  from regexp_replace(receiver_doc, '[^0-9]', '', 'g') digits)`;

/** Of a row of `delivery_notes`. One name is one receiver only with the same document, or else at the same site. */
export const RECEIVER_KEY = sql<string>`concat_ws(' ',
  coalesce(code_key(receiver_name), acceptance_phone), code_key(receiver_doc),
  case when ${HAS_REAL_DOCUMENT} is not true
    then (select site_id from deliveries where deliveries.id = delivery_id) end)`;

const unlessErased = (column: string): RawBuilder<unknown> =>
  sql`case when ${sql.ref(column)} <> all(${['', ...Object.values(ERASED)]}::text[])
    then ${sql.ref(column)} end as ${sql.ref(column)}`;

const changed = (...fields: string[]): RawBuilder<unknown> =>
  sql`coalesce(${sql.join(fields.map(field => sql`changes -> ${sql.lit(field)} ->> side`))})`;

/** What was edited away is still in the audit trail. */
const editsOf = (companyId: string): RawBuilder<unknown> => sql`(
  select split_part(type, '.', 1) as subject, case when length(subject_id) = 36 then subject_id::uuid end as id,
    ${changed('name')} as name, ${changed('taxId', 'licenceNumber')} as document,
    ${changed('phone', 'mobile')} as phone, ${changed('email')} as email,
    ${changed('address')} as address, ${changed('instructions')} as instructions
  from audited_events, unnest(array['from', 'to']) side
  where company_id = ${companyId} and split_part(type, '.', 1) in ('customer', 'site', 'driver', 'operator'))`;

/** Every way that a site has been described. The lower its `age`, the more current. */
const placesOf = (companyId: string): RawBuilder<unknown> => sql`(
  select id as site_id, 1 as age, name, null as document, phone, email, address_text as address, instructions
  from sites where company_id = ${companyId}
  union all
  select distinct site_id, 2, name, tax_id, phone, email, address_text, instructions
  from stop_revisions where company_id = ${companyId}
  union all
  select id, 3, name, document, phone, email, address, instructions
  from ${editsOf(companyId)} edits where subject = 'site')`;

const TEXT_FIELDS = [
  'name',
  'document',
  'phone',
  'email',
  'address',
  'instructions',
  'whereabouts',
];

const asSightings = (rows: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
  select kind, id, coalesce(person_key, id::text) as person_key, contact_key, site_id, age,
    ${sql.join(TEXT_FIELDS.map(unlessErased))}
  from (${rows}) found (kind, id, person_key, contact_key, site_id, age, ${sql.join(TEXT_FIELDS.map(sql.ref))}))`;

/** Accounts and customers as they are today. */
const registeredOf = (companyId: string, narrowing = sql``): RawBuilder<unknown> => sql`
  select kind, id, null::text, '', (select id from sites where customer_id = registered.id limit 1), 0,
    name, document, phone, email, null::text, instructions, null::text
  from (
    (select * from (
      select case role when 'driver' then role else 'operator' end as kind, id, sort_name, name,
        licence_number as document, mobile as phone, email, null::text as instructions
      from accounts where company_id = ${companyId} and erased_at is null) account ${narrowing})
    union all
    (select * from (
      select 'customer', id, sort_name, name, tax_id as document, phone, email, null::text as instructions
      from customers where company_id = ${companyId}) customer ${narrowing})
  ) registered`;

/** The first accounts and customers that are wanted, which takes no look at the history. */
export const firstRegisteredOf = (
  companyId: string,
  isWanted: Expression<unknown>,
  count: number,
): RawBuilder<unknown> =>
  asSightings(
    registeredOf(companyId, sql`where ${isWanted} order by sort_name, id limit ${count}`),
  );

/** Each note's receiver, and whoever was sent a link that another has replaced. */
const signersOf = (companyId: string): RawBuilder<unknown> => sql`(
  select id, delivery_id, current_date - created_at::date as age, acceptance_phone,
    receiver_name as name, receiver_doc as document, acceptance_phone as phone, null as email, null as instructions
  from delivery_notes where company_id = ${companyId} and erased_at is null
  union all
  select note_id, delivery_id, current_date - created_at::date + 1, acceptance_phone,
    receiver_name, receiver_doc, phone, null, null
  from acceptance_requests request join delivery_notes note on note.id = note_id
  where request.company_id = ${companyId} and state = 'replaced')`;

/**
 * Every description of a person that the company holds, present or former. The rows of one person share
 * their `kind` and `person_key`. Places and notes are described only if they are wanted, which spares most
 * of the work.
 */
export const sightingsOf = (
  companyId: string,
  isWanted: Record<'place' | 'note', Expression<unknown>>,
): RawBuilder<unknown> =>
  asSightings(sql`${registeredOf(companyId)}
    union all
    select subject, id, null, '', null, 3, name, document, phone, email, null, null, null
    from ${editsOf(companyId)} edits where subject <> 'site'
    union all
    select described.* from (
      select * from ${placesOf(companyId)} places, lateral (select concat_ws(' ', name, address) as whereabouts) site
      where ${isWanted.place}
    ) place
    join (select sites.id, customer_id, sites.name = customers.name as is_customers
      from sites join customers on customers.id = customer_id where sites.company_id = ${companyId}) site
      on site.id = site_id
    cross join lateral (values
      (case when is_customers then 'customer' else 'site' end, case when is_customers then customer_id else site_id end,
        null, '', site_id, age, name, case when is_customers then document end, phone, email, address, null, whereabouts),
      ('customer', customer_id, null, '', site_id, 4, null, document, null, null, null, null, null),
      ('contact', site_id, site_id || ${CONTACT_KEY}, ${CONTACT_KEY}, site_id, age,
        null, null, phone, email, null, instructions, whereabouts)
    ) described
    union all
    select 'receiver', note.id, ${RECEIVER_KEY}, '', stop.site_id, age, receiver_name, receiver_doc, note.phone,
      null, null, null, concat_ws(' ', sites.name, sites.address_text, (
        select name || ' ' || address_text from stop_revisions where delivery_id = stop.id and number = shown_revision))
    from (
      select id, delivery_id, age, name as receiver_name, document as receiver_doc, phone, acceptance_phone
      from ${signersOf(companyId)} signers where ${isWanted.note} offset 0
    ) note
    join deliveries stop on stop.id = note.delivery_id
    left join sites on sites.id = stop.site_id`);
