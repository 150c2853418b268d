export type { InvoiceProof } from './proof.interface';
export { loadInvoiceProofs } from './proof.query';
export { drawInvoiceProof, sendInvoiceProof } from './send-proof.service';
