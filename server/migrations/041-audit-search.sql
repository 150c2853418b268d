alter table audit_entries
  add search_text text generated always as (search_key(actor_name || ' ' || subject_label)) stored;

drop index audit_entries_by_company;
create index audit_entries_by_time on audit_entries (company_id, at, id);
create index audit_entries_by_kind on audit_entries (company_id, split_part(action, '.', 1), at, id);
create index audit_entries_by_words on audit_entries using gin (search_text gin_trgm_ops);
