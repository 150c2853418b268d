import { readFile } from 'node:fs/promises';
import { MapManifest } from '@haulnote/contract/map/map.schema';
import { unzipSync } from 'fflate';
import * as v from 'valibot';
import { PATHS } from '../../paths';

export const BUNDLED_PACK = `${PATHS.assets}/map/tiles.zip`;
export const MANIFEST_FILE = 'manifest.json';

export interface TilePack {
  manifest: MapManifest;
  /** PNG files by `tilePath`. */
  tiles: Map<string, Uint8Array>;
}

export const readPack = async (path: string): Promise<TilePack> => {
  const { [MANIFEST_FILE]: manifest, ...tiles } = unzipSync(await readFile(path));
  return {
    manifest: v.parse(MapManifest, JSON.parse(new TextDecoder().decode(manifest))),
    tiles: new Map(Object.entries(tiles)),
  };
};
