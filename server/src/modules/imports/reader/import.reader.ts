import type { LayoutReport } from '@haulnote/contract/imports/import.schema';
import { groupRows, wholeFile, type Findings, type IncomingTrip } from '../../intake';
import { createAllowance } from './allowance';
import { createTableCollector, readWithFindings } from './collect-tables';
import { readXml, type XmlInvoice } from './nfe.reader';
import type { CommonReading, InputFile, MappedTable, ReadOptions } from './reader.interface';
import { readIncomingRows } from './rows.reader';
import { STOP_SHEET } from './stop-table';
import { unpack } from './unpack';

export interface Reading extends CommonReading {
  trips: IncomingTrip[];
}

const collectTables = async (
  files: readonly InputFile[],
  options: ReadOptions,
  findings: Findings,
): Promise<{ tables: MappedTable[]; layouts: LayoutReport[] }> => {
  const { leftOut = [] } = options;
  const spend = createAllowance();
  const { tables, layouts, addSheets } = createTableCollector(STOP_SHEET, options, spend, findings);
  const invoices: XmlInvoice[] = [];
  const refusals = new Map<string, string>();

  for await (const document of unpack(files, spend, findings)) {
    const { name } = document;
    if (document.kind !== 'xml') await addSheets(document);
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
export const readImport = (files: readonly InputFile[], options: ReadOptions): Promise<Reading> =>
  readWithFindings(options, { trips: [] }, async findings => {
    const { country } = options;
    const { tables, layouts } = await collectTables(files, options, findings);
    const trips = groupRows(readIncomingRows(tables, country, findings), country, findings);
    if (trips.length + findings.errors.length === 0)
      files.forEach(({ name }) => findings.error('no_rows', wholeFile(name)));
    return { trips, layouts };
  });
