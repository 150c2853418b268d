import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../core/database/database';
import type { Job, Services } from '../../../core/module';
import { removeMedia } from '../../media';
import { IS_KEPT_PACK, removePacks } from '../../packs';
import { deleteRemovedFiles } from './removed-files.job';

const PICTURES_PER_STEP = 500;

// Years of pictures go over several runs, so that no run holds a worker for long.
const STEPS_PER_RUN = 100;

/** Read afresh in each step, so that a change of the setting stops the job. Null while pictures are kept. */
const cutoffOf = (companyId: string): RawBuilder<string> =>
  sql`(select now() - make_interval(months => picture_months) from companies where id = ${companyId})`;

/** Gives false when every pack has its date. A picture that had gone before a pack was made is not in it. */
const dateNextPack = async (db: Database, companyId: string): Promise<boolean> => {
  const { numAffectedRows } = await sql`
    update packs set oldest_picture_at = (
      select coalesce(min(media.received_at), 'infinity')
      from pack_invoices join stop_invoices using (invoice_id) join delivery_notes note using (delivery_id),
        files_of_note(note) file (id) join media on media.id = file.id
      where pack_id = packs.id and (media.removed_at is null or media.removed_at > packs.created_at))
    where id = (
      select id from packs where company_id = ${companyId} and ${IS_KEPT_PACK} and oldest_picture_at is null
      order by created_at limit 1)`.execute(db);
  return Boolean(numAffectedRows);
};

const removeOldOf = async (services: Services, companyId: string): Promise<void> => {
  const { db } = services;
  const isAmongOldest = sql<SqlBool>`id = any(array(
    select id from media where company_id = ${companyId} and removed_at is null and received_at < ${cutoffOf(companyId)}
    order by received_at limit ${PICTURES_PER_STEP}))`;

  for (let step = 0, hasMore = true; hasMore && step < STEPS_PER_RUN; step++) {
    const hasDated = await dateNextPack(db, companyId);
    await removePacks(db, companyId, sql<SqlBool>`oldest_picture_at < ${cutoffOf(companyId)}`);
    const removedCount = await removeMedia(db, companyId, isAmongOldest);
    await deleteRemovedFiles(services, companyId);
    hasMore = hasDated || removedCount === PICTURES_PER_STEP;
  }
};

export const removeOldPicturesJob: Job = {
  name: 'remove_old_pictures',
  cron: '41 * * * *',
  run: async services => {
    const companies = await services.db
      .selectFrom('companies')
      .select('id')
      .where('pictureMonths', 'is not', null)
      .execute();
    for (const { id } of companies) await removeOldOf(services, id);
  },
};
