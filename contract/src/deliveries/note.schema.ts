import * as v from 'valibot';
import { ARRIVAL_SOURCES, arrivalEntries } from '../arrivals/arrival.schema';
import { LIMITS } from '../core/limits';
import {
  E164Phone,
  Id,
  Instant,
  NullableNumber,
  NullableString,
  orNull,
  placeEntries,
  Quantity,
  text,
} from '../core/value.schema';
import { OfficeEntry } from '../corrections/correction.schema';
import { StorageKey } from '../media/media.route';
import { NOTE_FLAGS, recordEntries } from '../trips/record.schema';
import { StopRevision } from './revision.schema';

export const RESOLVING_OUTCOMES = ['delivered', 'partial', 'refused'] as const;
export type InvoiceOutcome = (typeof RESOLVING_OUTCOMES)[number];

/** `attempted` is "could not deliver, try later": it leaves the stop pending. */
export const OUTCOMES = [...RESOLVING_OUTCOMES, 'attempted'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const ACCEPTANCE_STATUSES = ['none', 'pending', 'accepted', 'declined'] as const;

/** What became of the message that carries the link. */
const MESSAGE_STATES = ['queued', 'sent', 'failed', 'unavailable', 'withheld'] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

const AttachmentKind = v.picklist(['photo', 'file']);
export type AttachmentKind = v.InferOutput<typeof AttachmentKind>;

const DeliveredItem = v.object({ id: Id, deliveredQuantity: Quantity });
export type DeliveredItem = v.InferOutput<typeof DeliveredItem>;

export const NewNoteInvoice = v.object({
  id: Id,
  /** Left out, it follows the note's outcome and counts. */
  outcome: orNull(v.picklist(RESOLVING_OUTCOMES)),
  occurrenceCode: orNull(text()),
  /** A photo of its signed stub. One photo may serve several invoices. */
  stubKey: orNull(StorageKey),
});
export type NewNoteInvoice = v.InferOutput<typeof NewNoteInvoice>;

export const NewNote = v.object({
  id: Id,
  deliveryId: Id,
  /** The trip that the stop was on when the driver recorded it. */
  tripId: v.optional(Id),
  /** The `editedAt` of the revision that the form showed. Left out, it is the one current at `createdAt`. */
  seenEditedAt: v.nullish(Instant),
  outcome: v.picklist(OUTCOMES),
  occurrenceCode: orNull(text()),
  text: orNull(text(LIMITS.freeText)),
  receiverName: orNull(text()),
  receiverDoc: orNull(text()),
  signatureKey: orNull(StorageKey),
  acceptancePhone: orNull(E164Phone),
  ...placeEntries,
  createdAt: Instant,
  /** When the driver reached the stop. Left out, it is inferred. */
  arrivedAt: v.nullish(Instant),
  /** Unless it is `tap` or left out, `arrivedAt` is only inferred, and the server's positions may show an earlier time. */
  arrivalSource: v.nullish(v.picklist(ARRIVAL_SOURCES)),
  attachments: v.optional(
    v.pipe(
      v.array(
        v.object({ id: Id, kind: AttachmentKind, storageKey: StorageKey, name: orNull(text()) }),
      ),
      v.maxLength(LIMITS.photosPerNote + LIMITS.filesPerNote),
    ),
    [],
  ),
  /** An item that is not listed was delivered in full. */
  items: v.optional(v.array(DeliveredItem), []),
  /** An invoice that is not listed follows the note's outcome and counts. */
  invoices: v.optional(v.array(NewNoteInvoice)),
});
export type NewNote = v.InferOutput<typeof NewNote>;

export const Attachment = v.object({
  id: v.string(),
  kind: AttachmentKind,
  name: NullableString,
  mime: v.string(),
  sizeBytes: v.number(),
  storageKey: v.string(),
});
export type Attachment = v.InferOutput<typeof Attachment>;

export const NoteInvoice = v.object({
  id: v.string(),
  outcome: v.nullable(v.picklist(RESOLVING_OUTCOMES)),
  occurrenceCode: NullableString,
  occurrenceLabel: NullableString,
  stubKey: NullableString,
});
export type NoteInvoice = v.InferOutput<typeof NoteInvoice>;

const ADDITION_KINDS = ['photo', 'stub'] as const;
export type AdditionKind = (typeof ADDITION_KINDS)[number];

export const NewNoteAddition = v.object({
  id: Id,
  kind: v.picklist(ADDITION_KINDS),
  storageKey: StorageKey,
  /** The invoices whose stubs the photo shows. */
  invoiceIds: v.optional(v.array(Id), []),
  createdAt: Instant,
});
export type NewNoteAddition = v.InferOutput<typeof NewNoteAddition>;

/** A photo or a stub that was added to a saved note. */
export const NoteAddition = v.object({
  id: v.string(),
  kind: v.picklist(ADDITION_KINDS),
  storageKey: v.string(),
  invoiceIds: v.array(v.string()),
  authorId: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
  enteredByOffice: v.nullish(OfficeEntry),
  /** Null while it is only on the phone. */
  receivedAt: NullableString,
});
export type NoteAddition = v.InferOutput<typeof NoteAddition>;

/** An operator's decision that a late note resolves its stop. */
export const MadeToStand = v.object({
  authorName: v.string(),
  reason: v.string(),
  at: v.string(),
  formerFlag: v.picklist(NOTE_FLAGS),
});
export type MadeToStand = v.InferOutput<typeof MadeToStand>;

export const Note = v.object({
  ...recordEntries,
  flag: v.nullable(v.picklist(NOTE_FLAGS)),
  deliveryId: v.string(),
  outcome: v.picklist(OUTCOMES),
  occurrenceCode: NullableString,
  occurrenceLabel: NullableString,
  text: NullableString,
  receiverName: NullableString,
  receiverDoc: NullableString,
  signatureKey: NullableString,
  acceptancePhone: NullableString,
  acceptanceStatus: v.picklist(ACCEPTANCE_STATUSES),
  acceptanceMessage: v.nullable(v.picklist(MESSAGE_STATES)),
  acceptanceExpiresAt: NullableString,
  /** When the receiver answered, either way. */
  acceptedAt: NullableString,
  lat: NullableNumber,
  lng: NullableNumber,
  /** From the pin as it stood when the note arrived. */
  distanceMetres: NullableNumber,
  /** The driver recorded the stop as it was before an edit. Only the server knows. */
  missedEdit: v.optional(v.boolean()),
  createdAt: v.string(),
  /** Fixed when the note arrives. The visit ends at `createdAt`. */
  ...arrivalEntries,
  attachments: v.array(Attachment),
  items: v.array(v.object({ id: v.string(), deliveredQuantity: v.string() })),
  /** As the driver listed them. `invoiceResultOf` gives the result of any invoice, listed or not. */
  invoices: v.optional(v.array(NoteInvoice), []),
  /** The revision that it is about, unless that is the one which its stop shows. */
  revision: v.nullish(StopRevision, null),
  /** Release 1.0.0 kept no revisions, so the goods that such a note is about may be unknown. */
  isRevisionLost: v.optional(v.boolean(), false),
  /** In the order that they arrived. */
  additions: v.optional(v.array(NoteAddition), []),
  madeToStand: v.nullish(MadeToStand, null),
  /** Set on a note that an operator recorded for the driver. It has no signature or place. */
  enteredByOffice: v.nullish(OfficeEntry),
  /** When its receiver and its pictures were erased. */
  erasedAt: v.nullish(v.string()),
  /** As they were named when the note arrived. */
  driverName: v.nullish(v.string(), null),
  tripCode: v.nullish(v.string(), null),
});
export type Note = v.InferOutput<typeof Note>;

export const OCCURRENCE_GROUPS = ['refused', 'not_delivered', 'cargo', 'road', 'other'] as const;
export type OccurrenceGroup = (typeof OCCURRENCE_GROUPS)[number];

export const OccurrenceType = v.object({
  code: v.string(),
  label: v.string(),
  requiresPhoto: v.boolean(),
  group: v.optional(v.picklist(OCCURRENCE_GROUPS)),
  /** The outcomes that it can explain. */
  outcomes: v.optional(v.array(v.picklist(OUTCOMES))),
});
export type OccurrenceType = v.InferOutput<typeof OccurrenceType>;
