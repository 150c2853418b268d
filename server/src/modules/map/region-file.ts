import { open, readdir, rm, stat, utimes, type FileHandle } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { MapArea } from '@haulnote/contract/map/map.schema';
import { cornerTiles, countTiles, type Tile } from '@haulnote/contract/map/tile.rule';

// A region's file is a table of where each PNG starts and the last one ends, and then the PNGs,
// in the order of `tilesOf`. A tile thus takes two reads, and a server holds nothing in memory.
const OFFSET_BYTES = 4;
const ENDING = '.tiles';

/** A backup that began before a region was replaced or removed still finds the file that its dump names. */
const KEEP_RETIRED_MS = 24 * 3_600_000;

export const regionFolderOf = (mediaDir: string, companyId: string): string =>
  join(mediaDir, companyId, 'regions');

export const regionPathOf = (folder: string, version: string): string =>
  join(folder, version + ENDING);

export const tableBytesOf = (area: MapArea): number => (countTiles(area) + 1) * OFFSET_BYTES;

const placeOf = (area: MapArea, { z, x, y }: Tile): number => {
  const [first, last] = cornerTiles(area.bounds, z);
  const coarser = countTiles({ ...area, maxZoom: z - 1 });
  return coarser + (x - first.x) * (last.y - first.y + 1) + y - first.y;
};

/** Gives the file's size. */
export const writeRegionFile = async (
  path: string,
  area: MapArea,
  tiles: AsyncIterable<{ png: Uint8Array }>,
  onWritten: (count: number) => void,
): Promise<number> => {
  const table = Buffer.alloc(tableBytesOf(area));
  let [count, size] = [0, table.length];
  table.writeUInt32BE(size);
  const file = await open(path, 'w');
  try {
    await file.writeFile(table);
    for await (const { png } of tiles) {
      await file.writeFile(png);
      size += png.length;
      table.writeUInt32BE(size, ++count * OFFSET_BYTES);
      onWritten(count);
    }
    await file.write(table, 0, table.length, 0);
    await file.sync();
    return size;
  } finally {
    await file.close();
  }
};

/** The area must hold the tile. */
export const readTile = async (file: FileHandle, area: MapArea, tile: Tile): Promise<Buffer> => {
  const read = async (position: number, length: number): Promise<Buffer> => {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    if (bytesRead < length) throw new Error('A region’s file is cut short');
    return buffer;
  };
  const offsets = await read(placeOf(area, tile) * OFFSET_BYTES, 2 * OFFSET_BYTES);
  const start = offsets.readUInt32BE();
  return read(start, offsets.readUInt32BE(OFFSET_BYTES) - start);
};

/** Starts the day after which the sweep removes it. */
export const retireRegionFile = (folder: string, version: string): Promise<void> =>
  utimes(regionPathOf(folder, version), new Date(), new Date()).catch(() => {});

export const sweepRegionFiles = async (folder: string, versionsInUse: string[]): Promise<void> => {
  for (const name of await readdir(folder).catch(() => [])) {
    if (versionsInUse.includes(basename(name, ENDING))) continue;
    const path = join(folder, name);
    if (Date.now() - (await stat(path)).mtimeMs > KEEP_RETIRED_MS) await rm(path);
  }
};
