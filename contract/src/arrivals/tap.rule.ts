import { inWorkingOrder, needsVisit } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import type { Trip } from '../trips/trip.schema';
import type { StopTapType } from './arrival.schema';

interface AtSite {
  deliveryId: string;
  siteId: string;
  at: string;
}

export interface Tap extends AtSite {
  id: string;
  type: StopTapType;
  /** `at` by the server's clock, which the phone does not know. */
  serverAt?: string;
}

/** One driver's taps on a trip, in the order of saving, and the trip's notes. */
export interface TapHistory {
  taps: readonly Tap[];
  notes: readonly AtSite[];
}

type TappedTrip = Pick<Trip, 'id' | 'deliveries' | 'stopTaps'>;

export const tapHistoryOf = ({ id, deliveries, stopTaps = [] }: TappedTrip): TapHistory => {
  if (stopTaps.length === 0) return { taps: [], notes: [] };
  const siteIds = new Map(deliveries.map(stop => [stop.id, stop.siteId]));
  const atSite = (deliveryId: string, at: string): AtSite => ({
    deliveryId,
    siteId: siteIds.get(deliveryId) ?? deliveryId,
    at,
  });
  return {
    taps: stopTaps
      .filter(({ flag }) => flag === null)
      .map(tap => ({ id: tap.id, type: tap.type, ...atSite(tap.deliveryId, tap.at) })),
    notes: deliveries
      .flatMap(({ notes }) => notes)
      .filter(({ tripId }) => tripId === id)
      .map(note => atSite(note.deliveryId, note.createdAt)),
  };
};

const notesSince = ({ at }: Tap, { notes }: TapHistory): AtSite[] =>
  notes.filter(note => Date.parse(note.at) >= Date.parse(at));

/**
 * The tap that says where the driver is. It lasts until that stop's note, or a note at another
 * site. Taking back a mistaken one restores the one before.
 */
export const tappedArrivalOf = (history: TapHistory): Tap | undefined => {
  const arrivals: Tap[] = [];
  for (const tap of history.taps) {
    if (tap.type === 'arrived') arrivals.push(tap);
    while (tap.type === 'not_arrived' && arrivals.at(-1)?.deliveryId === tap.deliveryId)
      arrivals.pop();
  }
  const last = arrivals.at(-1);
  const isOver =
    last &&
    notesSince(last, history).some(
      ({ deliveryId, siteId }) => deliveryId === last.deliveryId || siteId !== last.siteId,
    );
  return isOver ? undefined : last;
};

/** The stop that the driver last chose or arrived at, until it has a note. */
export const chosenStopIdOf = (history: TapHistory): string | undefined => {
  const choice = history.taps.filter(({ type }) => type === 'next').pop();
  const isSpent =
    choice && notesSince(choice, history).some(note => note.deliveryId === choice.deliveryId);
  const arrival = tappedArrivalOf(history);
  return history.taps.filter(tap => tap === arrival || (tap === choice && !isSpent)).pop()
    ?.deliveryId;
};

export const withFirst = <Stop>(stops: readonly Stop[], first: Stop | undefined): Stop[] =>
  first ? [first, ...stops.filter(stop => stop !== first)] : [...stops];

/** The working order, with the driver's choice ahead of it. */
export const inChosenOrder = (trip: TappedTrip): Delivery[] => {
  const chosenId = chosenStopIdOf(tapHistoryOf(trip));
  const chosen = trip.deliveries.find(stop => stop.id === chosenId && needsVisit(stop));
  return withFirst(inWorkingOrder(trip.deliveries), chosen);
};

/** When the driver said that they reached this stop, if they are still there. */
export const tappedArrivalAt = (trip: TappedTrip, deliveryId: string): string | null => {
  const arrival = tappedArrivalOf(tapHistoryOf(trip));
  return arrival?.deliveryId === deliveryId ? arrival.at : null;
};
