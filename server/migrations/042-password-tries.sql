-- In the shape that rate-limiter-flexible expects. Unlogged: a crash may forget the counts.
create unlogged table password_tries (
  key text primary key,
  points integer not null default 0,
  expire bigint
);
