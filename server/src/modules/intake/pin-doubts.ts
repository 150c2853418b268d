import {
  isLocated,
  metresBetween,
  NOWHERE,
  type Place,
  type Point,
} from '@haulnote/contract/core/place.util';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { Findings } from './findings';
import type { IncomingStop } from './intake.interface';

// Nearer than this, a pin's mirror image may be a real stop over the border.
const MIRROR_KM = 2000;
const STRAY_KM = 1000;
const STRAY_FACTOR = 10;

const kmBetween = (a: Point, b: Point): number => Math.round((metresBetween(a, b) ?? 0) / 1000);

const median = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

const countryAt = ({ lat, lng }: Point): string | null => {
  const country = iso1A2Code([lng, lat]);
  return country === 'AQ' ? null : country;
};

const doubtOf = (place: Place, home: string): string | null => {
  if (!isLocated(place)) return place.lat === place.lng ? null : 'pin_unusable';
  const { lat, lng } = place;
  const found = countryAt(place);
  if (lat === 0 || lng === 0) return 'pin_unusable';
  if (found === home) return null;
  const isMeant = (other: Point): boolean =>
    countryAt(other) === home && (!found || kmBetween(place, other) > MIRROR_KM);
  if (isMeant({ lat: lng, lng: lat })) return 'pin_swapped';
  if (
    [
      { lat: -lat, lng },
      { lat, lng: -lng },
      { lat: -lat, lng: -lng },
    ].some(isMeant)
  )
    return 'pin_sign';
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return 'pin_unusable';
  return found ? null : 'pin_at_sea';
};

/** Takes the coordinates that look wrong off one trip's stops, and says why. */
export const dropDoubtfulPins = (
  stops: readonly IncomingStop[],
  home: string,
  findings: Findings,
): void => {
  const drop = (stop: IncomingStop, doubt: string | null): void => {
    if (!doubt) return;
    findings.warn(doubt, stop.origin, 'lat', [stop.lat, stop.lng].join(', '));
    Object.assign(stop, NOWHERE);
  };
  for (const stop of stops) drop(stop, doubtOf(stop, home));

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
