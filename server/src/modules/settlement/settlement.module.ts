import { DONE } from '@haulnote/contract/core/value.schema';
import {
  createAdvance,
  listSettlingDrivers,
  removeAdvance,
} from '@haulnote/contract/settlement/settlement.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { writeOnce } from '../../shared/write-once.service';
import { eraseAdvance, recordAdvance } from './advance.service';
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
    handle(listSettlingDrivers, ({ actor, params }, { db }) =>
      loadSettlingDrivers(db, actor.companyId, params.id),
    ),
  ],
};
