import { urlOf, type Route } from '@haulnote/contract/core/route';
import { getMapManifest, getMapTile } from '@haulnote/contract/map/map.route';
import type { MapManifest } from '@haulnote/contract/map/map.schema';
import { getStreetsManifest, getStreetTile } from '@haulnote/contract/map/streets.route';
import type { TileSet } from '@haulnote/pin-map/pack-layer';
import { defineRead } from '../../core/repository';

const tileSetAt =
  (route: Route) =>
  ({ version, areas }: MapManifest): TileSet => ({
    areas,
    urlOf: tile => urlOf(route, { params: tile, query: { version } }),
  });

export const mapRepository = {
  pack: defineRead(getMapManifest, []),
  packTilesOf: tileSetAt(getMapTile),
  streets: defineRead(getStreetsManifest, ['map-regions']),
  streetTilesOf: tileSetAt(getStreetTile),
};
