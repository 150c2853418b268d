-- How an operator said to read the tables that have one set of column names.
create table import_layouts (
  company_id uuid not null references companies,
  layout_id text not null,
  layout jsonb not null,
  primary key (company_id, layout_id)
);

create table company_keys (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  secret_hash text not null unique,
  ending text not null,
  created_at timestamptz(3) not null default now(),
  last_used_at timestamptz,
  revoked_at timestamptz
);

create index company_keys_by_company on company_keys (company_id, created_at, id);

-- A change only clears its trip's position. The feed hands out positions when it is read, so that
-- they follow the order of commits without drivers' writes having to take turns.
create table trip_changes (
  trip_id uuid primary key references trips on delete cascade,
  company_id uuid not null,
  position bigint
);

create sequence trip_change_positions;
create index trip_changes_in_order on trip_changes (company_id, position);

create function note_trip_change() returns trigger language plpgsql as $$
begin
  insert into trip_changes values (new.id, new.company_id)
  on conflict (trip_id) do update set position = null where trip_changes.position is not null;
  return null;
end $$;

create trigger note_trip_change after update of revision on trips for each row
execute function note_trip_change();
