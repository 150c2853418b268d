import * as v from 'valibot';
import { pageEntries, pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { text } from '../core/value.schema';
import { BoardFigures, BoardTrip, BoardVehicle } from './board.schema';

export const getBoardFigures = defineRoute({
  method: 'GET',
  path: '/tower/api/board/figures',
  summary: 'The figures of today, as the company’s clocks show it',
  access: 'operator',
  reply: BoardFigures,
});

export const BoardFilter = v.object({ q: v.optional(text()), ...pageEntries });
export type BoardFilter = v.InferOutput<typeof BoardFilter>;

export const listBoardTrips = defineRoute({
  method: 'GET',
  path: '/tower/api/board/trips',
  summary: 'The trips in progress, the most troubled first, found by code, plate or driver',
  access: 'operator',
  query: BoardFilter,
  reply: pageOf(BoardTrip),
});

export const listBoardVehicles = defineRoute({
  method: 'GET',
  path: '/tower/api/board/vehicles',
  summary: 'Where each trip in progress last was',
  access: 'operator',
  reply: v.array(BoardVehicle),
});
