import { LIMITS } from '@haulnote/contract/core/limits';
import { IdParams } from '@haulnote/contract/core/value.schema';
import type { StoredMedia } from '@haulnote/contract/media/media.route';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/actors';
import { lockName, shareName } from '../../core/database/lock-name';
import { ApiError, invalid, parseOrRefuse } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import { idReused } from '../../shared/write-once.service';
import { newScratchPath, removeScratch } from '../../core/scratch-files';
import {
  keepIncoming,
  mediaPathOf,
  writeIncoming,
  type IncomingFile,
  type StoredFile,
} from './media-files';
import { contentLockOf } from './removal.service';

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

/** One statement. It waits for a deletion of the same content, and any later one sees its row. */
const insertOnce = (
  { preparedDb }: Services,
  { id: uploaderId, companyId }: Actor,
  id: string,
  { sha256, sizeBytes, mime }: IncomingFile,
): Promise<{ uploaderId: string; sha256: string; isNew: boolean }> =>
  preparedDb
    .insertInto('media')
    .values({
      id: sql`(select ${id}::uuid from ${shareName(contentLockOf({ companyId, sha256 }))})`,
      companyId,
      uploaderId,
      sha256,
      sizeBytes,
      mime,
    })
    .onConflict(first => first.column('id').doUpdateSet(eb => ({ mime: eb.ref('media.mime') })))
    .returning(['uploaderId', 'sha256', sql<boolean>`xmax = 0`.as('isNew')])
    .executeTakeFirstOrThrow();

/** The first try may have died before it kept its file. A picture that has been removed does not come back. */
const keepAgain = (
  { db, settings }: Services,
  id: string,
  file: IncomingFile & StoredFile,
): Promise<void> =>
  db.transaction().execute(async transaction => {
    await lockName(transaction, contentLockOf(file));
    const { removedAt } = await transaction
      .selectFrom('media')
      .select('removedAt')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (!removedAt) await keepIncoming(file, mediaPathOf(settings.MEDIA_DIR, file));
  });

/** Takes a file whatever the state of its trip. It is on disk before the sender gets the key for its record. */
export const receiveUpload = async (
  services: Services,
  actor: Actor,
  request: FastifyRequest,
): Promise<StoredMedia> => {
  const { MEDIA_DIR } = services.settings;
  const path = await newScratchPath(MEDIA_DIR);
  let isMoved = false;
  try {
    const { id, file: incoming } = await readParts(request, path);
    const file = Object.assign(incoming, { companyId: actor.companyId });
    const isNew = insertOnce(services, actor, id, file).then(stored => {
      if (stored.uploaderId !== actor.id || stored.sha256 !== file.sha256) throw idReused();
      return stored.isNew;
    });
    await keepIncoming(file, mediaPathOf(MEDIA_DIR, file), isNew);
    isMoved = await isNew;
    if (!isMoved) await keepAgain(services, id, file);
    return { id, storageKey: id, sizeBytes: file.sizeBytes };
  } finally {
    if (!isMoved) await removeScratch(path);
  }
};
