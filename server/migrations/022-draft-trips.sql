create table plan_settings (
  company_id uuid primary key references companies,
  depot_lat double precision,
  depot_lng double precision,
  start_time text not null,
  work_minutes integer not null,
  stop_minutes integer not null,
  check ((depot_lat is null) = (depot_lng is null))
);

-- Drafts lie outside `trips`, so that nothing which reads trips can show one.
create table draft_trips (
  company_id uuid not null,
  day date not null,
  vehicle_id uuid not null,
  driver_id uuid,
  start_time text,
  is_locked boolean not null,
  primary key (company_id, day, vehicle_id),
  foreign key (company_id, vehicle_id) references vehicles (company_id, id),
  foreign key (company_id, driver_id) references accounts (company_id, id)
);

create table draft_stops (
  delivery_id uuid constraint draft_stops_taken primary key references deliveries on delete cascade,
  company_id uuid not null,
  day date not null,
  vehicle_id uuid not null,
  position integer not null,
  is_locked boolean not null,
  -- The stop's revision when it was first put on a draft.
  drafted_revision integer not null,
  foreign key (company_id, day, vehicle_id) references draft_trips on delete cascade
);

create index draft_stops_by_draft on draft_stops (company_id, day, vehicle_id);

-- To plan asks of every waiting stop whether a late note names it. An ordinary note adds nothing here.
create index delivery_notes_flagged on delivery_notes (delivery_id) where flag is not null;

-- A stop that no longer waits leaves its draft, whoever planned, withdrew or resolved it.
create function leave_draft() returns trigger language plpgsql as $$
begin
  delete from draft_stops where delivery_id = new.id;
  return null;
end $$;

create trigger leave_draft after update on deliveries for each row
when (old.returned_at is not null
  and (new.returned_at is null or new.return_reason = 'dropped' or new.status <> 'pending'))
execute function leave_draft();

create function discard_drafts() returns trigger language plpgsql as $$
begin
  delete from draft_trips where company_id = new.company_id and vehicle_id = new.id;
  return null;
end $$;

create trigger discard_drafts after update of active on vehicles for each row
when (not new.active)
execute function discard_drafts();
