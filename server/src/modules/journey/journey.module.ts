import { createJourneyEvent } from '@haulnote/contract/journey/journey.route';
import { handle, type ServerModule } from '../../core/module';
import { receiving } from '../../shared/records/arrival.service';
import { recordJourneyEvent } from './journey-event.service';

export const journeyModule: ServerModule = {
  endpoints: [handle(createJourneyEvent, receiving(recordJourneyEvent))],
};
