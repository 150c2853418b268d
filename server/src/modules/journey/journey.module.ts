import {
  createJourneyEvent,
  exportJourneyEvents,
  listJourneyEvents,
} from '@haulnote/contract/journey/journey.route';
import { handle, type ServerModule } from '../../core/module';
import { loadCompany } from '../company';
import { driverRecordHandler } from '../driver-records';
import { sendExport } from '../exports';
import { drivingWatchJob } from './driving-watch.service';
import { journeyColumns } from './journey-columns';
import { recordJourneyEvent } from './journey-event.service';
import { pageJourneyEvents } from './journey-list.query';

export const journeyModule: ServerModule = {
  endpoints: [
    handle(createJourneyEvent, driverRecordHandler(recordJourneyEvent)),
    handle(listJourneyEvents, async ({ actor, query }, { db }) =>
      pageJourneyEvents(db, await loadCompany(db, actor.companyId), query),
    ),
    handle(exportJourneyEvents, async (call, { db }) => {
      const company = await loadCompany(db, call.actor.companyId);
      return sendExport(call, db, {
        name: 'journeys',
        columns: journeyColumns,
        page: ({ after, size }) => pageJourneyEvents(db, company, { ...call.query, after }, size),
      });
    }),
  ],
  jobs: [drivingWatchJob],
};
