import { DAY_MS } from '@haulnote/contract/core/company-time.util';
import type { LogbookLine } from '@haulnote/contract/journey/logbook-lines.rule';
import type { LogbookTrip } from '@haulnote/contract/journey/logbook.schema';
import type { Span } from '@haulnote/contract/timesheets/month.rule';

/** How far from this day the driver's part in a trip lies: nothing if they overlap. */
const distanceOf = (trip: LogbookTrip, lines: readonly LogbookLine[], day: Span): number => {
  const times = lines.filter(({ tripId }) => tripId === trip.id).map(({ from }) => from);
  const closedAt = trip.endedAt ?? trip.losses.find(({ regainedAt }) => !regainedAt)?.at;
  const from = Math.min(...times, trip.startedAt ? Date.parse(trip.startedAt) : Infinity);
  const to = Math.max(...times, closedAt ? Date.parse(closedAt) : Infinity);
  return from > to ? Infinity : Math.max(0, from - day.to, day.from - to);
};

/** The trips that an event of this day could belong to, the nearest and latest first. */
export const tripsAround = (
  trips: readonly LogbookTrip[],
  lines: readonly LogbookLine[],
  day: Span,
): LogbookTrip[] =>
  trips
    .map(trip => ({ trip, distance: distanceOf(trip, lines, day) }))
    .filter(({ distance }) => distance < DAY_MS)
    .reverse()
    .sort((a, b) => a.distance - b.distance)
    .map(({ trip }) => trip);
