create table journey_events (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz not null default clock_timestamp(),
  type text not null,
  at timestamptz not null,
  lat double precision,
  lng double precision,
  note text
);

create index journey_events_by_trip on journey_events (trip_id);
create index journey_events_by_driver on journey_events (driver_id, at);
create index journey_events_by_time on journey_events (company_id, at, id);
create index journey_events_by_type on journey_events (company_id, type, at, id);

-- A driver whose clocks are running, and when one of them will next reach its limit.
create table driving_watches (
  driver_id uuid primary key references accounts,
  company_id uuid not null,
  trip_id uuid not null references trips,
  since timestamptz not null,
  check_at timestamptz not null
);

create index driving_watches_by_time on driving_watches (check_at);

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
