import {
  createCompanyKey,
  listCompanyKeys,
  revokeCompanyKey,
} from '@haulnote/contract/erp/company-key.route';
import {
  getErpMedia,
  getErpTrip,
  listErpChanges,
  sendErpTrip,
} from '@haulnote/contract/erp/erp.route';
import { Semaphore } from 'async-mutex';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { sendMedia } from '../media';
import { readChanges } from './changes.service';
import { createKey, pageKeys, revokeKey } from './company-key.service';
import { takeTrip } from './erp-trip.service';
import { loadTripResult } from './trip-result.query';

// A burst of trips waits here, not on the database connections that drivers need.
const tripWriters = new Semaphore(2);

export const erpModule: ServerModule = {
  endpoints: [
    handle(sendErpTrip, ({ actor, body }, services) =>
      tripWriters.runExclusive(() => transact(services, actor, tx => takeTrip(tx, body))),
    ),
    handle(getErpTrip, ({ actor, params }, { db }) =>
      loadTripResult(db, actor.companyId, params.id),
    ),
    handle(listErpChanges, ({ actor, query }, { db }) =>
      readChanges(db, actor.companyId, query.after),
    ),
    handle(getErpMedia, ({ actor, params, reply }, services) =>
      sendMedia(services, actor, params.storageKey, reply),
    ),
    handle(listCompanyKeys, ({ actor, query }, { db }) =>
      pageKeys(db, actor.companyId, query.after),
    ),
    handle(createCompanyKey, ({ actor, body }, services) =>
      transact(services, actor, tx => createKey(tx, body.name)),
    ),
    handle(revokeCompanyKey, changeHandler(revokeKey)),
  ],
};
