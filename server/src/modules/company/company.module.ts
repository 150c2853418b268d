import {
  createOccurrenceType,
  listCompanyOccurrenceTypes,
  listTimeZones,
  updateCompany,
  updateOccurrenceType,
} from '@haulnote/contract/company/company.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import {
  addOccurrenceType,
  editOccurrenceType,
  pageOccurrenceTypes,
} from './occurrence-types.service';
import { editCompany } from './settings.service';
import { loadTimeZones } from './time-zones.query';

export const companyModule: ServerModule = {
  endpoints: [
    handle(updateCompany, ({ actor, body }, services) =>
      transact(services, actor, tx => editCompany(tx, body)).then(() => DONE),
    ),
    handle(listTimeZones, (_, { db }) => loadTimeZones(db)),
    handle(listCompanyOccurrenceTypes, ({ actor, query }, { db }) =>
      pageOccurrenceTypes(db, actor.companyId, query),
    ),
    handle(createOccurrenceType, ({ actor, body }, services) =>
      transact(services, actor, tx => addOccurrenceType(tx, body)).then(() => DONE),
    ),
    handle(updateOccurrenceType, changeHandler(editOccurrenceType)),
  ],
};
