import { LIMITS } from '@haulnote/contract/core/limits';
import { findProblems } from '@haulnote/contract/core/problem';
import { findPhones, toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { normalPlate, VehicleFields } from '@haulnote/contract/vehicles/vehicle.schema';
import { withoutGrouping } from '../../reader/invoice.reader';
import type { RowValues } from '../../reader/row-values';
import { readEmail, readPadded } from '../../reader/stop.reader';
import type { Values } from '../register.interface';
import { valuesOf } from '../values.rule';
import { readCapacity, TONNE, unitIn } from './capacity.rule';

/** Two columns that make one field, such as a make and a model. A part that the other repeats is read once. */
const readJoined = (row: RowValues, first: ImportField, second: ImportField): string => {
  const [start, end] = [row.text(first), row.text(second)];
  const isRepeated = end.toLowerCase().startsWith(`${start.toLowerCase()} `);
  const joined = isRepeated ? end : `${start} ${end}`.trim();
  return joined.length > LIMITS.shortText
    ? row.error(`too_long:${LIMITS.shortText}`, second)
    : joined;
};

const readMobile = (row: RowValues, country: string): string => {
  const typed = row.code('mobile');
  if (!typed || toMobileNumber(typed, country)) return typed;
  const mobile = findPhones(typed, country).find(({ dialled }) => toMobileNumber(dialled, country));
  row.warn(mobile ? 'first_mobile_kept' : 'mobile_left_out', 'mobile');
  return mobile?.dialled ?? '';
};

export const readDriver = (row: RowValues, country: string): Values =>
  valuesOf({
    driverName: readJoined(row, 'driverName', 'surname'),
    email: readEmail(row),
    licenceNumber: readPadded(row, 'licenceNumber', country),
    mobile: readMobile(row, country),
  });

const readKilograms = (row: RowValues, field: 'capacityKg' | 'capacityTonnes'): string => {
  const typed = row.text(field);
  if (!typed) return '';
  const titleUnit = unitIn(row.origin.source.columns[field] ?? '');
  const read = readCapacity(typed, field === 'capacityTonnes' ? TONNE : titleUnit);
  const problem =
    read.problem ?? findProblems(VehicleFields.entries.capacityKg, Number(read.value)).body;
  return problem ? row.error(problem, field) : (read.value ?? '');
};

const readPlate = (row: RowValues): string => {
  const plate = normalPlate(row.text('vehiclePlate'));
  const problem = plate && findProblems(VehicleFields.entries.plate, plate).body;
  return problem ? row.error(problem, 'vehiclePlate') : plate;
};

export const readVehicle = (row: RowValues): Values =>
  valuesOf({
    vehiclePlate: readPlate(row),
    model: readJoined(row, 'make', 'model'),
    capacityKg: readKilograms(row, 'capacityKg') || readKilograms(row, 'capacityTonnes'),
    trackerId: withoutGrouping(row.code('trackerId')),
  });
