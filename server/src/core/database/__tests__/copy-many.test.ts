import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../../../../test/support/suite';
import { copyMany } from '../copy-many';
import { insertMany } from '../insert-many';

const { db, pool } = (await serverForSuite()).services;

await pool.query(`
  create table copied (entry serial, id uuid, name text, count integer, amount numeric, is_on boolean,
    lat double precision, day date, at timestamptz, said json, parts jsonb);
  create table inserted (like copied);
  alter table inserted alter entry add generated always as identity`);

const text = fc.oneof(
  fc.string({ unit: 'grapheme', size: 'medium' }).filter(each => !each.includes('\0')),
  fc.string({ unit: fc.constantFrom('\t', '\n', '\r', '\\', '"', 'N', '.') }),
);
const time = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const json = fc.record({ text, list: fc.array(fc.integer()) }, { noNullPrototype: true });
const columns = {
  id: fc.uuid(),
  name: text,
  count: fc.integer(),
  amount: fc.stringMatching(/^-?\d{1,14}(\.\d{1,6})?$/),
  isOn: fc.boolean(),
  lat: fc.double({ min: 1e-9, max: 180, noNaN: true }),
  day: time.map(at => at.slice(0, 10)),
  at: time,
  said: json,
  parts: json,
};
const anyRow = fc.record(
  Object.fromEntries(Object.entries(columns).map(([name, value]) => [name, fc.option(value)])),
);

const takeRows = async table =>
  (await pool.query(`with taken as (delete from ${table} returning *) table taken order by entry`))
    .rows;

test('copied rows are stored as inserted ones are', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRow, { minLength: 1, maxLength: 150, size: 'max' }),
      async rows => {
        await copyMany(db, 'copied', rows);
        await insertMany(db, 'inserted', rows).execute();
        expect(await takeRows('copied')).toEqual(await takeRows('inserted'));
      },
    ),
    { numRuns: 20 },
  );
});

test.for([
  [{ id: '01a3017f-ff7b-7000-82a2-31a8408e3a9' }, 'is no uuid'],
  [{ id: '01a3017f-ff7b-7000-82a2-31a8408e3a9g' }, 'is no uuid'],
  [{ count: 1.5 }, 'is no integer'],
  [{ count: 2 ** 31 }, 'out of range'],
  [{ amount: '1e3' }, 'is no decimal'],
  [{ at: 'soon' }, 'is no time'],
])('%o is refused, and not stored as another value', async ([row, message]) => {
  await expect(copyMany(db, 'copied', [row])).rejects.toThrow(message);
});
