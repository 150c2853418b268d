import * as v from 'valibot';
import { Latitude, Longitude, NullableString, requiredText } from '../core/value.schema';
import { TaskState } from '../tasks/task.schema';
import { Bounds, MapArea } from './map.schema';

export const RegionFields = v.object({ name: requiredText(80) });
export type RegionFields = v.InferOutput<typeof RegionFields>;

/** Streets that a company has had drawn from an extract of its own. */
export const Region = v.object({
  ...MapArea.entries,
  id: v.string(),
  fileName: v.string(),
  sizeBytes: v.number(),
  drawnAt: v.string(),
});
export type Region = v.InferOutput<typeof Region>;

export const RegionEstimate = v.object({
  area: MapArea,
  sizeBytes: v.number(),
  seconds: v.number(),
});
export type RegionEstimate = v.InferOutput<typeof RegionEstimate>;

const EXTRACT_STEPS = ['estimate', 'draw'] as const;
export type ExtractStep = (typeof EXTRACT_STEPS)[number];

/** An uploaded OpenStreetMap file, on its way to becoming a region. A company has one at a time. */
export const Extract = v.object({
  id: v.string(),
  fileName: v.string(),
  sizeBytes: v.number(),
  /** The region whose streets it will replace. */
  regionId: NullableString,
  /** Null until the file has been read. */
  fileBounds: v.nullable(Bounds),
  /** Null for the whole file. */
  part: v.nullable(Bounds),
  /** Stays null if the file, or the part, is too large for one region. */
  estimate: v.nullable(RegionEstimate),
  step: v.picklist(EXTRACT_STEPS),
  taskId: v.string(),
  taskState: TaskState,
});
export type Extract = v.InferOutput<typeof Extract>;

export const Part = v.object({
  west: Longitude,
  south: Latitude,
  east: Longitude,
  north: Latitude,
});
export type Part = v.InferOutput<typeof Part>;
