-- Heavy work that outlives the request that asked for it.
create table background_tasks (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  -- The least role that may follow and cancel it.
  access text not null check (access in ('operator', 'admin')),
  state text not null default 'queued'
    check (state in ('queued', 'running', 'done', 'failed', 'cancelled')),
  input jsonb not null,
  progress jsonb,
  result jsonb,
  failure jsonb,
  is_finishing_early boolean not null default false,
  -- Only the run that holds the claim may write its outcome. Another server takes a lapsed one over.
  claim uuid,
  claimed_until timestamptz,
  attempts integer not null default 0,
  created_at timestamptz(3) not null default now(),
  ended_at timestamptz(3)
);

create index background_tasks_open on background_tasks (created_at)
where state in ('queued', 'running');
