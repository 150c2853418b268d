import { MEGABYTE } from '@haulnote/contract/core/limits';
import { PHONE_TILE_BUDGET_BYTES } from '@haulnote/contract/map/trip-tiles.rule';
import type { HeldTile } from './store/streets.slice';

/** With less than this free, no tile is fetched. */
export const FREE_BYTES_TO_FETCH = 300 * MEGABYTE;

/** With less than this free, the tiles give their room back to records. */
export const FREE_BYTES_TO_KEEP = 100 * MEGABYTE;

/** More than a batch of the densest city's tiles. */
const BATCH_ROOM_BYTES = MEGABYTE / 2;

const DISK_BLOCK_BYTES = 4096;

const roomOf = ({ bytes }: HeldTile): number =>
  Math.ceil(bytes / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES;

/**
 * The tiles that must go for a batch to fit the budget: first those that no trip needs, oldest first, and then
 * those that are wanted later than the batch. Null if even that makes no room.
 */
export const keysToEvict = (
  held: HeldTile[],
  wantedKeys: string[],
  batch: string[],
): string[] | null => {
  const staying = held.filter(({ key }) => !batch.includes(key));
  const used = staying.reduce((total, tile) => total + roomOf(tile), 0);
  let excess = used + BATCH_ROOM_BYTES - PHONE_TILE_BUDGET_BYTES;
  if (excess <= 0) return [];

  const ranks = new Map(wantedKeys.map((key, rank) => [key, rank]));
  const lastOfBatch = Math.max(...batch.map(key => ranks.get(key) ?? 0));
  const candidates = staying
    .map((tile, place) => ({ tile, rank: ranks.get(tile.key) ?? ranks.size + held.length - place }))
    .filter(({ rank }) => rank > lastOfBatch)
    .sort((a, b) => b.rank - a.rank);
  const evicted: string[] = [];
  for (const { tile } of candidates) {
    evicted.push(tile.key);
    excess -= roomOf(tile);
    if (excess <= 0) return evicted;
  }
  return null;
};
