import { expect, onTestFinished, test } from 'vitest';
import { serverForSuite } from '../support/suite';
import { createReport } from './report';
import { openScenario } from './scenario';
import * as present from './versions/present';

const MOST_SCENARIOS = 12;

const server = await serverForSuite();

/** Until the test ends, the database runs these statements on each row that is written to the table. */
const alterRows = async (table: string, statements: string) => {
  const { pool } = server.services;
  await pool.query(`
    create function alter_${table}() returns trigger language plpgsql
      as $$ begin ${statements} return new; end $$;
    create trigger altered before insert or update on ${table}
      for each row execute function alter_${table}()`);
  onTestFinished(async () => {
    await pool.query(`drop function alter_${table} cascade`);
  });
};

const overwrite = (value: number, ...columns: string[]) =>
  columns.map(name => `if new.${name} is not null then new.${name} = ${value}; end if;`).join('');

const swap = (column: string, one: string, other: string) => `
  if tg_op = 'INSERT' then
    new.${column} = case new.${column}
      when '${one}' then '${other}' when '${other}' then '${one}' else new.${column} end;
  end if;`;

/** The field that each breach names, or the whole breach if it is of another sort. */
const findingsOf = ({ breaches }) =>
  [...new Set(breaches.map(breach => /: (\w+\.\w+) is /.exec(breach)?.[1] ?? breach))].sort();

test.each([
  {
    fault: 'swaps delivered and refused',
    tables: { delivery_notes: swap('outcome', 'delivered', 'refused') },
    fields: ['note.outcome'],
  },
  {
    fault: 'zeroes the coordinates',
    tables: {
      trips: overwrite(0, 'start_lat', 'start_lng', 'end_lat', 'end_lng'),
      delivery_notes: overwrite(0, 'lat', 'lng'),
      journey_events: overwrite(0, 'lat', 'lng'),
    },
    fields: ['end', 'journey_event', 'note', 'start'].flatMap(kind => [
      `${kind}.lat`,
      `${kind}.lng`,
    ]),
  },
  {
    fault: 'stores odometer 1',
    tables: {
      trips: overwrite(1, 'start_odometer', 'end_odometer'),
      expenses: overwrite(1, 'odometer'),
    },
    fields: ['end.odometer', 'expense.odometer', 'start.odometer'],
  },
  {
    fault: 'changes who paid',
    tables: { expenses: swap('paid_by', 'driver', 'company') },
    fields: ['expense.paidBy'],
  },
])('the simulation catches a server that $fault', async ({ tables, fields }) => {
  for (const [table, statements] of Object.entries(tables)) await alterRows(table, statements);

  const report = createReport();
  for (let seed = 1; seed <= MOST_SCENARIOS && findingsOf(report).length < fields.length; seed++) {
    const scenario = await openScenario(present, server, String(seed), report);
    await scenario.drive(30);
    await scenario.finish();
  }
  expect(findingsOf(report)).toEqual(fields);
});
