-- One row for each message that a driver asked for. The hourly limits count these.
create table acceptance_requests (
  id uuid primary key,
  company_id uuid not null,
  note_id uuid not null references delivery_notes,
  driver_id uuid not null references accounts,
  phone text not null,
  state text not null check (state in ('waiting', 'settled', 'replaced')),
  requested_at timestamptz not null default now(),
  -- Set while a process is talking to the gateway.
  claimed_at timestamptz
);

create unique index acceptance_requests_one_stands on acceptance_requests (note_id)
  where state <> 'replaced';
create index acceptance_requests_by_driver on acceptance_requests (driver_id, requested_at);
create index acceptance_requests_by_phone on acceptance_requests (phone, requested_at);
create index acceptance_requests_waiting on acceptance_requests (requested_at) where state = 'waiting';

-- Each try at sending mints a link. All stay good, since a try that timed out may have been delivered.
create table acceptance_links (
  token_hash text primary key,
  company_id uuid not null,
  request_id uuid not null references acceptance_requests,
  expires_at timestamptz not null
);
