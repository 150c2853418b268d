import { LIMITS } from '@haulnote/contract/core/limits';
import { Money, Quantity } from '@haulnote/contract/core/value.schema';
import type { ImportField } from '@haulnote/contract/imports/import.schema';
import Big from 'big.js';
import * as v from 'valibot';
import type { Findings, Origin } from '../../intake';
import { EXPONENT } from './cell.rule';
import { createConventionReader } from './conventions';
import type { MappedTable, Row } from './reader.interface';

/** One row's cells as values. Each is '' when its cell is empty, or was reported as an error. */
export interface RowValues {
  origin: Origin;
  raw(field: ImportField): string;
  text(field: ImportField, maxLength?: number): string;
  /** Digits that a spreadsheet may have taken for a number. */
  code(field: ImportField): string;
  moment(field: ImportField): string;
  decimal(field: keyof typeof DECIMALS): string;
  require(field: ImportField): void;
  error(problem: string, field: ImportField): '';
  warn(problem: string, field: ImportField): void;
}

const DECIMALS = {
  totalValue: { places: 2, schema: Money, problem: 'not_an_amount' },
  quantity: { places: 4, schema: Quantity, problem: 'too_many_decimals:4' },
};

const SHEET_ERROR = /^#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?]|#+)$/u;

// A spreadsheet keeps 15 digits, and writes zeros for the rest.
const ZERO_FILLED = /^[1-9]\d{16}0{20,}$/;

export const createRowReader = (
  table: MappedTable,
  findings: Findings,
): ((row: Row) => RowValues) => {
  const { source, indexes } = table;
  const readMoment = createConventionReader('dateOrder', table, findings);
  const readNumber = createConventionReader('decimalMark', table, findings);

  return ({ row, cells }) => {
    const origin = { source, row };
    const cellOf = (field: ImportField) => {
      const index = indexes[field];
      return index === undefined ? '' : (cells[index] ?? '');
    };
    const raw: RowValues['raw'] = field => String(cellOf(field));
    const error: RowValues['error'] = (problem, field) => {
      findings.error(problem, origin, field, raw(field));
      return '';
    };
    const text: RowValues['text'] = (field, maxLength = LIMITS.shortText) => {
      const value = raw(field);
      if (value.length > maxLength) return error(`too_long:${maxLength}`, field);
      return SHEET_ERROR.test(value) ? error('sheet_error', field) : value;
    };
    return {
      origin,
      raw,
      text,
      error,
      warn: (problem, field) => findings.warn(problem, origin, field, raw(field)),
      require: field => raw(field) || error('required', field),
      moment: field => readMoment(text(field), origin, field),
      code: field => {
        const value = text(field);
        const isRounded = EXPONENT.test(value) || ZERO_FILLED.test(value);
        return isRounded ? error('rounded_by_sheet', field) : value.replace(/^(\d+)[.,]00?$/, '$1');
      },
      decimal: field => {
        const { places, schema, problem } = DECIMALS[field];
        const cell = cellOf(field);
        const value = Number.isFinite(cell)
          ? Big(cell).round(places).toFixed()
          : readNumber(text(field), origin, field);
        return !value || v.is(schema, value) ? value : error(problem, field);
      },
    };
  };
};
