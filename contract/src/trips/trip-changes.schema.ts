import * as v from 'valibot';
import { listChanges, ListMark, Place, type ListChanges } from '../core/list-changes.rule';
import { Customer, Delivery } from '../deliveries/delivery.schema';
import { Notice } from './notice.schema';
import { Trip, TripSummary } from './trip.schema';

/** A trip's `asOf`, as a reader hands it back. */
export const AsOf = v.pipe(v.string(), v.regex(/^[1-9]\d{0,17}(\.[0-9a-f]{1,16}\.\d{1,9})?$/));

/** These change with nearly every record, so they travel apart from the trip's details. */
export const PROGRESS_FIELDS = ['revision', 'asOf', 'resolvedCount'] as const;

export const TripProgress = v.pick(TripSummary, [...PROGRESS_FIELDS]);
export type TripProgress = v.InferOutput<typeof TripProgress>;

export const TripListMarks = v.object({ details: ListMark, progress: ListMark });
export type TripListMarks = v.InferOutput<typeof TripListMarks>;

export const TripListChanges = v.object({
  /** No other reply has it, so that a captive portal's JSON does not read as "no change". */
  count: Place,
  details: listChanges(v.omit(TripSummary, [...PROGRESS_FIELDS])),
  progress: listChanges(TripProgress),
});
export type TripListChanges = v.InferOutput<typeof TripListChanges>;

/** A list that is not named here counts among the trip's details, and travels whole. */
export const RECORD_LISTS = [
  'corrections',
  'stopTaps',
  'journeyEvents',
  'expenses',
  'advances',
  'payments',
  'loadChecks',
  'problemReports',
  'undelivered',
  'checkedIn',
] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

export const forEachList = <Value>(
  valueOf: (name: RecordList) => Value,
): Record<RecordList, Value> =>
  Object.fromEntries(RECORD_LISTS.map(name => [name, valueOf(name)])) as Record<RecordList, Value>;

const itemSchemaOf = (name: RecordList): v.GenericSchema => {
  const list = Trip.entries[name];
  return 'wrapped' in list ? list.wrapped.item : list.item;
};

const recordListEntries = forEachList(name => listChanges(itemSchemaOf(name))) as {
  [Name in RecordList]: v.OptionalSchema<
    v.GenericSchema<ListChanges<NonNullable<Trip[Name]>[number]>>,
    undefined
  >;
};

export const FIELDS_APART = [
  ...PROGRESS_FIELDS,
  ...RECORD_LISTS,
  'stopsMark',
  'deliveries',
  'notices',
  'litresOfOthers',
] as const;

export const TripDetails = v.omit(Trip, [...FIELDS_APART]);
export type TripDetails = v.InferOutput<typeof TripDetails>;

export const TripMarks = v.object({
  since: v.optional(AsOf),
  stopsMark: v.optional(v.pipe(v.string(), v.regex(/^\d{1,17}(\.[0-9a-z]{1,11})?$/)), '0'),
  noticeCount: v.optional(v.pipe(v.string(), v.regex(/^\d{1,6}$/)), '0'),
  details: ListMark,
  ...forEachList(() => ListMark),
});
export type TripMarks = v.InferOutput<typeof TripMarks>;

/** What can change on many stops at once, or through another trip. */
export const StopOutline = v.object({
  ...v.pick(Delivery, ['id', 'sequence']).entries,
  ...v.pick(Customer, ['lastReceiverName', 'lastReceiverDoc']).entries,
});
export type StopOutline = v.InferOutput<typeof StopOutline>;

export const StopChange = v.object({
  at: Place,
  ...StopOutline.entries,
  /** For a stop whose notes changed and whose revision did not. Its results follow from them. */
  visit: v.optional(v.pick(Delivery, ['status', 'editedAt', 'receivingHours', 'notes'])),
  whole: v.optional(Delivery),
});
export type StopChange = v.InferOutput<typeof StopChange>;

export const TripChanges = v.object({
  ...TripProgress.entries,
  ...v.pick(Trip, ['stopsMark', 'litresOfOthers']).entries,
  details: listChanges(TripDetails),
  ...recordListEntries,
  /** In the trip's order. The other stops keep their order among themselves. */
  stops: v.array(StopChange),
  leftStopIds: v.array(v.string()),
  /** They replace the notices of the stops that left, and of those sent with `visit` or `whole`. */
  notices: v.array(v.object({ at: Place, item: Notice })),
  /** What `checkOf` gives for the merged trip. */
  check: v.string(),
});
export type TripChanges = v.InferOutput<typeof TripChanges>;
