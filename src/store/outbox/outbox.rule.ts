import type { Entity, NewItem, OutboxItem } from './outbox.interface';

export const ATTEMPTS_BEFORE_FAILED = 5;

export const isUnsent = (item: OutboxItem): boolean => item.state !== 'synced';

export const isFailed = (item: OutboxItem): boolean =>
  item.state === 'rejected' || (item.state === 'queued' && item.attempts >= ATTEMPTS_BEFORE_FAILED);

/** The driver may change a record only while it is certain that the server does not hold it. */
export const isEditable = (item: OutboxItem): boolean =>
  item.state === 'rejected' ||
  (item.entity === 'expense' && item.state === 'queued' && !item.isUnconfirmed);

export const needsUpload = (item: OutboxItem): boolean =>
  Boolean(item.file) && item.storageKey === null;

export const itemsOf = <E extends Entity>(
  items: readonly OutboxItem[],
  entity: E,
): OutboxItem<E>[] => items.filter(item => item.entity === entity) as OutboxItem<E>[];

/** The record that an item is, or is a part of. */
export const recordIdOf = (item: NewItem): string =>
  'noteId' in item.payload ? item.payload.noteId : item.id;

export const attachmentsOf = (
  items: readonly OutboxItem[],
  noteId: string,
): OutboxItem<'attachment'>[] =>
  itemsOf(items, 'attachment').filter(({ payload }) => payload.noteId === noteId);

const stopResolvedBy = (item: NewItem): string | null =>
  item.entity === 'note' && item.payload.outcome !== 'attempted'
    ? `${item.trip.id}/${item.payload.deliveryId}`
    : null;

/** Whether another unsent note already resolves this note's stop. */
export const resolvesAgain = (items: readonly OutboxItem[], added: NewItem): boolean => {
  const stop = stopResolvedBy(added);
  return (
    stop !== null &&
    items.some(item => item.id !== added.id && isUnsent(item) && stopResolvedBy(item) === stop)
  );
};

/** An unsent item holds its gates shut, and a later item waits for the gates that it names. */
const gatesOf = (item: OutboxItem): { holds: string[]; waitsFor: string[] } => {
  const start = `start:${item.trip?.id}`;
  const stops = `stops:${item.trip?.id}`;
  switch (item.entity) {
    case 'start':
      return { holds: [start], waitsFor: ['end'] };
    case 'attachment':
      return { holds: [`attachments:${item.payload.noteId}`], waitsFor: [] };
    case 'note':
      return {
        holds: [stops, `note:${item.id}`, `stop:${item.payload.deliveryId}`],
        waitsFor: [start, `attachments:${item.id}`],
      };
    case 'acceptance':
      return {
        holds: item.state === 'queued' ? [`note:${item.payload.noteId}`] : [],
        waitsFor: [`note:${item.payload.noteId}`],
      };
    case 'hand_back':
      return { holds: [stops], waitsFor: [start, `stop:${item.payload.deliveryId}`] };
    case 'end':
      return { holds: ['end'], waitsFor: [start, stops] };
    case 'chat_message':
      return {
        holds: item.state === 'queued' && !needsUpload(item) ? ['chat'] : [],
        waitsFor: ['chat'],
      };
    default:
      return { holds: [], waitsFor: [start] };
  }
};

/** The queued items that can take their next step, in the order of saving. An upload waits for nothing. */
export const readyItems = (items: readonly OutboxItem[]): OutboxItem[] => {
  const shut = new Set<string>();
  return items.filter(isUnsent).filter(item => {
    const { holds, waitsFor } = gatesOf(item);
    const isFree = needsUpload(item) || !waitsFor.some(gate => shut.has(gate));
    holds.forEach(gate => shut.add(gate));
    return item.state === 'queued' && isFree;
  });
};

/**
 * What cannot stand without an item, and so is discarded with it: a note's own parts, the hand-back
 * of its stop, and the end of a trip that would no longer be complete. The rest is released.
 */
export const dependantsOf = (items: readonly OutboxItem[], discarded: OutboxItem): OutboxItem[] => {
  const { holds } = gatesOf(discarded);
  const waits = (item: OutboxItem): boolean =>
    isUnsent(item) && gatesOf(item).waitsFor.some(gate => holds.includes(gate));
  const isItsHandBack = (item: OutboxItem): boolean =>
    discarded.entity === 'note' && item.entity === 'hand_back' && waits(item);
  const leavesTripIncomplete =
    discarded.entity === 'note'
      ? stopResolvedBy(discarded) !== null || items.some(isItsHandBack)
      : discarded.lastError?.code !== 'trip_already_started';
  const cannotStand = (item: OutboxItem): boolean =>
    isItsHandBack(item) || (item.entity === 'end' && leavesTripIncomplete && waits(item));
  return items.filter(
    item => item.id !== discarded.id && (recordIdOf(item) === discarded.id || cannotStand(item)),
  );
};
