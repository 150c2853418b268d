import { toWallTime } from '@haulnote/contract/core/company-time.util';
import type { InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { isAnyOf, type Database } from '../../core/database/database';
import type { Services } from '../../core/module';
import { plainFileName } from '../../shared/download.util';
import { loadInvoiceSummaries } from '../invoices';
import { loadInvoiceProofs, type InvoiceProof } from '../proof';
import { occurrencesOf, type Occurrence } from './occurrences.rule';
import { writeOccurrence } from './ocoren.writer';
import type { PackEntry, PackOrder } from './pack.interface';

const INVOICES_PER_ROUND = 200;

/** Says whether an earlier pack's OCOREN file told of an occurrence. */
const loadSentTest = async (
  db: Database,
  invoiceIds: readonly string[],
): Promise<(invoiceId: string, occurrence: Occurrence) => boolean> => {
  const packed = await db
    .selectFrom('packInvoices')
    .select(['invoiceId', 'occurrenceKeys'])
    .where(isAnyOf('invoiceId', invoiceIds))
    .execute();
  const sent = new Set(
    packed.flatMap(({ invoiceId, occurrenceKeys }) => occurrenceKeys.map(key => invoiceId + key)),
  );
  return (invoiceId, { key }) => sent.has(invoiceId + key);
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
): Pick<PackEntry, 'ocorenLines' | 'misfits'> => {
  const invoice = { ...summary, shipperTaxId: shipper?.taxId ?? '' };
  const written = occurrences.map(({ key, ...occurrence }) => ({
    key,
    ...writeOccurrence(carrier.taxId, invoice, {
      ...occurrence,
      at: toWallTime(occurrence.at, timeZone),
    }),
  }));
  return {
    ocorenLines: written.flatMap(({ key, line }) => (line ? { key, line } : [])),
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
  const { companyId, language, hasOcoren, scope } = order;
  const nameOf = createNamer();
  for (let first = 0; first < invoiceIds.length; first += INVOICES_PER_ROUND) {
    const ids = invoiceIds.slice(first, first + INVOICES_PER_ROUND);
    const [summaries, proofs, wasSent] = await Promise.all([
      loadInvoiceSummaries(sources.db, companyId, ids),
      loadInvoiceProofs(sources, companyId, ids, language),
      loadSentTest(sources.db, scope === 'all' ? [] : ids),
    ]);
    const proofOf = new Map(proofs.map(proof => [proof.invoice.id, proof]));
    for (const summary of summaries) {
      const proof = proofOf.get(summary.id);
      if (!proof) continue;
      const news = occurrencesOf(proof, summary.returnedAt).filter(
        occurrence => hasOcoren && !wasSent(summary.id, occurrence),
      );
      const entry = {
        ...summary,
        ...toOcoren(order, summary, news),
        fileName: nameOf(summary),
        lacksStub: summary.lacksStub || withholdsStub(proof),
      };
      yield { entry, proof };
    }
  }
}
