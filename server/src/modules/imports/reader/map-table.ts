import { cleanText } from '@haulnote/contract/core/value.schema';
import type { ImportField, Layout, LayoutReport } from '@haulnote/contract/imports/import.schema';
import type { Findings, Source } from '../../intake';
import type { Fields, MappedTable, SheetKind } from './reader.interface';
import { isBlank } from './sheets/cell.rule';
import { letterOf } from './sheets/header';
import type { HeadedTable, Row } from './sheets/table.interface';

const SAMPLE_LENGTH = 80;
const TOTAL = '((sub|grand)[ -]?)?tota(l|ls|is|les)|sum|soma|suma';
const ONLY_TOTAL = new RegExp(`^(${TOTAL})( geral| general| (d[aeo]l?|of|for) .*)?:?$`, 'i');
const WITH_TOTAL = new RegExp(`^(${TOTAL})\\b|\\b(${TOTAL}):?$`, 'i');

const shorten = (text = ''): string => cleanText(text.slice(0, SAMPLE_LENGTH));

export const describeLayout = (
  kind: SheetKind,
  table: HeadedTable,
  { columns, dateOrder, decimalMark }: Layout,
): LayoutReport => {
  const fields = kind.assignFields(table, columns);
  return {
    id: table.layoutId,
    file: table.file,
    dateOrder,
    decimalMark,
    questions: [],
    columns: table.columns.map(({ key, title, samples }, index) => ({
      key,
      field: fields[index] ?? null,
      title: shorten(title) || letterOf(index),
      sample: shorten(samples[0]),
      isLeftOut: false,
    })),
  };
};

export const mainFieldOf = (kind: SheetKind, { columns }: LayoutReport): ImportField | undefined =>
  kind.mainFields.find(main => columns.some(({ field }) => field === main));

/** The field that each column is read as. A filled column without one is named, and marked in the layout. */
const takeColumns = (
  kind: SheetKind,
  table: HeadedTable,
  layout: LayoutReport,
  findings: Findings,
): Fields => {
  const reports = table.columns.map(({ key }) => layout.columns.find(column => column.key === key));
  const fields = reports.map(report => report?.field ?? null);
  return table.columns.map(({ samples }, index) => {
    const [report, field] = [reports[index], fields[index]];
    const problem =
      field && kind.fields.includes(field)
        ? kind.obstacleTo?.(field, fields)
        : 'column_not_imported';
    if (!problem) return field ?? null;
    if (samples.length === 0) return null;
    if (report) report.isLeftOut = true;
    const column = report?.title ?? letterOf(index);
    findings.warnings.push({
      problem,
      file: table.file,
      row: table.header.row,
      column,
      value: shorten(samples[0]),
    });
    return null;
  });
};

/** Tells data from repeated titles, totals, headings and what formulas leave below the last row. */
const createDataFilter = (
  kind: SheetKind,
  { header, canShift }: HeadedTable,
  fields: Fields,
  source: Source,
  findings: Findings,
): ((row: Row) => boolean) => {
  const columnsOf = (wanted: readonly ImportField[]): number[] =>
    wanted.map(field => fields.indexOf(field)).filter(column => column >= 0);
  const [mainColumn = 0] = columnsOf(kind.mainFields);
  const signColumns = columnsOf(kind.signsOfData);

  const isMeantAsData = ({ row, cells, isHeading }: Row): boolean => {
    const texts = cells.map(String);
    if (texts.some(text => ONLY_TOTAL.test(text))) return false;
    const signs = signColumns.map(column => texts[column] ?? '');
    if (!isHeading && signs.some(text => !isBlank(text) && text !== '0' && !WITH_TOTAL.test(text)))
      return true;
    findings.warn('not_a_stop', { source, row }, undefined, texts.find(Boolean));
    return false;
  };

  return line => {
    const { row, cells, isHeading } = line;
    const main = String(cells[mainColumn] ?? '');
    if (main && main === header.cells[mainColumn]) return false;
    const hasMain = !isHeading && !isBlank(main) && main !== '0' && !ONLY_TOTAL.test(main);
    if (!hasMain && !isMeantAsData(line)) return false;
    const overflow = canShift ? cells.slice(header.cells.length).filter(Boolean) : [];
    if (overflow.length > 0)
      findings.error('extra_cells', { source, row }, undefined, overflow.join());
    return overflow.length === 0;
  };
};

/** A table's rows by their fields. Null when no column holds a main field. */
export const mapTable = (
  kind: SheetKind,
  table: HeadedTable,
  layout: LayoutReport,
  findings: Findings,
): MappedTable | null => {
  const source: Source = { file: table.file, columns: {} };
  const atHeader = { source, row: table.header.row };
  if (!mainFieldOf(kind, layout)) {
    findings.error(kind.problems.noMainColumn, atHeader);
    return null;
  }
  const fields = takeColumns(kind, table, layout, findings);
  const indexes: MappedTable['indexes'] = new Map();
  fields.forEach((field, index) => {
    if (!field) return;
    indexes.set(field, index);
    source.columns[field] = shorten(table.columns[index]?.title) || letterOf(index);
  });
  source.amountsByItem = kind.amountsByItem?.(table, fields);
  const lack = kind.lackIn?.(fields);
  if (lack) findings.warn(lack, atHeader);
  return {
    source,
    indexes,
    layout,
    rows: table.rows.filter(createDataFilter(kind, table, fields, source, findings)),
  };
};
