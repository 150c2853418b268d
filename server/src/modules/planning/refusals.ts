import type { DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import { ApiError } from '../../core/http/api-error';

export const stopChanged = (): ApiError => new ApiError('stop_changed');

export const tripFull = (): ApiError => new ApiError('trip_full');

export const refuseClosed = (trip: { status: TripStatus }): void => {
  if (!isOpen(trip)) throw new ApiError('trip_closed');
};

export const refuseResolved = (stop: { status: DeliveryStatus }): void => {
  if (isResolved(stop)) throw new ApiError('stop_resolved');
};
