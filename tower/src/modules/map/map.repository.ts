import { urlOf } from '@haulnote/contract/core/route';
import { getMapManifest, getMapTile } from '@haulnote/contract/map/map.route';
import type { TileSet } from '@haulnote/pin-map/pack-layer';
import { defineRead } from '../../core/repository';

export const mapRepository = {
  manifest: defineRead(getMapManifest, []),
  tileUrlsOf:
    (version: string): TileSet['urlOf'] =>
    tile =>
      urlOf(getMapTile, { params: tile, query: { version } }),
};
