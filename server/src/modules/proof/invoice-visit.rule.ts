import type { OfficeEntry } from '@haulnote/contract/corrections/correction.schema';
import type { OneShipperTest } from '../company';
import type { ProofFile, Visit } from './proof.interface';

/** The office's reasons are the carrier's own business, and may name other shippers. */
const withoutReason = <Entered extends { enteredByOffice?: OfficeEntry | null }>(
  entered: Entered,
): Entered => ({
  ...entered,
  enteredByOffice: entered.enteredByOffice && { ...entered.enteredByOffice, reason: '' },
});

/** What a visit may tell the shipper of one invoice, or nothing if the invoice was not part of it. */
export const visitOfInvoice = (
  visit: Visit,
  invoiceId: string,
  areOfOneShipper: OneShipperTest,
): Visit | undefined => {
  const { invoices } = visit;
  const note = withoutReason(visit.note);
  const files = visit.files.map(file => ({
    ...file,
    added: file.added && withoutReason(file.added),
  }));
  const invoice = invoices.find(({ id }) => id === invoiceId);
  if (!invoice) return undefined;

  // The driver's words, photos and files are about the whole stop, and on a partial note about what fell short.
  const isAboutOthers =
    !areOfOneShipper(invoices) || (note.outcome === 'partial' && invoice.outcome === 'delivered');

  // By content, since one photo may have been uploaded once for each invoice.
  const showsOneShipper = ({ sha256 }: ProofFile): boolean => {
    const shownIds = files.flatMap(file => (file.sha256 === sha256 && file.invoiceIds) || []);
    return areOfOneShipper(invoices.filter(({ id }) => shownIds.includes(id)));
  };
  const stubs = files.filter(file => file.role === 'stub' && file.invoiceIds?.includes(invoiceId));
  const ownStubs = stubs.filter(showsOneShipper);

  return {
    ...visit,
    invoices: [invoice],
    note: {
      ...note,
      outcome: invoice.outcome ?? note.outcome,
      occurrenceCode: invoice.occurrenceCode ?? null,
      occurrenceLabel: invoice.occurrenceLabel ?? null,
      text: isAboutOthers ? null : note.text,
      missedEdit: false,
      madeToStand: note.madeToStand && { ...note.madeToStand, reason: '' },
    },
    files: [
      ...files.filter(({ role }) => role === 'signature'),
      ...(ownStubs.length > 0 ? ownStubs : stubs.map(stub => ({ ...stub, path: null }))),
      ...files.filter(({ role }) => !isAboutOthers && (role === 'photo' || role === 'file')),
    ],
  };
};
