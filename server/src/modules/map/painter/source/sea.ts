import type { Bounds } from '@haulnote/contract/map/map.schema';
import { isInside, isRing, joinLines } from './geometry.util';
import type { LngLat } from './map-data.interface';

const OFFSHORE = 1e-4;

/**
 * OpenStreetMap has no sea, only coastlines with the water on their right. This closes them along
 * the edge of the bounds, and gives rings whose even-odd fill is the sea.
 */
export const seaRings = (
  coastlines: LngLat[][],
  [west, south, east, north]: Bounds,
): LngLat[][] => {
  // Side 0 is the west, and going clockwise each side ends at the corner of its own number.
  const corners: LngLat[] = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const box = [...corners, ...corners.slice(0, 1)];

  const clamp = ([lng, lat]: LngLat): LngLat => [
    Math.min(east, Math.max(west, lng)),
    Math.min(north, Math.max(south, lat)),
  ];
  const nearestEdge = (end: LngLat): { side: number; point: LngLat } => {
    const [lng, lat] = clamp(end);
    const gaps = [lng - west, north - lat, east - lng, lat - south];
    const side = gaps.indexOf(Math.min(...gaps));
    const [cornerLng, cornerLat] = corners[side] as LngLat;
    return { side, point: side % 2 ? [lng, cornerLat] : [cornerLng, lat] };
  };
  const close = (coast: LngLat[]): LngLat[] => {
    if (isRing(coast)) return coast;
    const start = coast[0] as LngLat;
    const from = nearestEdge(coast.at(-1) as LngLat);
    const to = nearestEdge(start);
    const passed = [...corners, ...corners].slice(
      from.side,
      to.side + (to.side < from.side ? 4 : 0),
    );
    return [...coast, from.point, ...passed, to.point, start];
  };

  const coasts = joinLines(coastlines);
  const wetPoint = coasts
    .flatMap(coast =>
      coast.slice(1).map(([x2, y2], index): LngLat => {
        const [x1, y1] = coast[index] as LngLat;
        return [(x1 + x2) / 2 + (y2 - y1) * OFFSHORE, (y1 + y2) / 2 - (x2 - x1) * OFFSHORE];
      }),
    )
    .find(point => isInside(point, box));
  if (!wetPoint) return [];

  const rings = coasts.map(close);
  const ringsHoldSea = rings.filter(ring => isInside(wetPoint, ring)).length % 2 === 1;
  // The box comes first either way, since a polygon is sorted into tiles by its first ring.
  return ringsHoldSea ? [box, box, ...rings] : [box, ...rings];
};
