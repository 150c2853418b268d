create table deviations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  delivery_id uuid references deliveries,
  kind text not null,
  subject text not null,
  subject_id uuid not null,
  figure numeric,
  context jsonb not null,
  occurred_at timestamptz not null,
  raised_at timestamptz(3) not null default clock_timestamp(),
  closed_at timestamptz,
  closed_by uuid references accounts,
  closing_comment text,
  unique (subject_id, kind)
);

create index deviations_by_trip on deviations (trip_id);
create unique index deviations_one_running_silence on deviations (trip_id)
  where kind = 'silence' and context ->> 'endedAt' is null;
create index deviations_by_time on deviations (company_id, raised_at, id);
create index deviations_open on deviations (company_id, raised_at, id) where closed_at is null;
create index deviations_closed on deviations (company_id, raised_at, id) where closed_at is not null;
create index deviations_by_kind on deviations (company_id, kind, raised_at, id);
create index deviations_by_driver on deviations (driver_id, raised_at, id);
