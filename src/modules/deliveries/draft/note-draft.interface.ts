import type { Arrival } from '@haulnote/contract/arrivals/arrival.rule';
import type { NumberStyle } from '@haulnote/contract/core/typed-number.rule';
import type { OccurrenceType, Outcome } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice, StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import type { Stamp } from '../../../shared/forms/stamp.hook';
import type { TripDraft } from '../../../store/drafts/drafts.slice';
import type { LocalFile } from '../../../store/outbox/outbox.interface';

/** A photo, and the invoices whose signed stubs it shows. */
export interface StubPhoto {
  file: LocalFile;
  invoiceIds: string[];
}

/** The driver's "Arrived", or else when the form was opened. */
export type DraftArrival = Arrival;

/** The Delivery note form's values, as typed. */
export interface NoteDraft extends TripDraft {
  deliveryId: string;
  /** The stop as it stood when the form opened. Only the driver's own choice replaces it. */
  revision: StopRevision;
  /** Phone format 1 kept no revision, so `revision` is an empty one. */
  isRevisionLost: boolean;
  /** The `editedAt` of a newer revision that the driver was shown and did not take. */
  declinedEditedAt: string | null;
  arrival: DraftArrival | null;
  outcome: Outcome;
  occurrenceCode: string;
  text: string;
  receiverName: string;
  receiverDoc: string;
  signature: LocalFile | null;
  signingStamp: Stamp | null;
  photos: LocalFile[];
  files: LocalFile[];
  /** By item id. */
  quantities: Record<string, string>;
  refusedInvoiceIds: string[];
  /** Occurrence codes, by invoice id. */
  invoiceOccurrences: Record<string, string>;
  stubs: StubPhoto[];
  /** The invoice whose stub is being asked for. */
  awaitedStubId: string | null;
  wantsAcceptance: boolean;
  phone: string;
}

/** The company's rules, and how the phone writes numbers. */
export interface NoteSetting {
  occurrenceTypes: readonly OccurrenceType[];
  country: string;
  numberStyle: NumberStyle;
  stubRequiredIds?: readonly string[];
  stubIsSignature?: boolean;
}

export type InvoiceLabel = Pick<RevisionInvoice, 'id' | 'number' | 'shipper'>;

/** The values of the form that adds photos and stubs to a saved note. */
export interface AdditionDraft
  extends TripDraft, Pick<NoteDraft, 'photos' | 'stubs' | 'awaitedStubId'> {
  noteId: string;
  customerName: string;
  /** Those whose stubs can be added. */
  invoices: InvoiceLabel[];
}
