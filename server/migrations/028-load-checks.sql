-- What a driver found on the vehicle. The last one to arrive stands.
create table load_checks (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz not null default clock_timestamp(),
  vehicle_id uuid not null,
  at timestamptz not null,
  loaded_invoice_ids uuid[] not null,
  missing_invoice_ids uuid[] not null,
  -- What each loaded invoice held when it was ticked.
  goods_digests text[] not null default '{}'
);

create index load_checks_by_trip on load_checks (trip_id, received_at);
