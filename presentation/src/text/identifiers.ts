/** A bare value's shape, and how people write it. */
type Mask = [bare: RegExp, written: string];

const TAX_ID_MASKS: Record<string, Mask[]> = {
  AR: [[/^(\d{2})(\d{8})(\d)$/, '$1-$2-$3']],
  BR: [
    [/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4'],
    [/^([\dA-Z]{2})([\dA-Z]{3})([\dA-Z]{3})([\dA-Z]{4})(\d{2})$/, '$1.$2.$3/$4-$5'],
  ],
  CL: [[/^(\d{1,2})(\d{3})(\d{3})([\dK])$/, '$1.$2.$3-$4']],
};

const POSTAL_CODE_MASKS: Record<string, Mask[]> = {
  BR: [[/^(\d{5})(\d{3})$/, '$1-$2']],
  PT: [[/^(\d{4})(\d{3})$/, '$1-$2']],
  US: [[/^(\d{5})(\d{4})$/, '$1-$2']],
};

// Whatever fits no mask is shown as it was sent.
const masked = (text: string, masks: Mask[] = []): string => {
  const bare = text.replace(/[./-]/g, '').toUpperCase();
  const mask = masks.find(([shape]) => shape.test(bare));
  return mask ? bare.replace(...mask) : text;
};

/** `country` is the company's, here and below. */
export const formatTaxId = (taxId: string, country: string): string =>
  masked(taxId, TAX_ID_MASKS[country]);

export const formatPostalCode = (postalCode: string, country: string): string =>
  masked(postalCode, POSTAL_CODE_MASKS[country]);

/** An address with its postal code formatted. */
export const formatAddress = (addressText: string, country: string): string =>
  addressText.replace(
    /(^|\s)(\d{7,9})(?=$|[\s,])/g,
    (_, space: string, digits: string) => space + formatPostalCode(digits, country),
  );
