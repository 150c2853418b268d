import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { MapManifest, TileParams } from './map.schema';

export const getMapManifest = defineRoute({
  method: 'GET',
  path: '/map/manifest',
  summary: 'The areas and zoom levels that the map tiles cover',
  access: 'public',
  reply: MapManifest,
});

export const getMapTile = defineRoute({
  method: 'GET',
  path: '/map/tiles/:z/:x/:y.png',
  summary: "One map tile; with the manifest's version it may be cached for good",
  access: 'public',
  params: TileParams,
  query: v.object({ version: v.optional(v.string()) }),
});
