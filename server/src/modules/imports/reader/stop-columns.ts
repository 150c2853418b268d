import {
  IMPORT_FIELDS,
  type ImportField,
  type Layout,
} from '@haulnote/contract/imports/import.schema';
import type { Fields } from './reader.interface';
import type { HeadedTable } from './sheets/table.interface';
import { isBlank } from './sheets/cell.rule';
import { assignFields, type Candidate, type TitleReader } from './sheets/titles';
import { STOP_TITLES } from './stop-titles';

/** A table's columns while their fields are being settled. */
export interface Columns {
  table: HeadedTable;
  fields: Fields;
  /** The words of each title. */
  words: string[][];
  /** Does nothing to a column that the operator chose for, or for a field that has its column. */
  assign(column: number, field: ImportField): void;
}

export const PARTS_OF_ADDRESS: ImportField[] = [
  'houseNumber',
  'addressExtra',
  'district',
  'city',
  'state',
  'postalCode',
  'municipalityCode',
];
const TAKES_NO_SURNAME = ['alias', 'company', 'legalname', 'location', 'stop', 'full'];
export const STREET =
  /^(r|rua|av|avda|avenida|al|alameda|estr|estrada|rod|rodovia|trav|travessa|pra[cç]a|calle|carrera|paseo|camino)[. ]|^\d+\w? .+ (st|street|rd|road|ave?|avenue|dr|drive|ln|lane|blvd|way)\b/i;

const sideOf = (words: readonly string[] = []): string | undefined =>
  ['billing', 'origin', 'shipper', 'delivery'].find(side => words.includes(side));

/** Where a sheet has several addresses, a plain "City" belongs to the nearest one on its left. */
const isOfAnotherAddress = (words: string[][], address: number, column: number): boolean => {
  if (sideOf(words[column])) return false;
  const isAddress = (title: string[], index: number): boolean =>
    index === address ||
    (['address', 'street'].some(word => title.includes(word)) &&
      !['email', 'number', '2', 'apartment'].some(word => title.includes(word)));
  const onLeft = words.slice(0, column).findLastIndex(isAddress);
  const owner = onLeft < 0 ? words.findIndex(isAddress) : onLeft;
  return sideOf(words[owner]) !== sideOf(words[address]);
};

/** A part of an address or of a name is read only with the column that it completes. */
const goesWith = (
  fields: Fields,
  words: string[][],
  { field, column }: Candidate<ImportField>,
): boolean => {
  const address = fields.indexOf('addressText');
  if (PARTS_OF_ADDRESS.includes(field))
    return address < 0 || !isOfAnotherAddress(words, address, column);
  return (
    field !== 'surname' ||
    !words[fields.indexOf('customerName')]?.some(word => TAKES_NO_SURNAME.includes(word))
  );
};

const findUnread = (
  { fields, words }: Columns,
  isWanted: (title: string, column: number) => boolean,
): number =>
  words.findIndex(
    (title, column) => !fields[column] && isWanted(title.toSorted().join(' '), column),
  );

/** Where no title names the address, it is the only column that holds streets. */
const findAddressByValues = ({ table, words, assign }: Columns): void => {
  const holdsStreets = table.columns.map(
    ({ samples }, column) =>
      (sideOf(words[column]) ?? 'delivery') === 'delivery' &&
      samples.filter(value => STREET.test(value) && /\d/.test(value)).length * 2 > samples.length,
  );
  const column = holdsStreets.indexOf(true);
  if (column === holdsStreets.lastIndexOf(true)) assign(column, 'addressText');
};

/** A bare "Number" is the house's when it follows the street, or when the invoice has its own. */
const settleBareNumber = (columns: Columns): void => {
  const { table, fields, words, assign } = columns;
  const address = fields.indexOf('addressText');
  const isBare = (title: string, column: number): boolean =>
    title === 'number' && !isOfAnotherAddress(words, address, column);
  if (table.columns[address]?.key !== 'addresstext') {
    if (/^(delivery |customer )?number$/.test(words[address + 1]?.toSorted().join(' ') ?? ''))
      assign(address + 1, 'houseNumber');
    if (fields.includes('invoiceNumber') || fields.includes('reference'))
      assign(
        findUnread(columns, (title, column) => column > address && isBare(title, column)),
        'houseNumber',
      );
  }
  const countsRows = (column: number): boolean =>
    table.columns[column]?.samples.every((value, index) => Number(value) === index + 1) ?? false;
  if (!fields.includes('reference'))
    assign(
      findUnread(
        columns,
        (title, column) => isBare(title, column) && (column > address || !countsRows(column)),
      ),
      'invoiceNumber',
    );
};

/** A bare "Code" is the trip's beside its vehicle or start. Otherwise it is as likely the customer's. */
const settleBareCode = (columns: Columns): void => {
  const { fields, words, assign } = columns;
  const isOfTrip = (column: number): boolean =>
    fields[column] === 'vehiclePlate' ||
    fields[column] === 'driver' ||
    (fields[column] === 'plannedStart' && words[column]?.join() !== 'date');
  assign(
    findUnread(
      columns,
      (title, column) => title === 'code' && (isOfTrip(column - 1) || isOfTrip(column + 1)),
    ),
    'tripCode',
  );
};

/** Beside an "End time", the "Start time" is the window's and not the trip's. */
const settleWindowStart = ({ fields, words, assign }: Columns): void => {
  if (!fields.includes('windowTo')) return;
  assign(
    words.findIndex(
      (title, column) =>
        title.includes('start') &&
        (fields[column] ?? 'plannedTime') === 'plannedTime' &&
        title.every(word => word === 'start' || word === 'time'),
    ),
    'windowFrom',
  );
};

/** Whether a column says different things on two rows of one invoice, one after the other. */
export const variesByItem = (
  { rows }: HeadedTable,
  fields: Fields,
  field: ImportField,
): boolean => {
  const column = fields.indexOf(field);
  const numbers = (['invoiceNumber', 'accessKey', 'reference'] as const).map(name =>
    fields.indexOf(name),
  );
  const naming = [
    ...numbers,
    ...(['series', 'shipperName', 'shipperTaxId', 'addressText'] as const).map(name =>
      fields.indexOf(name),
    ),
  ].filter(index => index >= 0);
  return (
    column >= 0 &&
    rows.some(({ cells }, index) => {
      const above = rows[index - 1]?.cells ?? [];
      return (
        cells[column] !== above[column] &&
        naming.every(at => cells[at] === above[at]) &&
        numbers.some(at => cells[at]) &&
        [cells, above].every(row => !isBlank(String(row[column] ?? '')))
      );
    })
  );
};

/** A plain "Total" is the item's beside a unit price, or when an invoice's rows differ in it. */
const settleItemValue = ({ table, fields, words, assign }: Columns): void => {
  const column = fields.indexOf('totalValue');
  const isPlain =
    words[column]?.every(word => word !== 'invoice' && word !== 'order') &&
    table.columns[column]?.title !== 'totalValue';
  if (!isPlain || !fields.includes('description')) return;
  const hasUnitPrice = words.some(
    (title, index) =>
      index !== column &&
      (title.includes('price') || (title.includes('unit') && title.includes('value'))),
  );
  if (hasUnitPrice || variesByItem(table, fields, 'totalValue')) assign(column, 'itemValue');
};

/** A sheet of sites has no invoices, so its bare "Number" after the street is the house's. */
const settleHouseNumber = (columns: Columns): void => {
  const address = columns.fields.indexOf('addressText');
  const isBare = (title: string, column: number): boolean =>
    title === 'number' && column > address && !isOfAnotherAddress(columns.words, address, column);
  columns.assign(findUnread(columns, isBare), 'houseNumber');
};

/** The field of each column: what was chosen for it, else what its title, values and neighbours say. */
const settleFields = (
  titles: TitleReader<ImportField>,
  table: HeadedTable,
  chosen: NonNullable<Layout['columns']>,
  steps: readonly ((columns: Columns) => void)[],
  certain: Candidate<ImportField>[] = [],
): Fields => {
  const words = table.columns.map(({ title }) => titles.wordsOf(title));
  const candidates = [...certain, ...titles.candidatesOf(table.columns)];
  const likeliest = assignFields(table.columns, candidates, chosen);
  const fields = assignFields(
    table.columns,
    candidates.filter(candidate => goesWith(likeliest, words, candidate)),
    chosen,
  );
  const assign: Columns['assign'] = (column, field) => {
    const key = table.columns[column]?.key;
    if (key && !Object.hasOwn(chosen, key) && !fields.includes(field)) fields[column] = field;
  };
  for (const settle of steps) settle({ table, fields, words, assign });
  return fields;
};

export const assignStopFields = (table: HeadedTable, chosen: Layout['columns'] = {}): Fields => {
  const byApiName = table.columns.flatMap(({ title }, column): Candidate<ImportField>[] =>
    IMPORT_FIELDS.filter(
      field => field === title && (/[A-Z]/.test(field) || field === 'remark'),
    ).map(field => ({ column, field, score: Infinity })),
  );
  const steps = [
    findAddressByValues,
    settleBareNumber,
    settleBareCode,
    settleWindowStart,
    settleItemValue,
  ];
  return settleFields(STOP_TITLES, table, chosen, steps, byApiName);
};

export const assignSiteFields = (
  titles: TitleReader<ImportField>,
  table: HeadedTable,
  chosen: Layout['columns'],
  settleMore: (columns: Columns) => void,
): Fields =>
  settleFields(titles, table, chosen ?? {}, [findAddressByValues, settleHouseNumber, settleMore]);
