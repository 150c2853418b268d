import haversine from 'haversine-distance';

export interface Point {
  lat: number;
  lng: number;
}

export interface Place {
  lat: number | null;
  lng: number | null;
}

export const NOWHERE: Place = { lat: null, lng: null };

export const isLocated = <P extends Place>(place: P): place is P & Point =>
  place.lat !== null && place.lng !== null;

export const metresBetween = (a: Place, b: Place): number | null =>
  isLocated(a) && isLocated(b)
    ? Math.round(haversine({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng }))
    : null;
