import type { Bounds, MapArea } from '@haulnote/contract/map/map.schema';
import { regionAreaOf } from '@haulnote/contract/map/region.rule';
import type { RegionEstimate } from '@haulnote/contract/map/region.schema';
import { tilesOf } from '@haulnote/contract/map/tile.rule';
import { createPainter } from './painter/draw/painter';
import { estimatePainting, paintTiles, type TileJob } from './painter/paint-tiles';
import { stageOf, type OnProgress } from './painter/progress.util';
import { readRegionData, type RegionData } from './painter/source/osm-data';
import { readStatedBounds } from './painter/source/osm-file';
import { measureBounds } from './painter/source/osm-part';
import { tableBytesOf, writeRegionFile } from './region-file';

interface Source {
  path: string;
  part: Bounds | null;
}

export interface Survey {
  /** Of the part, or else of the file. */
  bounds: Bounds;
  /** Null if that is too large for one region. */
  estimate: RegionEstimate | null;
}

const READING_SHARE_OF_ESTIMATE = 0.8;
const READING_SHARE_OF_DRAWING = 0.15;

const jobsOf = (data: RegionData, area: MapArea): TileJob[] => {
  const paint = createPainter(data, area);
  return tilesOf(area).map(tile => ({ tile, paint }));
};

export const surveyExtract = async (
  { path, part }: Source,
  onProgress: OnProgress,
): Promise<Survey> => {
  const startedAt = performance.now();
  const stated = part ?? (await readStatedBounds(path));
  if (stated && !regionAreaOf(stated)) return { bounds: stated, estimate: null };

  const reading = { part, onProgress: stageOf(onProgress, 0, READING_SHARE_OF_ESTIMATE) };
  const data = await readRegionData(path, reading).catch(error => {
    if (error.code !== 'region_too_large') throw error;
  });
  if (!data) return { bounds: stated ?? (await measureBounds(path)), estimate: null };
  const { bounds } = data.extent;
  const area = regionAreaOf(bounds);
  if (!area) return { bounds, estimate: null };

  const jobs = jobsOf(data, area);
  const readingSeconds = (performance.now() - startedAt) / 1000;
  const { bytes, seconds } = await estimatePainting(jobs);
  const sizeBytes = Math.round(bytes) + tableBytesOf(area);
  return { bounds, estimate: { area, sizeBytes, seconds: Math.ceil(readingSeconds + seconds) } };
};

/** Gives the size of the file that it writes. */
export const drawRegion = async (
  { path, part }: Source,
  { area, target }: { area: MapArea; target: string },
  onProgress: OnProgress,
): Promise<number> => {
  const reading = { part, onProgress: stageOf(onProgress, 0, READING_SHARE_OF_DRAWING) };
  const jobs = jobsOf(await readRegionData(path, reading), area);
  const onPainted = stageOf(onProgress, READING_SHARE_OF_DRAWING, 1);
  return writeRegionFile(target, area, paintTiles(jobs), count => onPainted(count / jobs.length));
};
