import { getTripSituation } from '@haulnote/contract/arrivals/situation.route';
import { moveStopsToNewTrip } from '@haulnote/contract/corrections/correction.route';
import { reorderTrip } from '@haulnote/contract/planner/planner.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import {
  addStop,
  editStop,
  getStop,
  getUnseenEdit,
  listStops,
  makeNoteStand,
  moveStops,
  reopenStop,
  reorderStop,
} from '@haulnote/contract/planning/stop.route';
import { createTrackingLink, getTripTracking } from '@haulnote/contract/tracking/tracking.route';
import { defineRead, defineWrite } from '../../core/repository';

export const stopsRepository = {
  one: defineRead(getStop, ['trips', 'returned-stops']),
  list: defineRead(listStops, ['trips', 'returned-stops']),
  unseenEdit: defineRead(getUnseenEdit, ['trips', 'returned-stops']),
  situation: defineRead(getTripSituation, ({ params }) => [`trip:${params.id}`]),
  tracking: defineRead(getTripTracking, ({ params }) => [`trip:${params.id}`]),
  destinationTrips: defineRead(listCompanyTrips, []),
  add: defineWrite(addStop),
  edit: defineWrite(editStop),
  move: defineWrite(moveStops),
  moveToNewTrip: defineWrite(moveStopsToNewTrip),
  reorder: defineWrite(reorderStop),
  reorderTrip: defineWrite(reorderTrip),
  reopen: defineWrite(reopenStop),
  createTrackingLink: defineWrite(createTrackingLink),
  makeNoteStand: defineWrite(makeNoteStand),
};
