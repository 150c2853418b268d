import { LIMITS } from '@haulnote/contract/core/limits';
import { isLocated } from '@haulnote/contract/core/place.util';
import type { ReceivingPeriod } from '@haulnote/contract/customers/site.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { doubtOfPin } from '../../../address-book';
import type { RowValues } from '../../reader/row-values';
import { readAddress, readEmail, readPadded, readPlace } from '../../reader/stop.reader';
import { DAY_END, DAY_START, readClock } from '../../reader/window.rule';
import type { SiteEntry } from '../register.interface';
import { valuesOf } from '../values.rule';
import {
  daysBesides,
  readDays,
  readHours,
  timeAfter,
  toHoursValue,
  WHOLE_DAY,
  WORKING_DAYS,
} from './hours.rule';

const DAY_COLUMNS: [ImportField, number[]][] = [
  ['weekdayHours', WORKING_DAYS],
  ['mondayHours', [1]],
  ['tuesdayHours', [2]],
  ['wednesdayHours', [3]],
  ['thursdayHours', [4]],
  ['fridayHours', [5]],
  ['saturdayHours', [6]],
  ['sundayHours', [0]],
];

/** A site gets all of its row's hours or none, since a part of them would close it on the other days. */
const readReceivingHours = (row: RowValues): ReceivingPeriod[] => {
  let isUnderstood = true;
  const read = <Value>(field: ImportField, parse: (text: string) => Value | null): Value | null => {
    const text = row.text(field, LIMITS.address);
    const value = text ? parse(text) : null;
    if (text && value === null) {
      row.warn('hours_left_out', field);
      isUnderstood = false;
    }
    return value;
  };

  const namedDays = read('receivingDays', readDays);
  const dayColumns = DAY_COLUMNS.filter(([field]) => row.has(field));
  const daysWithColumns = dayColumns.flatMap(([field, own]) =>
    !namedDays || row.raw(field) ? own : [],
  );
  const days = daysBesides(daysWithColumns, namedDays ?? undefined);
  const usualDays = namedDays || dayColumns.length > 0 ? days : undefined;

  const readBetween = (opening: ImportField, closing: ImportField): ReceivingPeriod[] => {
    const from = read(opening, readClock) ?? DAY_START;
    const to = read(closing, readClock);
    // Exports write midnight at both ends for a site without hours.
    if (from === DAY_START && (to ?? DAY_START) === DAY_START) return [];
    return [{ days, from, to: timeAfter(from, to ?? DAY_END, row.raw(closing)) }];
  };
  const periods = [
    ...(read('receivingHours', text => readHours(text, usualDays)) ?? []),
    ...readBetween('opensAt', 'closesAt'),
    ...readBetween('reopensAt', 'closesAgainAt'),
  ];
  if (namedDays && periods.length === 0) periods.push({ days, ...WHOLE_DAY });
  for (const [field, own] of dayColumns)
    periods.push(...(read(field, text => readHours(text, own)) ?? []));
  return isUnderstood ? periods : [];
};

const readPin = (row: RowValues, country: string): string => {
  const place = readPlace(row);
  const doubt = doubtOfPin(place, country);
  if (doubt) return row.warn(doubt, row.raw('lat') || row.raw('lng') ? 'lat' : 'coordinates');
  return isLocated(place) ? toTypedPin(place) : '';
};

const readTaxId = (row: RowValues, country: string): string => {
  const taxId = readPadded(row, 'taxId', country);
  return !taxId || taxIdentityOf(taxId) ? taxId : row.warn('filler', 'taxId');
};

export const readSite = (row: RowValues, country: string): SiteEntry => {
  const [customerName, siteName] = [row.text('customerName'), row.text('siteName')];
  const street = row.text('addressText', LIMITS.address);
  const address = street ? readAddress(row, street, country) : undefined;
  return {
    origin: row.origin,
    addressParts: address?.addressParts ?? null,
    hasOwnName: Boolean(siteName),
    values: valuesOf({
      customerName,
      taxId: readTaxId(row, country),
      siteName: siteName || customerName,
      addressText: address?.addressText,
      phone: row.code('phone'),
      email: readEmail(row),
      coordinates: readPin(row, country),
      receivingHours: toHoursValue(readReceivingHours(row)),
      instructions: row.prose('instructions'),
    }),
  };
};
