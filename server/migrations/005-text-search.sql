create extension if not exists pg_trgm;

-- Text as a search compares it: without case or accents.
create function fold(text) returns text language sql immutable parallel safe
return lower(regexp_replace(normalize($1, nfd), '[\u0300-\u036f]', '', 'g'));
