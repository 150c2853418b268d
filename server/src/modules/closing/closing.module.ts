import { checkIn, decideReturns, getClosing } from '@haulnote/contract/closing/closing.route';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { recordCheckIns } from './check-in.service';
import { isClosedOnPaper, loadClosingLines } from './closing.query';
import { recordDecision } from './decision.service';

export const closingModule: ServerModule = {
  endpoints: [
    handle(getClosing, async ({ actor, params }, { db }) => ({
      lines: await loadClosingLines(db, actor.companyId, params.id),
      isClosedOnPaper: await isClosedOnPaper(db, params.id),
    })),
    handle(checkIn, changeHandler(recordCheckIns)),
    handle(decideReturns, changeHandler(recordDecision)),
  ],
};
