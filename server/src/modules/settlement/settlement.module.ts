import { DONE } from '@haulnote/contract/core/value.schema';
import {
  createAdvance,
  listSettlingDrivers,
  removeAdvance,
} from '@haulnote/contract/settlement/settlement.route';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/work';
import { writeOnce } from '../../shared/records/write-once.service';
import { eraseAdvance, recordAdvance } from './advance.service';
import { loadSettlingDrivers } from './settling-drivers.query';

export const settlementModule: ServerModule = {
  endpoints: [
    handle(createAdvance, ({ actor, params, body }, services) =>
      writeOnce(services, actor, { ...body, write: `advance ${params.id}` }, async work => {
        await recordAdvance(work, params.id, body);
        return { reply: DONE };
      }),
    ),
    handle(removeAdvance, ({ actor, params }, services) =>
      transact(services, actor, work => eraseAdvance(work, params.id)).then(() => DONE),
    ),
    handle(listSettlingDrivers, ({ actor, params }, { db }) =>
      loadSettlingDrivers(db, actor.companyId, params.id),
    ),
  ],
};
