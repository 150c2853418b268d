create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null,
  currency text not null,
  time_zone text not null,
  language text not null,
  expense_limit numeric(15, 2) not null,
  driving_rules text not null,
  created_at timestamptz not null default now()
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  plate text not null,
  model text not null,
  capacity_kg double precision not null,
  last_odometer integer,
  active boolean not null default true,
  search_text text generated always as (search_key(plate || ' ' || model)) stored,
  unique (company_id, id),
  constraint vehicles_plate_taken unique (company_id, plate)
);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  role text not null check (role in ('driver', 'operator', 'admin')),
  name text not null,
  email text not null check (email = lower(email)),
  password_hash text not null,
  licence_number text not null default '',
  default_vehicle_id uuid,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  -- Stored, because folding every row would cost a search more than all the rest.
  sort_name text collate "C" generated always as (left(fold(name), 100)) stored,
  search_text text generated always as (search_key(name || ' ' || email || ' ' || licence_number)) stored,
  unique (company_id, id),
  foreign key (company_id, default_vehicle_id) references vehicles (company_id, id)
);

-- Sign-in names no company. An owner who also drives may use one address for both accounts.
create unique index accounts_email_taken on accounts (email, (role = 'driver'));
create index accounts_by_vehicle on accounts (default_vehicle_id);
create index accounts_in_order on accounts (company_id, sort_name, id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  account_id uuid not null references accounts,
  token_hash text not null unique,
  token_expires_at timestamptz not null,
  refresh_hash text unique,
  previous_refresh_hash text unique,
  salt text not null,
  expires_at timestamptz not null
);

create index sessions_by_account on sessions (account_id);

-- In the shape that rate-limiter-flexible expects. Unlogged: a crash may forget the counts.
create unlogged table password_tries (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

create table sync_reports (
  driver_id uuid primary key references accounts,
  company_id uuid not null references companies,
  pending_count integer not null,
  failed_count integer not null,
  reported_at timestamptz not null default now()
) with (fillfactor = 50);

create table audit_entries (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies,
  actor_id uuid not null,
  actor_name text not null,
  action text not null,
  subject_id text not null,
  subject_label text not null,
  changes jsonb not null,
  at timestamptz not null default now(),
  search_text text generated always as (search_key(actor_name || ' ' || subject_label)) stored
);

create index audit_entries_by_subject on audit_entries (company_id, subject_id, id);
create index audit_entries_by_time on audit_entries (company_id, at, id);
create index audit_entries_by_kind on audit_entries (company_id, split_part(action, '.', 1), at, id);
create index audit_entries_by_words on audit_entries using gin (search_text gin_trgm_ops);
