import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { dayPlanOf } from '@haulnote/contract/planner/day-plan.rule';
import { editsOf, editsToMove } from '@haulnote/contract/planner/draft.rule';
import {
  editDrafts,
  getDayPlan,
  listStopsToPlan,
  releaseDrafts,
  suggestTrips,
} from '@haulnote/contract/planner/planner.route';
import { PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import { getTask } from '@haulnote/contract/tasks/task.route';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import * as v from 'valibot';
import { transact } from '../../server/src/core/transaction';
import { insertStops } from '../../server/src/modules/stops';
import { plannedStop } from './records';

/** A Monday that is still to come. */
export const PLAN_DAY = '2080-01-01';

export const DEPOT = { lat: -22.9, lng: -42.85 };

export const atPlanTime = (time: string) => new Date(`${PLAN_DAY}T${time}-03:00`).toISOString();

export const stopWeighing = (n: number, kg: number | null, fields = {}) => {
  const stop = plannedStop(n);
  const invoices = [{ ...stop.invoices[0], weightKg: kg === null ? null : String(kg) }];
  return v.parse(PlannedDelivery, { ...stop, invoices, ...fields });
};

/** What an operator does on the To plan page, over HTTP. */
export const plannerOf = ({ services }, { companyId, admin }, day = PLAN_DAY) => {
  const plan = () => admin.call(getDayPlan, { query: { day } }).then(dayPlanOf);
  const stops = async () => (await admin.call(listStopsToPlan, { query: { day } })).stops;
  const save = edits => admin.attempt(editDrafts, { body: { day, edits } });

  const resultOf = async ({ taskId }) => {
    const task = await admin.call(getTask, { params: { id: taskId } });
    if (task.state === 'done') return task.result;
    if (!OPEN_TASK_STATES.includes(task.state)) throw new Error(JSON.stringify(task));
    await sleep(100);
    return resultOf({ taskId });
  };

  /** Every draft as it now stands, ready for `release`. */
  const readRelease = async () => {
    const revisionOf = new Map((await stops()).map(({ id, revision }) => [id, revision]));
    const trips = (await plan()).vehicles
      .filter(({ draft }) => draft.stops.length > 0)
      .map(({ id: vehicleId, draft }) => ({
        vehicleId,
        code: '',
        driverId: draft.driverId,
        plannedStart: atPlanTime('07:00'),
        stops: draft.stops.map(({ id }) => ({ id, revision: revisionOf.get(id) })),
      }));
    return { requestId: randomUUID(), day, trips };
  };

  return {
    plan,
    stops,
    save,
    resultOf,
    readRelease,
    release: body => admin.attempt(releaseDrafts, { body }),
    addStops: deliveries =>
      transact(services, { companyId }, tx =>
        insertStops(
          tx,
          deliveries.map(({ invoices, ...fields }) => ({ fields, invoices })),
        ),
      ),
    move: async (stopIds, vehicle) =>
      save(editsToMove((await plan()).vehicles, stopIds, { vehicleId: vehicle?.id ?? null })),
    change: async changeOf => save(editsOf((await plan()).vehicles, changeOf)),
    draftedIds: async () =>
      (await plan()).vehicles.flatMap(({ draft }) => draft.stops.map(({ id }) => id)),
    suggest: async () =>
      resultOf(
        await admin.call(suggestTrips, {
          body: { day, vehicles: (await plan()).vehicles.map(({ id }) => ({ id })) },
        }),
      ),
  };
};
