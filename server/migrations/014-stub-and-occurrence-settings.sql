alter table companies
  add column requires_stubs boolean not null default false,
  add column stub_is_signature boolean not null default false,
  -- An offline phone goes on taking stubs as signatures, and its notes must not be refused for that.
  add column stub_was_signature_until timestamptz;

create function remember_stub_rule() returns trigger language plpgsql as $$
begin
  new.stub_was_signature_until := now();
  return new;
end $$;

create trigger remember_stub_rule before update of stub_is_signature on companies for each row
when (old.stub_is_signature and not new.stub_is_signature)
execute function remember_stub_rule();

alter table occurrence_types
  add column "group" text not null default 'other',
  add column outcomes text[] not null default '{delivered,partial,refused,attempted}';

-- A company's own codes fit every outcome until it says otherwise.
update occurrence_types set "group" = starter.name, outcomes = starter.outcomes::text[]
from (values
  ('refused', '{partial,refused}', '{03,04,08,09,51}'),
  ('refused', '{partial,refused,attempted}', '{05}'),
  ('refused', '{delivered,partial,refused}', '{11,35}'),
  ('not_delivered', '{refused,attempted}', '{06,20,21,46,60}'),
  ('not_delivered', '{partial,refused,attempted}', '{19}'),
  ('cargo', '{partial,refused}', '{27,78,80,81}'),
  ('cargo', '{delivered,partial,refused}', '{79}'),
  ('road', '{partial,refused,attempted}', '{26}'),
  ('road', '{refused,attempted}', '{58,76}')
) starter (name, outcomes, codes)
where code = any(starter.codes::text[]);
