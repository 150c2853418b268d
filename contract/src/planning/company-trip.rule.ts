import { inOrderOf } from '../core/in-order.util';
import type { Problems } from '../core/problem';
import type { TripStatus } from '../trips/trip.schema';
import type { CompanyTrip, TripDetails } from './company-trip.schema';

export const OPEN_STATUSES: readonly TripStatus[] = ['available', 'in_progress'];

export const isOpen = ({ status }: { status: TripStatus }): boolean =>
  OPEN_STATUSES.includes(status);

export const detailsOf = ({
  code,
  vehicleId,
  driverId,
  plannedStart,
}: TripDetails): TripDetails => ({
  code,
  vehicleId,
  driverId,
  plannedStart,
});

/** Makes whole a trip that was read `since` an earlier reading. */
export const withEarlierStops = (trip: CompanyTrip, earlier?: CompanyTrip): CompanyTrip => ({
  ...trip,
  deliveries: inOrderOf(trip.stopIds, [...(earlier?.deliveries ?? []), ...trip.deliveries]),
});

/** A running trip needs a driver, and keeps the vehicle on whose odometer it started. */
export const checkReassignment = (
  trip: TripDetails & { status: TripStatus },
  next: TripDetails,
): Problems =>
  trip.status === 'in_progress'
    ? {
        ...(next.driverId === null && { driverId: 'driver_needed' }),
        ...(next.vehicleId !== trip.vehicleId && { vehicleId: 'vehicle_fixed' }),
      }
    : {};
