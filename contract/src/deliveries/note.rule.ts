import Big from 'big.js';
import { LIMITS } from '../core/limits';
import type { Problems } from '../core/problem';
import type { Item } from './delivery.schema';
import type {
  AttachmentKind,
  DeliveredItem,
  MessageState,
  Note,
  OccurrenceType,
  Outcome,
} from './note.schema';

const PIN_TOLERANCE_METRES = 500;

export interface NoteFacts {
  outcome: Outcome;
  occurrence: Pick<OccurrenceType, 'requiresPhoto'> | null;
  /** For each invoice that was refused or fell short, its own occurrence. */
  invoiceOccurrences?: readonly NoteFacts['occurrence'][];
  /** Stubs are not among them. */
  attachments: readonly { kind: AttachmentKind }[];
  /** On the screen or, where the company allows it, on every stub. */
  isSigned: boolean;
  isAcceptanceRequested: boolean;
}

type OrderedItem = Pick<Item, 'id' | 'quantity'>;

export const checkNote = (note: NoteFacts): Problems => {
  const problems: Problems = {};
  const photos = note.attachments.filter(({ kind }) => kind === 'photo').length;
  const { occurrence, invoiceOccurrences = [] } = note;
  const isEachExplained = invoiceOccurrences.length > 0 && invoiceOccurrences.every(Boolean);
  const needsPhoto = [occurrence, ...invoiceOccurrences].some(each => each?.requiresPhoto);
  if (note.outcome !== 'delivered' && !occurrence && !isEachExplained)
    problems.occurrenceCode = 'occurrence_required';
  if (needsPhoto && photos === 0) problems.attachments = 'photo_required';
  if (photos > LIMITS.photosPerNote) problems.attachments = `too_many:${LIMITS.photosPerNote}`;
  if (note.attachments.length - photos > LIMITS.filesPerNote)
    problems.attachments = `too_many:${LIMITS.filesPerNote}`;
  if (note.outcome === 'delivered' && !note.isSigned && !note.isAcceptanceRequested)
    problems.signatureKey = 'proof_required';
  return problems;
};

/** A partial delivery has at least one item short, and none over. */
export const checkPartialQuantities = (
  delivered: readonly DeliveredItem[],
  ordered: readonly OrderedItem[],
): Problems => {
  const quantities = new Map(ordered.map(item => [item.id, item.quantity]));
  const problems: Problems = {};
  let isShort = false;
  delivered.forEach(({ id, deliveredQuantity }, index) => {
    const quantity = quantities.get(id);
    quantities.delete(id);
    if (quantity === undefined) problems[`items.${index}.id`] = 'unknown';
    else if (Big(deliveredQuantity).gt(quantity))
      problems[`items.${index}.deliveredQuantity`] = `too_large:${quantity}`;
    else isShort ||= Big(deliveredQuantity).lt(quantity);
  });
  return isShort ? problems : { items: 'shortfall_required', ...problems };
};

export const isFarFromPin = (metres: number | null): boolean =>
  metres !== null && metres > PIN_TOLERANCE_METRES;

export type AcceptanceStage = MessageState | 'accepted' | 'declined' | 'expired';

/** What to tell people about a note's acceptance. Null when none was requested. */
export const acceptanceStageOf = (
  note: Pick<Note, 'acceptanceStatus' | 'acceptanceMessage' | 'acceptanceExpiresAt'>,
  now: number,
): AcceptanceStage | null => {
  if (note.acceptanceStatus === 'none') return null;
  if (note.acceptanceStatus !== 'pending') return note.acceptanceStatus;
  const hasExpired =
    note.acceptanceExpiresAt !== null && Date.parse(note.acceptanceExpiresAt) <= now;
  return note.acceptanceMessage === 'sent' && hasExpired
    ? 'expired'
    : (note.acceptanceMessage ?? 'queued');
};
