alter table deliveries add column sources jsonb;

-- How an operator said to read the tables that have one set of column names.
create table import_layouts (
  company_id uuid not null references companies,
  layout_id text not null,
  layout jsonb not null,
  primary key (company_id, layout_id)
);
