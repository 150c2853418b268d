import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { createContext, Script } from 'node:vm';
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

const CHUNK_BYTES = 2 ** 20;

/** With their ways and names, these take about as much memory as one task may. */
const MAX_NODES = 10_000_000;

export const refuseTooManyNodes = (count: number): void => {
  if (count > MAX_NODES) throw new ApiError('region_too_large');
};

/** A usual block takes a tenth of a second, and the largest that the format allows a few seconds. */
const BLOCK_DEADLINE_MS = 60_000;

const stepHolder = createContext();
const stepCall = new Script('step()');

/** Some damage sends the parser round a loop for ever, which no timer could interrupt. A script's timeout can. */
const withDeadline = <Result>(timeout: number, step: () => Result): Result =>
  stepCall.runInContext(Object.assign(stepHolder, { step }), { timeout });

const damagedBy = (cause: unknown): ApiError =>
  Object.assign(new ApiError('extract_damaged'), { cause });

class Parser extends OSMTransform {
  private bytesSinceBlock = 0;

  override push(block: unknown): boolean {
    this.bytesSinceBlock = 0;
    return super.push(block);
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    // After a damaged length the parser would gather the rest of the file, copying it all for each chunk.
    if (this.bytesSinceBlock > MAX_BLOCK_BYTES) return done(new Error('A block has no end'));
    this.bytesSinceBlock += chunk.length;
    try {
      withDeadline(BLOCK_DEADLINE_MS, () => super._transform(chunk, encoding, () => {}));
    } catch (error) {
      // The parser throws on bad data instead of failing its stream, which would end the process.
      return done(error as Error);
    }
    done();
  }
}

/** The header, then each block as it is packed in the file. */
async function* readBlocks(path: string): AsyncGenerator<Header | Buffer> {
  await refuseOtherFiles(path);
  try {
    yield* pipeline(
      createReadStream(path, { highWaterMark: CHUNK_BYTES }),
      new Parser({ writeRaw: true }),
      () => {},
    );
  } catch (error) {
    throw damagedBy(error);
  }
}

const unpack = (block: Buffer, deadlineMs: number): OsmElement[] => {
  try {
    const bytes = inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES });
    return withDeadline(deadlineMs, () => parse(bytes, {}) as OsmElement[]);
  } catch (error) {
    throw damagedBy(error);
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

interface Reading {
  fromBlock?: number;
  onProgress?: OnProgress;
  blockDeadlineMs?: number;
}

/** Goes through the file once. A file holds its nodes first, then its ways, then its relations. */
export const readElements = async (
  path: string,
  { fromBlock = 0, onProgress, blockDeadlineMs = BLOCK_DEADLINE_MS }: Reading,
  take: (element: OsmElement, block: number) => void,
): Promise<void> => {
  const { size } = await stat(path);
  let [blockNumber, bytesRead] = [0, 0];
  for await (const block of readBlocks(path)) {
    if (Array.isArray(block)) continue;
    if (blockNumber >= fromBlock)
      for (const element of unpack(block, blockDeadlineMs)) take(element, blockNumber);
    blockNumber++;
    bytesRead += block.length;
    onProgress?.(bytesRead / size);
  }
};
