import { LIMITS } from '@haulnote/contract/core/limits';
import type { Register } from '@haulnote/contract/imports/register.schema';
import { wholeFile, type Findings } from '../../../intake';
import { createAllowance } from '../../reader/allowance';
import { createTableCollector, readWithFindings } from '../../reader/collect-tables';
import type {
  CommonReading,
  InputFile,
  MappedTable,
  ReadOptions,
} from '../../reader/reader.interface';
import { createRowReader, type RowValues } from '../../reader/row-values';
import type { Row } from '../../reader/sheets/table.interface';
import { unpack } from '../../reader/unpack';
import type { Entries } from '../register.interface';
import { isEmpty, only } from '../values.rule';
import { readDriver, readVehicle } from './fleet.reader';
import { REGISTER_SHEETS } from './register-sheets';
import { readSite } from './site.reader';
import { isOutOfUse } from './status.rule';

export type RegisterReading = Entries & CommonReading;

/** Words alone on their row, such as "Filial Niterói" or "Atualizado em 05/01", whichever column they stand in. */
const headingIn = ({ cells }: Row, { indexes }: MappedTable): string | undefined => {
  const [text = '', ...others] = cells.map(String).filter(Boolean);
  return indexes.size > 1 && others.length === 0 && /\p{L}{4}|^\D*$/u.test(text) ? text : undefined;
};

function* rowsInUse(tables: readonly MappedTable[], findings: Findings): Generator<RowValues> {
  for (const table of tables) {
    const valuesIn = createRowReader(table, findings);
    for (const cells of table.rows) {
      const row = valuesIn(cells);
      const heading = headingIn(cells, table);
      if (heading) findings.warn('not_a_stop', row.origin, undefined, heading);
      else if (isOutOfUse(row.text('status'))) row.warn('row_out_of_use', 'status');
      else yield row;
    }
  }
}

const addFleetRow = ({ drivers, vehicles }: Entries, row: RowValues, country: string): void => {
  const { origin } = row;
  const [driver, vehicle] = [readDriver(row, country), readVehicle(row)];
  if (!isEmpty(vehicle)) vehicles.push({ origin, values: vehicle });
  if (!isEmpty(driver))
    drivers.push({ origin, values: { ...driver, ...only(vehicle, ['vehiclePlate']) } });
};

/** Reads CSV and XLSX files into drivers, vehicles or sites. It needs no database. */
export const readRegister = async (
  register: Register,
  files: readonly InputFile[],
  options: ReadOptions,
): Promise<RegisterReading> => {
  const noEntries = (): Entries => ({ drivers: [], vehicles: [], sites: [] });
  const reading = await readWithFindings(options, noEntries(), async findings => {
    const spend = createAllowance(LIMITS.registerRows);
    const { tables, layouts, addSheets } = createTableCollector(
      REGISTER_SHEETS[register],
      options,
      spend,
      findings,
    );
    for await (const document of unpack(files, spend, findings)) {
      if (document.kind === 'xml') findings.error('unknown_format', wholeFile(document.name));
      else await addSheets(document);
    }

    const entries = noEntries();
    for (const row of rowsInUse(tables, findings)) {
      if (register === 'sites') entries.sites.push(readSite(row, options.country));
      else addFleetRow(entries, row, options.country);
    }
    if (Object.values(entries).flat().length + findings.errors.length === 0)
      files.forEach(({ name }) => findings.error('no_entries', wholeFile(name)));
    return { ...entries, layouts: [...layouts.values()] };
  });

  // The words for these name the formats and limits of trips.
  const ownProblems: Record<string, string> = {
    too_many_rows: 'too_many_entries',
    unknown_format: 'not_a_sheet',
  };
  for (const finding of [...reading.errors, ...reading.warnings])
    finding.problem = ownProblems[finding.problem] ?? finding.problem;
  return reading;
};
