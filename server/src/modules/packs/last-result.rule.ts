import type { InvoiceState, InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import type { InvoiceProof } from '../proof';

const lastStateOf = ({ visits, returnedAt }: InvoiceProof): InvoiceState => {
  const outcomes = visits.map(({ note }) => note.outcome);
  const last = visits[0]?.note;
  if (last?.outcome === 'delivered') return 'delivered';
  if (outcomes.includes('partial') || outcomes.includes('delivered')) return 'partial';
  if (last?.outcome !== 'refused') return returnedAt ? 'returned' : 'pending';
  return returnedAt && Date.parse(returnedAt) >= Date.parse(last.createdAt)
    ? 'returned'
    : 'refused';
};

/** To the office, an invoice that is out again is pending. Its shipper is told the result that its proof shows. */
export const withLastResult = (summary: InvoiceSummary, proof: InvoiceProof): InvoiceSummary => {
  if (summary.state !== 'pending') return summary;
  const restated = { ...summary, state: lastStateOf(proof), hasLateNote: false, tripCode: null };
  const visit = proof.visits.find(({ note }) => note.outcome !== 'attempted');
  if (!visit) return restated;
  const { customerName, customerTaxId, addressText, note } = visit;
  return {
    ...restated,
    customerName,
    customerTaxId,
    addressText,
    recordedAt: note.createdAt,
    occurrenceCode: note.occurrenceCode,
    occurrenceLabel: note.occurrenceLabel,
    receiverName: note.receiverName,
    receiverDoc: note.receiverDoc,
    driverName: note.driverName,
    tripCode: note.tripCode,
    isEnteredByOffice: Boolean(note.enteredByOffice),
  };
};
