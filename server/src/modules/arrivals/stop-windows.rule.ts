import { HORIZON_HOURS, type StopAhead } from '@haulnote/contract/arrivals/expected-times.rule';
import { USUAL_PACE } from '@haulnote/contract/arrivals/pace.rule';
import { reachableWindows, type SiteCalendar } from '@haulnote/contract/arrivals/window.rule';
import { isLocated, type Place } from '@haulnote/contract/core/place.util';
import type { DeliveryWindow } from '@haulnote/contract/deliveries/revision.schema';
import { estimateLeg } from '@haulnote/contract/planner/travel.rule';
import type { PendingStop, RunningTripRow } from './running-trips.query';

const DAY_SECONDS = 86_400;
const WORKING_DAY_SECONDS = HORIZON_HOURS * 3600;

const secondsBetween = (from: Place, to: Place): number =>
  isLocated(from) && isLocated(to) ? estimateLeg(from, to).seconds : 0;

/**
 * For each pending stop: by driving straight there, or on a later day if whole days' work comes
 * before it. No delay on the road enters into this, so none can excuse itself.
 */
const earliestArrivalsOf = (trip: RunningTripRow): number[] => {
  const { stopSeconds } = trip.pace ?? USUAL_PACE;
  const start: Place = { lat: trip.startLat, lng: trip.startLng };
  let place = start;
  let driving = 0;
  return trip.stops.map(stop => {
    driving += secondsBetween(place, stop);
    if (isLocated(stop)) place = stop;
    const days = Math.floor((driving + (stop.sequence - 1) * stopSeconds) / WORKING_DAY_SECONDS);
    const seconds = Math.max(secondsBetween(start, stop), days * DAY_SECONDS);
    return Date.parse(trip.startedAt) + seconds * 1000;
  });
};

/** A visit answers the window that had opened by then, even if nothing could be delivered. */
const notYetVisited = (
  windows: DeliveryWindow[],
  { attemptedAt }: PendingStop,
): DeliveryWindow[] => (attemptedAt ? windows.filter(({ from }) => from > attemptedAt) : windows);

/** A trip's pending stops, each with the windows that the driver has yet to meet. */
export const withWindows = (trip: RunningTripRow, calendar: SiteCalendar): StopAhead[] => {
  const earliest = trip.stops.some(({ hours }) => hours) ? earliestArrivalsOf(trip) : [];
  return trip.stops.map((stop, index) => {
    const { id, name, lat, lng, window, hours } = stop;
    const ofSite = !window && hours && reachableWindows(calendar, hours, earliest[index] as number);
    return { id, name, lat, lng, windows: notYetVisited(window ? [window] : ofSite || [], stop) };
  });
};
