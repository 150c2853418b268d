import { isLocated, NOWHERE } from '@haulnote/contract/core/place.util';
import { doubtOfPin, kmBetween } from '../address-book';
import type { Findings } from './findings';
import type { IncomingStop, IncomingTrip } from './intake.interface';

const STRAY_KM = 1000;
const STRAY_FACTOR = 10;

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

/** Takes the coordinates that look wrong off one trip's stops, and says why. */
export const dropDoubtfulPins = (
  { code, vehiclePlate, deliveries: stops }: IncomingTrip,
  home: string,
  findings: Findings,
): void => {
  const drop = (stop: IncomingStop, doubt: string | null): void => {
    if (!doubt) return;
    findings.warn(doubt, stop.origin, 'lat', [stop.lat, stop.lng].join(', '));
    Object.assign(stop, NOWHERE);
  };
  for (const stop of stops) drop(stop, doubtOfPin(stop, home));
  // Stops that have no trip yet may lie all over the country.
  if (!code && !vehiclePlate) return;

  const pinned = stops.filter(isLocated);
  const middle = {
    lat: median(pinned.map(({ lat }) => lat)),
    lng: median(pinned.map(({ lng }) => lng)),
  };
  const reach = Math.max(
    STRAY_KM,
    STRAY_FACTOR * median(pinned.map(pin => kmBetween(pin, middle))),
  );
  for (const stop of pinned) {
    const km = kmBetween(stop, middle);
    drop(stop, km > reach ? `pin_far:${km}` : null);
  }
};
