import type { Point } from '../core/place.util';
import type { Bounds, MapArea } from './map.schema';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_SIZE = 256;

/** Web Mercator ends at this latitude. */
export const MAX_LATITUDE = 85.0511;

export const WORLD_BOUNDS: Bounds = [-180, -MAX_LATITUDE, 180, MAX_LATITUDE];

export const tilePath = ({ z, x, y }: Record<keyof Tile, number | string>): string =>
  `tiles/${z}/${x}/${y}.png`;

export const keyOfTile = ({ z, x, y }: Record<keyof Tile, number | string>): string =>
  `${z}-${x}-${y}`;

export const tileOfKey = (key: string): Tile => {
  const [z = 0, x = 0, y = 0] = key.split('-').map(Number);
  return { z, x, y };
};

/** Web Mercator: both run from 0 to 1, starting in the north-west. */
export const project = ({ lat, lng }: Point): { x: number; y: number } => {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
};

export const tileAt = (point: Point, z: number): Tile => {
  const { x, y } = project(point);
  const index = (share: number): number => Math.min(2 ** z - 1, Math.floor(share * 2 ** z));
  return { z, x: index(x), y: index(y) };
};

/** The north-west and south-east tiles. */
export const cornerTiles = ([west, south, east, north]: Bounds, z: number): [Tile, Tile] => [
  tileAt({ lat: north, lng: west }, z),
  tileAt({ lat: south, lng: east }, z),
];

export const zoomsOf = ({ minZoom, maxZoom }: MapArea): number[] =>
  Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);

const tilesWithin = (bounds: Bounds, z: number): Tile[] => {
  const [first, last] = cornerTiles(bounds, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
};

export const tilesOf = (area: MapArea): Tile[] =>
  zoomsOf(area).flatMap(z => tilesWithin(area.bounds, z));

export const countTiles = (area: MapArea): number =>
  zoomsOf(area)
    .map(zoom => cornerTiles(area.bounds, zoom))
    .reduce((total, [from, to]) => total + (to.x - from.x + 1) * (to.y - from.y + 1), 0);

export const holds = ({ bounds, minZoom, maxZoom }: MapArea, { z, x, y }: Tile): boolean => {
  if (z < minZoom || z > maxZoom) return false;
  const [first, last] = cornerTiles(bounds, z);
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
};

/** A tile that exists, and where to lay it (in pixels) so that it fills the wanted one. */
export interface TileSource {
  tile: Tile;
  left: number;
  top: number;
  size: number;
}

/** The wanted tile itself, or else the nearest coarser one, scaled up. */
export const nearestSource = (exists: (tile: Tile) => boolean, wanted: Tile): TileSource | null => {
  for (let z = wanted.z; z >= 0; z--) {
    const scale = 2 ** (wanted.z - z);
    const tile = { z, x: Math.floor(wanted.x / scale), y: Math.floor(wanted.y / scale) };
    if (exists(tile)) {
      return {
        tile,
        left: (tile.x * scale - wanted.x) * TILE_SIZE,
        top: (tile.y * scale - wanted.y) * TILE_SIZE,
        size: scale * TILE_SIZE,
      };
    }
  }
  return null;
};

export const isCovered = (areas: MapArea[], tile: Tile): boolean =>
  areas.some(area => holds(area, tile));

export const sourceOf = (areas: MapArea[], wanted: Tile): TileSource | null =>
  nearestSource(tile => isCovered(areas, tile), wanted);
