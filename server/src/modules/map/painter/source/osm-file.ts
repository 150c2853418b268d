import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { inflateSync } from 'node:zlib';
import type { Bounds } from '@haulnote/contract/map/map.schema';
import { overlapOf } from '@haulnote/contract/map/region.rule';
import { WORLD_BOUNDS } from '@haulnote/contract/map/tile.rule';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { ApiError } from '../../../../core/http/api-error';
import { refuseOtherFiles } from '../../extract-file';
import type { OnProgress } from '../progress.util';
import type { Tags } from './osm-tags';

export interface OsmNode {
  type: 'node';
  id: number;
  lon: number;
  lat: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

type Header = [{ bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null }];

const NANODEGREES = 1e9;

/** The format's own limit. */
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

/** With their ways and names, these take about as much memory as one task may. */
const MAX_NODES = 10_000_000;

export const refuseTooManyNodes = (count: number): void => {
  if (count > MAX_NODES) throw new ApiError('region_too_large');
};

// The parser throws on bad data instead of failing its stream, which would end the process.
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

/** The header, then each block as it is packed in the file. */
async function* readBlocks(path: string): AsyncGenerator<Header | Buffer> {
  await refuseOtherFiles(path);
  try {
    yield* pipeline(createReadStream(path), new Parser({ writeRaw: true }), () => {});
  } catch {
    throw new ApiError('extract_damaged');
  }
}

const unpack = (block: Buffer): OsmElement[] => {
  try {
    return parse(inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES }), {}) as OsmElement[];
  } catch {
    throw new ApiError('extract_damaged');
  }
};

/** Null when the file does not say. */
export const readStatedBounds = async (path: string): Promise<Bounds | null> => {
  for await (const header of readBlocks(path)) {
    const box = Array.isArray(header) && header[0].bbox;
    if (!box) break;
    const edges = [box.left, box.bottom, box.right, box.top];
    return overlapOf(edges.map(edge => edge / NANODEGREES) as Bounds, WORLD_BOUNDS);
  }
  return null;
};

/** Goes through the file once. A file holds its nodes first, then its ways, then its relations. */
export const readElements = async (
  path: string,
  { fromBlock = 0, onProgress }: { fromBlock?: number; onProgress?: OnProgress },
  take: (element: OsmElement, block: number) => void,
): Promise<void> => {
  const { size } = await stat(path);
  let [blockNumber, bytesRead] = [0, 0];
  for await (const block of readBlocks(path)) {
    if (Array.isArray(block)) continue;
    if (blockNumber >= fromBlock) for (const element of unpack(block)) take(element, blockNumber);
    blockNumber++;
    bytesRead += block.length;
    onProgress?.(bytesRead / size);
  }
};
