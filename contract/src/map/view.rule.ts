import type { Point } from '../core/place.util';
import type { Bounds, MapArea } from './map.schema';
import { sourceOf, tileAt } from './tile.rule';

export const MAP_CREDIT = '© OpenStreetMap contributors';
export const LAND_COLOUR = '#F3F0E9';
export const MAX_ZOOM = 18;
export const PIN_SIZE = 32;

/** Kept free between the outermost pins and the edges. The buttons are on the right. */
export const FRAME_MARGIN = { top: 40, right: 76, bottom: 40, left: 40 };

const STREET_ZOOM = 16;
const GOLDEN_ANGLE = 2.4;

export const boundsOf = (points: Point[]): Bounds =>
  points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );

export const cornersOf = ([west, south, east, north]: Bounds): Point[] => [
  { lat: south, lng: west },
  { lat: north, lng: east },
];

export const centreOf = ([west, south, east, north]: Bounds): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** The finest zoom level that the pack holds for a point. */
export const detailZoomAt = (areas: MapArea[], point: Point): number =>
  sourceOf(areas, tileAt(point, MAX_ZOOM))?.tile.z ?? 0;

/** How close a map may open. Telling pins apart is worth a blurred ground; a lone pin is not. */
export const closestOpeningZoom = (areas: MapArea[], bounds: Bounds): number => {
  const [west, south, east, north] = bounds;
  const isOneSpot = west === east && south === north;
  return Math.min(STREET_ZOOM, detailZoomAt(areas, centreOf(bounds)) + (isOneSpot ? 1 : 5));
};

/** Shifts pins that share an address along a spiral, in pixels, so that none hides another. */
export const fanOut = <P extends Point>(pins: P[]): (P & { shift: { x: number; y: number } })[] => {
  const taken = new Map<string, number>();
  return pins.map(pin => {
    const spot = `${pin.lat.toFixed(4)},${pin.lng.toFixed(4)}`;
    const turn = taken.get(spot) ?? 0;
    taken.set(spot, turn + 1);
    const radius = PIN_SIZE * Math.sqrt(turn);
    const angle = GOLDEN_ANGLE * Math.max(0, turn - 1);
    return { ...pin, shift: { x: radius * Math.cos(angle), y: radius * Math.sin(angle) } };
  });
};

/** What a map with nothing on it shows: the region that was added last. */
export const homeFrame = (areas: MapArea[]): Point[] =>
  areas
    .filter(({ name }) => name === areas[areas.length - 1]?.name)
    .flatMap(({ bounds }) => cornersOf(bounds));
