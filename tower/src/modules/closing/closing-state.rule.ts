import { isLineClosed, receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { Closing } from '@haulnote/contract/closing/closing.schema';
import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import { isTripSettled } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';

export type ClosingState = 'not_checked_in' | 'undecided' | 'not_settled' | 'closed';

/** Empty until the trip has ended and loaded. */
export const statesOf = (trip?: Trip, closing?: Closing): ClosingState[] => {
  if (!trip || !closing || isOpen(trip)) return [];
  const { lines, isClosedOnPaper } = closing;
  if (isClosedOnPaper) return ['closed'];
  const isCounted = lines.every(receivedOf);
  const open: ClosingState[] = [
    ...(lines.every(isLineClosed) ? [] : ([isCounted ? 'undecided' : 'not_checked_in'] as const)),
    ...(isTripSettled(trip) ? [] : ['not_settled' as const]),
  ];
  return open.length > 0 ? open : ['closed'];
};
