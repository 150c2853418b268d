import { fieldsOf } from '@haulnote/contract/core/edit.rule';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { addressKeyOf } from '@haulnote/contract/imports/address-key.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import type { Values } from './register.interface';

export const valuesOf = (given: Partial<Record<ImportField, string | null>>): Values =>
  Object.fromEntries(Object.entries(given).filter(([, value]) => value));

export const only = (values: Values, fields: readonly ImportField[]): Values =>
  valuesOf(Object.fromEntries(fields.map(field => [field, values[field]])));

export const isEmpty = (values: Values): boolean => fieldsOf(values).length === 0;

/** Brazil's ABC1234 becomes ABC1C34 when its vehicle gets a Mercosur plate. */
const asMercosurPlate = (plate: string): string =>
  plate.replace(/(?<=^[A-Z]{3}\d)\d(?=\d\d$)/, digit => 'ABCDEFGHIJ'.charAt(Number(digit)));

const MEANINGS: Partial<Record<ImportField, (value: string, country: string) => string | null>> = {
  driverName: plainWords,
  customerName: plainWords,
  siteName: plainWords,
  addressText: addressKeyOf,
  model: plainWords,
  taxId: taxIdentityOf,
  mobile: toMobileNumber,
  phone: phone => phone.replace(/\D/g, ''),
  licenceNumber: licence => plainWords(licence).replace(/^[0 ]+| /g, ''),
};

/** Compares values by what they mean, however they are spelled. */
export interface Comparer {
  isSame(field: ImportField, one?: string, other?: string): boolean;
  /** Whether both have the field, and disagree. */
  differIn(field: ImportField, one: Values, other: Values): boolean;
  /** The same for all that agree in these fields. Empty when one of them is missing. */
  keyOf(values: Values, ...fields: ImportField[]): string;
  vehicleKeyOf(values: Values): string;
}

export const createComparer = (country: string): Comparer => {
  const meaningOf = (field: ImportField, value = ''): string =>
    value && (MEANINGS[field]?.(value, country) || value);
  const isSame: Comparer['isSame'] = (field, one, other) =>
    one === other || meaningOf(field, one) === meaningOf(field, other);
  return {
    isSame,
    differIn: (field, one, other) =>
      Boolean(one[field] && other[field]) && !isSame(field, one[field], other[field]),
    keyOf: (values, ...fields) =>
      fields.every(field => values[field])
        ? fields.map(field => meaningOf(field, values[field])).join('\n')
        : '',
    vehicleKeyOf: ({ vehiclePlate = '' }) =>
      country === 'BR' ? asMercosurPlate(vehiclePlate) : vehiclePlate,
  };
};
