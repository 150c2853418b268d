import { extended } from '../core/extended.util';
import { digestOf } from '../core/digest.util';
import { changesOfList, markOfList, withListChanges } from '../core/list-changes.rule';
import { withOutcome } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { Notice } from './notice.schema';
import {
  FIELDS_APART,
  forEachList,
  PROGRESS_FIELDS,
  RECORD_LISTS,
  type RecordList,
  type StopChange,
  type StopOutline,
  type TripChanges,
  type TripDetails,
  type TripListChanges,
  type TripListMarks,
  type TripMarks,
  type TripProgress,
} from './trip-changes.schema';
import type { Trip, TripSummary } from './trip.schema';

const without = <Shape extends object, Key extends keyof Shape>(
  shape: Shape,
  keys: readonly Key[],
): Omit<Shape, Key> => {
  const kept = Object.entries(shape).filter(([key]) => !keys.includes(key as Key));
  return Object.fromEntries(kept) as Omit<Shape, Key>;
};

const progressOf = ({ revision, asOf, resolvedCount }: TripProgress): TripProgress => ({
  revision,
  asOf,
  resolvedCount,
});

const withoutProgress = (summary: TripSummary) => without(summary, PROGRESS_FIELDS);

const detailsOf = (trip: Trip): [TripDetails] => [without(trip, FIELDS_APART)];

// The running trip stands before all that are planned after it.
const SINGLE_TRIPS = 8;

export const marksOfTripList = (held: readonly TripSummary[]): TripListMarks => ({
  details: markOfList(held.map(withoutProgress)),
  progress: markOfList(held.map(progressOf), SINGLE_TRIPS),
});

export const changesOfTripList = (
  trips: readonly TripSummary[],
  marks: TripListMarks,
): TripListChanges => ({
  count: trips.length,
  details: changesOfList(trips.map(withoutProgress), marks.details),
  progress: changesOfList(trips.map(progressOf), marks.progress),
});

/** Gives `held` itself when nothing changed. */
export const withTripListChanges = (
  held: TripSummary[],
  changes: TripListChanges,
): TripSummary[] => {
  if (!changes.details && !changes.progress) return held;
  const progress = withListChanges(held.map(progressOf), changes.progress);
  return withListChanges(held.map(withoutProgress), changes.details).map((details, at) => ({
    ...details,
    ...(progress[at] as TripProgress),
  }));
};

/** Null for a copy that an earlier release stored or served, which can only be fetched whole. */
export const marksOfTrip = (held: Trip): TripMarks | null =>
  held.asOf && held.stopsMark
    ? {
        since: held.asOf,
        stopsMark: held.stopsMark,
        noticeCount: String(held.notices?.length ?? 0),
        details: markOfList(detailsOf(held)),
        ...forEachList(name => markOfList(held[name])),
      }
    : null;

export const outlineOf = ({ id, sequence, customer }: Delivery): StopOutline => ({
  id,
  sequence,
  lastReceiverName: customer.lastReceiverName,
  lastReceiverDoc: customer.lastReceiverDoc,
});

/** Covers what can change on a stop or a notice that none of the trip's events names. */
export const checkOf = (stops: readonly StopOutline[], notices: readonly Notice[]): string =>
  digestOf([
    stops.map(stop => [stop.id, stop.sequence, stop.lastReceiverName, stop.lastReceiverDoc]),
    notices.map(({ id, isPlanning, reason }) => [id, isPlanning, reason]),
  ]);

type StopChanges = Pick<TripChanges, 'stops' | 'leftStopIds'>;

const idsWithNewNotices = ({ stops, leftStopIds }: StopChanges): Set<string> =>
  new Set([...leftStopIds, ...stops.filter(stop => stop.visit ?? stop.whole).map(({ id }) => id)]);

/** `trip` need hold no stops, and of its records only those of `lists`. The others count as unchanged. */
export const changesOfTrip = (
  trip: Trip,
  marks: TripMarks,
  { outlines, ...ofStops }: StopChanges & { outlines: readonly StopOutline[] },
  lists: readonly RecordList[] = RECORD_LISTS,
): TripChanges => {
  const { notices = [] } = trip;
  const renewed = idsWithNewNotices(ofStops);
  const records = forEachList(name =>
    lists.includes(name) ? changesOfList<unknown>(trip[name] ?? [], marks[name]) : undefined,
  ) as Pick<TripChanges, RecordList>;
  return extended(extended(progressOf(trip), records), ofStops, {
    stopsMark: trip.stopsMark,
    litresOfOthers: lists.includes('expenses') ? trip.litresOfOthers : undefined,
    details: changesOfList(detailsOf(trip), marks.details),
    notices: notices.flatMap((item, at) => (renewed.has(item.deliveryId) ? { at, item } : [])),
    check: checkOf(outlines, notices),
  });
};

const changedStop = (held: Delivery | undefined, change: StopChange): Delivery | null => {
  const { sequence, lastReceiverName, lastReceiverDoc, visit, whole } = change;
  const stop = whole ?? held;
  if (!stop || (visit && visit.editedAt !== stop.editedAt)) return null;
  const customer = { ...stop.customer, lastReceiverName, lastReceiverDoc };
  const outlined = { ...stop, sequence, customer };
  return visit ? withOutcome({ ...outlined, ...visit }) : outlined;
};

/** The trip as a whole fetch would give it. Null when the changes do not fit this copy, so that one is needed. */
export const withTripChanges = (held: Trip, changes: TripChanges): Trip | null => {
  const heldStops = new Map(held.deliveries.map(stop => [stop.id, stop]));
  const named = new Set([...changes.leftStopIds, ...changes.stops.map(({ id }) => id)]);
  const deliveries = held.deliveries.filter(({ id }) => !named.has(id));
  for (const change of changes.stops) {
    const stop = changedStop(heldStops.get(change.id), change);
    if (!stop) return null;
    deliveries.splice(change.at, 0, stop);
  }

  const renewed = idsWithNewNotices(changes);
  const notices = (held.notices ?? []).filter(({ deliveryId }) => !renewed.has(deliveryId));
  for (const { at, item } of changes.notices) notices.splice(at, 0, item);

  if (checkOf(deliveries.map(outlineOf), notices) !== changes.check) return null;
  const { litresOfOthers = held.litresOfOthers, stopsMark } = changes;
  return {
    ...(withListChanges(detailsOf(held), changes.details)[0] as TripDetails),
    ...progressOf(changes),
    ...(forEachList(name => withListChanges<unknown>(held[name], changes[name])) as Pick<
      Trip,
      RecordList
    >),
    stopsMark,
    litresOfOthers,
    deliveries,
    notices,
  };
};
