import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@haulnote/contract/core/group-by.util';
import { MOST_RECEIVING_PERIODS, SiteFields } from '@haulnote/contract/customers/site.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { readTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { editCustomers, editSites, enterCustomers, enterSites } from '../../customers';
import { loadAddressBook } from './address-book.query';
import { joinRepeats, requireOfNew } from './entry-checks';
import { pairSites, streetOf } from './pair-sites.rule';
import { planCustomers, type SitePlan } from './plan-customers';
import { fromHoursValue } from './reader/hours.rule';
import type { Entries, Entry, Known, RegisterPlan, SiteEntry } from './register.interface';
import { planEntry, type Review } from './review';
import { writesOf } from './writes';

const SITE_FIELDS: ImportField[] = [
  'addressText',
  'phone',
  'email',
  'coordinates',
  'receivingHours',
  'instructions',
];

/** A row that names only its customer says nothing of the name that one of their sites has of its own. */
const fieldsToMerge = ({ isSame }: Review, entry: SiteEntry, known?: Known): ImportField[] => {
  const last = { ...known?.values, ...known?.said };
  const isTheirs = (['taxId', 'customerName'] as const).some(
    field => last[field] && isSame(field, last[field], entry.values[field]),
  );
  const keepsName =
    !entry.hasOwnName && isTheirs && !isSame('siteName', last.siteName, last.customerName);
  return keepsName ? SITE_FIELDS : ['siteName', ...SITE_FIELDS];
};

const refuseLongHours = ({ findings }: Review, entries: readonly Entry[]): void => {
  for (const { origin, values } of entries) {
    if (fromHoursValue(values.receivingHours).length > MOST_RECEIVING_PERIODS)
      findings.error(`too_many_periods:${MOST_RECEIVING_PERIODS}`, origin, 'receivingHours');
  }
};

const warnOfOldPins = ({ findings }: Review, sites: readonly SitePlan[]): void => {
  for (const { entry, known, changes } of sites) {
    const keepsPin = known?.values.coordinates && changes.addressText && !changes.coordinates;
    if (keepsPin && !isDeepStrictEqual(streetOf(changes), streetOf(known.values)))
      findings.warn('old_pin_stays', entry.origin, 'addressText', changes.addressText);
  }
};

/** A customer cannot end up with two sites of one name at one address. */
const refuseTwins = (review: Review, sites: readonly SitePlan[]): void => {
  const after = ({ known, changes }: SitePlan): string =>
    review.keyOf({ ...known?.values, ...changes }, 'siteName', 'addressText');
  for (const [key, [, ...twins]] of groupBy(sites, after)) {
    for (const { entry } of key ? twins : [])
      review.findings.error('taken', entry.origin, 'addressText', entry.values.addressText);
  }
};

export const planSites = async (review: Review, given: Entries): Promise<RegisterPlan> => {
  const entries = joinRepeats(review, given.sites, values =>
    ([values.taxId ? 'taxId' : 'customerName', 'siteName', 'addressText'] as const)
      .map(field => review.keyOf(values, field))
      .join('\n'),
  );
  refuseLongHours(review, entries);
  const book = await loadAddressBook(review, entries);
  const pairs = pairSites(review, entries, book);
  const sites = entries.map(entry => {
    const pair = pairs.get(entry);
    return planEntry(review, entry, pair, fieldsToMerge(review, entry, pair?.known));
  });
  requireOfNew(review, sites, { siteName: 'no_name_column', addressText: 'no_address_column' });
  warnOfOldPins(review, sites);
  const customerOf = planCustomers(review, sites, book);
  const sitesByCustomer = groupBy(sites, site => customerOf.get(site));
  sitesByCustomer.forEach(own => refuseTwins(review, own));
  const customers = [...new Set(customerOf.values())];

  const writtenCustomerOf = (site: SitePlan): { id: string; name: string } => {
    const { id = '', known, changes } = customerOf.get(site) ?? {};
    return { id, name: changes?.customerName ?? known?.stored.name ?? '' };
  };
  const ofCustomers = writesOf(customers, {
    schema: PlannedCustomer,
    fieldsOf: ({ changes: { customerName, taxId, phone, email } }) => ({
      name: customerName,
      taxId,
      phone,
      email,
    }),
    add: enterCustomers,
    edit: editCustomers,
  });
  const ofSites = writesOf(sites, {
    schema: SiteFields,
    fieldsOf: ({ entry, known, changes }) => ({
      name: changes.siteName,
      phone: changes.phone,
      email: changes.email,
      addressText: changes.addressText,
      addressParts: changes.addressText ? entry.addressParts : undefined,
      pin: changes.coordinates || !known ? readTypedPin(changes.coordinates ?? '') : undefined,
      instructions: changes.instructions,
      receivingHours: changes.receivingHours ? fromHoursValue(changes.receivingHours) : undefined,
    }),
    add: (tx, added, plans) =>
      enterSites(
        tx,
        plans.map((plan, index) => ({
          site: added[index] as SiteFields,
          customer: writtenCustomerOf(plan),
        })),
      ),
    edit: editSites,
  });
  return {
    lists: [
      { kind: 'site', plans: sites },
      { kind: 'customer', plans: customers },
    ],
    // Edits lock open trips, so they come last. A customer's passes on to sites, and would unsettle theirs.
    writes: [
      ...ofCustomers.additions,
      ...ofSites.additions,
      ...ofSites.edits,
      ...ofCustomers.edits,
    ],
  };
};
