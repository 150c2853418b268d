-- Where a customer's address lies, for the next stop that comes without coordinates.
create table customer_pins (
  company_id uuid not null,
  customer_id uuid not null references customers on delete cascade,
  address_key text collate "C" not null,
  lat double precision not null,
  lng double precision not null,
  -- An operator chose it, so no file replaces it.
  is_confirmed boolean not null,
  primary key (customer_id, address_key)
);
