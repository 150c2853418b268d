import { plainWords } from '../core/plain-words.util';

/** A tax id without its punctuation. Null for none, or for a filler such as "ISENTO" or "00000000000". */
export const taxIdentityOf = (taxId: string): string | null => {
  if (/^0*[1-9]\d*$/.test(taxId)) return taxId;
  return /[1-9]/.test(taxId) ? taxId.replace(/[^0-9a-z]/gi, '').toUpperCase() : null;
};

export const nameIdentityOf = (name: string): string => `name:${plainWords(name) || name}`;

/** Tells apart the customers at one address or of one invoice number. Elsewhere a name joins nothing. */
export const customerIdentityOf = ({ name, taxId }: { name: string; taxId: string }): string =>
  taxIdentityOf(taxId) ?? nameIdentityOf(name);

/** A shipper is known by its tax id, or else by its name. */
export const shipperIdentityOf = customerIdentityOf;
