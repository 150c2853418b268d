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
  original_amount numeric(15, 2),
  -- Raised by each review or correction, so that one made on an older copy is refused.
  version integer not null default 1,
  -- Everything that the driver entered, kept from the first correction on.
  original jsonb,
  reviewed_by uuid references accounts,
  reviewed_at timestamptz
);

create index expenses_by_trip on expenses (trip_id);
create index expenses_by_date on expenses (company_id, date, received_at, id);
create index expenses_by_review on expenses (company_id, review_status, date, received_at, id);
create index expenses_by_category on expenses (company_id, category, date, received_at, id);
create index expenses_by_driver on expenses (driver_id, date, received_at, id);

create table advances (
  id uuid primary key,
  company_id uuid not null,
  trip_id uuid not null references trips,
  amount numeric(15, 2) not null check (amount > 0),
  note text,
  created_by uuid not null references accounts,
  created_at timestamptz not null default now(),
  -- The money stays with the driver who took it, whoever finishes the trip.
  driver_id uuid not null references accounts,
  currency text not null
);

create index advances_by_trip on advances (trip_id);
