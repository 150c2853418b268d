-- A driver's word that a problem has begun, or that it is over.
create table problem_reports (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz not null default clock_timestamp(),
  type text not null,
  is_over boolean not null,
  at timestamptz not null,
  lat double precision,
  lng double precision
);

create index problem_reports_by_trip on problem_reports (trip_id, received_at);

-- Severity follows from the kind, so these two serve the ranking of trips and of deviations.
create index deviations_open_by_trip on deviations (trip_id) where closed_at is null;
create index deviations_open_by_kind on deviations (company_id, kind) where closed_at is null;

-- A silence closes itself when it ends.
update deviations set closed_at = (context ->> 'endedAt')::timestamptz
where kind = 'silence' and closed_at is null and context ->> 'endedAt' is not null;
