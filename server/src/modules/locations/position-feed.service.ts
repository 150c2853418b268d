import { POSITIONS_EVENT, type TripPosition } from '@haulnote/contract/locations/location.schema';
import type { Live } from '../../core/live/live';
import { ROOMS } from '../../core/live/rooms';

const GATHER_MS = 500;

export interface PositionFeed {
  publish(companyId: string, position: TripPosition): void;
  flush(): void;
}

/** Sends each company's Tower the positions that moved, as at most two messages a second. */
export const createPositionFeed = (live: Live): PositionFeed => {
  const companies = new Map<string, Map<string, TripPosition>>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = (): void => {
    clearTimeout(timer);
    timer = undefined;
    for (const [companyId, positions] of companies)
      live.emit(ROOMS.tower(companyId), POSITIONS_EVENT, [...positions.values()]);
    companies.clear();
  };

  return {
    flush,
    publish: (companyId, position) => {
      const positions = companies.get(companyId) ?? new Map<string, TripPosition>();
      companies.set(companyId, positions.set(position.tripId, position));
      timer ??= setTimeout(flush, GATHER_MS);
    },
  };
};
