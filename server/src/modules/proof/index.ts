export type { InvoiceProof } from './proof.interface';
export { loadInvoiceProofs } from './proof.query';
export { drawInvoiceProof } from './draw-proof.service';
export { sendInvoiceProof } from './send-proof.service';
