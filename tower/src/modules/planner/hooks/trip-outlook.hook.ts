import type { TripOutlook } from '@haulnote/contract/planner/planner.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { plannerRepository } from '../planner.repository';

const REST_MS = 2000;

/** Missing until it has loaded, and for a trip that is over. */
export const useTripOutlook = (trip: Trip): TripOutlook | undefined => {
  const enabled = isOpen(trip);
  const { data } = useLiveQuery(
    plannerRepository.tripOutlook,
    { params: { id: trip.id } },
    { enabled, restMs: REST_MS },
  );
  return enabled ? data : undefined;
};
