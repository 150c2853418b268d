import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Notice, NoticeKind } from '@haulnote/contract/trips/notice.schema';
import type { EventType } from '../../core/events/event-types';

/** One stop's part in one of a trip's events, with where that stop is today. */
export interface StopEvent {
  id: string;
  type: EventType;
  at: string;
  /** Shared by the events of one change. */
  changeKey: string;
  reason: string | null;
  returnReason: string | null;
  isPlanning: boolean;
  /** It happened on this trip, and not on another that has held the stop. */
  isOwn: boolean;
  /** It is the change by which the stop last left this trip. */
  isDeparture: boolean;
  deliveryId: string;
  customerName: string;
  isOnTrip: boolean;
  isPending: boolean;
  hasNoteOnTrip: boolean;
}

/** `editsSince` counts this edit and the stop's later ones, each of which made one revision. */
export type FoundNotice = Omit<Notice, 'before'> & { editsSince: number };

type KindTest = (event: StopEvent) => boolean;

const onPendingStop =
  (...types: EventType[]): KindTest =>
  ({ type, isOwn, isOnTrip, isPending }) =>
    types.includes(type) && isOwn && isOnTrip && isPending;

const onLeaving =
  (...types: EventType[]): KindTest =>
  ({ type, isDeparture, isOnTrip }) =>
    types.includes(type) && isDeparture && !isOnTrip;

/** A change has several events, and gives a notice of the first kind that fits any of them. */
const KINDS: [NoticeKind, KindTest][] = [
  [
    'made_to_stand',
    ({ type, isOnTrip, isDeparture, hasNoteOnTrip }) =>
      type === 'stop.made_to_stand' && (isOnTrip || isDeparture || hasNoteOnTrip),
  ],
  ['reopened', event => event.isOwn && onLeaving('stop.reopened')(event)],
  ['reopened', onPendingStop('stop.reopened')],
  ['dropped', onLeaving('stop.cancelled')],
  ['dropped', event => event.returnReason === 'dropped' && onLeaving('stops.returned')(event)],
  ['moved', onLeaving('stop.moved', 'stop.removed', 'stops.placed')],
  ['rest', onPendingStop('stops.rest_added')],
  ['added', onPendingStop('stops.added', 'stops.placed')],
  ['edited', onPendingStop('stops.updated')],
];

const changesOf = (events: readonly StopEvent[]): StopEvent[][] => [
  ...groupBy(events, ({ changeKey }) => changeKey).values(),
];

const isEdit = ({ type }: StopEvent): boolean => type === 'stops.updated';

const reasonOf = (change: readonly StopEvent[]): string | null =>
  change.find(({ reason }) => reason)?.reason ?? null;

/** Reopening a stop outdates whatever its driver was told of it before. */
const sinceLastReopening = (changes: StopEvent[][]): StopEvent[][] => {
  const last = changes.findLastIndex(events => events.some(({ type }) => type === 'stop.reopened'));
  return changes.slice(Math.max(0, last));
};

const noticesOfStop = (events: StopEvent[]): FoundNotice[] => {
  const changes = sinceLastReopening(changesOf(events));
  return changes.flatMap((ofChange, index) => {
    const [kind] = KINDS.find(([, fits]) => ofChange.some(fits)) ?? [];
    if (!kind) return [];
    const { id, deliveryId, customerName, at, isPlanning } = ofChange[0] as StopEvent;
    const fromHereOn = changes.slice(index).flat();
    return {
      id: `${id}/${deliveryId}`,
      kind,
      deliveryId,
      customerName,
      at,
      isPlanning,
      reason: reasonOf(ofChange),
      editsSince: fromHereOn.filter(isEdit).length,
    };
  });
};

/** A stop whose note stands on a revision that `unseenEdits` later ones replaced. */
export interface SignedBeforeEdits {
  deliveryId: string;
  unseenEdits: number;
}

/** A signed stop's edits are no notices, so its rest tells what the office said of those that the driver missed. */
export const reasonOfUnseenEdits = (
  events: readonly StopEvent[],
  { deliveryId, unseenEdits }: SignedBeforeEdits,
): string | null => {
  const edits = changesOf(events.filter(event => event.deliveryId === deliveryId)).filter(change =>
    change.some(isEdit),
  );
  const unseen = edits.slice(Math.max(0, edits.length - unseenEdits));
  return [...new Set(unseen.flatMap(edit => reasonOf(edit) ?? []))].join(' · ') || null;
};

/** What a driver is told of a trip's events, oldest first. */
export const noticesOf = (events: readonly StopEvent[]): FoundNotice[] =>
  [...groupBy(events, ({ deliveryId }) => deliveryId).values()]
    .flatMap(noticesOfStop)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
