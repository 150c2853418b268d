import { open, type FileHandle } from 'node:fs/promises';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../../core/access/actors';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { mediaPathOf } from './media-files';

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

export const sendMedia = async (
  { db, settings, log }: Services,
  actor: Actor,
  storageKey: string,
  reply: FastifyReply,
): Promise<FastifyReply> => {
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', storageKey)
    .where('companyId', '=', actor.companyId)
    .executeTakeFirstOrThrow(notFound);
  if (actor.role === 'driver' && ![media.uploaderId, media.sharedWith].includes(actor.id))
    throw notFound();
  const file = await openStoredFile(mediaPathOf(settings.MEDIA_DIR, media), log, { storageKey });
  const isInline = SHOWN_INLINE.includes(media.mime);
  return reply
    .headers({
      'content-type':
        isInline || media.mime === 'application/pdf' ? media.mime : 'application/octet-stream',
      'content-length': media.sizeBytes,
      'content-disposition': isInline ? 'inline' : 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'cache-control': 'private, max-age=86400, immutable',
      vary: 'cookie, authorization',
    })
    .send(file.createReadStream());
};
