import { MEGABYTE } from '../core/limits';
import type { Bounds, MapArea } from './map.schema';
import { countTiles } from './tile.rule';

export const REGION_LIMITS = {
  fileBytes: 500 * MEGABYTE,
  tiles: 60_000,
  perCompany: 20,
} as const;

/** The finer level names nearly every street, and the coarser one most of them. */
export const FINEST_REGION_ZOOM = 16;
const DETAIL_ZOOMS = [FINEST_REGION_ZOOM, 15];

/** From the level at which the region is about one tile wide; further out it would be a speck. */
export const firstZoomOf = ([west, , east]: Bounds): number =>
  Math.min(11, Math.max(9, Math.ceil(Math.log2(360 / (east - west)))));

/** The most detailed drawing of these bounds that the limit allows. Null if they are too wide for any. */
export const regionAreaOf = (bounds: Bounds): MapArea | null =>
  DETAIL_ZOOMS.map(maxZoom => ({ name: '', bounds, minZoom: firstZoomOf(bounds), maxZoom })).find(
    area => countTiles(area) <= REGION_LIMITS.tiles,
  ) ?? null;

/** Null when they share nothing. */
export const overlapOf = (one: Bounds, other: Bounds): Bounds | null => {
  const [west, south] = [Math.max(one[0], other[0]), Math.max(one[1], other[1])];
  const [east, north] = [Math.min(one[2], other[2]), Math.min(one[3], other[3])];
  return west < east && south < north ? [west, south, east, north] : null;
};

/** How many of a file's first bytes `startsLikeExtract` needs. */
export const EXTRACT_START_BYTES = 16;

export const startsLikeExtract = (start: string): boolean =>
  start.startsWith('\0\0') && start.includes('OSMHeader');
