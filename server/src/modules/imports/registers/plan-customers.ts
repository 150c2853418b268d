import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { CompanyCustomer } from '@haulnote/contract/customers/customer.schema';
import type { AddressBook, StoredSite } from './address-book.query';
import { pairUp, type Likeness, type Pairs } from './pair-up.rule';
import type { Entry, Known, Plan, SiteEntry, Values } from './register.interface';
import { planEntry, type Review } from './review';
import { only, valuesOf } from './values.rule';

export type SitePlan = Plan<StoredSite, SiteEntry>;

interface CustomerEntry extends Entry {
  sites: SitePlan[];
}

type CustomerPlan = Plan<CompanyCustomer>;

/** Rows are one customer's when they share a tax id. A name joins only rows that name their sites apart. */
const groupByCustomer = ({ keyOf }: Review, plans: readonly SitePlan[]): CustomerEntry[] => {
  const groups = groupBy(plans, plan => {
    const { values, hasOwnName } = plan.entry;
    const name = hasOwnName && keyOf(values, 'customerName');
    return keyOf(values, 'taxId') || (name ? `name:${name}` : plan);
  });
  return [...groups.values()].map(sites => {
    const { origin, values } = (sites[0] as SitePlan).entry;
    return { origin, sites, values: only(values, ['customerName', 'taxId', 'phone', 'email']) };
  });
};

/** A customer is known by their tax id, or else by their sites. One who has no site yet is known by name. */
const pairCustomers = (
  { keyOf, differIn }: Review,
  entries: readonly CustomerEntry[],
  { customers, sites }: AddressBook,
): Pairs<CompanyCustomer> => {
  const pairs = pairUp(entries, customers, [{ keyOf: values => keyOf(values, 'taxId') }]);
  const byId = new Map(customers.map(known => [known.stored.id, known]));
  for (const entry of entries.filter(each => !pairs.has(each))) {
    const known = byId.get(entry.sites.find(site => site.known)?.known?.stored.customerId ?? '');
    if (known) pairs.set(entry, { known });
  }
  const withSites = new Set(sites.map(({ stored }) => stored.customerId));
  const isChain = (entry: Entry): boolean =>
    (entry as CustomerEntry).sites.some(site => site.entry.hasOwnName);
  const byName: Likeness<CompanyCustomer> = {
    keyOf: values => keyOf(values, 'customerName'),
    accepts: (entry, known) =>
      !differIn('taxId', entry.values, known.values) &&
      (!withSites.has(known.stored.id) || (isChain(entry) && Boolean(known.said))),
  };
  return pairUp(entries, customers, [byName], pairs);
};

/** What a customer shares with their only site is decided once, for the site. */
const sharedWithSite = (customer: Known, { known, changes, entry }: SitePlan): Values => {
  const isShared = (field: 'phone' | 'email'): boolean =>
    customer.values[field] === known?.values[field];
  const sharesName = !entry.hasOwnName && customer.values.customerName === known?.values.siteName;
  return {
    ...only(changes, (['phone', 'email'] as const).filter(isShared)),
    ...(sharesName && { customerName: changes.siteName }),
  };
};

const planCustomer = (
  review: Review,
  entry: CustomerEntry,
  known: Known<CompanyCustomer> | undefined,
  siteCount: number,
): CustomerPlan => {
  const { values, sites } = entry;
  const first = sites[0] as SitePlan;
  // Of several names for one tax id, the one that the customer has already stands.
  const names = sites.flatMap(site => site.entry.values.customerName ?? []);
  const isKnownName = (name: string): boolean =>
    [known?.values, known?.said].some(version =>
      review.isSame('customerName', name, version?.customerName),
    );
  const name = names.find(isKnownName) ?? names[0] ?? (known ? '' : first.entry.values.siteName);
  entry.values = valuesOf({ ...values, customerName: name });
  for (const { entry: site } of sites) {
    if (site.hasOwnName && review.differIn('customerName', site.values, entry.values))
      review.findings.warn(
        `one_customer:${name}`,
        site.origin,
        'customerName',
        site.values.customerName,
      );
  }
  if (!known) return planEntry(review, entry, undefined);

  const shared =
    siteCount === 1 && sites.length === 1 && first.known ? sharedWithSite(known, first) : {};
  // The name on a new site's row is taken as the site's, and says nothing against the customer's.
  const namesCustomer =
    !('customerName' in shared) && sites.some(site => site.known ?? site.entry.hasOwnName);
  const plan = planEntry(
    review,
    entry,
    { known },
    namesCustomer ? ['customerName', 'taxId'] : ['taxId'],
  );
  if (!namesCustomer) plan.said.customerName = shared.customerName ?? known.said?.customerName;
  // A contact is merged only for the site, and one that was erased must not be stored again here.
  Object.assign(plan.said, { phone: known.said?.phone, email: known.said?.email });
  return { ...plan, changes: { ...plan.changes, ...valuesOf(shared) } };
};

/** The customer of each site. */
export const planCustomers = (
  review: Review,
  sites: readonly SitePlan[],
  book: AddressBook,
): Map<SitePlan, CustomerPlan> => {
  const entries = groupByCustomer(review, sites);
  const pairs = pairCustomers(review, entries, book);
  const sitesByCustomer = groupBy(book.sites, ({ stored }) => stored.customerId);
  const hasTheirTaxId = (entry: Entry): boolean =>
    !review.differIn('taxId', entry.values, pairs.get(entry)?.known.values ?? {});

  const planned = new Map<Known | Entry, CustomerPlan>();
  const customerOf = new Map<SitePlan, CustomerPlan>();
  // Several groups of rows may lead to one customer. The one with their tax id speaks for them.
  for (const entry of entries.toSorted(
    (a, b) => Number(hasTheirTaxId(b)) - Number(hasTheirTaxId(a)),
  )) {
    const known = pairs.get(entry)?.known;
    const siteCount = sitesByCustomer.get(known?.stored.id ?? '')?.length ?? 0;
    const plan = planned.get(known ?? entry) ?? planCustomer(review, entry, known, siteCount);
    planned.set(known ?? entry, plan);
    for (const site of entry.sites) {
      const isAnothers = site.known && site.known.stored.customerId !== plan.id;
      const { origin, values } = site.entry;
      if (
        values.taxId &&
        (isAnothers || !review.isSame('taxId', values.taxId, plan.entry.values.taxId))
      )
        review.findings.warn('site_stays', origin, 'taxId', values.taxId);
      customerOf.set(site, plan);
    }
  }
  return customerOf;
};
