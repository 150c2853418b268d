-- Who in the office entered it, and why. Null on what a driver recorded.
alter table delivery_notes add column entered_by_office jsonb;
alter table note_additions add column entered_by_office jsonb;

-- All that was said of a trip's start or end, besides the driver's record that first took effect.
create table trip_corrections (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  trip_id uuid not null references trips,
  step text not null check (step in ('start', 'end')),
  kind text not null check (kind in ('corrected', 'entered', 'kept')),
  odometer integer not null,
  former_odometer integer,
  author_id uuid not null references accounts,
  author_name text not null,
  -- The office always gives one, and a driver never does.
  reason text,
  at timestamptz not null,
  lat double precision,
  lng double precision,
  received_at timestamptz not null default clock_timestamp()
);

create index trip_corrections_by_trip on trip_corrections (trip_id);

create trigger refuse_change before update or delete on trip_corrections
for each statement execute function refuse_change();

-- A stop is listed under the driver of its standing or late note, and only otherwise under its trip's.
create function driver_who_visited(stop uuid) returns uuid language sql stable as $$
  select driver_id from delivery_notes
  where delivery_id = stop and outcome <> 'attempted'
    and (flag is null or flag in ('after_cancellation', 'after_reassignment', 'after_removal'))
  order by flag is not null, received_at desc limit 1
$$;

update deliveries set trip_driver_id = coalesce(driver_who_visited(id), trip_driver_id)
where exists (
  select from delivery_notes where delivery_id = deliveries.id and driver_id is distinct from trip_driver_id
);

create function keep_visiting_driver() returns trigger language plpgsql as $$
begin
  new.trip_driver_id := coalesce(driver_who_visited(new.id), new.trip_driver_id);
  return new;
end $$;

-- Triggers fire in the order of their names, so this one follows `join_trip`.
create trigger keep_visiting_driver before update of trip_id, trip_driver_id on deliveries for each row
execute function keep_visiting_driver();

create function follow_note() returns trigger language plpgsql as $$
begin
  update deliveries
  set trip_driver_id = case when trip_id is null then trip_driver_id
    else (select driver_id from trips where id = deliveries.trip_id) end
  where id = new.delivery_id and (tg_op = 'UPDATE' or trip_driver_id is distinct from new.driver_id);
  return null;
end $$;

create trigger follow_note after insert or update of flag on delivery_notes for each row
when (new.outcome <> 'attempted')
execute function follow_note();
