import { DONE } from '@haulnote/contract/core/value.schema';
import {
  cancelCompanyTrip,
  createTrip,
  editTrip,
  getCompanyTrip,
  getTripChanges,
  exportTrips,
  listCompanyTrips,
} from '@haulnote/contract/planning/planning.route';
import {
  addStop,
  countReturnedStops,
  editStop,
  exportStops,
  getStop,
  getUnseenEdit,
  listStops,
  makeNoteStand,
  moveStops,
  reopenStop,
  reorderStop,
  suggestCustomers,
} from '@haulnote/contract/planning/stop.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { loadUnseenEdit } from '../stops';
import { cancelTrip } from '../trips';
import { loadCompanyTrip } from './company-trip.query';
import { findKnownCustomers } from './known-customers.query';
import { letNoteStand } from './late-note.service';
import { sendStopExport } from './stop-export.task';
import { relocateStops } from './stop-move.service';
import { renumberStop } from './stop-order.service';
import { appendStop, changeStop } from './stop-plan.service';
import { setNoteAside } from './stop-reopen.service';
import { countReturned, loadStop, pageStops } from './stop.query';
import { sendTripExport } from './trip-export.task';
import { pageTrips } from './trip-list.query';
import { changeTrip, planTrip } from './trip-plan.service';

export const planningModule: ServerModule = {
  endpoints: [
    handle(listCompanyTrips, ({ actor, query }, { db }) => pageTrips(db, actor.companyId, query)),
    handle(getCompanyTrip, ({ actor, params }, { db }) =>
      loadCompanyTrip(db, actor.companyId, params.id),
    ),
    handle(getTripChanges, ({ actor, params, query }, { preparedDb }) =>
      loadCompanyTrip(preparedDb, actor.companyId, params.id, query.since),
    ),
    handle(createTrip, ({ actor, body }, services) =>
      transact(services, actor, tx => planTrip(tx, body)),
    ),
    handle(editTrip, changeHandler(changeTrip)),
    handle(
      cancelCompanyTrip,
      changeHandler((tx, id, { reason }) => cancelTrip(tx, id, reason)),
    ),

    handle(listStops, ({ actor, query }, { db }) => pageStops(db, actor.companyId, query)),
    handle(exportTrips, sendTripExport),
    handle(exportStops, sendStopExport),
    handle(countReturnedStops, ({ actor }, { db }) => countReturned(db, actor.companyId)),
    handle(getStop, ({ actor, params }, { db }) => loadStop(db, actor.companyId, params.id)),
    handle(getUnseenEdit, ({ actor, params }, { db }) =>
      loadUnseenEdit(db, actor.companyId, params.id),
    ),
    handle(suggestCustomers, ({ actor, query }, { db }) =>
      findKnownCustomers(db, actor.companyId, query),
    ),
    handle(addStop, ({ actor, params, body }, services) => {
      const { requestId, ...plan } = body;
      const sent = { id: requestId, route: addStop, targetId: params.id, body };
      return writeOnce(services, actor, sent, async tx => ({
        reply: await appendStop(tx, params.id, plan),
      }));
    }),
    handle(editStop, changeHandler(changeStop)),
    handle(reorderStop, changeHandler(renumberStop)),
    handle(reopenStop, changeHandler(setNoteAside)),
    handle(makeNoteStand, changeHandler(letNoteStand)),
    handle(moveStops, async ({ actor, body }, services) => {
      await transact(services, actor, tx => relocateStops(tx, body));
      return DONE;
    }),
  ],
};
