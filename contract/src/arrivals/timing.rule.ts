import type { Deviation, TimingKind } from '../deviations/deviation.schema';
import type { ExpectedStop, TripSituation } from './situation.schema';

export const LONG_WAIT_MINUTES = 60;
const LATE_START_MINUTES = 30;

/** An estimate this close to a window's end could flip from one minute to the next. */
const DOUBTFUL_MINUTES = 5;

export interface TimingTrouble {
  kind: TimingKind;
  deliveryId: string | null;
  /** Null when it is in doubt: that raises no deviation, and closes none. */
  minutes: number | null;
  occurredAt: string;
  context: Pick<Deviation['context'], 'dueAt' | 'arrivalSource'>;
}

// Rounded up, so that a time just past a threshold does not read as the threshold itself.
const minutesSince = (at: string, now: number): number =>
  Math.ceil((now - Date.parse(at)) / 60_000);

const windowTroubles = (stop: ExpectedStop, now: number): TimingTrouble[] => {
  const { deliveryId, window, lateMinutes, noEtaReason } = stop;
  if (!window) return [];
  const about = { deliveryId, context: { dueAt: window.to } };
  if (lateMinutes > 0 && now > Date.parse(window.to)) {
    const minutes = noEtaReason === 'arrived' ? lateMinutes : minutesSince(window.to, now);
    return [{ ...about, kind: 'window_missed', minutes, occurredAt: window.to }];
  }
  const isUnknown = noEtaReason !== null && noEtaReason !== 'arrived';
  if (lateMinutes === 0 && !isUnknown) return [];
  const minutes = lateMinutes > DOUBTFUL_MINUTES ? lateMinutes : null;
  return [{ ...about, kind: 'window_at_risk', minutes, occurredAt: new Date(now).toISOString() }];
};

/** A driver who came early is not being kept waiting until the window has opened. */
const waitTroubles = ({ atStop, stops: [stop] }: TripSituation, now: number): TimingTrouble[] => {
  if (!atStop) return [];
  const { deliveryId, since, source } = atStop;
  const minutes = minutesSince(since, now);
  const minutesOpen = minutesSince(stop?.window?.from ?? since, now);
  const context = { arrivalSource: source };
  return Math.min(minutes, minutesOpen) > LONG_WAIT_MINUTES
    ? [{ kind: 'long_wait', deliveryId, minutes, occurredAt: since, context }]
    : [];
};

export const troublesOf = (situation: TripSituation, now: number): TimingTrouble[] => [
  ...waitTroubles(situation, now),
  ...situation.stops.flatMap(stop => windowTroubles(stop, now)),
];

/** For a trip that has not started. */
export const startTroubles = (plannedStart: string, now: number): TimingTrouble[] => {
  const minutes = minutesSince(plannedStart, now);
  const context = { dueAt: plannedStart };
  return minutes > LATE_START_MINUTES
    ? [{ kind: 'late_start', deliveryId: null, minutes, occurredAt: plannedStart, context }]
    : [];
};
