import { LIMITS } from '@haulnote/contract/core/limits';
import { IdParams } from '@haulnote/contract/core/value.schema';
import type { StoredMedia } from '@haulnote/contract/media/media.route';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../../core/access/actors';
import { ApiError, invalid, parseOrRefuse } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { idReused } from '../../shared/write-once.service';
import { withScratchFile } from '../../core/scratch-files';
import { keepIncoming, mediaPathOf, writeIncoming, type IncomingFile } from './media-files';
import { lockContent } from './removal.service';

const readParts = async (
  request: FastifyRequest,
  path: string,
): Promise<{ id: string; file: IncomingFile }> => {
  let id: unknown;
  let file: IncomingFile | undefined;
  try {
    // One byte over, so that a file of exactly the limit is not taken for a cut one.
    for await (const part of request.parts({
      limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 10, fieldSize: 1000 },
    })) {
      if (part.type === 'file') file = await writeIncoming(path, part.file);
      else if (part.fieldname === 'id') id = part.value;
      if (file && file.sizeBytes > LIMITS.fileBytes)
        throw new ApiError('too_large', { message: 'A file may be at most 10 MB.' });
    }
  } catch (error) {
    const isDiskFault = 'syscall' in (error as Error);
    throw error instanceof ApiError || isDiskFault
      ? error
      : new ApiError('bad_request', { message: 'Send a multipart body with an id and one file.' });
  }
  if (!file?.sizeBytes) throw invalid({ file: 'required' });
  return { ...parseOrRefuse(IdParams, { id }), file };
};

/** Takes a file whatever the state of its trip. The file is on disk before its row commits. */
export const receiveUpload = (
  { preparedDb, settings }: Services,
  actor: Actor,
  request: FastifyRequest,
): Promise<StoredMedia> =>
  withScratchFile(settings.MEDIA_DIR, async path => {
    const { id, file } = await readParts(request, path);
    const { sha256, sizeBytes, mime } = file;
    const { companyId } = actor;
    await preparedDb.transaction().execute(async transaction => {
      await lockContent(transaction, { companyId, sha256 });
      const stored = await transaction
        .insertInto('media')
        .values({ id, companyId, uploaderId: actor.id, sha256, sizeBytes, mime })
        .onConflict(first => first.column('id').doUpdateSet(eb => ({ mime: eb.ref('media.mime') })))
        .returning(['uploaderId', 'sha256', 'removedAt'])
        .executeTakeFirstOrThrow();
      if (stored.uploaderId !== actor.id || stored.sha256 !== sha256) throw idReused();
      // A repeat must not bring back a picture that has been removed.
      if (!stored.removedAt)
        await keepIncoming(file, mediaPathOf(settings.MEDIA_DIR, { companyId, sha256 }));
    });
    return { id, storageKey: id, sizeBytes };
  });
