import { groupBy } from '../core/group-by.util';
import type { AttachmentKind, Note, NoteAddition } from '../deliveries/note.schema';
import type { RevisionInvoice } from '../deliveries/revision.schema';

export type FileRole = 'signature' | 'stub' | AttachmentKind;

export interface NoteFile {
  role: FileRole;
  storageKey: string;
  name?: string | null;
  /** The invoices whose stubs it shows. */
  invoiceIds?: readonly string[];
  /** Set on one that was added after the note was saved. */
  added?: Pick<NoteAddition, 'authorName' | 'createdAt' | 'enteredByOffice'>;
}

/** Every file of a note, with those that were added later at the end. */
export const filesOfNote = (note: Note): NoteFile[] => {
  const { signatureKey, invoices = [], attachments, additions = [] } = note;
  const files: NoteFile[] = signatureKey ? [{ role: 'signature', storageKey: signatureKey }] : [];
  for (const [storageKey, covered] of groupBy(invoices, ({ stubKey }) => stubKey)) {
    if (storageKey)
      files.push({ role: 'stub', storageKey, invoiceIds: covered.map(({ id }) => id) });
  }
  for (const { kind, storageKey, name } of attachments)
    files.push({ role: kind, storageKey, name });
  for (const { kind, storageKey, invoiceIds, authorName, createdAt, enteredByOffice } of additions)
    files.push({
      role: kind,
      storageKey,
      invoiceIds,
      added: { authorName, createdAt, enteredByOffice },
    });
  return files;
};

type ShippedInvoice = Pick<RevisionInvoice, 'id' | 'shipper'>;

/**
 * An invoice that names no shipper could be anybody's, so it stands alone. A carrier with only one
 * shipper is never asked for it, and there such invoices belong together.
 */
export const groupByShipper = <Invoice extends ShippedInvoice>(
  invoices: readonly Invoice[],
  hasSeveralShippers: boolean,
): Invoice[][] => [
  ...groupBy(
    invoices,
    ({ id, shipper }) => shipper?.taxId || shipper?.name || (hasSeveralShippers ? id : ''),
  ).values(),
];

export const haveOneShipper = (
  invoices: readonly ShippedInvoice[],
  hasSeveralShippers: boolean,
): boolean => groupByShipper(invoices, hasSeveralShippers).length <= 1;

/** The invoices whose only stub photos may show another shipper's stub too, and so cannot go in their proofs. */
export const invoicesWithSharedStub = (
  invoices: readonly RevisionInvoice[],
  note: Note,
  hasSeveralShippers: boolean,
): RevisionInvoice[] => {
  const photographedTogether = filesOfNote(note).map(({ invoiceIds }) =>
    invoices.filter(({ id }) => invoiceIds?.includes(id)),
  );
  return invoices.filter(invoice => {
    const stubs = photographedTogether.filter(shown => shown.includes(invoice));
    return stubs.length > 0 && !stubs.some(shown => haveOneShipper(shown, hasSeveralShippers));
  });
};
