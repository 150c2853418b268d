-- Letters and digits alone, so that "rj 0412" finds "RJ-0412". Null when there are none.
create function code_key(text) returns text language sql immutable parallel safe
return nullif(regexp_replace(fold($1), '[^[:alnum:]]+', '', 'g'), '');

-- An invoice's number or access key, without what printing adds: "NF-e Nº 000.048.213" is "48213".
create function invoice_key(text) returns text language sql immutable parallel safe
return regexp_replace(code_key($1), '^(nfe?)?(n[oº]?)?0*(?=\d)', '');

-- Stored, because text too short for the trigram index is compared with every row.
alter table trips add column code_key text generated always as (code_key(code)) stored;

create index trips_by_typed_code on trips using gin (code_key gin_trgm_ops);
create index invoices_by_typed_number on invoices (company_id, (invoice_key(number) collate "C"));
create index invoices_by_typed_key on invoices (company_id, (invoice_key(access_key) collate "C"));
