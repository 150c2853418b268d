import { LIMITS } from '@haulnote/contract/core/limits';
import type { Person } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../core/database/database';
import { codePattern, digitsOf, phonePattern, phrasePattern, wordsOf } from './pattern.rule';
import { firstRegisteredOf, sightingsOf } from './sightings.query';

const MOST_WORDS = 10;
const LEAST_DIGITS = 5;
const MOST_DIGITS = 20;

const OWN_TEXT = sql`concat_ws(' ', name, phone, email, instructions)`;
const WITH_WHEREABOUTS = sql`concat_ws(' ', name, phone, email, instructions, whereabouts)`;

/** Conditions on a sighting, from the strictest to the loosest. */
type Matching = Record<'isOwnMatch' | 'isMatch' | 'mayMatch', RawBuilder<unknown>>;

const numberConditionsOf = (typed: string, words: string[]): RawBuilder<unknown>[] => {
  const digits = digitsOf(typed).replace(/^0+/, '');
  if (!digits) return [];
  const isWhole = sql`document ~ ${`^${codePattern(words.join(''))}$`}`;
  return digits.length >= LEAST_DIGITS && digits.length <= MOST_DIGITS
    ? [isWhole, sql`document ~ ${codePattern(digits)}`, sql`phone ~ ${phonePattern(digits)}`]
    : [isWhole];
};

/** Words after the first may name the person's site, since nothing else tells many namesakes apart. */
const matchingOf = (typed: string): Matching | null => {
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  const numbers = numberConditionsOf(typed, words);
  const hasLetters = /\p{L}/u.test(typed);
  if (!hasLetters && numbers.length === 0) return null;

  const withLaterWordsIn = (text: RawBuilder<unknown> | null): RawBuilder<unknown> => {
    const hasWords = (text ? words : words.slice(0, 1)).map(
      (word, index) => sql`${index === 0 ? OWN_TEXT : text} ~ ${phrasePattern(word)}`,
    );
    const conditions = hasLetters ? [sql.join(hasWords, sql` and `), ...numbers] : numbers;
    return sql`(${sql.join(conditions, sql` or `)})`;
  };
  return {
    isOwnMatch: withLaterWordsIn(OWN_TEXT),
    isMatch: withLaterWordsIn(WITH_WHEREABOUTS),
    mayMatch: withLaterWordsIn(null),
  };
};

const loadPage = async (
  db: Database,
  sightings: RawBuilder<unknown>,
  { isOwnMatch, isMatch }: Matching,
): Promise<{ people: Person[]; hasMore: boolean }> => {
  const { rows } = await sql<Person>`
    select kind, id, contact_key, name, document, phone, email,
      (select json_build_object('name', name, 'addressText', address_text) from sites where id = site_id) as site
    from (
      select distinct on (kind, person_key) *, ${isOwnMatch} is not true as is_by_site
      from ${sightings} sightings where ${isMatch}
      order by kind, person_key, is_by_site, age, phone is null, id
    ) people
    order by is_by_site, fold(name), kind, id, contact_key limit ${LIMITS.pageSize + 1}`.execute(
    db,
  );
  return { people: rows.slice(0, LIMITS.pageSize), hasMore: rows.length > LIMITS.pageSize };
};

/**
 * Each person once, as the most current record that matches describes them. Namesakes stay apart.
 * When today's accounts and customers overflow the page, more must be typed anyway, so the history is not read.
 */
export const searchPeople = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<{ people: Person[]; hasMore: boolean }> => {
  const matching = matchingOf(typed);
  if (!matching) return { people: [], hasMore: false };
  const { isOwnMatch, isMatch, mayMatch } = matching;
  const registered = firstRegisteredOf(companyId, isOwnMatch, LIMITS.pageSize + 1);
  const page = await loadPage(db, registered, matching);
  return page.hasMore
    ? page
    : loadPage(db, sightingsOf(companyId, { place: isMatch, note: mayMatch }), matching);
};
