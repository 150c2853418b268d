-- "Arrived", its taking back, and the choice of the next stop.
create table stop_taps (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz not null default clock_timestamp(),
  delivery_id uuid not null references deliveries,
  type text not null check (type in ('arrived', 'not_arrived', 'next')),
  at timestamptz not null,
  -- The same moment by the server's clock.
  server_at timestamptz not null
);

create index stop_taps_by_trip on stop_taps (trip_id, received_at);

alter table delivery_notes
  add column arrived_at timestamptz,
  add column arrival_source text check (arrival_source in ('tap', 'positions', 'note')),
  -- When the stop's window, or its site's hours, closed for this visit. Null if it had neither.
  add column due_at timestamptz,
  -- For reports to sum and count. Each is null where it is not known.
  add column seconds_at_stop bigint generated always as (extract(epoch from created_at - arrived_at)) stored,
  add column is_on_time boolean generated always as (coalesce(arrived_at, created_at) <= due_at) stored;

-- A tap is the driver's word. An inferred arrival follows the positions, which may come after the note.
create trigger refuse_change_of_times before update of arrived_at, arrival_source, due_at on delivery_notes
for each row when (old.arrival_source = 'tap') execute function refuse_change();

create table company_paces (
  company_id uuid primary key references companies,
  -- Null while there is too little to learn from.
  pace jsonb,
  learned_at timestamptz not null
);

-- One that an operator has closed still runs, and so is not raised again while it stays true.
create unique index deviations_one_running_timing on deviations (trip_id, kind, coalesce(delivery_id, trip_id))
  where kind in ('window_at_risk', 'window_missed', 'long_wait', 'late_start') and context ->> 'endedAt' is null;
