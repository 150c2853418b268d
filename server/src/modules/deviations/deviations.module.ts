import { DONE } from '@haulnote/contract/core/value.schema';
import {
  closeDeviation,
  closeDeviations,
  countOpenDeviations,
  getDeviation,
  listDeviations,
  listWorstDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { recordClosing, recordClosings } from './closing.service';
import { countOpen, listWorst, loadDeviation, pageDeviations } from './deviations.query';
import { withEvidence } from './evidence.query';

export const deviationsModule: ServerModule = {
  endpoints: [
    handle(listDeviations, ({ actor, query }, { db }) =>
      pageDeviations(db, actor.companyId, query),
    ),
    handle(listWorstDeviations, async ({ actor }, { db }) => ({
      rows: await listWorst(db, actor.companyId),
    })),
    handle(countOpenDeviations, ({ actor }, { db }) => countOpen(db, actor.companyId)),
    handle(getDeviation, async ({ actor, params }, { db }) =>
      withEvidence(db, actor.companyId, await loadDeviation(db, actor.companyId, params.id)),
    ),
    handle(
      closeDeviation,
      changeHandler((tx, id, { comment }) => recordClosing(tx, id, comment)),
    ),
    handle(closeDeviations, async ({ actor, body }, services) => {
      const ids = body.deviations.map(({ id }) => id);
      await transact(services, actor, tx => recordClosings(tx, ids, body.comment));
      return DONE;
    }),
  ],
};
