import type { BoardFigures } from '@haulnote/contract/board/board.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { boardRepository } from '../../board.repository';

// Totals cost more, and matter less by the second, the larger the fleet.
const REST_MS_PER_TRIP = 1;

interface BoardViewModel {
  figures: UseQueryResult<BoardFigures>;
  fleetSize: number;
}

export const useBoardViewModel = (): BoardViewModel => {
  const [fleetSize, setFleetSize] = useState(0);
  const figures = useLiveQuery(
    boardRepository.figures,
    {},
    {
      restMs: fleetSize * REST_MS_PER_TRIP,
    },
  );
  const running = figures.data?.tripsInProgress ?? 0;
  if (running !== fleetSize) setFleetSize(running);
  return { figures, fleetSize };
};
