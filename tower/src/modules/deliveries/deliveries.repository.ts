import { countReturnedStops, exportStops, listStops } from '@haulnote/contract/planning/stop.route';
import { defineDownload, defineRead } from '../../core/repository';

export const deliveriesRepository = {
  list: defineRead(listStops, ['trips', 'returned-stops']),
  returnedCount: defineRead(countReturnedStops, ['returned-stops']),
  export: defineDownload(exportStops),
};
