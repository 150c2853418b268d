import { join } from 'node:path';
import type { Bounds, MapArea } from '@haulnote/contract/map/map.schema';
import { NOW } from '../../core/database/database';
import { defineBackgroundTask } from '../../core/tasks/background-task';
import type { CompanyTransaction } from '../../core/transaction';
import { refreshProfiles } from '../company';
import { keepIncoming } from '../media';
import type { Survey } from './draw-region.service';
import { deleteExtract, extractPathOf } from './extract-file';
import { regionFolderOf, regionPathOf, retireRegionFile } from './region-file';

interface EstimateOrder {
  extractId: string;
  part: Bounds | null;
}

interface DrawOrder extends EstimateOrder {
  regionId: string;
  fileName: string;
  area: MapArea;
}

const DRAWN_FILE = 'region';

export const estimateTask = defineBackgroundTask<EstimateOrder, Survey>({
  name: 'estimate_region',
  file: import.meta.url,
  length: 'minutes',
  access: 'admin',

  run: async ({ extractId, part }, { settings, report }) => {
    const { surveyExtract } = await import('./draw-region.service');
    const path = extractPathOf(settings.MEDIA_DIR, extractId);
    return surveyExtract({ path, part }, share => report({ share }));
  },

  keep: async ({ db }, { input: { extractId, part }, result: { bounds, estimate } }) => {
    await db
      .updateTable('mapExtracts')
      .set({
        fileBounds: part ? undefined : JSON.stringify(bounds),
        estimate: estimate && JSON.stringify(estimate),
      })
      .where('id', '=', extractId)
      .execute();
  },
});

/** A region that is drawn again keeps its name. Gives the version that it had. */
const storeRegion = async (
  { db, companyId }: CompanyTransaction,
  { regionId, fileName, area: { name, bounds, ...zooms } }: DrawOrder,
  file: { version: string; sizeBytes: number },
): Promise<string | undefined> => {
  const former = await db
    .selectFrom('mapRegions')
    .select('version')
    .where('id', '=', regionId)
    .executeTakeFirst();
  const drawing = { ...zooms, ...file, fileName, bounds: JSON.stringify(bounds), drawnAt: NOW };
  await db
    .insertInto('mapRegions')
    .values({ ...drawing, id: regionId, companyId, name })
    .onConflict(stored => stored.column('id').doUpdateSet(drawing))
    .execute();
  return former?.version;
};

export const drawTask = defineBackgroundTask<DrawOrder, number>({
  name: 'draw_region',
  file: import.meta.url,
  length: 'minutes',
  access: 'admin',

  run: async ({ extractId, part, area }, { settings, scratchDir, report }) => {
    const { drawRegion } = await import('./draw-region.service');
    const path = extractPathOf(settings.MEDIA_DIR, extractId);
    const target = join(scratchDir, DRAWN_FILE);
    return drawRegion({ path, part }, { area, target }, share => report({ share }));
  },

  keep: async (tx, { id: version, input, result: sizeBytes, scratchDir }, { MEDIA_DIR }) => {
    const folder = regionFolderOf(MEDIA_DIR, tx.companyId);
    await keepIncoming({ path: join(scratchDir, DRAWN_FILE) }, regionPathOf(folder, version));
    const formerVersion = await storeRegion(tx, input, { version, sizeBytes });
    if (formerVersion) await retireRegionFile(folder, formerVersion);
    tx.record({ type: 'map_region.drawn', subjectId: input.regionId });
    refreshProfiles(tx);

    if (!input.part) return deleteExtract(tx, MEDIA_DIR, input.extractId);
    // A state's file stays, so that its next city needs no second upload.
    await tx.db
      .updateTable('mapExtracts')
      .set({ regionId: null, part: null, estimate: null })
      .where('id', '=', input.extractId)
      .execute();
  },
});
