import type { Finding, LayoutReport } from '@haulnote/contract/imports/import.schema';
import { createFindings, wholeFile, type Findings } from '../../intake';
import { LimitPassed, type Spend } from './allowance';
import { describeLayout, mainFieldOf, mapTable } from './map-table';
import type { CommonReading, MappedTable, ReadOptions, SheetKind } from './reader.interface';
import { readCsv } from './sheets/csv.reader';
import { findHeader } from './sheets/header';
import { readXlsx } from './sheets/xlsx.reader';
import type { Document } from './unpack';

interface TableCollector {
  tables: MappedTable[];
  /** By their ids. Tables with the same titles share one. */
  layouts: Map<string, LayoutReport>;
  addSheets(document: Document): Promise<void>;
}

export const createTableCollector = (
  kind: SheetKind,
  { layoutOf = () => ({}), leftOut = [] }: ReadOptions,
  spend: Spend,
  findings: Findings,
): TableCollector => {
  const tables: MappedTable[] = [];
  const layouts = new Map<string, LayoutReport>();

  const addSheets = async (document: Document): Promise<void> => {
    const sheets =
      document.kind === 'xlsx'
        ? await readXlsx(document.name, document.parts, spend, findings)
        : [readCsv(document.name, document.text, kind.titles, findings)];
    const headed = sheets
      .filter(({ file }) => !leftOut.includes(file))
      .map(sheet => {
        const table = findHeader(sheet, kind.titles);
        table.layoutId = kind.layoutPrefix + table.layoutId;
        spend('rows', table.rows.length, table.file);
        const layout =
          layouts.get(table.layoutId) ?? describeLayout(kind, table, layoutOf(table.layoutId));
        return { table, layout, hasData: Boolean(mainFieldOf(kind, layout)) };
      });
    for (const { table, layout, hasData } of headed) {
      // Beside its data, a workbook may have sheets of notes and totals.
      const isAside = headed.some(other => other.table !== table && other.hasData);
      if (table.rows.length === 0 || (isAside && !hasData)) {
        findings[isAside ? 'warn' : 'error'](kind.problems.noRows, wholeFile(table.file));
        continue;
      }
      const shared = layouts.get(layout.id) ?? layout;
      layouts.set(layout.id, shared);
      const mapped = mapTable(kind, table, shared, findings);
      if (mapped) tables.push(mapped);
    }
  };
  return { tables, layouts, addSheets };
};

/** What `read` gives, with what it found in the files that count. Past a limit it is `nothing`. */
export const readWithFindings = async <Read extends Pick<CommonReading, 'layouts'>>(
  options: ReadOptions,
  nothing: NoInfer<Omit<Read, 'layouts'>>,
  read: (findings: Findings) => Promise<Read>,
): Promise<Omit<Read, 'layouts'> & CommonReading> => {
  const leftOut = new Set(options.leftOut);
  const findings = createFindings();
  const counts = ({ file }: Finding): boolean => !leftOut.has(file);
  try {
    return {
      ...(await read(findings)),
      errors: findings.errors.filter(counts),
      warnings: findings.warnings.filter(counts),
    };
  } catch (error) {
    if (!(error instanceof LimitPassed)) throw error;
    const { message: problem, file } = error;
    const passed = { problem, file, row: null, column: null, value: null };
    return { ...nothing, layouts: [], errors: [passed], warnings: [] };
  }
};
