import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { MapManifest, TileParams } from './map.schema';

export const getStreetsManifest = defineRoute({
  method: 'GET',
  path: '/map/streets/manifest',
  summary: 'The areas and zoom levels that the company’s own regions cover',
  access: 'operator',
  reply: MapManifest,
});

export const getStreetTile = defineRoute({
  method: 'GET',
  path: '/map/streets/tiles/:z/:x/:y.png',
  summary: 'One tile of the company’s regions; with their version it may be cached for good',
  access: 'operator',
  params: TileParams,
  query: v.object({ version: v.optional(v.string()) }),
});
