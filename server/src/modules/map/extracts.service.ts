import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { overlapOf, REGION_LIMITS } from '@haulnote/contract/map/region.rule';
import type { Extract, Part, RegionFields } from '@haulnote/contract/map/region.schema';
import { WORLD_BOUNDS } from '@haulnote/contract/map/tile.rule';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import { sql } from 'kysely';
import type { Database } from '../../core/database/database';
import { lockName } from '../../core/database/lock-name';
import { ApiError, notFound } from '../../core/http/api-error';
import type { Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { keepIncoming } from '../media';
import { deleteExtract, extractPathOf } from './extract-file';
import { drawTask, estimateTask } from './region.task';
import { loadRegions } from './streets.query';

const selectExtract = (db: Database, companyId: string) =>
  db
    .selectFrom('mapExtracts')
    .innerJoin('backgroundTasks', 'backgroundTasks.id', 'taskId')
    .select(['mapExtracts.id', 'fileName', 'sizeBytes', 'regionId', 'fileBounds', 'part'])
    .select(['estimate', 'step', 'taskId', 'state as taskState'])
    .where('mapExtracts.companyId', '=', companyId);

/** One that has waited for a day is not offered, since its file is swept. */
export const loadOfferedExtract = (db: Database, companyId: string): Promise<Extract | undefined> =>
  selectExtract(db, companyId)
    .where(sql<boolean>`coalesce(ended_at, now()) > now() - interval '23 hours'`)
    .executeTakeFirst();

/** Every request that changes a company's extract, or removes a region, takes its turn here. */
export const lockExtract = async ({ db, companyId }: Transaction): Promise<Extract | undefined> => {
  await lockName(db, `map ${companyId}`);
  return selectExtract(db, companyId).executeTakeFirst();
};

const lockExtractById = async (tx: Transaction, id: string): Promise<Extract> => {
  const extract = await lockExtract(tx);
  if (extract?.id !== id) throw notFound();
  return extract;
};

const refuseBusy = (extract?: Extract): void => {
  if (extract && OPEN_TASK_STATES.includes(extract.taskState)) throw new ApiError('extract_busy');
};

const refuseNoRoom = async (
  db: Database,
  companyId: string,
  replacedId?: string | null,
): Promise<void> => {
  const regions = await loadRegions(db, companyId);
  if (replacedId && !regions.some(({ id }) => id === replacedId)) throw notFound();
  if (!replacedId && regions.length >= REGION_LIMITS.perCompany)
    throw new ApiError('too_many_regions');
};

/** Puts the sweep off by a day. */
const renewFile = ({ settings }: Services, { id }: Extract): Promise<void> =>
  utimes(extractPathOf(settings.MEDIA_DIR, id), new Date(), new Date()).catch(error => {
    throw error.code === 'ENOENT' ? new ApiError('file_missing') : error;
  });

export const dropExtract = async (
  tx: Transaction,
  { backgroundTasks, settings }: Services,
  { id, taskId }: Extract,
): Promise<void> => {
  await backgroundTasks.cancel(tx, taskId);
  await deleteExtract(tx, settings.MEDIA_DIR, id);
  tx.record({ type: 'map_extract.discarded', subjectId: id });
};

export const dropExtractById = async (
  tx: Transaction,
  services: Services,
  id: string,
): Promise<void> => dropExtract(tx, services, await lockExtractById(tx, id));

export interface UploadedExtract extends Pick<Extract, 'fileName' | 'sizeBytes'> {
  path: string;
  regionId?: string;
}

export const addExtract = async (
  tx: Transaction,
  services: Services,
  { path, ...upload }: UploadedExtract,
): Promise<string> => {
  const { db, companyId } = tx;
  const former = await lockExtract(tx);
  await refuseNoRoom(db, companyId, upload.regionId);
  refuseBusy(former);
  if (former) await dropExtract(tx, services, former);

  const id = randomUUID();
  const order = { extractId: id, part: null };
  const taskId = await services.backgroundTasks.start(tx, estimateTask, order);
  await db
    .insertInto('mapExtracts')
    .values({ ...upload, id, companyId, taskId, step: 'estimate' })
    .execute();
  await keepIncoming({ path }, extractPathOf(services.settings.MEDIA_DIR, id));
  return id;
};

export const startEstimate = async (
  tx: Transaction,
  services: Services,
  id: string,
  chosen: Part | null,
): Promise<void> => {
  const extract = await lockExtractById(tx, id);
  refuseBusy(extract);
  const covered = extract.fileBounds ?? WORLD_BOUNDS;
  const part = chosen && overlapOf([chosen.west, chosen.south, chosen.east, chosen.north], covered);
  if (chosen && !part) throw new ApiError('extract_without_roads');
  await renewFile(services, extract);
  const taskId = await services.backgroundTasks.start(tx, estimateTask, { extractId: id, part });
  await tx.db
    .updateTable('mapExtracts')
    .set({ taskId, step: 'estimate', part: part && JSON.stringify(part), estimate: null })
    .where('id', '=', id)
    .execute();
};

export const startDrawing = async (
  tx: Transaction,
  services: Services,
  id: string,
  { name }: RegionFields,
): Promise<void> => {
  const extract = await lockExtractById(tx, id);
  const { estimate, part, fileName } = extract;
  refuseBusy(extract);
  if (!estimate) throw new ApiError('extract_not_estimated');
  await refuseNoRoom(tx.db, tx.companyId, extract.regionId);
  await renewFile(services, extract);

  const regionId = extract.regionId ?? randomUUID();
  const area = { ...estimate.area, name };
  const order = { extractId: id, part, regionId, fileName, area };
  const taskId = await services.backgroundTasks.start(tx, drawTask, order);
  await tx.db
    .updateTable('mapExtracts')
    // With the name, so that a second try need not ask for it again.
    .set({ taskId, step: 'draw', estimate: JSON.stringify({ ...estimate, area }) })
    .where('id', '=', id)
    .execute();
  tx.record({ type: 'map_region.drawing_started', subjectId: regionId, subjectLabel: name });
};
