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

-- The steps of `addressKeyOf`.
create function address_key_of(address text) returns text language plpgsql immutable parallel safe as $$
declare
  short_forms constant jsonb := '{
    "rua":"r", "avenida":"av", "avda":"av", "alameda":"al", "estrada":"estr", "est":"estr", "rodovia":"rod",
    "travessa":"tv", "trav":"tv", "praca":"pc", "pca":"pc", "largo":"lgo", "doutor":"dr", "doctor":"dr",
    "doutora":"dra", "professor":"prof", "professora":"profa", "presidente":"pres", "governador":"gov",
    "senador":"sen", "deputado":"dep", "prefeito":"pref", "vereador":"ver", "engenheiro":"eng", "coronel":"cel",
    "general":"gen", "gal":"gen", "gral":"gen", "marechal":"mal", "almirante":"alm", "capitao":"cap",
    "tenente":"ten", "padre":"pe", "santa":"sta", "santo":"sto", "jardim":"jd", "vila":"vl", "parque":"pq",
    "apartamento":"ap", "apto":"ap", "apartment":"ap", "apt":"ap", "bloco":"bl", "loja":"lj", "sala":"sl",
    "quadra":"qd", "lote":"lt", "calle":"c", "cl":"c", "carrera":"cra", "carretera":"ctra", "plaza":"pza",
    "colonia":"col", "avenue":"av", "ave":"av", "street":"st", "road":"rd", "drive":"dr", "lane":"ln",
    "boulevard":"blvd", "highway":"hwy", "suite":"ste"}';
  word text;
  key text := '';
begin
  address := regexp_replace(address, '([0-9])\.([0-9]{3})', '\1\2', 'g');
  address := regexp_replace(address, '([0-9]{5})-([0-9]{3})', '\1\2', 'g');
  address := plain_words(regexp_replace(address, '[0-9]+', ' \& ', 'g'));
  address := regexp_replace(address, ' (n ?o|nro?|num|numero)(?= \d{1,5}\y)', '', 'g');
  address := regexp_replace(address, '^(\D\S* .+) n(?= \d{1,5}\y)', '\1');
  address := regexp_replace(address, ' (s no?|s[ei][mn] numero)(?= |$)', ' sn');
  foreach word in array string_to_array(address, ' ') loop
    key := key || ' ' || coalesce(short_forms ->> word, word);
  end loop;
  return substr(key, 2, 500);
end $$;

-- A site's id follows from its customer and address, so that stops get theirs in one rewrite of the table.
create function first_site_id(customer_id uuid, address_key text) returns uuid language sql immutable parallel safe
return overlay(md5(customer_id::text || address_key) placing '40008' from 13)::uuid;

alter table deliveries add column site_id uuid not null
  generated always as (first_site_id(customer_id, address_key_of(address_text))) stored;
alter table deliveries alter column site_id drop expression;

-- A pin was kept for each spelling of an address. Of those that become one site, an operator's wins.
with spellings as (
  select site_id, customer_id, address_text, max(entry) as entry from deliveries group by 1, 2, 3
), visited as (
  select distinct on (site_id) site_id, customer_id, address_text from spellings order by site_id, entry desc
), pinned as (
  select distinct on (1) coalesce(site_id, first_site_id(pin.customer_id, address_key_of(address_key))) as site_id,
    pin.customer_id, address_key, lat, lng, is_confirmed
  from customer_pins pin
  left join spellings on spellings.customer_id = pin.customer_id and left(plain_words(address_text), 500) = address_key
  order by 1, is_confirmed desc, entry desc nulls last
)
insert into sites (
  id, company_id, customer_id, name, address_text, name_key, address_key, phone, email, lat, lng, pin_source
)
select site_id, customers.company_id, customers.id, name, coalesce(address_text, address_key),
  left(plain_words(name), 200), address_key_of(coalesce(address_text, address_key collate "default")), phone, email,
  lat, lng, case is_confirmed when true then 'operator' when false then 'file' end
from visited
full join pinned using (site_id, customer_id)
join customers on customers.id = customer_id;

drop table customer_pins;
drop function first_site_id, address_key_of, plain_words;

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
