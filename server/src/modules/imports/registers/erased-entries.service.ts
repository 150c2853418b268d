import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { entryKeyOf, loadErasedTest } from '../../intake';
import type { Entries, Entry } from './register.interface';
import type { Review } from './review';

const nameOf = ({ values }: Entry): string => values.driverName ?? values.siteName ?? '';

const keyOf = (entry: Entry): string =>
  entryKeyOf(nameOf(entry), entry.values.licenceNumber ?? entry.values.addressText ?? '');

const loadPresentKeys = async ({ db, companyId }: Review, entries: Entry[]): Promise<string[]> => {
  const nameKeys = entries.map(
    entry => siteKeysOf({ name: nameOf(entry), addressText: '' }).nameKey,
  );
  const rows = await db
    .selectFrom('accounts')
    .select(['name', 'licenceNumber as detail'])
    .where(eb => eb.and({ companyId, role: 'driver' }))
    .unionAll(
      db
        .selectFrom('sites')
        .select(['name', 'addressText as detail'])
        .where('companyId', '=', companyId)
        .where('nameKey', 'in', nameKeys),
    )
    .execute();
  return rows.map(({ name, detail }) => entryKeyOf(name, detail));
};

/** An old sheet brings back nobody who was erased. Someone who returns is added by hand, and then listed as before. */
export const withoutErased = async (review: Review, given: Entries): Promise<Entries> => {
  const isErased = await loadErasedTest(review.db, review.companyId);
  const erased = [...given.drivers, ...given.sites].filter(entry => isErased?.(keyOf(entry)));
  if (erased.length === 0) return given;

  const presentKeys = await loadPresentKeys(review, erased);
  const leftOut = new Set(erased.filter(entry => !presentKeys.includes(keyOf(entry))));
  leftOut.forEach(({ origin }) => review.findings.warn('entry_erased', origin));
  const isKept = (entry: Entry): boolean => !leftOut.has(entry);
  return { ...given, drivers: given.drivers.filter(isKept), sites: given.sites.filter(isKept) };
};
