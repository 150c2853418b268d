import { stat } from 'node:fs/promises';
import { MEGABYTE } from '@haulnote/contract/core/limits';
import type { Bounds, MapArea } from '@haulnote/contract/map/map.schema';
import { firstZoomOf, overlapOf, REGION_LIMITS } from '@haulnote/contract/map/region.rule';
import { countTiles, WORLD_BOUNDS } from '@haulnote/contract/map/tile.rule';
import { ApiError } from '../../server/src/core/http/api-error';
import { SetupError } from '../../server/src/core/setup-error';
import { createPainter, type Painter } from '../../server/src/modules/map/painter/draw/painter';
import {
  readRegionData,
  type RegionData,
} from '../../server/src/modules/map/painter/source/osm-data';
import { readStatedBounds } from '../../server/src/modules/map/painter/source/osm-file';
import type { TilePack } from '../../server/src/modules/map/tile-pack';
import { readBaseData } from './base-data';
import { withoutRegion } from './pack';

export interface Plan {
  /** What stays of the old pack. */
  kept: TilePack;
  drawings: { area: MapArea; paint: Painter }[];
}

export interface RegionOptions {
  file: string;
  name: string;
  maxZoom: number;
  bounds?: Bounds;
  /** Drawn one level closer than the rest. */
  centre?: Bounds;
}

export const DRAW_LESS = 'Draw less of it with --bounds, or lower --max-zoom.';

/** A zip archive and an Android package hold 65,535 files at most. */
const MAX_TILES = 50_000;

const WORLD: MapArea = {
  name: 'World',
  bounds: WORLD_BOUNDS,
  minZoom: 0,
  maxZoom: 5,
};

const BRAZIL: MapArea[] = [
  { name: 'Brazil', bounds: [-74, -33.8, -34.7, 5.3], minZoom: 6, maxZoom: 8 },
  { name: 'Brazil', bounds: [-53.4, -30.7, -39.6, -15.4], minZoom: 9, maxZoom: 9 },
  { name: 'Brazil', bounds: [-44.2, -23.2, -41.9, -22.3], minZoom: 10, maxZoom: 11 },
];

const partWithin = (wanted: Bounds, held: Bounds, option: string): Bounds => {
  const part = overlapOf(wanted, held);
  if (part) return part;
  const covered = held.map(edge => edge.toFixed(3)).join();
  throw new SetupError(`${option} lies outside the region, which covers ${covered}.`);
};

const readRegion = async ({ file, bounds }: RegionOptions): Promise<RegionData> => {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new SetupError(`There is no file at ${file}.`);
  if (found.size > REGION_LIMITS.fileBytes) {
    throw new SetupError(
      `${file} is larger than ${REGION_LIMITS.fileBytes / MEGABYTE} MB. Cut your region out of it first: see docs/maps.md.`,
    );
  }
  try {
    const covered = (await readStatedBounds(file)) ?? WORLD_BOUNDS;
    return await readRegionData(file, { part: bounds && partWithin(bounds, covered, '--bounds') });
  } catch (error) {
    throw error instanceof ApiError ? new SetupError(`${file}: ${error.message}`) : error;
  }
};

const refuseBaseName = (name: string): void => {
  if ([WORLD, ...BRAZIL].some(area => area.name === name)) {
    throw new SetupError(`"${name}" is the base map, which every region needs under it.`);
  }
};

export const planBase = (folder: string): Plan => {
  const { world, latinAmerica } = readBaseData(folder);
  return {
    kept: { manifest: { version: '', areas: [] }, tiles: new Map() },
    drawings: [
      { area: WORLD, paint: createPainter(world, WORLD) },
      ...BRAZIL.map(area => ({ area, paint: createPainter(latinAmerica, area) })),
    ],
  };
};

export const planRemoval = (pack: TilePack, name: string): Plan => {
  refuseBaseName(name);
  const names = new Set(pack.manifest.areas.map(area => area.name));
  if (!names.has(name)) {
    throw new SetupError(`The pack has no region "${name}". It holds ${[...names].join(', ')}.`);
  }
  return { kept: withoutRegion(pack, name), drawings: [] };
};

export const planRegion = async (pack: TilePack, options: RegionOptions): Promise<Plan> => {
  const { name, maxZoom } = options;
  refuseBaseName(name);
  const data = await readRegion(options);
  const { bounds } = data.extent;
  const areas: MapArea[] = [{ name, bounds, minZoom: firstZoomOf(bounds), maxZoom }];
  if (options.centre) {
    const centre = partWithin(options.centre, bounds, '--centre');
    areas.push({ name, bounds: centre, minZoom: maxZoom + 1, maxZoom: maxZoom + 1 });
  }

  const kept = withoutRegion(pack, name);
  const count = areas.reduce((total, area) => total + countTiles(area), kept.tiles.size);
  if (count > MAX_TILES) {
    const [needed, most] = [count, MAX_TILES].map(tiles => tiles.toLocaleString('en'));
    throw new SetupError(
      `${name} is too large: the pack would have ${needed} tiles, and the limit is ${most}. ${DRAW_LESS}`,
    );
  }
  return {
    kept,
    drawings: areas.map(area => ({
      area,
      paint: createPainter(data, area, kept),
    })),
  };
};
