alter table companies
  -- Null keeps pictures for good.
  add column picture_months integer check (picture_months > 0),
  add column privacy_contact text not null default '',
  -- The company's own wording, by language. A language that is not listed has the default.
  add column privacy_notices jsonb not null default '{}',
  -- When it moves, phones and browsers drop the pictures and messages that they hold.
  add column last_erasure_at timestamptz;

alter table accounts add column erased_at timestamptz, add check (erased_at is null or not active);
alter table delivery_notes add column erased_at timestamptz;

-- A row outlives its file, so that whatever showed the picture can say that it was removed. The file is
-- deleted after the commit, and until then the row awaits that.
alter table media add column removed_at timestamptz, add column awaits_deletion boolean not null default false;

create index media_kept_by_age on media (company_id, received_at) where removed_at is null;
create index media_kept_by_content on media using hash (sha256) where removed_at is null;
create index media_awaiting_deletion on media (company_id) where awaits_deletion;

alter table packs
  add column removed_at timestamptz,
  add column awaits_deletion boolean not null default false,
  -- Worked out once the company sets a time for its pictures. Infinity for a pack that has none.
  add column oldest_picture_at timestamptz;

-- Digests by which an import knows the rows that would bring an erased person back.
create table erased_rows (
  company_id uuid not null references companies,
  digest text not null,
  primary key (company_id, digest)
);

create function files_of_note(note delivery_notes) returns setof uuid language sql stable as $$
  select note.signature_key where note.signature_key is not null
  union all select storage_key from attachments where note_id = note.id
  union all select storage_key from note_additions where note_id = note.id
  union all select "stubKey" from jsonb_to_recordset(note.invoices) listed ("stubKey" uuid) where "stubKey" is not null
$$;

-- A phone may have held it since before the erasure.
create function remove_late_picture() returns trigger language plpgsql as $$
begin
  update media set removed_at = now(), awaits_deletion = true
  where id = new.storage_key and removed_at is null
    and (select erased_at from delivery_notes where id = new.note_id) is not null;
  return null;
end $$;

create trigger remove_late_picture after insert on note_additions for each row
when (new.entered_by_office is null)
execute function remove_late_picture();

-- `regexp_replace` on every string that lies beneath one of these keys.
create function replace_in_json(value jsonb, keys text[], pattern text, replacement text, is_beneath boolean = false)
returns jsonb language plpgsql immutable strict as $$
begin
  return case jsonb_typeof(value)
    when 'object' then (
      select coalesce(
        jsonb_object_agg(key, replace_in_json(part, keys, pattern, replacement, is_beneath or key = any(keys))), '{}')
      from jsonb_each(replace_in_json.value) parts (key, part))
    when 'array' then (
      select coalesce(jsonb_agg(replace_in_json(part, keys, pattern, replacement, is_beneath) order by place), '[]')
      from jsonb_array_elements(replace_in_json.value) with ordinality parts (part, place))
    when 'string' then
      case when is_beneath then to_jsonb(regexp_replace(value #>> '{}', pattern, replacement, 'g')) else value end
    else value
  end;
end $$;

-- Only an erasure sets this, and only for its own transaction.
create function is_erasing() returns boolean language sql stable
return current_setting('haulnote.erasing', true) is not distinct from 'on';

-- An erasure may rewrite who is named in evidence. What happened stays fixed, and no row ever goes.
create or replace trigger refuse_change before update on stop_revisions
for each statement when (not is_erasing()) execute function refuse_change();
create trigger refuse_change_of_facts
before delete or update of delivery_id, company_id, customer_id, site_id, edited_at, number, window_from, window_to
on stop_revisions for each statement execute function refuse_change();

create or replace trigger refuse_change before update on note_additions
for each statement when (not is_erasing()) execute function refuse_change();
create trigger refuse_change_of_facts
before delete or update of id, company_id, note_id, kind, storage_key, invoice_ids, author_id, created_at, received_at
on note_additions for each statement execute function refuse_change();

create or replace trigger refuse_change before update on note_standings
for each statement when (not is_erasing()) execute function refuse_change();
create trigger refuse_change_of_facts
before delete or update of note_id, company_id, author_id, former_flag, created_at
on note_standings for each statement execute function refuse_change();

create or replace trigger refuse_change before update on trip_corrections
for each statement when (not is_erasing()) execute function refuse_change();
create trigger refuse_change_of_facts
before delete or update of id, company_id, trip_id, step, kind, odometer, former_odometer, author_id, at, received_at
on trip_corrections for each statement execute function refuse_change();

-- An erasure raises the revisions of old trips, which must not reopen those that were closed on paper.
create or replace trigger review_closing after update of revision on trips for each row
when (new.status in ('finished', 'cancelled') and not is_erasing())
execute function review_closing();
