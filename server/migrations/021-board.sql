create index deviations_by_time on deviations (company_id, raised_at, id);
create index deviations_open on deviations (company_id, raised_at, id) where closed_at is null;
create index deviations_closed on deviations (company_id, raised_at, id) where closed_at is not null;
create index deviations_by_kind on deviations (company_id, kind, raised_at, id);
create index deviations_by_driver on deviations (driver_id, raised_at, id);

create index trips_finished_by_day on trips (company_id, ended_at) where status = 'finished';
create index delivery_notes_standing_by_day on delivery_notes (company_id, outcome, created_at)
  where flag is null;
