import * as v from 'valibot';
import { defineRoute } from '../core/route';
import { Id } from '../core/value.schema';

export const StoredMedia = v.object({
  id: v.string(),
  storageKey: v.string(),
  sizeBytes: v.number(),
});
export type StoredMedia = v.InferOutput<typeof StoredMedia>;

export const StorageKey = Id;

export const uploadMedia = defineRoute({
  method: 'POST',
  path: '/media',
  summary: 'Store a file of at most 10 MB under a client id',
  access: 'member',
  multipart: { id: 'text', file: 'file' },
  reply: StoredMedia,
});

export const MediaSize = v.picklist(['original', 'thumbnail']);
export type MediaSize = v.InferOutput<typeof MediaSize>;

export const getMedia = defineRoute({
  method: 'GET',
  path: '/media/:storageKey',
  summary: 'Read a stored file, or the thumbnail of a picture',
  access: 'member',
  params: v.object({ storageKey: StorageKey }),
  query: v.object({ size: v.optional(MediaSize) }),
});
