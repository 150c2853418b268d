create extension if not exists pg_trgm;

-- Text as a search compares it: without case or accents. Plain ASCII skips the slow part.
create function fold(text) returns text language sql immutable parallel safe
return lower(case
  when octet_length($1) = length($1) then $1
  else regexp_replace(normalize($1, nfd), '[\u0300-\u036f]', '', 'g')
end);

-- Letters and digits alone, so that "rj 0412" finds "RJ-0412". Null when there are none.
create function code_key(text) returns text language sql immutable parallel safe
return nullif(regexp_replace(fold($1), '[^[:alnum:]]+', '', 'g'), '');

-- An invoice's number or access key, without what printing adds: "NF-e Nº 000.048.213" is "48213".
create function invoice_key(text) returns text language sql immutable parallel safe
return case
  when $1 ~ '^[1-9][0-9]*$' then $1
  else regexp_replace(code_key($1), '^(nfe?)?(n[oº]?)?0*(?=\d)', '')
end;

-- Folded text without punctuation, so that 11.222.333/0001-81 is found by its digits and the other
-- way round. It also leaves nothing that LIKE would read as a wildcard.
create function search_key(text) returns text language sql immutable parallel safe
return translate(fold($1), '.-/()''’%_\', '');
