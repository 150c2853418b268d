import * as v from 'valibot';
import { LIMITS } from '../core/limits';
import { Id, Latitude, Longitude, NullableString } from '../core/value.schema';
import { TimeOfDay } from '../customers/site.schema';
import { RETURN_REASONS } from '../deliveries/delivery.schema';

/** One plan holds this many stops. Those that came in later wait their turn. */
export const MOST_STOPS_TO_PLAN = 3000;

const minutes = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer('not_whole'), v.minValue(least), v.maxValue(most));

const Depot = v.object({ lat: Latitude, lng: Longitude });

export const PlanSettings = v.object({
  depot: v.nullable(Depot),
  startTime: TimeOfDay,
  workMinutes: minutes(1, 24 * 60),
  stopMinutes: minutes(0, 8 * 60),
});
export type PlanSettings = v.InferOutput<typeof PlanSettings>;

export const DEFAULT_PLAN_SETTINGS: PlanSettings = {
  depot: null,
  startTime: '07:00',
  workMinutes: 9 * 60,
  stopMinutes: 10,
};

/** Where the planner takes a stop to be. Anything but a pin is approximate, and is never stored. */
export const PlanPlace = v.object({
  ...Depot.entries,
  precision: v.picklist(['pin', 'postal_code', 'district', 'town']),
});
export type PlanPlace = v.InferOutput<typeof PlanPlace>;

/** What the planner needs of a stop. Times are seconds from the start of the planned day. */
export const RoutedStop = v.object({
  id: v.string(),
  place: v.nullable(PlanPlace),
  /** Of the invoices that state a weight. */
  grams: v.number(),
  isWeightKnown: v.boolean(),
  windows: v.array(v.object({ from: v.number(), to: v.number() })),
  hasLateNote: v.boolean(),
});
export type RoutedStop = v.InferOutput<typeof RoutedStop>;

export const StopToPlan = v.object({
  ...RoutedStop.entries,
  revision: v.number(),
  customerName: v.string(),
  addressText: v.string(),
  district: NullableString,
  city: NullableString,
  invoiceNumbers: v.array(v.string()),
  returnReason: v.nullable(v.picklist(RETURN_REASONS)),
  /** It has no `returnReason` of its own, and carries an invoice that came back from another stop. */
  isRedelivery: v.boolean(),
  /** Its window passed on an earlier day. It is planned in the same hours, and gets them when released. */
  isWindowRenewed: v.boolean(),
});
export type StopToPlan = v.InferOutput<typeof StopToPlan>;

/** A vehicle's trip for one day, until it is released. */
export const Draft = v.object({
  driverId: v.nullable(Id),
  /** Null follows the day's start. */
  startTime: v.nullable(TimeOfDay),
  isLocked: v.boolean(),
  stops: v.pipe(
    v.array(v.object({ id: Id, isLocked: v.boolean() })),
    v.maxLength(LIMITS.deliveriesPerTrip),
  ),
});
export type Draft = v.InferOutput<typeof Draft>;

export const DraftEdit = v.object({ vehicleId: Id, from: Draft, to: Draft });
export type DraftEdit = v.InferOutput<typeof DraftEdit>;

export const TripName = v.object({ id: v.string(), code: v.string() });
export type TripName = v.InferOutput<typeof TripName>;

export const DayVehicle = v.object({
  id: v.string(),
  plate: v.string(),
  model: v.string(),
  capacityKg: v.number(),
  driverName: NullableString,
  /** Whether it is any active driver's usual vehicle. If not, its trip needs a named driver. */
  hasDrivers: v.boolean(),
  draft: Draft,
  /** Its open trips that start on this day, or are still on the road from an earlier one. */
  trips: v.array(TripName),
});
export type DayVehicle = v.InferOutput<typeof DayVehicle>;

const DrivingBreak = v.object({ afterDrivingSeconds: v.number(), seconds: v.number() });

export const DayPlan = v.object({
  day: v.string(),
  timeZone: v.string(),
  settings: PlanSettings,
  /** The usual start or, once that has passed today, the next quarter of an hour. */
  startTime: v.string(),
  drivingBreak: v.optional(DrivingBreak),
  vehicles: v.array(DayVehicle),
  /** Stops that the office has edited since they were put on a draft. */
  editedStopIds: v.array(v.string()),
  otherDays: v.array(v.object({ day: v.string(), stopIds: v.array(v.string()) })),
});
export type DayPlan = v.InferOutput<typeof DayPlan>;

/** The columns of a table, in which a vehicle has a row for each of its usual drivers, or one without a driver. */
const Fleet = v.object({
  ids: v.array(v.string()),
  plates: v.array(v.string()),
  models: v.array(v.string()),
  capacitiesKg: v.array(v.number()),
  driverIds: v.array(NullableString),
  driverNames: v.array(NullableString),
});

/** A day's plan as it is sent, for `dayPlanOf` to put together. In parts, a large fleet takes half the room. */
export const DayPlanParts = v.object({
  ...v.omit(DayPlan, ['vehicles']).entries,
  fleet: Fleet,
  drafts: v.array(v.object({ vehicleId: v.string(), driverName: NullableString, draft: Draft })),
  trips: v.array(v.object({ ...TripName.entries, vehicleId: v.string() })),
});
export type DayPlanParts = v.InferOutput<typeof DayPlanParts>;

/** All that an estimate needs of a trip, its stops aside. An end that is null adds no driving. */
export const TripTerms = v.object({
  origin: v.nullable(PlanPlace),
  destination: v.nullable(PlanPlace),
  stopSeconds: v.number(),
  limits: v.object({
    capacity: v.number(),
    startAt: v.number(),
    workSeconds: v.optional(v.number()),
    drivingBreak: v.optional(DrivingBreak),
  }),
});
export type TripTerms = v.InferOutput<typeof TripTerms>;

/** What remains of a released trip. */
export const TripOutlook = v.object({ terms: TripTerms, stops: v.array(StopToPlan) });
export type TripOutlook = v.InferOutput<typeof TripOutlook>;

export type LeftOutReason =
  | 'too_heavy'
  | 'window_unreachable'
  | 'no_room'
  | 'no_time'
  | 'not_this_day'
  | 'no_place'
  | 'late_note';

/** The result of Suggest trips. It changes nothing until its edits are saved. */
export interface Suggestion {
  edits: DraftEdit[];
  leftOut: { stopId: string; reason: LeftOutReason }[];
}

export interface PlanTotals {
  tripCount: number;
  stopCount: number;
  metres: number;
  seconds: number;
  missedWindows: number;
}

/** The result of Best order. */
export interface BestOrder {
  from: string[];
  to: string[];
  before: PlanTotals;
  after: PlanTotals;
}
