import type { ImportField } from '@haulnote/contract/imports/import.schema';
import { REGISTER_COLUMNS, type Register } from '@haulnote/contract/imports/register.schema';
import type { SheetKind } from '../../reader/reader.interface';
import {
  assignFields,
  createTitleReader,
  type FieldTitles,
  type TitleReader,
} from '../../reader/sheets/titles';
import {
  assignSiteFields,
  PARTS_OF_ADDRESS,
  STREET,
  type Columns,
} from '../../reader/stop-columns';
import { hasWords, isLongNumber, STOP_FIELD_TITLES } from '../../reader/stop-titles';
import { readClock } from '../../reader/window.rule';
import { readDays, readHours } from './hours.rule';
import { DAY_SYNONYMS, REGISTER_SYNONYMS } from './register-synonyms';
import { isStatus } from './status.rule';

const { email, surname, vehiclePlate, instructions } = STOP_FIELD_TITLES;

const OF_DRIVER = 'driver contact number full 1 s';
const OF_HOURS = 'time receiving delivery window customer location company';

const isHours = (value: string): boolean => readHours(value) !== null;
const isClock = (value: string): boolean => readClock(value) !== null && !isHours(value);

const hoursOn = (titles: string): FieldTitles => ({
  titles,
  qualifiers: `${OF_HOURS} week`,
  fits: isHours,
});
const clockOf = (titles: string, more = ''): FieldTitles => ({
  titles,
  qualifiers: `${OF_HOURS} ${more}`,
  fits: isClock,
});

const FIELD_TITLES: Record<ImportField, FieldTitles> = {
  ...STOP_FIELD_TITLES,
  driverName: {
    titles: 'driver name, driver, name surname, name, first name',
    qualifiers: 'driver full s',
    fits: hasWords,
  },
  surname: { ...surname, qualifiers: OF_DRIVER },
  email: { ...email, qualifiers: `${email.qualifiers} ${OF_DRIVER} receiving` },
  licenceNumber: {
    titles: 'licence number, licence record, licence',
    qualifiers: `${OF_DRIVER} driving code record`,
    fits: value => /\d{3}/.test(value),
  },
  mobile: {
    titles: 'mobile, phone',
    guesses: 'contact',
    qualifiers: `${OF_DRIVER} phone`,
    fits: isLongNumber,
  },
  vehiclePlate: { ...vehiclePlate, qualifiers: `${vehiclePlate.qualifiers} driver` },
  make: { titles: 'make', qualifiers: 'vehicle' },
  model: {
    titles: 'model, make model',
    guesses: 'vehicle name, description, vehicle, vehicle type',
    qualifiers: 'vehicle',
  },
  // A unit in the title is read with the values, so one field recognises them all.
  capacityKg: {
    titles: 'capacity weight, capacity, maximum load',
    guesses: 'load',
    qualifiers: 'vehicle load maximum weight notkg net total',
    fits: value => /^\d/.test(value),
  },
  capacityTonnes: { titles: 'tonnage, tonelagem, tonelaje' },
  trackerId: {
    titles: 'tracker code, tracker number',
    // Such a column often names the tracker's maker.
    guesses: 'tracker, coordinates code',
    qualifiers: 'vehicle coordinates',
    fits: value => /\d/.test(value),
  },
  status: {
    titles: 'driver status',
    guesses: 'status, estado',
    qualifiers: 'vehicle customer',
    fits: isStatus,
  },
  customerName: {
    titles: 'legalname, customer name, customer, recipient, company name, name',
    guesses: 'company',
    qualifiers: 'name customer recipient legalname full',
    fits: hasWords,
  },
  siteName: {
    titles: 'location name, address alias, alias',
    guesses: 'location, unit, address name, stop name, company, name',
    qualifiers: 'name delivery customer',
    fits: value => hasWords(value) && !STREET.test(value),
  },
  instructions: { ...instructions, qualifiers: `${instructions.qualifiers} receiving location` },
  receivingHours: {
    titles: 'receiving time, window',
    guesses: 'time, receiving, from time, planned',
    qualifiers: `${OF_HOURS} date`,
    fits: value => isHours(value) && !readDays(value),
  },
  receivingDays: {
    titles: 'week date',
    guesses: 'date, receiving',
    qualifiers: `${OF_HOURS} from`,
    fits: value => readDays(value) !== null,
  },
  opensAt: clockOf('from, start', '1 morning'),
  // "Fecha" is a date in Spanish, and "closes" in Portuguese.
  closesAt: { ...clockOf('until', '1 morning'), guesses: 'end, date, departure' },
  reopensAt: clockOf('from 2, start 2, from afternoon, start afternoon'),
  closesAgainAt: clockOf('until 2, end 2, date 2, until afternoon, end afternoon, date afternoon'),
  weekdayHours: hoursOn('weekday, monday friday, monday until friday'),
  mondayHours: hoursOn('monday'),
  tuesdayHours: hoursOn('tuesday'),
  wednesdayHours: hoursOn('wednesday'),
  thursdayHours: hoursOn('thursday'),
  fridayHours: hoursOn('friday'),
  saturdayHours: hoursOn('saturday'),
  sundayHours: hoursOn('sunday'),
};

/** Columns of times come in pairs. So "De" opens beside "Até", and a second pair is the afternoon's. */
const settleClockColumns = ({ table, fields, words, assign }: Columns): void => {
  const closing = fields.indexOf('closesAt');
  const holdsTimes = (column: number): boolean => {
    const samples = table.columns[column]?.samples ?? [];
    return closing >= 0 && !fields[column] && samples.length > 0 && samples.every(isClock);
  };
  const repeats = (column: number): boolean =>
    holdsTimes(column) && words[column]?.join() === words[column - 2]?.join();
  if (holdsTimes(closing - 1)) assign(closing - 1, 'opensAt');
  if (repeats(closing + 1) && repeats(closing + 2)) {
    assign(closing + 1, 'reopensAt');
    assign(closing + 2, 'closesAgainAt');
  }
};

const defineSheet = (
  register: Register,
  { mainFields, signsOfData }: Pick<SheetKind, 'mainFields' | 'signsOfData'>,
  noMainColumn: string,
): SheetKind => {
  const fields = Object.values(REGISTER_COLUMNS[register]).flat();
  const titles: TitleReader<ImportField> = createTitleReader({
    synonyms: REGISTER_SYNONYMS,
    countInBrackets: [
      'delivery',
      'billing',
      'origin',
      'cubic',
      'weekday',
      ...Object.keys(DAY_SYNONYMS),
    ],
    fields: Object.fromEntries(
      fields.map(field => [field, FIELD_TITLES[field]]),
    ) as typeof FIELD_TITLES,
  });
  return {
    titles,
    fields,
    mainFields,
    signsOfData,
    layoutPrefix: `${register}:`,
    problems: { noRows: 'no_entries', noMainColumn },
    obstacleTo: (field, taken) =>
      PARTS_OF_ADDRESS.includes(field) && !taken.includes('addressText')
        ? 'column_not_imported'
        : undefined,
    assignFields: (table, chosen) =>
      fields.includes('addressText')
        ? assignSiteFields(titles, table, chosen, settleClockColumns)
        : assignFields(table.columns, titles.candidatesOf(table.columns), chosen),
  };
};

export const REGISTER_SHEETS: Record<Register, SheetKind> = {
  drivers: defineSheet(
    'drivers',
    {
      mainFields: ['licenceNumber', 'email', 'vehiclePlate', 'driverName'],
      signsOfData: ['licenceNumber', 'email', 'mobile', 'vehiclePlate', 'model'],
    },
    'no_driver_column',
  ),
  vehicles: defineSheet(
    'vehicles',
    { mainFields: ['vehiclePlate'], signsOfData: ['model', 'trackerId'] },
    'no_plate_column',
  ),
  sites: defineSheet(
    'sites',
    {
      mainFields: ['addressText', 'taxId', 'customerName', 'siteName'],
      signsOfData: ['taxId', 'customerName', 'siteName', 'phone', 'receivingHours'],
    },
    'no_address_column',
  ),
};
