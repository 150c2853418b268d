import { isLocated } from '../core/place.util';
import type { Delivery } from '../deliveries/delivery.schema';
import { hasDrivenOn, isAt, stayStartOf, type TimedPoint } from './arrival.rule';
import { expectStops, type Progress, type StopAhead } from './expected-times.rule';
import { USUAL_PACE, type Pace } from './pace.rule';
import type { AtStop, TripSituation } from './situation.schema';
import { chosenStopIdOf, tappedArrivalOf, withFirst, type TapHistory } from './tap.rule';

/** A vehicle that is seen at a stop for less than this may be passing by. */
const PASSING_MS = { nextStop: 90_000, otherStop: 4 * 60_000 };

export interface RunningTrip extends Omit<Progress, 'arrivedAt'> {
  /** Those that need a visit, in working order. */
  stops: readonly StopAhead[];
  history: TapHistory;
  /** Since the last note, in time order. They matter only at a stop or after an "Arrived" tap. */
  points: readonly TimedPoint[];
  pace: Pace | null;
}

type Stay = Pick<AtStop, 'since' | 'source'> & { stop: StopAhead };

const tappedStay = (
  [stop]: readonly StopAhead[],
  { history, points }: RunningTrip,
): Stay | null => {
  const arrival = tappedArrivalOf(history);
  if (!stop || arrival?.deliveryId !== stop.id) return null;
  const since = arrival.serverAt ?? arrival.at;
  return hasDrivenOn(since, points) ? null : { stop, since, source: 'tap' };
};

const seenStay = (stops: readonly StopAhead[], points: readonly TimedPoint[]): Stay | null => {
  const last = points.at(-1);
  const stop = last && stops.find(each => isAt(last, each));
  const since = stop && stayStartOf(points, stop);
  if (!since) return null;
  const passingMs = PASSING_MS[stop === stops[0] ? 'nextStop' : 'otherStop'];
  const isPassing = Date.parse(last.at) - Date.parse(since) < passingMs;
  return isPassing ? null : { stop, since, source: 'positions' };
};

export const situationOf = (trip: RunningTrip, now: number): TripSituation => {
  const chosenId = chosenStopIdOf(trip.history);
  const chosen = trip.stops.find(({ id }) => id === chosenId);
  const stops = withFirst(trip.stops, chosen);
  const stay = tappedStay(stops, trip) ?? seenStay(stops, trip.points);
  const progress: Progress = {
    lastPlace: stay && isLocated(stay.stop) ? { ...stay.stop, at: stay.since } : trip.lastPlace,
    arrivedAt: stay?.since ?? null,
    logged: trip.logged,
    isHeldUp: trip.isHeldUp,
  };
  return {
    atStop: stay && {
      deliveryId: stay.stop.id,
      customerName: stay.stop.name,
      since: stay.since,
      source: stay.source,
    },
    stops: expectStops(withFirst(stops, stay?.stop), progress, trip.pace ?? USUAL_PACE, now),
    isPaceLearned: trip.pace !== null,
  };
};

/** Gives each pending stop its expected time, and the one at which the driver is its arrival. */
export const withSituation = (
  deliveries: readonly Delivery[],
  { atStop, stops }: TripSituation,
): Delivery[] => {
  const etas = new Map(stops.map(({ deliveryId, eta }) => [deliveryId, eta]));
  const arrival = atStop && { arrivedAt: atStop.since, arrivalSource: atStop.source };
  return deliveries.map(stop =>
    stop.status === 'pending'
      ? { ...stop, eta: etas.get(stop.id) ?? null, ...(stop.id === atStop?.deliveryId && arrival) }
      : stop,
  );
};
