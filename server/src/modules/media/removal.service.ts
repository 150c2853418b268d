import type { Expression, SqlBool } from 'kysely';
import { NOW, type Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import type { Services } from '../../core/module';
import { removeStoredFile, type StoredFile } from './media-files';

const FILES_PER_READ = 500;

/** An upload and a deletion of the same content take turns, or the new row could lose its file. */
export const contentLockOf = ({ companyId, sha256 }: StoredFile): string =>
  `media ${companyId} ${sha256}`;

/** Marks these rows of `media` as removed, and counts them. `deleteRemovedMedia` follows the commit. */
export const removeMedia = async (
  db: Database,
  companyId: string,
  which: Expression<SqlBool>,
): Promise<number> => {
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set({ removedAt: NOW, awaitsDeletion: true })
    .where('companyId', '=', companyId)
    .where('removedAt', 'is', null)
    .where(which)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
};

const deleteUnlessShared = (
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  { id, ...file }: StoredFile & { id: string },
): Promise<void> =>
  db.transaction().execute(async transaction => {
    await lockName(transaction, contentLockOf(file));
    const sharer = await transaction
      .selectFrom('media')
      .select('id')
      .where(eb => eb.and({ ...file }))
      .where('removedAt', 'is', null)
      .limit(1)
      .executeTakeFirst();
    if (!sharer) await removeStoredFile(settings.MEDIA_DIR, file);
    await transaction
      .updateTable('media')
      .set({ awaitsDeletion: false })
      .where('id', '=', id)
      .execute();
  });

/** Deletes the files of a company's removed rows. A file stays while a kept row has the same content. */
export const deleteRemovedMedia = async (
  services: Pick<Services, 'db' | 'settings'>,
  companyId: string,
): Promise<void> => {
  const awaiting = services.db
    .selectFrom('media')
    .select(['id', 'companyId', 'sha256'])
    .where(eb => eb.and({ companyId, awaitsDeletion: true }))
    .limit(FILES_PER_READ);
  for (let rows = await awaiting.execute(); rows.length > 0; rows = await awaiting.execute())
    for (const row of rows) await deleteUnlessShared(services, row);
};
