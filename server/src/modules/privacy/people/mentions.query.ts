import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../core/database/database';
import type { Detail } from './details.query';
import { anyOf, standingAlone } from './pattern.rule';
import type { Scope } from './scope.query';
import { TYPED_TEXTS, type TypedText } from './typed-text';

// PostgreSQL refuses a much longer regular expression.
const DETAILS_PER_SEARCH = 25;

/** A search of one table for some of a person's details. */
export interface MentionSearch extends TypedText {
  /** What counts as a mention in a row. */
  pattern: RawBuilder<string>;
  /** Quickly rules out nearly every row that has none. */
  mayMention: RawBuilder<unknown>;
}

const searchOf = (scope: Scope, details: readonly Detail[], typed: TypedText): MentionSearch => {
  const { companyId, id, siteIds, stopIds, noteIds, tripIds } = scope;
  const ownIds = [id, ...siteIds, ...stopIds, ...noteIds, ...tripIds];
  const isOwn = sql.join(
    typed.about.map(column => sql`${sql.raw(column)} = any(${ownIds}::uuid[])`),
    sql` or `,
  );
  const inOwnRows = anyOf(details.map(({ pattern }) => pattern));
  const inOtherRows = anyOf(details.flatMap(({ elsewhere }) => elsewhere ?? []));
  const maybeInOtherRows = anyOf(
    details.flatMap(({ pattern, elsewhere }) => (elsewhere ? pattern : [])),
  );
  const byRow = (own: string, other: string): RawBuilder<string> =>
    sql`(case when ${isOwn} then ${own}::text else ${other}::text end)`;

  const columns = [...(typed.text ?? []), ...Object.keys(typed.json ?? {})];
  const excerpt = sql.raw(typed.excerpt ?? `concat_ws(' ', ${columns.join()})`);
  return {
    ...typed,
    pattern: byRow(standingAlone(inOwnRows), standingAlone(inOtherRows)),
    mayMention: sql`company_id = ${companyId} and (${excerpt}) ~ ${byRow(inOwnRows, maybeInOtherRows)}`,
  };
};

export function* mentionSearchesOf(
  scope: Scope,
  details: readonly Detail[],
): Generator<MentionSearch> {
  for (let first = 0; first < details.length; first += DETAILS_PER_SEARCH) {
    const some = details.slice(first, first + DETAILS_PER_SEARCH);
    for (const typed of TYPED_TEXTS) yield searchOf(scope, some, typed);
  }
}

/** Each different text that mentions the person. */
export const loadMentions = async (
  db: Database,
  scope: Scope,
  details: readonly Detail[],
): Promise<string[]> => {
  const mentions = new Set<string>();
  for (const { table, text = [], json = {}, pattern, mayMention } of mentionSearchesOf(
    scope,
    details,
  )) {
    const stringsBeneath = (column: string, key: string): RawBuilder<unknown> =>
      sql`select jsonb_path_query(${sql.raw(column)}::jsonb,
        ${`$.**.${key}.** ? (@.type() == "string")`}::jsonpath) #>> '{}'`;
    const texts = [
      ...text.map(column => sql`select ${sql.raw(`${table}.${column}`)} collate "default"`),
      ...Object.entries(json).flatMap(([column, keys]) =>
        keys.map(key => stringsBeneath(column, key)),
      ),
    ];
    const { rows } = await sql<{ mention: string }>`
      select mention from ${sql.raw(table)}, lateral (${sql.join(texts, sql` union all `)}) typed (mention)
      where ${mayMention} and mention ~ ${pattern}`.execute(db);
    rows.forEach(({ mention }) => mentions.add(mention));
  }
  return [...mentions];
};
