-- What a file or an ERP last said. It tells their corrections from a person's.
-- Only intake writes these tables, and a foreign key would cost a large import one lookup for every row.
create table stop_sources (
  delivery_id uuid primary key,
  company_id uuid not null,
  -- Finds a stop that came without a trip, where no invoice does.
  lookup_key text collate "C",
  said json not null
);

create index stop_sources_by_key on stop_sources (company_id, lookup_key) where lookup_key is not null;

create table trip_sources (
  trip_id uuid primary key,
  company_id uuid not null,
  said json not null
);

-- A cancelled trip leaves its code to the trip that replaces it.
alter table trips drop constraint trips_code_taken;
create unique index trips_code_taken on trips (company_id, code) where status <> 'cancelled';
create index trips_by_code on trips (company_id, code);

-- A new stop's writer gives it its trip's start and driver. With a trigger before each row, `COPY` could not batch them.
drop trigger join_trip on deliveries;

create trigger join_trip before update of trip_id on deliveries for each row
when (new.trip_id is not null)
execute function join_trip();
