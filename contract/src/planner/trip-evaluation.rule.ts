import type { Leg } from './travel.rule';

// Times are whole seconds from any one origin, and loads are whole numbers in any one unit, such
// as grams. Sums are then exact, so a trip that is just full is never called overloaded.

/** Unloading may begin at any time from `from` to `to`, both included, and may end later. */
export interface ReceivingWindow {
  from: number;
  to: number;
}

export interface StopNeeds {
  load: number;
  serviceSeconds: number;
  /** In any order. A stop with none receives at any time. */
  windows: readonly ReceivingWindow[];
}

/** The driver pauses on the road each time this much driving is done. Waiting is not a break. */
export interface DrivingBreak {
  afterDrivingSeconds: number;
  seconds: number;
}

export interface VehicleLimits {
  /** Unlimited when absent. */
  capacity?: number;
  startAt: number;
  /** The working day, from `startAt` to the trip's end, breaks included. Unlimited when absent. */
  workSeconds?: number;
  drivingBreak?: DrivingBreak;
}

export interface Visit {
  arriveAt: number;
  /** Later than the arrival when the vehicle waits for a window to open. */
  serveAt: number;
  leaveAt: number;
  /** How long after its last window closed the vehicle arrives. */
  lateSeconds: number;
}

export interface TripEvaluation {
  metres: number;
  /** From start to end: driving, breaks, waiting and unloading. */
  seconds: number;
  drivingSeconds: number;
  endAt: number;
  load: number;
  visits: Visit[];
  overload: number;
  overtimeSeconds: number;
  missedWindows: number;
}

/** When unloading can begin, or Infinity once every window has closed. */
export const earliestServiceAt = (
  windows: readonly ReceivingWindow[],
  arriveAt: number,
): number => {
  let earliest = windows.length === 0 ? arriveAt : Infinity;
  for (const { from, to } of windows)
    if (arriveAt <= to) earliest = Math.min(earliest, Math.max(arriveAt, from));
  return earliest;
};

/** How long this much driving takes with its breaks. One that falls due on arrival is not yet taken. */
export const secondsWithBreaks = (drivingSeconds: number, rule?: DrivingBreak): number =>
  rule && drivingSeconds > rule.afterDrivingSeconds
    ? drivingSeconds + (Math.ceil(drivingSeconds / rule.afterDrivingSeconds) - 1) * rule.seconds
    : drivingSeconds;

const visitOf = ({ windows, serviceSeconds }: StopNeeds, arriveAt: number): Visit => {
  const earliest = earliestServiceAt(windows, arriveAt);
  const isLate = earliest === Infinity;
  const serveAt = isLate ? arriveAt : earliest;
  const lateSeconds = isLate ? arriveAt - Math.max(...windows.map(({ to }) => to)) : 0;
  return { arriveAt, serveAt, leaveAt: serveAt + serviceSeconds, lateSeconds };
};

/**
 * Follows a trip in the given order, whatever limits it breaks; a late stop is served on arrival.
 * `legs[n]` leads to `stops[n]`, and one more leg, if given, is the way back.
 */
export const evaluateTrip = (
  { capacity = Infinity, startAt, workSeconds = Infinity, drivingBreak }: VehicleLimits,
  stops: readonly StopNeeds[],
  legs: readonly Leg[],
): TripEvaluation => {
  const visits: Visit[] = [];
  let drivingSeconds = 0;
  let secondsAtStops = 0;
  const timeNow = (): number =>
    startAt + secondsAtStops + secondsWithBreaks(drivingSeconds, drivingBreak);

  legs.forEach((leg, n) => {
    drivingSeconds += leg.seconds;
    const stop = stops[n];
    if (!stop) return;
    const visit = visitOf(stop, timeNow());
    secondsAtStops += visit.leaveAt - visit.arriveAt;
    visits.push(visit);
  });

  const endAt = timeNow();
  const load = stops.reduce((sum, stop) => sum + stop.load, 0);
  return {
    metres: legs.reduce((sum, leg) => sum + leg.metres, 0),
    seconds: endAt - startAt,
    drivingSeconds,
    endAt,
    load,
    visits,
    overload: Math.max(0, load - capacity),
    overtimeSeconds: Math.max(0, endAt - startAt - workSeconds),
    missedWindows: visits.filter(visit => visit.lateSeconds > 0).length,
  };
};

export const isWithinLimits = (trip: TripEvaluation): boolean =>
  trip.overload === 0 && trip.overtimeSeconds === 0 && trip.missedWindows === 0;
