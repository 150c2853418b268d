import { LIMITS } from '../core/limits';
import { plainWords } from '../core/plain-words.util';
import { customerIdentityOf } from '../planning/customer.rule';
import { addressKeyOf } from './address-key.rule';

export interface CustomerPlace {
  customer: { name: string; taxId: string };
  addressText: string;
}

export const nameKeyOf = (name: string): string => plainWords(name).slice(0, LIMITS.shortText);

export const placeKeyAt = (customer: CustomerPlace['customer'], addressKey: string): string =>
  `${customerIdentityOf(customer)}\n${addressKey}`;

/** The same for all stops of one customer at one address. */
export const placeKeyOf = ({ customer, addressText }: CustomerPlace): string =>
  placeKeyAt(customer, addressKeyOf(addressText));

export const addressKeyIn = (placeKey: string): string =>
  placeKey.slice(placeKey.lastIndexOf('\n') + 1);

/** With its customer, these tell a site from every other. */
export const siteKeysOf = ({
  name,
  addressText,
}: {
  name: string;
  addressText: string;
}): { nameKey: string; addressKey: string } => ({
  nameKey: nameKeyOf(name),
  addressKey: addressKeyOf(addressText),
});
