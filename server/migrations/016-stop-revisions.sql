create table shippers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  -- Empty while only an access key has told of the shipper.
  name text not null,
  tax_id text not null,
  identity text not null,
  requires_stubs boolean not null default false,
  constraint shippers_identity_taken unique (company_id, identity)
);

alter table invoices rename to former_invoices;

-- The next three tables have one writer, which never deletes what they name. They have no foreign
-- keys, since each would cost a large import one lookup for every row.

-- Which invoice it is. What it held on each visit is in that stop's revisions.
create table invoices (
  id uuid not null,
  company_id uuid not null,
  customer_id uuid not null,
  shipper_id uuid,
  series text,
  number text not null,
  access_key text not null,
  issued_at date
);

-- All that a driver is shown of a stop at one time.
create table stop_revisions (
  delivery_id uuid not null,
  company_id uuid not null,
  customer_id uuid not null,
  site_id uuid not null,
  edited_at timestamptz(3),
  number integer not null,
  name text not null,
  tax_id text not null,
  phone text not null,
  email text,
  address_text text not null,
  address_parts jsonb,
  lat double precision,
  lng double precision,
  reference text,
  instructions text,
  window_from timestamptz,
  window_to timestamptz,
  invoices jsonb not null,
  check ((lat is null) = (lng is null)),
  check ((window_from is null) = (window_to is null))
);

-- An invoice on a stop, with its result there. It restates revisions and notes for SQL to filter and sum.
create table stop_invoices (
  delivery_id uuid not null,
  invoice_id uuid not null,
  company_id uuid not null,
  -- False when only a note that does not stand is about the invoice.
  is_shown boolean not null,
  total_value numeric(15, 2) not null,
  weight_kg numeric,
  volumes integer,
  note_id uuid,
  driver_id uuid,
  recorded_at timestamptz,
  -- Null beside a note whose revision is lost.
  outcome text check (outcome in ('delivered', 'partial', 'refused')),
  occurrence_code text,
  stub_key uuid
);

-- The issuer's tax id, if the key's check digit is right. The sum is spelt out, as a loop for each key is slow.
do $$ begin
  execute format(
    $function$
      create function issuer_of(key text) returns text language sql immutable parallel safe
      return case when key ~ '^[0-9]{6}[0-9A-Z]{12}[0-9]{26}$' and (%s) * 10 %% 11 %% 10 = ascii(right(key, 1)) - 48
        then substr(key, 7, 14) end
    $function$,
    (select string_agg(format('(ascii(substr(key, %s, 1)) - 48) * %s', place, 2 + (43 - place) % 8), ' + ')
      from generate_series(1, 43) place));
end $$;

create temporary table issuers on commit drop as
select id as invoice_id, company_id, issuer_of(access_key) as tax_id from former_invoices where access_key <> '';

insert into shippers (company_id, name, tax_id, identity)
select distinct company_id, '', tax_id, tax_id from issuers where tax_id ~ '[1-9]';
analyze issuers, shippers;

insert into invoices (id, company_id, customer_id, shipper_id, number, access_key, issued_at)
select invoice.id, invoice.company_id, customer_id, shippers.id, number, access_key, issued_at
from former_invoices invoice
join deliveries on deliveries.id = delivery_id
left join issuers on invoice_id = invoice.id
left join shippers on shippers.company_id = issuers.company_id and identity = issuers.tax_id;
analyze invoices;

-- Release 1.0.0 kept only a stop's latest state. A resolved stop's customer is as its note named them.
insert into stop_revisions (
  delivery_id, company_id, customer_id, site_id, edited_at, number,
  name, tax_id, phone, email, address_text, lat, lng, invoices
)
select stop.id, stop.company_id, customer_id, site_id, date_trunc('milliseconds', edited_at), 0,
  coalesce(names ->> 'customer', name), coalesce(names ->> 'taxId', tax_id), phone, email,
  address_text, stop.lat, stop.lng, coalesce(billed.invoices, '[]')
from deliveries stop
join customers on customers.id = customer_id
left join delivery_notes note on note.delivery_id = stop.id and flag is null and outcome <> 'attempted'
left join (
  select delivery_id, jsonb_agg(jsonb_build_object(
    'id', invoice.id, 'number', invoice.number, 'accessKey', invoice.access_key,
    'totalValue', total_value::text, 'issuedAt', invoice.issued_at, 'shipperId', shipper_id,
    'shipper', case when shipper_id is not null then jsonb_build_object('name', name, 'taxId', tax_id) end,
    'series', null, 'weightKg', null, 'volumes', null, 'remark', null, 'items', coalesce(listed.items, '[]')
  ) order by position) as invoices
  from former_invoices invoice
  join invoices on invoices.id = invoice.id
  left join shippers on shippers.id = shipper_id
  left join (
    select invoice_id, jsonb_agg(jsonb_build_object(
      'id', id, 'description', description, 'quantity', quantity::text, 'unit', unit
    ) order by position) as items
    from items group by invoice_id
  ) listed on invoice_id = invoice.id
  group by delivery_id
) billed on billed.delivery_id = stop.id;

alter table delivery_notes
  add column revision_number integer not null default 0,
  -- The revision that the driver saw was never stored, and `revision_number` is the nearest one.
  add column is_revision_lost boolean not null default false,
  -- The invoices that left other stops because this note delivered them.
  add column withdrawn_invoice_ids uuid[] not null default '{}',
  add column invoices jsonb not null default '[]';

-- An edit is dated before it takes its lock, so a note can overtake it. No driver has seen an edit that young.
update delivery_notes note set is_revision_lost = true
from deliveries where deliveries.id = delivery_id and edited_at is not null and (
  missed_edit or edited_at > note.received_at
  or (outcome = 'attempted' or flag is not null) and edited_at > note.received_at - interval '5 seconds'
);

insert into stop_invoices (
  delivery_id, invoice_id, company_id, is_shown, total_value, note_id, driver_id, recorded_at, outcome, occurrence_code
)
select invoice.delivery_id, invoice.id, invoice.company_id, true, total_value, note.id, driver_id, created_at,
  case when outcome = 'refused' or not is_revision_lost then result end,
  case when outcome <> 'partial' or result <> 'delivered' then occurrence_code end
from former_invoices invoice
left join delivery_notes note on note.delivery_id = invoice.delivery_id and flag is null and outcome <> 'attempted'
cross join lateral (
  select case when outcome = 'partial' then (
    select case when bool_or(delivered < quantity) is not true then 'delivered'
      when bool_and(delivered = 0) then 'refused' else 'partial' end
    from items
    left join jsonb_to_recordset(note.items) counted (id uuid, "deliveredQuantity" numeric) using (id)
    cross join coalesce("deliveredQuantity", quantity) delivered
    where invoice_id = invoice.id
  ) else outcome end as result
) judged;

drop table items, former_invoices;
drop function issuer_of;

alter table invoices add primary key (id);
create index invoices_by_typed_number on invoices (company_id, (invoice_key(number) collate "C"));
create index invoices_by_typed_key on invoices (company_id, (invoice_key(access_key) collate "C"));

alter table stop_revisions add primary key (delivery_id, number);

alter table stop_invoices add primary key (delivery_id, invoice_id);
create index stop_invoices_by_invoice on stop_invoices (invoice_id);

alter table delivery_notes add foreign key (delivery_id, revision_number) references stop_revisions;

alter table deliveries
  drop column address_text,
  drop column lat,
  drop column lng,
  drop column edited_at,
  -- That of the note that stands, or else the newest. `customer_id` and `site_id` follow it.
  add column shown_revision integer not null default 0,
  -- The note that left these goods still to deliver.
  add column rest_of_note_id uuid,
  -- A stop that has never been planned is on no trip, and has no reason for that.
  drop constraint deliveries_check1,
  add check (trip_id is null or return_reason is null),
  add check (trip_id is not null or returned_at is not null);

create unique index deliveries_one_rest on deliveries (rest_of_note_id) where rest_of_note_id is not null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% holds evidence, which is never changed', tg_table_name;
end $$;

create trigger refuse_change before update or delete on stop_revisions
for each statement execute function refuse_change();

create trigger refuse_change
before update of delivery_id, revision_number, outcome, items, invoices, signature_key or delete on delivery_notes
for each statement execute function refuse_change();

analyze sites, deliveries, invoices, stop_revisions, stop_invoices;
