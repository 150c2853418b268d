import { expect } from 'vitest';
import { startTestServer } from './server';

const forEachTable = (statement: string) => `
  do $$ declare each record; begin
    for each in
      select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname
    loop execute format('${statement}', each.name, each.columns); end loop;
  end $$;`;

const BACK_UP = `drop schema if exists backup cascade; create schema backup;
  ${forEachTable('create table backup.%1$I as select %2$s from public.%1$I')}`;

// As a replica, it runs no trigger and checks no foreign key.
const RESTORE = `set local session_replication_role = replica;
  ${forEachTable('delete from public.%1$I; insert into public.%1$I (%2$s) overriding system value table backup.%1$I')}`;

/** The real server, whose rows can be put back as they were, without the time that a dump and a restart take. */
export const startRestorableServer = async () => {
  const server = await startTestServer();
  const { pool } = server.services;
  const countDueJobs = async () =>
    (await pool.query('select from graphile_worker.jobs where run_at <= now()')).rowCount;
  return {
    ...server,
    backUp: () => pool.query(BACK_UP),
    restore: () => pool.query(RESTORE),
    finishJobs: () => expect.poll(countDueJobs, { timeout: 20_000 }).toBe(0),
  };
};
