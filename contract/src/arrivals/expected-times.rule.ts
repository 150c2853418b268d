import { isLocated, type Place, type Point } from '../core/place.util';
import type { DeliveryWindow } from '../deliveries/revision.schema';
import type { JourneyType } from '../journey/journey.schema';
import { estimateLeg } from '../planner/travel.rule';
import type { TimedPoint } from './arrival.rule';
import type { Eta } from './arrival.schema';
import type { Pace } from './pace.rule';
import type { ExpectedStop, NoEtaReason } from './situation.schema';
import { windowFor } from './window.rule';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Beyond this a night's rest comes between, and nobody knows when. */
export const HORIZON_HOURS = 12;
const LONGEST_OVERDUE = HOUR;
const LONGEST_BREAK = 2 * HOUR;
const DRIVE_STRAY = 0.25;
const ROUNDING = 5 * MINUTE;
const NARROWEST_RANGE = 15 * MINUTE;

const USUAL_BREAKS: Partial<Record<JourneyType, number>> = {
  meal_break: HOUR,
  rest: 30 * MINUTE,
  driving_end: 30 * MINUTE,
};

export interface StopAhead extends Place {
  id: string;
  name: string;
  /** In order. None means any time. */
  windows: readonly DeliveryWindow[];
}

export interface Progress {
  lastPlace: TimedPoint | null;
  /** Set when the driver is at the first of the stops. */
  arrivedAt: string | null;
  /** What the driver last logged, unless a note has come since. */
  logged: { type: JourneyType; at: string } | null;
  /** The driver has reported a problem since the last note, and not that it is over. */
  isHeldUp: boolean;
}

/** A moment, in milliseconds, and how far from it the truth may lie. */
interface Guess {
  at: number;
  stray: number;
}

const after = ({ at, stray }: Guess, length: number, ownStray: number): Guess => ({
  at: at + length,
  stray: Math.hypot(stray, ownStray),
});

/** Waiting for a window to open absorbs earlier delays. */
const notBefore = (guess: Guess, opening: number): Guess =>
  guess.at >= opening
    ? guess
    : { at: opening, stray: Math.max(0, guess.at + guess.stray - opening) };

const rangeOf = ({ at, stray }: Guess, earliest: number): Eta => {
  const from = Math.floor(Math.max(earliest, at - stray) / ROUNDING) * ROUNDING;
  const to = Math.max(from + NARROWEST_RANGE, Math.ceil((at + stray) / ROUNDING) * ROUNDING);
  return { from: new Date(from).toISOString(), to: new Date(to).toISOString() };
};

const openingOf = (window: DeliveryWindow | null): number => (window ? Date.parse(window.from) : 0);

const minutesLate = (window: DeliveryWindow | null, arrival: number): number =>
  window ? Math.max(0, Math.ceil((arrival - Date.parse(window.to)) / MINUTE)) : 0;

const driveTime = (from: Point, to: Place, { slowness, legSeconds }: Pace): number =>
  1000 * slowness * (isLocated(to) ? estimateLeg(from, to).seconds : legSeconds);

/** A stay that has outlasted the usual one is taken to go on for half as long again, up to an hour. */
const leavingOf = (stop: StopAhead, arrival: number, pace: Pace, now: number): Guess => {
  const servedFrom = Math.max(arrival, openingOf(windowFor(stop.windows, arrival)));
  const usualEnd = servedFrom + pace.stopSeconds * 1000;
  const overrun = Math.min(HOUR, Math.max(0, now - usualEnd) / 2);
  return after({ at: Math.max(now, usualEnd), stray: pace.straySeconds * 1000 }, overrun, overrun);
};

/** When the vehicle sets out for the next stop, or why nobody can say. */
const departureOf = (
  first: StopAhead,
  { lastPlace, arrivedAt, logged, isHeldUp }: Progress,
  pace: Pace,
  now: number,
): Guess | NoEtaReason => {
  if (isHeldUp) return 'held_up';
  if (!lastPlace) return 'no_position';
  const departure = arrivedAt
    ? leavingOf(first, Date.parse(arrivedAt), pace, now)
    : { at: Date.parse(lastPlace.at), stray: 0 };

  const usualBreak = logged && USUAL_BREAKS[logged.type];
  if (usualBreak) {
    const began = Date.parse(logged.at);
    if (now - began > LONGEST_BREAK) return 'resting';
    const at = Math.max(departure.at, began + usualBreak, now);
    return after({ ...departure, at }, 0, usualBreak / 2);
  }
  const noteDueAt = departure.at + driveTime(lastPlace, first, pace) + pace.stopSeconds * 1000;
  return now - noteDueAt > LONGEST_OVERDUE ? 'old_position' : departure;
};

type Outlook = Pick<ExpectedStop, 'eta' | 'noEtaReason' | 'window' | 'lateMinutes'>;

const noEta = (noEtaReason: NoEtaReason, { windows }: StopAhead, at: number): Outlook => {
  const window = windowFor(windows, at);
  return { eta: null, noEtaReason, window, lateMinutes: minutesLate(window, at) };
};

const outlooksAlong = (
  stops: readonly StopAhead[],
  start: { place: Point; departure: Guess },
  pace: Pace,
  now: number,
): Outlook[] => {
  let { place, departure } = start;
  return stops.map(stop => {
    const drive = driveTime(place, stop, pace);
    const driven = after(departure, drive, isLocated(stop) ? drive * DRIVE_STRAY : drive);
    const arrival = { ...driven, at: Math.max(driven.at, now) };
    const window = windowFor(stop.windows, arrival.at);
    const service = notBefore(arrival, openingOf(window));
    departure = after(service, pace.stopSeconds * 1000, pace.straySeconds * 1000);

    if (!isLocated(stop)) return noEta('no_pin', stop, now);
    place = stop;
    if (service.at - now > HORIZON_HOURS * HOUR) return noEta('too_far_ahead', stop, now);
    const eta = rangeOf(service, Math.max(now, openingOf(window)));
    return { eta, noEtaReason: null, window, lateMinutes: minutesLate(window, arrival.at) };
  });
};

/** When each stop is expected, if they are visited in this order. */
export const expectStops = (
  stops: readonly StopAhead[],
  progress: Progress,
  pace: Pace,
  now: number,
): ExpectedStop[] => {
  const [first] = stops;
  if (!first) return [];
  const { arrivedAt, lastPlace } = progress;
  const reached = arrivedAt ? [noEta('arrived', first, Date.parse(arrivedAt))] : [];
  const ahead = stops.slice(reached.length);
  const departure = departureOf(first, progress, pace, now);
  const outlooks = reached.concat(
    typeof departure === 'string'
      ? ahead.map(stop => noEta(departure, stop, now))
      : outlooksAlong(ahead, { place: lastPlace as Point, departure }, pace, now),
  );
  return stops.map(({ id, name }, stopsAhead) => ({
    deliveryId: id,
    customerName: name,
    stopsAhead,
    ...(outlooks[stopsAhead] as Outlook),
  }));
};
