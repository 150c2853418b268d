import * as RECORD_KINDS from '../record-kinds';
import { isPostponed, isUnsent, needsUpload } from './item.rule';
import type { NewItem, OutboxItem } from './outbox.interface';
import type { Fact, RecordKind } from './record-kind.interface';

/** The declaration of an item's kind. Hand its functions that item and no other. */
export const kindOf = (item: NewItem): RecordKind<unknown, never, NewItem> =>
  RECORD_KINDS[item.kind] as RecordKind<unknown, never, NewItem>;

/** The driver may change a record only once the server has refused it, or before any request has gone out. */
export const isEditable = (item: OutboxItem): boolean =>
  item.state === 'rejected' ||
  (kindOf(item).isEditableWhileQueued && item.state === 'queued' && !item.isUnconfirmed);

/** A part with no request of its own: the server has it only once its record is sent. */
export const isFileOnly = (item: NewItem): boolean => kindOf(item).send === null;

/** The record that an item is, or is a part of. */
export const recordIdOf = (item: NewItem): string => kindOf(item).partOf?.(item) ?? item.id;

export const partsOf = (items: readonly OutboxItem[], recordId: string): OutboxItem[] =>
  items.filter(item => item.id !== recordId && recordIdOf(item) === recordId);

/** Whether another unsent item of the same kind has this one's unique key. */
export const isDuplicate = (items: readonly OutboxItem[], added: NewItem): boolean => {
  const { uniqueKey } = kindOf(added);
  const key = uniqueKey?.(added);
  if (!uniqueKey || !key) return false;
  return items.some(
    item =>
      item.kind === added.kind && item.id !== added.id && isUnsent(item) && uniqueKey(item) === key,
  );
};

/**
 * The queued items that can take their next step, in the order of saving. An upload waits for nothing.
 * An item behind a postponed one may wait for days, so it holds back no other.
 */
export const readyItems = (items: readonly OutboxItem[]): OutboxItem[] => {
  const unsent = items.filter(isUnsent);
  const awaitingFiles = new Set(unsent.filter(isFileOnly).map(recordIdOf));
  const heldBack = new Set<Fact>();
  const postponed = new Set(
    unsent.filter(isPostponed).flatMap(item => kindOf(item).dependencies(item).holdsBack),
  );
  return unsent.filter(item => {
    const { holdsBack, waitsFor } = kindOf(item).dependencies(item);
    const mustWait = awaitingFiles.has(item.id) || waitsFor.some(fact => heldBack.has(fact));
    if (!waitsFor.some(fact => postponed.has(fact))) holdsBack.forEach(fact => heldBack.add(fact));
    return item.state === 'queued' && (needsUpload(item) || !mustWait);
  });
};

const directDependantsOf = (items: readonly OutboxItem[], discarded: OutboxItem): OutboxItem[] => {
  const { discardUndoes } = kindOf(discarded).dependencies(discarded);
  const losesAFact = (item: OutboxItem): boolean => {
    const { discardedWithout } = kindOf(item).dependencies(item);
    return isUnsent(item) && discardedWithout.some(fact => discardUndoes.includes(fact));
  };
  return [...partsOf(items, discarded.id), ...items.filter(losesAFact)];
};

/** What cannot stand without an item, directly or through another, and so is discarded with it. */
export const dependantsOf = (items: readonly OutboxItem[], discarded: OutboxItem): OutboxItem[] => {
  const goneIds = new Set<string>();
  const discard = (item: OutboxItem): void => {
    if (goneIds.has(item.id)) return;
    goneIds.add(item.id);
    directDependantsOf(items, item).forEach(discard);
  };
  discard(discarded);
  return items.filter(({ id }) => id !== discarded.id && goneIds.has(id));
};
