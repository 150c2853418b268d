import type { Readable } from 'node:stream';
import type { InvoiceProof, StopsProof } from './proof.interface';

// The PDF and picture libraries are large, and only a task's process draws.
export const drawInvoiceProof = async (proof: InvoiceProof): Promise<Buffer> =>
  (await import('./documents/invoice-proof.document')).printInvoiceProof(proof);

export const drawStopsProof = async (proof: StopsProof): Promise<Readable> =>
  (await import('./documents/stops-proof.document')).printStopsProof(proof);
