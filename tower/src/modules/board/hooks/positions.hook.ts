import { POSITIONS_EVENT, type TripPosition } from '@haulnote/contract/locations/location.schema';
import { useEffect, useEffectEvent, useState } from 'react';
import { socket } from '../../../core/live.client';

export const useOnPositions = (listener: (moved: TripPosition[]) => void): void => {
  const onMoved = useEffectEvent(listener);
  useEffect(() => {
    const hear = (moved: TripPosition[]): void => onMoved(moved);
    socket.on(POSITIONS_EVENT, hear);
    return () => {
      socket.off(POSITIONS_EVENT, hear);
    };
  }, []);
};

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
  useOnPositions(moved =>
    setHeard(known => {
      const next = new Map(known);
      for (const position of moved)
        next.set(position.tripId, newerThan(known, position.tripId, position.at) ?? position);
      return next;
    }),
  );
  return heard;
};
