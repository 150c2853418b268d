import { LIMITS } from '../core/limits';
import { plainWords } from '../core/plain-words.util';
import { customerIdentityOf } from '../planning/customer.rule';

export interface CustomerPlace {
  customer: { name: string; taxId: string };
  addressText: string;
}

export const addressKeyOf = (addressText: string): string =>
  plainWords(addressText).slice(0, LIMITS.address);

/** The same for all stops of one customer at one address. */
export const placeKeyOf = ({ customer, addressText }: CustomerPlace): string =>
  `${customerIdentityOf(customer)}\n${addressKeyOf(addressText)}`;

/** With its customer, these tell a site from every other. */
export const siteKeysOf = ({
  name,
  addressText,
}: {
  name: string;
  addressText: string;
}): { nameKey: string; addressKey: string } => ({
  nameKey: plainWords(name).slice(0, LIMITS.shortText),
  addressKey: addressKeyOf(addressText),
});
