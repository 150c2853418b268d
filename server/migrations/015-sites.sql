-- A customer's place of delivery. It only offers defaults: each stop keeps its own copy.
create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  customer_id uuid not null,
  name text not null,
  address_text text not null,
  -- The name and the address as `siteKeysOf` gives them.
  name_key text collate "C" not null,
  address_key text collate "C" not null,
  address_parts jsonb,
  phone text not null default '',
  email text,
  lat double precision,
  lng double precision,
  pin_source text check (pin_source in ('file', 'operator', 'learned')),
  receiving_hours jsonb,
  instructions text,
  -- Such a site is found through its customer, which spares an import a second trigram index.
  has_customers_name boolean not null default false,
  search_text text generated always as (case when not has_customers_name then search_key(name) end) stored,
  check (num_nulls(lat, lng, pin_source) in (0, 3))
);

create function plain_words(text) returns text language sql immutable parallel safe
return trim(regexp_replace(
  lower(regexp_replace(normalize($1, nfkd), '[\u0300-\u036f]', '', 'g')),
  '[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+', ' ', 'g'));

-- A site's id follows from its customer and address, so that stops get theirs in one rewrite of the table.
create function first_site_id(customer_id uuid, address_key text) returns uuid language sql immutable parallel safe
return overlay(md5(customer_id::text || address_key) placing '40008' from 13)::uuid;

alter table deliveries add column site_id uuid not null
  generated always as (first_site_id(customer_id, left(plain_words(address_text), 500))) stored;
alter table deliveries alter column site_id drop expression;

insert into sites (
  id, company_id, customer_id, name, address_text, name_key, address_key, phone, email, lat, lng, pin_source
)
select site_id, customers.company_id, customers.id, name, coalesce(address_text, address_key),
  left(plain_words(name), 200), coalesce(address_key, left(plain_words(address_text), 500)), phone, email,
  lat, lng, case is_confirmed when true then 'operator' when false then 'file' end
from (
  select distinct on (site_id) site_id, customer_id, address_text from deliveries order by site_id, entry desc
) visited
full join (select first_site_id(customer_id, address_key) as site_id, * from customer_pins) pinned
  using (site_id, customer_id)
join customers on customers.id = customer_id;

drop table customer_pins;
drop function first_site_id, plain_words;

alter table sites
  add constraint sites_place_taken unique (company_id, address_key, name_key, customer_id);
create index sites_by_customer on sites (customer_id);
create index sites_by_words on sites using gin (search_text gin_trgm_ops) where search_text is not null;

create function list_own_site_name() returns trigger language plpgsql as $$
begin
  update sites set has_customers_name = false where has_customers_name and (id = new.id or customer_id = new.id);
  return null;
end $$;

create trigger list_own_site_name after update of name on customers for each row
when (old.name <> new.name) execute function list_own_site_name();
create trigger list_own_site_name after update of name, customer_id on sites for each row
when ((old.name, old.customer_id) <> (new.name, new.customer_id)) execute function list_own_site_name();

-- A site's last receiver is read from its resolved stops.
create index deliveries_resolved_by_site on deliveries (site_id, planned_at, entry) where status <> 'pending';

-- Only a real tax id makes two entries one customer.
alter table customers alter column identity drop not null;
update customers set identity = null where starts_with(identity, 'name:');

-- Only an operator replaces an operator's pin, even one that was set while an import ran.
create function keep_operator_pin() returns trigger language plpgsql as $$
begin
  select old.lat, old.lng, old.pin_source into new.lat, new.lng, new.pin_source;
  return new;
end $$;

create trigger keep_operator_pin before update of pin_source on sites for each row
when (old.pin_source = 'operator' and new.pin_source <> 'operator')
execute function keep_operator_pin();
