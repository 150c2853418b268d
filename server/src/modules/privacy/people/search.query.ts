import { LIMITS } from '@haulnote/contract/core/limits';
import type { Person } from '@haulnote/contract/privacy/privacy.schema';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../core/database/database';
import { codePattern, digitsOf, phonePattern, phrasePattern, wordsOf } from './pattern.rule';
import { firstRegisteredOf, sightingsOf } from './sightings.query';

const MOST_WORDS = 10;
const LEAST_DIGITS = 5;
const MOST_DIGITS = 20;

// As in "RG nº". More words are a name, and the number may be a house's or a postal code.
const MOST_WORDS_IN_LABEL = 2;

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

/** Or house 7 would be lost among 17, 70 and every phone with a seven. */
const patternOf = (word: string): string =>
  /^\d+$/.test(word) ? `(?<![0-9])${word}(?![0-9])` : phrasePattern(word);

/** Words after the first may name the person's site, since nothing else tells many namesakes apart. */
const matchingOf = (typed: string): Matching | null => {
  const words = wordsOf(typed).slice(0, MOST_WORDS);
  const numbers = numberConditionsOf(typed, words);
  const lettered = words.filter(word => /\p{L}/u.test(word));
  if (lettered.length === 0 && numbers.length === 0) return null;

  const [first = '', ...later] = words.map(patternOf);
  const hasFirst = sql`${OWN_TEXT} ~ ${first}`;
  const withLaterWordsIn = (text: RawBuilder<unknown> | null): RawBuilder<unknown> => {
    const hasLater = text ? later.map(pattern => sql` and ${text} ~ ${pattern}`) : [];
    const conditions = [
      ...(lettered.length > 0 ? [sql`${hasFirst}${sql.join(hasLater, sql``)}`] : []),
      ...numbers.map(hasNumber =>
        lettered.length > MOST_WORDS_IN_LABEL ? sql`${hasNumber} and ${hasFirst}` : hasNumber,
      ),
    ];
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
    select kind, id, contact_key, name, phone, email, is_by_place,
      coalesce(document, (select nullif(tax_id, '') from customers where customers.id = people.id)) as document,
      (select json_build_object('name', name, 'addressText', address_text) from sites where id = site_id) as site
    from (
      select distinct on (kind, person_key) *, ${isOwnMatch} is not true as is_by_place
      from ${sightings} sightings where ${isMatch}
      order by kind, person_key, is_by_place, age, phone is null, id
    ) people
    order by is_by_place, fold(name), kind, id, contact_key limit ${LIMITS.pageSize + 1}`.execute(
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
