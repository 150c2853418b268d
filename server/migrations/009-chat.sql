-- A conversation goes by its driver's id. Its row is locked to number each message.
create table conversations (
  id uuid primary key,
  company_id uuid not null,
  last_seq integer not null,
  last_received_at timestamptz(3) not null,
  driver_read_seq integer not null default 0,
  tower_read_seq integer not null default 0,
  -- The driver's messages after tower_read_seq, so that the inbox counts nothing.
  unread_count integer not null,
  foreign key (company_id, id) references accounts (company_id, id)
);

create index conversations_by_time on conversations (company_id, last_received_at, id);
create index conversations_unread on conversations (company_id, last_received_at, id)
  where unread_count > 0;

create table chat_messages (
  id uuid not null,
  company_id uuid not null,
  conversation_id uuid not null references conversations,
  seq integer not null,
  author_role text not null check (author_role in ('driver', 'tower')),
  author_id uuid not null references accounts,
  author_name text not null,
  body text not null,
  media_key uuid references media,
  sent_at timestamptz not null,
  received_at timestamptz not null default now(),
  read_at timestamptz,
  primary key (conversation_id, seq),
  unique (id)
);

-- The Socket.IO adapter parks here the messages that are too large for NOTIFY.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
