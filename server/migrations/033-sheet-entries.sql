-- What sheets last said of a driver, vehicle, customer or site, by import field. It tells a file's
-- correction from a person's.
create table sheet_entries (
  subject_id uuid primary key,
  company_id uuid not null references companies,
  said jsonb not null
);

create index sheet_entries_by_company on sheet_entries (company_id);
