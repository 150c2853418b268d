import type { Finding, Layout, LayoutReport } from '@haulnote/contract/imports/import.schema';
import {
  createFindings,
  groupRows,
  wholeFile,
  type Findings,
  type IncomingTrip,
} from '../../intake';
import { createAllowance, LimitPassed } from './allowance';
import { readXml, type XmlInvoice } from './nfe.reader';
import type { InputFile, MappedTable } from './reader.interface';
import { readIncomingRows } from './rows.reader';
import { readCsv } from './sheets/csv.reader';
import { findHeader } from './sheets/header';
import type { Table } from './sheets/table.interface';
import { readXlsx } from './sheets/xlsx.reader';
import { describeLayout, mapTable } from './stop-table';
import { STOP_TITLES } from './stop-titles';
import { unpack } from './unpack';

export interface ReadOptions {
  /** Where the carrier works, which tells what looks wrong in coordinates and tax ids. */
  country: string;
  layoutOf?(layoutId: string): Layout;
  leftOut?: readonly string[];
}

export interface Reading {
  trips: IncomingTrip[];
  layouts: LayoutReport[];
  errors: Finding[];
  warnings: Finding[];
}

const collectTables = async (
  files: readonly InputFile[],
  { layoutOf = () => ({}), leftOut = [] }: ReadOptions,
  findings: Findings,
): Promise<{ tables: MappedTable[]; layouts: LayoutReport[] }> => {
  const spend = createAllowance();
  const tables: MappedTable[] = [];
  const layouts = new Map<string, LayoutReport>();
  const invoices: XmlInvoice[] = [];
  const refusals = new Map<string, string>();

  const addSheets = (sheets: readonly Table[]): void => {
    const headed = sheets
      .filter(({ file }) => !leftOut.includes(file))
      .map(sheet => {
        const table = findHeader(sheet, STOP_TITLES);
        spend('rows', table.rows.length, table.file);
        const layout =
          layouts.get(table.layoutId) ?? describeLayout(table, layoutOf(table.layoutId));
        return {
          table,
          layout,
          hasStops: layout.columns.some(({ field }) => field === 'addressText'),
        };
      });
    for (const { table, layout, hasStops } of headed) {
      // Beside its stops, a workbook may have sheets of notes and totals.
      const isAside = headed.some(other => other.table !== table && other.hasStops);
      if (table.rows.length === 0 || (isAside && !hasStops)) {
        findings[isAside ? 'warn' : 'error']('no_rows', wholeFile(table.file));
        continue;
      }
      const shared = layouts.get(layout.id) ?? layout;
      layouts.set(layout.id, shared);
      const mapped = mapTable(table, shared, findings);
      if (mapped) tables.push(mapped);
    }
  };

  for await (const document of unpack(files, spend, findings)) {
    const { name } = document;
    if (document.kind === 'xlsx') addSheets(await readXlsx(name, document.parts, spend, findings));
    else if (document.kind === 'csv')
      addSheets([readCsv(name, document.text, STOP_TITLES, findings)]);
    else {
      const xml = readXml(name, document.text, findings);
      spend('invoices', xml.invoices.length, name);
      // Leaving a cancellation out does not undo it.
      xml.refusals.forEach(([accessKey, problem]) => refusals.set(accessKey, problem));
      if (!leftOut.includes(name)) invoices.push(...xml.invoices);
    }
  }
  // After the tables, so that a spreadsheet can place invoices whose XML gives their items.
  for (const { accessKey, number, origin, unusualKind, table } of invoices) {
    const refusal = refusals.get(accessKey);
    if (refusal) findings.error(refusal, origin, 'invoiceNumber', number);
    else tables.push(table);
    if (!refusal && unusualKind) findings.warn(unusualKind, origin, 'invoiceNumber', number);
  }
  return { tables, layouts: [...layouts.values()] };
};

/** Reads CSV, XLSX and NF-e XML files, and zips of them, into trips. It needs no database. */
export const readImport = async (
  files: readonly InputFile[],
  options: ReadOptions,
): Promise<Reading> => {
  const { country } = options;
  const leftOut = new Set(options.leftOut);
  const findings = createFindings();
  const counts = ({ file }: Finding): boolean => !leftOut.has(file);
  try {
    const { tables, layouts } = await collectTables(files, options, findings);
    const trips = groupRows(readIncomingRows(tables, country, findings), country, findings);
    if (trips.length + findings.errors.length === 0)
      files.forEach(({ name }) => findings.error('no_rows', wholeFile(name)));
    return {
      trips,
      layouts,
      errors: findings.errors.filter(counts),
      warnings: findings.warnings.filter(counts),
    };
  } catch (error) {
    if (!(error instanceof LimitPassed)) throw error;
    const passed = {
      problem: error.message,
      file: error.file,
      row: null,
      column: null,
      value: null,
    };
    return { trips: [], layouts: [], errors: [passed], warnings: [] };
  }
};
