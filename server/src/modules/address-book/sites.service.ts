import { isLocated } from '@haulnote/contract/core/place.util';
import { addressKeyIn, nameKeyOf, placeKeyOf } from '@haulnote/contract/imports/place.rule';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedCustomer, PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import { inBatches, mapInSlices } from '../../core/database/batches';
import { copyMany } from '../../core/database/copy-many';
import { insertMany } from '../../core/database/insert-many';
import { updateMany } from '../../core/database/update-many';
import { timeOrderedId } from '../../core/database/time-ordered-id';
import type { CompanyTransaction } from '../../core/transaction';
import { addCustomers } from './customers.service';
import { givingWayToIntake } from './intake-lock.service';
import { pinnedSiteOf } from './pins.service';
import { loadSiteIndex, type Site, type StoredSite } from './sites.query';

export type StopAtSite = Pick<
  PlannedDelivery,
  'customer' | 'addressText' | 'addressParts' | 'lat' | 'lng'
> & {
  /** A stop whose tax id was taken away is not to stay with that customer. */
  hadTaxId?: boolean;
  /** Its `placeKeyOf`, if that is known already. */
  key?: string;
};

type PinSource = NonNullable<Site['pinSource']>;

export interface Sites {
  /** In the order of the stops. */
  ofStops: Site[];
  /** What the stops told of known sites, for `completeSites`. */
  gains: (Partial<Site> & { id: string })[];
  /** Adds the sites and customers that the company does not know yet, which settles their ids. */
  save(): Promise<void>;
}

interface NewSite {
  site: Site;
  customer: PlannedCustomer;
  placeKey: string;
}

/** A stop fills in what its site lacks. Its pin replaces any but an operator's. */
const gainsOf = (site: Site, stop: StopAtSite, pinSource: PinSource | null): Partial<Site> => {
  const { customer, addressParts, lat, lng } = stop;
  const isMoved = lat !== site.lat || lng !== site.lng;
  const takesPin = pinSource === 'operator' || (isMoved && site.pinSource !== 'operator');
  const gains: Partial<Site> = {};
  if (!site.phone && customer.phone) gains.phone = customer.phone;
  if (!site.email && customer.email) gains.email = customer.email;
  if (!site.addressParts && addressParts) gains.addressParts = addressParts;
  if (pinSource && isLocated(stop) && takesPin) Object.assign(gains, { lat, lng, pinSource });
  return gains;
};

/** Another name at a known place starts with that place's pin and hours. Its customer is settled on storing. */
const blankSiteOf = (
  companyId: string,
  stop: StopAtSite,
  placeKey: string,
  neighbours: Site[],
): Site => {
  const { lat = null, lng = null, pinSource = null } = pinnedSiteOf(neighbours) ?? {};
  const { name } = stop.customer;
  const { addressText } = stop;
  const nameKey = nameKeyOf(name);
  return {
    id: timeOrderedId(),
    companyId,
    customerId: '',
    name,
    addressText,
    nameKey,
    addressKey: addressKeyIn(placeKey),
    addressParts: null,
    phone: '',
    email: null,
    lat,
    lng,
    pinSource,
    instructions: neighbours.find(site => site.nameKey === nameKey)?.instructions ?? null,
    receivingHours: neighbours.find(site => site.receivingHours?.length)?.receivingHours ?? null,
  };
};

/** A tax id that is new to the site makes a customer of its own, and so a site too. */
const onlyNamesakeIn = (alike: StoredSite[], stop: StopAtSite): Site | undefined => {
  const [site, another] = alike.filter(({ nameKey }) => nameKey === nameKeyOf(stop.customer.name));
  if (!site || another) return undefined;
  const taxIdentity = taxIdentityOf(stop.customer.taxId);
  return site.taxIdentity === taxIdentity || !(taxIdentity || stop.hadTaxId) ? site : undefined;
};

const insertSites = async (tx: CompanyTransaction, batch: NewSite[]): Promise<void> => {
  const customers = await addCustomers(
    tx,
    batch.map(({ customer }) => customer),
  );
  const sites = batch.map(({ site }, index) =>
    Object.assign(site, {
      customerId: customers[index]?.id,
      hasCustomersName: customers[index]?.isNew,
    }),
  );
  // No other plan can see a customer that this one has just added, let alone give it a site.
  await copyMany(
    tx.db,
    'sites',
    sites.filter(site => site.hasCustomersName),
  );

  const contested = sites.filter(site => !site.hasCustomersName);
  if (contested.length === 0) return;
  // A site that another plan added meanwhile is touched, so that its id comes back.
  const stored = await insertMany(tx.db, 'sites', contested)
    .onConflict(known =>
      known.constraint('sites_place_taken').doUpdateSet({ companyId: tx.companyId }),
    )
    .returning('id')
    .execute();
  contested.forEach((site, index) => Object.assign(site, stored[index]));
};

/** Finds each stop's site. `pinSourceOf` says who gave its pin, or null if the site is to learn nothing from it. */
export const matchSites = async (
  tx: CompanyTransaction,
  stops: readonly StopAtSite[],
  pinSourceOf: (index: number) => PinSource | null,
): Promise<Sites> => {
  const placeKeys = await mapInSlices(stops, stop => stop.key ?? placeKeyOf(stop));
  const { byPlace, alikeTo } = await loadSiteIndex(tx, placeKeys);
  const added = new Map<Site, NewSite>();
  const gains = new Map<string, Partial<Site>>();

  const findOrAdd = (stop: StopAtSite, placeKey: string): Site => {
    const neighbours = byPlace.get(placeKey) ?? [];
    const ownKey = neighbours.length > 0 && nameKeyOf(stop.customer.name);
    const same = neighbours.find(({ nameKey }) => nameKey === ownKey);
    if (same) return same;
    const alike = alikeTo(stop, placeKey);
    const namesake = onlyNamesakeIn(alike, stop);
    if (namesake) return namesake;

    const site = blankSiteOf(tx.companyId, stop, placeKey, [...neighbours, ...alike]);
    byPlace.set(placeKey, [...neighbours, site]);
    added.set(site, { site, customer: stop.customer, placeKey });
    return site;
  };

  const ofStops = await mapInSlices(stops, (stop, index) => {
    const site = findOrAdd(stop, placeKeys[index] as string);
    const gained = gainsOf(site, stop, pinSourceOf(index));
    if (!added.has(site) && Object.keys(gained).length > 0)
      gains.set(site.id, { ...gains.get(site.id), ...gained });
    return Object.assign(site, gained);
  });

  const save = async (): Promise<void> => {
    // In one order, so that two plans with the same customers cannot deadlock.
    const inOrder = [...added.values()].sort(
      (a, b) => Number(a.placeKey > b.placeKey) - Number(a.placeKey < b.placeKey),
    );
    if (added.size > 0)
      await givingWayToIntake(tx, () => inBatches(inOrder, batch => insertSites(tx, batch)));
    if (added.size + gains.size > 0)
      tx.record({
        type: 'company.sites_planned',
        subjectId: tx.companyId,
        after: { added: added.size, completed: gains.size },
      });
  };
  return { ofStops, gains: [...gains.keys()].sort().map(id => ({ id, ...gains.get(id) })), save };
};

/** It locks the sites, so a long import calls it last. */
export const completeSites = async (
  tx: CompanyTransaction,
  gains: Sites['gains'],
): Promise<void> => {
  if (gains.length > 0) await givingWayToIntake(tx, () => updateMany(tx.db, 'sites', gains));
};
