alter table expenses
  -- Raised by each review or correction, so that one made on an older copy is refused.
  add column version integer not null default 1,
  -- Everything that the driver entered, kept from the first correction on.
  add column original jsonb,
  add column reviewed_by uuid references accounts,
  add column reviewed_at timestamptz;

create index expenses_by_date on expenses (company_id, date, received_at, id);
create index expenses_by_review on expenses (company_id, review_status, date, received_at, id);
create index expenses_by_category on expenses (company_id, category, date, received_at, id);
create index expenses_by_driver on expenses (driver_id, date, received_at, id);

-- The money stays with the driver who took it, whoever finishes the trip.
alter table advances
  add column driver_id uuid not null references accounts,
  add column currency text not null;
