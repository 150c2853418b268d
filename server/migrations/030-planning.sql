-- A stop carries its trip's planned start and driver, so that the list of deliveries pages on one index.
alter table deliveries
  add column planned_at timestamptz not null default now(),
  add column trip_driver_id uuid,
  add column entry bigint generated always as identity;

update deliveries set planned_at = planned_start, trip_driver_id = driver_id
from trips where trips.id = trip_id;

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

drop index deliveries_by_customer;
create index deliveries_by_customer on deliveries (customer_id, planned_at, entry);
create index deliveries_by_driver on deliveries (trip_driver_id, planned_at, entry);
create index deliveries_by_day on deliveries (company_id, planned_at, entry);
create index deliveries_by_status on deliveries (company_id, status, planned_at, entry);
create index deliveries_returned on deliveries (company_id, planned_at, entry)
  where returned_at is not null and return_reason is distinct from 'dropped';
create index deliveries_dropped on deliveries (company_id, planned_at, entry)
  where return_reason = 'dropped';

create index trips_by_driver_start on trips (driver_id, planned_start, id);
create index trips_by_vehicle_start on trips (vehicle_id, planned_start, id);
