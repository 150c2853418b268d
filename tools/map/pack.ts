import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { MapManifest } from '@haulnote/contract/map/map.schema';
import { tilePath, tilesOf } from '@haulnote/contract/map/tile.rule';
import { zipSync } from 'fflate';
import { SetupError } from '../../server/src/core/setup-error';
import {
  BUNDLED_PACK,
  MANIFEST_FILE,
  readPack,
  type TilePack,
} from '../../server/src/modules/map/tile-pack';

/** What the archive spends on each file's name and headers. */
export const ENTRY_BYTES = 120;

export const packedSizeOf = (tiles: Iterable<Uint8Array>): number =>
  [...tiles].reduce((total, png) => total + png.length + ENTRY_BYTES, 0);

/** A pack that does not exist yet starts as a copy of the bundled one. */
export const openPack = (path: string): Promise<TilePack> => {
  const source = existsSync(path) ? path : BUNDLED_PACK;
  return readPack(source).catch(() => {
    throw new SetupError(`${source} is missing, damaged or not a tile pack.`);
  });
};

export const withoutRegion = ({ manifest, tiles }: TilePack, name: string): TilePack => {
  const areas = manifest.areas.filter(area => area.name !== name);
  const kept = new Set(areas.flatMap(tilesOf).map(tilePath));
  return {
    manifest: { ...manifest, areas },
    tiles: new Map([...tiles].filter(([path]) => kept.has(path))),
  };
};

/** Replaces the file in one step, so that a failure leaves the old pack whole. Gives its size. */
export const writePack = async (path: string, { manifest, tiles }: TilePack): Promise<number> => {
  const hash = createHash('sha256');
  tiles.forEach((png, name) => hash.update(name).update(png));
  const versioned: MapManifest = {
    version: hash.digest('hex').slice(0, 12),
    areas: manifest.areas,
  };
  // PNGs are compressed already, and a fixed date makes equal tiles give an equal archive.
  const archive = zipSync(
    { [MANIFEST_FILE]: Buffer.from(JSON.stringify(versioned)), ...Object.fromEntries(tiles) },
    { level: 0, mtime: new Date(2000, 0) },
  );

  const draft = `${path}.${process.pid}.partial`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, archive, { flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft).catch(() => {});
    throw new SetupError(`${path} could not be written: ${(error as Error).message}`);
  }
  return archive.length;
};
