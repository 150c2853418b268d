import { createStopTap } from '@haulnote/contract/arrivals/arrival.route';
import {
  addToNote,
  createNote,
  handBackDelivery,
  listOccurrenceTypes,
} from '@haulnote/contract/deliveries/delivery.route';
import { handle, type ServerModule } from '../../core/module';
import { driverRecordHandler } from '../driver-records';
import { recordAddition } from './addition.service';
import { recordHandBack } from './hand-back.service';
import { recordNote } from './note.service';
import { recordStopTap } from './stop-tap.service';

export const notesModule: ServerModule = {
  endpoints: [
    handle(listOccurrenceTypes, ({ actor }, { db }) =>
      db
        .selectFrom('occurrenceTypes')
        .select(['code', 'label', 'requiresPhoto', 'group', 'outcomes'])
        .where('companyId', '=', actor.companyId)
        .where('active', '=', true)
        .orderBy('code')
        .execute(),
    ),
    handle(createStopTap, driverRecordHandler(recordStopTap)),
    handle(createNote, driverRecordHandler(recordNote)),
    handle(addToNote, driverRecordHandler(recordAddition)),
    handle(handBackDelivery, driverRecordHandler(recordHandBack)),
  ],
};
