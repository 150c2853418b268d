import type { Bounds, MapArea } from '@haulnote/contract/map/map.schema';
import { cornerTiles, MAX_LATITUDE, zoomsOf } from '@haulnote/contract/map/tile.rule';
import { SetupError } from '../../server/src/core/setup-error';
import type { TilePack } from '../../server/src/modules/map/tile-pack';
import { createPainter, type Painter } from '../../server/src/modules/map/painter/draw/painter';
import { withoutRegion } from './pack';
import { readBaseData } from './base-data';
import { osmData, roadBoundsOf } from '../../server/src/modules/map/painter/source/osm-data';
import { readExtract } from '../../server/src/modules/map/painter/source/osm-file';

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
  bounds: [-180, -MAX_LATITUDE, 180, MAX_LATITUDE],
  minZoom: 0,
  maxZoom: 5,
};

const BRAZIL: MapArea[] = [
  { name: 'Brazil', bounds: [-74, -33.8, -34.7, 5.3], minZoom: 6, maxZoom: 8 },
  { name: 'Brazil', bounds: [-53.4, -30.7, -39.6, -15.4], minZoom: 9, maxZoom: 9 },
  { name: 'Brazil', bounds: [-44.2, -23.2, -41.9, -22.3], minZoom: 10, maxZoom: 11 },
];

const countTiles = (area: MapArea): number =>
  zoomsOf(area)
    .map(zoom => cornerTiles(area.bounds, zoom))
    .reduce((total, [from, to]) => total + (to.x - from.x + 1) * (to.y - from.y + 1), 0);

const overlapOf = (wanted: Bounds, held: Bounds, option: string): Bounds => {
  const [west, south] = [Math.max(wanted[0], held[0]), Math.max(wanted[1], held[1])];
  const [east, north] = [Math.min(wanted[2], held[2]), Math.min(wanted[3], held[3])];
  if (west < east && south < north) return [west, south, east, north];
  const covered = held.map(edge => edge.toFixed(3)).join();
  throw new SetupError(`${option} lies outside the region, which covers ${covered}.`);
};

/** From the level at which the region is about one tile wide; further out it would be a speck. */
const firstZoomOf = ([west, , east]: Bounds): number =>
  Math.min(11, Math.max(9, Math.ceil(Math.log2(360 / (east - west)))));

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
  const { file, name, maxZoom } = options;
  refuseBaseName(name);
  const extract = await readExtract(file);
  const roadBounds = roadBoundsOf(extract);
  if (!roadBounds) throw new SetupError(`${file} holds no roads.`);

  const covered = extract.bounds ?? roadBounds;
  const bounds = options.bounds ? overlapOf(options.bounds, covered, '--bounds') : covered;
  const areas: MapArea[] = [{ name, bounds, minZoom: firstZoomOf(bounds), maxZoom }];
  if (options.centre) {
    const centre = overlapOf(options.centre, bounds, '--centre');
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
  const data = osmData(extract, bounds);
  return {
    kept,
    drawings: areas.map(area => ({
      area,
      paint: createPainter(data, area, { bounds, pack: kept }),
    })),
  };
};
