import type { BoardFigures } from '@haulnote/contract/board/board.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { boardRepository } from '../../board.repository';
import { fleetSize } from '../../fleet-size.util';

// Totals cost more, and matter less by the second, the larger the fleet.
const REST_MS_PER_TRIP = 1;

const restMs = (): number => fleetSize() * REST_MS_PER_TRIP;

export const useBoardViewModel = (): { figures: UseQueryResult<BoardFigures> } => ({
  figures: useLiveQuery(boardRepository.figures, {}, { restMs }),
});
