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
  attachments: readonly { kind: AttachmentKind }[];
  isSigned: boolean;
  isAcceptanceRequested: boolean;
}

type OrderedItem = Pick<Item, 'id' | 'quantity'>;

export const checkNote = (note: NoteFacts): Problems => {
  const problems: Problems = {};
  const photos = note.attachments.filter(({ kind }) => kind === 'photo').length;
  if (note.outcome !== 'delivered' && !note.occurrence)
    problems.occurrenceCode = 'occurrence_required';
  if (note.occurrence?.requiresPhoto && photos === 0) problems.attachments = 'photo_required';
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

/** How much of an item the note that resolves its stop says was delivered. */
export const deliveredQuantityOf = (
  item: OrderedItem,
  note: Pick<Note, 'outcome' | 'items'>,
): string => {
  if (note.outcome === 'refused') return '0';
  const counted =
    note.outcome === 'partial' ? note.items.find(({ id }) => id === item.id) : undefined;
  return counted?.deliveredQuantity ?? item.quantity;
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
