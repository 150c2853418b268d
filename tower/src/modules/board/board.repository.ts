import {
  getBoardFigures,
  listBoardTrips,
  listBoardVehicles,
} from '@haulnote/contract/board/board.route';
import { POSITIONS_EVENT, type TripPosition } from '@haulnote/contract/locations/location.schema';
import { defineRead, defineSocketEvent } from '../../core/repository';

export const boardRepository = {
  figures: defineRead(getBoardFigures, ['trips', 'vehicles', 'accounts', 'company']),
  trips: defineRead(listBoardTrips, ['trips', 'deviations', 'sync-reports']),
  vehicles: defineRead(listBoardVehicles, ['trips']),
  positions: defineSocketEvent<TripPosition[]>(POSITIONS_EVENT),
};
