import type { Tone } from '@haulnote/presentation/look/palette';
import type { DrivingClocks, Gauge } from '@haulnote/contract/journey/driving-clock.rule';
import type { LimitRule } from '@haulnote/contract/journey/driving-presets';
import { MINUTE_MS } from '@haulnote/contract/journey/journey.rule';

export const WARNING_MS = 30 * MINUTE_MS;

type Horizon = 'break' | 'day';

export const horizonOf = (rule: LimitRule): Horizon => (rule === 'break' ? 'break' : 'day');

/** The one thing that the driver most needs to know about their clocks. */
export interface Advice {
  key: `${'due' | 'over' | 'until' | 'done'}.${Horizon}` | 'notABreak' | 'notDrivingHint';
  tone: Tone;
  /** The moment that it speaks of. */
  at: number;
}

export const isSpent = ({ usedMinutes, limitMinutes }: Gauge): boolean =>
  usedMinutes >= limitMinutes;

const nearestLimit = (gauges: readonly Gauge[], now: number): Advice | undefined =>
  gauges
    .flatMap(({ rule, dueAt: at }): Advice[] => {
      if (at === null) return [];
      if (at < now) return [{ key: `over.${horizonOf(rule)}`, tone: 'failed', at }];
      const tone = at - now <= WARNING_MS ? 'occurrence' : 'neutral';
      return [{ key: `due.${horizonOf(rule)}`, tone, at }];
    })
    .sort((a, b) => a.at - b.at)[0];

export const adviceOf = (clocks: DrivingClocks, now: number): Advice => {
  const { current, gauges, breakCompleteAt, restCompleteAt } = clocks;
  const limit = nearestLimit(gauges, now);
  if (limit && (current?.activity === 'driving' || limit.tone !== 'neutral')) return limit;

  const completion = (horizon: Horizon, at: number): Advice =>
    at <= now
      ? { key: `done.${horizon}`, tone: 'done', at }
      : { key: `until.${horizon}`, tone: 'action', at };
  // Once the day is spent, a whole break does not let the driver go on.
  const isDaySpent = gauges.some(gauge => gauge.rule !== 'break' && isSpent(gauge));
  if (restCompleteAt !== null && (isDaySpent || restCompleteAt <= now))
    return completion('day', restCompleteAt);
  if (breakCompleteAt !== null) return completion('break', breakCompleteAt);
  return { key: current ? 'notABreak' : 'notDrivingHint', tone: 'neutral', at: now };
};
