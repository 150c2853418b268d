import { createReadStream } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@haulnote/contract/core/limits';
import { IMPORT_FIELDS, Layout, type Finding } from '@haulnote/contract/imports/import.schema';
import * as v from 'valibot';
import { runCommand, SetupError } from './core/setup-error';
import { readImport } from './modules/imports/reader/import.reader';
import type { InputFile } from './modules/imports/reader/reader.interface';
import { columnKeyOf } from './modules/imports/reader/sheets/header';
import { explainProblem } from './modules/intake/findings';

const FLAGS: Record<string, string> = {
  ambiguous_date: '--dates day-first|month-first',
  ambiguous_number: '--decimal point|comma',
  no_address_column: '--column TITLE=addressText',
  column_not_imported: '--column TITLE=FIELD to read it',
  no_invoice_column: '--column TITLE=invoiceNumber',
};

const BOOKKEEPING = ['origin', 'key', 'isValueMissing', 'isFree'];

const USAGE = `Usage: npm run -s import:check -- [OPTION]... FILE...
Prints as JSON what an import would read from CSV, XLSX, NF-e XML and zip files.

  --dates day-first|month-first  how to read 01/02/2027 when the file does not show it
  --decimal point|comma          how to read 1.250 when the file does not show it
  --column TITLE=FIELD           what a column holds; TITLE= passes it over
  --country CODE                 where the carrier works (BR)

Fields: ${IMPORT_FIELDS.join(', ')}`;

const readArguments = (): { paths: string[]; country: string; layout: Layout } => {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        dates: { type: 'string' },
        decimal: { type: 'string' },
        column: { type: 'string', multiple: true, default: [] },
        country: { type: 'string', default: 'BR' },
      },
    });
    const columns = values.column.map(pair => {
      const [title = '', field] = pair.split(/[=](?=\w*$)/);
      return [columnKeyOf(title), field === '' ? null : field];
    });
    const layout = v.parse(Layout, {
      columns: Object.fromEntries(columns),
      dateOrder: values.dates,
      decimalMark: values.decimal,
    });
    if (positionals.length === 0) throw new Error('Name at least one file.');
    return { paths: positionals, country: values.country.toUpperCase(), layout };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
};

// One byte past the limit is enough for the reader to refuse a file.
const load = async (path: string): Promise<InputFile> => {
  // npm runs a script from the project's root, wherever it was called.
  const chunks = await createReadStream(resolve(process.env.INIT_CWD ?? '', path), {
    end: LIMITS.importBytes,
  })
    .toArray()
    .catch(error => {
      throw new SetupError(`Cannot read ${path} (${error.code}).`);
    });
  return { name: basename(path), bytes: Buffer.concat(chunks) };
};

const explain = ({ problem, ...place }: Finding): object => {
  const { code, message } = explainProblem(problem);
  return { ...place, code, message: FLAGS[code] ? `${message} Pass ${FLAGS[code]}.` : message };
};

function asPrinted(this: { isValueMissing?: boolean }, name: string, value: unknown): unknown {
  if (BOOKKEEPING.includes(name)) return undefined;
  return name === 'totalValue' && this.isValueMissing ? null : value;
}

await runCommand(async () => {
  const { paths, country, layout } = readArguments();
  const files: InputFile[] = [];
  for (const path of paths) files.push(await load(path));
  const { trips, errors, warnings } = await readImport(files, { country, layoutOf: () => layout });
  const report = { trips, errors: errors.map(explain), warnings: warnings.map(explain) };
  console.log(JSON.stringify(report, asPrinted, 2));
  process.exitCode = errors.length > 0 ? 1 : 0;
});
