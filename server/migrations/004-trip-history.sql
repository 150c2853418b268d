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
