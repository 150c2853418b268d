import { findPhones } from '@haulnote/contract/deliveries/phone.rule';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf, type Database } from '../../../core/database/database';
import { loadCompany } from '../../company';
import { unmistakablePattern } from './name.rule';
import {
  codePattern,
  digitsOf,
  phonePattern,
  phrasePattern,
  standingAlone,
  wordsOf,
} from './pattern.rule';
import type { Scope } from './scope.query';
import type { Sighting } from './sightings.query';

/** One way that text can refer to the person. */
export interface Detail {
  pattern: string;
  /** What counts outside the person's own records. Null for a detail that could mean someone else there. */
  elsewhere: string | null;
}

const SHORTEST_NAME = 3;
const SHORTEST_DOCUMENT = 5;

// A shorter number could be an invoice's or an order's.
const SHORTEST_UNIQUE_DOCUMENT = 8;

// What a driver types for a receiver who shows no document.
const MADE_UP = /^(?:(\d)\1+$|0?12345678)/;

const valuesOf = ({ sightings }: Scope, field: keyof Sighting): string[] => [
  ...new Set(sightings.flatMap(sighting => sighting[field] ?? [])),
];

const namesOf = (scope: Scope): string[] =>
  valuesOf(scope, 'name').filter(name => wordsOf(name).join('').length >= SHORTEST_NAME);

/** The names on everyone else's records. Whoever signed a driver's or an operator's note is someone else. */
export const otherNamesOf = ({
  companyId,
  kind,
  id,
  siteIds,
  noteIds,
}: Scope): RawBuilder<{ name: string }> => sql`
  select name from accounts where company_id = ${companyId} and id <> ${id}
  union all select name from customers where company_id = ${companyId} and id <> ${id}
  union all select name from sites where company_id = ${companyId} and not ${isAnyOf('id', siteIds)}
  union all select distinct receiver_name from delivery_notes
    where company_id = ${companyId} and receiver_name is not null
      and not ${isAnyOf('id', kind === 'driver' || kind === 'operator' ? [] : noteIds)}`;

/** Those of these phrases that another record's name or address has too, whole or as a part. */
const findShared = async (db: Database, scope: Scope, phrases: string[]): Promise<string[]> => {
  const { companyId, siteIds } = scope;
  const patterns = phrases.map(phrasePattern);
  const { rows } = await sql<{ phrase: string }>`
    with others as materialized (
      ${otherNamesOf(scope)}
      union all select address_text from sites where company_id = ${companyId} and not ${isAnyOf('id', siteIds)}
      union all select name from shippers where company_id = ${companyId}
      union all select name from companies where id = ${companyId}
    )
    select phrase from unnest(${phrases}::text[], ${patterns}::text[], ${patterns.map(standingAlone)}::text[])
      own (phrase, pattern, whole)
    where exists (select from others where others.name ~ pattern and others.name ~ whole)`.execute(
    db,
  );
  return rows.map(({ phrase }) => phrase);
};

export const hasNamesake = async (db: Database, scope: Scope): Promise<boolean> =>
  (await findShared(db, scope, namesOf(scope))).length > 0;

const detailOf = (pattern: string, isUnique: boolean): Detail => ({
  pattern,
  elsewhere: isUnique ? pattern : null,
});

export const loadDetails = async (db: Database, scope: Scope): Promise<Detail[]> => {
  const { country } = await loadCompany(db, scope.companyId);
  const shared = await findShared(db, scope, [...namesOf(scope), ...valuesOf(scope, 'address')]);

  const names = namesOf(scope).map(name => ({
    pattern: phrasePattern(name),
    elsewhere: shared.includes(name) ? null : unmistakablePattern(name),
  }));
  const documents = valuesOf(scope, 'document')
    .flatMap(document => [wordsOf(document).join(''), digitsOf(document)])
    .filter(code => code.length >= SHORTEST_DOCUMENT && /[1-9]/.test(code))
    .map(code =>
      detailOf(codePattern(code), code.length >= SHORTEST_UNIQUE_DOCUMENT && !MADE_UP.test(code)),
    );
  const phones = valuesOf(scope, 'phone')
    .flatMap(text => findPhones(text, country))
    .map(({ phone, dialled }) => detailOf(phonePattern(phone?.number ?? dialled), true));
  const emails = valuesOf(scope, 'email').map(email =>
    detailOf(phrasePattern(email), email.includes('@')),
  );
  const addresses = valuesOf(scope, 'address').map(address =>
    detailOf(
      phrasePattern(address),
      wordsOf(address).length > 2 && /\d/.test(address) && !shared.includes(address),
    ),
  );

  const all = [...names, ...documents, ...phones, ...emails, ...addresses];
  return [...new Map(all.map(detail => [detail.pattern, detail])).values()].filter(
    ({ pattern }) => pattern,
  );
};
