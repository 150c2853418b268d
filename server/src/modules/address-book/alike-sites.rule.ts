import { groupBy } from '@haulnote/contract/core/group-by.util';
import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import { addressKeyIn, nameKeyOf, type CustomerPlace } from '@haulnote/contract/imports/place.rule';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import type { StoredSite } from './sites.query';

export type DescribedStop = Pick<CustomerPlace, 'customer'> &
  Partial<Pick<PlannedDelivery, 'addressParts'>>;

type Address = Pick<DescribedStop, 'addressParts'> & { addressKey: string };

const PARTS = ['district', 'city', 'state', 'postalCode'] as const;

/** More sites of one customer at one door than this are told apart only by their whole address. */
const MOST_AT_ONE_DOOR = 20;

/** The start of an address's key, as far as its street and number in either order. */
export const doorOf = (addressKey: string): string =>
  /^\d+ \S+|^\S+ \S+ \D*\d+/.exec(addressKey)?.[0] ?? addressKey;

const partKeysOf = ({ addressParts }: Address): string[] =>
  PARTS.map(part => addressKeyOf(addressParts?.[part] ?? ''));

const withoutEndings = (key: string, endings: string[]): string => {
  const ending = endings.find(each => key.endsWith(` ${each}`));
  return ending ? withoutEndings(key.slice(0, -ending.length - 1), endings) : key;
};

/** Either may leave out its district, city, state or postal code. All the rest must agree. */
const isOneAddress = (one: Address, other: Address): boolean => {
  const [own, others] = [partKeysOf(one), partKeysOf(other)];
  if (own.some((part, index) => part && others[index] && part !== others[index])) return false;
  const parts = [...own, ...others].sort((a, b) => b.length - a.length);
  return withoutEndings(one.addressKey, parts) === withoutEndings(other.addressKey, parts);
};

/**
 * Finds the sites that a stop describes with more or fewer details, since a list of customers and a trip's file
 * seldom have the same columns. It finds none if the stop could be at either of two addresses.
 */
export const createAlikeFinder = (
  sites: readonly StoredSite[],
): ((stop: DescribedStop, placeKey: string) => StoredSite[]) => {
  const byDoor = groupBy(sites, site => doorOf(site.addressKey));
  const byTaxId = groupBy(sites, site => `${doorOf(site.addressKey)}\n${site.taxIdentity}`);
  const byName = groupBy(sites, site => `${doorOf(site.addressKey)}\n${site.nameKey}`);

  return ({ customer, addressParts }, placeKey) => {
    const addressKey = addressKeyIn(placeKey);
    const door = doorOf(addressKey);
    if (!byDoor.has(door)) return [];
    const taxIdentity = taxIdentityOf(customer.taxId);
    const nameKey = nameKeyOf(customer.name);
    const ofTaxId = (taxIdentity && byTaxId.get(`${door}\n${taxIdentity}`)) || [];
    const namesakes = (nameKey && byName.get(`${door}\n${nameKey}`)) || [];
    if (ofTaxId.length + namesakes.length > MOST_AT_ONE_DOOR) return [];

    const theirs = [...ofTaxId, ...namesakes.filter(site => !taxIdentity || !site.taxIdentity)];
    const alike = theirs.filter(site => isOneAddress(site, { addressKey, addressParts }));
    return alike.every(one => alike.every(other => isOneAddress(one, other))) ? alike : [];
  };
};
