import { clocksOf, type Breach } from './driving-clock.rule';
import type { DrivingPreset } from './driving-presets';
import { periodsOf, type Period } from './logbook.rule';
import type { Logbook } from './logbook.schema';

/** What the server knows of a logbook's weak spots. */
export interface Doubts {
  /** Neither a tap nor the positions show when the vehicle stopped. */
  untimedVisitIds: readonly string[];
  /** The office ended them, and the driver never did. */
  unendedTripIds: readonly string[];
}

/** What a possible breach lacks to be certain. */
export interface MissingProof {
  untimedStops: number;
  /** When the driver's records break off, though the count runs on. */
  unrecordedSince: string | null;
}

export interface JudgedBreach extends Breach {
  /** Null when the known time alone is past the limit. */
  missing: MissingProof | null;
}

/** A period, with the part of it that the driver's records vouch for. */
interface Stretch extends Period {
  knownFrom: number;
  knownTo: number;
  untimedStops: number;
}

const stretchesOf = (logbook: Logbook, doubts: Doubts, now: number): Stretch[] => {
  const visits = logbook.visits.map(({ id, arrivedAt, savedAt }) => ({
    at: Date.parse(arrivedAt ?? savedAt ?? ''),
    isUntimed: doubts.untimedVisitIds.includes(id),
  }));
  const isDriversOwn = ({ source, tripId }: Period): boolean =>
    source !== 'trip_lost' && !(source === 'trip_end' && doubts.unendedTripIds.includes(tripId));

  return periodsOf(logbook, now).map((period, index, periods) => {
    const { activity, from, to } = period;
    const within = visits.filter(({ at }) => from < at && at <= to);
    const untimed = activity === 'driving' ? within.filter(({ isUntimed }) => isUntimed) : [];
    const lastOf = (some: typeof visits): number => Math.max(from, ...some.map(({ at }) => at));
    const next = periods[index + 1];
    const isEndKnown = activity === 'resting' || (next && isDriversOwn(next));
    return {
      ...period,
      knownFrom: lastOf(untimed),
      knownTo: isEndKnown ? to : lastOf(within),
      untimedStops: untimed.length,
    };
  });
};

/** The way to an untimed stop may all have been a wait there, and the time after the last record a rest. */
const inDriversFavour = (stretch: Stretch): Period[] => [
  { ...stretch, activity: 'working', to: stretch.knownFrom },
  { ...stretch, from: stretch.knownFrom, to: stretch.knownTo },
  { ...stretch, activity: 'resting', from: stretch.knownTo },
];

const missingFrom = (
  { rule, since, until }: Breach,
  stretches: readonly Stretch[],
): MissingProof => {
  const counted = stretches.filter(({ from, to }) => from < until && since < to);
  const unended = counted.find(({ knownTo, to }) => knownTo < to);
  // A wait at a stop is work too.
  const stopCounts = rule === 'daily_work' ? [] : counted.map(({ untimedStops }) => untimedStops);
  return {
    untimedStops: stopCounts.reduce((sum, count) => sum + count, 0),
    unrecordedSince: unended ? new Date(unended.knownTo).toISOString() : null,
  };
};

const isSameCount = (a: Breach, b: Breach): boolean =>
  a.rule === b.rule && a.since < b.until && b.since < a.until;

/** A breach is certain only if it remains when every doubt is settled in the driver's favour. */
export const judgeBreaches = (
  logbook: Logbook,
  doubts: Doubts,
  preset: DrivingPreset,
  now: number,
): JudgedBreach[] => {
  const stretches = stretchesOf(logbook, doubts, now);
  const certain = clocksOf(stretches.flatMap(inDriversFavour), preset, now).breaches;
  const possible = clocksOf(stretches, preset, now).breaches.filter(
    breach => !certain.some(other => isSameCount(breach, other)),
  );
  return [
    ...certain.map(breach => ({ ...breach, missing: null })),
    ...possible.map(breach => ({ ...breach, missing: missingFrom(breach, stretches) })),
  ];
};
