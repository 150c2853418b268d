import { finished } from 'node:stream/promises';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import yauzl, { type Entry } from 'yauzl';
import { wholeFile, type Findings } from '../../intake';
import { LimitPassed, type Spend } from './allowance';
import type { InputFile } from './reader.interface';

export type Document =
  | { name: string; kind: 'xlsx'; bytes: Buffer }
  | { name: string; kind: 'csv' | 'xml'; text: string };

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'cp1252'];
const ZIP = /^504b0[35]/;
const OLD_OFFICE = 'd0cf11e0';
const TEXT_NAME = /(\.(csv|tsv|txt|xml)|(^|\/)[^./]*)$/i;
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.[^./]|~\$|thumbs\.db$|desktop\.ini$)/i;

const decode = (bytes: Buffer): string | null => {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length || 1,
  });
  return encoding && iconv.decode(bytes, encoding.replace('-SIG', ''));
};

/** The files in a zip, or null when it is a workbook. Either way it is measured before it is inflated. */
const unzip = async ({ name, bytes }: InputFile, spend: Spend): Promise<InputFile[] | null> => {
  const zip = await yauzl.fromBufferPromise(bytes);
  spend('files', zip.entryCount, name);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    spend('bytes', entry.uncompressedSize, name);
    entries.push(entry);
  }
  const isWorkbook = entries.some(({ fileName }) => fileName === 'xl/workbook.xml');
  const files: InputFile[] = [];
  for (const entry of entries) {
    // The stream fails as soon as an entry outgrows the size that it declared.
    const stream = await zip.openReadStreamPromise(entry);
    if (isWorkbook || CLUTTER.test(entry.fileName)) await finished(stream.resume());
    else
      files.push({
        name: `${name}/${entry.fileName}`,
        bytes: Buffer.concat(await stream.toArray()),
      });
  }
  return isWorkbook ? null : files;
};

/** The documents in these files and in their zips, one at a time. */
export async function* unpack(
  files: readonly InputFile[],
  spend: Spend,
  findings: Findings,
  isInZip = false,
): AsyncGenerator<Document> {
  for (const file of files) {
    const { name, bytes } = file;
    const signature = bytes.toString('hex', 0, 4);
    if (ZIP.test(signature)) {
      const inner = await unzip(file, spend).catch(error => {
        if (error instanceof LimitPassed) throw error;
        findings.error('damaged_file', wholeFile(name));
        return [];
      });
      if (inner) yield* unpack(inner, spend, findings, true);
      else yield { name, kind: 'xlsx', bytes };
      continue;
    }
    if (!isInZip) spend('bytes', bytes.length, name);
    const text = TEXT_NAME.test(name) ? decode(bytes) : undefined;
    if (typeof text === 'string') yield { name, kind: /^\s*</.test(text) ? 'xml' : 'csv', text };
    else if (signature === OLD_OFFICE) findings.error('old_workbook', wholeFile(name));
    else if (text === null) findings.error('damaged_file', wholeFile(name));
    else findings[isInZip ? 'warn' : 'error']('unknown_format', wholeFile(name));
  }
}
