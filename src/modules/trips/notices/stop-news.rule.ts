import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import {
  differenceBetween,
  type RevisionDifference,
} from '@haulnote/contract/deliveries/revision.rule';
import type { StopRevision } from '@haulnote/contract/deliveries/revision.schema';
import type { Notice, NoticeKind } from '@haulnote/contract/trips/notice.schema';
import type { Trip } from '@haulnote/contract/trips/trip.schema';

/** One stop's unseen notices, told as one. */
export interface StopNews {
  deliveryId: string;
  customerName: string;
  /** Undefined once the stop has left the trip. */
  sequence: number | undefined;
  kind: NoticeKind;
  reasons: string[];
  /** All of the unseen edits together. */
  change: { before: StopRevision; after: StopRevision; difference: RevisionDifference } | null;
  noticeIds: string[];
}

/** The kinds that still matter for a stop, the weightiest first. */
const kindsFor = (stop: Delivery | undefined): NoticeKind[] => {
  if (!stop) return ['made_to_stand', 'reopened', 'dropped', 'moved'];
  return stop.status === 'pending'
    ? ['reopened', 'rest', 'added', 'edited']
    : ['rest_returned', 'made_to_stand'];
};

const changeOf = (notices: Notice[], stop: Delivery | undefined): StopNews['change'] => {
  if (stop?.status !== 'pending') return null;
  const isRest = notices.some(({ kind }) => kind === 'rest');
  const before = isRest ? { ...stop, invoices: [] } : notices.find(each => each.before)?.before;
  const difference = before && differenceBetween(before, stop);
  return difference ? { before, after: stop, difference } : null;
};

const newsOfStop = (notices: Notice[], stop: Delivery | undefined): StopNews[] => {
  const kind = kindsFor(stop).find(each => notices.some(notice => notice.kind === each));
  const change = changeOf(notices, stop);
  // An edit that was taken back leaves nothing to tell.
  if (!kind || (kind === 'edited' && !change)) return [];
  const { deliveryId, customerName } = notices[0] as Notice;
  return [
    {
      deliveryId,
      customerName,
      sequence: stop?.sequence,
      kind,
      reasons: [...new Set(notices.flatMap(({ reason }) => reason ?? []))],
      change,
      noticeIds: notices.map(({ id }) => id),
    },
  ];
};

/** `seenIds` is undefined for a trip that the driver has not looked at, whose planning is no news. */
export const newsOf = (trip: Trip, seenIds: readonly string[] | undefined): StopNews[] => {
  if (!trip.notices?.length || trip.status === 'cancelled') return [];
  const seen = new Set(seenIds);
  const unseen = trip.notices.filter(({ id, isPlanning }) =>
    seenIds ? !seen.has(id) : !isPlanning,
  );
  const stops = new Map(trip.deliveries.map(stop => [stop.id, stop]));
  return [...groupBy(unseen, ({ deliveryId }) => deliveryId)].flatMap(([id, notices]) =>
    newsOfStop(notices, stops.get(id)),
  );
};

/** Stops to which the same thing happened for the same reason are told together. */
export const groupAlike = (news: readonly StopNews[]): StopNews[][] => [
  ...groupBy(news, ({ kind, reasons }) => JSON.stringify([kind, reasons])).values(),
];
