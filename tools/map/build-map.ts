import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { tilePath, tilesOf, type Tile } from '@haulnote/contract/map/tile.rule';
import { SetupError } from '../../server/src/core/setup-error';
import type { TilePack } from '../../server/src/modules/map/tile-pack';
import type { Painter } from '../../server/src/modules/map/painter/draw/painter';
import { readOptions, USAGE, type Options } from './options';
import { openPack, packedSizeOf, writePack } from './pack';
import { DRAW_LESS, planBase, planRegion, planRemoval, type Plan } from './plan';

type Say = (line: string) => void;

interface Job {
  tile: Tile;
  paint: Painter;
}

/** Every driver downloads the pack with the app, and each server process holds it in memory. */
const MAX_PACK_BYTES = 100e6;
const SAMPLE_TILES = 100;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const TILES_AT_ONCE = 8;
const PROGRESS_LINES = 10;

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

const planFor = async (options: Options): Promise<Plan> => {
  const { file, base, remove, pack, bounds, centre } = options;
  if (base && existsSync(pack)) {
    throw new SetupError(`--base starts a new pack. Delete ${pack}, or name another with --pack.`);
  }
  if (base) return planBase(base);
  if (remove) return planRemoval(await openPack(pack), remove);
  if (!file) throw new SetupError(USAGE);
  const name = options.name ?? basename(file).replace(/(\.osm)?\.pbf$/i, '');
  const maxZoom = options['max-zoom'];
  return planRegion(await openPack(pack), { file, name, bounds, centre, maxZoom });
};

/** Draws a sample. Golden-ratio steps spread it evenly, where a fixed step could follow one row. */
const estimateBytes = async (jobs: Job[]): Promise<number> => {
  const sample = Array.from(
    { length: Math.min(SAMPLE_TILES, jobs.length) },
    (_, index) => jobs[Math.floor(((index * GOLDEN_RATIO) % 1) * jobs.length)] as Job,
  );
  const drawn = await Promise.all(sample.map(({ tile, paint }) => paint(tile)));
  return (packedSizeOf(drawn) * jobs.length) / Math.max(1, sample.length);
};

const drawInto = async (tiles: TilePack['tiles'], jobs: Job[], say: Say): Promise<void> => {
  const stageAt = (count: number): number => Math.floor((count / jobs.length) * PROGRESS_LINES);
  for (let start = 0; start < jobs.length; start += TILES_AT_ONCE) {
    const batch = jobs.slice(start, start + TILES_AT_ONCE);
    const drawn = await Promise.all(
      batch.map(async ({ tile, paint }) => [tilePath(tile), await paint(tile)] as const),
    );
    drawn.forEach(([path, png]) => tiles.set(path, png));
    const done = start + batch.length;
    if (stageAt(done) > stageAt(start)) say(`Drawn ${done} of ${jobs.length} tiles`);
  }
};

/** Runs `npm run map:build`. The pack on disk changes only in the last step. */
export const buildMap = async (args: string[], say: Say): Promise<void> => {
  const options = readOptions(args);
  if (options.help) return say(USAGE);
  const { kept, drawings } = await planFor(options);
  const jobs = drawings.flatMap(({ area, paint }) => tilesOf(area).map(tile => ({ tile, paint })));

  const tiles = new Map(kept.tiles);
  jobs.forEach(({ tile }) => tiles.delete(tilePath(tile)));
  const added = await estimateBytes(jobs);
  const total = added + packedSizeOf(tiles.values());
  say(
    `Estimate: ${jobs.length} tiles to draw, about ${megabytes(added)}; the pack will be about ${megabytes(total)}.`,
  );
  if (jobs.length && total > MAX_PACK_BYTES) {
    throw new SetupError(
      `The region is too large: a pack may be ${MAX_PACK_BYTES / 1e6} MB. ${DRAW_LESS}`,
    );
  }
  if (options.estimate) return;

  await drawInto(tiles, jobs, say);
  const areas = [...kept.manifest.areas, ...drawings.map(({ area }) => area)];
  const size = await writePack(options.pack, { manifest: { ...kept.manifest, areas }, tiles });
  say(
    `Wrote ${options.pack} (${megabytes(size)}). Restart the server and rebuild the app to use it.`,
  );
};
