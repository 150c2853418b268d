import { createJourneyEvent } from '@haulnote/contract/journey/journey-event.route';
import { exportJourneyEvents, listJourneyEvents } from '@haulnote/contract/journey/journey.route';
import { handle, type ServerModule } from '../../core/module';
import { loadCompany } from '../company';
import { driverRecordHandler } from '../driver-records';
import { drivingWatchJob } from './driving-watch.service';
import { sendJourneyExport } from './journey-export.task';
import { recordJourneyEvent } from './journey-event.service';
import { pageJourneyEvents } from './journey-list.query';

export const journeyModule: ServerModule = {
  endpoints: [
    handle(createJourneyEvent, driverRecordHandler(recordJourneyEvent)),
    handle(listJourneyEvents, async ({ actor, query }, { db }) =>
      pageJourneyEvents(db, await loadCompany(db, actor.companyId), query),
    ),
    handle(exportJourneyEvents, sendJourneyExport),
  ],
  jobs: [drivingWatchJob],
};
