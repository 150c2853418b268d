import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, ReturnReason } from '@haulnote/contract/deliveries/delivery.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { StopSummary } from '@haulnote/contract/planning/stop.schema';
import { isResolved } from '@haulnote/contract/trips/trip.rule';
import type { TripStatus } from '@haulnote/contract/trips/trip.schema';

const ACTIONS = {
  resolved: ['reopen'],
  planned: ['edit', 'earlier', 'later', 'position', 'move', 'remove', 'drop'],
  returned: ['edit', 'move', 'drop'],
  dropped: ['restore'],
} as const;

export type MenuAction = (typeof ACTIONS)[keyof typeof ACTIONS][number];

/** These are offered beside the late note that they are about. */
export type LateNoteDecision = 'stand' | 'setAside';

export type StopAction = MenuAction | LateNoteDecision;

/** What an operator can do with a stop. The lists are constants, which keeps memoised cards still. */
export const stopActionsFor = (
  stop: Delivery & { returnReason?: ReturnReason | null },
  trip: { status: TripStatus } | undefined,
): readonly MenuAction[] => {
  if (isResolved(stop)) return ACTIONS.resolved;
  if (trip && isOpen(trip)) return ACTIONS.planned;
  return stop.returnReason === 'dropped' ? ACTIONS.dropped : ACTIONS.returned;
};

export type StopToMove = Pick<StopSummary, 'id' | 'tripId' | 'customerName' | 'lateNoteId'>;

export const toStopToMove = (stop: Delivery): StopToMove => ({
  id: stop.id,
  tripId: stop.tripId,
  customerName: stop.customer.name,
  lateNoteId: lateNoteOf(stop)?.id ?? null,
});

export const pathOfStop = ({ id, tripId }: Pick<Delivery, 'id' | 'tripId'>): string =>
  tripId ? `/trips/${tripId}?stop=${id}` : `/deliveries/${id}`;
