import { isUtf8 } from 'node:buffer';
import type { Readable } from 'node:stream';
import { constants, inflateRawSync } from 'node:zlib';
import { ensureString } from 'ensure-string';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import yauzl, { type Entry } from 'yauzl';
import { wholeFile, type Findings } from '../../intake';
import { LimitPassed, type Spend } from './allowance';
import type { InputFile } from './reader.interface';
import type { WorkbookParts } from './sheets/table.interface';
import { WORKBOOK_PATH } from './sheets/xlsx.reader';

export type Document =
  | { name: string; kind: 'xlsx'; parts: WorkbookParts }
  | { name: string; kind: 'csv' | 'xml'; text: string };

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'cp1252'];
const ZIP = /^504b0[35]/;
const STORED = 0;
const OLD_OFFICE = 'd0cf11e0';
const TEXT_NAME = /(\.(csv|tsv|txt|xml)|(^|\/)[^./]*)$/i;
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.[^./]|~\$|thumbs\.db$|desktop\.ini$)/i;

const decode = ({ name, bytes }: InputFile): string | null => {
  // chardet also guesses each file's language, which takes longer than reading an invoice.
  if (/\.xml$/i.test(name)) return ensureString(bytes);
  // Valid UTF-8 needs no guessing, unless its zeros say that it is UTF-16.
  if (isUtf8(bytes) && !bytes.includes(0)) return new TextDecoder().decode(bytes);
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length || 1,
  });
  return encoding && iconv.decode(bytes, encoding.replace('-SIG', ''));
};

/** At once, since a stream for each of 5,000 small files costs more than inflating them. */
const inflate = (entry: Entry, from: Buffer): Buffer => {
  const { compressedSize, compressionMethod, uncompressedSize } = entry;
  const packed = from.subarray(0, compressedSize);
  const chunkSize = uncompressedSize + constants.Z_MIN_CHUNK;
  const bytes =
    compressionMethod === STORED
      ? packed
      : inflateRawSync(packed, { chunkSize, maxOutputLength: chunkSize });
  if (entry.isEncrypted() || bytes.length !== uncompressedSize)
    throw new Error(`Cannot unpack ${entry.fileName}`);
  return bytes;
};

/** The files in a zip, measured before they are inflated, or the parts of a workbook, still unread. */
const unzip = async (
  { name, bytes }: InputFile,
  spend: Spend,
): Promise<InputFile[] | WorkbookParts> => {
  const zip = await yauzl.fromBufferPromise(bytes);
  spend('files', zip.entryCount, name);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // The stream fails as soon as an entry outgrows the size that it declared.
  const open = (entry: Entry): Promise<Readable> => zip.openReadStreamPromise(entry);
  if (entries.some(({ fileName }) => fileName === WORKBOOK_PATH)) {
    return new Map(
      entries.map(entry => [
        entry.fileName,
        { size: entry.uncompressedSize, open: async () => (await open(entry)).setEncoding('utf8') },
      ]),
    );
  }
  for (const { uncompressedSize } of entries) spend('bytes', uncompressedSize, name);
  const files: InputFile[] = [];
  for (const entry of entries.filter(({ fileName }) => !CLUTTER.test(fileName))) {
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    files.push({
      name: `${name}/${entry.fileName}`,
      bytes: inflate(entry, bytes.subarray(fileDataStart)),
    });
  }
  return files;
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
      if (Array.isArray(inner)) yield* unpack(inner, spend, findings, true);
      else yield { name, kind: 'xlsx', parts: inner };
      continue;
    }
    if (!isInZip) spend('bytes', bytes.length, name);
    const text = TEXT_NAME.test(name) ? decode(file) : undefined;
    if (typeof text === 'string') yield { name, kind: /^\s*</.test(text) ? 'xml' : 'csv', text };
    else if (signature === OLD_OFFICE) findings.error('old_workbook', wholeFile(name));
    else if (text === null) findings.error('damaged_file', wholeFile(name));
    else findings[isInZip ? 'warn' : 'error']('unknown_format', wholeFile(name));
  }
}
