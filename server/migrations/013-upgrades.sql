-- The fields that the server knew when it took a write, by which a later one recognises a retry.
-- Null in the rows that release 1.0.0 stored.
alter table client_writes add column known_fields text;

alter table sync_reports
  add column app_version text not null default '1.0.0',
  add column api_version integer not null default 1;
