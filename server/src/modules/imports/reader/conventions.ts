import { LIMITS } from '@haulnote/contract/core/limits';
import {
  CONVENTIONS,
  type Convention,
  type ImportField,
} from '@haulnote/contract/imports/import.schema';
import type { Findings, Origin } from '../../intake';
import { readMoment, readNumber } from './sheets/cell.rule';
import type { MappedTable } from './reader.interface';

interface Rule {
  fields: ImportField[];
  read(text: string, way: string): string | null;
  noun: string;
}

const RULES: Record<Convention, Rule> = {
  dateOrder: {
    fields: ['plannedStart', 'issuedAt', 'windowFrom', 'windowTo'],
    read: readMoment as Rule['read'],
    noun: 'date',
  },
  decimalMark: {
    fields: ['totalValue', 'itemValue', 'quantity', 'weightKg'],
    read: readNumber as Rule['read'],
    noun: 'number',
  },
};

/** Gives '' after reporting why a value cannot be read. */
export type ReadEitherWay = (text: string, origin: Origin, field: ImportField) => string;

/**
 * Reads a table's dates or numbers. A value that reads both ways (01/02/2027, 1.250) follows the
 * ones that read only one way, first in its own column, and failing those the operator's answer.
 */
export const createConventionReader = (
  convention: Convention,
  { rows, indexes, layout }: MappedTable,
  findings: Findings,
): ReadEitherWay => {
  const { fields, read, noun } = RULES[convention];
  const ways: readonly string[] = CONVENTIONS[convention];
  const known = new Map<string, (string | null)[]>();
  const readingsOf = (text: string): (string | null)[] => {
    const readings = known.get(text) ?? ways.map(way => read(text, way));
    known.set(text, readings);
    return readings;
  };

  const evidence = new Map(
    fields.flatMap(field => {
      const index = indexes.get(field);
      return index === undefined ? [] : [[field, new Set(rows.map(({ cells }) => cells[index]))]];
    }),
  );
  const provenIn = (columns: readonly ImportField[]): string | undefined => {
    const proven = new Set<string | undefined>();
    for (const field of columns) {
      for (const cell of evidence.get(field) ?? []) {
        const [first, second] =
          typeof cell === 'string' && cell.length <= LIMITS.shortText ? readingsOf(cell) : [];
        if (!first !== !second) proven.add(ways[first ? 0 : 1]);
      }
    }
    return proven.size === 1 ? [...proven][0] : undefined;
  };

  const settled = new Map<ImportField, string | undefined>();
  const settle = (text: string, origin: Origin, field: ImportField): string | undefined => {
    const proven = provenIn([field]) ?? provenIn(fields);
    if (proven) return proven;
    if (!layout.questions.includes(convention)) layout.questions.push(convention);
    if (!layout[convention]) findings.error(`ambiguous_${noun}`, origin, field, text);
    return layout[convention];
  };

  return (text, origin, field) => {
    if (!text) return '';
    const readings = readingsOf(text);
    const [first, second] = readings;
    if (!first && !second) {
      if (field === 'weightKg') findings.warn('value_left_out', origin, field, text);
      else findings.error(`not_a_${noun}`, origin, field, text);
    }
    if (!first || !second || first === second) return first ?? second ?? '';
    if (!settled.has(field)) settled.set(field, settle(text, origin, field));
    return readings[ways.indexOf(settled.get(field) ?? '')] ?? '';
  };
};
