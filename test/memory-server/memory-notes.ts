import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import {
  checkInvoiceResults,
  hasEveryStub,
} from '@haulnote/contract/deliveries/invoice-result.rule';
import { checkNote } from '@haulnote/contract/deliveries/note.rule';
import { invalid, refuseProblems } from '../../server/src/core/http/api-error';

const UNANSWERED = {
  acceptanceStatus: 'none',
  acceptanceMessage: null,
  acceptanceExpiresAt: null,
  acceptedAt: null,
};

/** Holds a note to the revision that it names, and stores it on its stop. */
export const storeNote = ({ media, occurrenceTypes, company }, stop, note) => {
  const occurrenceOf = ({ occurrenceCode }) => {
    const occurrence = occurrenceTypes.find(({ code }) => code === occurrenceCode);
    if (occurrenceCode && !occurrence) throw invalid({ occurrenceCode: 'unknown' });
    return occurrence;
  };
  const labelled = fields => ({ ...fields, occurrenceLabel: occurrenceOf(fields)?.label ?? null });
  const revision = stop.earlierRevisions.find(({ editedAt }) => editedAt === note.seenEditedAt);
  const { invoices } = revision ?? stop;
  const results = note.invoices ?? [];
  refuseProblems(
    checkNote({
      ...note,
      occurrence: occurrenceOf(note),
      invoiceOccurrences: results.filter(({ occurrenceCode }) => occurrenceCode).map(occurrenceOf),
      isSigned:
        note.signatureKey !== null || (company.stubIsSignature && hasEveryStub(invoices, note)),
      isAcceptanceRequested: note.acceptancePhone !== null,
    }),
  );
  refuseProblems(checkInvoiceResults(invoices, note));
  if (note.outcome !== 'attempted' && resolvingNoteOf(stop)) note.flag ??= 'duplicate_note';
  stop.notes.push({
    ...labelled(note),
    ...UNANSWERED,
    attachments: note.attachments.map(part => ({
      ...part,
      mime: 'image/jpeg',
      sizeBytes: media.get(part.storageKey).bytes.length,
    })),
    invoices: results.map(labelled),
    additions: [],
    revision,
    missedEdit: revision !== undefined,
    distanceMetres: null,
  });
};
