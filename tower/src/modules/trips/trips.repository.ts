import { getTripTrack } from '@haulnote/contract/locations/location.route';
import {
  cancelCompanyTrip,
  createTrip,
  editTrip,
  exportTrips,
  getCompanyTrip,
  getTripChanges,
  listCompanyTrips,
} from '@haulnote/contract/planning/planning.route';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

export const tripsRepository = {
  list: defineRead(listCompanyTrips, ['trips']),
  one: defineRead(getCompanyTrip, ({ params }) => [`trip:${params.id}`]),
  changes: defineRead(getTripChanges, ({ params }) => [`trip:${params.id}`, 'returned-stops']),
  track: defineRead(getTripTrack, ({ params }) => [`trip:${params.id}`]),
  export: defineDownload(exportTrips),
  create: defineWrite(createTrip),
  edit: defineWrite(editTrip),
  cancel: defineWrite(cancelCompanyTrip),
};
