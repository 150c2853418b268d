import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import type { Bounds } from '@haulnote/contract/map/map.schema';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../../../core/setup-error';
import type { LngLat } from './map-data.interface';
import type { Tags } from './osm-tags';

interface Member {
  type: string;
  ref: number;
  role: string;
}

type Element =
  | { type: undefined; bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null }
  | { type: 'node'; id: number; lon: number; lat: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: Member[]; tags?: Tags };

export interface Extract {
  /** Null when the file does not say. */
  bounds: Bounds | null;
  namedPoints: { point: LngLat; tags: Tags }[];
  ways: Map<number, { line: LngLat[]; tags: Tags }>;
  multipolygons: { members: Member[]; tags: Tags }[];
}

/** Every node is held in memory. */
const MAX_FILE_MB = 60;
const NANODEGREES = 1e9;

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

async function* readBatches(path: string): AsyncGenerator<Element[]> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new SetupError(`There is no file at ${path}.`);
  if (file.size > MAX_FILE_MB * 1e6) {
    throw new SetupError(
      `${path} is larger than ${MAX_FILE_MB} MB. Cut your region out of it first: see docs/maps.md.`,
    );
  }
  try {
    yield* pipeline(createReadStream(path), new Parser(), () => {});
  } catch {
    throw new SetupError(
      `${path} is damaged, cut short or not an OpenStreetMap .osm.pbf file. Download it again.`,
    );
  }
}

export const readExtract = async (path: string): Promise<Extract> => {
  const extract: Extract = { bounds: null, namedPoints: [], ways: new Map(), multipolygons: [] };
  const nodes = new Map<number, LngLat>();

  const take = (element: Element): void => {
    if (element.type === 'node') {
      const point: LngLat = [element.lon, element.lat];
      nodes.set(element.id, point);
      if (element.tags?.name) extract.namedPoints.push({ point, tags: element.tags });
    } else if (element.type === 'way') {
      const line = element.refs.map(id => nodes.get(id)).filter(point => point !== undefined);
      if (line.length > 1) extract.ways.set(element.id, { line, tags: element.tags ?? {} });
    } else if (element.type === 'relation') {
      const { members, tags } = element;
      if (tags?.type === 'multipolygon') extract.multipolygons.push({ members, tags });
    } else if (element.bbox) {
      const { left, bottom, right, top } = element.bbox;
      extract.bounds = [left, bottom, right, top].map(edge => edge / NANODEGREES) as Bounds;
    }
  };
  for await (const batch of readBatches(path)) batch.forEach(take);
  return extract;
};
