import { setTimeout as sleep } from 'node:timers/promises';
import { drawExtract, listRegions, uploadExtract } from '@haulnote/contract/map/region.route';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';

export const extractForm = (bytes, name = 'city.osm.pbf') => {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
};

/** The company's regions and its extract, once no task is at work on it. */
export const settledRegions = async admin => {
  for (;;) {
    const listed = await admin.call(listRegions);
    if (!OPEN_TASK_STATES.includes(listed.extract?.taskState)) return listed;
    await sleep(50);
  }
};

/** Gives the extract once its estimate has ended. */
export const uploadAndEstimate = async (admin, bytes, query = {}) => {
  await admin.call(uploadExtract, { query, form: extractForm(bytes) });
  return (await settledRegions(admin)).extract;
};

/** Gives the region once it is drawn. */
export const drawEstimated = async (admin, extract, name = 'Porto Alegre') => {
  await admin.call(drawExtract, { params: extract, body: { name } });
  return (await settledRegions(admin)).regions.at(-1);
};

export const addRegion = async (admin, bytes, query = {}) =>
  drawEstimated(admin, await uploadAndEstimate(admin, bytes, query));
