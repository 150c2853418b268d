-- A photo or a stub that was added to a saved note.
create table note_additions (
  id uuid primary key,
  company_id uuid not null,
  note_id uuid not null references delivery_notes,
  kind text not null check (kind in ('photo', 'stub')),
  storage_key uuid not null references media,
  invoice_ids uuid[] not null default '{}',
  author_id uuid not null references accounts,
  author_name text not null,
  created_at timestamptz not null,
  received_at timestamptz not null default clock_timestamp()
);

create index note_additions_by_note on note_additions (note_id);

-- An operator's decision that a late note resolves its stop.
create table note_standings (
  note_id uuid primary key references delivery_notes,
  company_id uuid not null,
  author_id uuid not null references accounts,
  author_name text not null,
  reason text not null,
  former_flag text not null,
  created_at timestamptz not null default now()
);

create trigger refuse_change before update or delete on note_additions
for each statement execute function refuse_change();

create trigger refuse_change before update or delete on note_standings
for each statement execute function refuse_change();
