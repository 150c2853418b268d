import { findPhones, type FoundPhone } from '@haulnote/contract/deliveries/phone.rule';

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

export const formatFoundPhone = ({ written, phone }: FoundPhone, country: string): string => {
  const formatted =
    phone?.country === country ? phone.formatNational() : phone?.formatInternational();
  return formatted && /\D/.test(formatted) ? formatted : written;
};

/** Formats each number in a contact, and keeps its extensions and remarks. */
export const formatPhone = (text: string, country: string): string => {
  let formatted = '';
  let rest = text.replace(/\s/g, ' ');
  for (const found of findPhones(rest, country)) {
    const start = rest.indexOf(found.written);
    formatted += rest.slice(0, start) + formatFoundPhone(found, country);
    rest = rest.slice(start + found.written.length);
  }
  return formatted + rest;
};
