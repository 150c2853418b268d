import { LIMITS } from '@haulnote/contract/core/limits';
import type { Person } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../core/database/database';
import { codePattern, digitsOf, phonePattern, phrasePattern, wordsOf } from './pattern.rule';
import { sightingsOf } from './sightings.query';

const MOST_WORDS = 10;
const LEAST_DIGITS = 5;
const MOST_DIGITS = 20;

const conditionsOf = (typed: string): RawBuilder<unknown>[] => {
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  const digits = digitsOf(typed).replace(/^0+/, '');
  const hasWord = (word: string): RawBuilder<unknown> =>
    sql`concat_ws(' ', name, phone, email, instructions) ~ ${phrasePattern(word)}`;

  const conditions = [];
  if (/\p{L}/u.test(typed)) conditions.push(sql`(${sql.join(words.map(hasWord), sql` and `)})`);
  if (digits) conditions.push(sql`document ~ ${`^${codePattern(words.join(''))}$`}`);
  if (digits.length >= LEAST_DIGITS && digits.length <= MOST_DIGITS)
    conditions.push(sql`document ~ ${codePattern(digits)}`, sql`phone ~ ${phonePattern(digits)}`);
  return conditions;
};

/** Each person once, as the most current record that matches describes them. Namesakes stay apart. */
export const searchPeople = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<{ people: Person[]; hasMore: boolean }> => {
  const conditions = conditionsOf(typed);
  if (conditions.length === 0) return { people: [], hasMore: false };
  const matches = sql.join(conditions, sql` or `);
  const { rows } = await sql<Person>`
    select kind, id, contact_key, name, document, phone, email,
      (select json_build_object('name', name, 'addressText', address_text) from sites where id = site_id) as site
    from (
      select distinct on (kind, person_key) * from ${sightingsOf(companyId, matches)} sightings
      where ${matches}
      order by kind, person_key, age, phone is null, id
    ) people
    order by fold(name), kind, id, contact_key limit ${LIMITS.pageSize + 1}`.execute(db);
  return { people: rows.slice(0, LIMITS.pageSize), hasMore: rows.length > LIMITS.pageSize };
};
