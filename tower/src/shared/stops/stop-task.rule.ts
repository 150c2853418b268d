import type { Delivery, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';

const TASKS = {
  resolved: ['reopen'],
  planned: ['edit', 'earlier', 'later', 'position', 'move', 'remove', 'drop'],
  returned: ['edit', 'move', 'drop'],
  dropped: ['restore'],
} as const;

export type StopTask = (typeof TASKS)[keyof typeof TASKS][number];

/** What an operator can do with a stop. The lists are constants, which keeps memoised cards still. */
export const tasksFor = (
  stop: Delivery & { returnReason?: ReturnReason | null },
  trip: { status: TripStatus } | undefined,
): readonly StopTask[] => {
  if (isResolved(stop)) return TASKS.resolved;
  if (trip && isOpen(trip)) return TASKS.planned;
  return stop.returnReason === 'dropped' ? TASKS.dropped : TASKS.returned;
};

export const pathOfStop = ({ id, tripId }: Pick<Delivery, 'id' | 'tripId'>): string =>
  tripId ? `/trips/${tripId}?stop=${id}` : `/deliveries/${id}`;
