import { groupBy } from '@haulnote/contract/core/group-by.util';
import type { IncomingTrip } from './intake.interface';
import type { FoundStops } from './stored-plan.query';

/** Incoming trips that can be matched without the others, and the stored stops that they need. */
export interface IntakePart {
  trips: IncomingTrip[];
  stopIds: string[];
}

// Few enough to be freed by the garbage collector's quick passes.
export const STOPS_PER_PART = 100;

/** Groups the trips that share a clue or a stored stop. A group is known by the place of its first trip. */
const groupTrips = ({ stops, cluesByTrip }: FoundStops, codesByTrip: readonly string[][]) => {
  const leaders = cluesByTrip.map((_, place) => place);
  const groupOf = (place: number): number => {
    let leader = place;
    while (leaders[leader] !== leader) leader = leaders[leader] as number;
    return (leaders[place] = leader);
  };
  const placeOfClue = new Map<string, number>();
  const link = (place: number, clues: readonly string[]): number => {
    for (const clue of clues) {
      const [own, other] = [groupOf(place), groupOf(placeOfClue.get(clue) ?? place)];
      leaders[Math.max(own, other)] = Math.min(own, other);
      placeOfClue.set(clue, place);
    }
    return place;
  };

  codesByTrip.forEach((codes, place) => link(place, codes));
  cluesByTrip.forEach((clues, place) => link(place, clues));
  const placesOfStops = stops.map(({ clues }) => link(placeOfClue.get(clues[0] ?? '') ?? 0, clues));
  return { ofTrips: [...leaders.keys()].map(groupOf), ofStops: placesOfStops.map(groupOf) };
};

/** Splits a large import, so that memory never holds all its stored stops. Each part keeps their order. */
export const splitIntake = (
  trips: IncomingTrip[],
  codesByTrip: readonly string[][],
  found: FoundStops,
): IntakePart[] => {
  const stopIds = found.stops.map(({ id }) => id);
  // Rows without a code may turn out to mean any trip.
  if (stopIds.length <= STOPS_PER_PART || trips.some(({ code }) => !code))
    return [{ trips, stopIds }];

  const groups = groupTrips(found, codesByTrip);
  const stopsOfGroup = groupBy(groups.ofStops, group => group);
  const partOfGroup = new Map<number | undefined, IntakePart>();
  let part: IntakePart = { trips: [], stopIds: [] };
  let size = 0;
  for (const group of new Set(groups.ofTrips)) {
    if (size >= STOPS_PER_PART) [part, size] = [{ trips: [], stopIds: [] }, 0];
    partOfGroup.set(group, part);
    size += stopsOfGroup.get(group)?.length ?? 0;
  }
  trips.forEach((trip, place) => partOfGroup.get(groups.ofTrips[place])?.trips.push(trip));
  stopIds.forEach((id, place) => partOfGroup.get(groups.ofStops[place])?.stopIds.push(id));
  return [...new Set(partOfGroup.values())];
};
