import { rm } from 'node:fs/promises';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import { sql, type Expression, type SqlBool } from 'kysely';
import { NOW, type Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import type { Services } from '../../core/module';
import { packPathOf } from './pack-files';

/** The rows of `packs` that have a zip. */
export const IS_KEPT_PACK = sql<SqlBool>`(packs.size_bytes is not null and packs.removed_at is null)`;

/** Until the commit, nobody else starts a pack for this company. */
export const lockPacks = (transaction: Database, companyId: string): Promise<void> =>
  lockName(transaction, `packs ${companyId}`);

export const isMakingPack = (companyId: string): Expression<SqlBool> => sql<SqlBool>`exists (
  select from packs join background_tasks on background_tasks.id = task_id
  where packs.company_id = ${companyId} and state = any(${OPEN_TASK_STATES}))`;

/** Marks these packs as removed, and counts them. Their invoices still count as sent. */
export const removePacks = async (
  db: Database,
  companyId: string,
  which: Expression<SqlBool>,
): Promise<number> => {
  const { numUpdatedRows } = await db
    .updateTable('packs')
    .set({ removedAt: NOW, awaitsDeletion: true })
    .where('companyId', '=', companyId)
    .where(IS_KEPT_PACK)
    .where(which)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
};

export const deleteRemovedPacks = async (
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  companyId: string,
): Promise<void> => {
  const awaiting = await db
    .selectFrom('packs')
    .select('id')
    .where(eb => eb.and({ companyId, awaitsDeletion: true }))
    .execute();
  for (const { id } of awaiting) {
    await rm(packPathOf(settings.MEDIA_DIR, companyId, id), { force: true });
    await db.updateTable('packs').set({ awaitsDeletion: false }).where('id', '=', id).execute();
  }
};
