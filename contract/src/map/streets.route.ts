import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { MapManifest, TileParams } from './map.schema';

/** Small enough to arrive within a request's deadline on a poor signal. */
export const TILES_PER_BATCH = 16;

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

const KEY = '\\d{1,2}-\\d{1,7}-\\d{1,7}';
const KEYS = new RegExp(`^${KEY}(,${KEY}){0,${TILES_PER_BATCH - 1}}$`);

export const getStreetTiles = defineRoute({
  method: 'GET',
  path: '/map/streets/tiles',
  summary: `Up to ${TILES_PER_BATCH} tiles of the company’s regions, named as z-x-y between commas`,
  access: 'driver',
  query: v.object({ keys: v.pipe(v.string(), v.regex(KEYS)) }),
  reply: v.object({
    version: MapManifest.entries.version,
    /** A tile that no region holds is left out. */
    tiles: v.array(v.object({ key: v.string(), base64: v.string() })),
  }),
});
