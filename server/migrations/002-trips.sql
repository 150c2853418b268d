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
  unique (company_id, id),
  constraint customers_identity_taken unique (company_id, identity)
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
  check ((lat is null) = (lng is null)),
  check ((trip_id is null) = (return_reason is not null)),
  foreign key (company_id, trip_id) references trips (company_id, id),
  foreign key (company_id, customer_id) references customers (company_id, id)
);

create index deliveries_by_trip on deliveries (trip_id) include (status);
create index deliveries_by_customer on deliveries (customer_id);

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

-- An offline phone may still record for a trip or a stop that has since been taken from it.
-- Triggers remember who held what, so that no way of changing a trip can forget to.
create table former_drivers (
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  primary key (trip_id, driver_id)
);

create table former_stops (
  company_id uuid not null,
  delivery_id uuid not null references deliveries,
  trip_id uuid not null references trips,
  left_at timestamptz not null default now(),
  primary key (delivery_id, trip_id)
);

create index former_stops_by_trip on former_stops (trip_id);

create function remember_trip_drivers() returns trigger language plpgsql as $$
begin
  insert into former_drivers
  select old.company_id, old.id, id from accounts
  where id = old.driver_id or (old.driver_id is null and default_vehicle_id = old.vehicle_id)
  on conflict do nothing;
  return null;
end $$;

create trigger remember_trip_drivers after update of driver_id, vehicle_id on trips for each row
when (old.driver_id is distinct from new.driver_id or old.vehicle_id <> new.vehicle_id)
execute function remember_trip_drivers();

create function remember_vehicle_trips() returns trigger language plpgsql as $$
begin
  insert into former_drivers
  select company_id, id, old.id from trips where driver_id is null and vehicle_id = old.default_vehicle_id
  on conflict do nothing;
  return null;
end $$;

create trigger remember_vehicle_trips after update of default_vehicle_id on accounts for each row
when (old.default_vehicle_id is distinct from new.default_vehicle_id)
execute function remember_vehicle_trips();

create function remember_stop_trip() returns trigger language plpgsql as $$
begin
  insert into former_stops values (old.company_id, old.id, old.trip_id)
  on conflict (delivery_id, trip_id) do update set left_at = now();
  return null;
end $$;

create trigger remember_stop_trip after update of trip_id on deliveries for each row
when (old.trip_id is not null and old.trip_id is distinct from new.trip_id)
execute function remember_stop_trip();
