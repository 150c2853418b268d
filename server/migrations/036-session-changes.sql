-- Server processes remember who a token belongs to, and read here whom to forget.
create table session_changes (
  account_id uuid not null,
  transaction_id xid8 not null default pg_current_xact_id(),
  at timestamptz not null default now()
);

create index session_changes_by_transaction on session_changes (transaction_id);

create function note_session_change() returns trigger language plpgsql as $$
begin
  insert into session_changes (account_id) values (old.account_id);
  return null;
end $$;

create trigger note_change after update or delete on sessions for each row
execute function note_session_change();

create function note_actor_change() returns trigger language plpgsql as $$
begin
  insert into session_changes (account_id) values (old.id);
  return null;
end $$;

create trigger note_actor_change after update of name, role, active on accounts for each row
execute function note_actor_change();
