-- Folded text without punctuation, so that 11.222.333/0001-81 is found by its digits and the other
-- way round. It also leaves nothing that LIKE would read as a wildcard.
create function search_key(text) returns text language sql immutable parallel safe
return translate(fold($1), '.-/()''’%_\', '');

-- Stored, because folding every row would cost a search more than all the rest.
alter table accounts
  add sort_name text collate "C" generated always as (left(fold(name), 100)) stored,
  add search_text text generated always as (search_key(name || ' ' || email || ' ' || licence_number)) stored;

create index accounts_in_order on accounts (company_id, sort_name, id);

alter table vehicles add search_text text generated always as (search_key(plate || ' ' || model)) stored;

alter table customers
  add sort_name text collate "C" generated always as (left(fold(name), 100)) stored,
  add search_text text generated always as (search_key(name || ' ' || tax_id)) stored;

create index customers_in_order on customers (company_id, sort_name, id);
create index customers_by_words on customers using gin (search_text gin_trgm_ops);
