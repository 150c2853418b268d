import type { Problems } from '../core/problem';
import type { DeliveryStatus } from '../deliveries/delivery.schema';
import type { TripStatus, TripSummary } from './trip.schema';

export const LONG_TRIP_KM = 2000;

const CLOCK_TOLERANCE_MINUTES = 10;

export const checkEndOdometer = (start: number, end: number): Problems =>
  end < start ? { odometer: `odometer_below_start:${start}` } : {};

export const needsDistanceConfirmation = (start: number, end: number): boolean =>
  end - start > LONG_TRIP_KM;

export const isResolved = (delivery: { status: DeliveryStatus }): boolean =>
  delivery.status !== 'pending';

/** A status, with an available trip whose driver has already set out told apart. */
export const tripStageOf = ({
  status,
  isStartPostponed,
}: Pick<TripSummary, 'status' | 'isStartPostponed'>): TripStatus | 'start_postponed' =>
  isStartPostponed ? 'start_postponed' : status;

export interface ClockEvidence {
  recordedAt: string;
  receivedAt: string;
  tripCreatedAt: string;
  /** The phone's clock at sending, if it told us. */
  phoneTime?: string;
}

/** Minutes by which a phone's clock is ahead (or behind, if negative). Null when it looks right. */
export const clockErrorMinutes = ({
  recordedAt,
  receivedAt,
  tripCreatedAt,
  phoneTime,
}: ClockEvidence): number | null => {
  const minutesAfter = (a: string, b: string): number =>
    Math.round((Date.parse(a) - Date.parse(b)) / 60_000);
  // An old record is normal after hours offline, but none is older than its trip.
  const errors = [
    phoneTime ? minutesAfter(phoneTime, receivedAt) : 0,
    Math.max(0, minutesAfter(recordedAt, receivedAt)),
    Math.min(0, minutesAfter(recordedAt, tripCreatedAt)),
  ];
  return errors.find(minutes => Math.abs(minutes) > CLOCK_TOLERANCE_MINUTES) ?? null;
};
