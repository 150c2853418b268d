import { isLocated, metresBetween, type Place, type Point } from '../core/place.util';
import { resolvingNoteOf } from '../deliveries/delivery.rule';
import type { Delivery } from '../deliveries/delivery.schema';
import { isFarFromPin } from '../deliveries/note.rule';

export const missesPlace = (pin: Place, place: Point): boolean =>
  !isLocated(pin) || isFarFromPin(metresBetween(pin, place));

/** Where the driver handed the goods over, when the stop's pin was missing or far from there. */
export const offeredPinOf = (delivery: Delivery): Point | null => {
  const note = resolvingNoteOf(delivery);
  if (!note || note.outcome === 'refused' || !isLocated(note)) return null;
  return missesPlace(delivery, note) ? { lat: note.lat, lng: note.lng } : null;
};
