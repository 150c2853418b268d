create table customers (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  tax_id text not null,
  phone text not null,
  email text,
  identity text not null,
  last_receiver_name text,
  last_receiver_doc text,
  sort_name text collate "C" generated always as (left(fold(name), 100)) stored,
  search_text text generated always as (search_key(name || ' ' || tax_id)) stored,
  unique (company_id, id),
  constraint customers_identity_taken unique (company_id, identity)
);

create index customers_in_order on customers (company_id, sort_name, id);
create index customers_by_words on customers using gin (search_text gin_trgm_ops);

-- Where a customer's address lies, for the next stop that comes without coordinates.
create table customer_pins (
  company_id uuid not null,
  customer_id uuid not null references customers on delete cascade,
  address_key text collate "C" not null,
  lat double precision not null,
  lng double precision not null,
  -- An operator chose it, so no file replaces it.
  is_confirmed boolean not null,
  primary key (customer_id, address_key)
);

create table trips (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  code text not null,
  vehicle_id uuid not null,
  driver_id uuid,
  status text not null default 'available'
    check (status in ('available', 'in_progress', 'finished', 'cancelled')),
  planned_start timestamptz not null,
  started_at timestamptz,
  ended_at timestamptz,
  start_odometer integer,
  end_odometer integer check (end_odometer >= start_odometer),
  start_lat double precision,
  start_lng double precision,
  end_lat double precision,
  end_lng double precision,
  revision integer not null default 1,
  created_at timestamptz not null default now(),
  -- By the server's clock, unlike started_at and ended_at.
  start_received_at timestamptz,
  closed_at timestamptz,
  -- Stored, because text too short for the trigram index is compared with every row.
  code_key text generated always as (code_key(code)) stored,
  unique (company_id, id),
  constraint trips_code_taken unique (company_id, code),
  check (status <> 'in_progress' or driver_id is not null),
  foreign key (company_id, vehicle_id) references vehicles (company_id, id),
  foreign key (company_id, driver_id) references accounts (company_id, id)
);

-- A check in the query would let two racing starts through.
create unique index trips_one_active on trips (driver_id) where status = 'in_progress';
create index trips_by_driver on trips (driver_id, closed_at);
create index trips_offered on trips (vehicle_id, closed_at) where driver_id is null;
create index trips_by_start on trips (company_id, planned_start, id);
create index trips_by_status on trips (company_id, status, planned_start, id);
create index trips_finished_by_day on trips (company_id, ended_at) where status = 'finished';
create index trips_by_driver_start on trips (driver_id, planned_start, id);
create index trips_by_vehicle_start on trips (vehicle_id, planned_start, id);
create index trips_by_typed_code on trips using gin (code_key gin_trgm_ops);

create table deliveries (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  trip_id uuid,
  sequence integer not null,
  customer_id uuid not null,
  status text not null default 'pending' check (status in ('pending', 'delivered', 'partial', 'refused')),
  lat double precision,
  lng double precision,
  address_text text not null,
  return_reason text,
  returned_at timestamptz,
  edited_at timestamptz,
  -- A stop carries its trip's planned start and driver, so that the list of deliveries pages on one index.
  planned_at timestamptz not null default now(),
  trip_driver_id uuid,
  entry bigint generated always as identity,
  -- A digest of what an import last said of each invoice, by which a repeat is known.
  sources jsonb,
  check ((lat is null) = (lng is null)),
  check ((trip_id is null) = (return_reason is not null)),
  foreign key (company_id, trip_id) references trips (company_id, id),
  foreign key (company_id, customer_id) references customers (company_id, id)
);

create index deliveries_by_trip on deliveries (trip_id) include (status);
create index deliveries_by_customer on deliveries (customer_id, planned_at, entry);
create index deliveries_by_driver on deliveries (trip_driver_id, planned_at, entry);
create index deliveries_by_day on deliveries (company_id, planned_at, entry);
create index deliveries_by_status on deliveries (company_id, status, planned_at, entry);
create index deliveries_returned on deliveries (company_id, planned_at, entry)
  where returned_at is not null and return_reason is distinct from 'dropped';
create index deliveries_dropped on deliveries (company_id, planned_at, entry)
  where return_reason = 'dropped';

create table invoices (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  delivery_id uuid not null references deliveries,
  position integer not null,
  number text not null,
  access_key text not null,
  total_value numeric(15, 2) not null,
  issued_at date
);

create index invoices_by_delivery on invoices (delivery_id);
create index invoices_by_typed_number on invoices (company_id, (invoice_key(number) collate "C"));
create index invoices_by_typed_key on invoices (company_id, (invoice_key(access_key) collate "C"));

create table items (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  invoice_id uuid not null references invoices on delete cascade,
  position integer not null,
  description text not null,
  quantity numeric not null,
  unit text not null
);

create index items_by_invoice on items (invoice_id);

create function join_trip() returns trigger language plpgsql as $$
begin
  select planned_start, driver_id into new.planned_at, new.trip_driver_id from trips where id = new.trip_id;
  new.returned_at := null;
  return new;
end $$;

create trigger join_trip before insert or update of trip_id on deliveries for each row
when (new.trip_id is not null)
execute function join_trip();

create function follow_trip() returns trigger language plpgsql as $$
begin
  update deliveries set planned_at = new.planned_start, trip_driver_id = new.driver_id where trip_id = new.id;
  return null;
end $$;

create trigger follow_trip after update of planned_start, driver_id on trips for each row
when (old.planned_start <> new.planned_start or old.driver_id is distinct from new.driver_id)
execute function follow_trip();

-- The pending stops of a cancelled trip wait to be planned again, yet stay on it for its driver to see.
create function release_stops() returns trigger language plpgsql as $$
begin
  update deliveries set returned_at = now() where trip_id = new.id and status = 'pending';
  return null;
end $$;

create trigger release_stops after update of status on trips for each row
when (new.status = 'cancelled' and old.status <> 'cancelled')
execute function release_stops();
