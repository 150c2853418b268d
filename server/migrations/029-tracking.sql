alter table companies
  add column tracks_trips boolean not null default false,
  add column sends_tracking_links boolean not null default false;

alter table accounts add column mobile text not null default '';

alter table vehicles add column tracker_id text not null default '';

create unique index vehicles_tracker_taken on vehicles (company_id, tracker_id) where tracker_id <> '';

create index trips_by_vehicle_departure on trips (vehicle_id, started_at) where started_at is not null;

alter table company_keys add column role text not null default 'erp' check (role in ('erp', 'tracker'));

create index delivery_notes_awaiting_answer on delivery_notes (acceptance_expires_at)
  where acceptance_status = 'pending';

create table tracking_links (
  token_hash text primary key,
  company_id uuid not null references companies,
  delivery_id uuid not null references deliveries on delete cascade,
  -- For whom it was made. It shows nothing once the stop is another customer's.
  customer_id uuid not null,
  expires_at timestamptz not null
);

create index tracking_links_by_stop on tracking_links (delivery_id);
create index tracking_links_by_expiry on tracking_links (expires_at);

-- A stop's latest message.
create table tracking_messages (
  delivery_id uuid primary key references deliveries on delete cascade,
  id uuid not null unique default gen_random_uuid(),
  company_id uuid not null references companies,
  -- The trip that it announces, and the revision of the stop that names its receiver.
  trip_id uuid not null,
  revision_number integer not null,
  state text not null check (state in ('waiting', 'sent', 'failed', 'needless')),
  send_by timestamptz not null,
  claimed_at timestamptz
);

create index tracking_messages_waiting on tracking_messages (send_by) where state = 'waiting';
