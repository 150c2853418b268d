import { MEGABYTE } from '../core/limits';
import type { Point } from '../core/place.util';
import type { MapArea } from './map.schema';
import { isCovered, keyOfTile, project, TILE_SIZE, zoomsOf, type Tile } from './tile.rule';

/** The most that a phone keeps of its company's streets. */
export const PHONE_TILE_BUDGET_BYTES = 30 * MEGABYTE;

const FIRST_STREET_ZOOM = 15;

/** Some blocks each way where streets are named, and a phone's screen further out. */
const reachInPixels = (z: number): number => (z >= FIRST_STREET_ZOOM ? 160 : 320);

const tilesNear = (point: Point, z: number): Tile[] => {
  const reach = reachInPixels(z) / TILE_SIZE;
  const centre = project(point);
  const [column, row] = [centre.x * 2 ** z, centre.y * 2 ** z];
  const tiles: Tile[] = [];
  for (let x = Math.floor(column - reach); x <= column + reach; x++) {
    for (let y = Math.floor(row - reach); y <= row + reach; y++) tiles.push({ z, x, y });
  }
  return tiles;
};

/** The keys of the tiles that the areas hold around these stops, coarsest first. */
export const tileKeysAround = (areas: MapArea[], stops: Point[]): string[] => {
  const zooms = [...new Set(areas.flatMap(zoomsOf))].sort((a, b) => a - b);
  const near = zooms.flatMap(z => stops.flatMap(stop => tilesNear(stop, z)));
  return [...new Map(near.map(tile => [keyOfTile(tile), tile]))]
    .filter(([, tile]) => isCovered(areas, tile))
    .map(([key]) => key);
};
