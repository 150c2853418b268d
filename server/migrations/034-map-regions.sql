-- Streets that a company has had drawn. The tiles lie in the media folder, in a file named by the version.
create table map_regions (
  id uuid primary key,
  company_id uuid not null references companies,
  name text not null,
  version uuid not null,
  file_name text not null,
  bounds jsonb not null,
  min_zoom integer not null,
  max_zoom integer not null,
  size_bytes bigint not null,
  drawn_at timestamptz(3) not null
);

create index map_regions_of_company on map_regions (company_id);

-- An uploaded OpenStreetMap file on its way to becoming a region.
create table map_extracts (
  id uuid primary key,
  company_id uuid not null unique references companies,
  -- The region whose streets it will replace.
  region_id uuid references map_regions,
  file_name text not null,
  size_bytes bigint not null,
  file_bounds jsonb,
  part jsonb,
  estimate jsonb,
  -- Its latest step, and that step's task.
  step text not null check (step in ('estimate', 'draw')),
  task_id uuid not null references background_tasks on delete cascade
);
