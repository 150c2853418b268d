import { MINUTE_MS } from '../journey/journey.rule';
import type { Period } from '../journey/logbook.rule';
import type { Logbook } from '../journey/logbook.schema';
import type { Span } from './month.rule';

/** Why a day is incomplete. */
export type GapReason = 'not_ended' | 'not_logged' | 'trip_lost';

export interface Gap extends Span {
  reason: GapReason;
}

export interface CheckedPeriods {
  /** The periods whose length is known. */
  known: Period[];
  gaps: Gap[];
}

// The shortest daily rest of any preset. A longer silence may hide a night's sleep.
const LONGEST_SILENCE_MS = 600 * MINUTE_MS;

const gapAt = (reason: GapReason, at: number): Gap => ({ reason, from: at, to: at + 1 });

const isLeftRunning = ({ type, from, to }: Period, visitTimes: readonly number[]): boolean =>
  type !== 'rest' &&
  type !== 'driving_end' &&
  [...visitTimes, to].some(
    (at, index) => at - (visitTimes[index - 1] ?? from) > LONGEST_SILENCE_MS,
  );

const unloggedTrips = ({ trips }: Logbook, periods: readonly Period[]): Gap[] => {
  const loggedIds = new Set(
    periods.filter(({ activity }) => activity !== 'resting').map(({ tripId }) => tripId),
  );
  return trips.flatMap(({ id, endedAt }) =>
    endedAt && !loggedIds.has(id) ? gapAt('not_logged', Date.parse(endedAt)) : [],
  );
};

/** Finds what a logbook leaves unsaid, so that a timesheet marks it and guesses nothing. */
export const checkPeriods = (logbook: Logbook, periods: readonly Period[]): CheckedPeriods => {
  const visitsAhead = logbook.visits
    .flatMap(({ arrivedAt, savedAt }) => arrivedAt ?? savedAt ?? [])
    .map(at => Date.parse(at))
    .sort((a, b) => b - a);
  const takeVisitsUntil = (end: number): number[] => {
    const taken: number[] = [];
    while ((visitsAhead.at(-1) ?? NaN) <= end) taken.push(visitsAhead.pop() as number);
    return taken;
  };
  const notLogged = (at: number): Gap => gapAt('not_logged', at);

  const known: Period[] = [];
  const gaps = takeVisitsUntil(periods[0]?.from ?? Infinity).map(notLogged);
  periods.forEach((period, index) => {
    const visitTimes = takeVisitsUntil(period.to);
    if (isLeftRunning(period, visitTimes)) gaps.push({ ...period, reason: 'not_ended' });
    else known.push(period);
    if (period.activity === 'resting') gaps.push(...visitTimes.map(notLogged));
    else if (periods[index + 1]?.source === 'trip_lost') gaps.push(gapAt('trip_lost', period.to));
  });
  return { known, gaps: [...gaps, ...unloggedTrips(logbook, periods)] };
};
