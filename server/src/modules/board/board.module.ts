import {
  getBoardFigures,
  listBoardTrips,
  listBoardVehicles,
} from '@haulnote/contract/board/board.route';
import { asJsonReply } from '../../core/http/json-text';
import { handle, type ServerModule } from '../../core/module';
import { loadFigures } from './figures.query';
import { listVehiclesOnRoad, pageRunningTrips } from './running-trips.query';

export const boardModule: ServerModule = {
  endpoints: [
    handle(getBoardFigures, ({ actor }, { db }) => loadFigures(db, actor.companyId)),
    handle(listBoardTrips, ({ actor, query }, { db }) =>
      pageRunningTrips(db, actor.companyId, query),
    ),
    handle(listBoardVehicles, async ({ actor, reply }, { db }) =>
      asJsonReply(reply, await listVehiclesOnRoad(db, actor.companyId)),
    ),
  ],
};
