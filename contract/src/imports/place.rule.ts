import { LIMITS } from '../core/limits';
import { customerIdentityOf } from '../planning/customer.rule';

export interface CustomerPlace {
  customer: { name: string; taxId: string };
  addressText: string;
}

/** Text without case, accents or punctuation, its words one space apart. */
export const plainWords = (typed: string): string =>
  typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();

export const addressKeyOf = (addressText: string): string =>
  plainWords(addressText).slice(0, LIMITS.address);

/** The same for all stops of one customer at one address. */
export const placeKeyOf = ({ customer, addressText }: CustomerPlace): string =>
  `${customerIdentityOf(customer)}\n${addressKeyOf(addressText)}`;
