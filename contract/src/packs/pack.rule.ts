import { checkDigitOf } from '../deliveries/access-key.rule';
import { taxIdentityOf } from '../planning/customer.rule';
import type { PackOffer } from './pack.schema';

/** OCOREN is read by Brazilian shippers only. */
export const usesOcoren = (country: string): boolean => country === 'BR';

/** Only an OCOREN file names the carrier, and a pack has none unless an invoice has its shipper's CNPJ. */
export const needsCarrierTaxId = (
  country: string,
  { count, withoutCnpjCount }: PackOffer,
): boolean => usesOcoren(country) && withoutCnpjCount < count;

export const problemOfCarrierTaxId = (typed: string): 'required' | 'not_a_cnpj' | null => {
  if (!typed.trim()) return 'required';
  const bare = taxIdentityOf(typed) ?? '';
  const isRight = (place: number): boolean => checkDigitOf(bare.slice(0, place)) === bare[place];
  return bare.length === 14 && isRight(12) && isRight(13) ? null : 'not_a_cnpj';
};
