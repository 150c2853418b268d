import type { Point } from '../core/place.util';

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}°?(?:\s*[,;]\s*|\s+)${DEGREES}°?\)?$`);

// "-22,91" is half a pair, and "10,5,20" could be split in two places.
const AMBIGUOUS = /^\(?[+-]?\d+(,\d+){1,2}\)?$/;

/** Reads "latitude, longitude" as typed or pasted from a map, with either decimal mark. */
export const readTypedPin = (input: string): Point | null => {
  const typed = input.trim().replaceAll('−', '-');
  const [, ...pair] = (!AMBIGUOUS.test(typed) && PAIR.exec(typed)) || [];
  const [lat = NaN, lng = NaN] = pair.map(degrees => Number(degrees.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

/** Six decimals place a pin within about ten centimetres. */
export const toTypedPin = (pin: Point | null): string =>
  pin ? [pin.lat, pin.lng].map(degrees => Number(degrees.toFixed(6))).join(', ') : '';
