-- One row for each write that a phone has made, so that a repeat gets the first answer.
create table client_writes (
  id uuid primary key,
  company_id uuid not null,
  account_id uuid not null,
  fingerprint text not null,
  answer jsonb,
  received_at timestamptz not null default now()
);

create table media (
  id uuid primary key,
  company_id uuid not null references companies,
  uploader_id uuid not null references accounts,
  -- The driver to whom the Tower sent it.
  shared_with uuid references accounts,
  mime text not null,
  size_bytes integer not null,
  sha256 text not null,
  received_at timestamptz not null default now()
);

create table occurrence_types (
  company_id uuid not null references companies,
  code text not null,
  label text not null,
  requires_photo boolean not null,
  active boolean not null default true,
  edited_at timestamptz,
  constraint occurrence_types_code_taken primary key (company_id, code)
);

create table delivery_notes (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz not null default clock_timestamp(),
  delivery_id uuid not null references deliveries,
  outcome text not null check (outcome in ('delivered', 'partial', 'refused', 'attempted')),
  occurrence_code text,
  occurrence_label text,
  text text,
  receiver_name text,
  receiver_doc text,
  signature_key uuid references media,
  acceptance_phone text,
  acceptance_status text not null check (acceptance_status in ('none', 'pending', 'accepted', 'declined')),
  acceptance_message text,
  acceptance_expires_at timestamptz,
  accepted_at timestamptz,
  lat double precision,
  lng double precision,
  distance_metres integer,
  missed_edit boolean not null default false,
  -- Who and what the note is about, as named when it arrived.
  names jsonb not null default '{}',
  items jsonb not null,
  created_at timestamptz not null
);

create unique index delivery_notes_one_stands on delivery_notes (delivery_id)
  where flag is null and outcome <> 'attempted';
create index delivery_notes_by_delivery on delivery_notes (delivery_id);
create index delivery_notes_standing_by_day on delivery_notes (company_id, outcome, created_at)
  where flag is null;

create table attachments (
  company_id uuid not null,
  note_id uuid not null references delivery_notes,
  position integer not null,
  id uuid not null,
  kind text not null check (kind in ('photo', 'file')),
  name text,
  storage_key uuid not null references media,
  primary key (note_id, position)
);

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
