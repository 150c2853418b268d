import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { isAnyOf, type Database } from '../../core/database/database';
import type { Services } from '../../core/module';
import { plainFileName } from '../../shared/download.util';
import { loadInvoiceSummaries } from '../invoices';
import { loadInvoiceProofs, type InvoiceProof } from '../proof';
import { withLastResult } from './last-result.rule';
import { occurrencesOf, type Occurrence } from './occurrences.rule';
import { writeOccurrence } from './ocoren.writer';
import type { PackEntry, PackOrder } from './pack.interface';

const INVOICES_PER_ROUND = 200;

/** By invoice, the keys of the occurrences that stood when this shipper last had it in a pack. */
const loadToldKeys = async (
  db: Database,
  { shipper, scope }: PackOrder,
  invoiceIds: readonly string[],
): Promise<Map<string, string[]>> => {
  if (!shipper || scope === 'all') return new Map();
  const oldestFirst = await db
    .selectFrom('packInvoices')
    .innerJoin('packs', 'packs.id', 'packId')
    .select(['invoiceId', 'occurrenceKeys'])
    .where(isAnyOf('invoiceId', invoiceIds))
    .where('shipperId', '=', shipper.id)
    .orderBy('createdAt')
    .execute();
  return new Map(oldestFirst.map(({ invoiceId, occurrenceKeys }) => [invoiceId, occurrenceKeys]));
};

/** Two invoices can have one number, and some file systems ignore case. */
const createNamer = (): ((invoice: InvoiceSummary) => string) => {
  const counts = new Map<string, number>();
  return ({ number }) => {
    const name = plainFileName(number).toUpperCase();
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return count === 1 ? `${name}.pdf` : `${name} (${count}).pdf`;
  };
};

const toOcoren = (
  { carrier, shipper, timeZone }: PackOrder,
  summary: InvoiceSummary,
  occurrences: readonly Occurrence[],
  toldKeys: readonly string[] = [],
): Pick<PackEntry, 'ocorenLines' | 'occurrenceKeys' | 'misfits'> => {
  const invoice = { ...summary, shipperTaxId: shipper?.taxId ?? '' };
  const news = occurrences.filter(({ key }) => !toldKeys.includes(key));
  const written = news.map(({ key, ...occurrence }) => ({
    key,
    ...writeOccurrence(carrier.taxId, invoice, {
      ...occurrence,
      at: toWallTime(occurrence.at, timeZone),
    }),
  }));
  const leftOutKeys = written.filter(({ line }) => !line).map(({ key }) => key);
  return {
    ocorenLines: written.flatMap(({ line }) => line ?? []),
    occurrenceKeys: occurrences.map(({ key }) => key).filter(key => !leftOutKeys.includes(key)),
    misfits: [...new Set(written.flatMap(({ misfits }) => misfits))],
  };
};

const withholdsStub = ({ visits: [latest] }: InvoiceProof): boolean =>
  latest?.files.some(({ role, path }) => role === 'stub' && !path) ?? false;

/** Reads the invoices a round at a time, so that memory does not grow with their proofs. */
export async function* readEntries(
  sources: Pick<Services, 'db' | 'settings'>,
  order: PackOrder,
  invoiceIds: readonly string[],
): AsyncGenerator<{ entry: PackEntry; proof: InvoiceProof }> {
  const { companyId, language, hasOcoren } = order;
  const nameOf = createNamer();
  for (let first = 0; first < invoiceIds.length; first += INVOICES_PER_ROUND) {
    const ids = invoiceIds.slice(first, first + INVOICES_PER_ROUND);
    const [summaries, proofs, toldKeysOf] = await Promise.all([
      loadInvoiceSummaries(sources.db, companyId, ids),
      loadInvoiceProofs(sources, companyId, ids, language),
      loadToldKeys(sources.db, order, ids),
    ]);
    const proofOf = new Map(proofs.map(proof => [proof.invoice.id, proof]));
    for (const summary of summaries) {
      const proof = proofOf.get(summary.id);
      if (!proof) continue;
      const occurrences = hasOcoren ? occurrencesOf(proof, summary.returnedAt) : [];
      const ocoren = toOcoren(order, summary, occurrences, toldKeysOf.get(summary.id));
      const entry = {
        ...withLastResult(summary, proof),
        ...ocoren,
        isShort: ocoren.occurrenceKeys.length < occurrences.length || withholdsStub(proof),
        fileName: nameOf(summary),
        lacksStub: summary.lacksStub || withholdsStub(proof),
      };
      yield { entry, proof };
    }
  }
}
