import {
  isLocated,
  metresBetween,
  type Place,
  type Point,
} from '@haulnote/contract/core/place.util';
import { iso1A2Code } from '@rapideditor/country-coder';
import { invalid } from '../../core/http/api-error';

// Nearer than this, a pin's mirror image may be a real stop over the border.
const MIRROR_KM = 2000;

export const kmBetween = (a: Point, b: Point): number =>
  Math.round((metresBetween(a, b) ?? 0) / 1000);

const countryAt = ({ lat, lng }: Point): string | null => {
  const country = iso1A2Code([lng, lat]);
  return country === 'AQ' ? null : country;
};

/** Why these coordinates look wrong for a company in the country `home`, if they do. */
export const doubtOfPin = (place: Place, home: string): string | null => {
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

export const refuseDoubtfulPin = (pin: Point, { country }: { country: string }): void => {
  const doubt = doubtOfPin(pin, country);
  if (doubt) throw invalid({ pin: doubt });
};
