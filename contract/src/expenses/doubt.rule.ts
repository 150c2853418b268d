import { DAY_MS } from '../core/company-time.util';
import { LONG_TRIP_KM } from '../trips/trip.rule';
import type { Trip } from '../trips/trip.schema';
import type { ExpenseFacts } from './expense.schema';

export type TripSpan = Pick<Trip, 'startedAt' | 'endedAt' | 'startOdometer' | 'endOdometer'>;

/** A field that is probably mistyped. A form asks about it, and takes it if the answer is yes. */
export type Doubt = 'date' | 'odometer';

type Doubted = Pick<ExpenseFacts, Doubt>;

// A truck may be filled on Friday for Monday, and a receipt may turn up some days after the trip.
const DAYS_BEFORE_START = 5;
const DAYS_AFTER_END = 7;
const DAYS_BACK_WITHOUT_START = 30;

const isLikelyDate = ({ date }: Doubted, trip: Partial<TripSpan>, now: number): boolean => {
  const earliest = trip.startedAt
    ? Date.parse(trip.startedAt) - DAYS_BEFORE_START * DAY_MS
    : now - DAYS_BACK_WITHOUT_START * DAY_MS;
  const afterEnd = trip.endedAt ? Date.parse(trip.endedAt) + DAYS_AFTER_END * DAY_MS : Infinity;
  // A date has no time zone, so today's may be tomorrow's by this clock.
  return Date.parse(date) >= earliest && Date.parse(date) <= Math.min(now + DAY_MS, afterEnd);
};

const isLikelyOdometer = ({ odometer, date }: Doubted, trip: Partial<TripSpan>): boolean => {
  const { startOdometer = null, endOdometer, startedAt } = trip;
  if (odometer === null || startOdometer === null) return true;
  const daysOut = startedAt ? Math.ceil((Date.parse(date) - Date.parse(startedAt)) / DAY_MS) : 0;
  const furthest = endOdometer ?? startOdometer + LONG_TRIP_KM * (1 + Math.max(0, daysOut));
  return odometer >= startOdometer && odometer <= furthest;
};

export const doubtsAbout = (expense: Doubted, trip: Partial<TripSpan>, now: number): Doubt[] => [
  ...(isLikelyDate(expense, trip, now) ? [] : ['date' as const]),
  ...(isLikelyOdometer(expense, trip) ? [] : ['odometer' as const]),
];

/** The latest likely reading, not the highest, so that one mistyped figure is not offered ever after. */
export const lastKnownOdometer = (trip: TripSpan & Pick<Trip, 'expenses'>): number | null =>
  trip.endOdometer ??
  trip.expenses
    .filter(expense => expense.reviewStatus !== 'rejected' && isLikelyOdometer(expense, trip))
    .reduce((last, { odometer }) => odometer ?? last, trip.startOdometer);
