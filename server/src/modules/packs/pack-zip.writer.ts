import { createWriteStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { toWallTime } from '@haulnote/contract/core/company-time.util';
import { MISFIT_CAUSES, type Misfit } from '@haulnote/contract/packs/pack.schema';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { translator } from '@haulnote/presentation/text/translate';
import { pMapIterable } from 'p-map';
import { ZipFile } from 'yazl';
import { writeWorkbook } from '../exports';
import { invoiceColumns } from '../invoices';
import { drawInvoiceProof, type InvoiceProof } from '../proof';
import { writeOcoren } from './ocoren.writer';
import type { PackEntry, PackOrder } from './pack.interface';

// One is laid out while the next ones' pictures shrink on other threads. More would take the drivers' cores.
const PROOFS_AT_ONCE = 3;

const EXAMPLES_PER_MISFIT = 10;

const writeIndex = ({ language, timeZone }: PackOrder, entries: PackEntry[]): Promise<Buffer> => {
  const t = translator(invoiceText, language);
  const misfitColumn = {
    title: t('ocoren'),
    value: ({ misfits }: PackEntry) => misfits.map(cause => t(`misfit.${cause}`)).join('. '),
  };
  return writeWorkbook<PackEntry>(
    [
      ...invoiceColumns(language),
      { title: translator(proofText, language)('file'), value: ({ fileName }) => fileName },
      ...(entries.some(({ misfits }) => misfits.length > 0) ? [misfitColumn] : []),
    ],
    entries,
    timeZone,
  );
};

/** Gives the names that did not fit. A file without occurrences is not valid, and is left out. */
const addOcoren = (zip: ZipFile, order: PackOrder, entries: readonly PackEntry[]): string[] => {
  const { shipper, timeZone, sequence } = order;
  const lines = entries.flatMap(({ ocorenLines }) => ocorenLines);
  if (!shipper || lines.length === 0) return [];
  const madeAt = toWallTime(Date.now(), timeZone);
  const { text, misfitNames } = writeOcoren({ ...order, shipper, madeAt, lines });
  zip.addBuffer(Buffer.from(text), `OCOREN-${madeAt.slice(0, 10)}-${sequence + 1}.txt`);
  return misfitNames;
};

/** Resolves when the zip has read the PDF, or those drawn meanwhile would pile up in memory. */
const addProof = (zip: ZipFile, name: string, pdf: Buffer): Promise<void> => {
  // The zip would hold on to a buffer until its end. A PDF gains little from compression.
  const content = new PassThrough().end(pdf);
  zip.addReadStream(content, name, { compressionLevel: 1 });
  return finished(content);
};

const misfitsOf = (entries: readonly PackEntry[], names: string[]): Misfit[] =>
  MISFIT_CAUSES.flatMap(cause => {
    const all =
      cause === 'name'
        ? names
        : entries.filter(({ misfits }) => misfits.includes(cause)).map(({ number }) => number);
    return all.length > 0
      ? { cause, count: all.length, examples: all.slice(0, EXAMPLES_PER_MISFIT) }
      : [];
  });

export const writePackZip = async (
  path: string,
  order: PackOrder,
  invoices: AsyncIterable<{ entry: PackEntry; proof: InvoiceProof }>,
  onProgress: (invoicesWritten: number) => void,
): Promise<{ entries: PackEntry[]; misfits: Misfit[]; sizeBytes: number }> => {
  const zip = new ZipFile();
  const file = createWriteStream(path, { flush: true });
  const entries: PackEntry[] = [];

  const fill = async (): Promise<Misfit[]> => {
    const drawn = pMapIterable(
      invoices,
      async ({ entry, proof }) => ({ entry, pdf: await drawInvoiceProof(proof) }),
      { concurrency: PROOFS_AT_ONCE },
    );
    for await (const { entry, pdf } of drawn) {
      await addProof(zip, `PDF/${entry.fileName}`, pdf);
      onProgress(entries.push(entry));
    }
    zip.addBuffer(
      await writeIndex(order, entries),
      `${translator(invoiceText, order.language)('index')}.xlsx`,
    );
    const misfitNames = addOcoren(zip, order, entries);
    zip.end();
    return misfitsOf(entries, misfitNames);
  };
  const [misfits] = await Promise.all([fill(), pipeline(zip.outputStream, file)]);
  return { entries, misfits, sizeBytes: file.bytesWritten };
};
