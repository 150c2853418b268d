import { checkIn, decideReturns, getClosing } from '@haulnote/contract/closing/closing.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { recordCheckIns } from './check-in.service';
import { loadClosingLines } from './closing.query';
import { recordDecision } from './decision.service';

export const closingModule: ServerModule = {
  endpoints: [
    handle(getClosing, ({ actor, params }, { db }) =>
      loadClosingLines(db, actor.companyId, params.id),
    ),
    handle(checkIn, changeHandler(recordCheckIns)),
    handle(decideReturns, changeHandler(recordDecision)),
  ],
};
