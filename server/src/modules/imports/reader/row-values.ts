import { LIMITS } from '@haulnote/contract/core/limits';
import { cleanText, Money, Quantity } from '@haulnote/contract/core/value.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import Big from 'big.js';
import * as v from 'valibot';
import type { Findings, Origin } from '../../intake';
import { createConventionReader } from './conventions';
import type { MappedTable } from './reader.interface';
import { EXPONENT, isBlank, SHEET_ERROR } from './sheets/cell.rule';
import type { Cell, Row } from './sheets/table.interface';

/** One row's cells as values. Each is '' when its cell is empty or a filler, or was reported. */
export interface RowValues {
  origin: Origin;
  /** Whether the table has a column for the field. */
  has(field: ImportField): boolean;
  raw(field: ImportField): string;
  text(field: ImportField, maxLength?: number): string;
  /** Free text, which is cut short with a warning where other text is refused. */
  prose(field: ImportField): string;
  /** Digits that a spreadsheet may have taken for a number. */
  code(field: ImportField): string;
  moment(field: ImportField): string;
  decimal(field: keyof typeof DECIMALS): string;
  /** Whether the cell holds a value. If not, that is an error. */
  require(field: ImportField): boolean;
  error(problem: string, field: ImportField): '';
  warn(problem: string, field: ImportField): '';
}

const MONEY = { places: 2, schema: Money, problem: 'not_an_amount' };
const QUANTITY = { places: 4, schema: Quantity, problem: 'too_many_decimals:4' };
const DECIMALS = { totalValue: MONEY, itemValue: MONEY, quantity: QUANTITY, weightKg: QUANTITY };

// A spreadsheet keeps 15 digits, and writes zeros for the rest.
const ZERO_FILLED = /^[1-9]\d{16}0{20,}$/;

/** The values that it gives hold until it is called for the next row. */
export const createRowReader = (
  table: MappedTable,
  findings: Findings,
): ((row: Row) => RowValues) => {
  const { source, indexes } = table;
  const readMoment = createConventionReader('dateOrder', table, findings);
  const readNumber = createConventionReader('decimalMark', table, findings);
  const toldBlanks = new Set<string>();
  let current: Row;

  const cellOf = (field: ImportField): Cell => {
    const index = indexes.get(field);
    if (index === undefined) return '';
    // An amount merged down several rows counts once.
    const isCounted =
      current.mergedDown?.includes(index) &&
      ['totalValue', 'itemValue', 'weightKg', 'volumes'].includes(field);
    return isCounted ? '' : (current.cells[index] ?? '');
  };
  const raw: RowValues['raw'] = field => String(cellOf(field));
  const reportAs =
    (kind: 'error' | 'warn'): RowValues['error'] =>
    (problem, field) => {
      findings[kind](problem, values.origin, field, raw(field));
      return '';
    };
  const [error, warn] = [reportAs('error'), reportAs('warn')];

  const text: RowValues['text'] = (field, maxLength = LIMITS.shortText) => {
    const value = raw(field);
    if (value.length > maxLength) return error(`too_long:${maxLength}`, field);
    if (!value || !isBlank(value)) return value;
    const blank = `${field} ${value}`;
    if (!toldBlanks.has(blank))
      warn(SHEET_ERROR.test(value) ? 'sheet_error_as_empty' : 'filler', field);
    toldBlanks.add(blank);
    return '';
  };

  const values: RowValues = {
    origin: { source, row: null },
    raw,
    text,
    error,
    warn,
    has: field => indexes.has(field),
    require: field => {
      if (!isBlank(raw(field))) return true;
      error(SHEET_ERROR.test(raw(field)) ? 'sheet_error' : 'required', field);
      return false;
    },
    prose: field => {
      const value = text(field, Infinity);
      if (value.length <= LIMITS.freeText) return value;
      warn(`cut_short:${LIMITS.freeText}`, field);
      return cleanText(value.slice(0, LIMITS.freeText));
    },
    moment: field => readMoment(text(field), values.origin, field),
    code: field => {
      const value = text(field);
      if (!value) return '';
      const isRounded = EXPONENT.test(value) || ZERO_FILLED.test(value);
      return isRounded ? error('rounded_by_sheet', field) : value.replace(/^(\d+)[.,]00?$/, '$1');
    },
    decimal: field => {
      const { places, schema, problem } = DECIMALS[field];
      const cell = cellOf(field);
      const written = Number.isFinite(cell) ? cell : readNumber(text(field), values.origin, field);
      if (written === '') return '';
      // A formula's result, and a weight, may have any number of decimals.
      const isComputed =
        typeof written === 'number' || field === 'weightKg' || /\.\d{9}/.test(written);
      const value = isComputed ? Big(written).round(places).toFixed() : written;
      return v.is(schema, value) ? value : error(problem, field);
    },
  };
  return row => {
    current = row;
    values.origin = { source, row: row.row };
    return values;
  };
};
