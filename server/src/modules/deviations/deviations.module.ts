import {
  closeDeviation,
  countOpenDeviations,
  getDeviation,
  listDeviations,
} from '@haulnote/contract/deviations/deviation.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { recordClosing } from './closing.service';
import { countOpen, loadDeviation, pageDeviations } from './deviations.query';
import { withEvidence } from './evidence.query';

export const deviationsModule: ServerModule = {
  endpoints: [
    handle(listDeviations, ({ actor, query }, { db }) =>
      pageDeviations(db, actor.companyId, query),
    ),
    handle(countOpenDeviations, ({ actor }, { db }) => countOpen(db, actor.companyId)),
    handle(getDeviation, async ({ actor, params }, { db }) =>
      withEvidence(db, actor.companyId, await loadDeviation(db, actor.companyId, params.id)),
    ),
    handle(
      closeDeviation,
      changeHandler((tx, id, { comment }) => recordClosing(tx, id, comment)),
    ),
  ],
};
