import { LIMITS } from '@haulnote/contract/core/limits';
import { hasProblems } from '@haulnote/contract/core/problem';
import type { DeliveryStatus } from '@haulnote/contract/deliveries/delivery.schema';
import { findClashes, type Edit } from '@haulnote/contract/planning/edit.rule';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import { conflict, type ApiError } from '../../core/http/api-error';

export const stopChanged = (): ApiError =>
  conflict('stop_changed', 'Someone else has moved or reopened this stop.');

export const tripFull = (): ApiError =>
  conflict('trip_full', `A trip may have at most ${LIMITS.deliveriesPerTrip} stops.`);

export const refuseClosed = (trip: { status: TripStatus }): void => {
  if (!isOpen(trip)) throw conflict('trip_closed', 'This trip has finished or was cancelled.');
};

export const refuseResolved = (stop: { status: DeliveryStatus }): void => {
  if (isResolved(stop))
    throw conflict('stop_resolved', 'The driver has recorded this stop. Reopen it to change it.');
};

export const refuseClashes = <Plan extends object>(stored: Plan, edit: Edit<Plan>): void => {
  const clashes = findClashes(stored, edit);
  if (hasProblems(clashes))
    throw conflict('edit_conflict', 'Someone else has changed the same fields.', clashes);
};
