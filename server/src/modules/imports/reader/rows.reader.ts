import { LIMITS } from '@haulnote/contract/core/limits';
import { NOWHERE, type Place } from '@haulnote/contract/core/place.util';
import { Email } from '@haulnote/contract/core/value.schema';
import { isAccessKey } from '@haulnote/contract/deliveries/access-key.rule';
import {
  NO_INVOICE_DETAILS,
  NO_STOP_DETAILS,
  type PlannedCustomer,
  type PlannedInvoice,
  type PlannedItem,
} from '@haulnote/contract/planning/plan.schema';
import { normalPlate } from '@haulnote/contract/vehicles/vehicle.schema';
import Big from 'big.js';
import * as v from 'valibot';
import { checkAccessKey, type Findings, type IncomingRow, type TripHeading } from '../../intake';
import { readDegrees, readTime } from './cell.rule';
import type { MappedTable } from './reader.interface';
import { createRowReader, type RowValues } from './row-values';

const ADDRESS_PARTS = [
  'houseNumber',
  'addressExtra',
  'district',
  'city',
  'state',
  'postalCode',
] as const;

const GROUPED_DIGITS = /^\d{1,3}([., ]\d{3})+$/;

/** The lengths of Brazil's numbers, by the lengths that a spreadsheet leaves of them. */
const PADDED_LENGTHS: Record<string, Record<number, number>> = {
  taxId: { 9: 11, 10: 11, 12: 14, 13: 14 },
  postalCode: { 7: 8 },
};

const readPadded = (
  row: RowValues,
  field: 'taxId' | (typeof ADDRESS_PARTS)[number],
  country: string,
): string => {
  const value = row.code(field);
  const length = country === 'BR' && PADDED_LENGTHS[field]?.[value.length];
  return length && /^\d+$/.test(value) ? value.padStart(length, '0') : value;
};

const readTrip = (row: RowValues): TripHeading => {
  const start = row.moment('plannedStart');
  const time =
    row.raw('plannedTime') &&
    (readTime(row.raw('plannedTime')) ?? row.error('invalid', 'plannedTime'));
  return {
    code: row.code('tripCode'),
    vehiclePlate: normalPlate(row.text('vehiclePlate')),
    driver: row.text('driver'),
    plannedStart: start && time ? `${start.slice(0, 10)}T${time}` : start,
  };
};

const readAddress = (row: RowValues, country: string): string => {
  row.require('addressText');
  const address = [
    row.text('addressText', Infinity),
    ...ADDRESS_PARTS.map(part => readPadded(row, part, country)),
  ]
    .filter(Boolean)
    .join(', ');
  return address.length > LIMITS.address
    ? row.error(`too_long:${LIMITS.address}`, 'addressText')
    : address;
};

const readCustomer = (row: RowValues, country: string): PlannedCustomer => {
  const isNamed = row.origin.source.columns.customerName;
  if (isNamed) row.require('customerName');
  const typedEmail = row.raw('email').split(/[;,]/)[0];
  const email = typedEmail ? v.safeParse(Email, typedEmail, { abortPipeEarly: true }) : undefined;
  if (email?.issues) row.warn('email_dropped', 'email');
  return {
    name: row.text(isNamed ? 'customerName' : 'addressText'),
    taxId: readPadded(row, 'taxId', country),
    phone: row.code('phone'),
    email: email?.success ? email.output : null,
  };
};

const readPlace = (row: RowValues): Place => {
  const place = { ...NOWHERE };
  for (const field of ['lat', 'lng'] as const) {
    if (!row.raw(field)) continue;
    place[field] = readDegrees(row.raw(field));
    if (Number.isFinite(place[field])) continue;
    row.warn('pin_unusable', field);
    return NOWHERE;
  }
  return place;
};

const readSequence = (row: RowValues): number | null => {
  const typed = row.code('sequence');
  if (/\D/.test(typed)) row.error('not_whole', 'sequence');
  return typed ? Number(typed) : null;
};

const readItems = (row: RowValues): PlannedItem[] => {
  if (!row.raw('description') && !row.raw('quantity')) return [];
  row.require('description');
  row.require('quantity');
  return [
    {
      description: row.text('description', LIMITS.address),
      quantity: row.decimal('quantity'),
      unit: row.text('unit'),
    },
  ];
};

const readInvoice = (row: RowValues, findings: Findings): PlannedInvoice | null => {
  const accessKey = checkAccessKey(row.code('accessKey'), row.origin, findings);
  const typed = row.code('invoiceNumber');
  const numberInKey = isAccessKey(accessKey) ? String(Number(accessKey.slice(25, 34))) : '';
  const number = (GROUPED_DIGITS.test(typed) ? typed.replace(/\D/g, '') : typed) || numberInKey;
  const value = row.decimal('totalValue');
  const issuedAt = row.moment('issuedAt').slice(0, 10) || null;
  const items = readItems(row);
  if (number)
    return {
      number,
      accessKey,
      totalValue: value && Big(value).toFixed(2),
      issuedAt,
      ...NO_INVOICE_DETAILS,
      items,
    };
  if (accessKey || Number(value) > 0 || items.length > 0) row.require('invoiceNumber');
  return null;
};

/** Reads each row of cells, and empties the tables as it goes so that memory never holds both. */
export function* readIncomingRows(
  tables: readonly MappedTable[],
  country: string,
  findings: Findings,
): Generator<IncomingRow> {
  for (const table of tables) {
    const valuesOf = createRowReader(table, findings);
    const unread = table.rows.reverse();
    for (let cells = unread.pop(); cells; cells = unread.pop()) {
      const row = valuesOf(cells);
      yield {
        origin: row.origin,
        trip: readTrip(row),
        stop: {
          sequence: readSequence(row),
          customer: readCustomer(row, country),
          addressText: readAddress(row, country),
          ...readPlace(row),
          ...NO_STOP_DETAILS,
        },
        invoice: readInvoice(row, findings),
      };
    }
  }
}
