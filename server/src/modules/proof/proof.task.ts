import type { Language } from '@haulnote/contract/core/language';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { translator } from '@haulnote/presentation/text/translate';
import { notFound } from '../../core/http/api-error';
import { defineDownloadTask, type Download } from '../../shared/download-task.service';
import { loadStopsById } from '../stops';
import { loadTrip } from '../trips';
import { drawInvoiceProof, drawStopsProof } from './draw-proof.service';
import type { Letterhead } from './proof.interface';
import { loadInvoiceProofs, loadStopsProof } from './proof.query';

export interface ProofRequest {
  id: string;
  language?: Language;
}

const asPdf = ({ language }: Letterhead, name: string, content: Download['content']): Download => ({
  name: `${translator(proofText, language)('title')} ${name}`,
  ending: 'pdf',
  content,
});

export const invoiceProofTask = defineDownloadTask({
  name: 'invoice-proof',
  file: import.meta.url,
  length: 'moment',
  run: async ({ id, language }: ProofRequest, context) => {
    const [proof] = await loadInvoiceProofs(context, context.companyId, [id], language);
    if (!proof) throw notFound();
    return asPdf(proof.letterhead, proof.invoice.number, await drawInvoiceProof(proof));
  },
});

export const stopProofTask = defineDownloadTask({
  name: 'stop-proof',
  file: import.meta.url,
  length: 'moment',
  run: async ({ id, language }: ProofRequest, context) => {
    const { db, companyId } = context;
    const [stop] = await loadStopsById(db, companyId, [id]);
    if (!stop) throw notFound();
    const proof = await loadStopsProof(context, companyId, [stop], language);
    // Never named like an invoice's proof, which is the one that may go to a shipper.
    const name = `${stop.customer.name} ${stop.invoices[0]?.number ?? ''}`;
    return asPdf(proof.letterhead, name.trim(), await drawStopsProof(proof));
  },
});

export const tripProofTask = defineDownloadTask({
  name: 'trip-proof',
  file: import.meta.url,
  length: 'seconds',
  run: async ({ id, language }: ProofRequest, context) => {
    const { db, companyId } = context;
    const { deliveries, ...trip } = await loadTrip(db, companyId, id, { withFormerStops: true });
    const proof = await loadStopsProof(context, companyId, deliveries, language);
    return asPdf(proof.letterhead, trip.code, await drawStopsProof({ ...proof, trip }));
  },
});
