import type { TimingTrouble } from '@haulnote/contract/arrivals/timing.rule';

export type TripTrouble = TimingTrouble & { tripId: string; driverId: string | null };

/** A deviation of timing that has not ended. */
export type RunningTrouble = Omit<TripTrouble, 'driverId' | 'occurredAt'> & { id: string };

export interface TroubleChanges {
  endedIds: string[];
  measured: (TripTrouble & { id: string })[];
  raised: TripTrouble[];
}

// An estimate is no more exact than this, and rewriting each one every minute would keep the Tower reloading.
const ESTIMATE_STEP_MINUTES = 5;

const keyOf = ({ tripId, kind, deliveryId }: RunningTrouble | TripTrouble): string =>
  `${tripId} ${kind} ${deliveryId}`;

const hasFactsOf = ({ context }: RunningTrouble, found: TripTrouble): boolean =>
  Object.entries(found.context).every(
    ([name, fact]) => context[name as keyof typeof context] === fact,
  );

const isOutdatedBy = (stored: RunningTrouble, found: TripTrouble): boolean => {
  const step = stored.kind === 'window_at_risk' ? ESTIMATE_STEP_MINUTES : 1;
  const drift = Math.abs(Number(stored.minutes) - Number(found.minutes));
  return drift >= step || !hasFactsOf(stored, found);
};

/** What makes the running deviations those that were found. A doubt about another deadline keeps none open. */
export const changesOfTroubles = (
  running: readonly RunningTrouble[],
  found: readonly TripTrouble[],
): TroubleChanges => {
  const unmatched = new Map(found.map(trouble => [keyOf(trouble), trouble]));
  const endedIds: string[] = [];
  const measured: TroubleChanges['measured'] = [];
  for (const stored of running) {
    const same = unmatched.get(keyOf(stored));
    unmatched.delete(keyOf(stored));
    if (!same || (same.minutes === null && !hasFactsOf(stored, same))) endedIds.push(stored.id);
    else if (same.minutes !== null && isOutdatedBy(stored, same))
      measured.push({ ...same, id: stored.id });
  }
  const raised = [...unmatched.values()].filter(
    ({ minutes, driverId }) => minutes !== null && driverId,
  );
  return { endedIds, measured, raised };
};
