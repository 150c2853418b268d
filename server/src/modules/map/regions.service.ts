import type { Edit } from '@haulnote/contract/core/edit.rule';
import type { RegionFields } from '@haulnote/contract/map/region.schema';
import { notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { changesOf } from '../../shared/edit-changes.rule';
import { refreshProfiles } from '../company';
import { dropExtract, lockExtract } from './extracts.service';
import { regionFolderOf, retireRegionFile, sweepRegionFiles } from './region-file';
import { loadRegions } from './streets.query';

const lockRegion = (
  { db, companyId }: Transaction,
  id: string,
): Promise<{ name: string; version: string }> =>
  db
    .selectFrom('mapRegions')
    .select(['name', 'version'])
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const editRegion = async (
  tx: Transaction,
  id: string,
  edit: Edit<RegionFields>,
): Promise<void> => {
  const { name } = await lockRegion(tx, id);
  const after = changesOf({ name }, edit);
  if (!after) return;
  await tx.db.updateTable('mapRegions').set(after).where('id', '=', id).execute();
  tx.record({
    type: 'map_region.updated',
    subjectId: id,
    subjectLabel: after.name,
    before: { name },
    after,
  });
};

export const deleteRegion = async (
  tx: Transaction,
  services: Services,
  id: string,
): Promise<void> => {
  // First, or a replacement that is being drawn would bring the region back.
  const extract = await lockExtract(tx);
  if (extract?.regionId === id) await dropExtract(tx, services, extract);

  const { name, version } = await lockRegion(tx, id);
  await tx.db.deleteFrom('mapRegions').where('id', '=', id).execute();
  await retireRegionFile(regionFolderOf(services.settings.MEDIA_DIR, tx.companyId), version);
  tx.record({ type: 'map_region.removed', subjectId: id, subjectLabel: name });
  refreshProfiles(tx);
};

export const sweepRetiredRegions = async ({ db, settings }: Services): Promise<void> => {
  for (const { id } of await db.selectFrom('companies').select('id').execute()) {
    const versions = (await loadRegions(db, id)).map(({ version }) => version);
    await sweepRegionFiles(regionFolderOf(settings.MEDIA_DIR, id), versions);
  }
};
