import * as v from 'valibot';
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
import { StorageKey } from '../media/media.route';
import { NOTE_FLAGS, recordEntries } from '../trips/record.schema';

export const RESOLVING_OUTCOMES = ['delivered', 'partial', 'refused'] as const;

/** `attempted` is "could not deliver, try later": it leaves the stop pending. */
export const OUTCOMES = [...RESOLVING_OUTCOMES, 'attempted'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const ACCEPTANCE_STATUSES = ['none', 'pending', 'accepted', 'declined'] as const;
export type AcceptanceStatus = (typeof ACCEPTANCE_STATUSES)[number];

/** What became of the message that carries the link. */
const MESSAGE_STATES = ['queued', 'sent', 'failed', 'unavailable', 'withheld'] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

const AttachmentKind = v.picklist(['photo', 'file']);
export type AttachmentKind = v.InferOutput<typeof AttachmentKind>;

const DeliveredItem = v.object({ id: Id, deliveredQuantity: Quantity });
export type DeliveredItem = v.InferOutput<typeof DeliveredItem>;

export const NewNote = v.object({
  id: Id,
  deliveryId: Id,
  /** The trip that the stop was on when the driver recorded it. */
  tripId: v.optional(Id),
  /** The stop's `editedAt` as the phone had it. Left out, the phone is taken to have been up to date. */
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
  attachments: v.array(Attachment),
  items: v.array(v.object({ id: v.string(), deliveredQuantity: v.string() })),
});
export type Note = v.InferOutput<typeof Note>;

export const OccurrenceType = v.object({
  code: v.string(),
  label: v.string(),
  requiresPhoto: v.boolean(),
});
export type OccurrenceType = v.InferOutput<typeof OccurrenceType>;
