import { findPhones } from '@haulnote/contract/deliveries/phone.rule';
import { sql } from 'kysely';
import { isAnyOf, type Database } from '../../../core/database/database';
import { loadCompany } from '../../company';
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
  /** It can mean nobody else. Any other detail counts only in the person's own records. */
  isUnique: boolean;
}

const SHORTEST_NAME = 3;
const SHORTEST_DOCUMENT = 5;

// A shorter number could be an invoice's or an order's.
const SHORTEST_UNIQUE_DOCUMENT = 8;

const valuesOf = ({ sightings }: Scope, field: keyof Sighting): string[] => [
  ...new Set(sightings.flatMap(sighting => sighting[field] ?? [])),
];

const namesOf = (scope: Scope): string[] =>
  valuesOf(scope, 'name').filter(name => wordsOf(name).join('').length >= SHORTEST_NAME);

/** Those of the person's names that someone else's record has too, whole or within a longer one. */
export const findSharedNames = async (db: Database, scope: Scope): Promise<string[]> => {
  const { companyId, id, siteIds, noteIds } = scope;
  const names = namesOf(scope);
  const patterns = names.map(phrasePattern);
  const { rows } = await sql<{ name: string }>`
    with others as materialized (
      select name from accounts where company_id = ${companyId} and id <> ${id}
      union select name from customers where company_id = ${companyId} and id <> ${id}
      union select name from sites where company_id = ${companyId} and not ${isAnyOf('id', siteIds)}
      union select receiver_name from delivery_notes where company_id = ${companyId} and not ${isAnyOf('id', noteIds)}
    )
    select name from unnest(${names}::text[], ${patterns}::text[], ${patterns.map(standingAlone)}::text[])
      own (name, pattern, whole)
    where exists (select from others where others.name ~ pattern and others.name ~ whole)`.execute(
    db,
  );
  return rows.map(({ name }) => name);
};

export const loadDetails = async (db: Database, scope: Scope): Promise<Detail[]> => {
  const { country } = await loadCompany(db, scope.companyId);
  const sharedNames = await findSharedNames(db, scope);

  const names = namesOf(scope).map(name => ({
    pattern: phrasePattern(name),
    isUnique: wordsOf(name).length > 1 && !sharedNames.includes(name),
  }));
  const documents = valuesOf(scope, 'document')
    .flatMap(document => [wordsOf(document).join(''), digitsOf(document)])
    .filter(code => code.length >= SHORTEST_DOCUMENT && /[1-9]/.test(code))
    .map(code => ({
      pattern: codePattern(code),
      isUnique: code.length >= SHORTEST_UNIQUE_DOCUMENT,
    }));
  const phones = valuesOf(scope, 'phone')
    .flatMap(text => findPhones(text, country))
    .map(({ phone, dialled }) => ({
      pattern: phonePattern(phone?.number ?? dialled),
      isUnique: true,
    }));
  const emails = valuesOf(scope, 'email').map(email => ({
    pattern: phrasePattern(email),
    isUnique: email.includes('@'),
  }));
  const addresses = valuesOf(scope, 'address').map(address => ({
    pattern: phrasePattern(address),
    isUnique: wordsOf(address).length > 2 && /\d/.test(address),
  }));

  const all = [...names, ...documents, ...phones, ...emails, ...addresses];
  return [...new Map(all.map(detail => [detail.pattern, detail])).values()].filter(
    ({ pattern }) => pattern,
  );
};
