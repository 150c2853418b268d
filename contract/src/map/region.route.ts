import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { defineRoute } from '../core/route';
import { Done, Id, IdParams, orNull } from '../core/value.schema';
import { Extract, Part, Region, RegionFields } from './region.schema';

export const listRegions = defineRoute({
  method: 'GET',
  path: '/tower/api/map-regions',
  summary: 'The company’s own map regions, and the extract that waits to become one',
  access: 'admin',
  reply: v.object({ regions: v.array(Region), extract: v.nullable(Extract) }),
});

const oneRecord = { access: 'admin', params: IdParams, reply: Done } as const;

export const renameRegion = defineRoute({
  ...oneRecord,
  method: 'PUT',
  path: '/tower/api/map-regions/:id',
  summary: 'Rename a map region',
  body: editSchemaOf(RegionFields),
});

export const removeRegion = defineRoute({
  ...oneRecord,
  method: 'DELETE',
  path: '/tower/api/map-regions/:id',
  summary: 'Take a region off the company’s maps',
});

export const uploadExtract = defineRoute({
  method: 'POST',
  path: '/tower/api/map-extracts',
  summary: 'Upload an .osm.pbf file in place of any that waits, and start its estimate',
  access: 'admin',
  query: v.object({ regionId: v.optional(Id) }),
  multipart: { file: 'file' },
  reply: v.pick(Extract, ['id']),
});

export const estimateExtract = defineRoute({
  ...oneRecord,
  method: 'POST',
  path: '/tower/api/map-extracts/:id/estimate',
  summary: 'Start a new estimate, of a part of the extract or of all of it',
  body: v.object({ part: orNull(Part) }),
});

export const drawExtract = defineRoute({
  ...oneRecord,
  method: 'POST',
  path: '/tower/api/map-extracts/:id/draw',
  summary: 'Start drawing what was estimated',
  body: RegionFields,
});

export const discardExtract = defineRoute({
  ...oneRecord,
  method: 'DELETE',
  path: '/tower/api/map-extracts/:id',
  summary: 'Delete an extract, and stop any work on it',
});
