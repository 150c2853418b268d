import { open, type FileHandle } from 'node:fs/promises';
import type { MediaSize } from '@haulnote/contract/media/media.route';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../../core/access/actors';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { mediaPathOf } from './media-files';
import { readThumbnail } from './thumbnail.service';

// Anything else, HTML and SVG included, is only ever a download.
const SHOWN_INLINE = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** `names` tell the log which record has lost its file. */
export const openStoredFile = (
  path: string,
  log: Services['log'],
  names: object,
): Promise<FileHandle> =>
  open(path).catch(err => {
    if (err.code !== 'ENOENT') throw err;
    log.error({ err, ...names }, 'media file missing');
    throw new ApiError('file_missing');
  });

const headersOf = (
  { role }: Actor,
  mime: string,
  sizeBytes: number,
): Record<string, number | string> => {
  const isInline = SHOWN_INLINE.includes(mime);
  return {
    'content-type': isInline || mime === 'application/pdf' ? mime : 'application/octet-stream',
    'content-length': sizeBytes,
    'content-disposition': isInline ? 'inline' : 'attachment',
    'content-security-policy': "default-src 'none'; sandbox",
    // A phone has a cache of its own, and could not empty its system's after an erasure.
    'cache-control': role === 'driver' ? 'no-store' : 'private, max-age=86400, immutable',
    vary: 'cookie, authorization',
  };
};

/** A file that can have no thumbnail is sent as it is. */
export const sendMedia = async (
  services: Services,
  actor: Actor,
  storageKey: string,
  reply: FastifyReply,
  size: MediaSize = 'original',
): Promise<FastifyReply> => {
  const { db, settings, log } = services;
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', storageKey)
    .where('companyId', '=', actor.companyId)
    .executeTakeFirstOrThrow(notFound);
  if (actor.role === 'driver' && ![media.uploaderId, media.sharedWith].includes(actor.id))
    throw notFound();
  if (media.removedAt) throw new ApiError('file_removed');

  if (size === 'thumbnail' && SHOWN_INLINE.includes(media.mime)) {
    const thumbnail = await readThumbnail(services, { actor, reply }, media);
    if (thumbnail)
      return reply.headers(headersOf(actor, 'image/jpeg', thumbnail.length)).send(thumbnail);
  }
  const file = await openStoredFile(mediaPathOf(settings.MEDIA_DIR, media), log, { storageKey });
  return reply.headers(headersOf(actor, media.mime, media.sizeBytes)).send(file.createReadStream());
};
