import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import type { AddressBook, StoredSite } from './address-book.query';
import { pairUp, repeatsASheet, type Likeness, type Pairs } from './pair-up.rule';
import type { Entry, Known, Values } from './register.interface';
import type { Comparer } from './values.rule';

/** The street's name and the house's number, with which an address begins in either order. */
export const streetOf = ({ addressText = '' }: Values): { name: string; number: string } => {
  const words = addressKeyOf(/^[^,]*(, ?(n\S* ?)?[\d.]+)?/i.exec(addressText)?.[0] ?? '');
  return { name: /[^\d ]\D*/.exec(words)?.[0].trim() ?? '', number: /\d+/.exec(words)?.[0] ?? '' };
};

/** A site is known by its customer, its name and its address, and recognised by any two of them. */
export const pairSites = (
  { keyOf, differIn }: Comparer,
  entries: readonly Entry[],
  { sites, customers }: AddressBook,
): Pairs<StoredSite> => {
  const taxIds = new Set(customers.map(({ values }) => keyOf(values, 'taxId')));
  const agreesInTaxId = ({ values }: Entry, known: Known): boolean =>
    [known.values, { ...known.values, ...known.said }].some(
      version => !differIn('taxId', values, version),
    );
  // A tax id that nobody has may be a correction, but another customer's means that customer.
  const accepts = (entry: Entry, known: Known): boolean =>
    agreesInTaxId(entry, known) || !taxIds.has(keyOf(entry.values, 'taxId'));
  const by = (...fields: ImportField[]): Likeness<StoredSite> => ({
    keyOf: values => keyOf(values, ...fields),
    accepts,
  });
  const sure = pairUp(entries, sites, [
    by('taxId', 'siteName', 'addressText'),
    by('customerName', 'siteName', 'addressText'),
    by('siteName', 'addressText'),
  ]);

  const isCorrectedSheet = repeatsASheet(sure);
  const wasListed = ({ said }: Known): boolean => Boolean(said);
  const isMissingFromSheet = (known: Known): boolean => isCorrectedSheet && wasListed(known);
  const byOnly = (...fields: ImportField[]): Likeness<StoredSite> => ({
    ...by(...fields),
    needsOnlyOne: true,
    accepts: (entry, known) =>
      isMissingFromSheet(known) ? accepts(entry, known) : agreesInTaxId(entry, known),
  });
  const moved = (
    partOf: (values: Values) => string,
    isLikely: typeof wasListed,
  ): Likeness<StoredSite>[] =>
    [byOnly('taxId', 'siteName'), byOnly('siteName')].map(likeness => ({
      ...likeness,
      keyOf: values =>
        partOf(values) && likeness.keyOf(values) && `${likeness.keyOf(values)}\n${partOf(values)}`,
      doubt: { field: 'addressText', isLikely },
    }));
  return pairUp(
    entries,
    sites,
    [
      { ...byOnly('taxId', 'addressText'), doubt: { field: 'siteName', isLikely: () => true } },
      {
        ...byOnly('customerName', 'addressText'),
        doubt: { field: 'siteName', isLikely: () => true },
      },
      ...moved(
        values => Object.values(streetOf(values)).join(''),
        () => true,
      ),
      ...moved(values => streetOf(values).name, wasListed),
      ...moved(values => streetOf(values).number, wasListed),
      { ...byOnly('addressText'), doubt: { field: 'siteName', isLikely: isMissingFromSheet } },
      ...moved(() => 'anywhere', isMissingFromSheet),
      { ...byOnly('taxId'), doubt: { field: 'addressText', isLikely: isMissingFromSheet } },
    ],
    sure,
  );
};
