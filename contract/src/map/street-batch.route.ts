import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { MapManifest } from './map.schema';

/** Small enough to arrive within a request's deadline on a poor signal. */
export const TILES_PER_BATCH = 16;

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
