import { listTrips } from '@haulnote/contract/trips/trip.route';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';
import { sideBySide } from '../batches';
import { compiledOnce } from '../compiled-once';
import { copyMany } from '../copy-many';
import { forLastStatement } from '../prepared';

const server = await serverForSuite({ DATABASE_POOL_SIZE: '2' });
const { pool, pipeline, preparedDb } = server.services;

const inPipeline = run => pipeline.transaction().execute(run);
const storedMarks = async () =>
  (await pool.query('select mark from marks order by entry')).rows.map(({ mark }) => mark);
const mark = (db, text) => db.insertInto('marks').values({ mark: text }).execute();

beforeEach(() =>
  pool.query('drop table if exists marks; create table marks (entry serial, mark text unique)'),
);

test('statements run in the order in which they were begun, however they were built', async () => {
  const markOnce = compiledOnce((_, { text }) => sql`insert into marks (mark) values (${text})`);
  await inPipeline(db =>
    sideBySide(
      markOnce(db, { text: 'compiled' }),
      db.insertInto('marks').values({ mark: 'built' }).executeTakeFirstOrThrow(),
      sql`insert into marks (mark) values ('raw')`.execute(db),
      copyMany(db, 'marks', [{ mark: 'copied' }]),
      mark(db, 'last'),
    ),
  );
  expect(await storedMarks()).toEqual(['compiled', 'built', 'raw', 'copied', 'last']);
});

test('a statement that is begun a moment after the first does not overtake it', async () => {
  const expected = [];
  for (let ticks = 0; ticks < 15; ticks++) {
    expected.push(`first ${ticks}`, `second ${ticks}`);
    await inPipeline(async db => {
      const first = mark(db, `first ${ticks}`);
      for (let tick = 0; tick < ticks; tick++) await null;
      await sideBySide(first, mark(db, `second ${ticks}`));
    });
  }
  expect(await storedMarks()).toEqual(expected);
});

test('a failed statement undoes those beside it, and is the error that the caller sees', async () => {
  const writing = inPipeline(db => sideBySide(mark(db, 'a'), mark(db, 'a'), mark(db, 'b')));
  await expect(writing).rejects.toMatchObject({ constraint: 'marks_mark_key' });
  await inPipeline(db => mark(db, 'c'));
  expect(await storedMarks()).toEqual(['c']);
});

test('a transaction whose failure was swallowed does not pass for committed', async () => {
  const writing = inPipeline(async db => {
    await mark(db, 'a');
    await mark(db, 'a').catch(() => {});
  });
  await expect(writing).rejects.toThrow('A statement failed.');
  expect(await storedMarks()).toEqual([]);
});

test('a commit that is sent with the last statement keeps all, or nothing if that statement fails', async () => {
  const markBoth = (first, last) =>
    inPipeline(async db => {
      await mark(db, first);
      await mark(forLastStatement(db), last);
    });
  await markBoth('a', 'b');
  await expect(markBoth('c', 'a')).rejects.toMatchObject({ constraint: 'marks_mark_key' });
  await inPipeline(async db => forLastStatement(await mark(db, 'd').then(() => db)));
  expect(await storedMarks()).toEqual(['a', 'b', 'd']);
});

test('a commit that fails behind the last statement fails the transaction', async () => {
  await pool.query('alter table marks add unique (entry) deferrable initially deferred');
  const writing = inPipeline(async db => {
    await mark(db, 'a');
    await sql`insert into marks values (1, 'b')`.execute(forLastStatement(db));
  });
  await expect(writing).rejects.toMatchObject({ constraint: 'marks_entry_key' });
  expect(await storedMarks()).toEqual([]);
});

test('a strand that outlives its transaction can write nothing', async () => {
  const ended = await inPipeline(async db => ({ db }));
  await expect(mark(ended.db, 'late')).rejects.toThrow('The transaction has ended.');
  expect(await storedMarks()).toEqual([]);
});

test('a cut connection fails its transaction, and the next gets another', async () => {
  const cut = db => sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
  for (const text of ['a', 'b', 'c'])
    await expect(inPipeline(db => sideBySide(mark(db, text), cut(db)))).rejects.toThrow();
  await inPipeline(db => mark(db, 'd'));
  expect(await storedMarks()).toEqual(['d']);
});

test('a look-up uses its index even if it was planned while the table was empty', async () => {
  await pool.query('analyze marks');
  const { rows } = await sql`explain select * from marks where mark = 'a'`.execute(preparedDb);
  expect(JSON.stringify(rows)).toContain('marks_mark_key');
});

test('a driver is served while the office holds all of its connections', async () => {
  const { driver, addTrip } = await createCarrier(server);
  const trip = await addTrip();
  const held = await Promise.all([pool.connect(), pool.connect()]);
  try {
    await driver.start(trip);
    await driver.deliver(trip.deliveries[0]);
    expect(await driver.call(listTrips)).toMatchObject([{ resolvedCount: 1 }]);
  } finally {
    held.forEach(client => client.release());
  }
});
