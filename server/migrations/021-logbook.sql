-- The office's correction is an event of its own. The one that it replaces keeps all that the driver logged.
alter table journey_events
  add column correction jsonb,
  -- False once replaced, and for a correction that only strikes another event out.
  add column stands boolean not null default true;

create unique index journey_events_replaced_once on journey_events ((correction ->> 'replacesId'))
  where correction is not null;

create index delivery_notes_in_logbook on delivery_notes (trip_id, driver_id);

-- When a driver lost a trip to a cancellation or to another driver. Their hours on it count up to then.
create table trip_losses (
  company_id uuid not null,
  trip_id uuid not null references trips,
  driver_id uuid not null references accounts,
  at timestamptz not null default clock_timestamp(),
  regained_at timestamptz,
  primary key (trip_id, driver_id, at)
);

create index trip_losses_by_driver on trip_losses (driver_id, at);

insert into trip_losses
select company_id, id, driver_id, closed_at from trips
where status = 'cancelled' and driver_id is not null and closed_at is not null and ended_at is null;

-- The first reassignment after the driver's first record, or the last one if all their records came later.
insert into trip_losses
select former.company_id, former.trip_id, former.driver_id,
  coalesce(min(events.at) filter (where events.at >= first_record.at), max(events.at))
from former_drivers former
join trips on trips.id = former.trip_id and trips.driver_id is distinct from former.driver_id
join events on events.trip_id = former.trip_id and events.type = 'trip.reassigned'
cross join lateral (
  select least(
    (select min(at) from journey_events where trip_id = former.trip_id and driver_id = former.driver_id),
    (select min(created_at) from delivery_notes where trip_id = former.trip_id and driver_id = former.driver_id)
  ) as at
) first_record
group by 1, 2, 3;

create function remember_trip_loss() returns trigger language plpgsql as $$
begin
  -- A trip that comes back before its start, or within minutes, has interrupted nothing.
  delete from trip_losses
  where trip_id = old.id and driver_id = new.driver_id and regained_at is null
    and (old.status = 'available' or at > now() - interval '15 minutes');
  update trip_losses set regained_at = clock_timestamp()
  where trip_id = old.id and driver_id = new.driver_id and regained_at is null;

  insert into trip_losses
  select old.company_id, old.id, id from accounts
  where (id = old.driver_id or (old.driver_id is null and default_vehicle_id = old.vehicle_id))
    and (new.status = 'cancelled' or id is distinct from new.driver_id);
  return null;
end $$;

create trigger remember_trip_loss after update of driver_id, status on trips for each row
when (
  old.status in ('available', 'in_progress')
  and (new.status = 'cancelled' or old.driver_id is distinct from new.driver_id)
)
execute function remember_trip_loss();
