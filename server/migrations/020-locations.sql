-- No foreign keys: the statement that writes a point reads its trip, and a key would lock that row.
create table location_points (
  trip_id uuid not null,
  driver_id uuid not null,
  company_id uuid not null,
  -- As the phone dated it, by which a repeat is known.
  phone_at timestamptz not null,
  -- The same, but set right when the phone's clock was wrong, and never in the future.
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  received_at timestamptz not null default now(),
  before_navigation boolean not null,
  primary key (trip_id, phone_at, driver_id)
);

create index location_points_by_age on location_points (received_at);

create table trip_positions (
  trip_id uuid primary key,
  company_id uuid not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  before_navigation boolean not null
) with (fillfactor = 50);

create unique index deviations_one_running_silence on deviations (trip_id)
  where kind = 'silence' and context ->> 'endedAt' is null;
