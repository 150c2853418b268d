import { bareAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import type { StopField } from '@haulnote/contract/imports/import.schema';
import {
  EXPONENT,
  readDegrees,
  readMoment,
  readNumber,
  readTime,
  splitDegrees,
} from './sheets/cell.rule';
import { SYNONYMS } from './sheets/synonyms';
import { createTitleReader, type FieldTitles } from './sheets/titles';
import { readWindowRange } from './window.rule';

type Fits = (value: string) => boolean;

export const hasWords: Fits = value =>
  /\p{L}{2}/u.test(value) && !/^\p{L}{0,4}[-_ ]?\d+$/u.test(value);
const isCode: Fits = value => /\d/.test(value) && !/\p{L}{3} \p{L}/u.test(value);
const isNumber: Fits = value => Boolean(readNumber(value, 'point') ?? readNumber(value, 'comma'));
const isWhole: Fits = value => /^\d{1,4}([.,]0+)?$/.test(value);
const isDate: Fits = value =>
  Boolean(readMoment(value, 'day-first') ?? readMoment(value, 'month-first'));
const isSpan: Fits = value => new Set(readWindowRange(value)).size === 2;
const isTime: Fits = value => readTime(value) !== null && !isSpan(value);
const isDegrees: Fits = value => Math.abs(readDegrees(value)) <= 180;
export const isLongNumber: Fits = value =>
  value.replace(/\D/g, '').length >= 7 || EXPONENT.test(value);

const OF_CUSTOMER = {
  qualifiers: 'customer recipient contact billing address number full 1',
  preferred: 'delivery',
};
const OF_PLACE = {
  qualifiers: 'customer recipient stop location address name full',
  preferred: 'delivery',
  takesUnknownWords: true,
};
const OF_WINDOW = 'time delivery receiving customer planned 1';
const OF_GOODS = 'total invoice order delivery item load';

export const STOP_FIELD_TITLES: Record<StopField, FieldTitles> = {
  tripCode: {
    titles: 'trip code, trip number, trip, load code, route',
    guesses: 'load',
    qualifiers: 'code number name delivery',
  },
  vehiclePlate: {
    titles: 'plate',
    guesses: 'registration, vehicle',
    qualifiers: 'vehicle number code',
    fits: value => /^(?=.*\d)(?=.*\p{L})[\p{L}\d]{4,10}$/u.test(value.replace(/[ .-]/g, '')),
  },
  driver: {
    titles: 'driver email, licence, driver name, driver',
    qualifiers: 'driver number full delivery',
  },
  plannedStart: {
    titles:
      'planned start, planned departure, departure date, start date, trip date, route date, load date, planned date, delivery date, date',
    guesses: 'departure, start, delivery, planned',
    qualifiers: 'planned date time delivery',
    fits: isDate,
  },
  plannedTime: {
    titles: 'departure time, start time',
    guesses: 'time',
    qualifiers: 'planned trip route',
    fits: isTime,
  },
  sequence: {
    titles: 'sequence',
    guesses: 'stop, rank, stop order, route order',
    qualifiers: 'number delivery stop route',
    fits: isWhole,
  },
  customerName: {
    titles:
      'recipient name, recipient, customer name, legalname, customer, alias, location name, address alias, stop name, company name, name',
    guesses: 'contact name, first name, company, contact, location, stop',
    qualifiers: 'name customer recipient legalname delivery full',
    fits: hasWords,
  },
  surname: { titles: 'surname', ...OF_CUSTOMER },
  taxId: {
    titles: 'taxid, customer document',
    guesses: 'document',
    ...OF_CUSTOMER,
    fits: isLongNumber,
  },
  phone: { titles: 'phone', guesses: 'contact', ...OF_CUSTOMER, fits: isLongNumber },
  email: {
    titles: 'email, email address',
    guesses: 'contact',
    ...OF_CUSTOMER,
    fits: value => value.includes('@'),
  },
  addressText: {
    titles: 'full address, address, street',
    guesses: 'end delivery, end',
    ...OF_PLACE,
    qualifiers: 'customer recipient stop location street name line 1',
    fits: value => /\p{L}{2}/u.test(value) && !value.includes('@') && !isTime(value),
  },
  houseNumber: {
    titles: 'house number, street number, address number, end number',
    qualifiers: 'customer recipient',
    preferred: 'delivery',
  },
  addressExtra: {
    titles: 'apartment, address 2, street 2, address extra',
    qualifiers: 'customer recipient address street end line unit number',
    preferred: 'delivery',
  },
  district: { titles: 'district', ...OF_PLACE, fits: hasWords },
  city: { titles: 'city, city state', ...OF_PLACE, fits: hasWords },
  state: {
    titles: 'state, state code',
    guesses: 'estado',
    ...OF_PLACE,
    fits: value =>
      hasWords(value) &&
      !/^(pend|entreg|deliver|cancel|complet|activ|asign|program|en |no )/i.test(value),
  },
  postalCode: { titles: 'postcode', ...OF_PLACE, fits: isCode },
  municipalityCode: {
    titles: 'ibge',
    guesses: 'city code',
    ...OF_PLACE,
    qualifiers: 'city code',
    fits: value => /^\d{7}$/.test(value),
  },
  lat: { titles: 'latitude, coordinates latitude', ...OF_PLACE, fits: isDegrees },
  lng: { titles: 'longitude, coordinates longitude', ...OF_PLACE, fits: isDegrees },
  coordinates: {
    titles: 'latitude longitude, coordinates',
    guesses: 'location',
    ...OF_PLACE,
    fits: value => splitDegrees(value).every(isDegrees),
  },
  reference: {
    titles: 'order reference, order number, order code, tracking',
    guesses: 'order, reference, delivery code, delivery number, packages code, rank number, rank',
    qualifiers: 'number code customer delivery',
    fits: isCode,
  },
  instructions: {
    titles: 'instructions, remark',
    // Spanish "notas", and the landmark that Brazilians call "referência".
    guesses: 'invoice, reference',
    qualifiers: 'delivery driver customer stop order address special',
    takesUnknownWords: true,
    fits: value => !isCode(value),
  },
  window: {
    titles: 'window, receiving time',
    guesses: 'time',
    qualifiers: OF_WINDOW,
    fits: isSpan,
  },
  windowFrom: {
    titles: 'window start, window from',
    guesses: 'from, receiving start, delivery start',
    qualifiers: OF_WINDOW,
    fits: isTime,
  },
  windowTo: {
    titles: 'window end, window until',
    guesses: 'until, end',
    qualifiers: OF_WINDOW,
    fits: isTime,
  },
  invoiceNumber: {
    titles: 'invoice number, invoice',
    guesses: 'document number, document',
    qualifiers: 'code',
    fits: isCode,
  },
  series: { titles: 'series', qualifiers: 'invoice' },
  accessKey: {
    titles: 'access key, invoice key',
    guesses: 'key',
    qualifiers: 'invoice',
    fits: value => bareAccessKey(value).length > 30 || EXPONENT.test(value),
  },
  shipperName: {
    titles: 'shipper name, shipper legalname, shipper',
    qualifiers: 'invoice',
    fits: hasWords,
  },
  shipperTaxId: { titles: 'shipper taxid, shipper document', qualifiers: 'invoice number' },
  totalValue: {
    titles: 'invoice value, invoice total, order value, order total, total value, value',
    guesses: 'total, total price',
    qualifiers: 'total gross',
    fits: isNumber,
  },
  issuedAt: { titles: 'issue, invoice date', qualifiers: 'date invoice time', fits: isDate },
  weightKg: {
    titles: 'gross weight, weight, net weight, packages weight',
    qualifiers: OF_GOODS,
    fits: value => /\d/.test(value),
  },
  volumes: {
    titles: 'packages quantity, volume quantity',
    guesses: 'packages, volume',
    qualifiers: `number ${OF_GOODS}`,
    fits: isWhole,
  },
  remark: { titles: 'invoice remark' },
  description: {
    titles: 'item description, item name, description, item',
    qualifiers: 'line',
    fits: hasWords,
  },
  quantity: {
    titles: 'quantity',
    guesses: 'unit',
    qualifiers: 'item line delivery order total',
    fits: isNumber,
  },
  unit: { titles: 'unit measure, unit', qualifiers: 'item', fits: value => !isNumber(value) },
  itemValue: {
    titles: 'item total, line total, item value, line value',
    qualifiers: 'total value',
    fits: isNumber,
  },
};

/** Recognises the columns of a sheet of stops. */
export const STOP_TITLES = createTitleReader({
  synonyms: SYNONYMS,
  countInBrackets: ['delivery', 'billing', 'origin', 'notkg', 'cubic'],
  fields: STOP_FIELD_TITLES,
});
