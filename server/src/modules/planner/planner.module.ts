import { DONE } from '@haulnote/contract/core/value.schema';
import {
  editDrafts,
  findDraftOrder,
  findTripOrder,
  getDayPlan,
  getTripOutlook,
  listStopsToPlan,
  releaseDrafts,
  reorderTrip,
  savePlanSettings,
  suggestTrips,
} from '@haulnote/contract/planner/planner.route';
import { changeHandler } from '../../core/change-handler';
import { asJsonReply } from '../../core/http/json-text';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { bestOrderTask } from './best-order.task';
import { loadDayPlanParts } from './day-plan.query';
import { changeDrafts } from './drafts.service';
import { release } from './release.service';
import { loadDraftOutlook, startBestOrder, startSuggestion } from './search.service';
import { changePlanSettings } from './settings.service';
import { loadWaitingStops } from './stops-to-plan.query';
import { suggestTask } from './suggest.task';
import { reorderPendingStops } from './trip-order.service';
import { loadTripOutlook } from './trip-outlook.query';

export const plannerModule: ServerModule = {
  backgroundTasks: [suggestTask, bestOrderTask],
  endpoints: [
    handle(listStopsToPlan, ({ actor, query }, services) =>
      loadWaitingStops(services, actor.companyId, query.day),
    ),
    handle(getDayPlan, async ({ actor, query, reply }, { db }) =>
      asJsonReply(reply, await loadDayPlanParts(db, actor.companyId, query.day)),
    ),
    handle(savePlanSettings, async ({ actor, body }, services) => {
      await transact(services, actor, tx => changePlanSettings(tx, body));
      return DONE;
    }),
    handle(editDrafts, async ({ actor, body }, services) => {
      await transact(services, actor, tx => changeDrafts(tx, body));
      return DONE;
    }),
    handle(suggestTrips, ({ actor, body }, services) => startSuggestion(services, actor, body)),
    handle(findDraftOrder, async ({ actor, body }, services) =>
      startBestOrder(services, actor, await loadDraftOutlook(services, actor.companyId, body)),
    ),
    handle(releaseDrafts, ({ actor, body }, services) =>
      writeOnce(services, actor, { id: body.requestId, route: releaseDrafts, body }, async tx => ({
        reply: await release(tx, body),
      })),
    ),

    handle(getTripOutlook, ({ actor, params }, services) =>
      loadTripOutlook(services, actor.companyId, params.id),
    ),
    handle(findTripOrder, async ({ actor, params }, services) =>
      startBestOrder(services, actor, await loadTripOutlook(services, actor.companyId, params.id)),
    ),
    handle(reorderTrip, changeHandler(reorderPendingStops)),
  ],
};
