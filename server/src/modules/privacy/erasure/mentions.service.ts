import { sql } from 'kysely';
import { mentionSearchesOf } from '../people/mentions.query';
import { standingAlone } from '../people/pattern.rule';
import { everNamedAt } from '../people/scope.query';
import { runAll, type Erasure } from './erasure';

/** Where a row is shown that lost a mention. */
export interface Rewritten {
  stopId: string | null;
  tripId: string | null;
  isPrinted: boolean;
}

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

const PLANNER_TASKS = ['suggest-trips', 'best-order'];

/** A search for a plan keeps a copy of its stops and drivers, and can simply be run again. */
const dropPlannerSearches = async (erasure: Erasure, stopIds: string[]): Promise<void> => {
  const { companyId, id } = erasure.scope;
  await runAll(
    erasure,
    sql`delete from background_tasks where company_id = ${companyId} and name = any(${PLANNER_TASKS})
      and exists (select from regexp_matches(concat(input, result), ${UUID}, 'g') named
        where named[1] = any(${[id, ...stopIds]}::text[]))`,
  );
};

/** An import is listed under its file's name. */
const eraseFromFileNames = (erasure: Erasure): Promise<void> => {
  const { scope, details, marker } = erasure;
  const patterns = details.flatMap(({ elsewhere }) => (elsewhere ? standingAlone(elsewhere) : []));
  return runAll(
    erasure,
    ...patterns.map(
      pattern => sql`update audited_events set subject_label = regexp_replace(subject_label, ${pattern}, ${marker}, 'g')
        where company_id = ${scope.companyId} and split_part(type, '.', 1) = 'import' and subject_label ~ ${pattern}`,
    ),
  );
};

/** Takes the person's details out of what people typed, and leaves the rest of each text. */
export const eraseMentions = async (erasure: Erasure): Promise<Rewritten[]> => {
  const { tx, scope, details } = erasure;
  const found: Rewritten[][] = [];
  for (const search of mentionSearchesOf(scope, details)) {
    const { table, text = [], json = {}, pattern, stop = 'null', trip = 'null' } = search;
    const marker = search.isSaid ? sql.lit('') : erasure.marker;
    const rewrites = [
      ...text.map(name => {
        const column = sql.raw(name);
        return {
          column,
          from: column,
          to: sql`regexp_replace(${column}, ${pattern}, ${marker}, 'g')`,
        };
      }),
      ...Object.entries(json).map(([name, keys]) => {
        const from = sql.raw(`${name}::jsonb`);
        return {
          column: sql.raw(name),
          from,
          to: sql`replace_in_json(${from}, ${keys}, ${pattern}, ${marker})`,
        };
      }),
    ];
    const assignments = rewrites.map(({ column, to }) => sql`${column} = ${to}`);
    const differences = rewrites.map(({ from, to }) => sql`${from} <> ${to}`);
    const { rows } = await sql<Rewritten>`
      update ${sql.raw(table)} set ${sql.join(assignments)}
      where case when ${search.mayMention} then ${sql.join(differences, sql` or `)} end
      returning ${sql.raw(stop)} as stop_id, ${sql.raw(trip)} as trip_id, ${sql.lit(search.isPrinted ?? false)} as is_printed
    `.execute(tx.db);
    found.push(rows);
  }
  const rewritten = found.flat();
  await eraseFromFileNames(erasure);
  await dropPlannerSearches(erasure, [
    ...everNamedAt(scope),
    ...rewritten.flatMap(({ stopId }) => stopId ?? []),
  ]);
  return rewritten;
};
