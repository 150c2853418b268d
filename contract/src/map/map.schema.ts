import * as v from 'valibot';

/** West, south, east and north, in degrees. */
export const Bounds = v.strictTuple([v.number(), v.number(), v.number(), v.number()]);
export type Bounds = v.InferOutput<typeof Bounds>;

/** The pack holds every tile that touches these bounds, at each of these zoom levels. */
export const MapArea = v.object({
  name: v.string(),
  bounds: Bounds,
  minZoom: v.number(),
  maxZoom: v.number(),
});
export type MapArea = v.InferOutput<typeof MapArea>;

export const MapManifest = v.object({
  /** Changes whenever a tile does. */
  version: v.string(),
  areas: v.array(MapArea),
});
export type MapManifest = v.InferOutput<typeof MapManifest>;

const TileNumber = v.pipe(v.string(), v.digits(), v.maxLength(7));

export const TileParams = v.object({ z: TileNumber, x: TileNumber, y: TileNumber });
