import type { TripPosition } from '@haulnote/contract/locations/location.schema';
import { useState } from 'react';
import { useSocketEvent } from '../../../shared/hooks/socket-event.hook';
import { boardRepository } from '../board.repository';

export type Positions = ReadonlyMap<string, TripPosition>;

/** A trip's heard position, if it is newer than the one from this time. */
export const newerThan = (
  heard: Positions,
  tripId: string,
  at: string | null,
): TripPosition | undefined => {
  const position = heard.get(tripId);
  return position && position.at > (at ?? '') ? position : undefined;
};

/** Each trip's newest position heard so far. Kept apart from queries, so that a slow reply undoes none. */
export const useHeardPositions = (): Positions => {
  const [heard, setHeard] = useState<Positions>(new Map());
  useSocketEvent(boardRepository.positions, moved =>
    setHeard(known => {
      const next = new Map(known);
      for (const position of moved)
        next.set(position.tripId, newerThan(known, position.tripId, position.at) ?? position);
      return next;
    }),
  );
  return heard;
};
