import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Tile } from '@haulnote/contract/map/tile.rule';
import type { Painter } from './draw/painter';

export interface TileJob {
  tile: Tile;
  paint: Painter;
}

const SAMPLE_TILES = 200;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export async function* paintTiles(
  jobs: TileJob[],
): AsyncGenerator<{ tile: Tile; png: Uint8Array }> {
  for (const { tile, paint } of jobs) {
    yield { tile, png: await paint(tile) };
    // The canvas library frees its memory only between turns of the event loop.
    await nextTurn();
  }
}

/** Golden-ratio steps spread it evenly, where a fixed step could follow one row. */
const sampleOf = (jobs: TileJob[]): TileJob[] =>
  jobs.length <= SAMPLE_TILES
    ? jobs
    : Array.from(
        { length: SAMPLE_TILES },
        (_, index) => jobs[Math.floor((((index + 1) * GOLDEN_RATIO) % 1) * jobs.length)] as TileJob,
      );

/** What painting them all would take, judged by painting a sample. */
export const estimatePainting = async (
  jobs: TileJob[],
): Promise<{ bytes: number; seconds: number }> => {
  const sample = sampleOf(jobs);
  const factor = jobs.length / Math.max(1, sample.length);
  const startedAt = performance.now();
  let bytes = 0;
  for await (const { png } of paintTiles(sample)) bytes += png.length;
  return { bytes: bytes * factor, seconds: ((performance.now() - startedAt) / 1000) * factor };
};
