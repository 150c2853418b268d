import type { Point } from '@haulnote/contract/core/place.util';
import type { MapArea } from '@haulnote/contract/map/map.schema';
import { TILE_SIZE, tileOfKey } from '@haulnote/contract/map/tile.rule';
import {
  boundsOf,
  centreOf,
  closestOpeningZoom,
  detailZoomAt,
  MAX_ZOOM,
} from '@haulnote/contract/map/view.rule';

/** The library scales a tile by eight levels at most, and a dense screen uses up to two of them. */
const SCALABLE_LEVELS = 6;

/**
 * One layer scales up only from one level. So each level at which an area ends gets a layer,
 * coarsest first, and where a finer layer has no tile the one below shows through.
 */
export const tileLayersOf = (areas: MapArea[]): { minimumZ: number; maximumNativeZ: number }[] =>
  [...new Set(areas.map(({ maxZoom }) => maxZoom))]
    .sort((a, b) => a - b)
    .map((maximumNativeZ, index, ends) => ({
      minimumZ: (ends[index - 1] ?? -1) + 1,
      maximumNativeZ,
    }));

export interface NativeLayer {
  source: 'pack' | 'streets';
  minimumZ: number;
  maximumNativeZ: number;
  maximumZ?: number;
}

/**
 * The pack's layers with the company's streets among them, so that a sharper tile covers a coarser one.
 * The phone has only some street tiles of each level, so each level gets a layer.
 */
export const stackLayers = (packAreas: MapArea[], streetKeys: string[]): NativeLayer[] => {
  const pack = tileLayersOf(packAreas).map((layer): NativeLayer => ({ ...layer, source: 'pack' }));
  const streets = [...new Set(streetKeys.map(key => tileOfKey(key).z))].map((z): NativeLayer => ({
    source: 'streets',
    minimumZ: z,
    maximumNativeZ: z,
    maximumZ: z + SCALABLE_LEVELS,
  }));
  return [...pack, ...streets].sort(
    (a, b) => a.maximumNativeZ - b.maximumNativeZ || (a.source === 'pack' ? -1 : 1),
  );
};

/** Any closer, and the map would be blank there. */
export const closestZoomAt = (areas: MapArea[], point: Point): number =>
  Math.min(MAX_ZOOM, detailZoomAt(areas, point) + SCALABLE_LEVELS);

/** Fitting takes no zoom limit, so a narrow frame is widened to what the limit would show. */
export const cornersToFit = (areas: MapArea[], points: Point[], width: number): Point[] => {
  const bounds = boundsOf(points);
  const [west, south, east, north] = bounds;
  const { lng } = centreOf(bounds);
  const reach = (180 * width) / (TILE_SIZE * 2 ** closestOpeningZoom(areas, bounds));
  return [
    { lat: south, lng: Math.min(west, lng - reach) },
    { lat: north, lng: Math.max(east, lng + reach) },
  ];
};
