import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { tilePath, tilesOf } from '@haulnote/contract/map/tile.rule';
import { SetupError } from '../../server/src/core/setup-error';
import type { TilePack } from '../../server/src/modules/map/tile-pack';
import {
  estimatePainting,
  paintTiles,
  type TileJob,
} from '../../server/src/modules/map/painter/paint-tiles';
import { readOptions, USAGE, type Options } from './options';
import { ENTRY_BYTES, openPack, packedSizeOf, writePack } from './pack';
import { DRAW_LESS, planBase, planRegion, planRemoval, type Plan } from './plan';

type Say = (line: string) => void;

/** Every driver downloads the pack with the app, and each server process holds it in memory. */
const MAX_PACK_BYTES = 100e6;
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

const drawInto = async (tiles: TilePack['tiles'], jobs: TileJob[], say: Say): Promise<void> => {
  const stageAt = (count: number): number => Math.floor((count / jobs.length) * PROGRESS_LINES);
  let done = 0;
  for await (const { tile, png } of paintTiles(jobs)) {
    tiles.set(tilePath(tile), png);
    done++;
    if (stageAt(done) > stageAt(done - 1)) say(`Drawn ${done} of ${jobs.length} tiles`);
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
  const added = (await estimatePainting(jobs)).bytes + jobs.length * ENTRY_BYTES;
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
