import type { Delivery, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';

const ACTIONS = {
  resolved: ['reopen'],
  planned: ['edit', 'earlier', 'later', 'position', 'move', 'remove', 'drop'],
  returned: ['edit', 'move', 'drop'],
  dropped: ['restore'],
} as const;

export type StopAction = (typeof ACTIONS)[keyof typeof ACTIONS][number];

/** What an operator can do with a stop. The lists are constants, which keeps memoised cards still. */
export const stopActionsFor = (
  stop: Delivery & { returnReason?: ReturnReason | null },
  trip: { status: TripStatus } | undefined,
): readonly StopAction[] => {
  if (isResolved(stop)) return ACTIONS.resolved;
  if (trip && isOpen(trip)) return ACTIONS.planned;
  return stop.returnReason === 'dropped' ? ACTIONS.dropped : ACTIONS.returned;
};

export const pathOfStop = ({ id, tripId }: Pick<Delivery, 'id' | 'tripId'>): string =>
  tripId ? `/trips/${tripId}?stop=${id}` : `/deliveries/${id}`;
