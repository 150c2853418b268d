import * as v from 'valibot';
import { Count } from '../closing/closing.schema';
import { ARRIVAL_SOURCES } from '../arrivals/arrival.schema';
import { NullableNumber, NullableString } from '../core/value.schema';
import { Delivery } from '../deliveries/delivery.schema';
import { Expense } from '../expenses/expense.schema';
import { LIMIT_RULES } from '../journey/driving-presets';
import { JOURNEY_TYPES, JourneyEvent } from '../journey/journey.schema';
import { MissingInvoice } from '../loading/load-check.schema';
import { PROBLEM_TYPES } from '../problems/problem-report.schema';

/** These follow the clock, and close themselves when they cease to be true. Their figure is minutes. */
export const TIMING_KINDS = ['window_at_risk', 'window_missed', 'long_wait', 'late_start'] as const;
export type TimingKind = (typeof TIMING_KINDS)[number];

export const DEVIATION_KINDS = [
  ...PROBLEM_TYPES,
  'far_from_pin',
  'expense_over_limit',
  'silence',
  'no_location',
  'acceptance_declined',
  'acceptance_failed',
  'acceptance_expired',
  'wrong_clock',
  'after_cancellation',
  'after_reassignment',
  'after_removal',
  'duplicate_note',
  'refused',
  'partial',
  'attempted',
  'handed_back',
  'goods_difference',
  'stub_not_returned',
  'unseen_stop',
  'unseen_edit',
  'driving_breach',
  'possible_breach',
  'start_postponed',
  'no_final_reading',
  'not_loaded',
  ...TIMING_KINDS,
] as const;
export type DeviationKind = (typeof DEVIATION_KINDS)[number];

/** Worst first. */
export const SEVERITIES = ['urgent', 'high', 'normal', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The kind of record that a deviation is about. */
const DEVIATION_SUBJECTS = [
  'start',
  'end',
  'odometer',
  'note',
  'journey_event',
  'expense',
  'hand_back',
  'load_check',
  'problem_report',
  'stop',
  'gap',
] as const;
export type DeviationSubject = (typeof DEVIATION_SUBJECTS)[number];

const DeviationContext = v.partial(
  v.object({
    /** Where a trip started or ended, or was last heard of. */
    lat: NullableNumber,
    lng: NullableNumber,
    odometer: v.number(),
    /** What differed at a check-in, with the operator's words. */
    invoiceNumber: v.string(),
    counts: v.array(Count),
    comment: NullableString,
    /** What a load check did not find. */
    invoices: v.array(MissingInvoice),
    /** The limit of the expense's category at the time. */
    limit: v.string(),
    currency: v.string(),
    /** The driving-time rule that was broken. */
    rule: v.picklist(LIMIT_RULES),
    limitMinutes: v.number(),
    /** What a possible breach lacks: these stops' arrivals, or any record after this time. */
    untimedStops: v.number(),
    unrecordedSince: NullableString,
    /** Later journey notes showed that there was no breach. */
    disproved: v.boolean(),
    /** When a window closes, or a trip was to start. */
    dueAt: v.string(),
    /** How the start of a long wait is known. */
    arrivalSource: v.picklist(ARRIVAL_SOURCES),
    /** Null while a silence, a problem or a deviation of timing lasts. */
    endedAt: NullableString,
    isNavigating: v.boolean(),
    /** Navigation or a rest accounts for the silence so far. */
    isExplained: v.boolean(),
    /** What the driver had last logged when the silence grew too long. */
    activity: v.nullable(v.picklist(JOURNEY_TYPES)),
    /** Points that were taken during the silence, and arrived afterwards. */
    latePoints: v.number(),
  }),
);

export const Deviation = v.object({
  id: v.string(),
  kind: v.picklist(DEVIATION_KINDS),
  severity: v.picklist(SEVERITIES),
  subject: v.picklist(DEVIATION_SUBJECTS),
  subjectId: v.string(),
  /** Metres, an amount or minutes, by the kind. */
  figure: NullableString,
  context: DeviationContext,
  occurredAt: v.string(),
  raisedAt: v.string(),
  tripId: v.string(),
  tripCode: v.string(),
  driverId: v.string(),
  driverName: v.string(),
  deliveryId: NullableString,
  customerName: NullableString,
  closedAt: NullableString,
  closedByName: NullableString,
  closingComment: NullableString,
});
export type Deviation = v.InferOutput<typeof Deviation>;

export const DeviationDetail = v.object({
  ...Deviation.entries,
  delivery: v.nullable(Delivery),
  expense: v.nullable(
    v.pick(Expense, [
      'id',
      'category',
      'amount',
      'currency',
      'date',
      'note',
      'receiptKey',
      'reviewStatus',
    ]),
  ),
  journeyEvent: v.nullable(v.pick(JourneyEvent, ['type', 'note', 'lat', 'lng'])),
  /** The trip's, as it stands now. */
  startOdometer: v.nullable(v.number()),
});
export type DeviationDetail = v.InferOutput<typeof DeviationDetail>;
