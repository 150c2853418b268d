import type { JourneyType } from './journey.schema';
import type { Logbook, LogbookEvent, LogbookTrip, Visit } from './logbook.schema';

export type InferredSource = 'arrival' | 'note' | 'trip_end' | 'trip_lost';
export type Source = 'logged' | InferredSource;

/** A moment at which the driver may have begun something else, in milliseconds since the epoch. */
export interface Mark {
  id: string;
  tripId: string;
  type: JourneyType;
  source: Source;
  from: number;
}

const INFERRED_TYPES: Record<InferredSource, JourneyType> = {
  arrival: 'unloading',
  note: 'driving_start',
  trip_end: 'driving_end',
  trip_lost: 'driving_end',
};

const inferredMark = (source: InferredSource, tripId: string, from: number): Mark => ({
  id: `${source}/${tripId}/${from}`,
  tripId,
  type: INFERRED_TYPES[source],
  source,
  from,
});

export const loggedMark = ({ id, tripId, type, at }: LogbookEvent): Mark => ({
  id,
  tripId,
  type,
  source: 'logged',
  from: Date.parse(at),
});

const standingEvents = (events: readonly LogbookEvent[]): LogbookEvent[] => {
  const replacedIds = new Set(events.map(({ correction }) => correction?.replacesId));
  return events.filter(({ id, correction }) => !replacedIds.has(id) && !correction?.isRemoval);
};

// A shorter one would list as no time at all.
const SHORTEST_STAY_MS = 60_000;

const visitMarks = (trip: LogbookTrip, visits: readonly Visit[]): Mark[] => {
  const stays = visits
    .map(({ arrivedAt, savedAt }) => ({
      arrived: arrivedAt ? Date.parse(arrivedAt) : Infinity,
      saved: savedAt ? Date.parse(savedAt) : Infinity,
    }))
    .sort((a, b) => a.saved - b.saved || 0);
  const start = trip.startedAt && trip.losses.length === 0 ? Date.parse(trip.startedAt) : 0;
  const end = trip.endedAt ? Date.parse(trip.endedAt) : Infinity;
  const marks: Mark[] = [];
  const infer = (source: InferredSource, at: number): void => {
    if (start <= at && at < end) marks.push(inferredMark(source, trip.id, at));
  };
  stays.forEach(({ arrived, saved }, index) => {
    const next = stays[index + 1];
    const isNextAtSamePlace = next && next.arrived <= saved && next.saved < Infinity;
    if (saved - arrived >= SHORTEST_STAY_MS) infer('arrival', arrived);
    if (!isNextAtSamePlace) infer('note', saved);
  });
  return marks;
};

/** A phone with no signal does not hear of a loss, so what it records afterwards moves the end. */
const closingMarks = ({ id, endedAt, losses }: LogbookTrip, marks: readonly Mark[]): Mark[] => {
  const lastRecord = (since: string, until: string | null): number => {
    const limit = until ? Date.parse(until) : Infinity;
    return marks.reduce(
      (latest, { from }) => (from < limit ? Math.max(latest, from) : latest),
      Date.parse(since),
    );
  };
  const ends = endedAt ? [Date.parse(endedAt), lastRecord(endedAt, null)] : [];
  return [
    ...ends.map(from => inferredMark('trip_end', id, from)),
    ...losses.map(({ at, regainedAt }) =>
      inferredMark('trip_lost', id, lastRecord(at, regainedAt)),
    ),
  ];
};

const groupByTrip = <Row extends { tripId: string }>(rows: readonly Row[]): Map<string, Row[]> => {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.tripId);
    if (group) group.push(row);
    else groups.set(row.tripId, [row]);
  }
  return groups;
};

/** Everything logged and everything that could be inferred, in time order. Of one instant, the logged come first. */
export const marksOf = ({ trips, events, visits }: Logbook): Mark[] => {
  const logged = standingEvents(events).map(loggedMark);
  const [loggedOn, visitsOn] = [groupByTrip(logged), groupByTrip(visits)];
  const inferred = trips.flatMap(trip => {
    const visited = visitMarks(trip, visitsOn.get(trip.id) ?? []);
    return [...visited, ...closingMarks(trip, [...(loggedOn.get(trip.id) ?? []), ...visited])];
  });
  return [...logged, ...inferred].sort((a, b) => a.from - b.from);
};
