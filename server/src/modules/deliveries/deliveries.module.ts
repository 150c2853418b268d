import {
  createNote,
  handBackDelivery,
  listOccurrenceTypes,
} from '@haulnote/contract/deliveries/delivery.route';
import { handle, type ServerModule } from '../../core/module';
import { receiving } from '../../shared/records/arrival.service';
import { recordHandBack } from './hand-back.service';
import { recordNote } from './note.service';

export const deliveriesModule: ServerModule = {
  endpoints: [
    handle(listOccurrenceTypes, ({ actor }, { db }) =>
      db
        .selectFrom('occurrenceTypes')
        .select(['code', 'label', 'requiresPhoto'])
        .where('companyId', '=', actor.companyId)
        .where('active', '=', true)
        .orderBy('code')
        .execute(),
    ),
    handle(createNote, receiving(recordNote)),
    handle(handBackDelivery, receiving(recordHandBack)),
  ],
};
