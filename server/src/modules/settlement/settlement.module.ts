import { DONE } from '@haulnote/contract/core/value.schema';
import { listFormerTrips } from '@haulnote/contract/settlement/former-trip.route';
import {
  createAdvance,
  createPayment,
  listSettlingDrivers,
  removeAdvance,
  removePayment,
} from '@haulnote/contract/settlement/settlement.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { writeOnce } from '../../shared/write-once.service';
import { eraseAdvance, recordAdvance } from './advance.service';
import { loadFormerTrips } from './former-trips.query';
import { erasePayment, recordPayment } from './payment.service';
import { loadSettlingDrivers } from './settling-drivers.query';

export const settlementModule: ServerModule = {
  endpoints: [
    handle(createAdvance, ({ actor, params, body }, services) =>
      writeOnce(
        services,
        actor,
        { id: body.id, route: createAdvance, targetId: params.id, body },
        async tx => {
          await recordAdvance(tx, params.id, body);
          return { reply: DONE };
        },
      ),
    ),
    handle(removeAdvance, changeHandler(eraseAdvance)),
    handle(createPayment, ({ actor, params, body }, services) =>
      writeOnce(
        services,
        actor,
        { id: body.id, route: createPayment, targetId: params.id, body },
        async tx => {
          await recordPayment(tx, params.id, body);
          return { reply: DONE };
        },
      ),
    ),
    handle(removePayment, changeHandler(erasePayment)),
    handle(listFormerTrips, ({ actor }, { db }) => loadFormerTrips(db, actor)),
    handle(listSettlingDrivers, ({ actor, params }, { db }) =>
      loadSettlingDrivers(db, actor.companyId, params.id),
    ),
  ],
};
