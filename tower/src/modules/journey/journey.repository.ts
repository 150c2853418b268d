import { exportJourneyEvents, listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { defineDownload, defineRead } from '../../core/repository';

export const journeysRepository = {
  list: defineRead(listJourneyEvents, ['trips']),
  export: defineDownload(exportJourneyEvents),
};
