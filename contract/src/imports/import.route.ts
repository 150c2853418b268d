import * as v from 'valibot';
import { exportEntries } from '../core/export.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { ImportReport } from './import.schema';

/** `choices` is `ImportChoices` as JSON, and `file` may repeat. */
const upload = {
  method: 'POST',
  access: 'operator',
  multipart: { choices: 'text', file: 'file' },
  reply: ImportReport,
} as const;

export const previewImport = defineRoute({
  ...upload,
  path: '/tower/api/imports/preview',
  summary: 'What importing these CSV, XLSX, NF-e XML or zip files would do',
});

export const commitImport = defineRoute({
  ...upload,
  path: '/tower/api/imports',
  summary: 'Import these files, all or nothing',
});

export const getImportTemplate = defineRoute({
  method: 'GET',
  path: '/tower/api/imports/template',
  summary: 'A spreadsheet to fill in and import',
  access: 'operator',
  query: v.object(exportEntries),
});

export const listPinOffers = defineRoute({
  method: 'GET',
  path: '/tower/api/trips/:id/pin-offers',
  summary: 'The trip’s stops that were delivered away from the pin on record, or without one',
  access: 'operator',
  params: IdParams,
  reply: v.object({ deliveryIds: v.array(v.string()) }),
});

export const keepDeliveredPin = defineRoute({
  method: 'POST',
  path: '/tower/api/deliveries/:id/keep-pin',
  summary: 'Keep the place where the driver delivered as the pin for next time',
  access: 'operator',
  params: IdParams,
  reply: Done,
});
