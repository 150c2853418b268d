import { posix } from 'node:path';
import { text } from 'node:stream/consumers';
import { wholeFile, type Findings } from '../../../intake';
import { LimitPassed, type Spend } from '../allowance';
import { childrenOf, findAll, parseXml, type XmlElement } from '../xml';
import { cleanCell } from './cell.rule';
import type { Table, WorkbookParts } from './table.interface';
import { isOn, readSharedStrings, readWorksheet, type WorkbookContext } from './worksheet.reader';

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONS_PATH = 'xl/_rels/workbook.xml.rels';
const WITH_ATTRIBUTES = ['sheet', 'workbookPr', 'Relationship', 'numFmt', 'xf'];
const DAYS_FROM_1900_TO_1904 = 1462;
const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const FORMAT_LITERALS = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;

const dateStylesOf = (styles: XmlElement): boolean[] => {
  const codes = new Map(
    findAll(styles, 'numFmt', 'dxfs').map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return childrenOf(findAll(styles, 'cellXfs')[0], 'xf').map(
    ({ attributes: { numFmtId = '' } }) => {
      const code = codes.get(numFmtId);
      return code
        ? /[dmyh]/i.test(code.replace(FORMAT_LITERALS, ''))
        : BUILT_IN_DATE_FORMAT.test(numFmtId);
    },
  );
};

const readSheets = async (
  file: string,
  parts: WorkbookParts,
  spend: Spend,
  findings: Findings,
): Promise<Table[]> => {
  const open = (
    path: string | undefined,
    measure: 'bytes' | 'sheetBytes',
  ): Promise<AsyncIterable<string>> => {
    const part = parts.get(path ?? '');
    if (!part) throw new Error(`The workbook lacks ${path}`);
    spend(measure, part.size, file);
    return part.open();
  };
  const readPart = async (path: string): Promise<XmlElement> =>
    parseXml(await text(await open(path, 'bytes')), WITH_ATTRIBUTES);

  const workbook = await readPart(WORKBOOK_PATH);
  const relations = findAll(await readPart(RELATIONS_PATH), 'Relationship')
    .map(({ attributes: { Id, Type = '', Target = '' } }) => ({
      id: Id,
      kind: posix.basename(Type),
      path: posix.resolve('/xl', Target).slice(1),
    }))
    .filter(({ path }) => parts.has(path));
  const [strings, styles] = ['sharedStrings', 'styles'].map(wanted =>
    relations.find(({ kind }) => kind === wanted),
  );
  const context: WorkbookContext = {
    file,
    spend,
    strings: strings ? await readSharedStrings(await open(strings.path, 'bytes')) : [],
    dateStyles: styles ? dateStylesOf(await readPart(styles.path)) : [],
    dayOffset: isOn(findAll(workbook, 'workbookPr')[0]?.attributes.date1904)
      ? DAYS_FROM_1900_TO_1904
      : 0,
  };

  const tables: Table[] = [];
  for (const { attributes } of findAll(workbook, 'sheet')) {
    const name = `${file}/${cleanCell(attributes.name ?? '')}`;
    if (/hidden/i.test(attributes.state ?? '')) {
      findings.warn('hidden_sheet', wholeFile(name));
      continue;
    }
    const path = relations.find(({ id }) => id === attributes.id)?.path;
    const { rows, hiddenRows } = await readWorksheet(await open(path, 'sheetBytes'), context);
    if (hiddenRows[0])
      findings.warn(`hidden_rows:${hiddenRows.length}`, wholeFile(name, hiddenRows[0].row));
    if (rows.length > 0) tables.push({ file: name, rows, canShift: false });
  }
  return tables.length > 1 ? tables : [{ file, rows: tables[0]?.rows ?? [], canShift: false }];
};

/** Every sheet that shows anything, as a person sees it. */
export const readXlsx = (
  file: string,
  parts: WorkbookParts,
  spend: Spend,
  findings: Findings,
): Promise<Table[]> =>
  readSheets(file, parts, spend, findings).catch(error => {
    if (error instanceof LimitPassed) throw error;
    findings.error('damaged_file', wholeFile(file));
    return [];
  });
