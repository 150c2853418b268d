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
  items jsonb not null,
  created_at timestamptz not null
);

create unique index delivery_notes_one_stands on delivery_notes (delivery_id)
  where flag is null and outcome <> 'attempted';
create index delivery_notes_by_delivery on delivery_notes (delivery_id);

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

create table expenses (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  flag text,
  received_at timestamptz(3) not null default clock_timestamp(),
  category text not null,
  amount numeric(15, 2) not null check (amount > 0),
  currency text not null,
  date date not null,
  litres numeric,
  odometer integer,
  receipt_key uuid references media,
  note text,
  paid_by text not null check (paid_by in ('driver', 'company')),
  created_at timestamptz not null,
  review_status text not null default 'pending' check (review_status in ('pending', 'approved', 'rejected')),
  review_comment text,
  original_amount numeric(15, 2)
);

create index expenses_by_trip on expenses (trip_id);

create table advances (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  amount numeric(15, 2) not null check (amount > 0),
  note text,
  created_by uuid not null references accounts,
  created_at timestamptz not null default now()
);

create index advances_by_trip on advances (trip_id);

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
