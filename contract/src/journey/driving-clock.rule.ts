import type { DrivingPreset, LimitRule } from './driving-presets';
import { MINUTE_MS, wholeMinutes } from './journey.rule';
import { periodsOf, type Activity, type Period } from './logbook.rule';
import type { Logbook } from './logbook.schema';

/** What adds to each count, and what may not go on once it is past its limit. */
const SCOPES: Record<LimitRule, Record<'counted' | 'barred', Activity[]>> = {
  break: { counted: ['driving'], barred: ['driving'] },
  daily_driving: { counted: ['driving'], barred: ['driving'] },
  daily_work: { counted: ['driving', 'working'], barred: ['driving', 'working'] },
  duty_window: { counted: ['driving', 'working', 'resting'], barred: ['driving'] },
};

type Limit = DrivingPreset['limits'][number];

interface Span extends Limit {
  since: number;
  /** When a break or rest cleared the count. Infinity while it stands. */
  until: number;
}

interface Excess {
  tripId: string;
  /** When the limit was passed. */
  at: number;
  minutes: number;
}

interface Count extends Span {
  usedMs: number;
  excess?: Excess;
}

/** A count that went past its limit. However long it goes on, it is one breach. */
export type Breach = Span & Excess;

export interface Gauge extends Limit {
  usedMinutes: number;
  /** When the limit is, or was, reached by carrying on. Null while the driver is not adding to it. */
  dueAt: number | null;
}

/** Times are milliseconds since the epoch. */
export interface DrivingClocks {
  /** Undefined until the driver has logged something. */
  current: Period | undefined;
  gauges: Gauge[];
  /** When the present pause is, or became, a whole break. Null outside a pause. */
  breakCompleteAt: number | null;
  /** The same for the daily rest. */
  restCompleteAt: number | null;
  breaches: Breach[];
}

const addPeriod = (count: Count, { tripId, activity, from, to }: Period): void => {
  count.usedMs += to - from;
  const overMs = count.usedMs - count.limitMinutes * MINUTE_MS;
  if (overMs <= 0 || !SCOPES[count.rule].barred.includes(activity)) return;
  count.excess = {
    ...(count.excess ?? { tripId, at: Math.max(from, to - overMs) }),
    minutes: Math.ceil(count.usedMs / MINUTE_MS),
  };
};

const after = (since: number | null, minutes: number): number | null =>
  since === null ? null : since + Math.round(minutes * MINUTE_MS);

export const clocksOf = (
  allPeriods: readonly Period[],
  preset: DrivingPreset,
  now: number,
): DrivingClocks => {
  const periods = allPeriods.filter(
    ({ from, to }, index, all) => to > from || index === all.length - 1,
  );
  const counts: Count[] = [];
  const standing = new Map<LimitRule, Count>();
  let owed = preset.fullBreak;
  let pauseSince: number | null = null;
  let restSince: number | null = null;

  for (const period of periods) {
    const { activity, from, to } = period;
    const isResting = activity === 'resting';
    const isPausing = isResting || (activity === 'working' && preset.isWorkABreak);
    if (!isPausing && pauseSince !== null)
      owed = standing.has('break')
        ? preset.owedAfter(owed, (from - pauseSince) / MINUTE_MS)
        : preset.fullBreak;
    pauseSince = isPausing ? (pauseSince ?? from) : null;
    restSince = isResting ? (restSince ?? from) : null;

    for (const limit of preset.limits) {
      const isCounted = SCOPES[limit.rule].counted.includes(activity);
      let count = standing.get(limit.rule);
      if (!count) {
        if (isResting || !isCounted) continue;
        count = { ...limit, since: from, until: Infinity, usedMs: 0 };
        standing.set(limit.rule, count);
        counts.push(count);
      }
      if (isCounted) addPeriod(count, period);
      const clearedAt =
        limit.rule === 'break' ? after(pauseSince, owed) : after(restSince, preset.dailyRest);
      if (clearedAt !== null && clearedAt <= to) {
        count.until = clearedAt;
        standing.delete(limit.rule);
      }
    }
  }

  const current = periods[periods.length - 1];
  const activity = current?.activity ?? 'resting';
  return {
    current,
    gauges: preset.limits.map(limit => {
      const usedMs = standing.get(limit.rule)?.usedMs ?? 0;
      const isAdding = activity !== 'resting' && SCOPES[limit.rule].counted.includes(activity);
      return {
        ...limit,
        usedMinutes: wholeMinutes(usedMs),
        dueAt: isAdding ? after(now - usedMs, limit.limitMinutes) : null,
      };
    }),
    breakCompleteAt: after(pauseSince, owed),
    restCompleteAt: after(restSince, preset.dailyRest),
    breaches: counts.flatMap(({ excess, usedMs: _, ...span }) =>
      excess ? [{ ...span, ...excess }] : [],
    ),
  };
};

/** Reads one driver's clocks from their logbook. */
export const readDrivingClocks = (
  logbook: Logbook,
  preset: DrivingPreset,
  now: number,
): DrivingClocks => clocksOf(periodsOf(logbook, now), preset, now);
