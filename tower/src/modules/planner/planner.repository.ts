import { dayPlanOf } from '@haulnote/contract/planner/day-plan.rule';
import {
  editDrafts,
  findDraftOrder,
  findTripOrder,
  getDayPlan,
  getTripOutlook,
  listStopsToPlan,
  releaseDrafts,
  savePlanSettings,
  suggestTrips,
} from '@haulnote/contract/planner/planner.route';
import { countReturnedStops } from '@haulnote/contract/planning/stop.route';
import { defineRead, defineWrite, withReplyAs } from '../../core/repository';

export const plannerRepository = {
  // A late note is announced by the deviation that it raises.
  stops: defineRead(listStopsToPlan, ['returned-stops', 'customers', 'deviations', 'company']),
  waitingCount: defineRead(countReturnedStops, ['returned-stops']),
  day: withReplyAs(
    dayPlanOf,
    defineRead(getDayPlan, ['drafts', 'returned-stops', 'vehicles', 'accounts', 'company']),
  ),
  tripOutlook: defineRead(getTripOutlook, ({ params }) => [`trip:${params.id}`, 'customers']),
  saveSettings: defineWrite(savePlanSettings),
  editDrafts: defineWrite(editDrafts),
  suggest: defineWrite(suggestTrips),
  findDraftOrder: defineWrite(findDraftOrder),
  findTripOrder: defineWrite(findTripOrder),
  release: defineWrite(releaseDrafts),
};
