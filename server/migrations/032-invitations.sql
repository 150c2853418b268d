-- A driver has no password until they accept an invitation or are given one.
alter table accounts
  alter column password_hash drop not null,
  add constraint accounts_office_credentials check (role = 'driver' or (password_hash is not null and email <> ''));

-- Sign-in names no company, so an address belongs to one active driver. A deactivated driver's is
-- free for their next carrier. A driver who has no address has the empty one.
drop index accounts_email_taken;
create unique index accounts_email_taken on accounts (email, (role = 'driver'))
  where email <> '' and (active or role <> 'driver');
-- Serves sign-in, whose parameters cannot prove the condition above.
create index accounts_by_email on accounts (email);

-- A driver who returns is reactivated, since their history and their phone's unsent work follow their id.
create unique index accounts_email_in_company on accounts (company_id, email)
  where email <> '' and role = 'driver';

-- One row a driver, so a newer invitation voids the older.
create table invitations (
  driver_id uuid primary key,
  company_id uuid not null references companies,
  code_hash text not null unique,
  expires_at timestamptz not null,
  sent_at timestamptz,
  -- Null until it is accepted, then the hash of a secret that the phone made up. Only that phone can repeat its request.
  phone_key_hash text,
  foreign key (company_id, driver_id) references accounts (company_id, id)
);
