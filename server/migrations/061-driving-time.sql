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
