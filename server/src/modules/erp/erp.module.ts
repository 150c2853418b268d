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
import { changing } from '../../core/changing';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/work';
import { sendMedia } from '../../shared/media/download.service';
import { loadTrip } from '../../shared/trips/trip.query';
import { readChanges } from './changes.service';
import { createKey, pageKeys, revokeKey } from './company-key.service';
import { takeTrip } from './erp-trip.service';

// A burst of trips waits here, not on the database connections that drivers need.
const tripWriters = new Semaphore(2);

export const erpModule: ServerModule = {
  endpoints: [
    handle(sendErpTrip, ({ actor, body }, services) =>
      tripWriters.runExclusive(() => transact(services, actor, work => takeTrip(work, body))),
    ),
    handle(getErpTrip, ({ actor, params }, { db }) =>
      loadTrip(db, actor.companyId, params.id, { withFormerStops: true }),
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
      transact(services, actor, work => createKey(work, body.name)),
    ),
    handle(revokeCompanyKey, changing(revokeKey)),
  ],
};
