import { sql } from 'kysely';
import type { Job, Services } from '../../../core/module';
import { deleteRemovedMedia } from '../../media';
import { deleteRemovedPacks } from '../../packs';

export const deleteRemovedFiles = async (
  services: Pick<Services, 'db' | 'settings'>,
  companyId: string,
): Promise<void> => {
  await deleteRemovedPacks(services, companyId);
  await deleteRemovedMedia(services, companyId);
};

/** Finishes for a process that died after its commit, and for pictures that arrived after their erasure. */
export const deleteRemovedFilesJob: Job = {
  name: 'delete_removed_files',
  cron: '*/5 * * * *',
  run: async services => {
    const { rows } = await sql<{ companyId: string }>`
      select company_id from media where awaits_deletion
      union select company_id from packs where awaits_deletion`.execute(services.db);
    for (const { companyId } of rows) await deleteRemovedFiles(services, companyId);
  },
};
