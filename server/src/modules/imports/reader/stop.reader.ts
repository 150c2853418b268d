import { LIMITS } from '@haulnote/contract/core/limits';
import { NOWHERE, type Place } from '@haulnote/contract/core/place.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { Email } from '@haulnote/contract/core/value.schema';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import * as v from 'valibot';
import type { IncomingRow } from '../../intake';
import type { RowValues } from './row-values';
import { readDegrees, splitDegrees } from './sheets/cell.rule';
import { DAY_END, DAY_START, readClock, readWindowRange } from './window.rule';

type Stop = IncomingRow['stop'];
type Padded = 'taxId' | 'shipperTaxId' | 'postalCode' | 'licenceNumber';

const BRAZILIAN_TAX_ID = { 9: 11, 10: 11, 12: 14, 13: 14 };
const FIVE_DIGIT_POSTAL_CODE = { postalCode: { 4: 5 } };

/** The lengths of a country's numbers, by the lengths that a spreadsheet leaves of them. */
const PADDED_LENGTHS: Record<string, Partial<Record<Padded, Record<number, number>>>> = {
  BR: {
    taxId: BRAZILIAN_TAX_ID,
    shipperTaxId: BRAZILIAN_TAX_ID,
    postalCode: { 7: 8 },
    licenceNumber: { 9: 11, 10: 11 },
  },
  ES: FIVE_DIGIT_POSTAL_CODE,
  MX: FIVE_DIGIT_POSTAL_CODE,
  US: FIVE_DIGIT_POSTAL_CODE,
};

const STARTS_WITH_DATE = /^(?!1899)\d+[/.-]\d+[/.-]\d/;

export const readPadded = (row: RowValues, field: Padded, country: string): string => {
  const value = row.code(field);
  const length = PADDED_LENGTHS[country]?.[field]?.[value.length];
  return length && /^\d+$/.test(value) ? value.padStart(length, '0') : value;
};

export const readAddress = (
  row: RowValues,
  street: string,
  country: string,
): Pick<Stop, 'addressText' | 'addressParts'> => {
  const addressParts = {
    district: row.text('district') || null,
    city: row.text('city') || null,
    state: row.text('state') || null,
    postalCode: readPadded(row, 'postalCode', country) || null,
    municipalityCode: row.code('municipalityCode') || null,
  };
  const { district, city, state, postalCode, municipalityCode } = addressParts;
  const hasParts = district ?? city ?? state ?? postalCode ?? municipalityCode;
  // A column with the whole address may stand beside columns with its parts.
  const written = hasParts ? street.split(/,| - /).slice(1).map(plainWords) : [];
  const missing = [
    row.code('houseNumber'),
    row.code('addressExtra'),
    district,
    city,
    state,
    postalCode,
  ].filter(part => part && !(written.length > 1 && written.includes(plainWords(part))));
  const addressText = [street, ...missing].join(', ');
  return {
    addressText:
      addressText.length > LIMITS.address
        ? row.error(`too_long:${LIMITS.address}`, 'addressText')
        : addressText,
    addressParts: hasParts ? addressParts : null,
  };
};

export const readEmail = (row: RowValues): string | null => {
  const typed = row.text('email', Infinity);
  if (!typed) return null;
  const email = v.safeParse(Email, typed.split(/[;,]/)[0], { abortPipeEarly: true });
  return email.success ? email.output : row.warn('email_dropped', 'email') || null;
};

const readCustomer = (row: RowValues, street: string, country: string): PlannedCustomer => {
  const [given, surname] = [row.text('customerName'), row.text('surname')];
  const name = surname ? `${given} ${surname}`.trim() : given;
  if (!name && street && row.has('customerName')) row.warn('no_customer', 'customerName');
  return {
    name: (name || street).slice(0, LIMITS.shortText),
    taxId: readPadded(row, 'taxId', country),
    phone: row.code('phone'),
    email: readEmail(row),
  };
};

export const readPlace = (row: RowValues): Place => {
  const apart = [row.text('lat', Infinity), row.text('lng', Infinity)];
  const together = apart.some(Boolean) ? '' : row.text('coordinates');
  const [lat = null, lng = null] = (together ? splitDegrees(together) : apart).map(text =>
    text ? readDegrees(text) : null,
  );
  if (Number.isFinite(lat ?? 0) && Number.isFinite(lng ?? 0)) return { lat, lng };
  row.warn('pin_unusable', together ? 'coordinates' : Number.isFinite(lat ?? 0) ? 'lng' : 'lat');
  return NOWHERE;
};

const readSequence = (row: RowValues): number | null => {
  const typed = row.code('sequence').replace(/(?<=\d)[ºª°.]$/, '');
  if (/\D/.test(typed)) row.warn('value_left_out', 'sequence');
  return /^\d+$/.test(typed) ? Number(typed) : null;
};

const readWindowEnd = (row: RowValues, field: 'windowFrom' | 'windowTo'): string => {
  const typed = row.text(field);
  if (!STARTS_WITH_DATE.test(typed))
    return typed && (readClock(typed) ?? row.warn('value_left_out', field));
  return field === 'windowTo'
    ? row.moment(field).replace(/T00:00$/, `T${DAY_END}`)
    : row.moment(field);
};

const readWindowAndInstructions = (row: RowValues): Pick<Stop, 'window' | 'instructions'> => {
  const typed = row.text('window');
  const range = typed ? readWindowRange(typed) : null;
  const from = readWindowEnd(row, 'windowFrom') || range?.[0];
  const to = readWindowEnd(row, 'windowTo') || range?.[1];
  let instructions = row.prose('instructions');
  // "Mornings only" is no window, but the driver can read it.
  if (typed && !range) {
    row.warn('window_as_instructions', 'window');
    instructions = [`${row.origin.source.columns.window}: ${typed}`, instructions]
      .filter(Boolean)
      .join('\n')
      .slice(0, LIMITS.freeText);
  }
  // Exports write midnight at both ends for a stop without a window.
  const hasWindow = (from ?? DAY_START) !== DAY_START || (to ?? DAY_START) !== DAY_START;
  return {
    window: hasWindow ? { from: from ?? DAY_START, to: to ?? DAY_END } : null,
    instructions: instructions || null,
  };
};

export const readStop = (row: RowValues, country: string): Stop => {
  const street = row.require('addressText') ? row.raw('addressText') : '';
  const { addressText, addressParts } = readAddress(row, street, country);
  const { lat, lng } = readPlace(row);
  const { window, instructions } = readWindowAndInstructions(row);
  return {
    sequence: readSequence(row),
    customer: readCustomer(row, street, country),
    addressText,
    addressParts,
    lat,
    lng,
    reference: row.code('reference') || null,
    instructions,
    window,
  };
};
